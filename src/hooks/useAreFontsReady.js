import Ionicons from '@expo/vector-icons/Ionicons';
import { useFonts } from 'expo-font';
import { Platform } from 'react-native';

import { lightTheme } from '../theme/tokens';

const FONT_ASSETS = {
  ...Ionicons.font,
  [lightTheme.fonts.regular]: require('../../assets/fonts/IBMPlexSansArabic-Regular.ttf'),
  [lightTheme.fonts.semibold]: require('../../assets/fonts/IBMPlexSansArabic-SemiBold.ttf'),
};

/** Loads the bundled fonts. A browser restyles text when they arrive, so it does not wait. */
export function useAreFontsReady() {
  const [areLoaded, loadError] = useFonts(FONT_ASSETS);
  return areLoaded || Boolean(loadError) || Platform.OS === 'web';
}
