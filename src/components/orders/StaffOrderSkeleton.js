import { radii } from '../../theme';
import Card from '../Card';
import Skeleton from '../states/Skeleton';
import SkeletonList from '../states/SkeletonList';

/** The shape of an order's timeline, facts and items. */
const StaffOrderSkeleton = () => (
  <>
    <Card>
      <Skeleton height={64} radius={radii.field} />
    </Card>
    <SkeletonList variant="row" count={1} />
    <Card>
      <Skeleton height={96} radius={radii.field} />
      <Skeleton width="60%" height={16} />
      <Skeleton width="40%" height={16} />
    </Card>
  </>
);

export default StaffOrderSkeleton;
