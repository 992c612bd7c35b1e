/**
 * The number of the signed-in user's unread notifications, which the server counts for one read.
 * A count cannot be listened to, so the profile's `latestNotification` is the signal to recount.
 */
import { createContext, useContext, useEffect, useMemo, useReducer, useState } from 'react';
import { AppState } from 'react-native';

import { retryWithBackoff } from '../utils/retryWithBackoff';
import { useAccount } from './AccountContext';
import { useServices } from './ServicesContext';
import { usePersistedStore } from './usePersistedStore';

const NotificationsContext = createContext(null);

export function NotificationsProvider({ children }) {
  const { notificationApi } = useServices();
  const { id: uid, latestNotification } = useAccount().profileResource.data ?? {};
  const offerCheckStore = usePersistedStore('offerCheck', {});
  const [result, setResult] = useState(null);
  const [refreshCount, recountUnread] = useReducer((count) => count + 1, 0);
  const unreadCount = result && result.uid === uid ? result.count : 0;

  useEffect(() => {
    if (!uid) return undefined;
    return retryWithBackoff(async (signal) => {
      const count = await notificationApi.countUnread(uid);
      if (!signal.aborted) setResult({ uid, count });
    });
  }, [latestNotification?.id, notificationApi, refreshCount, uid]);

  // Another device may have marked notifications as read meanwhile.
  useEffect(() => {
    const subscription = AppState.addEventListener('change', (state) => {
      if (state === 'active' && unreadCount > 0) recountUnread();
    });
    return () => subscription.remove();
  }, [unreadCount]);

  const value = useMemo(
    () => ({ unreadCount, recountUnread, offerCheckStore }),
    [offerCheckStore, unreadCount],
  );
  return <NotificationsContext value={value}>{children}</NotificationsContext>;
}

export function useUnreadCount() {
  return useContext(NotificationsContext).unreadCount;
}

/** Returns the function to call once a read mark is committed. */
export function useUnreadRecount() {
  return useContext(NotificationsContext).recountUnread;
}

/**
 * The store of `{ notificationId }`: the latest notification at the time when no offer awaited a
 * response. A value of null forces the next check.
 */
export function useOfferCheckStore() {
  return useContext(NotificationsContext).offerCheckStore;
}
