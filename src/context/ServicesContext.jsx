/** Gives components the entry point's services and, once loaded, the deferred ones. */
import { createContext, useCallback, useContext, useEffect, useMemo, useState } from 'react';

const DOWNLOAD_RETRY_DELAY_MS = 5000;

const ServicesContext = createContext(null);

export function ServicesProvider({ services, children }) {
  const [deferred, setDeferred] = useState({});

  // One download at a time, so that a sheet never waits for Firebase.
  const startDeferredLoad = useCallback(async () => {
    const mergeState = (fields) =>
      setDeferred((current) => ({ ...current, loadError: undefined, ...fields }));
    try {
      mergeState(await services.loadDeferred());
      mergeState(await services.loadBackend());
    } catch (loadError) {
      mergeState({ loadError });
    }
  }, [services]);

  // A download can fail, and a connection return, with no change in the device's network state.
  useEffect(() => {
    if (deferred.loadError?.code !== 'unreachable') return undefined;
    const timer = setTimeout(startDeferredLoad, DOWNLOAD_RETRY_DELAY_MS);
    return () => clearTimeout(timer);
  }, [deferred.loadError, startDeferredLoad]);

  const value = useMemo(
    () => ({ ...deferred, services: { ...services, ...deferred.services }, startDeferredLoad }),
    [deferred, services, startDeferredLoad],
  );
  return <ServicesContext value={value}>{children}</ServicesContext>;
}

/** The `…Api` services are always present in deferred screens, and undefined at first elsewhere. */
export function useServices() {
  return useContext(ServicesContext).services;
}

/**
 * Returns `loadError`, `startDeferredLoad` and what src/deferred.js has provided so far: first
 * `components` and `storedFormats`, then `screens` and `createSubmissionController`.
 */
export function useDeferredChunk() {
  return useContext(ServicesContext);
}
