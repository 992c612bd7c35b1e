/** This device's push permission, and its record of the prompt and of the registered token. */
import { createContext, useCallback, useContext, useMemo, useState } from 'react';

import { useForegroundEffect } from '../state/useForegroundEffect';
import { useServices } from './ServicesContext';
import { usePersistedStore } from './usePersistedStore';

const INITIAL_PUSH_RECORD = { hasPrompted: false, registration: null };

const PushContext = createContext(null);

export function PushProvider({ children }) {
  const { pushService } = useServices();
  const pushStore = usePersistedStore('push', INITIAL_PUSH_RECORD);
  const [permission, setPermission] = useState(null);
  const applyPermission = useCallback(
    (permissionPromise) => permissionPromise.catch(() => 'unsupported').then(setPermission),
    [],
  );

  // The user may have changed the permission in the system settings.
  useForegroundEffect(
    useCallback(() => applyPermission(pushService.getPermission()), [applyPermission, pushService]),
  );

  const value = useMemo(
    () => ({
      permission,
      pushStore,
      requestPermission() {
        pushStore.update((record) => ({ ...record, hasPrompted: true }));
        return applyPermission(pushService.requestPermission());
      },
    }),
    [applyPermission, permission, pushService, pushStore],
  );
  return <PushContext value={value}>{children}</PushContext>;
}

/** `permission` is granted, denied, undetermined or unsupported, and null until it has been read. */
export function usePush() {
  return useContext(PushContext);
}
