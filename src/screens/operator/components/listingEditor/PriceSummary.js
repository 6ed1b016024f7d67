import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText, Notice, Tag } from '../../../../components';
import { useFormatters } from '../../../../hooks/useFormatters';
import { spacing } from '../../../../theme';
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
      <View>
        <View style={styles.heading}>
          <AppText variant="bodyStrong" style={styles.netAmount}>
            {t('editor.net', { amount: formatMoney(netCents, currency) })}
          </AppText>
          <Tag
            tone="discount"
            label={t('editor.percentSaved', {
              percent: getPercentSaved(originalPriceCents, priceCents),
            })}
          />
        </View>
        <AppText variant="secondary" color="mutedText">
          {t('editor.fee', { percent: formatNumber(platformFeePercent) })}
        </AppText>
      </View>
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

const styles = StyleSheet.create({
  heading: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.sm,
  },
  netAmount: { flexShrink: 1 },
});

export default PriceSummary;
