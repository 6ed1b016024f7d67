import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { Notice } from '../../../../components';
import { useErrorMessage } from '../../../../hooks/useErrorMessage';

// After these, the payment's result is unknown and paying again resumes it.
const RETRYABLE_CODES = ['networkError', 'paymentUnconfirmed', 'timeout'];

export const isRetryable = failure => RETRYABLE_CODES.includes(failure?.code);

const PaymentFailureNotice = ({ failure }) => {
  const { t } = useTranslation('checkout');
  const navigation = useNavigation();
  const getErrorMessage = useErrorMessage();

  if (!failure) {
    return null;
  }
  const message = t(`failures.${failure.code}`, getErrorMessage(failure));
  if (failure.code !== 'soldOut') {
    return (
      <Notice
        tone={isRetryable(failure) ? 'warning' : 'error'}
        message={message}
      />
    );
  }
  return (
    <Notice
      title={t('orders:outcomes.cancelled.soldOut')}
      message={message}
      actionTitle={t('payment.viewOrder')}
      onActionPress={() =>
        navigation.navigate('OrderDetail', { orderId: failure.orderId })
      }
    />
  );
};

export default PaymentFailureNotice;
