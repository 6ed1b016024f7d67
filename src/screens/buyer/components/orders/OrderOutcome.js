import { useTranslation } from 'react-i18next';

import { Notice } from '../../../../components';
import { useFormatters } from '../../../../hooks/useFormatters';
import { getRemainingQuantity } from '../../../../utils/orderRefunds';
import SuccessCard from './SuccessCard';

const getSavedCents = items =>
  items.reduce(
    (sum, item) =>
      sum +
      getRemainingQuantity(item) *
        (item.originalUnitPriceCents - item.unitPriceCents),
    0,
  );

/** Explains the statuses that the timeline alone does not. */
const OrderOutcome = ({ order, isNewOrder }) => {
  const { t } = useTranslation('orders');
  const { formatMoney } = useFormatters();

  switch (order.status) {
    case 'paid':
      return isNewOrder ? (
        <SuccessCard
          isCompact
          title={t('success.paid.title')}
          message={t('success.paid.message')}
        />
      ) : null;
    case 'completed':
      return (
        <SuccessCard
          title={t('success.completed.title')}
          message={t('success.completed.message', {
            amount: formatMoney(getSavedCents(order.items), order.currency),
          })}
        />
      );
    case 'rejected':
      return (
        <Notice title={t('outcomes.rejected')} message={order.rejectReason} />
      );
    case 'cancelled':
      return (
        <Notice
          tone="info"
          title={t(`outcomes.cancelled.${order.cancelReason}`)}
        />
      );
    case 'noShow':
      return <Notice tone="warning" message={t('outcomes.noShow')} />;
    default:
      return null;
  }
};

export default OrderOutcome;
