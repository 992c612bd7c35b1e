import { useCallback, useEffect, useState } from 'react';

/**
 * Follows `subscribe(onData, onError)`, a memoized function that returns its unsubscribe function,
 * or null to wait. Data of a previous `subscribe` is never returned.
 */
export function useSubscription(subscribe) {
  const [result, setResult] = useState(null);
  const [attemptCount, setAttemptCount] = useState(0);

  useEffect(
    () =>
      subscribe?.(
        (data) => setResult({ subscribe, data }),
        (error) => setResult({ subscribe, error }),
      ),
    [subscribe, attemptCount],
  );

  const retry = useCallback(() => {
    setResult(null);
    setAttemptCount((count) => count + 1);
  }, []);

  const currentResult = result?.subscribe === subscribe ? result : null;
  return {
    data: currentResult?.data,
    error: currentResult?.error ?? null,
    isLoading: !currentResult,
    retry,
  };
}
