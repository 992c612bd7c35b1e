/** Asks a guest to sign in or register, and then to return to `returnTo`. */
import { useRouter } from 'expo-router';

import { strings } from '../../i18n';
import { AppButton, EmptyState } from '../ui';

export function SignInInvitation({ returnTo, ...emptyStateProps }) {
  const router = useRouter();
  const openRoute = (pathname) => router.navigate({ pathname, params: { returnTo } });
  return (
    <EmptyState
      action={{ label: strings.common.signIn, onPress: () => openRoute('/account/sign-in') }}
      {...emptyStateProps}
    >
      <AppButton
        variant="text"
        label={strings.common.register}
        onPress={() => openRoute('/account/register')}
      />
    </EmptyState>
  );
}
