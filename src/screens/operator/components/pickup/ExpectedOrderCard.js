import { useTranslation } from 'react-i18next';
import { Card, IconButton, InfoRow } from '../../../../components';
import { useStoreOrder } from '../../../../hooks/useStoreOrder';

const ExpectedOrderCard = ({ orderId, onClear }) => {
  const { t } = useTranslation('storeOrders');
  const { data: order } = useStoreOrder(orderId);

  return (
    <Card>
      <InfoRow
        icon="receipt-text-outline"
        title={
          order
            ? t('orderTitle', { number: order.number })
            : t('detail.pendingTitle')
        }
        subtitle={t('verify.expectedOrder')}
        trailing={
          <IconButton
            icon="close"
            variant="plain"
            label={t('verify.acceptAnyOrder')}
            onPress={onClear}
          />
        }
      />
    </Card>
  );
};

export default ExpectedOrderCard;
