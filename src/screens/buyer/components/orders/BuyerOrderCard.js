import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import {
  AppText,
  Card,
  Divider,
  Icon,
  OrderStatusTag,
  Photo,
  Tag,
} from '../../../../components';
import { useFormatters } from '../../../../hooks/useFormatters';
import { useLayoutSize } from '../../../../hooks/useLayoutSize';
import { spacing } from '../../../../theme';
import { isOrderOpen } from '../../../../utils/orderProgress';

const BuyerOrderCard = ({ order }) => {
  const { t } = useTranslation('orders');
  const { formatDay, formatMoney, formatPickupWindow } = useFormatters();
  const { hasLargeText } = useLayoutSize();
  const navigation = useNavigation();
  const { items, store } = order;

  return (
    <Card
      onPress={() => navigation.navigate('OrderDetail', { orderId: order.id })}
    >
      <View style={styles.row}>
        {!hasLargeText && (
          <Photo uri={items[0].photoUrl} style={styles.photo} />
        )}
        <View style={styles.texts}>
          <AppText variant="cardTitle" numberOfLines={2}>
            {store.name}
          </AppText>
          <View style={styles.row}>
            <AppText
              variant="secondary"
              color="mutedText"
              numberOfLines={2}
              style={styles.texts}
            >
              {items.map(item => `${item.quantity} × ${item.title}`).join(', ')}
            </AppText>
            <AppText variant="cardTitle" color="primary">
              {formatMoney(order.totalCents, order.currency)}
            </AppText>
          </View>
        </View>
      </View>
      {items.some(item => item.addedAllergens.length > 0) && (
        <Tag
          tone="error"
          icon="alert-outline"
          label={t('allergenUpdate.title')}
        />
      )}
      <Divider />
      <View style={styles.footer}>
        <Icon name="clock-outline" size={17} color="primary" />
        <AppText variant="secondary" style={styles.texts}>
          {isOrderOpen(order)
            ? formatPickupWindow(order, store.timeZone)
            : formatDay(order.pickupStart, store.timeZone)}
        </AppText>
        <OrderStatusTag status={order.status} />
      </View>
    </Card>
  );
};

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  photo: { width: 60, height: 60 },
  texts: { flex: 1 },
  footer: { flexDirection: 'row', alignItems: 'center', gap: 6 },
});

export default memo(BuyerOrderCard);
