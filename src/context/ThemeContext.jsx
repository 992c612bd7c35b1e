/** The active theme: the system's, unless the preferences override it. */
import { createContext, useContext } from 'react';
import { useColorScheme } from 'react-native';

import { darkTheme, lightTheme } from '../theme/tokens';
import { usePreferences } from './PreferencesContext';

const ThemeContext = createContext(lightTheme);

export function AppThemeProvider({ children }) {
  const systemScheme = useColorScheme();
  const { themeMode } = usePreferences();
  const scheme = themeMode === 'system' ? systemScheme : themeMode;
  return <ThemeContext value={scheme === 'dark' ? darkTheme : lightTheme}>{children}</ThemeContext>;
}

export function useAppTheme() {
  return useContext(ThemeContext);
}
