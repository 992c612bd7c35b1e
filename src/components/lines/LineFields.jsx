/** The fields of a line, with the pieces and weight that follow from what is typed. */
import { lineFormSchema, UNITS } from '@marmar/domain';
import { useWatch } from 'react-hook-form';
import { StyleSheet } from 'react-native';

import { useThemedStyles } from '../../hooks/useThemedStyles';
import { strings } from '../../i18n';
import { formatMeasure } from '../../i18n/format';
import {
  createNextFieldProps,
  createOptions,
  FieldRow,
  FormChoiceField,
  FormSelectField,
  FormTextField,
} from '../form';
import { AppButton, Caption, Column, Row } from '../ui';
import { LineMeasures } from './LineMeasures';

const UNIT_OPTIONS = createOptions(UNITS, strings.units);
// An imported row can lack a unit. A picker whose value is not an option would select the first.
const UNSET_UNIT_OPTIONS = [{ value: '', label: '—' }, ...UNIT_OPTIONS];

function TypedLineMeasures({ control, productId }) {
  const { data: line } = lineFormSchema.safeParse(useWatch({ control }));
  if (line) return <LineMeasures line={{ ...line, productId }} />;
  return <Caption>{strings.cart.calculatorPrompt}</Caption>;
}

export function LineFields({ form, product, onOpenCalculator, onSubmit }) {
  const { control } = form;
  const styles = useThemedStyles(createStyles);
  const unit = useWatch({ control, name: 'unit' });
  const thicknessOptions = [
    ...product.thicknessesMm.map((thickness) => ({
      value: String(thickness),
      label: formatMeasure(thickness, 'mm'),
    })),
    { value: '', label: strings.cart.anyThickness },
  ];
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
          options={unit ? UNIT_OPTIONS : UNSET_UNIT_OPTIONS}
        />
      </FieldRow>
      <FieldRow>
        <FormTextField
          control={control}
          name="lengthCm"
          {...createNextFieldProps(form, 'widthCm')}
          kind="integer"
          label={strings.cart.length}
          suffix="cm"
          isOptional
        />
        <FormTextField
          control={control}
          name="widthCm"
          onSubmitEditing={onSubmit}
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
      <Row style={styles.measures}>
        <Column isFlexible>
          <TypedLineMeasures control={control} productId={product.id} />
        </Column>
        <AppButton
          variant="text"
          isCompact
          icon="calculator-outline"
          label={strings.cart.calculateArea}
          onPress={onOpenCalculator}
        />
      </Row>
      <FormTextField control={control} name="note" label={strings.cart.note} multiline isOptional />
    </>
  );
}

const createStyles = ({ colors, radii, spacing }) =>
  StyleSheet.create({
    measures: {
      paddingStart: spacing.gutter,
      paddingEnd: spacing.xs,
      borderRadius: radii.md,
      backgroundColor: colors.tint,
    },
  });
