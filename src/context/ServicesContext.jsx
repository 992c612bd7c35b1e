/** Gives components the entry point's services and, once loaded, the deferred ones. */
import { createContext, useCallback, useContext, useMemo, useState } from 'react';

const ServicesContext = createContext(null);

export function ServicesProvider({ services, children }) {
  const [deferred, setDeferred] = useState({});

  const startDeferredLoad = useCallback(
    () => services.loadDeferred().then(setDeferred, (loadError) => setDeferred({ loadError })),
    [services],
  );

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
 * Returns `loadError`, `startDeferredLoad` and, once loaded, the result of `createDeferred`. Code on
 * the start path takes a module from here when importing it would put zod in the first download.
 */
export function useDeferredChunk() {
  return useContext(ServicesContext);
}
