/** Floats bars over the bottom of content that scrolls beneath them. */
import { StyleSheet, View } from 'react-native';

import { useBottomInset } from '../../hooks/layout/useBottomInset';
import { useThemedStyles } from '../../hooks/useThemedStyles';

export function FloatingFooter({ isTab = false, ...viewProps }) {
  const styles = useThemedStyles(createStyles);
  const bottomInset = useBottomInset({ isTab });
  return <View style={[styles.footer, { paddingBottom: bottomInset }]} {...viewProps} />;
}

const createStyles = ({ maxWidths, spacing }) =>
  StyleSheet.create({
    footer: {
      position: 'absolute',
      bottom: 0,
      width: '100%',
      maxWidth: maxWidths.form,
      alignSelf: 'center',
      gap: spacing.sm,
      paddingHorizontal: spacing.md,
      pointerEvents: 'box-none',
    },
  });
