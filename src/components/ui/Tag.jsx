/** Small colored label. `tone` names one of the theme's tones. */
import { StyleSheet, View } from 'react-native';

import { useAppTheme } from '../../context/ThemeContext';
import { useThemedStyles } from '../../hooks/useThemedStyles';
import { AppText } from './AppText';

export function Tag({ label, tone = 'primary', style }) {
  const { tones } = useAppTheme();
  const styles = useThemedStyles(createStyles);
  return (
    <View style={[styles.tag, { backgroundColor: tones[tone] }, style]}>
      <AppText variant="micro" color={tone}>
        {label}
      </AppText>
    </View>
  );
}

const createStyles = ({ radii, spacing }) =>
  StyleSheet.create({
    tag: { paddingHorizontal: spacing.sm, paddingVertical: spacing.xs, borderRadius: radii.sm },
  });
