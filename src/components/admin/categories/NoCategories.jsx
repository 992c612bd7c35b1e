import { useAccount } from '../../../context/AccountContext';
import { strings } from '../../../i18n';
import { EmptyState } from '../../ui';

export function NoCategories({ onCreate }) {
  const { role } = useAccount();
  return (
    <EmptyState
      icon="grid-outline"
      title={strings.categoryAdmin.emptyTitle}
      hint={strings.categoryAdmin.emptyHint}
      action={role === 'admin' && { label: strings.categoryAdmin.createFirst, onPress: onCreate }}
    />
  );
}
