import { StyleSheet, View } from 'react-native';
import { useFormatters } from '../../hooks/useFormatters';
import { spacing } from '../../theme';
import AppText from '../AppText';

const AmountRow = ({ label, amountCents, currency, isTotal = false }) => {
  const { formatMoney } = useFormatters();

  return (
    <View accessible style={styles.row}>
      <AppText
        variant={isTotal ? 'cardTitle' : 'body'}
        color={isTotal ? 'text' : 'mutedText'}
        style={styles.label}
      >
        {label}
      </AppText>
      <AppText variant={isTotal ? 'price' : 'bodyStrong'} color="primary">
        {formatMoney(amountCents, currency)}
      </AppText>
    </View>
  );
};

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  label: { flex: 1 },
});

export default AmountRow;
