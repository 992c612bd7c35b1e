/** The live list of requests: a screen on a phone, and a pane beside the request at a desk. */
import { useRouter } from 'expo-router';
import { useCallback } from 'react';

import { useUnreadCount } from '../../../context/NotificationsContext';
import { useAppTheme } from '../../../context/ThemeContext';
import { useInbox } from '../../../hooks/dashboard/useInbox';
import { useInboxSelection } from '../../../hooks/dashboard/useInboxSelection';
import { useStaffNames } from '../../../hooks/dashboard/useStaffProfiles';
import { useIsWideLayout } from '../../../hooks/layout/useIsWideLayout';
import { useUnreadNotifications } from '../../../hooks/notifications/useUnreadNotifications';
import { strings } from '../../../i18n';
import { PagedList } from '../../requests/PagedList';
import { RoundButton, Screen, useScreenContentStyle } from '../../ui';
import { CreateButton } from '../editing/CreateButton';
import { EmptyInbox } from './EmptyInbox';
import { InboxExportButton } from './InboxExportButton';
import { InboxFilters } from './InboxFilters';
import { InboxListHeader } from './InboxListHeader';
import { InboxRow } from './InboxRow';
import { SelectionBar, SelectionButtons } from './InboxSelection';

// An entry whose `dueKey` changes is briefly in two pages of the follow-up list.
const getEntryKey = ({ id, dueKey }) => dueKey ?? id;

export function Inbox({ criteriaStore, selectedId }) {
  const router = useRouter();
  const { spacing } = useAppTheme();
  const isTab = !useIsWideLayout();
  const unreadCount = useUnreadCount();
  const unreadRequestIds = new Set(useUnreadNotifications()?.map(({ requestId }) => requestId));
  const getStaffName = useStaffNames(strings.staffRequest.me);
  const inbox = useInbox(criteriaStore);
  const selection = useInboxSelection(criteriaStore, inbox.fetchEntries);
  const checkedIds = selection.selectedEntries?.map(({ id }) => id);
  const contentStyle = useScreenContentStyle({ isTab, hasFooter: Boolean(checkedIds) });
  const navigate = selectedId ? router.replace : router.push;
  const openRequest = useCallback((id) => navigate(`/admin/requests/${id}`), [navigate]);

  const headerButtons = checkedIds ? (
    <SelectionButtons selection={selection} loadedCount={inbox.entries.data?.length} />
  ) : (
    <>
      <CreateButton
        variant="text"
        label={strings.phoneRequest.title}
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
  );

  return (
    <Screen
      title={checkedIds ? strings.inboxSelection.title(checkedIds.length) : strings.dashboard.inbox}
      isTab={isTab}
      isScrollable={false}
      headerEnd={headerButtons}
      header={<InboxFilters inbox={inbox} />}
      footer={checkedIds && <SelectionBar selection={selection} />}
    >
      <PagedList
        resource={inbox.entries}
        keyExtractor={getEntryKey}
        emptyState={<EmptyInbox inbox={inbox} />}
        contentContainerStyle={[contentStyle, { gap: spacing.sm }]}
        ListHeaderComponent={<InboxListHeader inbox={inbox} selection={selection} />}
        renderItem={({ item }) => (
          <InboxRow
            entry={item}
            assigneeName={item.assigneeId && getStaffName(item.assigneeId)}
            isUnread={unreadRequestIds.has(item.id)}
            isOpen={item.id === selectedId}
            isChecked={checkedIds?.includes(item.id)}
            onOpen={openRequest}
            onToggle={selection.toggleEntry}
          />
        )}
      />
    </Screen>
  );
}
