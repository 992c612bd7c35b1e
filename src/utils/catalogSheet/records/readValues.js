/** Reads a row's product fields, from their columns and from the words in its other cells. */
import { omitUndefined } from '@marmar/domain';

import { getCell } from '../../table';
import { describeText } from '../text/describeText';
import { parseSlabSize } from '../text/lengths';
import { isBlankCell } from '../text/readPriceText';
import { collectCellErrors, parseFieldCell } from './parseFieldCell';
import { readVariant } from './readSection';

/** A number's format can hold its unit, as in `0 "سم"`. */
function getShownCell(row, columnIndex) {
  const shownText = row.shownTexts?.[columnIndex] ?? '';
  return /[a-df-z\u0621-\u064A"]/i.test(shownText) ? shownText : getCell(row, columnIndex);
}

/** «مستورد» as an origin, or a supplier's «رخام» as a category, only narrows what the stone is. */
function isGroupCell({ role }, cell, catalog) {
  if (role === 'section') return true;
  if (role === 'origin') return describeText(cell).origin === 'imported';
  if (role !== 'categoryId' || catalog.categoriesById.has(cell)) return false;
  const { isPure, type, origin } = describeText(cell);
  return isPure && Boolean(type || origin) && catalog.findCategories(cell).length === 0;
}

function readGroupCell({ role }, cell, catalog) {
  const { type, origin, label } = describeText(cell);
  if (role === 'origin') return { origin };
  const [category] = catalog.findCategories(cell);
  return { ...omitUndefined({ type, origin }), categoryId: category?.id, categoryName: label };
}

/** Returns `[{ thicknessesMm?, finish? }]` for the row's texts that can state them. */
function listVariants(row, columns, { thicknessesMm, finish }) {
  const cellVariants = columns
    .filter(({ role }) => ['details', 'notes', 'thicknessesMm', 'finish', 'section'].includes(role))
    .map(({ role, columnIndex }) => {
      const cell = getShownCell(row, columnIndex);
      const { [role]: ownValue, ...variant } = readVariant(
        [cell],
        ({ isPure }) => role !== 'notes' || isPure,
      );
      return variant;
    });
  return [omitUndefined({ thicknessesMm, finish }), ...cellVariants];
}

/**
 * Returns `{ values, clearedNames, group, errors }`. `clearedNames` are the optional fields whose cell
 * is blank, and `group` is as in `readSection`. `context` is `{ catalog, lengthUnitMm }`.
 */
export function readValues(row, columns, name, { catalog, lengthUnitMm }) {
  const [values, group, clearedNames] = [{}, {}, []];
  const errors = columns.flatMap((column) => {
    const { role, field, columnIndex, unitMm = lengthUnitMm } = column;
    if (!field && role !== 'slabSize' && role !== 'section') return [];
    const cell = getShownCell(row, columnIndex);
    return collectCellErrors(column, cell, () => {
      if (isBlankCell(cell)) {
        if (field && !field.isRequired) clearedNames.push(role);
      } else if (isGroupCell(column, cell, catalog)) {
        Object.assign(group, readGroupCell(column, cell, catalog));
      } else if (role === 'slabSize') {
        const [lengthCm, widthCm] = parseSlabSize(cell, unitMm);
        values.slabLengthCm = parseFieldCell('slabLengthCm', `${lengthCm} cm`, {});
        values.slabWidthCm = parseFieldCell('slabWidthCm', `${widthCm} cm`, {});
      } else {
        values[role] = parseFieldCell(role, cell, { catalog, unitMm });
      }
    });
  });
  for (const [fieldName, value] of listVariants(row, columns, name).flatMap(Object.entries)) {
    values[fieldName] ??= value;
    // A finish that the catalog lacks stays in the name, beside the one chosen for it.
    if (
      String(values[fieldName]) !== String(value) &&
      !(value === 'other' && name.finish === value)
    )
      errors.push({ code: 'sheet-variant-conflict', fieldName });
  }
  return { values, clearedNames, group, errors };
}
