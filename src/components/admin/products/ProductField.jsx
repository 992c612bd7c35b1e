/** The form control of one product field, chosen by its kind. */
import { useWatch } from 'react-hook-form';

import { useCatalog } from '../../../context/CatalogContext';
import { strings } from '../../../i18n';
import { LABELED_FIELDS } from '../../../i18n/productFields';
import { createOptions, FormMultiChoiceField, FormSelectField, FormTextField } from '../../form';
import { FormCheckbox } from '../editing/FormCheckbox';

const INPUT_KINDS = { dimension: 'integer', number: 'decimal' };

/** The selected value stays an option when `values` lacks it, as for an archived category. */
function ValueSelect({ labels, values = Object.keys(labels), ...fieldProps }) {
  const selectedValue = useWatch({ control: fieldProps.control, name: fieldProps.name });
  const options = [...new Set(['', ...values, selectedValue])].map((value) => ({
    value,
    label: value ? (labels[value] ?? value) : strings.editForm.choose,
  }));
  return <FormSelectField options={options} {...fieldProps} />;
}

function CategorySelect(fieldProps) {
  const { categories, categoriesById } = useCatalog();
  const labels = Object.fromEntries([...categoriesById].map(([id, { nameAr }]) => [id, nameAr]));
  return <ValueSelect labels={labels} values={categories.map(({ id }) => id)} {...fieldProps} />;
}

export function ProductField({ control, name }) {
  const { kind, list, unit, isRequired, label, hint, ...texts } = LABELED_FIELDS[name];
  const fieldProps = { control, name, label, hint, isOptional: !isRequired };
  if (kind === 'boolean') return <FormCheckbox archivedHint={texts.archivedHint} {...fieldProps} />;
  if (kind === 'category') return <CategorySelect {...fieldProps} />;
  if (list && texts.valueLabels)
    return (
      <FormMultiChoiceField
        options={createOptions(texts.values, texts.valueLabels)}
        {...fieldProps}
      />
    );
  if (texts.valueLabels) return <ValueSelect labels={texts.valueLabels} {...fieldProps} />;
  if (list || kind === 'note') return <FormTextField multiline rows={list && 4} {...fieldProps} />;
  return <FormTextField kind={INPUT_KINDS[kind]} suffix={unit} {...fieldProps} />;
}
