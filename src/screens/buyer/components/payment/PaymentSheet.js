import { FormikProvider } from 'formik';
import { useTranslation } from 'react-i18next';

import {
  BottomSheet,
  InfoRow,
  Notice,
  OfflineBanner,
  Price,
} from '../../../../components';
import { useFormatters } from '../../../../hooks/useFormatters';
import { MINUTE_MS } from '../../../../utils/wallTime';
import { useCardForm } from '../../hooks/useCardForm';
import AuthenticationActions from './AuthenticationActions';
import CardFields from './CardFields';
import PayButton from './PayButton';
import PaymentFailureNotice from './PaymentFailureNotice';

const CLOSING_WARNING_MS = 30 * MINUTE_MS;

const PaymentSheet = ({ cart, checkout, now }) => {
  const { t } = useTranslation('checkout');
  const { formatMoney, formatPickupWindow } = useFormatters();
  const formik = useCardForm(checkout);
  const { pickupWindow, store, totalCents } = cart;

  if (!pickupWindow) {
    return null;
  }
  const remainingMs = Date.parse(pickupWindow.pickupEnd) - now;

  return (
    <FormikProvider value={formik}>
      <BottomSheet
        isVisible={checkout.isSheetOpen}
        isDismissible={!checkout.isBusy}
        onClose={checkout.closeSheet}
        title={t('payment.title')}
        headerAccessory={
          <Price priceCents={totalCents} currency={store.currency} />
        }
        footer={
          checkout.isAuthenticating ? (
            <AuthenticationActions checkout={checkout} />
          ) : (
            <PayButton
              amount={formatMoney(totalCents, store.currency)}
              checkout={checkout}
            />
          )
        }
      >
        <InfoRow
          icon="clock-outline"
          title={t('payment.pickupWindow', {
            window: formatPickupWindow(pickupWindow, store.timeZone),
          })}
          subtitle={`${store.name}, ${store.address}`}
        />
        {remainingMs < CLOSING_WARNING_MS && (
          <Notice
            tone="warning"
            message={t('payment.closingSoon', {
              minutes: Math.max(0, Math.ceil(remainingMs / MINUTE_MS)),
            })}
          />
        )}
        <OfflineBanner message={t('cart.offline')} />
        <PaymentFailureNotice failure={checkout.failure} />
        {checkout.isAuthenticating ? (
          <Notice
            tone="info"
            icon="shield-lock-outline"
            title={t('authentication.title')}
            message={t('authentication.message')}
          />
        ) : (
          <CardFields isEditable={!checkout.isBusy} />
        )}
      </BottomSheet>
    </FormikProvider>
  );
};

export default PaymentSheet;
