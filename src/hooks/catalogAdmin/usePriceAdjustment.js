import { useCallback, useState } from 'react';

import { useServices } from '../../context/ServicesContext';
import { useSubscription } from '../../state/useSubscription';
import { useAsyncAction } from '../useAsyncAction';

/**
 * Runs one adjustment per mount, so every retry has the same id. An unfinished adjustment on the
 * server, from any device, is adopted in place of a new one.
 */
export function usePriceAdjustment() {
  const { adminApi, priceApi } = useServices();
  const [adjustmentId, setAdjustmentId] = useState(() =>
    adminApi.createDocumentId('priceAdjustments'),
  );
  const [reply, setReply] = useState(null);
  const latest = useSubscription(
    useCallback(
      (onData, onError) =>
        priceApi.watchLatestAdjustment((adjustment) => {
          if (adjustment?.pendingIds.length > 0) setAdjustmentId(adjustment.id);
          onData(adjustment);
        }, onError),
      [priceApi],
    ),
  );
  const applyAction = useAsyncAction(async (data) =>
    setReply({ ...data, ...(await priceApi.adjustPrices({ ...data, adjustmentId })) }),
  );
  const stored = latest.data?.id === adjustmentId ? latest.data : null;
  const isUnfinished = !reply && stored?.pendingIds.length > 0;
  return {
    latest,
    applyAction,
    unfinishedAdjustment: isUnfinished ? stored : null,
    completedAdjustment: isUnfinished ? null : (reply ?? stored),
  };
}
