import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useLayoutSize } from '../../hooks/useLayoutSize';
import { spacing } from '../../theme';
import AppText from '../AppText';
import Button from '../Button';
import MascotCircle from '../mascot/MascotCircle';

const MAX_CIRCLE_SIZE = 210;
const MIN_CIRCLE_SIZE = 72;
// Room for a header, the texts, the action and a tab bar.
const HEIGHT_WITHOUT_CIRCLE = 500;

const EmptyState = ({
  pose = 'empty',
  title,
  message,
  actionTitle,
  onActionPress,
  style,
  children,
}) => {
  const { height: windowHeight, fontScale } = useWindowDimensions();
  const { isNarrow, hasLargeText } = useLayoutSize();
  const circleSize = Math.min(
    MAX_CIRCLE_SIZE,
    Math.max(MIN_CIRCLE_SIZE, windowHeight / fontScale - HEIGHT_WITHOUT_CIRCLE),
  );

  return (
    <View
      style={[
        styles.state,
        (isNarrow || hasLargeText) && styles.fullWidth,
        style,
      ]}
    >
      <MascotCircle
        pose={pose}
        size={circleSize}
        color="primaryContainer"
        style={styles.mascot}
      />
      <AppText variant="headline" align="center">
        {title}
      </AppText>
      {message ? (
        <AppText color="mutedText" align="center">
          {message}
        </AppText>
      ) : null}
      {actionTitle ? (
        <Button
          title={actionTitle}
          onPress={onActionPress}
          style={styles.action}
        />
      ) : null}
      {children}
    </View>
  );
};

const styles = StyleSheet.create({
  state: {
    flexGrow: 1,
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: 20,
    paddingBottom: spacing.xxl,
    paddingTop: spacing.sm,
  },
  fullWidth: { paddingHorizontal: 0 },
  mascot: { marginBottom: spacing.md },
  action: { marginTop: spacing.md },
});

export default EmptyState;
