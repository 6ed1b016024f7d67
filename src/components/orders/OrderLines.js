import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../theme';
import { getRemainingQuantity } from '../../utils/orderRefunds';
import AppText from '../AppText';
import Photo from '../Photo';

/** The packing list of an order: refunded units are not counted. */
const OrderLines = ({ items }) => {
  const { t } = useTranslation('storeOrders');

  return (
    <View style={styles.lines}>
      {items.map(item => (
        <View key={item.id} style={styles.line}>
          <Photo uri={item.photoUrl} style={styles.photo} />
          <View style={styles.texts}>
            <AppText>
              <AppText variant="bodyStrong">
                {t('lines.quantity', { quantity: getRemainingQuantity(item) })}
              </AppText>{' '}
              <AppText>{item.title}</AppText>
            </AppText>
            {item.refundedQuantity > 0 && (
              <AppText variant="caption" color="warning">
                {t('lines.missing', { count: item.refundedQuantity })}
              </AppText>
            )}
          </View>
        </View>
      ))}
    </View>
  );
};

const styles = StyleSheet.create({
  lines: { gap: spacing.sm },
  line: { flexDirection: 'row', alignItems: 'center', gap: 10 },
  photo: { width: 36, height: 36, borderRadius: 10 },
  texts: { flex: 1 },
});

export default OrderLines;
