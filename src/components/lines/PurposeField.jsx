/** The purpose chips: one scrolling row on a phone. Pressing the selected chip clears it. */
import { useState } from 'react';
import { useWindowDimensions } from 'react-native';

import { useAppTheme } from '../../context/ThemeContext';
import { strings } from '../../i18n';
import { PURPOSE_CHOICES } from '../../utils/lineForm/purposePresets';
import { Chip, ChipRow, Row } from '../ui';

const LABELS = { ...strings.purposes, stairs: strings.stairs.title };

function WrappingRow(rowProps) {
  return <Row isWrapping style={{ rowGap: 0 }} {...rowProps} />;
}

export function PurposeField({ value, hasStairs, onChange }) {
  const { maxWidths } = useAppTheme();
  const Container = useWindowDimensions().width < maxWidths.sheet ? ChipRow : WrappingRow;
  // The initial purpose comes first, where it is visible without scrolling.
  const [purposes] = useState(() =>
    [...new Set([value, ...PURPOSE_CHOICES])].filter(
      (purpose) => LABELS[purpose] && (hasStairs || purpose !== 'stairs'),
    ),
  );
  return (
    <Container role="radiogroup" aria-label={strings.lines.purpose}>
      {purposes.map((purpose) => (
        <Chip
          key={purpose}
          role="radio"
          label={LABELS[purpose]}
          isSelected={purpose === value}
          onPress={() => onChange(purpose === value ? '' : purpose)}
        />
      ))}
    </Container>
  );
}
