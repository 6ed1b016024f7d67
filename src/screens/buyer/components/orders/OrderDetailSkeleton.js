import { Card, Skeleton, SkeletonList } from '../../../../components';
import { radii } from '../../../../theme';

const OrderDetailSkeleton = () => (
  <>
    <Card>
      <Skeleton height={54} radius={radii.iconButton} />
      <Skeleton height={200} radius={radii.field} />
    </Card>
    <SkeletonList variant="row" count={2} />
  </>
);

export default OrderDetailSkeleton;
