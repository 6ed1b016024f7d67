import { useTranslation } from 'react-i18next';
import { useFormatters } from '../../../hooks/useFormatters';

/** Returns a function that formats the value of one key of sales figures. */
export const useMetricFormatter = currency => {
  const { t } = useTranslation('sales');
  const { formatMoney, formatNumber } = useFormatters();

  return (metric, value) => {
    if (value === null) {
      return t('noValue');
    }
    if (metric === 'netCents') {
      return formatMoney(value, currency);
    }
    return metric === 'sellThroughPercent'
      ? formatNumber(value / 100, { style: 'percent' })
      : formatNumber(value);
  };
};
