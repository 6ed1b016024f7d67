import { StyleSheet } from 'react-native';
import { usePendingPress } from '../hooks/usePendingPress';
import { radii, sizes, useTheme } from '../theme';
import Badge from './Badge';
import Icon from './Icon';
import Touchable from './Touchable';

const VARIANT_COLORS = {
  header: { fill: 'headerControl', content: 'onHeader' },
  surface: { fill: 'surface', content: 'text' },
  tonal: { fill: 'primaryContainer', content: 'primary' },
  plain: { content: 'mutedText' },
};

const IconButton = ({
  icon,
  label,
  onPress,
  variant = 'header',
  color,
  badgeCount,
  disabled = false,
  style,
  ...touchableProps
}) => {
  const { colors } = useTheme();
  const { isPending, handlePress } = usePendingPress(onPress);
  const { fill, content } = VARIANT_COLORS[variant];

  return (
    <Touchable
      aria-label={label}
      aria-busy={isPending}
      disabled={disabled}
      onPress={handlePress}
      style={[
        styles.button,
        { backgroundColor: colors[fill] },
        disabled && styles.disabled,
        style,
      ]}
      {...touchableProps}
    >
      <Icon name={icon} color={color ?? content} />
      <Badge count={badgeCount} style={styles.badge} />
    </Touchable>
  );
};

const styles = StyleSheet.create({
  button: {
    alignItems: 'center',
    justifyContent: 'center',
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    borderRadius: radii.iconButton,
  },
  disabled: { opacity: 0.4 },
  badge: { position: 'absolute', top: -5, right: -5 },
});

export default IconButton;
