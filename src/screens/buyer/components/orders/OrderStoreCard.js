import { useTranslation } from 'react-i18next';

import { Card, IconButton, InfoRow, useToast } from '../../../../components';
import PinMap from '../../../../components/map/PinMap';
import { useServices } from '../../../../context/ServicesProvider';

const OrderStoreCard = ({ store }) => {
  const { t } = useTranslation('orders');
  const { linking } = useServices();
  const { showToast } = useToast();

  const callStore = () =>
    linking.openUrl(`tel:${store.phone}`).catch(() =>
      showToast(t('detail.callFailed', { phone: store.phone }), {
        tone: 'info',
      }),
    );

  return (
    <Card>
      <InfoRow
        icon="storefront-outline"
        title={store.name}
        subtitle={store.address}
        trailing={
          store.phone ? (
            <IconButton
              icon="phone-outline"
              variant="plain"
              color="primary"
              label={t('detail.callStore')}
              onPress={callStore}
            />
          ) : null
        }
      />
      <PinMap point={store.point} address={store.address} />
      {store.pickupInstructions ? (
        <InfoRow
          icon="information-outline"
          title={t('detail.pickupInstructions')}
          subtitle={store.pickupInstructions}
        />
      ) : null}
    </Card>
  );
};

export default OrderStoreCard;
