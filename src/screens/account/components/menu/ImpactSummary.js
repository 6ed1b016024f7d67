import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { useGetImpactQuery } from '../../../../api';
import {
  AppText,
  Card,
  IconTile,
  InfoRow,
  Notice,
  Skeleton,
} from '../../../../components';
import { useFormatters } from '../../../../hooks/useFormatters';
import { useRefetchOnFocus } from '../../../../hooks/useRefetchOnFocus';
import { radii, spacing } from '../../../../theme';

const MIN_CARD_WIDTH = 130;

const Statistic = ({ icon, tone, values, label }) => {
  const { fontScale } = useWindowDimensions();

  return (
    <Card
      accessible
      aria-label={`${label}: ${values.join(', ')}`}
      style={[styles.statistic, { flexBasis: MIN_CARD_WIDTH * fontScale }]}
    >
      <IconTile icon={icon} tone={tone} />
      <View>
        {values.map(value => (
          <AppText key={value} variant="price">
            {value}
          </AppText>
        ))}
        <AppText variant="secondary" color="mutedText">
          {label}
        </AppText>
      </View>
    </Card>
  );
};

const ImpactSummary = () => {
  const { t } = useTranslation('account');
  const { formatMoney, formatNumber } = useFormatters();
  const impactQuery = useGetImpactQuery();
  useRefetchOnFocus(impactQuery);
  const { data: impact, isError, refetch } = impactQuery;

  if (!impact) {
    return isError ? (
      <Notice
        tone="info"
        message={t('impact.loadFailed')}
        actionTitle={t('common:actions.retry')}
        onActionPress={refetch}
      />
    ) : (
      <Skeleton height={132} radius={radii.card} />
    );
  }
  if (impact.savings.length === 0) {
    return (
      <Card>
        <InfoRow
          icon="sprout-outline"
          tone="discount"
          title={t('impact.emptyTitle')}
          subtitle={t('impact.emptyMessage')}
        />
      </Card>
    );
  }
  return (
    <View style={styles.row}>
      <Statistic
        icon="piggy-bank-outline"
        tone="discount"
        label={t('impact.moneySaved')}
        values={impact.savings.map(({ savedCents, currency }) =>
          formatMoney(savedCents, currency),
        )}
      />
      <Statistic
        icon="sprout-outline"
        label={t('impact.itemsRescued')}
        values={[formatNumber(impact.collectedItemCount)]}
      />
    </View>
  );
};

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.md },
  statistic: { flexGrow: 1 },
});

export default ImpactSummary;
