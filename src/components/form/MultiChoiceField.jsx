/** Any number of a few `options` of `{ value, label }`, shown as chips. `values` keeps their order. */
import { Chip, FieldFrame, Row } from '../ui';

export function MultiChoiceField({ label, options, values, onChange, ...frameProps }) {
  const toggleValue = (toggledValue) =>
    onChange(
      options
        .map((option) => option.value)
        .filter((value) => values.includes(value) !== (value === toggledValue)),
    );
  return (
    <FieldFrame label={label} hasBorder={false} {...frameProps}>
      <Row isWrapping role="group" aria-label={label} style={{ rowGap: 0 }}>
        {options.map((option) => (
          <Chip
            key={option.value}
            role="checkbox"
            label={option.label}
            isSelected={values.includes(option.value)}
            onPress={() => toggleValue(option.value)}
          />
        ))}
      </Row>
    </FieldFrame>
  );
}
