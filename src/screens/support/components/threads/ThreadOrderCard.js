import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useSelector } from 'react-redux';

import { Card, InfoRow, MenuRow } from '../../../../components';
import { selectMode, selectRoles } from '../../../../redux/sessionSlice';
import { radii, spacing } from '../../../../theme';

const selectOrderRouteName = state => {
  const mode = selectMode(state);
  if (mode === 'support') {
    return 'SupportOrder';
  }
  // An operator's thread does not tell whether they bought or sold the order.
  return selectRoles(state).includes('operator') ? null : 'OrderDetail';
};

const ThreadOrderCard = ({ order }) => {
  const { t } = useTranslation('support');
  const navigation = useNavigation();
  const routeName = useSelector(selectOrderRouteName);
  const rowProps = {
    icon: 'receipt-text-outline',
    title: t('subject.order', { number: order.number }),
    subtitle: order.storeName,
  };

  return (
    <Card style={styles.card}>
      {routeName ? (
        <MenuRow
          {...rowProps}
          accessibilityHint={t('thread.viewOrder')}
          onPress={() =>
            navigation.navigate(routeName, { orderId: order.id }, { pop: true })
          }
        />
      ) : (
        <InfoRow {...rowProps} />
      )}
    </Card>
  );
};

const styles = StyleSheet.create({
  card: { padding: spacing.sm, borderRadius: radii.button },
});

export default ThreadOrderCard;
