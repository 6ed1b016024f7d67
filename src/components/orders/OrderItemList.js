import { useTranslation } from 'react-i18next';
import Card from '../Card';
import Divider from '../Divider';
import AmountRow from './AmountRow';
import OrderItemRow from './OrderItemRow';

/** `children` continue the sum below the total, and hold its emphasized result. */
const OrderItemList = ({ order, children }) => {
  const { t } = useTranslation('orders');

  return (
    <Card>
      {order.items.map(item => (
        <OrderItemRow key={item.id} item={item} currency={order.currency} />
      ))}
      <Divider />
      <AmountRow
        isTotal={!children}
        label={t('items.total')}
        amountCents={order.totalCents}
        currency={order.currency}
      />
      {children}
    </Card>
  );
};

export default OrderItemList;
