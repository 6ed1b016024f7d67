import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText, Button } from '../../../../components';
import { useIsOnline } from '../../../../hooks/useIsOnline';
import { sizes, spacing } from '../../../../theme';
import { getPageItems } from '../../../../utils/pages';
import { useOrderBatch } from '../../hooks/useOrderBatch';

const OrderListHeader = ({ group, query }) => {
  const { t } = useTranslation('storeOrders');
  const isOnline = useIsOnline();
  const advanceAllOrders = useOrderBatch(group, query);

  if (getPageItems(query.data).length === 0) {
    return null;
  }
  return (
    <View style={styles.row}>
      <AppText variant="secondary" color="mutedText" style={styles.sortOrder}>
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
    alignItems: 'center',
    minHeight: sizes.touchTarget,
    marginTop: -spacing.md,
    marginBottom: -spacing.md,
    paddingLeft: spacing.xs,
  },
  sortOrder: { flex: 1 },
  action: { maxWidth: '60%', paddingHorizontal: spacing.xs },
});

export default OrderListHeader;
