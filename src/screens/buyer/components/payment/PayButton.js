import { useFormikContext } from 'formik';
import { useTranslation } from 'react-i18next';

import { AppText, Button } from '../../../../components';
import { useIsKeyboardVisible } from '../../../../hooks/useIsKeyboardVisible';
import { useIsOnline } from '../../../../hooks/useIsOnline';
import { isRetryable } from './PaymentFailureNotice';

const PayButton = ({ amount, checkout }) => {
  const { t } = useTranslation('checkout');
  const { submitForm } = useFormikContext();
  const isOnline = useIsOnline();
  const isKeyboardVisible = useIsKeyboardVisible();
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
      {/* On a small phone, the keyboard leaves no room for this and a field. */}
      {!isKeyboardVisible && (
        <AppText variant="caption" color="mutedText" align="center">
          {t('payment.cancellationPolicy')}
        </AppText>
      )}
    </>
  );
};

export default PayButton;
