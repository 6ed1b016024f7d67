import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useGetSupportOrderQuery } from '../../api';
import { Card, InfoRow, Notice, QueryState, Screen } from '../../components';
import MissingItemsRow from '../../components/orders/MissingItemsRow';
import MissingItemsSheet from '../../components/orders/MissingItemsSheet';
import OrderFactsCard from '../../components/orders/OrderFactsCard';
import OrderItemList from '../../components/orders/OrderItemList';
import OrderTimeline from '../../components/orders/OrderTimeline';
import RefundList from '../../components/orders/RefundList';
import StaffOrderSkeleton from '../../components/orders/StaffOrderSkeleton';
import { useRefetchOnFocus } from '../../hooks/useRefetchOnFocus';
import { isOrderSold } from '../../utils/orderRefunds';
import RefundActions from './components/orders/RefundActions';
import RefundOrderSheet from './components/orders/RefundOrderSheet';

const SupportOrderScreen = ({ route }) => {
  const { t } = useTranslation('storeOrders');
  const orderQuery = useGetSupportOrderQuery(route.params.orderId);
  useRefetchOnFocus(orderQuery);
  const [sheet, setSheet] = useState(null);
  const order = orderQuery.currentData;
  const closeSheet = () => setSheet(null);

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
        (isOrderSold(order) || order.owedCents > 0) && (
          <RefundActions
            order={order}
            onRefundPress={() => setSheet('refund')}
          />
        )
      }
    >
      <QueryState query={orderQuery} skeleton={<StaffOrderSkeleton />}>
        {({ buyer, store }) => (
          <>
            {order.owedCents > 0 && (
              <Notice message={t('refund.failedNotice')} />
            )}
            <OrderTimeline order={order} />
            <OrderFactsCard order={order}>
              <InfoRow
                icon="account-outline"
                title={buyer?.displayName ?? t('detail.deletedCustomer')}
                subtitle={buyer?.email}
              />
              <InfoRow
                icon="storefront-outline"
                title={store.name}
                subtitle={[store.address, store.formattedPhone]
                  .filter(Boolean)
                  .join('\n')}
              />
            </OrderFactsCard>
            <OrderItemList order={order} />
            <RefundList order={order} />
            {isOrderSold(order) && (
              <Card>
                <MissingItemsRow onPress={() => setSheet('missingItems')} />
              </Card>
            )}
          </>
        )}
      </QueryState>
      {sheet === 'refund' && (
        <RefundOrderSheet order={order} onClose={closeSheet} />
      )}
      {sheet === 'missingItems' && (
        <MissingItemsSheet order={order} onClose={closeSheet} />
      )}
    </Screen>
  );
};

export default SupportOrderScreen;
