/** A bill's row as it was written, with the text that needs review highlighted. */
import { StyleSheet } from 'react-native';

import { useThemedStyles } from '../../hooks/useThemedStyles';
import { AppText, Caption } from '../ui';

// U+200F between cells keeps a Latin cell from reordering the numbers after it.
const formatCells = (text) => text.replaceAll('\t', ' \u200F| ');

export function BillSourceText({ row: { sourceText, unusedRanges = [] }, label, numberOfLines }) {
  const styles = useThemedStyles(createStyles);
  const boundaries = [0, ...unusedRanges.flat()];
  return (
    <Caption numberOfLines={numberOfLines} isVerbatim>
      {label && `${label}: `}
      {boundaries.map((startIndex, index) => {
        const text = formatCells(sourceText.slice(startIndex, boundaries[index + 1]));
        if (index % 2 === 0) return text;
        return (
          <AppText
            key={startIndex}
            variant="label"
            isVerbatim
            testID="unused-text"
            style={styles.highlight}
          >
            {text}
          </AppText>
        );
      })}
    </Caption>
  );
}

const createStyles = ({ tones }) =>
  StyleSheet.create({
    highlight: { backgroundColor: tones.warning, textDecorationLine: 'underline' },
  });
