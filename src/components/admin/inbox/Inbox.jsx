/** The live list of requests: a screen on a phone, and a pane beside the request at a desk. */
import { useRouter } from 'expo-router';
import { useCallback } from 'react';

import { useUnreadCount } from '../../../context/NotificationsContext';
import { useAppTheme } from '../../../context/ThemeContext';
import { useInbox } from '../../../hooks/dashboard/useInbox';
import { useStaffNames } from '../../../hooks/dashboard/useStaffProfiles';
import { useIsWideLayout } from '../../../hooks/layout/useIsWideLayout';
import { useUnreadNotifications } from '../../../hooks/notifications/useUnreadNotifications';
import { useServerNow } from '../../../hooks/useNow';
import { strings } from '../../../i18n';
import { PagedList } from '../../requests/PagedList';
import { EmptyState, RoundButton, Screen, useScreenContentStyle } from '../../ui';
import { CreateButton } from '../editing/CreateButton';
import { InboxExportButton } from './InboxExportButton';
import { InboxFilters } from './InboxFilters';
import { InboxRow } from './InboxRow';

function EmptyInbox({ inbox: { criteria, isSearching, resetCriteria } }) {
  if (!isSearching && !criteria.status && !criteria.isMine) {
    return (
      <EmptyState
        icon="file-tray-outline"
        title={strings.inbox.emptyTitle}
        hint={strings.inbox.emptyHint}
      />
    );
  }
  return (
    <EmptyState
      icon="search-outline"
      title={strings.inbox.noMatches}
      hint={isSearching && strings.inbox.searchHint}
      action={{ label: strings.inbox.showAll, variant: 'secondary', onPress: resetCriteria }}
    />
  );
}

export function Inbox({ criteriaStore, selectedId }) {
  const router = useRouter();
  const { spacing } = useAppTheme();
  const isTab = !useIsWideLayout();
  const contentStyle = useScreenContentStyle({ isTab });
  const unreadCount = useUnreadCount();
  const unreadRequestIds = new Set(useUnreadNotifications()?.map(({ requestId }) => requestId));
  const getStaffName = useStaffNames(strings.staffRequest.me);
  const inbox = useInbox(criteriaStore);
  const nowMs = useServerNow();
  const navigate = selectedId ? router.replace : router.push;
  const openRequest = useCallback((id) => navigate(`/admin/requests/${id}`), [navigate]);

  return (
    <Screen
      title={strings.dashboard.inbox}
      isTab={isTab}
      isScrollable={false}
      headerEnd={
        <>
          <CreateButton
            variant="text"
            label={strings.inbox.phoneRequest}
            onPress={() => openRequest('new')}
          />
          <InboxExportButton fetchRequests={inbox.fetchRequests} />
          <RoundButton
            icon="notifications-outline"
            label={strings.notifications.title}
            badgeCount={unreadCount}
            onPress={() => router.push('/notifications')}
          />
        </>
      }
      header={<InboxFilters inbox={inbox} />}
    >
      <PagedList
        resource={inbox.requests}
        emptyState={<EmptyInbox inbox={inbox} />}
        contentContainerStyle={[contentStyle, { gap: spacing.sm }]}
        renderItem={({ item }) => (
          <InboxRow
            request={item}
            nowMs={nowMs}
            assigneeName={item.assigneeId && getStaffName(item.assigneeId)}
            isUnread={unreadRequestIds.has(item.id)}
            isSelected={item.id === selectedId}
            onOpen={openRequest}
          />
        )}
      />
    </Screen>
  );
}
