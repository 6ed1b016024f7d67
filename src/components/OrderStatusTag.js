import { useTranslation } from 'react-i18next';
import Tag from './Tag';

const STATUS_TONES = {
  pendingPayment: 'warning',
  paid: 'warning',
  confirmed: 'info',
  ready: 'success',
  completed: 'primary',
  cancelled: 'neutral',
  rejected: 'error',
  noShow: 'error',
  refunded: 'neutral',
};

const OrderStatusTag = ({ status, style }) => {
  const { t } = useTranslation('common');

  return (
    <Tag
      label={t(`orderStatuses.${status}`)}
      tone={STATUS_TONES[status]}
      style={style}
    />
  );
};

export default OrderStatusTag;
