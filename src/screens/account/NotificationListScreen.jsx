/** The in-app notification list, which needs no push permission. */
import { useCallback } from 'react';

import { AccountGate } from '../../components/account/AccountGate';
import { NotificationCard } from '../../components/account/NotificationCard';
import { PushPermissionNotice } from '../../components/account/PushPermissionNotice';
import { BrowsePrompt } from '../../components/catalog/BrowsePrompt';
import { PagedList } from '../../components/requests/PagedList';
import { AppButton, Row, Screen, useScreenContentStyle } from '../../components/ui';
import { useAccount } from '../../context/AccountContext';
import { useUnreadCount, useUnreadRecount } from '../../context/NotificationsContext';
import { useServices } from '../../context/ServicesContext';
import { useToast } from '../../context/ToastContext';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useServerNow } from '../../hooks/useNow';
import { strings } from '../../i18n';
import { usePagedSubscription } from '../../state/usePagedSubscription';

function NotificationList() {
  const { notificationApi } = useServices();
  const { uid } = useAccount().user;
  const hasUnread = useUnreadCount() > 0;
  const recountUnread = useUnreadRecount();
  const { showError } = useToast();
  const watchPage = useCallback(
    (...parameters) => notificationApi.watchNotificationPage(uid, ...parameters),
    [notificationApi, uid],
  );
  const resource = usePagedSubscription(watchPage, 'createdAt');
  const markAction = useAsyncAction(() =>
    notificationApi.markAllRead(uid).catch(showError).finally(recountUnread),
  );
  const contentStyle = useScreenContentStyle();
  const nowMs = useServerNow();

  return (
    <Screen
      title={strings.notifications.title}
      backHref="/"
      isScrollable={false}
      header={
        <>
          <PushPermissionNotice />
          {hasUnread && (
            <Row justify="flex-end">
              <AppButton
                variant="text"
                isCompact
                icon="checkmark-done-outline"
                label={strings.notifications.markAllRead}
                isLoading={markAction.isPending}
                onPress={markAction.run}
              />
            </Row>
          )}
        </>
      }
    >
      <PagedList
        resource={resource}
        contentContainerStyle={contentStyle}
        renderItem={({ item }) => <NotificationCard notification={item} nowMs={nowMs} />}
        emptyState={
          <BrowsePrompt
            icon="notifications-outline"
            title={strings.notifications.emptyTitle}
            hint={strings.notifications.emptyHint}
          />
        }
      />
    </Screen>
  );
}

export function NotificationListScreen() {
  return (
    <AccountGate title={strings.notifications.title}>
      <NotificationList />
    </AccountGate>
  );
}
