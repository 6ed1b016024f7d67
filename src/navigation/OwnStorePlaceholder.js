import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';

import { ErrorState, Screen, SkeletonList } from '../components';
import { modeChanged } from '../redux/sessionSlice';

/** Stands in for the operator's screens until the store has loaded once. */
const OwnStorePlaceholder = ({ query }) => {
  const { t } = useTranslation('navigation');
  const dispatch = useDispatch();

  return (
    <Screen
      title={t('ownStore.title')}
      onBack={() => dispatch(modeChanged('buyer'))}
    >
      {query.isError ? (
        <ErrorState error={query.error} onRetry={query.refetch} />
      ) : (
        <SkeletonList variant="card" />
      )}
    </Screen>
  );
};

export default OwnStorePlaceholder;
