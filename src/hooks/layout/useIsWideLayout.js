import { useWindowDimensions } from 'react-native';

import { useAppTheme } from '../../context/ThemeContext';
import { MIN_WIDE_LAYOUT_WIDTH } from '../../theme/layoutMetrics';

const MIN_WIDE_PANE_WIDTH = 700;

/** True when the dashboard has its side rail, and the inbox is beside the request. */
export function useIsWideLayout() {
  return useWindowDimensions().width >= MIN_WIDE_LAYOUT_WIDTH;
}

/** True when the request's own pane has room for a table. */
export function useIsWideRequestPane() {
  const { sizes } = useAppTheme();
  const { width, fontScale } = useWindowDimensions();
  const navigationWidth = useIsWideLayout() ? sizes.sideRail + sizes.inboxPane : 0;
  return width - navigationWidth >= MIN_WIDE_PANE_WIDTH * fontScale;
}
