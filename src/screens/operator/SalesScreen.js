import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useGetSalesQuery } from '../../api';
import {
  EmptyState,
  QueryState,
  Screen,
  SegmentedTabs,
} from '../../components';
import { useCurrentTime } from '../../hooks/useCurrentTime';
import { useFormatters } from '../../hooks/useFormatters';
import { useOwnStore } from '../../hooks/useOwnStore';
import { useRefetchOnFocus } from '../../hooks/useRefetchOnFocus';
import { getSalesPeriod, hasSalesActivity } from '../../utils/sales';
import SalesReport from './components/sales/SalesReport';
import SalesSkeleton from './components/sales/SalesSkeleton';

const DAY_COUNTS = [1, 7, 30, 90];
const DATE_OPTIONS = { day: 'numeric', month: 'short' };

const SalesScreen = ({ navigation }) => {
  const { t } = useTranslation('sales');
  const { formatDate } = useFormatters();
  const { data: store } = useOwnStore();
  const now = useCurrentTime();
  const [dayCount, setDayCount] = useState(7);
  const period = getSalesPeriod(dayCount, store.timeZone, now);
  const salesParams = { storeId: store.id, ...period };
  const salesQuery = useGetSalesQuery(salesParams);
  useRefetchOnFocus(salesQuery);

  return (
    <Screen
      title={t('title')}
      subtitle={
        dayCount === 1
          ? formatDate(period.endDate)
          : t('dateRange', {
              startDate: formatDate(period.startDate, DATE_OPTIONS),
              endDate: formatDate(period.endDate, DATE_OPTIONS),
            })
      }
      onRefresh={salesQuery.refetch}
      headerContent={
        <SegmentedTabs
          options={DAY_COUNTS.map(value => ({
            value,
            label:
              value === 1
                ? t('periods.today')
                : t('periods.days', { dayCount: value }),
          }))}
          value={dayCount}
          onChange={setDayCount}
        />
      }
    >
      <QueryState query={salesQuery} skeleton={<SalesSkeleton />}>
        {sales =>
          hasSalesActivity(sales.totals) ? (
            <SalesReport sales={sales} salesParams={salesParams} />
          ) : (
            <EmptyState
              title={t('empty.title')}
              message={t('empty.message')}
              actionTitle={t('empty.action')}
              onActionPress={() => navigation.navigate('StoreListings')}
            />
          )
        }
      </QueryState>
    </Screen>
  );
};

export default SalesScreen;
