import { useTranslation } from 'react-i18next';
import { useFormatters } from '../../hooks/useFormatters';
import Card from '../Card';
import InfoRow from '../InfoRow';

/** An order's window and why it ended, for staff; `children` are leading rows. */
const OrderFactsCard = ({ order, children }) => {
  const { t } = useTranslation('storeOrders');
  const { formatPickupWindow } = useFormatters();

  return (
    <Card>
      {children}
      <InfoRow
        icon="clock-outline"
        title={formatPickupWindow(order, order.store.timeZone)}
        subtitle={t('detail.pickupWindow')}
      />
      {order.rejectReason ? (
        <InfoRow
          icon="close-circle-outline"
          tone="error"
          title={t('detail.rejectReason')}
          subtitle={order.rejectReason}
        />
      ) : null}
      {order.cancelReason ? (
        <InfoRow
          icon="close-circle-outline"
          tone="neutral"
          title={t('common:orderStatuses.cancelled')}
          subtitle={t(`detail.cancelReasons.${order.cancelReason}`)}
        />
      ) : null}
    </Card>
  );
};

export default OrderFactsCard;
