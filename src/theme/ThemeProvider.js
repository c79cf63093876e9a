import { createContext, useContext } from 'react';
import { useColorScheme } from 'react-native';
import { darkColors, lightColors } from './colors';
import { radii, spacing } from './dimensions';

const lightTheme = { isDark: false, colors: lightColors, radii, spacing };
const darkTheme = { isDark: true, colors: darkColors, radii, spacing };

const ThemeContext = createContext(lightTheme);

/** Follows the system appearance, unless `isAlwaysDark` is set. */
export function ThemeProvider({ isAlwaysDark = false, children }) {
  const colorScheme = useColorScheme();
  const theme = isAlwaysDark || colorScheme === 'dark' ? darkTheme : lightTheme;
  return <ThemeContext.Provider value={theme}>{children}</ThemeContext.Provider>;
}

export function useTheme() {
  return useContext(ThemeContext);
}
