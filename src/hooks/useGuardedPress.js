import { useId } from 'react';

import { recordActivity } from '../utils/appActivity';
import { createDoubleTapGuard } from '../utils/createDoubleTapGuard';

export const doubleTapGuard = createDoubleTapGuard();

/**
 * Wraps `onPress` to ignore a double tap that began on another control. React reuses a mounted
 * control for other content, so one whose `accessibleName` changed counts as another control.
 */
export function useGuardedPress(onPress, accessibleName = '') {
  const controlId = useId();

  function handlePress(event) {
    recordActivity();
    if (doubleTapGuard.acceptPress(`${controlId}${accessibleName}`, event)) return onPress(event);
    return undefined;
  }

  return onPress && handlePress;
}
