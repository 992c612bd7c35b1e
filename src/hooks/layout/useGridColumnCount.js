import { useWindowDimensions } from 'react-native';

import { useAppTheme } from '../../context/ThemeContext';

const MIN_CARD_WIDTH = 200;

/** The number of card columns in a wide Screen: two on a phone, more on a larger window. */
export function useGridColumnCount() {
  const { maxWidths } = useAppTheme();
  const { width } = useWindowDimensions();
  return Math.max(2, Math.floor(Math.min(width, maxWidths.wide) / MIN_CARD_WIDTH));
}
