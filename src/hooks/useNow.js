import { useEffect, useState } from 'react';

const TICK_INTERVAL_MS = 30_000;

/** Epoch milliseconds, updated often enough for ages in minutes and for an offer's expiry. */
export function useNow() {
  const [nowMs, setNowMs] = useState(Date.now);

  useEffect(() => {
    const timer = setInterval(() => setNowMs(Date.now()), TICK_INTERVAL_MS);
    return () => clearInterval(timer);
  }, []);

  return nowMs;
}
