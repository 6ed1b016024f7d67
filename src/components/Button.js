import { useContext } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { usePendingPress } from '../hooks/usePendingPress';
import { radii, sizes, spacing, useTheme } from '../theme';
import AppText from './AppText';
import Icon from './Icon';
import { DialogOpenContext } from './overlays/DialogOpenContext';
import Touchable from './Touchable';

const VARIANT_COLORS = {
  primary: { fill: 'primary', content: 'onPrimary' },
  secondary: { fill: 'primaryContainer', content: 'primary' },
  danger: { fill: 'errorContainer', content: 'error' },
  text: { content: 'primary' },
  dangerText: { content: 'error' },
};

/** Shows progress and ignores presses while the promise of onPress is pending. */
const Button = ({
  title,
  onPress,
  variant = 'primary',
  icon,
  isLoading = false,
  isCompact = false,
  disabled = false,
  style,
  ...touchableProps
}) => {
  const { colors } = useTheme();
  const { isPending, handlePress } = usePendingPress(onPress);
  const isDialogOpen = useContext(DialogOpenContext);
  const { fill, content } = VARIANT_COLORS[variant];
  // Waiting for the user's answer in a dialog is not progress.
  const isBusy = isLoading || (isPending && !isDialogOpen);

  return (
    <Touchable
      aria-label={title}
      aria-busy={isBusy}
      disabled={disabled || isBusy}
      onPress={handlePress}
      style={[
        styles.button,
        isCompact && styles.compact,
        { backgroundColor: colors[fill] },
        disabled && !isBusy && styles.disabled,
        style,
      ]}
      {...touchableProps}
    >
      {isBusy && <ActivityIndicator aria-hidden color={colors[content]} />}
      {!isBusy && icon && <Icon name={icon} size={20} color={content} />}
      <AppText
        variant={isCompact ? 'bodyStrong' : 'button'}
        color={content}
        align="center"
        style={styles.title}
      >
        {title}
      </AppText>
    </Touchable>
  );
};

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    minHeight: sizes.button,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    borderRadius: radii.button,
  },
  compact: {
    minHeight: sizes.touchTarget,
    paddingHorizontal: spacing.md,
    borderRadius: radii.field,
  },
  disabled: { opacity: 0.45 },
  title: { flexShrink: 1 },
});

export default Button;
