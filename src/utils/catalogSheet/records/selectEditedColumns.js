import { getCell, normalizeCell } from '../../table';
import { readBaseline } from '../baseline';
import { formatFieldCell, formatPriceCell } from '../formatFieldCell';
import { findColumn } from '../layout/createTable';

/**
 * Returns `{ columns, errors, hasBaseline }` for the row of `storedProduct`: the columns whose cell is
 * neither the stored value nor the exported one, and an error for each that a colleague changed too.
 */
export function selectEditedColumns(table, row, storedProduct, catalog) {
  const baseline = getCell(row, findColumn(table, 'baseline')?.columnIndex);
  const hasBaseline = baseline !== '';
  const wasExported = readBaseline(storedProduct.id, baseline);
  if (hasBaseline && !wasExported('id', storedProduct.id))
    return { columns: [], errors: [{ code: 'sheet-baseline-mismatch' }], hasBaseline };
  const errors = [];
  const columns = table.columns.filter(({ header, columnIndex, field, price }) => {
    const key = field?.name ?? price?.thicknessMm;
    if (!key) return true;
    const cell = getCell(row, columnIndex);
    const storedCell = field
      ? formatFieldCell(field, storedProduct, catalog.categoriesById)
      : formatPriceCell(key, storedProduct, catalog.pricesById);
    // A thickness also says which prices the row has.
    if (cell === normalizeCell(storedCell)) return !hasBaseline && key === 'thicknessesMm';
    if (!hasBaseline) return true;
    if (wasExported(key, cell)) return false;
    if (storedCell !== '' && !wasExported(key, storedCell) && String(cell) !== String(storedCell))
      errors.push({ code: 'sheet-cell-edited', details: { storedCell }, header, cell });
    return true;
  });
  return { columns, errors, hasBaseline };
}
