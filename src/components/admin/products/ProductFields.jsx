/** The layout of the product form's fields. One that is not named here follows the specs. */
import { strings } from '../../../i18n';
import { LABELED_FIELDS } from '../../../i18n/productFields';
import { FieldRow } from '../../form';
import { Column } from '../../ui';
import { DuplicateNameNotice } from '../editing/DuplicateNameNotice';
import { FormSection } from '../editing/FormSection';
import { ProductField } from './ProductField';

const BASIC_NAMES = ['categoryId', 'aliases', 'description'];
const GUIDANCE_NAMES = ['suitableUses', 'priceTier'];
const STATE_NAMES = ['inStock', 'active'];
const OWN_SECTION_NAMES = ['thicknessesMm', 'imageKeys', 'textureImageKey'];
const SPEC_PAIRS = [
  ['type', 'finish'],
  ['colorFamily', 'origin'],
  ['slabLengthCm', 'slabWidthCm'],
];
const POSITIONED_NAMES = [
  'nameAr',
  BASIC_NAMES,
  GUIDANCE_NAMES,
  STATE_NAMES,
  OWN_SECTION_NAMES,
  ...SPEC_PAIRS,
].flat();
const OTHER_NAMES = Object.keys(LABELED_FIELDS).filter((name) => !POSITIONED_NAMES.includes(name));

export const PRODUCT_FIELD_LABELS = {
  ...Object.fromEntries(Object.values(LABELED_FIELDS).map(({ name, label }) => [name, label])),
  thicknessRows: strings.productAdmin.prices,
};

const renderFields = (control, names) =>
  names.map((name) => <ProductField key={name} control={control} name={name} />);

export function ProductBasics({ control, productId }) {
  return (
    <FormSection title={strings.productAdmin.basics}>
      <ProductField control={control} name="nameAr" />
      <DuplicateNameNotice
        control={control}
        catalogKey="productsById"
        documentId={productId}
        formatMessage={strings.productAdmin.duplicateName}
      />
      {renderFields(control, BASIC_NAMES)}
    </FormSection>
  );
}

export function ProductSpecFields({ control }) {
  return (
    <FormSection title={strings.productAdmin.specs}>
      {SPEC_PAIRS.map((names) => (
        <FieldRow key={names[0]}>{renderFields(control, names)}</FieldRow>
      ))}
      {renderFields(control, [...OTHER_NAMES, ...GUIDANCE_NAMES])}
    </FormSection>
  );
}

export function ProductState({ control }) {
  return (
    <FormSection title={strings.productAdmin.state}>
      <Column>{renderFields(control, STATE_NAMES)}</Column>
    </FormSection>
  );
}
