import { useTranslation } from 'react-i18next';

import { Card, IconButton, InfoRow } from '../../../../components';
import PinMap from '../../../../components/map/PinMap';
import { useOpenUrl } from '../../../../hooks/useOpenUrl';

const OrderStoreCard = ({ store }) => {
  const { t } = useTranslation('orders');
  const openUrl = useOpenUrl();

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
              onPress={() => openUrl(`tel:${store.phone}`)}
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
