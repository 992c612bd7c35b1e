/** The dashboard's navigation on a wide screen. */
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useAccount } from '../../context/AccountContext';
import { useThemedStyles } from '../../hooks/useThemedStyles';
import { strings } from '../../i18n';
import { AppIcon, AppText, Column, CountBadge, PressableScale } from '../ui';
import { CUSTOMER_LINKS, findSection, getSections, INBOX_HREF } from './adminSections';

function RailItem({ icon, label, isActive, badgeCount, onPress }) {
  const styles = useThemedStyles(createStyles);
  const color = isActive ? 'primary' : 'muted';
  return (
    <PressableScale
      aria-label={badgeCount ? strings.common.withCount(label, badgeCount) : label}
      aria-current={isActive ? 'page' : undefined}
      onPress={onPress}
      style={[styles.item, isActive && styles.activeItem]}
    >
      <AppIcon name={`${icon}-outline`} color={color} />
      <Column isFlexible>
        <AppText variant={isActive ? 'strong' : 'body'} color={color}>
          {label}
        </AppText>
      </Column>
      <CountBadge count={badgeCount} style={styles.badge} />
    </PressableScale>
  );
}

export function SideRail({ pathname, inboxBadgeCount, onSelect }) {
  const styles = useThemedStyles(createStyles);
  const insets = useSafeAreaInsets();
  const { role } = useAccount();

  const renderItem = ({ href, icon, label }) => (
    <RailItem
      key={href}
      icon={icon}
      label={label}
      isActive={href === findSection(pathname)?.href}
      badgeCount={href === INBOX_HREF ? inboxBadgeCount : 0}
      onPress={() => onSelect(href)}
    />
  );

  return (
    <View
      role="navigation"
      aria-label={strings.common.dashboard}
      style={[styles.rail, { paddingTop: insets.top, paddingBottom: insets.bottom }]}
    >
      <ScrollView contentContainerStyle={styles.content}>
        <AppText variant="display" color="primary" style={styles.brand}>
          {strings.common.appName}
        </AppText>
        {getSections(role).map(renderItem)}
        <View style={styles.footer}>{CUSTOMER_LINKS.map(renderItem)}</View>
      </ScrollView>
    </View>
  );
}

const createStyles = ({ colors, radii, sizes, spacing }) =>
  StyleSheet.create({
    rail: {
      width: sizes.sideRail,
      borderEndWidth: 1,
      borderColor: colors.border,
      backgroundColor: colors.card,
    },
    content: { flexGrow: 1, gap: spacing.xs, padding: spacing.gutter },
    brand: { paddingHorizontal: spacing.gutter, paddingTop: spacing.xs, paddingBottom: spacing.sm },
    item: {
      minHeight: sizes.control,
      flexDirection: 'row',
      alignItems: 'center',
      gap: spacing.gutter,
      paddingHorizontal: spacing.gutter,
      borderRadius: radii.md,
    },
    activeItem: { backgroundColor: colors.tint },
    badge: { position: 'relative', top: 0, end: 0 },
    footer: { flexGrow: 1, justifyContent: 'flex-end', gap: spacing.xs },
  });
