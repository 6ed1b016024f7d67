import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Card, Photo, Tag } from '../../../../components';
import { useFormatters } from '../../../../hooks/useFormatters';
import { spacing } from '../../../../theme';
import { getSummaryAvailability } from '../../../../utils/availability';
import { CATEGORY_ICONS } from '../../../../utils/enums';
import { useOfferTags } from '../../hooks/useOfferTags';

const PHOTO_HEIGHT = 128;

/** The pressable card and tagged photo that list and grid offers share. */
const OfferFrame = ({ listing, isNarrow = false, style, children }) => {
  const { t } = useTranslation('browse');
  const navigation = useNavigation();
  const { formatDistance, formatMoney, formatPickupWindow } = useFormatters();
  const { currency, distanceKm, store } = listing;
  const { discountTag, stockTag } = useOfferTags(
    listing,
    getSummaryAvailability(listing, Date.now()),
  );

  const label = [
    listing.title,
    store.name,
    distanceKm !== null && formatDistance(distanceKm),
    formatMoney(listing.priceCents, currency),
    t('common:controls.originalPrice', {
      price: formatMoney(listing.originalPriceCents, currency),
    }),
    discountTag.label,
    stockTag.label,
    formatPickupWindow(listing, store.timeZone),
  ]
    .filter(Boolean)
    .join(', ');

  return (
    <Card
      aria-label={label}
      onPress={() =>
        navigation.navigate('ListingDetail', { listingId: listing.id })
      }
      style={[styles.card, style]}
    >
      <Photo
        uri={listing.cardPhotoUrl}
        icon={CATEGORY_ICONS[listing.category]}
        style={[styles.photo, !isNarrow && styles.widePhoto]}
      >
        <Tag {...discountTag} />
        <Tag
          label={stockTag.label}
          tone="surface"
          color={stockTag.tone === 'error' ? 'error' : 'text'}
        />
      </Photo>
      <View style={styles.details}>{children}</View>
    </Card>
  );
};

const styles = StyleSheet.create({
  card: { gap: 0, padding: spacing.sm },
  photo: {
    justifyContent: 'space-between',
    minHeight: PHOTO_HEIGHT,
    padding: spacing.sm,
  },
  widePhoto: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.xs },
  details: {
    flexGrow: 1,
    gap: 2,
    paddingHorizontal: spacing.sm,
    paddingTop: 10,
    paddingBottom: 6,
  },
});

export default OfferFrame;
