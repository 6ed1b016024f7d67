export { createNavigationTheme } from './navigationTheme';
export { fixedColors, mascotColors } from './palettes';
export { radii, sizes, spacing } from './spacing';
export { ThemeProvider, useTheme } from './ThemeProvider';
export { fonts, LIMITED_FONT_SCALE, typography } from './typography';
