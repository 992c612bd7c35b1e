/** The bundled text fonts by family name, for the screens and for printed documents. */
import { lightTheme } from './tokens';

export const TEXT_FONT_ASSETS = {
  [lightTheme.fonts.regular]: require('../../assets/fonts/IBMPlexSansArabic-Regular.ttf'),
  [lightTheme.fonts.semibold]: require('../../assets/fonts/IBMPlexSansArabic-SemiBold.ttf'),
};
