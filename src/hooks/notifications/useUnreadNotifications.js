import { useCallback, useEffect } from 'react';

import { useAccount } from '../../context/AccountContext';
import { useUnreadCount, useUnreadRecount } from '../../context/NotificationsContext';
import { useServices } from '../../context/ServicesContext';
import { useSubscription } from '../../state/useSubscription';

/** Newest first, at one read each. Undefined unless `isNeeded` and some are unread. */
export function useUnreadNotifications(isNeeded = true) {
  const { notificationApi } = useServices();
  const uid = useAccount().user?.uid;
  const unreadCount = useUnreadCount();
  const recountUnread = useUnreadRecount();
  const watchUnread = useCallback(
    (onData, onError) => notificationApi.watchUnread(uid, onData, onError),
    [notificationApi, uid],
  );
  const { data } = useSubscription(isNeeded && unreadCount > 0 ? watchUnread : null);

  // A shorter list means that some were read, possibly on another device.
  useEffect(() => {
    if (data?.length < unreadCount) recountUnread();
  }, [data?.length, recountUnread, unreadCount]);

  return data;
}
