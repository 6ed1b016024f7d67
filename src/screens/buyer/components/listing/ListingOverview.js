import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText, Icon, Price, Tag, Touchable } from '../../../../components';
import DietTags from '../../../../components/listings/DietTags';
import { useLayoutSize } from '../../../../hooks/useLayoutSize';
import { sizes, spacing } from '../../../../theme';
import { useOfferTags } from '../../hooks/useOfferTags';
import { useOpenStore } from '../../hooks/useOpenStore';
import StoreRating from '../store/StoreRating';

const MAX_HEADLINE_LENGTH = 36;

/** `listing` is a Listing or a ListingSummary. */
const ListingOverview = ({ listing, availability }) => {
  const { t } = useTranslation('browse');
  const { store } = listing;
  const openStore = useOpenStore(store.id);
  const { discountTag, stockTag } = useOfferTags(listing, availability);
  const { hasLargeText } = useLayoutSize();
  const isTitleLong = listing.title.length > MAX_HEADLINE_LENGTH;

  return (
    <>
      <View style={!hasLargeText && styles.heading}>
        <View style={styles.titles}>
          <AppText variant={isTitleLong ? 'sectionTitle' : 'headline'}>
            {listing.title}
          </AppText>
          <Touchable
            role="link"
            accessibilityHint={t('listing.openStore')}
            onPress={openStore}
            style={[styles.storeLink, !hasLargeText && styles.tightStoreLink]}
          >
            <AppText
              variant="secondary"
              color="mutedText"
              numberOfLines={1}
              style={styles.storeName}
            >
              {store.name}
            </AppText>
            {store.ratingCount > 0 && <StoreRating store={store} />}
            <Icon name="chevron-right" size={18} color="mutedText" />
          </Touchable>
        </View>
        <Price
          priceCents={listing.priceCents}
          originalPriceCents={listing.originalPriceCents}
          currency={listing.currency}
          isOriginalBelow
          isInline={hasLargeText}
        />
      </View>
      <View style={styles.tags}>
        <Tag {...discountTag} />
        <Tag {...stockTag} />
        <DietTags dietTags={listing.dietTags ?? []} />
      </View>
    </>
  );
};

const styles = StyleSheet.create({
  heading: { flexDirection: 'row', alignItems: 'flex-start', gap: spacing.md },
  titles: { flexGrow: 1, flexShrink: 1 },
  storeLink: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    minHeight: sizes.touchTarget,
  },
  // The touch target is taller than one line of regular text.
  tightStoreLink: { marginVertical: -spacing.md },
  storeName: { flexShrink: 1 },
  tags: { flexDirection: 'row', flexWrap: 'wrap', gap: 6 },
});

export default ListingOverview;
