/** A surface that dismisses something when tapped. The keyboard and screen readers skip it. */
import { Pressable, StyleSheet } from 'react-native';

import { useGuardedPress } from '../../hooks/useGuardedPress';

export function DismissArea({ onDismiss, style, children }) {
  return (
    <Pressable
      accessible={false}
      tabIndex={-1}
      onPress={useGuardedPress(onDismiss)}
      style={[styles.area, style]}
    >
      {children}
    </Pressable>
  );
}

const styles = StyleSheet.create({ area: { outlineStyle: 'solid', outlineWidth: 0 } });
