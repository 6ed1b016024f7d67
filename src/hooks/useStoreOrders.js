import { useGetStoreOrdersInfiniteQuery } from '../api';
import { selectCachedStoreOrders } from '../redux/offlineCacheSlice';
import { useOfflineFallback } from './useOfflineFallback';
import { useOwnStore } from './useOwnStore';
import { useRefetchOnFocus } from './useRefetchOnFocus';

export const useStoreOrders = group => {
  const storeId = useOwnStore().data.id;
  const query = useGetStoreOrdersInfiniteQuery({ storeId, group });
  useRefetchOnFocus(query);
  return useOfflineFallback(query, state =>
    selectCachedStoreOrders(state, group),
  );
};
