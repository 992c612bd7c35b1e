/** A floating translucent surface. Android has no cheap backdrop blur, so it is opaque there. */
import { BlurView } from 'expo-blur';
import { Platform, StyleSheet, View } from 'react-native';

import { useAppTheme } from '../../context/ThemeContext';
import { useThemedStyles } from '../../hooks/useThemedStyles';

const HAS_BLUR = Platform.OS !== 'android';

export function GlassPanel({ radius = 'xl', style, children, ...viewProps }) {
  const { radii, scheme } = useAppTheme();
  const styles = useThemedStyles(createStyles);
  // The backdrop lies inside the 1-point border.
  const cornerStyle = { borderRadius: radii[radius] - 1 };
  return (
    <View style={[styles.panel, { borderRadius: radii[radius] }, style]} {...viewProps}>
      <View style={[StyleSheet.absoluteFill, styles.backdrop, cornerStyle]}>
        {HAS_BLUR && (
          <BlurView intensity={60} tint={scheme} style={[StyleSheet.absoluteFill, cornerStyle]} />
        )}
        <View style={[StyleSheet.absoluteFill, styles.fill]} />
      </View>
      {children}
    </View>
  );
}

const createStyles = ({ colors, shadows }) =>
  StyleSheet.create({
    panel: { borderWidth: 1, borderColor: colors.border, boxShadow: shadows.floating },
    backdrop: { overflow: 'hidden', pointerEvents: 'none' },
    fill: { backgroundColor: HAS_BLUR ? colors.glass : colors.card },
  });
