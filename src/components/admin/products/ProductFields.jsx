/** The layout of the product form's fields. One that is not named here follows the slab size. */
import { strings } from '../../../i18n';
import { LABELED_FIELDS } from '../../../i18n/productFields';
import { FieldRow } from '../../form';
import { Column } from '../../ui';
import { DuplicateNameNotice } from '../editing/DuplicateNameNotice';
import { FormSection } from '../editing/FormSection';
import { ProductField } from './ProductField';

const BASIC_PAIRS = [
  ['type', 'finish'],
  ['colorFamily', 'origin'],
];
const DETAIL_NAMES = ['suitableUses', 'priceTier', 'description', 'aliases'];
const SLAB_NAMES = ['slabLengthCm', 'slabWidthCm'];
const STATE_NAMES = ['inStock', 'active'];
const OWN_SECTION_NAMES = ['thicknessesMm', 'imageKeys', 'textureImageKey'];
const POSITIONED_NAMES = [
  'nameAr',
  'categoryId',
  ...BASIC_PAIRS,
  DETAIL_NAMES,
  SLAB_NAMES,
  STATE_NAMES,
  OWN_SECTION_NAMES,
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
      <ProductField control={control} name="categoryId" />
      {BASIC_PAIRS.map((names) => (
        <FieldRow key={names[0]}>{renderFields(control, names)}</FieldRow>
      ))}
    </FormSection>
  );
}

export function ProductDetailFields({ control }) {
  return (
    <FormSection title={strings.productAdmin.details}>
      {renderFields(control, DETAIL_NAMES)}
      <FieldRow>{renderFields(control, SLAB_NAMES)}</FieldRow>
      {renderFields(control, OTHER_NAMES)}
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
