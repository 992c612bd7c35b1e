/** A decorative Ionicons glyph in a theme color. */
import { memo } from 'react';

import { useAppTheme } from '../../context/ThemeContext';
import { IconSet } from '../../theme/iconSet';

export const AppIcon = memo(function AppIcon({ name, size = 22, color = 'text' }) {
  const { colors } = useAppTheme();
  return <IconSet name={name} size={size} color={colors[color]} aria-hidden />;
});
