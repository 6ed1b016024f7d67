import { Card, ErrorState, Screen, Skeleton } from '../../../../components';
import { radii, sizes } from '../../../../theme';

const SECTION_KEYS = ['first', 'second', 'third'];

/** Replaces a form until `query` has loaded its initial values. */
const PendingFormScreen = ({ title, query, error = query.error }) => (
  <Screen title={title}>
    {error && !query.isFetching ? (
      <ErrorState error={error} onRetry={query.refetch} />
    ) : (
      SECTION_KEYS.map(key => (
        <Card key={key}>
          <Skeleton width="40%" height={22} />
          <Skeleton height={sizes.field} radius={radii.field} />
          <Skeleton height={sizes.field} radius={radii.field} />
        </Card>
      ))
    )}
  </Screen>
);

export default PendingFormScreen;
