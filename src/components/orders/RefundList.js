import { useTranslation } from 'react-i18next';
import { useFormatters } from '../../hooks/useFormatters';
import AppText from '../AppText';
import Card from '../Card';
import InfoRow from '../InfoRow';

const STATUS_ICONS = {
  pending: { icon: 'clock-outline', tone: 'info' },
  succeeded: { icon: 'cash-refund', tone: 'success' },
  failed: { icon: 'alert-circle-outline', tone: 'error' },
};

const RefundList = ({ order }) => {
  const { t } = useTranslation('orders');
  const { formatDateTime, formatMoney } = useFormatters();

  const describeRefund = ({ actor, createdAt, reason, status }) =>
    [
      `${t(`refunds.actors.${actor}`)} · ${formatDateTime(createdAt, order.store.timeZone)}`,
      reason !== order.rejectReason && reason,
      status === 'failed' && t('refunds.failedHint'),
    ]
      .filter(Boolean)
      .join('\n');

  return order.refunds.length === 0 ? null : (
    <Card aria-label={t('refunds.label')}>
      {order.refunds.map(refund => (
        <InfoRow
          key={refund.id}
          {...STATUS_ICONS[refund.status]}
          title={t(`common:refundStatuses.${refund.status}`)}
          subtitle={describeRefund(refund)}
          trailing={
            <AppText variant="bodyStrong">
              {formatMoney(refund.amountCents, order.currency)}
            </AppText>
          }
        />
      ))}
    </Card>
  );
};

export default RefundList;
