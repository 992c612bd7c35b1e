/** A controlled, labelled checkbox. */
import { Platform, StyleSheet } from 'react-native';
import BouncyCheckbox from 'react-native-bouncy-checkbox';

import { useAppTheme } from '../../context/ThemeContext';
import { useReducedMotion } from '../../hooks/useReducedMotion';
import { useThemedStyles } from '../../hooks/useThemedStyles';
import { AppIcon, AppText, PressableScale } from '../ui';

// The library's press handlers animate with the native driver, which logs a warning in a browser.
function CheckboxPressable({
  onToggle,
  onPress,
  onPressIn,
  onPressOut,
  onLongPress,
  ...pressableProps
}) {
  const handlers =
    Platform.OS === 'web' ? { onPress: onToggle } : { onPress, onPressIn, onPressOut };
  return <PressableScale {...handlers} {...pressableProps} />;
}

export function Checkbox({
  label,
  accessibleName = label,
  isChecked,
  isCompact = false,
  onChange,
  style,
}) {
  const { colors } = useAppTheme();
  const styles = useThemedStyles(createStyles);
  const isMotionReduced = useReducedMotion();
  const toggleChecked = () => onChange(!isChecked);
  return (
    <BouncyCheckbox
      role="checkbox"
      aria-label={accessibleName}
      aria-checked={isChecked}
      useBuiltInState={false}
      isChecked={isChecked}
      TouchableComponent={CheckboxPressable}
      onPress={toggleChecked}
      onToggle={toggleChecked}
      size={isCompact ? 18 : 22}
      bounceEffectIn={isMotionReduced ? 1 : undefined}
      fillColor={colors.primary}
      iconComponent={
        <AppIcon name="checkmark" size={14} color={isChecked ? 'onPrimary' : 'transparent'} />
      }
      iconStyle={styles.box}
      innerIconStyle={styles.box}
      textComponent={
        <AppText
          variant={isCompact ? 'caption' : 'body'}
          color={isCompact ? 'muted' : 'text'}
          style={styles.label}
        >
          {label}
        </AppText>
      }
      style={[styles.container, style]}
    />
  );
}

const createStyles = ({ radii, sizes, spacing }) =>
  StyleSheet.create({
    container: { minHeight: sizes.touchTarget, minWidth: sizes.touchTarget, gap: spacing.sm },
    box: { borderRadius: radii.xs },
    label: { flexShrink: 1 },
  });
