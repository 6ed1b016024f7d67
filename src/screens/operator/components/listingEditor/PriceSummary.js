import { useTranslation } from 'react-i18next';

import { InfoRow, Notice, Tag } from '../../../../components';
import { useFormatters } from '../../../../hooks/useFormatters';
import { getNetCents, getPercentSaved } from '../../../../utils/money';

/** Renders nothing until both prices are valid. */
const PriceSummary = ({ store, originalPriceCents, priceCents }) => {
  const { t } = useTranslation('storeListings');
  const { formatMoney, formatNumber } = useFormatters();
  const { currency, minimumTotalCents, platformFeePercent } = store;

  if (!(priceCents < originalPriceCents)) {
    return null;
  }
  const netCents = getNetCents(priceCents, platformFeePercent);

  return (
    <>
      <InfoRow
        title={t('editor.net', { amount: formatMoney(netCents, currency) })}
        subtitle={t('editor.fee', {
          percent: formatNumber(platformFeePercent),
        })}
        trailing={
          <Tag
            tone="discount"
            label={t('editor.percentSaved', {
              percent: getPercentSaved(originalPriceCents, priceCents),
            })}
          />
        }
      />
      {priceCents < minimumTotalCents && (
        <Notice
          tone="info"
          message={t('editor.belowMinimum', {
            amount: formatMoney(minimumTotalCents, currency),
          })}
        />
      )}
    </>
  );
};

export default PriceSummary;
