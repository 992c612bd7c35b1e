import { useIsFocused, useNavigation } from 'expo-router';
import { usePreventRemove } from 'expo-router/react-navigation';
import { useEffect, useRef } from 'react';

import { useBrowserBackHandler } from '../../hooks/navigation/useBrowserBackHandler';
import { useUnloadGuard } from '../../hooks/navigation/useUnloadGuard';
import { useConfirmation } from '../ui';

/**
 * While `isDirty`, asks before the screen is removed from its navigator or the browser leaves it.
 * The caller renders `confirmationDialog`, and calls `allowExit()` before leaving after a save.
 */
export function useUnsavedChangesGuard(isDirty) {
  const navigation = useNavigation();
  const isFocused = useIsFocused();
  const { confirmDiscard, confirmationDialog } = useConfirmation();
  const isExitAllowedRef = useRef(false);

  const confirmExit = async () => isExitAllowedRef.current || confirmDiscard();
  // The navigator may see a confirmed traversal as a removal, and must not ask a second time.
  useBrowserBackHandler(isDirty, async () => {
    isExitAllowedRef.current = await confirmExit();
    return isExitAllowedRef.current;
  });

  usePreventRemove(isDirty, async ({ data }) => {
    if (await confirmExit()) navigation.dispatch(data.action);
  });

  useUnloadGuard(isDirty);

  useEffect(() => {
    if (isDirty && isFocused) isExitAllowedRef.current = false;
  }, [isDirty, isFocused]);

  function allowExit() {
    isExitAllowedRef.current = true;
  }

  return { confirmationDialog, allowExit };
}
