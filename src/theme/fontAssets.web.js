/** The bundled fonts in WOFF2, which only browsers read. */
import { LIGHT_THEME } from './tokens';

export const TEXT_FONT_ASSETS = {
  [LIGHT_THEME.fonts.regular]: require('../../assets/fonts/MarmarSans-Regular.woff2'),
  [LIGHT_THEME.fonts.semibold]: require('../../assets/fonts/MarmarSans-SemiBold.woff2'),
};

export const ICON_FONT_ASSET = require('../../assets/fonts/IoniconsSubset.woff2');
