/** The name and specification sections of the product form. */
import { COLOR_FAMILIES, FINISHES, STONE_TYPES } from '@marmar/domain';
import { useWatch } from 'react-hook-form';

import { useCatalog } from '../../../context/CatalogContext';
import { strings } from '../../../i18n';
import { formatOrigin } from '../../../i18n/format';
import { createOptions, FieldRow, FormSelectField, FormTextField } from '../../form';
import { FormSection } from '../editing/FormSection';

export const PRODUCT_FIELD_LABELS = {
  nameAr: strings.productAdmin.name,
  aliases: strings.productAdmin.aliases,
  categoryId: strings.product.category,
  description: strings.productAdmin.description,
  type: strings.product.type,
  finish: strings.product.finish,
  colorFamily: strings.product.color,
  origin: strings.product.origin,
  slabLengthCm: strings.productAdmin.slabLength,
  slabWidthCm: strings.productAdmin.slabWidth,
  densityKgM3: strings.product.density,
  thicknessRows: strings.productAdmin.prices,
  imageKeys: strings.imageAdmin.title,
  inStock: strings.productAdmin.inStock,
  active: strings.productAdmin.active,
};

export const bindProductField = (control, name) => ({
  control,
  name,
  label: PRODUCT_FIELD_LABELS[name],
});

function RequiredSelect({ options, ...fieldProps }) {
  return (
    <FormSelectField
      options={[{ value: '', label: strings.editForm.choose }, ...options]}
      {...fieldProps}
    />
  );
}

export function ProductBasics({ control }) {
  const categoryId = useWatch({ control, name: 'categoryId' });
  const categories = useCatalog((catalog) => catalog.categories);
  const selectedCategory = useCatalog((catalog) => catalog.categoriesById.get(categoryId));
  const listedCategories =
    selectedCategory?.active === false ? [...categories, selectedCategory] : categories;
  return (
    <FormSection title={strings.productAdmin.basics}>
      <FormTextField {...bindProductField(control, 'nameAr')} />
      <RequiredSelect
        {...bindProductField(control, 'categoryId')}
        options={listedCategories.map(({ id, nameAr }) => ({ value: id, label: nameAr }))}
      />
      <FormTextField
        {...bindProductField(control, 'aliases')}
        hint={strings.productAdmin.aliasesHint}
        rows={4}
        isOptional
        multiline
      />
      <FormTextField {...bindProductField(control, 'description')} isOptional multiline />
    </FormSection>
  );
}

export function ProductSpecs({ control }) {
  const origin = useWatch({ control, name: 'origin' });
  const originCodes = [...new Set([...Object.keys(strings.origins), origin])].filter(Boolean);
  return (
    <FormSection title={strings.productAdmin.specs}>
      <FieldRow>
        <RequiredSelect
          {...bindProductField(control, 'type')}
          options={createOptions(STONE_TYPES, strings.stoneTypes)}
        />
        <RequiredSelect
          {...bindProductField(control, 'finish')}
          options={createOptions(FINISHES, strings.finishes)}
        />
      </FieldRow>
      <FieldRow>
        <RequiredSelect
          {...bindProductField(control, 'colorFamily')}
          options={createOptions(COLOR_FAMILIES, strings.colorFamilies)}
        />
        <RequiredSelect
          {...bindProductField(control, 'origin')}
          options={originCodes.map((value) => ({ value, label: formatOrigin(value) }))}
        />
      </FieldRow>
      <FieldRow>
        {['slabLengthCm', 'slabWidthCm'].map((name) => (
          <FormTextField
            key={name}
            {...bindProductField(control, name)}
            kind="integer"
            suffix="cm"
            isOptional
          />
        ))}
      </FieldRow>
      <FormTextField
        {...bindProductField(control, 'densityKgM3')}
        kind="decimal"
        suffix="kg/m³"
        hint={strings.productAdmin.densityHint}
        isOptional
      />
    </FormSection>
  );
}
