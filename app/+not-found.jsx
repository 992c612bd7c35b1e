import { useRouter } from 'expo-router';

import { EmptyState, Screen } from '../src/components/ui';
import { strings } from '../src/i18n';

export default function NotFoundScreen() {
  const router = useRouter();
  return (
    <Screen backHref="/">
      <EmptyState
        icon="compass-outline"
        title={strings.common.notFoundTitle}
        action={{ label: strings.common.goHome, onPress: () => router.dismissTo('/') }}
      />
    </Screen>
  );
}
