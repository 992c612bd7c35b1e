/** The area calculator's option that adds a skirting line around the rooms. */
import { useController } from 'react-hook-form';

import { strings } from '../../i18n';
import { Checkbox, createNextFieldProps, FieldRow, FormTextField } from '../form';
import { CentimetersField } from './CentimetersField';

export function SkirtingFields({ form, roomCount, onSubmit }) {
  const { control } = form;
  const { field } = useController({ control, name: 'hasSkirting' });
  return (
    <>
      <Checkbox
        label={strings.rooms.addSkirting}
        isChecked={field.value}
        onChange={field.onChange}
      />
      {field.value && (
        <FieldRow>
          <FormTextField
            control={control}
            name="skirting.doorCount"
            kind="integer"
            label={strings.rooms.doorCount}
            placeholder={String(roomCount)}
            {...createNextFieldProps(form, 'skirting.doorWidthCm')}
          />
          <CentimetersField
            form={form}
            name="skirting.doorWidthCm"
            nextName="skirting.heightCm"
            label={strings.rooms.doorWidth}
          />
          <CentimetersField
            form={form}
            name="skirting.heightCm"
            label={strings.rooms.skirtingHeight}
            onSubmitEditing={onSubmit}
          />
        </FieldRow>
      )}
    </>
  );
}
