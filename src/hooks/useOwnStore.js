import { useGetOwnStoreQuery } from '../api';
import { selectCachedOwnStore } from '../redux/offlineCacheSlice';
import { useOfflineFallback } from './useOfflineFallback';

export const useOwnStore = ({ skip = false } = {}) => {
  // Many components read the store, and `store:update` keeps it current.
  const query = useGetOwnStoreQuery(undefined, {
    skip,
    refetchOnMountOrArgChange: false,
  });
  return useOfflineFallback(query, selectCachedOwnStore);
};
