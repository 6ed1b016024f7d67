import { memo } from 'react';
import { StyleSheet } from 'react-native';
import { AppText, Price } from '../../../../components';
import { useFormatters } from '../../../../hooks/useFormatters';
import OfferFrame from './OfferFrame';

const OfferGridCard = ({ listing }) => {
  const { formatPickupWindow } = useFormatters();

  return (
    <OfferFrame listing={listing} isNarrow style={styles.card}>
      <AppText variant="bodyStrong" numberOfLines={2}>
        {listing.title}
      </AppText>
      <AppText variant="caption" color="mutedText" style={styles.pickup}>
        {formatPickupWindow(listing, listing.store.timeZone)}
      </AppText>
      <Price
        priceCents={listing.priceCents}
        originalPriceCents={listing.originalPriceCents}
        currency={listing.currency}
        isInline
      />
    </OfferFrame>
  );
};

const styles = StyleSheet.create({
  card: { flexGrow: 1 },
  pickup: { flexGrow: 1 },
});

export default memo(OfferGridCard);
