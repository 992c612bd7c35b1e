/** Selectable pill, and the horizontally scrolling row that holds several. */
import { ScrollView, StyleSheet, View } from 'react-native';

import { useThemedStyles } from '../../hooks/useThemedStyles';
import { AppIcon } from './AppIcon';
import { AppText } from './AppText';
import { PressableScale } from './PressableScale';

/** `role` is radio or checkbox for a choice, and button for an action. */
export function Chip({
  label,
  icon,
  endIcon,
  role = 'button',
  isSelected = false,
  onPress,
  ...pressableProps
}) {
  const styles = useThemedStyles(createStyles);
  const color = isSelected ? 'onPrimary' : 'text';
  return (
    <PressableScale
      role={role}
      aria-label={label}
      aria-checked={role === 'button' ? undefined : isSelected}
      onPress={() => onPress()}
      style={styles.touchTarget}
      {...pressableProps}
    >
      <View style={[styles.chip, isSelected && styles.selected]}>
        {icon && <AppIcon name={icon} size={16} color={color} />}
        <AppText variant="caption" color={color} numberOfLines={1} style={styles.label}>
          {label}
        </AppText>
        {endIcon && <AppIcon name={endIcon} size={16} color={color} />}
      </View>
    </PressableScale>
  );
}

/** Scrolls to the screen's edges from inside content that has the standard padding. */
export function ChipRow({ children, ...scrollProps }) {
  const styles = useThemedStyles(createStyles);
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.row}
      contentContainerStyle={styles.rowContent}
      {...scrollProps}
    >
      {children}
    </ScrollView>
  );
}

const createStyles = ({ colors, radii, sizes, spacing }) =>
  StyleSheet.create({
    touchTarget: {
      minHeight: sizes.touchTarget,
      maxWidth: '100%',
      justifyContent: 'center',
      borderRadius: radii.round,
    },
    chip: {
      minHeight: 36,
      flexDirection: 'row',
      alignItems: 'center',
      gap: spacing.xs,
      paddingHorizontal: spacing.md,
      borderRadius: radii.round,
      borderWidth: 1,
      borderColor: colors.border,
      backgroundColor: colors.card,
    },
    selected: { backgroundColor: colors.primary, borderColor: colors.primary },
    label: { flexShrink: 1 },
    row: { flexGrow: 0, flexShrink: 0, marginHorizontal: -spacing.md },
    rowContent: {
      flexGrow: 1,
      gap: spacing.sm,
      paddingHorizontal: spacing.md,
      alignItems: 'center',
    },
  });
