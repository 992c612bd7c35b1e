/** The fields of a line: its purpose, the sizes that the purpose calls for, options and a note. */
import { useWatch } from 'react-hook-form';

import { useActiveProducts } from '../../context/CatalogContext';
import { useDeferredFocus } from '../../hooks/lines/useDeferredFocus';
import { useErrorRevalidation } from '../../hooks/lines/useErrorRevalidation';
import { strings } from '../../i18n';
import { getPurposeChanges } from '../../utils/lineForm/lineSheetValues';
import { FormTextField } from '../form';
import { Notice } from '../ui';
import { FinishField } from './FinishingFields';
import { LineOptionFields } from './LineOptionFields';
import { PurposeField } from './PurposeField';
import { QuantityFields } from './QuantityFields';
import { SlabFitNotice } from './SlabFitNotice';
import { StairsFields } from './StairsFields';
import { SuitabilityNotice } from './SuitabilityNotice';
import { WorktopFields } from './WorktopFields';

function SampleFields({ form, product }) {
  return (
    <>
      <Notice icon="layers-outline" message={strings.samples.hint} />
      <FinishField control={form.control} product={product} />
    </>
  );
}

/** `firstName` is the field that a purpose leaves for the user to type. */
const MODES = {
  quantity: { Fields: QuantityFields, firstName: 'quantity' },
  stairs: { Fields: StairsFields, firstName: 'stairs.stepCount' },
  worktop: { Fields: WorktopFields, firstName: 'worktop.runLengthsCm.0' },
  sample: { Fields: SampleFields },
};

export function LineFields({
  form,
  schema,
  product,
  isNew,
  hasChosenThickness,
  onOpenCalculator,
  onSubmit,
}) {
  const values = useWatch({ control: form.control });
  const products = [product, ...useActiveProducts(values.alternativeProductIds)];
  const focusIfEmpty = useDeferredFocus(form);
  useErrorRevalidation(form, values);
  const lines = schema.safeParse(values).data?.lines ?? [];
  const { Fields } = MODES[values.mode];

  function selectPurpose(purpose) {
    const changes = getPurposeChanges(values, purpose, { products, isNew, hasChosenThickness });
    for (const [name, value] of Object.entries(changes)) form.setValue(name, value);
    form.clearErrors();
    const { firstName } = MODES[changes.mode];
    if (purpose && firstName) focusIfEmpty(firstName);
  }

  return (
    <>
      <PurposeField value={values.purpose} hasStairs={isNew} onChange={selectPurpose} />
      <SuitabilityNotice purpose={values.purpose} products={products} />
      <Fields
        {...{ form, values, lines, product, onOpenCalculator, onSubmit }}
        sizeNotice={<SlabFitNotice line={lines[0]} products={products} />}
      />
      {values.mode !== 'sample' && <LineOptionFields {...{ form, values, product }} />}
      <FormTextField
        control={form.control}
        name="note"
        label={strings.cart.note}
        multiline
        isOptional
      />
    </>
  );
}
