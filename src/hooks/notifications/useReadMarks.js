import { usePathname } from 'expo-router';
import { useCallback, useRef } from 'react';
import { AppState } from 'react-native';

import { useAccount } from '../../context/AccountContext';
import { useUnreadRecount } from '../../context/NotificationsContext';
import { useServices } from '../../context/ServicesContext';
import { useForegroundEffect } from '../../state/useForegroundEffect';
import { getNotificationPath, isNotificationPath } from '../../utils/appPaths';
import { useUnreadNotifications } from './useUnreadNotifications';

/** Marks the notifications of the request on screen as read, however it was opened. */
export function useReadMarks() {
  const { notificationApi } = useServices();
  const userId = useAccount().user?.uid;
  const pathname = usePathname();
  const unreadNotifications = useUnreadNotifications(isNotificationPath(pathname));
  const recountUnread = useUnreadRecount();
  // A refused write is rolled back to unread, and must not be sent again in a loop.
  const markedIdsRef = useRef(new Set());

  useForegroundEffect(
    useCallback(() => {
      const viewedNotifications = (unreadNotifications ?? []).filter(
        (notification) =>
          getNotificationPath(notification) === pathname &&
          !markedIdsRef.current.has(notification.id),
      );
      if (viewedNotifications.length === 0 || AppState.currentState === 'background') return;
      viewedNotifications.forEach(({ id }) => markedIdsRef.current.add(id));
      notificationApi.markRead(userId, viewedNotifications).then(recountUnread, recountUnread);
    }, [notificationApi, pathname, recountUnread, unreadNotifications, userId]),
  );
}
