/**
 * A bottom sheet that is open while mounted. Its Modal covers the tab bar, traps focus, and
 * receives Android's back button and the Escape key before the navigator does.
 */
import BottomSheet, { BottomSheetFooter, BottomSheetScrollView } from '@gorhom/bottom-sheet';
import { createContext, useContext, useRef, useState } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { Easing } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useAppTheme } from '../../context/ThemeContext';
import { useBottomInset } from '../../hooks/layout/useBottomInset';
import { useFocusedInputScroll } from '../../hooks/layout/useFocusedInputScroll';
import { useUnloadGuard } from '../../hooks/navigation/useUnloadGuard';
import { useThemedStyles } from '../../hooks/useThemedStyles';
import { strings } from '../../i18n';
import { AppModal, Caption, Column, Heading, RoundButton, Row, useConfirmation } from '../ui';
import { DismissArea } from '../ui/DismissArea';
import { TextInputContext } from '../ui/TextField';
import { sheetInput } from './sheetInput';

const ANIMATION_CONFIG = { duration: 220, easing: Easing.out(Easing.cubic) };

// The library remounts a handle or footer whose component changes, so their content is context.
const SheetPartsContext = createContext(null);

function SheetHandle() {
  return useContext(SheetPartsContext).header;
}

function SheetFooter(footerProps) {
  return (
    <BottomSheetFooter {...footerProps}>{useContext(SheetPartsContext).footer}</BottomSheetFooter>
  );
}

function SheetBackground({ style }) {
  const styles = useThemedStyles(createStyles);
  return <View style={[style, styles.background]} />;
}

/** `footer` stays visible above the keyboard. With `isDirty`, closing asks first. */
export function Sheet({
  title,
  subtitle,
  headerStart,
  headerEnd,
  footer,
  isDirty = false,
  onClose,
  children,
}) {
  const { sizes, spacing } = useAppTheme();
  const styles = useThemedStyles(createStyles);
  const topInset = useSafeAreaInsets().top + spacing.lg;
  const bottomInset = useBottomInset();
  const sheetRef = useRef(null);
  const isOpenRef = useRef(false);
  // Starts at the height for one button, because a change restarts the opening animation.
  const [footerHeight, setFooterHeight] = useState(
    spacing.sm + (footer ? sizes.control : 0) + bottomInset,
  );
  const inputScrollProps = useFocusedInputScroll(footerHeight);
  const { confirmDiscard, confirmationDialog } = useConfirmation();
  useUnloadGuard(isDirty);

  async function requestClose() {
    if (isDirty && !(await confirmDiscard())) return;
    // The library ignores close() until it has measured and opened the sheet.
    if (isOpenRef.current) sheetRef.current?.close();
    else onClose();
  }

  const parts = {
    header: (
      <View style={styles.header}>
        <View style={styles.handleIndicator} />
        <Row gap="gutter">
          {headerStart}
          <Column isFlexible>
            <Heading numberOfLines={2}>{title}</Heading>
            <Caption>{subtitle}</Caption>
          </Column>
          {headerEnd}
          <RoundButton
            variant="plain"
            icon="close"
            color="muted"
            label={strings.common.close}
            onPress={requestClose}
          />
        </Row>
      </View>
    ),
    footer: (
      <View
        style={[styles.footer, { paddingBottom: bottomInset }]}
        onLayout={(event) => setFooterHeight(event.nativeEvent.layout.height)}
      >
        {footer}
      </View>
    ),
  };

  return (
    <AppModal aria-label={title} onRequestClose={requestClose}>
      <GestureHandlerRootView style={styles.root}>
        <DismissArea onDismiss={requestClose} style={[StyleSheet.absoluteFill, styles.backdrop]} />
        <View dir="rtl" style={styles.frame}>
          <SheetPartsContext value={parts}>
            <BottomSheet
              ref={sheetRef}
              accessible={false}
              accessibilityRole="none"
              accessibilityLabel={null}
              topInset={topInset}
              animationConfigs={ANIMATION_CONFIG}
              enablePanDownToClose={!isDirty}
              // In a browser, dragging over the content scrolls it or selects text.
              enableContentPanningGesture={Platform.OS !== 'web'}
              // Padding for overdrag would let a browser scroll the header away to reveal a control.
              overDragResistanceFactor={0}
              keyboardBlurBehavior="restore"
              backgroundComponent={SheetBackground}
              handleComponent={SheetHandle}
              footerComponent={SheetFooter}
              onChange={(index) => {
                isOpenRef.current = index >= 0;
              }}
              onClose={onClose}
            >
              <BottomSheetScrollView keyboardShouldPersistTaps="handled" {...inputScrollProps}>
                <View style={[styles.content, { paddingBottom: footerHeight + spacing.sm }]}>
                  <TextInputContext value={sheetInput}>{children}</TextInputContext>
                </View>
              </BottomSheetScrollView>
            </BottomSheet>
          </SheetPartsContext>
        </View>
      </GestureHandlerRootView>
      {confirmationDialog}
    </AppModal>
  );
}

const createStyles = ({ colors, maxWidths, radii, spacing }) =>
  StyleSheet.create({
    root: { flex: 1 },
    backdrop: { backgroundColor: colors.backdrop },
    frame: {
      flex: 1,
      width: '100%',
      maxWidth: maxWidths.sheet,
      alignSelf: 'center',
      pointerEvents: 'box-none',
    },
    background: {
      backgroundColor: colors.background,
      borderWidth: 1,
      borderBottomWidth: 0,
      borderColor: colors.border,
      borderTopStartRadius: radii.xl,
      borderTopEndRadius: radii.xl,
    },
    header: { gap: spacing.sm, paddingHorizontal: spacing.md, paddingVertical: spacing.sm },
    handleIndicator: {
      width: 40,
      height: 4,
      alignSelf: 'center',
      borderRadius: radii.round,
      backgroundColor: colors.fieldBorder,
    },
    content: { gap: spacing.gutter, paddingHorizontal: spacing.md, paddingTop: spacing.xs },
    footer: {
      // The margin leaves the background's border visible.
      marginHorizontal: 1,
      gap: spacing.sm,
      paddingHorizontal: spacing.md,
      paddingTop: spacing.sm,
      backgroundColor: colors.background,
    },
  });
