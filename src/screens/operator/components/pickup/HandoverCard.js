import { useTranslation } from 'react-i18next';
import { Animated, StyleSheet, View } from 'react-native';
import { AppText, Button, Card, Mascot } from '../../../../components';
import OrderLines from '../../../../components/orders/OrderLines';
import { useAnimatedTransition } from '../../../../hooks/useAnimatedTransition';
import { useAnnouncement } from '../../../../hooks/useAnnouncement';
import { useLayoutSize } from '../../../../hooks/useLayoutSize';
import { radii, spacing, useTheme } from '../../../../theme';
import { getRemainingQuantity } from '../../../../utils/orderRefunds';

const MASCOT_SCALE = { inputRange: [0, 0.8, 1], outputRange: [0.3, 1.2, 1] };

const HandoverCard = ({ order, onDismiss }) => {
  const { t } = useTranslation('storeOrders');
  const { colors } = useTheme();
  const { isNarrow, hasLargeText } = useLayoutSize();
  const progress = useAnimatedTransition(1, 0);
  const items = order.items.filter(item => getRemainingQuantity(item) > 0);
  const title = t('verify.collected', { number: order.number });
  const instruction = order.buyerName
    ? t('verify.handOverTo', { name: order.buyerName })
    : t('verify.handOver');

  useAnnouncement(
    [
      title,
      instruction,
      ...items.map(item => `${getRemainingQuantity(item)} ${item.title}`),
    ].join('. '),
  );

  return (
    <Animated.View style={{ opacity: progress }}>
      <Card>
        <View
          style={[styles.banner, { backgroundColor: colors.successContainer }]}
        >
          <Animated.View
            style={{
              transform: [{ scale: progress.interpolate(MASCOT_SCALE) }],
            }}
          >
            <Mascot pose="success" size={isNarrow || hasLargeText ? 56 : 96} />
          </Animated.View>
          <View style={styles.titles}>
            <AppText
              variant={isNarrow ? 'sectionTitle' : 'headline'}
              color="success"
            >
              {title}
            </AppText>
            <AppText variant="bodyStrong">{instruction}</AppText>
          </View>
        </View>
        <OrderLines items={items} />
        <Button
          title={t('verify.nextCustomer')}
          variant="secondary"
          isCompact
          onPress={onDismiss}
        />
      </Card>
    </Animated.View>
  );
};

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    padding: spacing.md,
    borderRadius: radii.field,
  },
  titles: { flex: 1, gap: 2 },
});

export default HandoverCard;
