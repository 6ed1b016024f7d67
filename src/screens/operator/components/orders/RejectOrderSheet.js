import { useTranslation } from 'react-i18next';
import { useRejectOrderMutation } from '../../../../api';
import { useToast } from '../../../../components';
import ReasonSheet from '../../../../components/orders/ReasonSheet';
import { useFormatters } from '../../../../hooks/useFormatters';
import { getRefundableCents } from '../../../../utils/orderRefunds';

const SUGGESTIONS = ['soldOut', 'closingEarly', 'quality'];

const RejectOrderSheet = ({ order, onClose }) => {
  const { t } = useTranslation('storeOrders');
  const { formatMoney } = useFormatters();
  const { showToast } = useToast();
  const [rejectOrder] = useRejectOrderMutation();

  const submitReason = async reason => {
    await rejectOrder({ orderId: order.id, reason }).unwrap();
    showToast(t('reject.done', { number: order.number }));
  };

  return (
    <ReasonSheet
      title={t('reject.title', { number: order.number })}
      message={t('reject.message', {
        amount: formatMoney(getRefundableCents(order), order.currency),
      })}
      suggestions={SUGGESTIONS.map(key => t(`reject.suggestions.${key}`))}
      submitTitle={t('reject.submit')}
      onSubmit={submitReason}
      onClose={onClose}
    />
  );
};

export default RejectOrderSheet;
