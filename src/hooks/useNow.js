import { useState, useSyncExternalStore } from 'react';

import { useServices } from '../context/ServicesContext';

/** The server's time in epoch ms, or null until it has answered. An offer's validity depends on it. */
export function useServerNow() {
  const { subscribe, getNow } = useServices().serverClock;
  return useSyncExternalStore(subscribe, getNow);
}

/** For calendars and date formats, which use the device's time until the server has answered. */
export function useNow() {
  const [mountTimeMs] = useState(Date.now);
  return useServerNow() ?? mountTimeMs;
}
