import { strings } from '../../../i18n';
import { formatNumber } from '../../../i18n/numbers';
import { createOptions, FormChoiceField, FormTextField } from '../../form';
import { Row } from '../../ui';

const ROUNDING_STEPS = [1, 5, 10, 50];

export function AdjustmentFields({ control, onSubmit }) {
  return (
    <>
      <Row gap="gutter" align="flex-start" isWrapping>
        <FormChoiceField
          control={control}
          name="direction"
          label={strings.priceAdjustment.direction}
          options={createOptions(['raise', 'lower'], strings.priceAdjustment.directions)}
        />
        <FormTextField
          control={control}
          name="percent"
          kind="decimal"
          label={strings.priceAdjustment.percent}
          suffix="%"
          onSubmitEditing={onSubmit}
          style={{ flexGrow: 1, flexBasis: 96 }}
        />
      </Row>
      <FormChoiceField
        control={control}
        name="roundingStep"
        label={strings.priceAdjustment.roundingStep}
        options={[
          { value: 0.01, label: strings.priceAdjustment.piastre },
          ...ROUNDING_STEPS.map((value) => ({ value, label: formatNumber(value) })),
        ]}
      />
    </>
  );
}
