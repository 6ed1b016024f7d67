import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useCreateSalesExportLinkMutation } from '../../../../api';
import { Card, SectionTitle, useToast } from '../../../../components';
import AmountRow from '../../../../components/orders/AmountRow';
import { useErrorMessage } from '../../../../hooks/useErrorMessage';
import { useOpenUrl } from '../../../../hooks/useOpenUrl';
import MetricTiles from './MetricTiles';
import NetAmountRows from './NetAmountRows';
import SalesChart from './SalesChart';
import SalesDayList from './SalesDayList';

const SalesReport = ({ sales, salesParams }) => {
  const { t } = useTranslation('sales');
  const { showToast } = useToast();
  const getErrorMessage = useErrorMessage();
  const openUrl = useOpenUrl();
  const [createExportLink] = useCreateSalesExportLinkMutation();
  const [metric, setMetric] = useState('netCents');
  const { currency, days, totals } = sales;
  const hasChart = days.length > 1;

  const exportCsv = async () => {
    const { data: link, error } = await createExportLink(salesParams);
    if (error) {
      showToast(getErrorMessage(error), { tone: 'error' });
    } else {
      await openUrl(link.url);
    }
  };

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
        onActionPress={exportCsv}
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
