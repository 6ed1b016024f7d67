import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useFormatters } from '../../hooks/useFormatters';
import { spacing } from '../../theme';
import AppText from '../AppText';
import DietTags from '../listings/DietTags';
import { useFoodLabels } from '../listings/useFoodLabels';
import Photo from '../Photo';
import Tag from '../Tag';

const OrderItemRow = ({ item, currency }) => {
  const { t } = useTranslation('orders');
  const { formatAllergens, formatMoney } = useFormatters();
  const { formatAllergenSummary, formatExpiry } = useFoodLabels();
  const expiry = formatExpiry(item);

  return (
    <View style={styles.row}>
      <Photo uri={item.photoUrl} style={styles.photo} />
      <View style={styles.details}>
        <View style={styles.titleRow}>
          <AppText variant="bodyStrong" style={styles.title}>
            {item.title}
          </AppText>
          <AppText variant="bodyStrong">
            {formatMoney(item.quantity * item.unitPriceCents, currency)}
          </AppText>
        </View>
        <AppText variant="secondary" color="mutedText">
          {item.quantity} × {formatMoney(item.unitPriceCents, currency)}
        </AppText>
        <AppText variant="caption" color="mutedText">
          {formatAllergenSummary(item)}
        </AppText>
        <View style={styles.tags}>
          {item.addedAllergens.length > 0 && (
            <Tag
              tone="error"
              icon="alert-outline"
              label={t('items.addedAllergens', {
                allergens: formatAllergens(item.addedAllergens),
              })}
            />
          )}
          {item.refundedQuantity > 0 && (
            <Tag
              tone="warning"
              label={t('items.refunded', { count: item.refundedQuantity })}
            />
          )}
          {expiry && <Tag tone="neutral" label={expiry} />}
          <DietTags dietTags={item.dietTags} />
        </View>
      </View>
    </View>
  );
};

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.md },
  photo: { width: 56, height: 56 },
  details: { flex: 1, gap: 2 },
  titleRow: { flexDirection: 'row', gap: spacing.sm },
  title: { flex: 1 },
  tags: { flexDirection: 'row', flexWrap: 'wrap', gap: 6, marginTop: 2 },
});

export default OrderItemRow;
