/** The root stack. The splash stays until the fonts, preferences and stored catalog are ready. */
import { DarkTheme, DefaultTheme, LocaleProvider, Stack, ThemeProvider } from 'expo-router';
import * as SplashScreen from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { useEffect, useMemo } from 'react';
import { View } from 'react-native';

import { useCatalog } from '../../context/CatalogContext';
import { useIsOnline } from '../../context/ConnectivityContext';
import { usePreferences } from '../../context/PreferencesContext';
import { useDeferredChunk } from '../../context/ServicesContext';
import { useAppTheme } from '../../context/ThemeContext';
import { useAreFontsReady } from '../../hooks/useAreFontsReady';
import { doubleTapGuard } from '../../hooks/useGuardedPress';
import { applySystemTheme } from '../../services/systemTheme';
import { ToastHost } from '../ToastHost';

SplashScreen.preventAutoHideAsync();

// One element, so that the screens do not render again when the fonts or the connection change.
const ROOT_STACK = <Stack screenOptions={{ headerShown: false }} />;

function createNavigationTheme({ scheme, colors }) {
  const baseTheme = scheme === 'dark' ? DarkTheme : DefaultTheme;
  return { ...baseTheme, colors: { ...baseTheme.colors, background: colors.background } };
}

export function RootNavigator() {
  const theme = useAppTheme();
  const { themeMode, isLoaded: arePreferencesLoaded } = usePreferences();
  const isCatalogCacheLoaded = useCatalog((catalog) => catalog.isCacheLoaded);
  const isCatalogDownloading = useCatalog((catalog) => catalog.isDownloading);
  const isReady = useAreFontsReady() && arePreferencesLoaded && isCatalogCacheLoaded;
  const isOnline = useIsOnline();
  const { screens, startDeferredLoad } = useDeferredChunk();
  const navigationTheme = useMemo(() => createNavigationTheme(theme), [theme]);

  useEffect(() => applySystemTheme(theme, themeMode), [theme, themeMode]);

  // The first screen gets its catalog and paints before the deferred chunk is downloaded. A failed
  // download is repeated when `isOnline` changes.
  useEffect(() => {
    if (!isReady) return undefined;
    SplashScreen.hide();
    if (isCatalogDownloading) return undefined;
    const timer = setTimeout(startDeferredLoad);
    return () => clearTimeout(timer);
  }, [isCatalogDownloading, isOnline, isReady, startDeferredLoad]);

  if (!isReady) return null;
  return (
    <View
      dir="rtl"
      style={{ flex: 1, backgroundColor: theme.colors.background }}
      {...doubleTapGuard.rootViewProps}
    >
      <StatusBar style={theme.scheme === 'dark' ? 'light' : 'dark'} />
      <LocaleProvider direction="rtl">
        <ThemeProvider value={navigationTheme}>{ROOT_STACK}</ThemeProvider>
      </LocaleProvider>
      {screens && <screens.SessionEffects />}
      <ToastHost />
    </View>
  );
}
