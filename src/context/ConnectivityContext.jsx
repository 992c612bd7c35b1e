/** Online means that the device has a network and Firestore has not reported losing the server. */
import { createContext, useContext, useEffect, useState } from 'react';

import { useCatalog } from './CatalogContext';
import { useServices } from './ServicesContext';
import { useImmediateReconnection } from './useImmediateReconnection';

const ConnectivityContext = createContext(true);

export function ConnectivityProvider({ children }) {
  const { connectivity } = useServices();
  const [hasNetwork, setHasNetwork] = useState(true);
  const isServerReachable = useCatalog((catalog) => catalog.isServerReachable);

  useEffect(() => connectivity.watchConnection(setHasNetwork), [connectivity]);
  useImmediateReconnection({ hasNetwork, isServerReachable });

  return (
    <ConnectivityContext value={hasNetwork && isServerReachable}>{children}</ConnectivityContext>
  );
}

export function useIsOnline() {
  return useContext(ConnectivityContext);
}
