/** A checkbox bound to a form, with a warning while it is cleared. */
import { useController } from 'react-hook-form';

import { Checkbox } from '../../form';
import { Column, Notice } from '../../ui';

export function FormCheckbox({ control, name, label, uncheckedHint }) {
  const { value, onChange } = useController({ control, name }).field;
  return (
    <Column>
      <Checkbox label={label} isChecked={value} onChange={onChange} />
      {!value && Boolean(uncheckedHint) && <Notice tone="warning" message={uncheckedHint} />}
    </Column>
  );
}
