import { useTranslation } from 'react-i18next';
import { AppText, Button } from '../../../../components';
import AmountRow from '../../../../components/orders/AmountRow';
import { useAnnouncement } from '../../../../hooks/useAnnouncement';
import { useFormatters } from '../../../../hooks/useFormatters';
import { useIsOnline } from '../../../../hooks/useIsOnline';
import { getCheckoutBlocker } from '../../../../utils/cartProblems';

const CartFooter = ({ cart, checkout, now }) => {
  const { t } = useTranslation('checkout');
  const { formatMoney } = useFormatters();
  const isOnline = useIsOnline();
  const { currency, minimumTotalCents } = cart.store;
  const blocker = getCheckoutBlocker(cart, now);
  const blockerMessage =
    blocker &&
    t(`blockers.${blocker}`, {
      minimum: formatMoney(minimumTotalCents, currency),
    });
  useAnnouncement(blockerMessage);
  const savedCents = cart.lines.reduce(
    (sum, line) =>
      sum + line.quantity * (line.originalPriceCents - line.priceCents),
    0,
  );

  return (
    <>
      {blocker ? (
        <AppText variant="secondary" color="error" role="alert">
          {blockerMessage}
        </AppText>
      ) : (
        <AmountRow
          label={t('cart.savings')}
          amountCents={savedCents}
          currency={currency}
        />
      )}
      <AmountRow
        isTotal
        label={t('cart.subtotal')}
        amountCents={cart.totalCents}
        currency={currency}
      />
      <Button
        title={t('cart.checkout')}
        isLoading={checkout.isBusy && !checkout.isSheetOpen}
        disabled={!isOnline || blocker !== null}
        onPress={checkout.openSheet}
      />
    </>
  );
};

export default CartFooter;
