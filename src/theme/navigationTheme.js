import { DefaultTheme } from '@react-navigation/native';

export const createNavigationTheme = ({ colors, isDark }) => ({
  ...DefaultTheme,
  dark: isDark,
  colors: {
    primary: colors.primary,
    background: colors.background,
    card: colors.surface,
    text: colors.text,
    border: colors.outline,
    notification: colors.discountContainer,
  },
});
