import { useCallback, useEffect, useState } from 'react';

import { useErrorReport } from './errorReporting';

/**
 * Follows `subscribe(onData, onError)`, a memoized function that may return an unsubscribe
 * function, or null to wait. Data of a previous `subscribe` is never returned.
 */
export function useSubscription(subscribe) {
  const [result, setResult] = useState(null);
  const [attemptCount, setAttemptCount] = useState(0);

  useEffect(() => {
    // A late result would replace that of a newer `subscribe`.
    let isActive = true;
    const unsubscribe = subscribe?.(
      (data) => isActive && setResult({ subscribe, data }),
      (error) => isActive && setResult({ subscribe, error }),
    );
    return () => {
      isActive = false;
      unsubscribe?.();
    };
  }, [subscribe, attemptCount]);

  const retry = useCallback(() => {
    setResult(null);
    setAttemptCount((count) => count + 1);
  }, []);

  const currentResult = result?.subscribe === subscribe ? result : null;
  useErrorReport(currentResult?.error);
  return {
    data: currentResult?.data,
    error: currentResult?.error ?? null,
    isLoading: !currentResult,
    retry,
  };
}
