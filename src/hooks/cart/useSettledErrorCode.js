import { useEffect, useState } from 'react';

const SETTLE_DELAY_MS = 600;

/** Delays a new `errorCode`, so that the "0" on the way to "0.5" shows none. It clears at once. */
export function useSettledErrorCode(errorCode) {
  const [settledCode, setSettledCode] = useState(errorCode);

  useEffect(() => {
    if (errorCode === settledCode) return undefined;
    const timer = setTimeout(() => setSettledCode(errorCode), SETTLE_DELAY_MS);
    return () => clearTimeout(timer);
  }, [errorCode, settledCode]);

  return settledCode && errorCode;
}
