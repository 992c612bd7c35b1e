import { useEffect, useEffectEvent, useState } from 'react';

import { useAsyncAction } from './useAsyncAction';

/**
 * `useAsyncAction` for a call whose result a listener also delivers. A call fails when only its
 * reply is lost, so it still succeeds once `isStored(data)` is true. `onSuccess(data, reply)` then
 * gets no `reply`.
 */
export function useObservedAction(action, { isStored, onSuccess, onError }) {
  const [sentData, setSentData] = useState();
  const { run, isPending, error, clearError } = useAsyncAction(async (data) => {
    setSentData(data);
    const reply = await action(data);
    onSuccess?.(data, reply);
  });
  const isConfirmedLate = error?.code === 'unreachable' && isStored(sentData);

  const reportOutcome = useEffectEvent(() => {
    if (!isConfirmedLate) return onError?.(error);
    clearError();
    onSuccess?.(sentData);
  });
  useEffect(() => {
    if (error) reportOutcome();
  }, [error, isConfirmedLate]);

  return { run, isPending, error: isConfirmedLate ? null : error };
}
