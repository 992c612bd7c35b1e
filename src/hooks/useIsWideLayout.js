import { useWindowDimensions } from 'react-native';

const MIN_WIDE_LAYOUT_WIDTH = 1000;

/** True when the dashboard has its side rail, and the inbox is beside the request. */
export function useIsWideLayout() {
  return useWindowDimensions().width >= MIN_WIDE_LAYOUT_WIDTH;
}
