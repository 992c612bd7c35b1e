/** A controlled, labelled checkbox. */
import { StyleSheet } from 'react-native';
import BouncyCheckbox from 'react-native-bouncy-checkbox';

import { useAppTheme } from '../../context/ThemeContext';
import { useReducedMotion } from '../../hooks/useReducedMotion';
import { useThemedStyles } from '../../hooks/useThemedStyles';
import { AppIcon, AppText } from '../ui';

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
  return (
    <BouncyCheckbox
      role="checkbox"
      aria-label={accessibleName}
      aria-checked={isChecked}
      useBuiltInState={false}
      isChecked={isChecked}
      onPress={() => onChange(!isChecked)}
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
