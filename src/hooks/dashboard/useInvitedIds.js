import { useIsFocused } from 'expo-router';
import { useEffect, useEffectEvent } from 'react';

import { useServices } from '../../context/ServicesContext';
import { useFetch } from '../../state/useFetch';

// A first sign-in changes no document that could be watched.
const POLL_INTERVAL_MS = 10_000;

/** `data` is the ids of the `members` who have never signed in. */
export function useInvitedIds(members) {
  const { adminApi } = useServices();
  const resource = useFetch(members, adminApi.fetchInvitedIds);
  const isPolling = useIsFocused() && resource.data?.length > 0 && !resource.error;
  const refetchIds = useEffectEvent(resource.retry);

  useEffect(() => {
    if (!isPolling) return undefined;
    const timer = setInterval(() => refetchIds(), POLL_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [isPolling]);

  return resource;
}
