/** The signed-in user's unread notifications. */
import { createContext, useContext, useMemo } from 'react';

import { useSubscription } from '../hooks/useSubscription';
import { useAccount } from './AccountContext';
import { useServices } from './ServicesContext';

const NotificationsContext = createContext(null);

export function NotificationsProvider({ children }) {
  const { notificationApi } = useServices();
  const uid = useAccount().user?.uid;
  const watchUnread = useMemo(
    () => (uid ? (onData, onError) => notificationApi.watchUnread(uid, onData, onError) : null),
    [notificationApi, uid],
  );
  const { data: unreadNotifications } = useSubscription(watchUnread);
  const value = useMemo(
    () => ({ unreadNotifications, unreadCount: unreadNotifications?.length ?? 0 }),
    [unreadNotifications],
  );
  return <NotificationsContext value={value}>{children}</NotificationsContext>;
}

/** `unreadNotifications` is newest first, and undefined for a guest and until it has loaded. */
export function useUnreadNotifications() {
  return useContext(NotificationsContext);
}
