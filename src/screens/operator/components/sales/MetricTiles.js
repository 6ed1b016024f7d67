import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { AppText, Card } from '../../../../components';
import { LIMITED_FONT_SCALE, spacing, useTheme } from '../../../../theme';
import { useMetricFormatter } from '../../hooks/useMetricFormatter';

const METRICS = [
  'netCents',
  'collectedItemCount',
  'sellThroughPercent',
  'noShowCount',
];
const MIN_TILE_WIDTH = 84;

/** The period's totals. With `onChange`, they also select the charted metric. */
const MetricTiles = ({ sales, value, onChange }) => {
  const { t } = useTranslation('sales');
  const { colors } = useTheme();
  const { fontScale } = useWindowDimensions();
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
      {METRICS.map(metric => {
        const isSelected = Boolean(onChange) && metric === value;
        const isHeadline = metric === 'netCents';
        const flexBasis = isHeadline ? '100%' : MIN_TILE_WIDTH * fontScale;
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
            style={[styles.tile, { flexBasis }, isSelected && selectedColors]}
          >
            <AppText
              variant="label"
              color={labelColor}
              maxFontSizeMultiplier={LIMITED_FONT_SCALE}
            >
              {t(`metrics.${metric}`)}
            </AppText>
            <AppText
              variant="price"
              color="primary"
              numberOfLines={1}
              adjustsFontSizeToFit
              maxFontSizeMultiplier={LIMITED_FONT_SCALE}
              style={isHeadline && styles.headline}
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
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  headline: { fontSize: 34, lineHeight: 42 },
  tile: {
    flexGrow: 1,
    justifyContent: 'space-between',
    gap: spacing.xs,
    paddingVertical: spacing.md,
    paddingLeft: spacing.md,
    paddingRight: spacing.xs,
  },
});

export default MetricTiles;
