import { useIsFocused, usePathname } from 'expo-router';
import { useEffect, useEffectEvent } from 'react';

import { useServices } from '../../context/ServicesContext';

/**
 * While `isEnabled` on a focused screen, the browser's Back and Forward call `confirmTraversal`,
 * and leave the screen only if it resolves to true. The handler enabled last takes precedence.
 */
export function useBrowserBackHandler(isEnabled, confirmTraversal) {
  const { pageExit } = useServices();
  const pathname = usePathname();
  const isActive = useIsFocused() && isEnabled;
  const handleTraversal = useEffectEvent(confirmTraversal);
  useEffect(
    () => (isActive ? pageExit.guardHistory(pathname, () => handleTraversal()) : undefined),
    [isActive, pageExit, pathname],
  );
}
