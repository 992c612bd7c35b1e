/** Finds the product table in a sheet: its field columns, price columns and data rows. */
import { DomainError, MAX_THICKNESS_MM, normalizeCharacters } from '@marmar/domain';

import { getNameKey, tokenizeText } from '../search/tokenize';
import { findHeaderRow, getCell, readNumberColumn } from '../table';
import { findUnitMm, parseThicknesses } from './lengths';
import { COLUMN_FIELDS } from './sheetFields';
import { HEADER_ALIASES, PRICE_HEADER_WORDS, PRICE_WORDS } from './vocabulary';

const COLUMN_ALIASES = Object.fromEntries(
  COLUMN_FIELDS.map(({ name, header }) => [
    name,
    [header, name, ...(HEADER_ALIASES[name]?.split('|') ?? [])],
  ]),
);
const PRICE_TOKENS = tokenizeText(PRICE_WORDS);
const PRICE_HEADER_TOKENS = [...PRICE_TOKENS, ...tokenizeText(PRICE_HEADER_WORDS)];
const SQUARE_METRE_PATTERN = /[mم]\s?[2²](?!\d|\s*(?:cm|سم(?!ك)))/gi;
const NUMBER_UNIT_PATTERN =
  /egp|l\.?e\.?|e£|جنيها?|ج\.?\s?م\.?|ج|(?:kg|كجم)?\s?\/\s?[mم][23²³٢٣]/gi;
const TOTAL_ROW_KEYS = ['الإجمالي', 'المجموع', 'total', 'grand total'].map(getNameKey);

/** Returns `{ thicknessMm }` for a list price's header (undefined if it names none), else null. */
function parsePriceHeader(header) {
  const text = normalizeCharacters(header).replace(SQUARE_METRE_PATTERN, ' ');
  const words = tokenizeText(text.replace(/\d/g, ' '));
  if (/[$€%]/.test(text) || !words.some((word) => PRICE_TOKENS.includes(word))) return null;
  if (!words.every((word) => PRICE_HEADER_TOKENS.includes(word))) return null;
  const lengthTexts = text.match(/\d+(?:[.,٫]\d+)?\s*(?:mm|cm|مم|ملم|سم)?/gi);
  if (!lengthTexts) return { thicknessMm: undefined };
  try {
    const [thicknessMm, ...otherValues] = parseThicknesses(lengthTexts.join(' ').replace(',', '.'));
    return otherValues.length === 0 && thicknessMm <= MAX_THICKNESS_MM ? { thicknessMm } : null;
  } catch {
    return null;
  }
}

function assertDistinctColumns(columns) {
  const getColumnKey = ({ header, price }) =>
    price ? `price ${price.thicknessMm}` : getNameKey(header);
  const usedKeys = new Set();
  for (const column of columns) {
    if (usedKeys.has(getColumnKey(column))) {
      const { header } = column;
      throw new DomainError('sheet-duplicate-column', `header "${header}" repeats`, { header });
    }
    if (column.field || column.price) usedKeys.add(getColumnKey(column));
  }
}

function readNumbers(rows, columnIndex) {
  const cells = rows.map((row) => getCell(row, columnIndex));
  return readNumberColumn(
    cells.map((cell) => (typeof cell === 'string' ? cell.replace(NUMBER_UNIT_PATTERN, '') : cell)),
  );
}

/**
 * Returns `{ rows, columnCount, fieldColumns, priceColumns, ignoredHeaders }`, or null when
 * `sheetRows` has no header. A column's `numbers` holds one parsed number, or null, per row.
 */
export function findCatalogTable(sheetRows) {
  const match = findHeaderRow(
    sheetRows,
    COLUMN_ALIASES,
    (columnIndexes) => 'nameAr' in columnIndexes || 'id' in columnIndexes,
    { isPartialMatchAllowed: false },
  );
  if (!match) return null;
  const { rowIndex, columnIndexes } = match;
  const headers = sheetRows[rowIndex].cells.map(String);
  const rows = sheetRows
    .slice(rowIndex + 1)
    .filter(({ cells }) => cells.some((cell, columnIndex) => cell !== headers[columnIndex]))
    .filter(({ cells }) => !TOTAL_ROW_KEYS.includes(getNameKey(cells.find((cell) => cell !== ''))));
  const columns = headers.map((header, columnIndex) => {
    const field = COLUMN_FIELDS.find(({ name }) => columnIndexes[name] === columnIndex);
    const price = field ? null : parsePriceHeader(header);
    const numbers = price || field?.kind === 'number' ? readNumbers(rows, columnIndex) : [];
    return { header, columnIndex, field, price, numbers, unitMm: findUnitMm(header) };
  });
  assertDistinctColumns(columns);
  return {
    rows,
    columnCount: columns.length,
    fieldColumns: columns.filter(({ field }) => field),
    priceColumns: columns.filter(({ price }) => price),
    ignoredHeaders: columns
      .filter(({ header, field, price }) => header && !field && !price)
      .map(({ header }) => header),
  };
}
