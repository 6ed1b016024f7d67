import { useTranslation } from 'react-i18next';
import { Card, InfoRow, MenuRow, SectionTitle } from '../../../../components';
import PinMap from '../../../../components/map/PinMap';
import { useFormatters } from '../../../../hooks/useFormatters';
import { useOpenUrl } from '../../../../hooks/useOpenUrl';

const StoreDetails = ({ store }) => {
  const { t } = useTranslation('browse');
  const openUrl = useOpenUrl();
  const { formatWallTime } = useFormatters();
  const { address, phone, pickupInstructions } = store;

  return (
    <>
      <SectionTitle title={t('store.about')} />
      <Card>
        <PinMap point={store.point} address={address} />
        <InfoRow
          icon="map-marker-outline"
          title={t('store.address')}
          subtitle={address}
        />
        <InfoRow
          icon="clock-outline"
          title={t('store.usualPickup')}
          subtitle={`${formatWallTime(store.defaultPickupStart)}–${formatWallTime(store.defaultPickupEnd)}`}
        />
        {pickupInstructions ? (
          <InfoRow
            icon="information-outline"
            title={t('store.instructions')}
            subtitle={pickupInstructions}
          />
        ) : null}
        {phone ? (
          <MenuRow
            icon="phone-outline"
            title={t('store.call')}
            subtitle={store.formattedPhone}
            onPress={() => openUrl(`tel:${phone}`)}
          />
        ) : null}
      </Card>
    </>
  );
};

export default StoreDetails;
