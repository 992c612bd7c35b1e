/** Flex containers whose `gap` names a spacing token. `isFlexible` fills the parent's main axis. */
import { StyleSheet, View } from 'react-native';

import { useThemedStyles } from '../../hooks/useThemedStyles';
import { mapToStyles } from '../../theme/mapToStyles';

// The values that `align` and `justify` accept.
const ALIGNMENTS = ['flex-start', 'center', 'flex-end', 'stretch', 'space-between'];

export function Column({ gap = 'none', align, justify, isFlexible = false, style, ...viewProps }) {
  const gapStyles = useThemedStyles(createGapStyles);
  return (
    <View
      style={[
        gapStyles[gap],
        alignStyles[align],
        justifyStyles[justify],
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

// Registered styles are CSS classes in a browser, where an inline style is converted on each render.
const createGapStyles = ({ spacing }) => mapToStyles(spacing, (gap) => ({ gap }));
const alignments = Object.fromEntries(ALIGNMENTS.map((value) => [value, value]));
const alignStyles = mapToStyles(alignments, (alignItems) => ({ alignItems }));
const justifyStyles = mapToStyles(alignments, (justifyContent) => ({ justifyContent }));

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
  wrapping: { flexWrap: 'wrap' },
  flexible: { flex: 1 },
});
