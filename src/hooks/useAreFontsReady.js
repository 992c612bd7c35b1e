import { useFonts } from 'expo-font';
import { Platform } from 'react-native';

import { TEXT_FONT_ASSETS } from '../theme/fontAssets';
import { IconSet } from '../theme/iconSet';

const FONT_ASSETS = { ...IconSet.font, ...TEXT_FONT_ASSETS };

/** Loads the bundled fonts. A browser restyles text when they arrive, so it does not wait. */
export function useAreFontsReady() {
  const [areLoaded, loadError] = useFonts(FONT_ASSETS);
  return areLoaded || Boolean(loadError) || Platform.OS === 'web';
}
