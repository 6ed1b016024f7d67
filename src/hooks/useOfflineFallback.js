import { useSelector } from 'react-redux';

/**
 * Returns `query` with the offline cache's copy as its data until the current
 * arguments have a response.
 */
export const useOfflineFallback = (query, selectCachedData) => {
  const data = useSelector(
    state => query.currentData ?? selectCachedData(state),
  );
  return {
    ...query,
    data,
    currentData: data,
    isLoading: data === undefined && query.isFetching,
  };
};
