/** Turns the rows under one header, or rows without a header, into records with named fields. */
import { roundToHundredths } from '@marmar/domain/decimal';

import { isNumericCell } from '../table';
import { readNumberColumn } from '../table/readNumberColumn';
import { getCell } from '../table/rows';
import { NAME_COLUMNS, QUANTITY_COLUMNS, SENTENCE_COLUMNS, UNIT_BY_COLUMN } from './findColumns';
import { extractQuantities, findUnitMention, normalizeMeasureText, readUnit } from './measureText';
import { readDimensions } from './readDimensions';

const DIMENSION_COLUMNS = ['length', 'width', 'thickness', 'size'];
const ROW_NUMBER_CELL_PATTERN = /^[\d٠-٩۰-۹.\-/]+$/;
const ROW_NUMBER_PREFIX_PATTERN = /^[\d٠-٩۰-۹]{1,3}[-.)] /;
const LEADING_UNIT_PATTERN = /^(?:بالمتر \S+|بالعدد|بالقطعه|باللوح)/;

const hasWord = (cell) => /[a-z\u0621-\u064A]{2}|^["'〃”“/]+$/i.test(cell);
const joinTexts = (cells, separator) => cells.filter(hasWord).join(separator);
const createDimensionFields = (getField) =>
  Object.fromEntries(DIMENSION_COLUMNS.map((key) => [key, getField(key)]));

/** Returns the key of the column that holds the quantity to order, or null when that is unclear. */
function selectQuantityColumn(
  { hasPrices, hasSeveralQuantities, indexes },
  numbers,
  unit,
  isFilled,
) {
  if (isFilled('totalQuantity')) return 'totalQuantity';
  const isTotalAQuantity = !hasPrices && numbers.total !== null;
  if (hasSeveralQuantities) return isTotalAQuantity ? 'total' : null;
  const repeatedQuantity = (numbers.quantity ?? numbers.area) * numbers.count;
  if (isTotalAQuantity && repeatedQuantity > 0 && Math.abs(repeatedQuantity - numbers.total) < 0.02)
    return 'total';
  if (numbers.area !== null && !unit) return 'area';
  if (isFilled('quantity')) return 'quantity';
  const unitColumn = Object.keys(UNIT_BY_COLUMN).find(
    (key) => numbers[key] !== null && (!unit || unit === UNIT_BY_COLUMN[key]),
  );
  if (unitColumn) return unitColumn;
  const isOnlyAmount = QUANTITY_COLUMNS.every((key) => key === 'count' || !(key in indexes));
  // Beside a length, a count in a row of metres could also be the number of pieces.
  if (
    isFilled('count') &&
    (unit === 'slab' || (isOnlyAmount && !isFilled('length') && !isFilled('size')))
  )
    return 'count';
  return isTotalAQuantity && !('quantity' in indexes) ? 'total' : null;
}

function readQuantity(columns, getField, numbers, sentence) {
  const unitCell = getField('unit').cell;
  const inlineQuantities = extractQuantities(getField('quantity').cell);
  const inlineQuantity =
    inlineQuantities.remainingText === ';' ? inlineQuantities.quantities[0] : null;
  const statedUnit =
    unitCell === ''
      ? (inlineQuantity?.unit ??
        findUnitMention(getField('quantity').header) ??
        readUnit(LEADING_UNIT_PATTERN.exec(normalizeMeasureText(sentence)) ?? ''))
      : readUnit(unitCell);
  const key = selectQuantityColumn(
    columns,
    numbers,
    statedUnit,
    (column) => getField(column).cell !== '',
  );
  if (!key) return { unit: statedUnit ?? '', quantity: '' };
  const { cell, header } = getField(key);
  const impliedUnit = UNIT_BY_COLUMN[key] ?? findUnitMention(header);
  return {
    unit: statedUnit ?? (unitCell === '' ? impliedUnit : null) ?? '',
    // A workbook stores a formula's result unrounded, while its cell shows two decimals.
    quantity:
      typeof cell === 'number'
        ? roundToHundredths(cell)
        : (numbers[key] ?? inlineQuantity?.quantityText ?? cell),
  };
}

/** A record is `{ row, nameText, sentence, line, isSizeAmbiguous, hasAmount }`. */
export function readColumnRecords(rows, columns) {
  const numberColumns = QUANTITY_COLUMNS.map((key) => [
    key,
    readNumberColumn(rows.map((row) => getCell(row, columns.indexes[key]))),
  ]);
  return rows.map((row, rowIndex) => {
    const getField = (key) => ({
      cell: getCell(row, columns.indexes[key]),
      header: getCell(columns.headerRow, columns.indexes[key]),
    });
    const getCells = (keys) => keys.map((key) => getField(key).cell);
    const numbers = Object.fromEntries(
      numberColumns.map(([key, values]) => [key, values[rowIndex]]),
    );
    const nameText = joinTexts(getCells(NAME_COLUMNS), ' ');
    const otherCells = columns.otherIndexes.map((index) => getCell(row, index));
    const sentence = joinTexts(
      columns.hasStoneColumn ? getCells(SENTENCE_COLUMNS) : otherCells,
      '\n',
    );
    const { unit, quantity } = readQuantity(columns, getField, numbers, sentence);
    const pieceAreaM2 = unit === 'm2' ? quantity / (numbers.count || 1) : null;
    const { dimensions, isAmbiguous } = readDimensions(
      createDimensionFields(getField),
      [nameText, sentence, ...otherCells].join(';'),
      pieceAreaM2,
    );
    // In an English bill, "Area" can also head the location.
    const locationCells = getCells(numbers.area === null ? ['area', 'location'] : ['location']);
    // Words under another header, such as an edge profile, are kept. Its numbers may be prices.
    const otherTexts = otherCells.filter((cell) => !/\d/.test(normalizeMeasureText(cell)));
    const note = joinTexts(
      [sentence, ...locationCells, ...getCells(['finish']), ...otherTexts],
      '، ',
    );
    return {
      row,
      nameText,
      sentence,
      line: { unit, quantity, ...dimensions, note: `${note}\n${getField('note').cell}`.trim() },
      isSizeAmbiguous: isAmbiguous,
      hasAmount:
        getCells(['unit', 'totalQuantity', 'quantity', 'count']).some((cell) => cell !== '') ||
        quantity !== '',
    };
  });
}

/** Without a header a row is read as a sentence, whose quantity is the one number with a unit. */
export function readSentenceRecord(row) {
  const cells = row.cells.filter(
    (cell, index) =>
      cell !== '' &&
      !(index === 0 && ROW_NUMBER_CELL_PATTERN.test(cell) && !readUnit(getCell(row, 1))),
  );
  const unitIndex = cells.findIndex(readUnit);
  const numberCells = cells.filter(isNumericCell);
  const sentence = cells.join(' ، ').replace(ROW_NUMBER_PREFIX_PATTERN, '');
  const quantities =
    unitIndex >= 0
      ? numberCells.map((quantityText) => ({ quantityText, unit: readUnit(cells[unitIndex]) }))
      : extractQuantities(sentence).quantities;
  const [{ unit = '', quantityText = '' } = {}] = quantities.length === 1 ? quantities : [];
  const { dimensions, isAmbiguous } = readDimensions(
    createDimensionFields(() => ({ cell: '', header: '' })),
    sentence,
    null,
  );
  return {
    row,
    nameText: '',
    sentence,
    line: { unit, quantity: quantityText, ...dimensions, note: sentence },
    isSizeAmbiguous:
      isAmbiguous || (unitIndex < 0 && quantities.length === 1 && numberCells.length > 0),
    hasAmount: /\d/.test(normalizeMeasureText(sentence)),
  };
}
