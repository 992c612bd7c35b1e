import { useEffect } from 'react';

import { useAccount } from '../../context/AccountContext';
import { usePush } from '../../context/PushContext';
import { useStoreSelector } from '../../state/useStoreSelector';

/** Asks a signed-in user for the push permission when `isEnabled`, once per device. */
export function usePushPermissionPrompt(isEnabled) {
  const { profile } = useAccount();
  const { permission, pushStore, requestPermission } = usePush();
  const isFirstPrompt = useStoreSelector(
    pushStore,
    ({ isLoaded, value }) => isLoaded && !value.hasPrompted,
  );
  const acceptsPush = profile !== null && profile.notifyEnabled !== false;
  const shouldPrompt = isEnabled && acceptsPush && isFirstPrompt && permission === 'undetermined';

  useEffect(() => {
    if (shouldPrompt) requestPermission();
  }, [requestPermission, shouldPrompt]);
}
