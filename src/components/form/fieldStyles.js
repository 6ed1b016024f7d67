import { StyleSheet } from 'react-native';
import { fonts, radii, sizes, spacing } from '../../theme';

export const getFieldColors = (colors, { error, isFocused }) => {
  const validBorderColor = isFocused ? colors.primary : colors.fieldOutline;
  const borderColor = error ? colors.error : validBorderColor;
  return {
    backgroundColor: colors.surface,
    borderColor,
    boxShadow: isFocused ? `0 0 0 1px ${borderColor}` : undefined,
  };
};

export const fieldStyles = StyleSheet.create({
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: sizes.field,
    paddingHorizontal: 14,
    borderWidth: 1,
    borderRadius: radii.field,
  },
  // The box shows the focus, so the input draws no outline of its own.
  input: {
    flex: 1,
    alignSelf: 'stretch',
    minWidth: 0,
    paddingHorizontal: 0,
    paddingVertical: spacing.sm,
    fontFamily: fonts.regular,
    fontSize: 16,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  trailingButton: { marginRight: -spacing.md },
  disabled: { opacity: 0.6 },
});
