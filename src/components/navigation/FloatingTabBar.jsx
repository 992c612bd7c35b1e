/** The floating glass tab bar. The active tab is a pill, and on a phone only it has a label. */
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { useAppTheme } from '../../context/ThemeContext';
import { useBottomInset } from '../../hooks/layout/useBottomInset';
import { useThemedStyles } from '../../hooks/useThemedStyles';
import { strings } from '../../i18n';
import { AppIcon, AppText, CountBadge, GlassPanel, PressableScale } from '../ui';

// A narrower window, as under a browser's zoom, has room only for the icons.
const MIN_LABEL_WINDOW_WIDTH = 320;

/** A tab is `{ name, label, icon, badgeCount }`; `icon` has an `-outline` variant in Ionicons. */
export function FloatingTabBar({ tabs, activeName, onSelect }) {
  const styles = useThemedStyles(createStyles);
  const bottomInset = useBottomInset();
  const { maxWidths } = useAppTheme();
  const { width } = useWindowDimensions();
  const hasAllLabels = width >= maxWidths.form;
  const hasActiveLabel = width >= MIN_LABEL_WINDOW_WIDTH;
  return (
    <View style={[styles.anchor, { bottom: bottomInset }]}>
      <GlassPanel role="tablist" radius="xxl" style={styles.bar}>
        {tabs.map(({ name, label, icon, badgeCount }) => {
          const isActive = name === activeName;
          return (
            <PressableScale
              key={name}
              role="tab"
              aria-label={badgeCount ? strings.common.withCount(label, badgeCount) : label}
              aria-selected={isActive}
              onPress={() => onSelect(name)}
              style={[styles.tab, isActive && styles.activeTab, !hasActiveLabel && styles.iconTab]}
            >
              <View style={!isActive && styles.iconFrame}>
                <AppIcon
                  name={isActive ? icon : `${icon}-outline`}
                  size={24}
                  color={isActive ? 'onPrimary' : 'muted'}
                />
                {!isActive && <CountBadge count={badgeCount} />}
              </View>
              {(isActive ? hasActiveLabel : hasAllLabels) && (
                <AppText
                  variant="label"
                  color={isActive ? 'onPrimary' : 'muted'}
                  numberOfLines={1}
                  maxFontSizeMultiplier={1.2}
                >
                  {label}
                </AppText>
              )}
            </PressableScale>
          );
        })}
      </GlassPanel>
    </View>
  );
}

const createStyles = ({ colors, maxWidths, radii, sizes, spacing }) =>
  StyleSheet.create({
    anchor: {
      position: 'absolute',
      start: spacing.md,
      end: spacing.md,
      alignItems: 'center',
      pointerEvents: 'box-none',
    },
    bar: {
      width: '100%',
      maxWidth: maxWidths.form - 2 * spacing.md,
      height: sizes.tabBar,
      flexDirection: 'row',
      alignItems: 'center',
      paddingHorizontal: spacing.sm,
    },
    tab: {
      flexGrow: 1,
      minWidth: sizes.touchTarget,
      height: sizes.control,
      flexDirection: 'row',
      alignItems: 'center',
      justifyContent: 'center',
      borderRadius: radii.round,
    },
    activeTab: { gap: spacing.sm, paddingHorizontal: spacing.sm, backgroundColor: colors.primary },
    iconTab: { flexBasis: 0, minWidth: 0 },
    iconFrame: { padding: spacing.sm },
  });
