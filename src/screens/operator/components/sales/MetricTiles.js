import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText, Card, Icon } from '../../../../components';
import { LIMITED_FONT_SCALE, spacing, useTheme } from '../../../../theme';
import { useMetricFormatter } from '../../hooks/useMetricFormatter';

const METRIC_ICONS = {
  netCents: 'cash-multiple',
  collectedItemCount: 'sprout-outline',
  sellThroughPercent: 'chart-donut',
  noShowCount: 'account-clock-outline',
};

/** The period's totals. With `onChange`, they also select the charted metric. */
const MetricTiles = ({ sales, value, onChange }) => {
  const { t } = useTranslation('sales');
  const { colors } = useTheme();
  const formatMetric = useMetricFormatter(sales.currency);
  const selectedColors = {
    backgroundColor: colors.primaryContainer,
    borderColor: colors.primary,
  };

  return (
    <View
      {...(onChange && { role: 'radiogroup', 'aria-label': t('metricsLabel') })}
      style={styles.grid}
    >
      {Object.entries(METRIC_ICONS).map(([metric, icon]) => {
        const isSelected = Boolean(onChange) && metric === value;
        const labelColor = isSelected ? 'primary' : 'mutedText';
        return (
          <Card
            key={metric}
            accessible
            {...(onChange && {
              role: 'radio',
              'aria-checked': isSelected,
              onPress: () => onChange(metric),
            })}
            style={[styles.tile, isSelected && selectedColors]}
          >
            <View style={styles.labelRow}>
              <Icon name={icon} size={18} color={labelColor} />
              <AppText variant="label" color={labelColor} style={styles.label}>
                {t(`metrics.${metric}`)}
              </AppText>
            </View>
            <AppText
              variant="price"
              color="primary"
              numberOfLines={1}
              adjustsFontSizeToFit
              maxFontSizeMultiplier={LIMITED_FONT_SCALE}
            >
              {formatMetric(metric, sales.totals[metric])}
            </AppText>
          </Card>
        );
      })}
    </View>
  );
};

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.md },
  tile: {
    flexBasis: '40%',
    flexGrow: 1,
    justifyContent: 'space-between',
    gap: spacing.xs,
  },
  labelRow: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  label: { flex: 1 },
});

export default MetricTiles;
