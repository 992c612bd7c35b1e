/** The dashboard's destinations. Each `icon` has an `-outline` variant in Ionicons. */
import { strings } from '../../i18n';

export const INBOX_HREF = '/admin';

const ADMIN_SECTIONS = [
  { href: INBOX_HREF, icon: 'file-tray-full', label: strings.dashboard.inbox },
  { href: '/admin/products', icon: 'layers', label: strings.dashboard.products },
  {
    href: '/admin/categories',
    icon: 'grid',
    label: strings.dashboard.categories,
    isAdminOnly: true,
  },
  {
    href: '/admin/services',
    icon: 'construct',
    label: strings.servicePrices.title,
    isAdminOnly: true,
  },
  { href: '/admin/reports', icon: 'stats-chart', label: strings.dashboard.reports },
  { href: '/admin/team', icon: 'people', label: strings.dashboard.team, isAdminOnly: true },
  { href: '/admin/company', icon: 'settings', label: strings.dashboard.company, isAdminOnly: true },
  {
    href: '/admin/setup',
    icon: 'checkmark-circle',
    label: strings.launchSteps.screenTitle,
    isAdminOnly: true,
  },
];

export const CUSTOMER_LINKS = [
  { href: '/', icon: 'storefront', label: strings.dashboard.shop },
  { href: '/profile', icon: 'person', label: strings.tabs.profile },
];

export function getSections(role) {
  return ADMIN_SECTIONS.filter((section) => role === 'admin' || !section.isAdminOnly);
}

/** Returns the section that contains `pathname`. A request belongs to the inbox. */
export function findSection(pathname) {
  return ADMIN_SECTIONS.findLast(({ href }) => `${pathname}/`.startsWith(`${href}/`));
}
