/**
 * The signed-in user's unread notifications. Listing them costs a read each, so they are only
 * counted, for one read, until a screen needs the list. That user's list then stays live.
 */
import { createContext, useContext, useEffect, useEffectEvent, useMemo, useState } from 'react';
import { AppState } from 'react-native';

import { useSubscription } from '../state/useSubscription';
import { retryWithBackoff } from '../utils/retryWithBackoff';
import { useAccount } from './AccountContext';
import { useServices } from './ServicesContext';

const NotificationsContext = createContext(null);

/** A count cannot be listened to, so the profile's `latestNotification` is the signal to recount. */
function useServerCount(isEnabled) {
  const { notificationApi } = useServices();
  const { id: uid, latestNotification } = useAccount().profileResource.data ?? {};
  const latestId = latestNotification?.id;
  const [result, setResult] = useState(null);
  const [refreshCount, setRefreshCount] = useState(0);
  const unreadCount = result && result.uid === uid ? result.count : 0;

  useEffect(() => {
    if (!isEnabled || !uid) return undefined;
    return retryWithBackoff(async (signal) => {
      const count = await notificationApi.countUnread(uid);
      if (!signal.aborted) setResult({ uid, count });
    });
  }, [isEnabled, latestId, notificationApi, refreshCount, uid]);

  // Another device may have marked notifications as read meanwhile.
  const handleAppStateChange = useEffectEvent((state) => {
    if (state === 'active' && unreadCount > 0) setRefreshCount((count) => count + 1);
  });
  useEffect(() => {
    const subscription = AppState.addEventListener('change', (state) =>
      handleAppStateChange(state),
    );
    return () => subscription.remove();
  }, []);

  return unreadCount;
}

export function NotificationsProvider({ children }) {
  const { notificationApi } = useServices();
  const uid = useAccount().profileResource.data?.id;
  const [listedUid, setListedUid] = useState(null);
  const isListed = listedUid === uid;
  const watchUnread = useMemo(
    () =>
      isListed ? (onData, onError) => notificationApi.watchUnread(uid, onData, onError) : null,
    [isListed, notificationApi, uid],
  );
  const { data: unreadNotifications } = useSubscription(watchUnread);
  const serverCount = useServerCount(!isListed);
  const unreadCount = unreadNotifications?.length ?? serverCount;
  const value = useMemo(
    () => ({ uid, unreadNotifications, unreadCount, setListedUid }),
    [uid, unreadCount, unreadNotifications],
  );
  return <NotificationsContext value={value}>{children}</NotificationsContext>;
}

export function useUnreadCount() {
  return useContext(NotificationsContext).unreadCount;
}

/** Newest first. Undefined for a guest, and until a caller with `isNeeded` has loaded the list. */
export function useUnreadNotifications(isNeeded = true) {
  const { uid, unreadNotifications, setListedUid } = useContext(NotificationsContext);
  useEffect(() => {
    if (isNeeded && uid) setListedUid(uid);
  }, [isNeeded, setListedUid, uid]);
  return unreadNotifications;
}
