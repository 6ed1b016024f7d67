import { useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useGetOrderCountsQuery } from '../../api';
import {
  IconButton,
  PagedList,
  Screen,
  SegmentedTabs,
  SkeletonList,
} from '../../components';
import { useOwnStore } from '../../hooks/useOwnStore';
import { useRefetchOnFocus } from '../../hooks/useRefetchOnFocus';
import { useStoreOrders } from '../../hooks/useStoreOrders';
import EmptyOrders from './components/orders/EmptyOrders';
import OrderListHeader from './components/orders/OrderListHeader';
import RejectOrderSheet from './components/orders/RejectOrderSheet';
import StoreOrderCard from './components/orders/StoreOrderCard';
import StoreStatusNotice from './components/store/StoreStatusNotice';

const GROUPS = ['new', 'confirmed', 'ready', 'done'];

const StoreOrdersScreen = ({ navigation }) => {
  const { t } = useTranslation('storeOrders');
  const { data: store } = useOwnStore();
  const [group, setGroup] = useState('new');
  const [orderToReject, setOrderToReject] = useState(null);
  const ordersQuery = useStoreOrders(group);
  const countsQuery = useGetOrderCountsQuery(store.id);
  useRefetchOnFocus(countsQuery);

  const renderOrder = useCallback(
    ({ item }) => <StoreOrderCard order={item} onReject={setOrderToReject} />,
    [],
  );

  return (
    <Screen
      title={t('title')}
      subtitle={store.name}
      isScrollable={false}
      offlineMessage={t('offline')}
      actions={
        <IconButton
          icon="bell-outline"
          label={t('notificationSettings')}
          onPress={() => navigation.navigate('NotificationSettings')}
        />
      }
      headerContent={
        <SegmentedTabs
          options={GROUPS.map(value => ({
            value,
            label: t(`groups.${value}`),
            count: countsQuery.data?.[value],
          }))}
          value={group}
          onChange={setGroup}
        />
      }
    >
      <PagedList
        key={group}
        query={ordersQuery}
        renderItem={renderOrder}
        onRefresh={countsQuery.refetch}
        header={
          <>
            <StoreStatusNotice />
            <OrderListHeader group={group} query={ordersQuery} />
          </>
        }
        skeleton={<SkeletonList variant="card" />}
        empty={<EmptyOrders group={group} onGroupChange={setGroup} />}
      />
      {orderToReject && (
        <RejectOrderSheet
          order={orderToReject}
          onClose={() => setOrderToReject(null)}
        />
      )}
    </Screen>
  );
};

export default StoreOrdersScreen;
