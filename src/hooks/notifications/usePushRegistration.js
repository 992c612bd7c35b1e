import { useEffect, useEffectEvent, useState } from 'react';

import { useAccount } from '../../context/AccountContext';
import { useIsOnline } from '../../context/ConnectivityContext';
import { usePush } from '../../context/PushContext';
import { useServices } from '../../context/ServicesContext';
import { useStoreSelector } from '../../state/useStoreSelector';
import { retryWithBackoff } from '../../utils/retryWithBackoff';

/** This device's token, read at each start and sign-in while the permission is granted. */
function useDeviceToken(userId) {
  const { pushService } = useServices();
  const { permission } = usePush();
  const [token, setToken] = useState(null);

  useEffect(() => {
    if (!userId || permission !== 'granted') return undefined;
    return retryWithBackoff(() => pushService.register().then(setToken));
  }, [permission, pushService, userId]);

  return token;
}

/**
 * Keeps the device's token in the signed-in user's profile and in no other. The registration is
 * stored on the device until the server has released it, so sign-out never waits for the network.
 */
export function usePushRegistration() {
  const { profileApi } = useServices();
  const { user, isUserLoading, profileResource } = useAccount();
  const { pushStore } = usePush();
  const isOnline = useIsOnline();
  const {
    isLoaded,
    value: { registration },
  } = useStoreSelector(pushStore);
  const userId = user?.uid;
  const token = useDeviceToken(userId);
  const profile = profileResource.data;
  const canWrite = isOnline && isLoaded && !isUserLoading;
  const isStale =
    registration && (registration.userId !== userId || (token && registration.token !== token));
  const staleRegistration = canWrite && isStale ? registration : null;
  const isRegistered = registration && !isStale && profile?.pushTokens?.includes(token);
  const missingToken = canWrite && profile && !isRegistered ? token : null;

  useEffect(() => {
    if (!staleRegistration) return undefined;
    return retryWithBackoff(async () => {
      await profileApi.releasePushToken(staleRegistration);
      pushStore.update((record) =>
        record.registration === staleRegistration ? { ...record, registration: null } : record,
      );
    });
  }, [profileApi, pushStore, staleRegistration]);

  const [refusedKey, setRefusedKey] = useState(null);
  const registerToken = useEffectEvent(() => {
    const key = `${userId} ${token}`;
    if (key === refusedKey) return;
    pushStore.update((record) => ({ ...record, registration: { userId, token } }));
    // Firestore resends an interrupted write. It rolls back a refused one, which must not loop.
    profileApi.addPushToken(profile, token).catch((error) => {
      if (error.code !== 'unreachable') setRefusedKey(key);
    });
  });

  useEffect(() => {
    if (missingToken) registerToken();
  }, [missingToken]);
}
