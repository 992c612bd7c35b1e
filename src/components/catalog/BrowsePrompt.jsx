/** An empty state whose action opens the catalog. */
import { useRouter } from 'expo-router';

import { strings } from '../../i18n';
import { EmptyState } from '../ui';

export function BrowsePrompt({ isTab = false, ...emptyStateProps }) {
  const router = useRouter();
  // `dismissTo` needs a screen above the tabs, and from there `navigate` would stack a second set.
  const openCatalog = () => (isTab ? router.navigate : router.dismissTo)('/catalog');
  return (
    <EmptyState
      action={{ label: strings.common.browseCatalog, onPress: openCatalog }}
      {...emptyStateProps}
    />
  );
}
