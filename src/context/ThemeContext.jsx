/** The active theme: the system's, unless the preferences override it. */
import { createContext, useContext } from 'react';
import { useColorScheme } from 'react-native';

import { DARK_THEME, LIGHT_THEME } from '../theme/tokens';
import { usePreferences } from './PreferencesContext';

const AppThemeContext = createContext(LIGHT_THEME);

export function AppThemeProvider({ children }) {
  const systemScheme = useColorScheme();
  const { themeMode } = usePreferences();
  const scheme = themeMode === 'system' ? systemScheme : themeMode;
  return (
    <AppThemeContext value={scheme === 'dark' ? DARK_THEME : LIGHT_THEME}>
      {children}
    </AppThemeContext>
  );
}

export function useAppTheme() {
  return useContext(AppThemeContext);
}
