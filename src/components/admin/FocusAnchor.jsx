/** Takes a browser's focus on mount, so that the next Tab enters the content after it. */
import { Platform, StyleSheet, View } from 'react-native';

const focusElement = (element) => element?.focus();

export function FocusAnchor() {
  if (Platform.OS !== 'web') return null;
  return <View ref={focusElement} tabIndex={-1} style={styles.anchor} />;
}

const styles = StyleSheet.create({ anchor: { outlineStyle: 'solid', outlineWidth: 0 } });
