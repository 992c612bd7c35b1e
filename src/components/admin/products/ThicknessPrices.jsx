/** A product's thicknesses, each with its staff-only list price. */
import { createLineId, MAX_THICKNESS_COUNT } from '@marmar/domain';
import { useFieldArray } from 'react-hook-form';

import { useAppTheme } from '../../../context/ThemeContext';
import { useIsSingleColumn } from '../../../hooks/layout/useIsSingleColumn';
import { strings } from '../../../i18n';
import { FieldRow, FormTextField } from '../../form';
import { AppButton, Caption, Column, RoundButton, Row } from '../../ui';
import { FormSection } from '../editing/FormSection';

export function ThicknessPrices({ control }) {
  const { sizes } = useAppTheme();
  const { fields, append, remove } = useFieldArray({
    control,
    name: 'thicknessRows',
    keyName: 'fieldKey',
  });
  const isStacked = useIsSingleColumn();
  return (
    <FormSection title={strings.productAdmin.prices} hint={strings.productAdmin.pricesHint}>
      <Column gap="sm">
        {!isStacked && (
          <Column aria-hidden style={{ paddingEnd: sizes.touchTarget }}>
            <FieldRow>
              <Caption>{strings.cart.thickness}</Caption>
              <Caption>{strings.common.optional(strings.productAdmin.price)}</Caption>
            </FieldRow>
          </Column>
        )}
        {fields.map(({ id }, index) => (
          <Row key={id} gap="none" align="flex-start">
            <Column isFlexible>
              <FieldRow>
                <FormTextField
                  control={control}
                  name={`thicknessRows.${index}.thicknessMm`}
                  kind="integer"
                  label={strings.productAdmin.numbered(strings.cart.thickness, index + 1)}
                  isLabelHidden={!isStacked}
                  suffix="mm"
                />
                <FormTextField
                  control={control}
                  name={`thicknessRows.${index}.price`}
                  kind="decimal"
                  label={strings.productAdmin.numbered(strings.productAdmin.price, index + 1)}
                  isLabelHidden={!isStacked}
                  suffix={strings.common.currency}
                />
              </FieldRow>
            </Column>
            <RoundButton
              variant="plain"
              icon="trash-outline"
              color="muted"
              label={strings.productAdmin.numbered(strings.productAdmin.removeThickness, index + 1)}
              isDisabled={fields.length === 1}
              onPress={() => remove(index)}
            />
          </Row>
        ))}
        <Row>
          <AppButton
            variant="text"
            isCompact
            icon="add"
            label={strings.productAdmin.addThickness}
            isDisabled={fields.length >= MAX_THICKNESS_COUNT}
            onPress={() => append({ id: createLineId(), thicknessMm: '', price: '' })}
          />
        </Row>
      </Column>
    </FormSection>
  );
}
