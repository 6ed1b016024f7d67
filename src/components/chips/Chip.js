import { StyleSheet } from 'react-native';
import { sizes, spacing, useTheme } from '../../theme';
import AppText from '../AppText';
import Icon from '../Icon';
import Touchable from '../Touchable';

/** A toggle, or a plain button if isSelected is omitted. */
const Chip = ({ label, icon, isSelected, style, ...touchableProps }) => {
  const { colors } = useTheme();
  const contentColor = isSelected ? 'primary' : 'mutedText';

  return (
    <Touchable
      role={isSelected === undefined ? 'button' : 'checkbox'}
      aria-checked={isSelected}
      style={[
        styles.chip,
        {
          backgroundColor: isSelected
            ? colors.primaryContainer
            : colors.surface,
          borderColor: isSelected ? colors.primary : colors.fieldBorder,
        },
        style,
      ]}
      {...touchableProps}
    >
      {icon && <Icon name={icon} size={18} color={contentColor} />}
      <AppText variant="bodyStrong" color={contentColor} style={styles.label}>
        {label}
      </AppText>
    </Touchable>
  );
};

const styles = StyleSheet.create({
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    minWidth: sizes.touchTarget,
    minHeight: sizes.touchTarget,
    paddingHorizontal: 14,
    paddingVertical: spacing.xs,
    borderWidth: 1,
    borderRadius: sizes.touchTarget / 2,
  },
  label: { flexShrink: 1, fontSize: 14 },
});

export default Chip;
