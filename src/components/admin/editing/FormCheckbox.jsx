/** A checkbox bound to a form. With `archivedHint`, clearing it archives the document. */
import { useController } from 'react-hook-form';

import { strings } from '../../../i18n';
import { Checkbox } from '../../form';
import { AppText, Column } from '../../ui';

export function FormCheckbox({ control, name, label, archivedHint }) {
  const { value, onChange } = useController({ control, name }).field;
  return (
    <Column>
      <Checkbox label={label} isChecked={value} onChange={onChange} />
      {Boolean(archivedHint) && (
        <AppText variant="caption" color={value ? 'muted' : 'warning'}>
          {value ? strings.editForm.archiveHint : archivedHint}
        </AppText>
      )}
    </Column>
  );
}
