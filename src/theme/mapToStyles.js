import { StyleSheet } from 'react-native';

/** Registers `createStyle(token)` under the name of each of `tokens`. */
export function mapToStyles(tokens, createStyle) {
  return StyleSheet.create(
    Object.fromEntries(Object.entries(tokens).map(([name, token]) => [name, createStyle(token)])),
  );
}
