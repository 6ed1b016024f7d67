import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { spacing } from '../../theme';
import { getTimelineSteps } from '../../utils/orderProgress';
import Card from '../Card';
import TimelineStep from './TimelineStep';

const MIN_COLUMN_WIDTH = 76;
const HORIZONTAL_INSETS = 2 * (spacing.lg + spacing.xs);

const OrderTimeline = ({ order }) => {
  const { t } = useTranslation('orders');
  const { width, fontScale } = useWindowDimensions();
  const steps = getTimelineSteps(order);
  const columnWidth = (width - HORIZONTAL_INSETS) / steps.length;
  const isVertical =
    steps.length === 1 || columnWidth < MIN_COLUMN_WIDTH * fontScale;
  useAnnouncement(t(`headings.${order.status}`));

  return (
    <Card
      role="list"
      aria-label={t('timeline.label')}
      style={!isVertical && styles.horizontal}
    >
      {steps.map((step, index) => (
        <TimelineStep
          key={step.status}
          step={step}
          nextStep={steps[index + 1]}
          isFirst={index === 0}
          isVertical={isVertical}
          timeZone={order.store.timeZone}
        />
      ))}
    </Card>
  );
};

const styles = StyleSheet.create({
  horizontal: { flexDirection: 'row', gap: 0, paddingHorizontal: spacing.xs },
});

export default OrderTimeline;
