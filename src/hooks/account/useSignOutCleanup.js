import { useEffect } from 'react';

import { useAccount } from '../../context/AccountContext';
import { useServices } from '../../context/ServicesContext';
import { deleteCachedFiles } from '../../services/files';
import { removeBackup, removeStoredValue } from '../../services/storage/createPersistedStore';

/**
 * Removes what an account left on the device outside the providers' stores. It also runs at a
 * signed-out start, which repeats a failed step and covers a session that ended elsewhere.
 */
export function useSignOutCleanup() {
  const { pushService, storage } = useServices();
  const { user, isUserLoading } = useAccount();
  const isSignedOut = !user && !isUserLoading;

  useEffect(() => {
    if (!isSignedOut) return;
    Promise.allSettled([
      pushService.dismissAll(),
      deleteCachedFiles(),
      removeStoredValue(storage, 'offerSelections'),
      removeBackup(storage, 'account'),
      removeBackup(storage, 'requestEdits'),
    ]);
  }, [isSignedOut, pushService, storage]);
}
