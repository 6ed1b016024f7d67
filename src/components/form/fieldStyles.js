import { StyleSheet } from 'react-native';
import { fonts, radii, sizes, spacing } from '../../theme';

export const getFieldColors = (colors, { error, isFocused }) => {
  const focusColor = isFocused ? colors.primary : undefined;
  const stateColor = error ? colors.error : focusColor;
  return {
    backgroundColor: colors.surface,
    borderColor: stateColor ?? colors.fieldBorder,
    // At rest, the bottom edge alone provides the 3:1 boundary of WCAG 1.4.11.
    borderBottomColor: stateColor ?? colors.fieldOutline,
    boxShadow: isFocused ? `0 0 0 1px ${stateColor}` : undefined,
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
