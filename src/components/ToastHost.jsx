/** Shows the current toast at the top, clear of the content and the main action. */
import { useEffect, useId, useState } from 'react';
import { Animated, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useToast } from '../context/ToastContext';
import { useThemedStyles } from '../hooks/useThemedStyles';
import { useStoreSelector } from '../state/useStoreSelector';
import { animationDriver } from '../theme/motion';
import { DismissArea } from './ui/DismissArea';
import { Notice } from './ui/Notice';

const SHORT_DURATION_MS = 3000;
const LONG_DURATION_MS = 6000;

/** The topmost Modal that has been open since the toast was raised, or undefined for the root. */
const findHostModalId = ({ toast, modalIds }) =>
  toast?.modalIds.findLast((id) => modalIds.includes(id));

export function ToastHost({ modalId }) {
  const styles = useThemedStyles(createStyles);
  const { top } = useSafeAreaInsets();
  const { store, hideToast } = useToast();
  const toast = useStoreSelector(store, (state) =>
    findHostModalId(state) === modalId ? state.toast : null,
  );
  const [opacity] = useState(() => new Animated.Value(0));

  useEffect(() => {
    if (!toast) return undefined;
    opacity.setValue(0);
    Animated.timing(opacity, { toValue: 1, duration: 160, ...animationDriver }).start();
    const timer = setTimeout(
      hideToast,
      toast.action || toast.tone === 'error' ? LONG_DURATION_MS : SHORT_DURATION_MS,
    );
    return () => clearTimeout(timer);
  }, [hideToast, opacity, toast]);

  if (!toast) return null;
  const action = toast.action && {
    label: toast.action.label,
    onPress() {
      hideToast();
      toast.action.onPress();
    },
  };
  return (
    <Animated.View
      style={[styles.anchor, action ? styles.interactive : styles.passive, { top, opacity }]}
    >
      <DismissArea onDismiss={hideToast} style={styles.frame}>
        <Notice
          isAlert
          tone={toast.tone}
          message={toast.message}
          action={action}
          style={styles.toast}
        />
      </DismissArea>
    </Animated.View>
  );
}

/** A Modal covers the root's toast, so it shows those that are raised while it is open. */
export function ModalToastHost() {
  const modalId = useId();
  const { registerModal } = useToast();
  useEffect(() => registerModal(modalId), [modalId, registerModal]);
  return <ToastHost modalId={modalId} />;
}

const createStyles = ({ colors, maxWidths, shadows, sizes, spacing }) =>
  StyleSheet.create({
    anchor: {
      position: 'absolute',
      start: spacing.md,
      end: spacing.md,
      marginTop: spacing.md,
      alignItems: 'center',
    },
    interactive: { pointerEvents: 'box-none' },
    passive: { pointerEvents: 'none' },
    frame: { width: '100%', maxWidth: maxWidths.dialog },
    toast: {
      minHeight: sizes.control,
      borderWidth: 1,
      borderColor: colors.border,
      boxShadow: shadows.floating,
    },
  });
