import { Fragment } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText, Card, Divider, SectionTitle } from '../../../../components';
import { useFormatters } from '../../../../hooks/useFormatters';
import { hasSalesActivity } from '../../../../utils/sales';
import { useMetricFormatter } from '../../hooks/useMetricFormatter';

const SalesDayList = ({ sales: { currency, days } }) => {
  const { t } = useTranslation('sales');
  const { formatDate, formatMoney } = useFormatters();
  const formatMetric = useMetricFormatter(currency);

  const describeDay = ({
    collectedItemCount,
    sellThroughPercent,
    noShowCount,
  }) =>
    [
      t('days.rescued', { count: collectedItemCount }),
      sellThroughPercent !== null &&
        t('days.sold', {
          percent: formatMetric('sellThroughPercent', sellThroughPercent),
        }),
      noShowCount > 0 && t('days.noShows', { count: noShowCount }),
    ]
      .filter(Boolean)
      .join(' · ');

  return (
    <>
      <SectionTitle title={t('days.title')} />
      <Card>
        {days
          .filter(hasSalesActivity)
          .reverse()
          .map((day, index) => (
            <Fragment key={day.date}>
              {index > 0 && <Divider />}
              <View accessible>
                <View style={styles.heading}>
                  <AppText variant="bodyStrong">{formatDate(day.date)}</AppText>
                  <AppText variant="bodyStrong" color="primary">
                    {formatMoney(day.netCents, currency)}
                  </AppText>
                </View>
                <AppText variant="secondary" color="mutedText">
                  {describeDay(day)}
                </AppText>
              </View>
            </Fragment>
          ))}
      </Card>
    </>
  );
};

const styles = StyleSheet.create({
  heading: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
  },
});

export default SalesDayList;
