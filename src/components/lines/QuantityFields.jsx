/** A line's quantity and size, with the pieces and weight that follow from them. */
import { calculateSkirtingLengthM, UNITS, WORKTOP_PURPOSES } from '@marmar/domain';

import { strings } from '../../i18n';
import { formatQuantity } from '../../i18n/format';
import { formatLineMeasures } from '../../i18n/lineText';
import { canHaveRooms } from '../../utils/lineForm/lineSheetValues';
import { createOptions, FieldRow, FormSelectField, FormTextField } from '../form';
import { AppText, Caption } from '../ui';
import { CentimetersField } from './CentimetersField';
import { MeasuresPanel } from './MeasuresPanel';
import { ThicknessField } from './ThicknessField';

const UNIT_OPTIONS = createOptions(UNITS, strings.units);
// An imported row can lack a unit. A picker whose value is not an option would select the first.
const UNSET_UNIT_OPTIONS = [{ value: '', label: '—' }, ...UNIT_OPTIONS];

function QuantityMeasures({ form, values, measuresText, onOpenCalculator }) {
  const { roomPlan, purpose } = values;
  if (canHaveRooms(values)) {
    const label = roomPlan ? strings.rooms.edit : strings.cart.calculateArea;
    return (
      <MeasuresPanel action={{ icon: 'calculator-outline', label, onPress: onOpenCalculator }}>
        <Caption>{measuresText || strings.cart.calculatorPrompt}</Caption>
        {roomPlan?.skirting && (
          <AppText variant="label">
            {strings.rooms.withSkirting(
              formatQuantity({ unit: 'linear_m', quantity: calculateSkirtingLengthM(roomPlan) }),
            )}
          </AppText>
        )}
      </MeasuresPanel>
    );
  }
  const drawAction = WORKTOP_PURPOSES.includes(purpose) && {
    icon: 'create-outline',
    label: strings.worktop.draw,
    onPress: () => form.setValue('mode', 'worktop'),
  };
  if (!measuresText && !drawAction) return null;
  return (
    <MeasuresPanel action={drawAction}>
      <Caption>{measuresText || strings.cart.calculatorPrompt}</Caption>
    </MeasuresPanel>
  );
}

export function QuantityFields({
  form,
  values,
  lines,
  product,
  sizeNotice,
  onOpenCalculator,
  onSubmit,
}) {
  const { control } = form;
  const measuresText = lines.length > 0 && formatLineMeasures(lines[0], product);
  return (
    <>
      <FieldRow>
        <FormTextField
          control={control}
          name="quantity"
          kind="decimal"
          label={strings.cart.quantity}
          onSubmitEditing={onSubmit}
        />
        <FormSelectField
          control={control}
          name="unit"
          label={strings.cart.unit}
          options={values.unit ? UNIT_OPTIONS : UNSET_UNIT_OPTIONS}
        />
      </FieldRow>
      <FieldRow>
        <CentimetersField
          form={form}
          name="lengthCm"
          nextName="widthCm"
          label={strings.cart.length}
          isOptional
        />
        <CentimetersField
          form={form}
          name="widthCm"
          label={strings.cart.width}
          isOptional
          onSubmitEditing={onSubmit}
        />
      </FieldRow>
      {sizeNotice}
      <ThicknessField control={control} product={product} />
      <QuantityMeasures {...{ form, values, measuresText, onOpenCalculator }} />
    </>
  );
}
