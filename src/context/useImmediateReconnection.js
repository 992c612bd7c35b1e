import { useEffect, useRef } from 'react';
import { AppState } from 'react-native';

import { useServices } from './ServicesContext';

// Twice Firestore's own connection timeout, so that a slow attempt can complete.
const RECONNECT_INTERVAL_MS = 20_000;

/**
 * On a phone Firestore gets no network events and waits up to a minute between attempts. While the
 * server is unreachable, this reconnects when the network or the app returns, and periodically.
 */
export function useImmediateReconnection({ hasNetwork, isServerReachable }) {
  const { catalogApi } = useServices();
  const hadNetworkRef = useRef(hasNetwork);

  useEffect(() => {
    const hadNetwork = hadNetworkRef.current;
    hadNetworkRef.current = hasNetwork;
    if (!hasNetwork || isServerReachable) return undefined;
    if (!hadNetwork) catalogApi.restartConnection();
    const timer = setInterval(() => catalogApi.restartConnection(), RECONNECT_INTERVAL_MS);
    const subscription = AppState.addEventListener('change', (appState) => {
      if (appState === 'active') catalogApi.restartConnection();
    });
    return () => {
      clearInterval(timer);
      subscription.remove();
    };
  }, [catalogApi, hasNetwork, isServerReachable]);
}
