/** One choice among a few `options` of `{ value, label }`, shown as chips. */
import { Chip, FieldFrame, Row } from '../ui';

export function ChoiceField({ label, options, value, onChange, ...frameProps }) {
  return (
    <FieldFrame label={label} hasBorder={false} {...frameProps}>
      <Row isWrapping role="radiogroup" aria-label={label} style={{ rowGap: 0 }}>
        {options.map((option) => (
          <Chip
            key={option.value}
            role="radio"
            label={option.label}
            isSelected={option.value === value}
            onPress={() => onChange(option.value)}
          />
        ))}
      </Row>
    </FieldFrame>
  );
}
