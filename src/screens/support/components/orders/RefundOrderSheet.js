import { useTranslation } from 'react-i18next';
import { useRefundOrderMutation } from '../../../../api';
import { useToast } from '../../../../components';
import ReasonSheet from '../../../../components/orders/ReasonSheet';
import { useFormatters } from '../../../../hooks/useFormatters';
import { getRefundableCents } from '../../../../utils/orderRefunds';

const SUGGESTIONS = ['storeClosed', 'quality', 'notAsDescribed'];

const RefundOrderSheet = ({ order, onClose }) => {
  const { t } = useTranslation('storeOrders');
  const { formatMoney } = useFormatters();
  const { showToast } = useToast();
  const [refundOrder] = useRefundOrderMutation();
  const amount = formatMoney(getRefundableCents(order), order.currency);

  const submitReason = async reason => {
    await refundOrder({ orderId: order.id, reason }).unwrap();
    showToast(t('refund.sent', { amount }));
  };

  return (
    <ReasonSheet
      title={t('refund.title', { number: order.number })}
      message={t('refund.message')}
      suggestions={SUGGESTIONS.map(key => t(`refund.suggestions.${key}`))}
      submitTitle={t('refund.submit', { amount })}
      onSubmit={submitReason}
      onClose={onClose}
    />
  );
};

export default RefundOrderSheet;
