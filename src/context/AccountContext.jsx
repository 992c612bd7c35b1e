/** The signed-in user, the profile, and the role that both the profile and the token confirm. */
import { STAFF_ROLES } from '@marmar/domain/constants';
import { createContext, useContext, useEffect, useMemo, useState } from 'react';

import { useSubscription } from '../hooks/useSubscription';
import { useServices } from './ServicesContext';

const AccountContext = createContext(null);

export function AccountProvider({ children }) {
  const { authApi, profileApi } = useServices();
  const { data: user = null, isLoading: isUserLoading } = useSubscription(
    authApi?.watchUser ?? null,
  );
  const uid = user?.uid;
  const watchProfile = useMemo(
    () => (uid ? (onData, onError) => profileApi.watchProfile(uid, onData, onError) : null),
    [profileApi, uid],
  );
  const { data: profile = null, isLoading: isDocumentLoading } = useSubscription(watchProfile);
  const profileRole = profile?.role ?? 'customer';
  const [claim, setClaim] = useState(null);

  useEffect(() => {
    if (!uid || isDocumentLoading) return;
    authApi
      .fetchRoleClaim(profileRole)
      .catch(() => 'customer')
      .then((role) => setClaim({ uid, profileRole, role }));
  }, [authApi, isDocumentLoading, profileRole, uid]);

  const value = useMemo(() => {
    const isClaimCurrent = claim !== null && claim.uid === uid && claim.profileRole === profileRole;
    const role = isClaimCurrent && claim.role === profileRole ? profileRole : 'customer';
    return {
      user,
      profile,
      role,
      isStaff: STAFF_ROLES.includes(role),
      isUserLoading,
      isProfileLoading: isUserLoading || (Boolean(uid) && (isDocumentLoading || !isClaimCurrent)),
    };
  }, [claim, isDocumentLoading, isUserLoading, profile, profileRole, uid, user]);

  return <AccountContext value={value}>{children}</AccountContext>;
}

export function useAccount() {
  return useContext(AccountContext);
}
