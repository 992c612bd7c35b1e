/** Flex containers whose `gap` names a spacing token. `isFlexible` fills the parent's main axis. */
import { StyleSheet, View } from 'react-native';

import { useAppTheme } from '../../context/ThemeContext';

export function Column({ gap = 'none', align, justify, isFlexible = false, style, ...viewProps }) {
  const { spacing } = useAppTheme();
  return (
    <View
      style={[
        { gap: spacing[gap], alignItems: align, justifyContent: justify },
        isFlexible && styles.flexible,
        style,
      ]}
      {...viewProps}
    />
  );
}

export function Row({ gap = 'sm', align = 'center', isWrapping = false, style, ...columnProps }) {
  return (
    <Column
      gap={gap}
      align={align}
      style={[styles.row, isWrapping && styles.wrapping, style]}
      {...columnProps}
    />
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
  wrapping: { flexWrap: 'wrap' },
  flexible: { flex: 1 },
});
