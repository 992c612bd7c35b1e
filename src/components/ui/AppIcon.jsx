/** A decorative Ionicons glyph in a theme color. */
import Ionicons from '@expo/vector-icons/Ionicons';

import { useAppTheme } from '../../context/ThemeContext';

export function AppIcon({ name, size = 22, color = 'text' }) {
  const { colors } = useAppTheme();
  return <Ionicons name={name} size={size} color={colors[color]} aria-hidden />;
}
