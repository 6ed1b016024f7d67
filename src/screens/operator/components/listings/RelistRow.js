import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { AppText, Button, Stepper } from '../../../../components';
import { useFoodLabels } from '../../../../components/listings/useFoodLabels';
import { useFormatters } from '../../../../hooks/useFormatters';
import { spacing } from '../../../../theme';
import { MAX_QUANTITY } from '../../forms/validation';
import ItemSummary from './ItemSummary';

const MIN_SUMMARY_WIDTH = 160;

const RelistRow = ({ listing, quantity, isPastUseBy, onChange }) => {
  const { t } = useTranslation('storeListings');
  const navigation = useNavigation();
  const { fontScale } = useWindowDimensions();
  const { formatMoney } = useFormatters();
  const { formatAllergenSummary } = useFoodLabels();

  const openCopy = () =>
    navigation.navigate('ListingEditor', {
      listingId: listing.id,
      isCopy: true,
    });

  return (
    <View style={styles.row}>
      <ItemSummary
        listing={listing}
        subtitle={formatMoney(listing.priceCents, listing.currency)}
        photoSize={48}
        style={[styles.summary, { flexBasis: MIN_SUMMARY_WIDTH * fontScale }]}
      >
        <AppText variant="caption" color={isPastUseBy ? 'error' : 'mutedText'}>
          {isPastUseBy ? t('relist.pastUseBy') : formatAllergenSummary(listing)}
        </AppText>
      </ItemSummary>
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
  );
};

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: spacing.sm,
  },
  summary: { flexGrow: 1, flexShrink: 1 },
});

export default RelistRow;
