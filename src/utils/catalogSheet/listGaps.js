/** The values that rows lack, and that the user can choose in the preview. */
import { productFieldSchemas } from '@marmar/domain';

import { groupByKey } from '../groupByKey';
import { SHEET_FIELDS } from './sheetFields';

const FILLABLE_FIELDS = new Map(
  SHEET_FIELDS.filter(
    ({ kind, valueLabels }) => valueLabels || kind === 'category' || kind === 'thickness',
  ).map((field) => [field.name, field]),
);

const isGap = ({ fieldName }) => FILLABLE_FIELDS.has(fieldName);

export const hasGaps = ({ errors = [] }) => errors.some(isGap);

/** Returns `[{ key, field, text, rows }]`: a gap for each missing field and each unreadable `text`. */
export function listGaps(rows) {
  const rowGaps = rows.flatMap((row) =>
    row.errors.filter(isGap).map(({ code, fieldName, cell = '' }) => ({
      row,
      field: FILLABLE_FIELDS.get(fieldName),
      text: code === 'sheet-price-thickness-missing' ? '' : String(cell),
    })),
  );
  return [...groupByKey(rowGaps, ({ field, text }) => `${field.name}:${text}`)].map(
    ([key, gaps]) => ({
      key,
      field: gaps[0].field,
      text: gaps[0].text,
      rows: [...new Set(gaps.map(({ row }) => row))],
    }),
  );
}

/** Returns `fills` (see `planCatalogImport`) with `updateFill(fill)` applied to each of `rows`. */
export function updateFills(fills, rows, updateFill) {
  const recordKeys = rows.flatMap((row) => row.recordKeys);
  return {
    ...fills,
    ...Object.fromEntries(recordKeys.map((key) => [key, updateFill(fills[key])])),
  };
}

/** Returns `fills` with the picker values that `choices` holds by gap key. */
export function fillGaps(fills, gaps, choices) {
  return gaps
    .filter(({ key }) => choices[key])
    .reduce((nextFills, { key, field: { name, list }, rows }) => {
      const value = productFieldSchemas[name].parse(list ? [choices[key]] : choices[key]);
      return updateFills(nextFills, rows, (fill) => ({ ...fill, [name]: value }));
    }, fills);
}
