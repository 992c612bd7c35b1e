import { useIsFocused, useNavigation, usePathname } from 'expo-router';
import { usePreventRemove } from 'expo-router/react-navigation';
import { useEffect, useEffectEvent, useRef } from 'react';

import { useServices } from '../../context/ServicesContext';
import { useConfirmation } from '../ui';

/**
 * While `isDirty`, asks before the screen is removed from its navigator or the browser leaves it.
 * The caller renders `confirmationDialog`, and calls `allowExit()` before leaving after a save.
 */
export function useUnsavedChangesGuard(isDirty) {
  const { pageExit } = useServices();
  const navigation = useNavigation();
  const pathname = usePathname();
  const isFocused = useIsFocused();
  const { confirmDiscard, confirmationDialog } = useConfirmation();
  const isExitAllowedRef = useRef(false);

  const confirmExit = async () => isExitAllowedRef.current || confirmDiscard();
  const confirmTraversal = useEffectEvent(confirmExit);

  usePreventRemove(isDirty, async ({ data }) => {
    if (await confirmExit()) navigation.dispatch(data.action);
  });

  useEffect(() => (isDirty ? pageExit.guardUnload() : undefined), [isDirty, pageExit]);

  useEffect(
    () =>
      isDirty && isFocused ? pageExit.guardHistory(pathname, () => confirmTraversal()) : undefined,
    [isDirty, isFocused, pageExit, pathname],
  );

  function allowExit() {
    isExitAllowedRef.current = true;
  }

  return { confirmationDialog, allowExit };
}
