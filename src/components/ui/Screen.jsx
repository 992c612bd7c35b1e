/** The frame of a screen: safe areas, header, offline banner, keyboard avoidance and footer. */
import { KeyboardAvoidingView, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useAppTheme } from '../../context/ThemeContext';
import { useBottomInset } from '../../hooks/layout/useBottomInset';
import { useFocusedInputScroll } from '../../hooks/layout/useFocusedInputScroll';
import { useThemedStyles } from '../../hooks/useThemedStyles';
import { OfflineBanner } from './OfflineBanner';
import { ScreenHeader } from './ScreenHeader';

/** The `contentContainerStyle` for a list inside a Screen with `isScrollable={false}`. */
export function useScreenContentStyle({ width = 'form', isTab = false, hasFooter = false } = {}) {
  const { spacing } = useAppTheme();
  const styles = useThemedStyles(createStyles);
  const bottomInset = useBottomInset({ isTab });
  return [
    styles.column,
    styles[width],
    styles.content,
    { paddingBottom: spacing.md + (hasFooter ? spacing.lg : bottomInset) },
  ];
}

/**
 * A width is form, wide or full. `headerEnd` follows the title; `header` is fixed content below it.
 * `isTab` keeps the content and the footer clear of the tab bar.
 */
export function Screen({
  title,
  backHref,
  headerEnd,
  header,
  footer,
  width = 'form',
  footerWidth = 'form',
  isTab = false,
  isScrollable = true,
  scrollProps,
  children,
}) {
  const styles = useThemedStyles(createStyles);
  const insets = useSafeAreaInsets();
  const bottomInset = useBottomInset({ isTab });
  const contentStyle = useScreenContentStyle({ width, isTab, hasFooter: Boolean(footer) });
  const inputScrollProps = useFocusedInputScroll(useAppTheme().spacing.lg);
  return (
    <KeyboardAvoidingView
      behavior="padding"
      style={[
        styles.screen,
        { paddingTop: insets.top, paddingHorizontal: Math.max(insets.left, insets.right) },
      ]}
    >
      <View style={[styles.column, styles[width], styles.header]}>
        {Boolean(title || backHref) && (
          <ScreenHeader title={title} backHref={backHref}>
            {headerEnd}
          </ScreenHeader>
        )}
        {header}
        <OfflineBanner />
      </View>
      {isScrollable ? (
        <ScrollView
          keyboardShouldPersistTaps="handled"
          style={styles.body}
          contentContainerStyle={contentStyle}
          {...inputScrollProps}
          {...scrollProps}
        >
          {children}
        </ScrollView>
      ) : (
        <View style={styles.body}>{children}</View>
      )}
      {Boolean(footer) && (
        <View
          style={[
            styles.column,
            styles[footerWidth],
            styles.footer,
            { paddingBottom: bottomInset },
          ]}
        >
          {footer}
        </View>
      )}
    </KeyboardAvoidingView>
  );
}

const createStyles = ({ colors, maxWidths, spacing }) =>
  StyleSheet.create({
    screen: { flex: 1, backgroundColor: colors.background },
    body: { flex: 1 },
    column: { width: '100%', alignSelf: 'center', paddingHorizontal: spacing.md },
    form: { maxWidth: maxWidths.form },
    wide: { maxWidth: maxWidths.wide },
    header: { gap: spacing.sm, paddingTop: spacing.md, paddingBottom: spacing.sm },
    content: { flexGrow: 1, gap: spacing.gutter, paddingTop: spacing.xs },
    // The content scrolls under the footer's rounded top edge.
    footer: { marginTop: -spacing.lg, pointerEvents: 'box-none' },
  });
