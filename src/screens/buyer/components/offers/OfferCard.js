import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText, Price } from '../../../../components';
import { useFormatters } from '../../../../hooks/useFormatters';
import { useLayoutSize } from '../../../../hooks/useLayoutSize';
import { spacing } from '../../../../theme';
import OfferFrame from './OfferFrame';
import PickupTime from './PickupTime';

/** @param {{listing: import('../../../../api/types').ListingSummary}} props */
const OfferCard = ({ listing }) => {
  const { formatDistance } = useFormatters();
  const { hasLargeText } = useLayoutSize();

  return (
    <OfferFrame listing={listing}>
      <AppText variant="cardTitle" numberOfLines={2}>
        {listing.title}
      </AppText>
      <View style={hasLargeText ? styles.stack : styles.columns}>
        <View style={styles.facts}>
          <View style={styles.storeLine}>
            <AppText
              variant="secondary"
              color="mutedText"
              numberOfLines={1}
              style={styles.storeName}
            >
              {listing.store.name}
            </AppText>
            {listing.distanceKm !== null && (
              <AppText
                variant="secondary"
                color="mutedText"
                style={styles.distance}
              >
                · {formatDistance(listing.distanceKm)}
              </AppText>
            )}
          </View>
          <PickupTime listing={listing} />
        </View>
        <Price
          priceCents={listing.priceCents}
          originalPriceCents={listing.originalPriceCents}
          currency={listing.currency}
          isInline={hasLargeText}
          style={styles.price}
        />
      </View>
    </OfferFrame>
  );
};

const styles = StyleSheet.create({
  columns: { flexDirection: 'row', alignItems: 'flex-end', gap: spacing.sm },
  stack: { gap: spacing.sm },
  facts: { flexGrow: 1, flexShrink: 1, gap: spacing.xs },
  storeLine: { flexDirection: 'row', gap: spacing.xs },
  storeName: { flexShrink: 1 },
  distance: { flexShrink: 0 },
  price: { marginVertical: -3 },
});

export default memo(OfferCard);
