/** A color filter option, shown as a piece of a stone of that color. */
import { StyleSheet, View } from 'react-native';

import { useThemedStyles } from '../../hooks/useThemedStyles';
import { AppIcon, AppText, PressableScale } from '../ui';
import { StoneImage } from './StoneImage';

export function ColorSwatch({ label, imageKey, isSelected, ...pressableProps }) {
  const styles = useThemedStyles(createStyles);
  return (
    <PressableScale
      role="checkbox"
      aria-label={label}
      aria-checked={isSelected}
      style={styles.swatch}
      {...pressableProps}
    >
      <View style={[styles.ring, isSelected && styles.selectedRing]}>
        <StoneImage imageKey={imageKey} size={44} style={styles.image} />
        {isSelected && (
          <View style={styles.checkmark}>
            <AppIcon name="checkmark" size={14} color="onPrimary" />
          </View>
        )}
      </View>
      <AppText variant="micro" color={isSelected ? 'primary' : 'muted'} align="center">
        {label}
      </AppText>
    </PressableScale>
  );
}

const createStyles = ({ colors, radii, spacing }) =>
  StyleSheet.create({
    swatch: {
      minWidth: 58,
      alignItems: 'center',
      paddingVertical: spacing.xs,
      borderRadius: radii.sm,
    },
    ring: {
      padding: 2,
      borderWidth: 2,
      borderRadius: radii.round,
      borderColor: colors.transparent,
    },
    selectedRing: { borderColor: colors.primary },
    image: { borderRadius: radii.round, borderWidth: 1, borderColor: colors.border },
    checkmark: {
      position: 'absolute',
      bottom: -2,
      end: -2,
      padding: 2,
      borderRadius: radii.round,
      backgroundColor: colors.primary,
    },
  });
