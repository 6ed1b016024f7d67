import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText, Card } from '../../../../components';
import { useFormatters } from '../../../../hooks/useFormatters';
import { LIMITED_FONT_SCALE } from '../../../../theme';
import { useMetricFormatter } from '../../hooks/useMetricFormatter';
import BarChart from './BarChart';

const MAX_LABELED_DAYS = 7;

/** Screen readers get a summary here, and each day's figures from SalesDayList. */
const SalesChart = ({ sales: { currency, days }, metric }) => {
  const { t } = useTranslation('sales');
  const { formatDate } = useFormatters();
  const formatMetric = useMetricFormatter(currency);
  const values = days.map(day => day[metric] ?? 0);
  const peakValue = Math.max(...values);
  const title = t('chart.title', { metric: t(`metrics.${metric}`) });
  const summary =
    peakValue > 0
      ? t('chart.peak', {
          value: formatMetric(metric, peakValue),
          date: formatDate(days[values.lastIndexOf(peakValue)].date),
        })
      : t('chart.noPeak');
  const isEachDayLabeled = days.length <= MAX_LABELED_DAYS;
  const axisLabels = isEachDayLabeled
    ? days.map(day => formatDate(day.date, { weekday: 'short' }))
    : [days[0], days[Math.floor(days.length / 2)], days.at(-1)].map(day =>
        formatDate(day.date, { day: 'numeric', month: 'short' }),
      );

  return (
    <Card accessible role="img" aria-label={`${title}. ${summary}`}>
      <View>
        <AppText variant="cardTitle">{title}</AppText>
        <AppText variant="secondary" color="mutedText">
          {summary}
        </AppText>
      </View>
      <BarChart values={values} />
      <View style={styles.axis}>
        {axisLabels.map(label => (
          <AppText
            key={label}
            variant="caption"
            color="mutedText"
            numberOfLines={1}
            maxFontSizeMultiplier={LIMITED_FONT_SCALE}
            style={isEachDayLabeled && styles.dayLabel}
          >
            {label}
          </AppText>
        ))}
      </View>
    </Card>
  );
};

const styles = StyleSheet.create({
  axis: {
    flexDirection: 'row',
    justifyContent: 'space-between',
    marginTop: -6,
  },
  dayLabel: { flex: 1, textAlign: 'center' },
});

export default SalesChart;
