/** Icon-only button in the variants outlined, glass, overlay and plain. `label` is its accessible name. */
import { StyleSheet, View } from 'react-native';

import { useThemedStyles } from '../../hooks/useThemedStyles';
import { strings } from '../../i18n';
import { AppIcon } from './AppIcon';
import { CountBadge } from './CountBadge';
import { PressableScale } from './PressableScale';

export function RoundButton({
  icon,
  label,
  color = 'text',
  variant = 'outlined',
  badgeCount = 0,
  onPress,
  style,
  ...pressableProps
}) {
  const styles = useThemedStyles(createStyles);
  return (
    <PressableScale
      aria-label={badgeCount ? strings.common.withCount(label, badgeCount) : label}
      onPress={() => onPress()}
      style={[styles.button, styles[variant], style]}
      {...pressableProps}
    >
      {variant === 'overlay' && <View style={styles.overlayDisc} />}
      <AppIcon name={icon} color={color} size={variant === 'overlay' ? 18 : undefined} />
      <CountBadge count={badgeCount} />
    </PressableScale>
  );
}

const createStyles = ({ colors, radii, sizes }) =>
  StyleSheet.create({
    button: {
      width: sizes.touchTarget,
      height: sizes.touchTarget,
      borderRadius: radii.round,
      alignItems: 'center',
      justifyContent: 'center',
    },
    outlined: { backgroundColor: colors.card, borderWidth: 1, borderColor: colors.border },
    glass: { backgroundColor: colors.glass },
    // Smaller than the touch target, so that it covers little of a card's image.
    overlayDisc: {
      position: 'absolute',
      width: 32,
      height: 32,
      borderRadius: radii.round,
      backgroundColor: colors.glass,
    },
  });
