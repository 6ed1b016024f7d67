import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useFormatters } from '../../hooks/useFormatters';
import { spacing } from '../../theme';
import AppText from '../AppText';
import DietTags from '../listings/DietTags';
import { useFoodLabels } from '../listings/useFoodLabels';
import Tag from '../Tag';
import LineItem from './LineItem';

const OrderItemRow = ({ item, currency }) => {
  const { t } = useTranslation('orders');
  const { formatAllergens } = useFormatters();
  const { formatAllergenSummary, formatExpiry } = useFoodLabels();
  const expiry = formatExpiry(item);

  return (
    <LineItem
      item={item}
      unitPriceCents={item.unitPriceCents}
      currency={currency}
    >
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
    </LineItem>
  );
};

const styles = StyleSheet.create({
  tags: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: 6,
    marginTop: spacing.xs,
  },
});

export default OrderItemRow;
