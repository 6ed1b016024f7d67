import { StyleSheet, View } from 'react-native';
import { useLayoutSize } from '../../hooks/useLayoutSize';
import { spacing } from '../../theme';
import AppText from '../AppText';
import Button from '../Button';
import MascotCircle from '../mascot/MascotCircle';
import { useMascotSize } from '../mascot/useMascotSize';

const MASCOT_LAYOUT = {
  minSize: 72,
  maxSize: 210,
  // For a header, the texts, the action and a tab bar.
  reservedHeight: 500,
};

const EmptyState = ({
  pose = 'empty',
  title,
  message,
  actionTitle,
  onActionPress,
  style,
  children,
}) => {
  const { isNarrow, hasLargeText } = useLayoutSize();
  const circleSize = useMascotSize(MASCOT_LAYOUT);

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
