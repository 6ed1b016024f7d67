import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useFormatters } from '../../hooks/useFormatters';
import { fonts, spacing } from '../../theme';
import AppText from '../AppText';
import OrderLines from './OrderLines';

/** An order's number, total and items, for staff; `children` are its tags. */
const OrderSummary = ({ order, subtitle, children }) => {
  const { t } = useTranslation('storeOrders');
  const { formatMoney } = useFormatters();

  return (
    <View style={styles.summary}>
      <View>
        <View style={styles.heading}>
          <AppText variant="cardTitle" style={styles.title}>
            {t('orderTitle', { number: order.number })}
          </AppText>
          <AppText variant="cardTitle" color="primary" style={styles.total}>
            {formatMoney(order.totalCents, order.currency)}
          </AppText>
        </View>
        <AppText variant="secondary" color="mutedText" numberOfLines={2}>
          {subtitle}
        </AppText>
      </View>
      <OrderLines items={order.items} />
      <View style={styles.tags}>{children}</View>
    </View>
  );
};

const styles = StyleSheet.create({
  summary: { gap: 10 },
  heading: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.md },
  title: { flexGrow: 1 },
  total: { fontFamily: fonts.extraBold },
  tags: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
});

export default OrderSummary;
