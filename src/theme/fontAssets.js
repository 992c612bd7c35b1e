/** The bundled text fonts by family name, for the screens and for printed documents. */
import { LIGHT_THEME } from './tokens';

export const TEXT_FONT_ASSETS = {
  [LIGHT_THEME.fonts.regular]: require('../../assets/fonts/IBMPlexSansArabic-Regular.ttf'),
  [LIGHT_THEME.fonts.semibold]: require('../../assets/fonts/IBMPlexSansArabic-SemiBold.ttf'),
};
