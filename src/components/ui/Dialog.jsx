/** A centered card over a backdrop. Open while mounted. */
import { StyleSheet, View } from 'react-native';

import { useThemedStyles } from '../../hooks/useThemedStyles';
import { AppModal } from './AppModal';
import { Card } from './Card';

export function Dialog({ label, onRequestClose, children }) {
  const styles = useThemedStyles(createStyles);
  return (
    <AppModal aria-label={label} onRequestClose={onRequestClose}>
      <View dir="rtl" style={styles.backdrop}>
        <Card style={styles.dialog}>{children}</Card>
      </View>
    </AppModal>
  );
}

const createStyles = ({ colors, maxWidths, radii, spacing }) =>
  StyleSheet.create({
    backdrop: {
      flex: 1,
      alignItems: 'center',
      justifyContent: 'center',
      padding: spacing.md,
      backgroundColor: colors.backdrop,
    },
    dialog: {
      width: '100%',
      maxWidth: maxWidths.dialog,
      padding: spacing.lg,
      borderRadius: radii.xl,
    },
  });
