/** Shows a drawing of src/utils/drawings in the theme's colors. `label` is its text equivalent. */
import { View } from 'react-native';
import { SvgXml } from 'react-native-svg';

import { usePreferences } from '../../context/PreferencesContext';
import { useAppTheme } from '../../context/ThemeContext';
import { convertToArabicDigits } from '../../i18n/numbers';

const formatArabicLabel = (value) => convertToArabicDigits(String(value));

export function Drawing({ createDrawing, subject, label }) {
  const { colors, fonts } = useAppTheme();
  const { hasArabicDigits } = usePreferences();
  const formatLabel = hasArabicDigits ? formatArabicLabel : String;
  const { svg, width, height } = createDrawing(subject, { colors, fonts, formatLabel });
  return (
    <View
      accessible
      role="img"
      aria-label={label}
      style={{ width: '100%', maxWidth: width, aspectRatio: width / height }}
    >
      <SvgXml xml={svg} width="100%" height="100%" />
    </View>
  );
}
