import { useTranslation } from 'react-i18next';
import {
  Card,
  InfoRow,
  MenuRow,
  SectionTitle,
  useToast,
} from '../../../../components';
import PinMap from '../../../../components/map/PinMap';
import { useServices } from '../../../../context/ServicesProvider';
import { useFormatters } from '../../../../hooks/useFormatters';

const StoreDetails = ({ store }) => {
  const { t } = useTranslation('browse');
  const { linking } = useServices();
  const { showToast } = useToast();
  const { formatWallTime } = useFormatters();
  const { address, phone, pickupInstructions } = store;

  const callStore = () =>
    linking
      .openUrl(`tel:${phone}`)
      .catch(() =>
        showToast(t('store.callFailed', { phone }), { tone: 'info' }),
      );

  return (
    <>
      <SectionTitle title={t('store.about')} />
      <Card>
        <PinMap point={store.point} address={address} />
        <InfoRow icon="map-marker-outline" title={address} />
        <InfoRow
          icon="clock-outline"
          title={`${formatWallTime(store.defaultPickupStart)}–${formatWallTime(store.defaultPickupEnd)}`}
          subtitle={t('store.usualPickup')}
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
            subtitle={phone}
            onPress={callStore}
          />
        ) : null}
      </Card>
    </>
  );
};

export default StoreDetails;
