/** The dashboard's navigation on a phone. It is shown only on the section roots. */
import { strings } from '../../i18n';
import { FloatingTabBar } from '../navigation/FloatingTabBar';
import { getSections, INBOX_HREF } from './adminSections';

const TAB_SECTIONS = [
  ...getSections('staff'),
  { href: '/admin/more', icon: 'ellipsis-horizontal-circle', label: strings.dashboard.more },
];

export function AdminTabBar({ pathname, inboxBadgeCount, onSelect }) {
  if (!TAB_SECTIONS.some(({ href }) => href === pathname)) return null;
  const tabs = TAB_SECTIONS.map(({ href, icon, label }) => ({
    name: href,
    icon,
    label,
    badgeCount: href === INBOX_HREF ? inboxBadgeCount : 0,
  }));
  return <FloatingTabBar tabs={tabs} activeName={pathname} onSelect={onSelect} />;
}
