import { useTranslation } from 'react-i18next';
import { useGetStoreQuery } from '../../api';
import { QueryState, Screen, SkeletonList } from '../../components';
import { useRefetchOnFocus } from '../../hooks/useRefetchOnFocus';
import CartButton from './components/offers/CartButton';
import StoreOffers from './components/store/StoreOffers';

const StoreScreen = ({ route }) => {
  const { t } = useTranslation('browse');
  const storeQuery = useGetStoreQuery(route.params.storeId);
  useRefetchOnFocus(storeQuery);
  const store = storeQuery.currentData;

  return (
    <Screen
      title={store?.name ?? t('store.title')}
      subtitle={store?.address}
      actions={<CartButton />}
      isScrollable={!store}
    >
      {store ? (
        <StoreOffers store={store} onRefresh={storeQuery.refetch} />
      ) : (
        <QueryState
          query={storeQuery}
          skeleton={<SkeletonList variant="photoCard" />}
        />
      )}
    </Screen>
  );
};

export default StoreScreen;
