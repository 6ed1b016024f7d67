import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Card, InfoRow, MenuRow, QueryState, Screen } from '../../components';
import MissingItemsRow from '../../components/orders/MissingItemsRow';
import MissingItemsSheet from '../../components/orders/MissingItemsSheet';
import OrderFactsCard from '../../components/orders/OrderFactsCard';
import OrderItemList from '../../components/orders/OrderItemList';
import OrderTimeline from '../../components/orders/OrderTimeline';
import RefundList from '../../components/orders/RefundList';
import StaffOrderSkeleton from '../../components/orders/StaffOrderSkeleton';
import { useStoreOrder } from '../../hooks/useStoreOrder';
import { isOrderOpen } from '../../utils/orderProgress';
import { getRefundedCents } from '../../utils/orderRefunds';
import RejectOrderSheet from './components/orders/RejectOrderSheet';
import StoreOrderActions from './components/orders/StoreOrderActions';
import NetAmountRows from './components/sales/NetAmountRows';

const getSettlement = order => {
  const refundedCents = getRefundedCents(order);
  return {
    refundedCents,
    feeCents: order.totalCents - refundedCents - order.netCents,
    netCents: order.netCents,
  };
};

const StoreOrderDetailScreen = ({ navigation, route }) => {
  const { t } = useTranslation('storeOrders');
  const { orderId } = route.params;
  const orderQuery = useStoreOrder(orderId);
  const [sheet, setSheet] = useState(null);
  const order = orderQuery.data;
  const closeSheet = () => setSheet(null);

  const openScanner = () =>
    navigation.popTo('Tabs', { screen: 'VerifyPickup', params: { orderId } });

  return (
    <Screen
      title={
        order
          ? t('orderTitle', { number: order.number })
          : t('detail.pendingTitle')
      }
      subtitle={order && t(`common:orderStatuses.${order.status}`)}
      onRefresh={orderQuery.refetch}
      footer={
        order &&
        isOrderOpen(order) && (
          <StoreOrderActions
            order={order}
            onReject={() => setSheet('reject')}
            onVerify={openScanner}
          />
        )
      }
    >
      <QueryState query={orderQuery} skeleton={<StaffOrderSkeleton />}>
        {() => (
          <>
            <OrderTimeline order={order} />
            <OrderFactsCard order={order}>
              <InfoRow
                icon="account-outline"
                title={order.buyerName ?? t('detail.deletedCustomer')}
                subtitle={t('detail.customer')}
              />
            </OrderFactsCard>
            <OrderItemList order={order}>
              <NetAmountRows
                figures={getSettlement(order)}
                currency={order.currency}
              />
            </OrderItemList>
            <RefundList order={order} />
            <Card>
              {isOrderOpen(order) && (
                <MissingItemsRow onPress={() => setSheet('missingItems')} />
              )}
              <MenuRow
                icon="lifebuoy"
                title={t('detail.getHelp')}
                subtitle={t('detail.getHelpHint')}
                onPress={() =>
                  navigation.navigate('SupportThread', { orderId })
                }
              />
            </Card>
          </>
        )}
      </QueryState>
      {sheet === 'reject' && (
        <RejectOrderSheet order={order} onClose={closeSheet} />
      )}
      {sheet === 'missingItems' && (
        <MissingItemsSheet order={order} onClose={closeSheet} />
      )}
    </Screen>
  );
};

export default StoreOrderDetailScreen;
