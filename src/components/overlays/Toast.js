import { Animated, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useAnimatedTransition } from '../../hooks/useAnimatedTransition';
import { spacing, useTheme } from '../../theme';
import Notice from '../Notice';

// Clears the tab bar and a screen's footer.
const BOTTOM_OFFSET = 92;

const Toast = ({ message, tone, keyboardHeight }) => {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const opacity = useAnimatedTransition(1, 0);
  const bottom = keyboardHeight + insets.bottom + BOTTOM_OFFSET;

  return (
    <Animated.View testID="toast" style={[styles.toast, { opacity, bottom }]}>
      <Notice
        tone={tone}
        title={message}
        style={[
          styles.notice,
          {
            borderColor: colors[tone],
            boxShadow: `0 6px 20px ${colors.shadow}`,
          },
        ]}
      />
    </Animated.View>
  );
};

const styles = StyleSheet.create({
  toast: {
    position: 'absolute',
    left: spacing.lg,
    right: spacing.lg,
    pointerEvents: 'none',
  },
  notice: { paddingVertical: 14, borderWidth: 1 },
});

export default Toast;
