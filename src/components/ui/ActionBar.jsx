/** The floating bar that holds a screen's main action. Pass it as a Screen's `footer`. */
import { StyleSheet } from 'react-native';

import { useThemedStyles } from '../../hooks/useThemedStyles';
import { GlassPanel } from './GlassPanel';

export function ActionBar({ children }) {
  const styles = useThemedStyles(createStyles);
  return <GlassPanel style={styles.bar}>{children}</GlassPanel>;
}

const createStyles = ({ spacing }) =>
  StyleSheet.create({ bar: { padding: spacing.sm, gap: spacing.sm } });
