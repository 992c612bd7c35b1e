import { useEffect, useRef, useState } from 'react';

import { useErrorReport } from './errorReporting';

/**
 * Calls the async `fetchData` whenever `key` changes to a truthy value, and returns the shape of
 * `useSubscription`. The last `data` stays while the next fetch is pending, and if it fails.
 */
export function useFetch(key, fetchData) {
  const [data, setData] = useState();
  const [error, setError] = useState(null);
  const [attemptCount, setAttemptCount] = useState(0);
  // React 19.2 never updates a `useEffectEvent` callback inside a `memo` component.
  const fetchDataRef = useRef(fetchData);
  useErrorReport(error);

  useEffect(() => {
    fetchDataRef.current = fetchData;
  });

  useEffect(() => {
    if (!key) return undefined;
    let isCurrent = true;
    fetchDataRef.current().then(
      (fetchedData) => {
        if (!isCurrent) return;
        setData(fetchedData);
        setError(null);
      },
      (fetchError) => isCurrent && setError(fetchError),
    );
    return () => {
      isCurrent = false;
    };
  }, [key, attemptCount]);

  function retry() {
    setError(null);
    setAttemptCount((count) => count + 1);
  }

  return { data, error, isLoading: data === undefined && !error, retry };
}
