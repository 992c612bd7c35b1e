import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useAppTheme } from '../../context/ThemeContext';

/** The distance from the bottom edge that clears the home indicator and, on a tab, the tab bar. */
export function useBottomInset({ isTab = false } = {}) {
  const { sizes, spacing } = useAppTheme();
  const edgeInset = Math.max(useSafeAreaInsets().bottom, spacing.gutter);
  return isTab ? edgeInset + sizes.tabBar + spacing.sm : edgeInset;
}
