import { createContext, useContext, useMemo } from 'react';
import { useColorScheme } from 'react-native';
import { palettes } from './palettes';

const createTheme = (role, isDark) => ({
  role,
  isDark,
  colors: palettes[role][isDark ? 'dark' : 'light'],
});

const ThemeContext = createContext(createTheme('buyer', false));

/** Provides the palette of `role` in the system's colour scheme. */
export const ThemeProvider = ({ role = 'buyer', children }) => {
  const isDark = useColorScheme() === 'dark';
  const theme = useMemo(() => createTheme(role, isDark), [role, isDark]);

  return <ThemeContext value={theme}>{children}</ThemeContext>;
};

export const useTheme = () => useContext(ThemeContext);
