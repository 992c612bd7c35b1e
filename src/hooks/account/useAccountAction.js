import { useState } from 'react';

import { useToast } from '../../context/ToastContext';
import { useAsyncAction } from '../useAsyncAction';
import { useIsMountedRef } from '../useIsMountedRef';

const SLOW_THRESHOLD_MS = 4000;

/** `useAsyncAction` with `isSlow`. A failure after the screen has closed is shown as a toast. */
export function useAccountAction(action) {
  const { showError } = useToast();
  const [isSlow, setIsSlow] = useState(false);
  const isMountedRef = useIsMountedRef();

  const asyncAction = useAsyncAction(async (values) => {
    const timer = setTimeout(() => setIsSlow(true), SLOW_THRESHOLD_MS);
    try {
      await action(values);
    } catch (error) {
      if (isMountedRef.current) throw error;
      showError(error);
    } finally {
      clearTimeout(timer);
      setIsSlow(false);
    }
  });
  return { ...asyncAction, isSlow };
}
