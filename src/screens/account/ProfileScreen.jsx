/** The account tab. A guest has the preferences and the company's pages too. */
import { useRouter } from 'expo-router';

import { EmailVerificationNotice } from '../../components/account/EmailVerificationNotice';
import { IdentityCard } from '../../components/account/IdentityCard';
import { PushPermissionNotice } from '../../components/account/PushPermissionNotice';
import { SessionCard } from '../../components/account/SessionCard';
import { SettingsCard } from '../../components/account/SettingsCard';
import {
  AppButton,
  Card,
  CountBadge,
  MenuRow,
  Notice,
  Screen,
  SectionHeader,
} from '../../components/ui';
import { useAccount } from '../../context/AccountContext';
import { useUnreadCount } from '../../context/NotificationsContext';
import { strings } from '../../i18n';

const INLINE_BADGE_STYLE = { position: 'relative', top: 0 };

export function ProfileScreen() {
  const router = useRouter();
  const { user, profile, isStaff, isProfileLoading } = useAccount();
  const unreadCount = useUnreadCount();
  const isAccountLoaded = Boolean(user) && !isProfileLoading;
  const createNavigationHandler = (path) => () => router.navigate(path);

  return (
    <Screen isTab title={strings.tabs.profile}>
      <IdentityCard />
      {isAccountLoaded && !isStaff && !profile?.phone && (
        <Notice
          tone="warning"
          message={strings.account.profileMissing}
          action={{
            label: strings.account.finishRegistration,
            onPress: createNavigationHandler('/account/edit'),
          }}
        />
      )}
      {isAccountLoaded && !user.emailVerified && <EmailVerificationNotice />}
      {isStaff && (
        <AppButton
          icon="briefcase-outline"
          label={strings.common.dashboard}
          onPress={createNavigationHandler('/admin')}
        />
      )}
      <Card isDivided>
        {user && (
          <MenuRow
            icon="file-tray-outline"
            label={strings.notifications.title}
            onPress={createNavigationHandler('/notifications')}
          >
            <CountBadge count={unreadCount} style={INLINE_BADGE_STYLE} />
          </MenuRow>
        )}
        <MenuRow
          icon="heart-outline"
          label={strings.favorites.title}
          onPress={createNavigationHandler('/favorites')}
        />
      </Card>
      <SectionHeader title={strings.profile.settings} />
      <PushPermissionNotice />
      <SettingsCard />
      <SectionHeader title={strings.profile.help} />
      <Card isDivided>
        <MenuRow
          icon="chatbubbles-outline"
          label={strings.contact.title}
          onPress={createNavigationHandler('/contact')}
        />
        <MenuRow
          icon="shield-checkmark-outline"
          label={strings.legal.privacy.title}
          onPress={createNavigationHandler('/privacy')}
        />
        <MenuRow
          icon="document-text-outline"
          label={strings.legal.terms.title}
          onPress={createNavigationHandler('/terms')}
        />
      </Card>
      {user && <SessionCard />}
    </Screen>
  );
}
