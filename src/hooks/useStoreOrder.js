import { useGetStoreOrderQuery } from '../api';
import { selectCachedStoreOrder } from '../redux/offlineCacheSlice';
import { useOfflineFallback } from './useOfflineFallback';
import { useOwnStore } from './useOwnStore';
import { useRefetchOnFocus } from './useRefetchOnFocus';

export const useStoreOrder = orderId => {
  const storeId = useOwnStore().data.id;
  const query = useGetStoreOrderQuery({ storeId, orderId });
  useRefetchOnFocus(query);
  return useOfflineFallback(query, state =>
    selectCachedStoreOrder(state, orderId),
  );
};
