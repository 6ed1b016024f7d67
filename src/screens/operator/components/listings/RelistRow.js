import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { AppText, Button, Stepper } from '../../../../components';
import { useFoodLabels } from '../../../../components/listings/useFoodLabels';
import { useFormatters } from '../../../../hooks/useFormatters';
import { spacing } from '../../../../theme';
import { MAX_QUANTITY } from '../../forms/validation';
import ItemSummary from './ItemSummary';

const PHOTO_SIZE = 44;
// On a narrower screen, or with larger text, the title needs the photo's space.
const MIN_WIDTH_FOR_PHOTO = 350;

const RelistRow = ({ listing, quantity, isPastUseBy, onChange }) => {
  const { t } = useTranslation('storeListings');
  const navigation = useNavigation();
  const { width, fontScale } = useWindowDimensions();
  const { formatMoney } = useFormatters();
  const { formatAllergenSummary } = useFoodLabels();
  const hasPhoto = width / fontScale >= MIN_WIDTH_FOR_PHOTO;

  const openCopy = () =>
    navigation.navigate('ListingEditor', {
      listingId: listing.id,
      isCopy: true,
    });

  return (
    <View style={styles.item}>
      <View style={styles.row}>
        <ItemSummary
          listing={listing}
          subtitle={formatMoney(listing.priceCents, listing.currency)}
          photoSize={hasPhoto ? PHOTO_SIZE : 0}
          style={styles.summary}
        />
        {isPastUseBy ? (
          <Button
            title={t('relist.updateDate')}
            variant="secondary"
            isCompact
            onPress={openCopy}
          />
        ) : (
          <Stepper
            value={quantity}
            min={0}
            max={MAX_QUANTITY}
            label={listing.title}
            onChange={onChange}
          />
        )}
      </View>
      <AppText variant="caption" color={isPastUseBy ? 'error' : 'mutedText'}>
        {isPastUseBy ? t('relist.pastUseBy') : formatAllergenSummary(listing)}
      </AppText>
    </View>
  );
};

const styles = StyleSheet.create({
  item: { gap: spacing.xs },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  summary: { flex: 1 },
});

export default RelistRow;
