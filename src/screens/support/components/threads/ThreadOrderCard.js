import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';

import { Card, MenuRow } from '../../../../components';
import { linkReceived } from '../../../../redux/linkSlice';
import { selectMode } from '../../../../redux/sessionSlice';
import { radii, spacing } from '../../../../theme';

const ThreadOrderCard = ({ thread: { order, isStoreOrder } }) => {
  const { t } = useTranslation('support');
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const isSupportMode = useSelector(selectMode) === 'support';

  const openOrder = () => {
    if (isSupportMode) {
      navigation.navigate('SupportOrder', { orderId: order.id }, { pop: true });
    } else {
      // A link switches between buyer and store mode if the order needs it.
      const path = isStoreOrder ? 'store-orders' : 'orders';
      dispatch(linkReceived(`${path}/${order.id}`));
    }
  };

  return (
    <Card style={styles.card}>
      <MenuRow
        icon="receipt-text-outline"
        title={t('subject.order', { number: order.number })}
        subtitle={order.storeName}
        accessibilityHint={t('thread.viewOrder')}
        onPress={openOrder}
      />
    </Card>
  );
};

const styles = StyleSheet.create({
  card: {
    paddingVertical: spacing.sm,
    paddingHorizontal: spacing.md,
    borderRadius: radii.button,
  },
});

export default ThreadOrderCard;
