/** The dashboard's first screen. On a wide screen the layout shows the inbox beside it. */
import { Inbox } from '../../components/admin/inbox/Inbox';
import { EmptyState, Screen } from '../../components/ui';
import { useInboxCriteriaStore } from '../../hooks/dashboard/useInbox';
import { useIsWideLayout } from '../../hooks/layout/useIsWideLayout';
import { strings } from '../../i18n';

export function InboxScreen() {
  const criteriaStore = useInboxCriteriaStore();
  if (!useIsWideLayout()) return <Inbox criteriaStore={criteriaStore} />;
  return (
    <Screen>
      <EmptyState
        icon="receipt-outline"
        title={strings.inbox.selectTitle}
        hint={strings.inbox.selectHint}
      />
    </Screen>
  );
}
