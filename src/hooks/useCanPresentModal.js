import { useLayoutEffect, useState } from 'react';
import { Platform } from 'react-native';

const IS_DISMISSAL_ASYNC = Platform.OS === 'ios';
const DISMISSAL_DURATION_MS = 100;

let lastDismissalTimeMs = 0;

/** Calls `callback` now, or after the dismissal in progress. Returns the timer, if any. */
function runAfterDismissal(callback) {
  const isDismissing = Math.abs(Date.now() - lastDismissalTimeMs) < DISMISSAL_DURATION_MS;
  return isDismissing ? setTimeout(callback, DISMISSAL_DURATION_MS) : callback();
}

/**
 * False while the Modal that the caller replaces is being dismissed. UIKit refuses a presentation
 * during a dismissal, React Native does not retry it, and an unmounted Modal reports no `onDismiss`.
 */
export function useCanPresentModal() {
  const [canPresent, setCanPresent] = useState(!IS_DISMISSAL_ASYNC);

  useLayoutEffect(() => {
    if (!IS_DISMISSAL_ASYNC) return undefined;
    const timer = runAfterDismissal(() => setCanPresent(true));
    return () => {
      clearTimeout(timer);
      lastDismissalTimeMs = Date.now();
    };
  }, []);

  return canPresent;
}
