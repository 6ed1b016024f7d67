import { useFormikContext } from 'formik';
import { useTranslation } from 'react-i18next';

import { AppText, Button } from '../../../../components';
import { useIsOnline } from '../../../../hooks/useIsOnline';
import { isRetryable } from './PaymentFailureNotice';

const PayButton = ({ amount, checkout }) => {
  const { t } = useTranslation('checkout');
  const { submitForm } = useFormikContext();
  const isOnline = useIsOnline();
  const idleTitle = isRetryable(checkout.failure)
    ? t('payment.retry')
    : t('payment.pay', { amount });

  return (
    <>
      <Button
        title={checkout.isBusy ? t('payment.processing') : idleTitle}
        icon="lock-outline"
        isLoading={checkout.isBusy}
        disabled={!isOnline}
        onPress={submitForm}
      />
      <AppText variant="caption" color="mutedText" align="center">
        {t('payment.cancellationPolicy')}
      </AppText>
    </>
  );
};

export default PayButton;
