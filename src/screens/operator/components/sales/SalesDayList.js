import { Fragment } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import {
  AppText,
  Card,
  Divider,
  InfoRow,
  SectionTitle,
} from '../../../../components';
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
                <InfoRow
                  title={formatDate(day.date)}
                  subtitle={describeDay(day)}
                  trailing={
                    <AppText variant="bodyStrong" color="primary">
                      {formatMoney(day.netCents, currency)}
                    </AppText>
                  }
                />
              </View>
            </Fragment>
          ))}
      </Card>
    </>
  );
};

export default SalesDayList;
