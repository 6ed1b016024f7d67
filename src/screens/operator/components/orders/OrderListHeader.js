import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText, Button } from '../../../../components';
import { useIsOnline } from '../../../../hooks/useIsOnline';
import { useLayoutSize } from '../../../../hooks/useLayoutSize';
import { LIMITED_FONT_SCALE, sizes, spacing } from '../../../../theme';
import { getPageItems } from '../../../../utils/pages';
import { useOrderBatch } from '../../hooks/useOrderBatch';

const OrderListHeader = ({ group, query }) => {
  const { t } = useTranslation('storeOrders');
  const isOnline = useIsOnline();
  const { hasLargeText } = useLayoutSize();
  const advanceAllOrders = useOrderBatch(group, query);

  if (getPageItems(query.data).length === 0) {
    return null;
  }
  return (
    <View style={[styles.row, hasLargeText && styles.stacked]}>
      <AppText
        variant="secondary"
        color="mutedText"
        maxFontSizeMultiplier={LIMITED_FONT_SCALE}
        style={styles.sortOrder}
      >
        {group === 'done' ? t('sort.latest') : t('sort.earliestPickup')}
      </AppText>
      {advanceAllOrders && (
        <Button
          title={t(`batch.${group}.action`)}
          variant="text"
          isCompact
          disabled={!isOnline}
          onPress={advanceAllOrders}
          style={styles.action}
        />
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    minHeight: sizes.touchTarget,
    marginTop: -spacing.md,
    marginBottom: -spacing.md,
  },
  sortOrder: { paddingLeft: spacing.xs },
  stacked: { marginTop: 0 },
  action: { maxWidth: '100%', paddingHorizontal: spacing.xs },
});

export default OrderListHeader;
