import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useReportMissingItemsMutation } from '../../api';
import { useFormatters } from '../../hooks/useFormatters';
import { useIsOnline } from '../../hooks/useIsOnline';
import { getRemainingQuantity } from '../../utils/orderRefunds';
import AppText from '../AppText';
import Button from '../Button';
import InfoRow from '../InfoRow';
import Notice from '../Notice';
import BottomSheet from '../overlays/BottomSheet';
import { useToast } from '../overlays/ToastProvider';
import Stepper from '../Stepper';
import { useOrderErrorMessage } from './useOrderErrorMessage';

// A selection lapses when the line's refunded quantity changes, so a retry
// after a lost response cannot refund the same units twice.
const getSelectionKey = item => `${item.id}:${item.refundedQuantity}`;

/** Refunds chosen quantities of `order`. Open while mounted. */
const MissingItemsSheet = ({ order, onClose }) => {
  const { t } = useTranslation('storeOrders');
  const { formatMoney } = useFormatters();
  const { showToast } = useToast();
  const isOnline = useIsOnline();
  const getErrorMessage = useOrderErrorMessage();
  const [reportMissingItems, { error, isLoading }] =
    useReportMissingItemsMutation();
  const [quantities, setQuantities] = useState({});

  const items = order.items.filter(item => getRemainingQuantity(item) > 0);
  const getQuantity = item => quantities[getSelectionKey(item)] ?? 0;
  const selectedItems = items.filter(item => getQuantity(item) > 0);
  const hasSelection = selectedItems.length > 0;
  const isWholeOrder =
    hasSelection &&
    items.every(item => getQuantity(item) === getRemainingQuantity(item));
  const amount = formatMoney(
    items.reduce(
      (sum, item) => sum + getQuantity(item) * item.unitPriceCents,
      0,
    ),
    order.currency,
  );

  const refundSelection = async () => {
    const { data } = await reportMissingItems({
      orderId: order.id,
      items: selectedItems.map(item => ({
        itemId: item.id,
        quantity: getQuantity(item),
        refundedQuantity: item.refundedQuantity,
      })),
    });
    if (data) {
      onClose();
      showToast(t('refund.sent', { amount }));
    }
  };

  return (
    <BottomSheet
      isVisible
      isDismissible={!isLoading}
      title={t('missing.title')}
      onClose={onClose}
      footer={
        <>
          {isWholeOrder && (
            <Notice tone="warning" message={t('missing.wholeOrder')} />
          )}
          <Notice
            message={
              isOnline
                ? getErrorMessage(error)
                : t('common:states.offlineBanner')
            }
          />
          <Button
            title={t('refund.submit', { amount })}
            disabled={!hasSelection || !isOnline}
            onPress={refundSelection}
          />
        </>
      }
    >
      <AppText color="mutedText">{t('missing.message')}</AppText>
      {items.map(item => (
        <InfoRow
          key={item.id}
          title={item.title}
          subtitle={t('missing.line', {
            quantity: getRemainingQuantity(item),
            price: formatMoney(item.unitPriceCents, order.currency),
          })}
          trailing={
            <Stepper
              label={item.title}
              min={0}
              max={getRemainingQuantity(item)}
              value={getQuantity(item)}
              disabled={isLoading}
              onChange={quantity =>
                setQuantities({
                  ...quantities,
                  [getSelectionKey(item)]: quantity,
                })
              }
            />
          }
        />
      ))}
    </BottomSheet>
  );
};

export default MissingItemsSheet;
