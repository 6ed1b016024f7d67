import { Skeleton, SkeletonList } from '../../../../components';

const ListingSkeleton = () => (
  <>
    <Skeleton width="65%" height={26} />
    <Skeleton width="40%" />
    <Skeleton width="55%" height={24} />
    <Skeleton />
    <SkeletonList />
  </>
);

export default ListingSkeleton;
