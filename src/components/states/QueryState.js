import ErrorState from './ErrorState';
import RefreshErrorNotice from './RefreshErrorNotice';
import SkeletonList from './SkeletonList';

/**
 * Renders children(data) for an RTK Query result. Data outlives a failed
 * refetch, unless the server reports that the resource no longer exists.
 */
const QueryState = ({ query, skeleton = <SkeletonList />, children }) => {
  // `data` would be the previous argument's result while a new one loads.
  const data = query.currentData;
  const hasData = data !== undefined && data !== null;

  if (query.isError && (!hasData || query.error.status === 404)) {
    return <ErrorState error={query.error} onRetry={query.refetch} />;
  }
  if (!hasData) {
    return skeleton;
  }
  return (
    <>
      {query.isError && <RefreshErrorNotice onRetry={query.refetch} />}
      {children(data)}
    </>
  );
};

export default QueryState;
