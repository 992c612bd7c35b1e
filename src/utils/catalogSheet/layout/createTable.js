/** Builds a table's columns from a block of a sheet and the user's corrections. */
import { getCell } from '../../table';
import { SHEET_FIELDS } from '../sheetFields';
import { describeText } from '../text/describeText';
import { findUnitMm } from '../text/lengths';
import { listDepartures, readHeaderBasis } from '../text/priceBasis';
import { isAmountCell, isBlankCell, isPriceCell } from '../text/readPriceText';
import { hasKind } from '../text/tagTerms';
import { inferRoles } from './inferRoles';
import { readHeader } from './readHeader';

const MAX_SAMPLE_COUNT = 200;
const REPEATABLE_ROLES = ['price', 'details', 'notes', 'section', 'unit', 'ignored'];
const BASIS_PENALTIES = { unit: 8, grade: 4, currency: 2, vat: 1 };

function sampleColumns({ headers, rows }) {
  // A row with one cell is usually a heading.
  const fullRows = rows.filter(({ cells }) => cells.filter((cell) => cell !== '').length > 1);
  const dataRows = fullRows.length > 0 ? fullRows : rows;
  const columnCount = dataRows.reduce(
    (count, { cells }) => Math.max(count, cells.length),
    headers.length,
  );
  return Array.from({ length: columnCount }, (_, columnIndex) => {
    const samples = [];
    for (let index = 0; index < dataRows.length && samples.length < MAX_SAMPLE_COUNT; index += 1) {
      const cell = getCell(dataRows[index], columnIndex);
      if (!isBlankCell(cell)) samples.push(cell);
    }
    return { columnIndex, header: headers[columnIndex] ?? '', samples };
  }).filter(({ header, samples }) => header !== '' || samples.length > 0);
}

/** `penalty` is 0 for a column in the list basis, and greater the harder it is to convert. */
function createPrice({ header, isStoneColumn }, thicknessText, headers) {
  const { thicknessMm, finish } = readHeader(header).price ?? {};
  // Beside «النائمة», «القائمة» is a stair's riser and not the price list.
  const isRiser =
    /قائم[ةه]/.test(header) && headers.some((text) => hasKind(describeText(text).terms, 'piece'));
  const basis = {
    ...(isRiser && { unit: { value: 'other', text: header } }),
    ...readHeaderBasis(header),
  };
  return {
    thicknessMm: thicknessText ? Number(thicknessText) : thicknessMm,
    finish,
    stoneName: isStoneColumn ? header : undefined,
    basis,
    penalty: listDepartures(basis).reduce((sum, [key]) => sum + BASIS_PENALTIES[key], 0),
  };
}

/** True for the sheet name or title of stock counts, costs or old prices. */
function isOtherAmountTitle(title) {
  const { terms } = describeText(title);
  return hasKind(terms.slice(0, 3), 'otherAmount') && !hasKind(terms, 'percent');
}

/**
 * Returns `block` with `{ key, sheetName, columns, priceColumns, hasIds, isPriceColumnUnknown }`.
 * `columnRoles` maps a column's `key` to the role that the user chose: a field's name, a key of
 * HEADER_ALIASES, 'section', 'ignored', 'price', or 'price:20' for one thickness.
 */
export function createTable(block, { sheetName, catalog, columnRoles }) {
  const titles = [sheetName, ...block.leadRows.slice(-1).map(({ cells }) => cells.join(' '))];
  const hasOtherAmounts = titles.some(isOtherAmountTitle);
  const inferredColumns = inferRoles(sampleColumns(block), catalog);
  const tableKey = `${sheetName}:${block.rowNumber}:${block.headers.length}`;
  const getKey = ({ columnIndex }) => `${tableKey}:${columnIndex}`;
  const usedRoles = new Set(inferredColumns.map((column) => columnRoles[getKey(column)]));
  const columns = inferredColumns.map((column) => {
    const isRefused =
      column.role === 'price'
        ? hasOtherAmounts
        : usedRoles.has(column.role) && !REPEATABLE_ROLES.includes(column.role);
    const [role, thicknessText] = (
      columnRoles[getKey(column)] ?? (isRefused ? 'ignored' : column.role)
    ).split(':');
    usedRoles.add(role);
    return {
      ...column,
      key: getKey(column),
      header: column.header.replace(/\s+/g, ' '),
      role,
      field: SHEET_FIELDS.find(({ name }) => name === role),
      price: role === 'price' ? createPrice(column, thicknessText, block.headers) : undefined,
      unitMm: findUnitMm(column.header),
    };
  });
  const priceColumns = columns.filter(({ price }) => price);
  const mayHoldPrices = ({ key, role, header, samples }) =>
    role === 'ignored' &&
    !columnRoles[key] &&
    !readHeader(header).role?.match(/^(?!price$)/) &&
    samples.some(hasKind(describeText(header).terms, 'price') ? isPriceCell : isAmountCell);
  return {
    ...block,
    key: tableKey,
    sheetName,
    columns,
    priceColumns,
    hasIds: columns.some(({ role }) => role === 'id'),
    isPriceColumnUnknown: priceColumns.length === 0 && columns.some(mayHoldPrices),
  };
}

export const findColumn = ({ columns }, role) => columns.find((column) => column.role === role);
