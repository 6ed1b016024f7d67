import { StyleSheet, View } from 'react-native';
import { useFormatters } from '../../hooks/useFormatters';
import { spacing } from '../../theme';
import AppText from '../AppText';
import Photo from '../Photo';

/** `item` is a cart line or an order item; `children` follow its amounts. */
const LineItem = ({ item, unitPriceCents, currency, children }) => {
  const { formatMoney } = useFormatters();

  return (
    <View style={styles.row}>
      <Photo uri={item.photoUrl} style={styles.photo} />
      <View style={styles.details}>
        <AppText variant="bodyStrong">{item.title}</AppText>
        <View style={styles.amounts}>
          <AppText variant="secondary" color="mutedText">
            {item.quantity} × {formatMoney(unitPriceCents, currency)}
          </AppText>
          <AppText variant="bodyStrong">
            {formatMoney(item.quantity * unitPriceCents, currency)}
          </AppText>
        </View>
        {children}
      </View>
    </View>
  );
};

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.md },
  photo: { width: 56, height: 56 },
  details: { flex: 1, justifyContent: 'center', gap: 2 },
  amounts: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
  },
});

export default LineItem;
