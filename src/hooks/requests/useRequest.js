import { useMemo } from 'react';

import { useAccount } from '../../context/AccountContext';
import { useServices } from '../../context/ServicesContext';
import { useSubscription } from '../../state/useSubscription';

/** The live request, or null if it does not exist. The data is dropped when the user changes. */
export function useRequest(id) {
  const { requestApi } = useServices();
  const userId = useAccount().user?.uid;
  const watchRequest = useMemo(
    () => (id && userId ? (onData, onError) => requestApi.watchRequest(id, onData, onError) : null),
    [id, requestApi, userId],
  );
  return useSubscription(watchRequest);
}
