import { useTranslation } from 'react-i18next';

import { IconButton } from '../../../../components';
import { useServices } from '../../../../context/ServicesProvider';
import { useFormatters } from '../../../../hooks/useFormatters';
import { toWallTime } from '../../../../utils/wallTime';

const SharePickupButton = ({ order }) => {
  const { t } = useTranslation('orders');
  const { formatDate, formatTimeRange } = useFormatters();
  const { sharing } = useServices();
  const { address, name, timeZone } = order.store;

  // The message may be read on another day, so it holds a date, not "Today".
  const sharePickup = () =>
    sharing.shareText(
      t('share.message', {
        store: name,
        address,
        date: formatDate(toWallTime(order.pickupStart, timeZone).date),
        times: formatTimeRange(order, timeZone),
        number: order.number,
        code: order.pickupCode,
      }),
    );

  return (
    <IconButton
      icon="share-variant-outline"
      label={t('share.action')}
      onPress={sharePickup}
    />
  );
};

export default SharePickupButton;
