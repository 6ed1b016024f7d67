import { useGetOrdersInfiniteQuery } from '../api';
import { selectCachedBuyerOrders } from '../redux/offlineCacheSlice';
import { useOfflineFallback } from './useOfflineFallback';
import { useRefetchOnFocus } from './useRefetchOnFocus';

export const useBuyerOrders = group => {
  const query = useGetOrdersInfiniteQuery(group);
  useRefetchOnFocus(query);
  return useOfflineFallback(query, state =>
    selectCachedBuyerOrders(state, group),
  );
};
