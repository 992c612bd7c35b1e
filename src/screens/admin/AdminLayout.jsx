/** The dashboard's frame: its stack of guarded screens, and the side rail or the tab bar. */
import { Stack, usePathname, useRouter } from 'expo-router';

import { AdminGuard } from '../../components/admin/AdminGuard';
import { findSection, INBOX_HREF } from '../../components/admin/adminSections';
import { AdminTabBar } from '../../components/admin/AdminTabBar';
import { SideRail } from '../../components/admin/SideRail';
import { Column, Row } from '../../components/ui';
import { useAccount } from '../../context/AccountContext';
import { useIsWideLayout } from '../../hooks/useIsWideLayout';

// Guarding each screen keeps the stack mounted, so the URL survives a role change.
const renderGuardedScreen = ({ route, children }) => (
  <AdminGuard route={route}>{children}</AdminGuard>
);

export function AdminLayout() {
  const router = useRouter();
  const pathname = usePathname();
  const isWide = useIsWideLayout();
  const { isStaff } = useAccount();
  const activeHref = findSection(pathname)?.href;

  // The inbox stays at the bottom of the stack, and the other sections replace each other.
  function openSection(href) {
    if (href === pathname) return;
    if (pathname === INBOX_HREF && findSection(href)) router.push(href);
    else router.dismissTo(href);
  }

  return (
    <Row gap="none" align="stretch" isFlexible>
      {isStaff && isWide && <SideRail activeHref={activeHref} onSelect={openSection} />}
      <Column isFlexible>
        <Stack screenOptions={{ headerShown: false }} screenLayout={renderGuardedScreen} />
        {isStaff && !isWide && <AdminTabBar pathname={pathname} onSelect={openSection} />}
      </Column>
    </Row>
  );
}
