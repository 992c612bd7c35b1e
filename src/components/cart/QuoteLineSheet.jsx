/** The form for a line's quantity, size, thickness and note. */
import { createCartItem, getLineErrorCode, lineFormSchema, UNITS } from '@marmar/domain';
import { useMemo } from 'react';

import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useSchemaForm } from '../../hooks/useSchemaForm';
import { strings } from '../../i18n';
import { formatMeasure } from '../../i18n/format';
import { StoneImage } from '../catalog/StoneImage';
import { createOptions, FieldRow, FormChoiceField, FormSelectField, FormTextField } from '../form';
import { Sheet } from '../sheet';
import { AppButton, ErrorNotice } from '../ui';

const UNIT_OPTIONS = createOptions(UNITS, strings.units);
const FIELD_NAMES = ['unit', 'quantity', 'lengthCm', 'widthCm', 'thicknessMm', 'note'];

const convertToFormValues = (line) =>
  Object.fromEntries(FIELD_NAMES.map((name) => [name, String(line[name] ?? '')]));

/** `onSubmit` receives a cart item; an error that it throws is shown and the form is kept. */
export function QuoteLineSheet({ product, initialLine, submitLabel, onSubmit, onClose }) {
  const schema = useMemo(
    () =>
      lineFormSchema.superRefine((line, context) => {
        const message = getLineErrorCode(line, product);
        if (message) context.addIssue({ code: 'custom', path: ['thicknessMm'], message });
      }),
    [product],
  );
  const { control, handleSubmit, formState } = useSchemaForm(
    schema,
    convertToFormValues(initialLine ?? { unit: 'm2', thicknessMm: product.thicknessesMm[0] }),
  );
  const saveAction = useAsyncAction((lineValues) => onSubmit(createCartItem(product, lineValues)));
  const submitForm = handleSubmit(saveAction.run);
  const thicknessOptions = [
    ...product.thicknessesMm.map((thickness) => ({
      value: String(thickness),
      label: formatMeasure(thickness, 'mm'),
    })),
    { value: '', label: strings.cart.anyThickness },
  ];

  return (
    <Sheet
      title={product.nameAr}
      subtitle={strings.cart.lineFormHint}
      headerStart={<StoneImage imageKey={product.imageKeys[0]} size={48} />}
      isDirty={formState.isDirty}
      onClose={onClose}
      footer={
        <>
          <ErrorNotice error={saveAction.error} />
          <AppButton label={submitLabel} onPress={submitForm} />
        </>
      }
    >
      <FieldRow>
        <FormTextField
          control={control}
          name="quantity"
          kind="decimal"
          label={strings.cart.quantity}
          onSubmitEditing={submitForm}
        />
        <FormSelectField
          control={control}
          name="unit"
          label={strings.cart.unit}
          options={UNIT_OPTIONS}
        />
      </FieldRow>
      <FieldRow>
        <FormTextField
          control={control}
          name="lengthCm"
          kind="integer"
          label={strings.cart.length}
          suffix="cm"
          isOptional
        />
        <FormTextField
          control={control}
          name="widthCm"
          kind="integer"
          label={strings.cart.width}
          suffix="cm"
          isOptional
        />
      </FieldRow>
      <FormChoiceField
        control={control}
        name="thicknessMm"
        label={strings.cart.thickness}
        options={thicknessOptions}
      />
      <FormTextField control={control} name="note" label={strings.cart.note} multiline isOptional />
    </Sheet>
  );
}
