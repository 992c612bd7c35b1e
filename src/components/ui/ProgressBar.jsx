/** A determinate progress indicator for `fraction` in [0, 1]. */
import { StyleSheet, View } from 'react-native';

import { useThemedStyles } from '../../hooks/useThemedStyles';

export function ProgressBar({ fraction, label }) {
  const styles = useThemedStyles(createStyles);
  const percent = Math.round(fraction * 100);
  return (
    <View
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={styles.track}
    >
      <View style={[styles.fill, { width: `${percent}%` }]} />
    </View>
  );
}

const createStyles = ({ colors, radii, spacing }) =>
  StyleSheet.create({
    track: {
      height: spacing.sm,
      borderRadius: radii.round,
      overflow: 'hidden',
      backgroundColor: colors.tint,
    },
    fill: { flex: 1, borderRadius: radii.round, backgroundColor: colors.primary },
  });
