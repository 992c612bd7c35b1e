/** Button in the variants primary, secondary, text, danger and onImage. */
import { LinearGradient } from 'expo-linear-gradient';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { useAppTheme } from '../../context/ThemeContext';
import { useThemedStyles } from '../../hooks/useThemedStyles';
import { strings } from '../../i18n';
import { AppIcon } from './AppIcon';
import { AppText } from './AppText';
import { PressableScale } from './PressableScale';

const CONTENT_COLORS = {
  primary: 'onPrimary',
  secondary: 'primary',
  text: 'primary',
  danger: 'error',
  onImage: 'imageBackdrop',
};

export function AppButton({
  label,
  icon,
  variant = 'primary',
  isCompact = false,
  isLoading = false,
  onPress,
  style,
  ...pressableProps
}) {
  const { colors } = useAppTheme();
  const styles = useThemedStyles(createStyles);
  const contentColor = CONTENT_COLORS[variant];
  return (
    <PressableScale
      aria-label={label}
      aria-busy={isLoading}
      onPress={isLoading ? undefined : () => onPress()}
      style={[styles.button, isCompact && styles.compact, styles[variant], style]}
      {...pressableProps}
    >
      {variant === 'primary' && (
        <LinearGradient
          colors={[colors.primaryGradientEnd, colors.primary]}
          start={[0, 0]}
          end={[1, 0]}
          style={styles.gradient}
        />
      )}
      <View style={styles.content}>
        {isLoading && (
          <ActivityIndicator color={colors[contentColor]} aria-label={strings.common.loading} />
        )}
        {icon && !isLoading && (
          <AppIcon name={icon} size={isCompact ? 18 : 20} color={contentColor} />
        )}
        <AppText
          variant={isCompact ? 'label' : 'strong'}
          color={contentColor}
          align="center"
          style={styles.label}
        >
          {label}
        </AppText>
      </View>
    </PressableScale>
  );
}

const createStyles = ({ colors, radii, sizes, spacing }) =>
  StyleSheet.create({
    button: {
      minHeight: sizes.control,
      paddingHorizontal: spacing.md,
      paddingVertical: spacing.xs,
      borderRadius: radii.md,
      justifyContent: 'center',
    },
    compact: { minHeight: sizes.touchTarget, paddingHorizontal: spacing.gutter },
    gradient: { position: 'absolute', top: 0, bottom: 0, start: 0, end: 0, borderRadius: radii.md },
    content: {
      flexDirection: 'row',
      alignItems: 'center',
      justifyContent: 'center',
      gap: spacing.sm,
    },
    label: { flexShrink: 1 },
    primary: { backgroundColor: colors.primary },
    secondary: { borderWidth: 1, borderColor: colors.primary },
    text: { paddingHorizontal: spacing.sm },
    danger: { borderWidth: 1, borderColor: colors.error },
    onImage: {
      backgroundColor: colors.onImage,
      borderRadius: radii.round,
      paddingHorizontal: spacing.md,
    },
  });
