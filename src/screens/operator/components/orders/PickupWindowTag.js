import { Tag } from '../../../../components';
import { useFormatters } from '../../../../hooks/useFormatters';
import { getMinutesUntil } from '../../../../utils/pickupWindows';

const COUNTDOWN_MINUTES = 30;

/** Shows the window, and a countdown once it is near. */
const PickupWindowTag = ({ order, now }) => {
  const { formatPickupCountdown, formatPickupWindow } = useFormatters();
  const isNear = getMinutesUntil(order.pickupStart, now) <= COUNTDOWN_MINUTES;

  return (
    <Tag
      icon="clock-outline"
      tone={isNear ? 'warning' : 'primary'}
      label={
        isNear
          ? formatPickupCountdown(order, now)
          : formatPickupWindow(order, order.store.timeZone)
      }
    />
  );
};

export default PickupWindowTag;
