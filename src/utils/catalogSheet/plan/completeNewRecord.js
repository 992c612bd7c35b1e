import { omitUndefined, productFieldSchemas } from '@marmar/domain';

import { OTHER_MATERIAL_TOKENS } from '../../quantityTable/vocabulary';
import { SHEET_FIELDS } from '../sheetFields';
import { describeText } from '../text/describeText';
import { hasKind } from '../text/tagTerms';

const SHARED_NAMES = SHEET_FIELDS.filter(
  ({ name, kind, isRequired }) =>
    isRequired && name !== 'finish' && ['category', 'choice', 'country'].includes(kind),
).map(({ name }) => name);

/** Drops 'other' and 'imported', which name no finish or country. */
const selectValid = (value) => (value === 'other' || value === 'imported' ? undefined : value);

const isStoneName = ({ terms, nameWords }) =>
  !hasKind(terms, 'service', 'piece') && !nameWords.some((word) => OTHER_MATERIAL_TOKENS.has(word));

function getName({ table, name, siblingProduct }) {
  if (table.hasIds) return name.text;
  const { text, label, hasMeasure, finish } = siblingProduct
    ? describeText(siblingProduct.nameAr)
    : name;
  // The label has no diacritics, so a name with nothing to remove is kept as it was typed.
  return hasMeasure || finish || /^(?:[\d٠-٩]+ ?[-.)]|[*•-])|\*$/.test(text) ? label : text;
}

/** Gives the record of a new product the values that its name, headings or other finishes state. */
export function completeNewRecord(record) {
  const { storedProduct, siblingProduct, isUnmatched, name, group } = record;
  if (storedProduct || isUnmatched) return record;
  if (!record.values.type && !siblingProduct && !isStoneName(name))
    return { ...record, errors: [{ code: 'sheet-not-stone' }] };
  const values = {
    categoryId: group.categoryId,
    type: name.type ?? group.type,
    origin: name.origin ?? group.origin,
    ...(siblingProduct &&
      Object.fromEntries(SHARED_NAMES.map((key) => [key, siblingProduct[key]]))),
    ...record.values,
  };
  const { data: nameAr, error } = productFieldSchemas.nameAr.safeParse(getName(record));
  return {
    ...record,
    errors: error && record.errors.length === 0 ? [{ code: 'sheet-name-missing' }] : record.errors,
    values: omitUndefined({
      ...values,
      nameAr,
      finish: selectValid(values.finish),
      origin: selectValid(values.origin),
    }),
  };
}
