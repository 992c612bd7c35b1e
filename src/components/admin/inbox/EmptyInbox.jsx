import { strings } from '../../../i18n';
import { EmptyState } from '../../ui';

export function EmptyInbox({ inbox: { criteria, isSearching, resetCriteria } }) {
  const action = { label: strings.inbox.showAll, variant: 'secondary', onPress: resetCriteria };
  if (!isSearching && criteria.view === 'followUp') {
    return (
      <EmptyState
        icon="checkmark-done-outline"
        tone="success"
        title={strings.inbox.noFollowUps}
        hint={strings.inbox.followUpHint}
        action={action}
      />
    );
  }
  if (!isSearching && criteria.view === 'all' && !criteria.isMine) {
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
      action={action}
    />
  );
}
