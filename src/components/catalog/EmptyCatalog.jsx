import { strings } from '../../i18n';
import { EmptyState } from '../ui';

export function EmptyCatalog() {
  return (
    <EmptyState
      icon="layers-outline"
      title={strings.home.emptyTitle}
      hint={strings.home.emptyHint}
    />
  );
}
