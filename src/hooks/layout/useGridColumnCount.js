import { useWindowDimensions } from 'react-native';

import { useAppTheme } from '../../context/ThemeContext';
import { MIN_CARD_WIDTH, MIN_COLUMN_COUNT } from '../../theme/layoutMetrics';

/** The number of card columns in a wide Screen: two on a phone, more on a larger window. */
export function useGridColumnCount() {
  const { maxWidths } = useAppTheme();
  const { width } = useWindowDimensions();
  return Math.max(MIN_COLUMN_COUNT, Math.floor(Math.min(width, maxWidths.wide) / MIN_CARD_WIDTH));
}
