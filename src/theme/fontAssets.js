/** The bundled fonts, for the screens and for printed documents. `npm run build:fonts` writes them. */
import { LIGHT_THEME } from './tokens';

export const TEXT_FONT_ASSETS = {
  [LIGHT_THEME.fonts.regular]: require('../../assets/fonts/MarmarSans-Regular.ttf'),
  [LIGHT_THEME.fonts.semibold]: require('../../assets/fonts/MarmarSans-SemiBold.ttf'),
};

export const ICON_FONT_ASSET = require('../../assets/fonts/IoniconsSubset.ttf');
