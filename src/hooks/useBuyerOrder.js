import { useGetOrderQuery } from '../api';
import { selectCachedBuyerOrder } from '../redux/offlineCacheSlice';
import { useOfflineFallback } from './useOfflineFallback';
import { useRefetchOnFocus } from './useRefetchOnFocus';

export const useBuyerOrder = orderId => {
  const query = useGetOrderQuery(orderId);
  useRefetchOnFocus(query);
  return useOfflineFallback(query, state =>
    selectCachedBuyerOrder(state, orderId),
  );
};
