/** Design tokens. Components take every color, size and radius from a theme. */
const sharedColors = {
  transparent: 'transparent',
  onImage: '#FFFFFF',
  onImageAccent: '#DABB72',
  imageBackdrop: '#110E14',
  imageScrim: 'rgba(17, 14, 20, 0.86)',
  imageScrimEnd: 'rgba(17, 14, 20, 0.1)',
  backdrop: 'rgba(17, 14, 20, 0.56)',
};

const lightColors = {
  ...sharedColors,
  background: '#FBF9F8',
  card: '#FFFFFF',
  glass: 'rgba(255, 255, 255, 0.9)',
  tint: '#F2EAF2',
  primary: '#67406F',
  primaryGradientEnd: '#86598F',
  onPrimary: '#FFFFFF',
  text: '#261F2B',
  muted: '#665B6E',
  gold: '#7F6218',
  goldBorder: '#C9A85A',
  border: '#EAE3EA',
  fieldBorder: '#8F8496',
  success: '#25704A',
  warning: '#8A5A00',
  error: '#B03A3A',
  info: '#2C6192',
};

const darkColors = {
  ...sharedColors,
  background: '#110E14',
  card: '#1D1822',
  glass: 'rgba(29, 24, 34, 0.92)',
  tint: '#2D2334',
  primary: '#CDAED8',
  primaryGradientEnd: '#DFC8E7',
  onPrimary: '#1D1220',
  text: '#F6F1F7',
  muted: '#B9ADC2',
  gold: '#DABB72',
  goldBorder: '#A88C4A',
  border: '#332A3B',
  fieldBorder: '#7C7086',
  success: '#74CB96',
  warning: '#E8BA62',
  error: '#F09A9A',
  info: '#8DBBE8',
};

const fonts = { regular: 'MarmarSans-Regular', semibold: 'MarmarSans-SemiBold' };

const createTextStyle = (fontSize, fontFamily) => ({
  fontSize,
  fontFamily,
  lineHeight: Math.ceil(fontSize * 1.55),
});

const sharedTokens = {
  fonts,
  typography: {
    hero: createTextStyle(44, fonts.semibold),
    display: createTextStyle(28, fonts.semibold),
    title: createTextStyle(22, fonts.semibold),
    heading: createTextStyle(17, fonts.semibold),
    strong: createTextStyle(15, fonts.semibold),
    body: createTextStyle(15, fonts.regular),
    label: createTextStyle(13, fonts.semibold),
    caption: createTextStyle(13, fonts.regular),
    micro: createTextStyle(11, fonts.semibold),
  },
  spacing: { none: 0, xs: 4, sm: 8, gutter: 12, md: 16, lg: 24, xl: 32, xxl: 48 },
  radii: { xs: 6, sm: 10, md: 14, lg: 18, xl: 24, xxl: 32, round: 999 },
  sizes: { control: 48, touchTarget: 44, tabBar: 66, sideRail: 188, inboxPane: 384 },
  maxWidths: { dialog: 420, sheet: 560, form: 680, wide: 1200 },
};

export const LIGHT_THEME = {
  ...sharedTokens,
  scheme: 'light',
  colors: lightColors,
  // Backgrounds for text in the color of the same name.
  tones: {
    primary: '#F2EAF2',
    muted: '#EFECF0',
    gold: '#F7F0DE',
    success: '#E4F1EA',
    warning: '#F8EFDC',
    error: '#FAEAEA',
    info: '#E6EEF6',
  },
  shadows: {
    card: '0 2px 8px rgba(38, 31, 43, 0.05)',
    floating: '0 8px 24px rgba(38, 31, 43, 0.14)',
  },
};

export const DARK_THEME = {
  ...sharedTokens,
  scheme: 'dark',
  colors: darkColors,
  tones: {
    primary: '#2D2334',
    muted: '#2A2430',
    gold: '#332B1C',
    success: '#1B3027',
    warning: '#352A19',
    error: '#3A2226',
    info: '#1D2A3A',
  },
  shadows: { card: '0 2px 8px rgba(0, 0, 0, 0.2)', floating: '0 8px 24px rgba(0, 0, 0, 0.5)' },
};
