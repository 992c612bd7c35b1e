/** Renders a dashboard screen only for a role that may open it. */
import { Redirect, useRouter } from 'expo-router';

import { useAccount } from '../../context/AccountContext';
import { strings } from '../../i18n';
import { AsyncContent, EmptyState, Screen } from '../ui';
import { findSection, INBOX_HREF } from './adminSections';

function getRoutePath({ name, params }) {
  return `${INBOX_HREF}/${name}`
    .replace(/\/index$/, '')
    .replace('[id]', encodeURIComponent(params?.id));
}

export function AdminGuard({ route, children }) {
  const router = useRouter();
  const { user, role, isStaff, isProfileLoading, profileResource } = useAccount();
  const path = getRoutePath(route);

  if (isProfileLoading) {
    return (
      <Screen title={strings.common.dashboard} backHref="/">
        <AsyncContent resource={{ ...profileResource, isLoading: true }} />
      </Screen>
    );
  }
  if (!user)
    return <Redirect href={{ pathname: '/account/sign-in', params: { returnTo: path } }} />;
  if (role === 'admin' || (isStaff && !findSection(path).isAdminOnly)) return children;
  return (
    <Screen>
      <EmptyState
        icon="lock-closed-outline"
        title={strings.dashboard.accessDenied}
        hint={isStaff ? strings.dashboard.adminOnly : strings.dashboard.staffOnly}
        action={{
          label: isStaff ? strings.dashboard.backToInbox : strings.common.goHome,
          onPress: () => router.dismissTo(isStaff ? INBOX_HREF : '/'),
        }}
      />
    </Screen>
  );
}
