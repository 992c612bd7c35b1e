/** The destinations that do not fit in the phone's tab bar. */
import { useRouter } from 'expo-router';

import { IdentityCard } from '../../components/account/IdentityCard';
import { CUSTOMER_LINKS, getSections } from '../../components/admin/adminSections';
import { Card, MenuRow, Screen } from '../../components/ui';
import { useAccount } from '../../context/AccountContext';
import { useIsWideLayout } from '../../hooks/layout/useIsWideLayout';
import { strings } from '../../i18n';

function LinkList({ links, onSelect }) {
  if (links.length === 0) return null;
  return (
    <Card isDivided>
      {links.map(({ href, icon, label }) => (
        <MenuRow key={href} icon={`${icon}-outline`} label={label} onPress={() => onSelect(href)} />
      ))}
    </Card>
  );
}

export function AdminMoreScreen() {
  const router = useRouter();
  const { role } = useAccount();
  const isWide = useIsWideLayout();
  return (
    <Screen title={strings.dashboard.more} isTab={!isWide}>
      <IdentityCard />
      <LinkList
        links={getSections(role).filter((section) => section.isAdminOnly)}
        onSelect={router.push}
      />
      <LinkList links={CUSTOMER_LINKS} onSelect={router.dismissTo} />
    </Screen>
  );
}
