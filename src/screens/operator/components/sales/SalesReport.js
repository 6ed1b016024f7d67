import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useCreateSalesExportLinkMutation } from '../../../../api';
import { Card, SectionTitle } from '../../../../components';
import AmountRow from '../../../../components/orders/AmountRow';
import { useOpenDownload } from '../../../../hooks/useOpenDownload';
import MetricTiles from './MetricTiles';
import NetAmountRows from './NetAmountRows';
import SalesChart from './SalesChart';
import SalesDayList from './SalesDayList';

const SalesReport = ({ sales, salesParams }) => {
  const { t } = useTranslation('sales');
  const openDownload = useOpenDownload();
  const [createExportLink] = useCreateSalesExportLinkMutation();
  const [metric, setMetric] = useState('netCents');
  const { currency, days, totals } = sales;
  const hasChart = days.length > 1;

  return (
    <>
      <MetricTiles
        sales={sales}
        value={metric}
        onChange={hasChart ? setMetric : undefined}
      />
      {hasChart && <SalesChart sales={sales} metric={metric} />}
      <SectionTitle
        title={t('breakdown.title')}
        actionTitle={t('breakdown.export')}
        onActionPress={() => openDownload(createExportLink(salesParams))}
      />
      <Card>
        <AmountRow
          label={t('breakdown.gross')}
          amountCents={totals.grossCents}
          currency={currency}
        />
        <NetAmountRows figures={totals} currency={currency} />
      </Card>
      {hasChart && <SalesDayList sales={sales} />}
    </>
  );
};

export default SalesReport;
