/** Renders `children` for a signed-in user, and for a guest a screen that invites signing in. */
import { usePathname } from 'expo-router';

import { useAccount } from '../../context/AccountContext';
import { strings } from '../../i18n';
import { AsyncContent, Screen } from '../ui';
import { SignInInvitation } from './SignInInvitation';

export function AccountGate({ title, children }) {
  const pathname = usePathname();
  const { profileResource } = useAccount();
  if (profileResource.data !== undefined) return children;
  return (
    <Screen title={title} backHref="/profile">
      <AsyncContent resource={profileResource}>
        {() => (
          <SignInInvitation
            icon="person-outline"
            title={strings.account.signInRequired}
            returnTo={pathname}
          />
        )}
      </AsyncContent>
    </Screen>
  );
}
