/** Finds a bill's header, which may span two rows, and the role of each column. */
import { findHeaderRow } from '../table/findHeaderRow';
import { getCell } from '../table/rows';
import { normalizeMeasureText, readUnit } from './measureText';

const splitAliases = (text) => text.split('|');

const COLUMN_ALIASES = {
  stone: splitAliases(
    'الخامة|الخامات|اسم الخامة|نوع الخامة|نوع الرخام|نوع الجرانيت|نوع الحجر|الصنف|اسم الصنف|المنتج|المادة|الرخام|الجرانيت|الحجر|الاسم|stone|stone type|material|product|marble|granite|item name|name',
  ),
  type: splitAliases('النوع|type'),
  color: splitAliases('اللون|color|colour'),
  origin: splitAliases('المنشأ|origin'),
  description: splitAliases(
    'بيان الأعمال|البيان|الوصف|وصف البند|التوصيف|الأعمال|description|item description|desc|particulars|scope',
  ),
  specification: splitAliases(
    'المواصفات|المواصفة|التفاصيل|specification|specifications|spec|specs|details',
  ),
  item: splitAliases('البند|البنود|العنصر|item|element'),
  totalQuantity: splitAliases(
    'إجمالي الكمية|إجمالي الكميات|الكمية الإجمالية|الكمية الكلية|total quantity|total qty',
  ),
  quantity: splitAliases(
    'الكمية|الكميات|الكمية المطلوبة|المطلوب|الأمتار|quantity|qty|qnty|quant|q ty',
  ),
  area: splitAliases('إجمالي المساحة|المساحة|المسطح|م2|متر مربع|total area|area|sqm|m2'),
  count: splitAliases('العدد|عدد القطع|قطعة|count|pcs|pieces|nos|no of pieces|no of pcs'),
  slabCount: splitAliases('عدد الألواح|الألواح|لوح|slabs|no of slabs'),
  linearQuantity: splitAliases('م.ط|متر طولي|lm|linear metres|linear meters'),
  total: splitAliases('الإجمالي|المجموع|total'),
  unit: splitAliases('الوحدة|وحدة القياس|unit|units|uom|unit of measure'),
  length: splitAliases('الطول|length|len|l'),
  width: splitAliases('العرض|الارتفاع|العمق|width|height|depth|w|h'),
  size: splitAliases('المقاس|المقاسات|الأبعاد|القياس|size|sizes|dimensions|dimension|dims'),
  thickness: splitAliases('السمك|السماكة|التخانة|thickness|thick|thk|t'),
  finish: splitAliases('التشطيب|finish'),
  location: splitAliases(
    'المكان|الموقع|الفراغ|الاستخدام|الغرفة|المنطقة|location|room|zone|usage|application',
  ),
  note: splitAliases('ملاحظة|ملاحظات|ملحوظة|note|notes|remarks|remark|comments|comment'),
};

export const NAME_COLUMNS = ['stone', 'type', 'color', 'origin'];
export const SENTENCE_COLUMNS = ['item', 'description', 'specification'];
export const UNIT_BY_COLUMN = {
  area: 'm2',
  linearQuantity: 'linear_m',
  slabCount: 'slab',
  count: 'piece',
};
export const QUANTITY_COLUMNS = [
  'totalQuantity',
  'quantity',
  'total',
  ...Object.keys(UNIT_BY_COLUMN),
];

const QUANTITY_HEADER_PATTERN = /كميه|qty|quantity/;
const PRICE_HEADER_PATTERN = /سعر|فيه|قيمه|تكلفه|مبلغ|جنيه|price|rate|cost|amount|egp/;

const hasAnyColumn = (columnIndexes, keys) => keys.some((key) => key in columnIndexes);
const hasStoneColumn = (columnIndexes) =>
  hasAnyColumn(columnIndexes, [...NAME_COLUMNS, ...SENTENCE_COLUMNS]);
const isSufficient = (columnIndexes) =>
  (hasStoneColumn(columnIndexes) || Object.keys(columnIndexes).length >= 3) &&
  hasAnyColumn(columnIndexes, QUANTITY_COLUMNS);

function createColumns(cells) {
  const header = findHeaderRow([{ cells }], COLUMN_ALIASES, isSufficient);
  if (!header) return null;
  const headerTexts = cells.map(normalizeMeasureText);
  return {
    indexes: header.columnIndexes,
    headerRow: { cells },
    otherIndexes: [...cells.keys()].filter(
      (index) =>
        !Object.values(header.columnIndexes).includes(index) &&
        !PRICE_HEADER_PATTERN.test(headerTexts[index]),
    ),
    hasStoneColumn: hasStoneColumn(header.columnIndexes),
    hasPrices: headerTexts.some((text) => PRICE_HEADER_PATTERN.test(text)),
    hasSeveralQuantities:
      headerTexts.filter((text) => QUANTITY_HEADER_PATTERN.test(text)).length > 1,
  };
}

function isUnitLabel(cell) {
  const text = normalizeMeasureText(cell).replace(/[()[\]-]/g, '');
  return /^(?:[cm]?m|[سم]?م|متر|جنيه|egp)?$/.test(text) || readUnit(text) !== null;
}

const hasNumberCell = (row) => row.cells.some((cell) => /^\d/.test(normalizeMeasureText(cell)));

/** Returns `{ columns, rowCount }` when `row` begins a header, else null. */
export function readHeader(row, nextRow) {
  const columns = row.cells.length > 1 && !hasNumberCell(row) && createColumns(row.cells);
  if (!columns) return null;
  if (!nextRow || hasNumberCell(nextRow)) return { columns, rowCount: 1 };
  if (nextRow.cells.every(isUnitLabel)) {
    const unitColumns = createColumns(
      row.cells.map((cell, index) => `${cell} (${getCell(nextRow, index)})`),
    );
    return { columns: unitColumns ?? columns, rowCount: 2 };
  }
  // A merged cell such as «المقاس» stands above «طول», «عرض» and «سمك».
  const mergedColumns = createColumns(
    Array.from(
      { length: Math.max(row.cells.length, nextRow.cells.length) },
      (_, index) => getCell(nextRow, index) || getCell(row, index),
    ),
  );
  const hasMoreColumns =
    mergedColumns &&
    Object.keys(mergedColumns.indexes).length > Object.keys(columns.indexes).length;
  return hasMoreColumns ? { columns: mergedColumns, rowCount: 2 } : { columns, rowCount: 1 };
}
