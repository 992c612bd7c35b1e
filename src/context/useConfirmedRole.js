import { useEffect, useState } from 'react';

import { retryWithBackoff } from '../utils/retryWithBackoff';
import { useIsOnline } from './ConnectivityContext';
import { useServices } from './ServicesContext';

/**
 * Returns `profileRole` once the ID token carries the same claim, "customer" while it carries
 * another, and null until it has been read. A failed or mismatched refresh is retried.
 */
export function useConfirmedRole(uid, profileRole) {
  const { authApi } = useServices();
  const isOnline = useIsOnline();
  const [claim, setClaim] = useState(null);

  useEffect(() => {
    if (profileRole === 'customer') return undefined;
    return retryWithBackoff(async (signal) => {
      const role = await authApi.fetchRoleClaim(profileRole);
      if (!signal.aborted) setClaim({ uid, profileRole, role });
      if (role !== profileRole) throw new Error(`role claim must be ${profileRole}, got ${role}`);
    });
  }, [authApi, isOnline, profileRole, uid]);

  if (profileRole === 'customer') return 'customer';
  if (claim?.uid !== uid || claim.profileRole !== profileRole) return null;
  return claim.role === profileRole ? profileRole : 'customer';
}
