/** The signed-in user, the profile, and the role that both the profile and the token confirm. */
import { STAFF_ROLES } from '@marmar/domain/constants';
import { createContext, useContext, useEffect, useMemo } from 'react';

import { useStoreSelector } from '../state/useStoreSelector';
import { useSubscription } from '../state/useSubscription';
import { useServices } from './ServicesContext';
import { useConfirmedRole } from './useConfirmedRole';
import { usePersistedStore } from './usePersistedStore';

const PROFILE_RETRY_DELAY_MS = 10_000;
const STORED_PROFILE_KEYS = ['name', 'phone', 'email', 'company', 'city', 'role', 'notifyEnabled'];

const AccountContext = createContext(null);

const pickStoredFields = (profile) =>
  Object.fromEntries(
    Object.entries(profile).filter(
      ([key, value]) => STORED_PROFILE_KEYS.includes(key) && value !== null,
    ),
  );

/** The server's view. Each value is undefined until known, and null when there is none. */
function useLiveAccount() {
  const { authApi, profileApi } = useServices();
  const { data: liveUser } = useSubscription(authApi?.watchUser ?? null);
  const uid = liveUser?.uid;
  const watchProfile = useMemo(
    () => (uid ? (onData, onError) => profileApi.watchProfile(uid, onData, onError) : null),
    [profileApi, uid],
  );
  const { data: liveProfile, error, retry } = useSubscription(watchProfile);

  useEffect(() => {
    if (!error) return undefined;
    const timer = setTimeout(retry, PROFILE_RETRY_DELAY_MS);
    return () => clearTimeout(timer);
  }, [error, retry]);

  // A missing profile can mean an account deleted elsewhere, which the refresh signs out.
  useEffect(() => {
    if (liveProfile === null) authApi.refreshUser().catch(() => {});
  }, [authApi, liveProfile]);

  return { liveUser, liveProfile, profileError: error, retryProfile: retry };
}

/** Mirrors the live account on the device, for a start without a connection. Sign-out clears it. */
function useStoredAccount(liveUser, liveProfile) {
  const store = usePersistedStore('account', null);

  useEffect(() => {
    if (liveUser === null) store.update(() => null);
    else if (liveProfile !== undefined)
      store.update(() => ({
        user: liveUser,
        profile: liveProfile && pickStoredFields(liveProfile),
      }));
  }, [liveProfile, liveUser, store]);

  const isNeeded = liveUser !== null && liveProfile === undefined;
  return useStoreSelector(store, ({ value }) =>
    isNeeded && (!liveUser || liveUser.uid === value?.user.uid) ? value : null,
  );
}

export function AccountProvider({ children }) {
  const { liveUser, liveProfile, profileError, retryProfile } = useLiveAccount();
  const storedAccount = useStoredAccount(liveUser, liveProfile);
  const role = useConfirmedRole(liveUser?.uid, liveProfile?.role ?? 'customer');

  const value = useMemo(() => {
    const isDocumentLoading = liveUser !== null && liveProfile === undefined;
    return {
      user: liveUser ?? storedAccount?.user ?? null,
      profile: liveProfile ?? storedAccount?.profile ?? null,
      role: role ?? 'customer',
      isStaff: STAFF_ROLES.includes(role),
      isUserLoading: liveUser === undefined,
      isProfileLoading: isDocumentLoading || role === null,
      profileResource: {
        data: liveProfile,
        error: profileError,
        isLoading: isDocumentLoading,
        retry: retryProfile,
      },
    };
  }, [liveProfile, liveUser, profileError, retryProfile, role, storedAccount]);

  return <AccountContext value={value}>{children}</AccountContext>;
}

/**
 * While `isUserLoading` or `isProfileLoading`, `user` and `profile` may be the device's last copy.
 * `profileResource` holds only the server's profile, in the shape that `AsyncContent` takes.
 */
export function useAccount() {
  return useContext(AccountContext);
}
