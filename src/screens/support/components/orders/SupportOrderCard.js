import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { Card, OrderStatusTag, Tag } from '../../../../components';
import OrderSummary from '../../../../components/orders/OrderSummary';
import { useFormatters } from '../../../../hooks/useFormatters';

const SupportOrderCard = ({ order }) => {
  const navigation = useNavigation();
  const { formatDateTime } = useFormatters();

  return (
    <Card
      onPress={() => navigation.navigate('SupportOrder', { orderId: order.id })}
    >
      <OrderSummary order={order} subtitle={order.store.name}>
        <OrderStatusTag status={order.status} />
        <Tag
          tone="neutral"
          icon="calendar-outline"
          label={formatDateTime(order.createdAt, order.store.timeZone)}
        />
      </OrderSummary>
    </Card>
  );
};

export default memo(SupportOrderCard);
