/** An empty state whose action opens the catalog. */
import { useRouter } from 'expo-router';

import { strings } from '../../i18n';
import { EmptyState } from '../ui';

export function BrowsePrompt(emptyStateProps) {
  const router = useRouter();
  return (
    <EmptyState
      action={{ label: strings.common.browseCatalog, onPress: () => router.dismissTo('/catalog') }}
      {...emptyStateProps}
    />
  );
}
