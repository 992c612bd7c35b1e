import * as SystemUI from 'expo-system-ui';
import { Appearance } from 'react-native';

/** Makes native pickers, dialogs and the window background follow the app's theme. */
export function applySystemTheme(theme, themeMode) {
  Appearance.setColorScheme(themeMode === 'system' ? 'unspecified' : themeMode);
  SystemUI.setBackgroundColorAsync(theme.colors.background);
}
