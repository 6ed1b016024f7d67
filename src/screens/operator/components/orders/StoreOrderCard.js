import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { Card, OrderStatusTag, Touchable } from '../../../../components';
import OrderSummary from '../../../../components/orders/OrderSummary';
import { useCurrentTime } from '../../../../hooks/useCurrentTime';
import { useFormatters } from '../../../../hooks/useFormatters';
import { isOrderOpen } from '../../../../utils/orderProgress';
import PickupWindowTag from './PickupWindowTag';
import StoreOrderActions from './StoreOrderActions';

const StoreOrderCard = ({ order, onReject }) => {
  const { t } = useTranslation('storeOrders');
  const navigation = useNavigation();
  const { formatTimeAgo } = useFormatters();
  const now = useCurrentTime();
  const params = { orderId: order.id };
  const payment = order.timeline.find(event => event.status === 'paid');
  const subtitle = [
    order.buyerName,
    payment && t('paidAgo', { timeAgo: formatTimeAgo(payment.createdAt, now) }),
  ]
    .filter(Boolean)
    .join(' · ');

  return (
    <Card role="group" aria-label={t('orderTitle', { number: order.number })}>
      <Touchable
        onPress={() => navigation.navigate('StoreOrderDetail', params)}
      >
        <OrderSummary order={order} subtitle={subtitle}>
          {isOrderOpen(order) ? (
            <PickupWindowTag order={order} now={now} />
          ) : (
            <OrderStatusTag status={order.status} />
          )}
        </OrderSummary>
      </Touchable>
      {isOrderOpen(order) && (
        <StoreOrderActions
          order={order}
          onReject={() => onReject(order)}
          onVerify={() => navigation.navigate('VerifyPickup', params)}
        />
      )}
    </Card>
  );
};

export default memo(StoreOrderCard);
