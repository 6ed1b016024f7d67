import { useTranslation } from 'react-i18next';
import { Card, InfoRow, MenuRow } from '../../../../components';
import PinMap from '../../../../components/map/PinMap';
import { useFormatters } from '../../../../hooks/useFormatters';
import { useOpenStore } from '../../hooks/useOpenStore';
import AllergenRow from './AllergenRow';
import ExpiryRow from './ExpiryRow';

const ListingFacts = ({ listing, availability, now }) => {
  const { t } = useTranslation('browse');
  const { formatDistance, formatPickupCountdown, formatPickupWindow } =
    useFormatters();
  const { distanceKm, store } = listing;
  const openStore = useOpenStore(store.id);

  return (
    <Card>
      <InfoRow
        icon="clock-outline"
        title={formatPickupWindow(listing, store.timeZone)}
        subtitle={
          availability === 'onSale' && formatPickupCountdown(listing, now)
        }
      />
      <AllergenRow item={listing} />
      <ExpiryRow item={listing} />
      <MenuRow
        icon="storefront-outline"
        title={
          distanceKm === null
            ? store.name
            : t('listing.distance', { distance: formatDistance(distanceKm) })
        }
        subtitle={store.address}
        accessibilityHint={t('listing.openStore')}
        onPress={openStore}
      />
      <PinMap point={store.point} address={store.address} />
    </Card>
  );
};

export default ListingFacts;
