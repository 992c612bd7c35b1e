/** The dashboard's first screen. On a wide screen the layout shows the inbox beside it. */
import { Inbox } from '../../components/admin/inbox/Inbox';
import { EmptyState, Screen } from '../../components/ui';
import { useIsWideLayout } from '../../hooks/useIsWideLayout';
import { strings } from '../../i18n';

export function InboxScreen() {
  if (!useIsWideLayout()) return <Inbox />;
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
