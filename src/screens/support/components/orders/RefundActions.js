import { useTranslation } from 'react-i18next';
import { useResendRefundMutation } from '../../../../api';
import { Button } from '../../../../components';
import { useFormatters } from '../../../../hooks/useFormatters';
import { useIsOnline } from '../../../../hooks/useIsOnline';
import { useMutationToast } from '../../../../hooks/useMutationToast';
import { isOrderSold } from '../../../../utils/orderRefunds';

const RefundActions = ({ order, onRefundPress }) => {
  const { t } = useTranslation('storeOrders');
  const { formatMoney } = useFormatters();
  const isOnline = useIsOnline();
  const reportMutation = useMutationToast();
  const [resendRefund] = useResendRefundMutation();
  const hasFailedRefund = order.owedCents > 0;
  const amount = formatMoney(order.owedCents, order.currency);

  return (
    <>
      {hasFailedRefund && (
        <Button
          title={t('refund.retryAction', { amount })}
          icon="refresh"
          disabled={!isOnline}
          onPress={() =>
            reportMutation(resendRefund(order.id), t('refund.sent', { amount }))
          }
        />
      )}
      {isOrderSold(order) && (
        <Button
          title={t('refund.action')}
          icon="cash-refund"
          variant={hasFailedRefund ? 'secondary' : 'primary'}
          disabled={!isOnline}
          onPress={onRefundPress}
        />
      )}
    </>
  );
};

export default RefundActions;
