/** The dashboard's frame: its stack of guarded screens, and the side rail or the tab bar. */
import { Stack, usePathname, useRouter } from 'expo-router';
import { useEffect } from 'react';
import { StyleSheet, View } from 'react-native';

import { AdminGuard } from '../../components/admin/AdminGuard';
import { findSection, INBOX_HREF } from '../../components/admin/adminSections';
import { AdminTabBar } from '../../components/admin/AdminTabBar';
import { FocusAnchor } from '../../components/admin/FocusAnchor';
import { Inbox } from '../../components/admin/inbox/Inbox';
import { SideRail } from '../../components/admin/SideRail';
import { Column, Row } from '../../components/ui';
import { useAccount } from '../../context/AccountContext';
import { useUnreadCount } from '../../context/NotificationsContext';
import { RequestSessionProvider } from '../../context/RequestSessionContext';
import { useServices } from '../../context/ServicesContext';
import { useInboxCriteriaStore } from '../../hooks/dashboard/useInbox';
import { useIsWideLayout } from '../../hooks/layout/useIsWideLayout';
import { usePushPermissionPrompt } from '../../hooks/notifications/usePushPermissionPrompt';
import { useThemedStyles } from '../../hooks/useThemedStyles';
import { strings } from '../../i18n';
import { setTabTitleCount } from '../../services/tabTitle';
import { retryWithBackoff } from '../../utils/retryWithBackoff';

const INBOX_PATH_PATTERN = /^\/admin(?:\/requests\/([^/]+))?$/;

// Guarding each screen keeps the stack mounted, so the URL survives a role change.
const renderGuardedScreen = ({ route, children }) => (
  <AdminGuard route={route}>{children}</AdminGuard>
);

export function DashboardLayout() {
  const router = useRouter();
  const pathname = usePathname();
  const isWide = useIsWideLayout();
  const { migrationApi } = useServices();
  const { isStaff } = useAccount();
  const unreadCount = useUnreadCount();
  const styles = useThemedStyles(createStyles);
  const criteriaStore = useInboxCriteriaStore();
  const inboxMatch = INBOX_PATH_PATTERN.exec(pathname);

  usePushPermissionPrompt(isStaff);

  useEffect(
    () => (isStaff ? retryWithBackoff(migrationApi.migrateStoredData) : undefined),
    [isStaff, migrationApi],
  );

  useEffect(() => {
    if (isStaff) setTabTitleCount(unreadCount);
    return () => setTabTitleCount(0);
  }, [isStaff, unreadCount]);

  // The inbox stays at the bottom of the stack, and the other sections replace each other.
  function openSection(href) {
    if (href === pathname) return;
    if (pathname === INBOX_HREF && findSection(href)) router.push(href);
    else router.dismissTo(href);
  }

  const navigationProps = { pathname, inboxBadgeCount: unreadCount, onSelect: openSection };
  return (
    <Row gap="none" align="stretch" isFlexible>
      {isStaff && isWide && <SideRail {...navigationProps} />}
      <View style={styles.panes}>
        <Column role="main" isFlexible>
          <FocusAnchor key={pathname} />
          <RequestSessionProvider>
            <Stack screenOptions={{ headerShown: false }} screenLayout={renderGuardedScreen} />
          </RequestSessionProvider>
          {isStaff && !isWide && <AdminTabBar {...navigationProps} />}
        </Column>
        {isStaff && isWide && inboxMatch && (
          <View role="region" aria-label={strings.dashboard.inbox} style={styles.inboxPane}>
            <Inbox criteriaStore={criteriaStore} selectedId={inboxMatch[1]} />
          </View>
        )}
      </View>
    </Row>
  );
}

const createStyles = ({ colors, sizes }) =>
  StyleSheet.create({
    // The inbox loads more rows as Tab moves through it, so it is last in the focus order.
    panes: { flex: 1, flexDirection: 'row-reverse' },
    inboxPane: { width: sizes.inboxPane, borderEndWidth: 1, borderColor: colors.border },
  });
