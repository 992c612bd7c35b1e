/** Finds a bill's header, which may span two rows, and the role of each column. */
import { getCell, matchColumns, tokenizeAliases } from '../../table';
import { createWordPattern } from '../mentions/patterns';
import { createCell } from '../mentions/scanCell';
import { findLengthUnit, readUnit } from '../mentions/units';
import { COLUMN_ALIASES, NAME_COLUMNS, QUANTITY_COLUMNS, SENTENCE_COLUMNS } from './columnAliases';

const ALIASES = tokenizeAliases(COLUMN_ALIASES);
const QUANTITY_PATTERN = createWordPattern('كميه|كميات|مساحه|qty|quantity|quantities|area');
const PRICE_PATTERN = createWordPattern(
  'سعر|اسعار|فيه|قيمه|تكلفه|مبلغ|ثمن|جنيه|قرش|ج\\.م|ضريبه|مصنعيه|price|rate|cost|amount|value|egp|l\\.?e|usd|vat',
);
const MULTIPLIER_PATTERN = createWordPattern(
  'تكرار|عدد ال(?:ادوار|شقق|وحدات|عمارات|فيلات|فلل|غرف|نماذج|مرات|حمامات|مباني)|times|repeats?|floors|flats|apartments|villas|rooms|of units',
);
/** The roles of the columns that hold no field of a line. */
const OTHER_ROLE_PATTERNS = Object.entries({
  price: PRICE_PATTERN,
  multiplier: MULTIPLIER_PATTERN,
  waste: createWordPattern('هالك|هدر|فاقد|waste|wastage'),
  otherQuantity: QUANTITY_PATTERN,
  reference: new RegExp(
    `^(?:[مت#]|s\\.?/?n|no|s[lr]|ser|ر\\.م|pos|line|(?:ال)?(?:دور|طابق|نموذج|مبني|عماره|شقه|فيلا|مرحله|بند)|item|floor|level|building|block|villa|phase)\\.?$|${
      createWordPattern(
        'رقم|كود|رمز|مسلسل|مرجع|لوحه|تاريخ|موعد|مده|رصيد|وزن|هاتف|اولويه|نسبه التنفيذ|priority|lead time|disc|discount|no(?!\\.? of)|serial|code|ref|id|sku|mark|drawing|dwg|rev|page|date|stock|weight|phone',
      ).source
    }`,
  ),
});

const hasAnyColumn = (indexes, roles) => roles.some((role) => role in indexes);
const hasStoneColumn = (indexes) => hasAnyColumn(indexes, [...NAME_COLUMNS, ...SENTENCE_COLUMNS]);
const isSufficient = (indexes) =>
  hasAnyColumn(indexes, QUANTITY_COLUMNS) &&
  (hasStoneColumn(indexes) ||
    hasAnyColumn(indexes, ['location', 'size']) ||
    Object.keys(indexes).length >= 3);

/** Returns `[{ role, text }]` or null. `parentTexts` can hold a unit that the `labels` lack. */
function createColumns(labels, parentTexts = []) {
  const cells = labels.map((label, index) => {
    if (MULTIPLIER_PATTERN.test(label) && !QUANTITY_PATTERN.test(label)) return '';
    // "No." numbers the rows in the first columns, and counts pieces further on.
    return index > 1 && /^no\.?$/.test(label) ? 'count' : label;
  });
  const columnIndexes = matchColumns(cells, ALIASES);
  if (!isSufficient(columnIndexes)) return null;
  const roles = new Map(Object.entries(columnIndexes).map(([role, index]) => [index, role]));
  const firstIndex = Math.min(...roles.keys());
  return labels.map((label, index) => ({
    role:
      roles.get(index) ??
      OTHER_ROLE_PATTERNS.find(([, pattern]) => pattern.test(label))?.[0] ??
      (label === '' && index < firstIndex ? 'reference' : 'other'),
    text: label,
    parentText: parentTexts[index] ?? '',
  }));
}

const readLabels = (row, columnCount = row.cells.length) =>
  Array.from({ length: columnCount }, (_, index) =>
    row.repeatedIndexes?.includes(index)
      ? ''
      : createCell(getCell(row, index)).text.replace(/\n/g, ' '),
  );
const hasValue = (labels) =>
  labels.some((label) => /^\d|: ?\d|\d ?[×x*] ?\d|\d ?[مm]²/.test(label));
const countFields = (columns) => columns?.filter(({ role }) => role in COLUMN_ALIASES).length ?? 0;

function isUnitLabel(label) {
  const text = label.replace(/[()[\]-]/g, '');
  return (
    /^(?:جنيه|egp|%)?$/.test(text) ||
    readUnit(text) ||
    (!text.includes(' ') && findLengthUnit(text))
  );
}

/** A merged cell such as «المقاس» stands above «طول», «عرض» and «سمك». */
function createNestedColumns(labels, childLabels) {
  const parentTexts = [];
  labels.forEach((label, index) => {
    parentTexts.push(
      label || (childLabels[index] && childLabels[index - 1] ? parentTexts.at(-1) : ''),
    );
  });
  return createColumns(
    childLabels.map((child, index) => {
      const parent = parentTexts[index];
      const isQualified =
        PRICE_PATTERN.test(parent) || (QUANTITY_PATTERN.test(parent) && !readUnit(child));
      return isQualified ? `${child} ${parent}`.trim() : child || parent;
    }),
    parentTexts,
  );
}

/** Returns `{ columns, rowCount }` when `row` begins a header, else null. */
export function readHeader(row, nextRow, namesStone) {
  if (row.cells.length < 2 || row.cells.some((cell) => typeof cell === 'number')) return null;
  const columnCount = Math.max(row.cells.length, nextRow?.cells.length ?? 0);
  const labels = readLabels({ cells: row.cells }, columnCount);
  if (hasValue(labels) || labels.filter(Boolean).length < 2 || namesStone(row)) return null;
  const columns = createColumns(labels);
  const singleRowHeader = columns && { columns, rowCount: 1 };
  const childLabels = nextRow && readLabels(nextRow, columnCount);
  if (!nextRow || hasValue(childLabels) || namesStone(nextRow)) return singleRowHeader;

  const hasMergedParent = childLabels.some(
    (child, index) => child && !labels[index] && childLabels[index - 1] && labels[index - 1],
  );
  if (columns && !hasMergedParent && childLabels.every(isUnitLabel)) {
    const unitLabels = labels.map((label, index) =>
      childLabels[index] ? `${label} (${childLabels[index]})` : label,
    );
    return { columns: createColumns(unitLabels) ?? columns, rowCount: 2 };
  }
  if (
    !columns &&
    (!hasMergedParent || createColumns(childLabels)?.some(({ role }) => role === 'stone'))
  )
    return null;
  const nestedColumns = createNestedColumns(labels, childLabels);
  return countFields(nestedColumns) + Number(hasMergedParent) > Math.max(countFields(columns), 1)
    ? { columns: nestedColumns, rowCount: 2 }
    : singleRowHeader;
}
