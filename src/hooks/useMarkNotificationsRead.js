import { useFocusEffect } from 'expo-router';
import { useCallback, useState } from 'react';

import { useAccount } from '../context/AccountContext';
import { useNotifications } from '../context/NotificationsContext';
import { useServices } from '../context/ServicesContext';

/** Marks the notifications about `requestId` as read while its screen is focused. */
export function useMarkNotificationsRead(requestId) {
  const { notificationApi } = useServices();
  const userId = useAccount().user?.uid;
  const { unreadNotifications } = useNotifications();
  // A refused write makes its notifications unread again, which would otherwise repeat the write.
  const [attemptedIds] = useState(() => new Set());

  useFocusEffect(
    useCallback(() => {
      const notifications = unreadNotifications?.filter(
        (notification) =>
          notification.requestId === requestId && !attemptedIds.has(notification.id),
      );
      if (!notifications?.length) return;
      notifications.forEach(({ id }) => attemptedIds.add(id));
      notificationApi.markRead(userId, notifications).catch(() => {});
    }, [attemptedIds, notificationApi, requestId, unreadNotifications, userId]),
  );
}
