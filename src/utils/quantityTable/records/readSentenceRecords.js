/** Turns rows without a header into records: typed lines, copied chat messages and bare cells. */
import { findSourceIndex, normalizeText } from '../mentions/normalizeText';
import { findDecimalSeparator } from '../mentions/numbers';
import { LETTER, matchWord } from '../mentions/patterns';
import { createCell, createCellMention, scanCell } from '../mentions/scanCell';
import { LENGTH_UNIT, markExponents, QUANTITY_UNIT, readUnit } from '../mentions/units';
import { findPricedValue } from './selectQuantity';

const DATE = '\\d{1,4}[/.-]\\d{1,2}(?:[/.-]\\d{1,4})?';
const TIME = '\\d{1,2}:\\d\\d(?::\\d\\d)?\\s?(?:ص|م|صباحا|مساء|[ap]\\.?m\\.?)?';
const TIMESTAMP = `(?:${DATE}[,،\\s]+${TIME}|${TIME}(?:[,،\\s]+${DATE})?)`;
// The sender's name goes too, since it can be a stone's: «سماحة», «نصر».
const CHAT_PREFIX_PATTERN = new RegExp(
  `^(?:\\[${TIMESTAMP}\\]|${TIMESTAMP} ?- )(?:[^:×*]{1,40}:)?\\s*`,
);
const BULLET_PATTERN = new RegExp(`^(?:(?!${LETTER}|[\\d(/"'〃”“¼-¾]|[.٫]\\d)[^])+`);
const SERIAL_PATTERN = new RegExp(
  `^\\(?(\\d{1,3})(?:((?:[./-](?:0?\\d|1[0-2]))*\\t)|( ?[-)/:]|\\.(?!\\d))|(?= ${LETTER}))\\s*(?!\\s|${QUANTITY_UNIT}|${LENGTH_UNIT}|(?:x|في) ?\\d)`,
);
export const LABEL_PATTERN = new RegExp(
  `^(${matchWord(
    'خامه|صنف|نوع|كميه|مساحه|عدد|وحده|مقاس|مقاسات|ابعاد|طول|عرض|ارتفاع|سمك|سماكه|تخانه|تشطيب|حرف|مكان|استخدام|سعر|ملاحظه|ملاحظات|material|stone|qty|quantity|area|unit|size|length|width|height|thickness|thk|finish|edge|location|use|price|notes?',
  )})\\*?(?: ?[:=]|$)[ *]*`,
);

function removePrefix(source, pattern) {
  const prefix = pattern.exec(markExponents(normalizeText(source)))?.[0] ?? '';
  return source.slice(findSourceIndex(source, prefix.length));
}

/** «1- جلالة» has a serial number. «4 شقق» and «20 - 25 م2» have one only in a numbered list. */
function removeSerialNumbers(sources) {
  const matches = sources.map((source) =>
    SERIAL_PATTERN.exec(markExponents(normalizeText(source))),
  );
  const serials = matches.filter(Boolean).map(([, digits]) => Number(digits));
  const isNumberedList =
    serials.includes(2) &&
    serials.every((serial, index) => serial === 1 || serial === serials[index - 1] + 1);
  return sources.map((source, index) => {
    if (!matches[index]) return source;
    const { 0: prefix, 1: digits, 2: cellEnd, 3: mark, input } = matches[index];
    // A first cell that follows no sequence may be the quantity.
    const isSerialCell =
      cellEnd === '\t'
        ? digits === '1' || serials.some((serial) => Math.abs(serial - digits) === 1)
        : cellEnd &&
          digits < 20 &&
          serials.filter((serial) => serial === Number(digits)).length > 1;
    const isMarked =
      /\d[-).] $/.test(prefix) || ((isSerialCell || mark) && !/\d/.test(input[prefix.length]));
    return isNumberedList || isMarked ? removePrefix(source, SERIAL_PATTERN) : source;
  });
}

function splitCells(source) {
  const cells = source.split('\t').filter(Boolean).map(createCell);
  const isLabelled = cells.length > 1 && LABEL_PATTERN.exec(cells[0].text)?.[0] === cells[0].text;
  return isLabelled ? [createCell(source.replace(/:?\t/, ': '))] : cells;
}

function readCellMentions(cell, decimalSeparator) {
  const unit = readUnit(cell.text.replace(LABEL_PATTERN, '') || cell.text);
  return unit
    ? [createCellMention(cell, { type: 'unit', ...unit, isColumn: true })]
    : scanCell(cell, decimalSeparator);
}

/** A unit cell makes a quantity of the only number cell, or of one that a rate and an amount follow. */
function pairUnitCell(mentions) {
  if (!mentions.some(({ type, isColumn }) => type === 'unit' && isColumn)) return mentions;
  const [amount, ...prices] = mentions.filter(
    ({ type, cell, numberText }) => type === 'number' && numberText === cell.text,
  );
  const isPriced =
    prices.length === 2 &&
    findPricedValue(
      amount.numberText,
      prices.map(({ value }) => value),
    ) === amount.value;
  if (!amount || (prices.length > 0 && !isPriced)) return mentions;
  return [
    { ...amount, type: 'quantity', isColumn: true },
    ...mentions.filter((mention) => mention !== amount && !prices.includes(mention)),
  ];
}

/** People do not type consistently, so one line's «12,5» only makes another's «1,200» ambiguous. */
function findTypedSeparator(texts) {
  const decimalSeparator = findDecimalSeparator(texts);
  const hasCommaInBothRoles = [',', '،'].some((comma) =>
    [`\\d${comma}\\d\\d?(?!\\d)`, `\\d${comma}\\d{3}`].every((source) =>
      new RegExp(source).test(texts.join('\n')),
    ),
  );
  if (hasCommaInBothRoles) return 'mixed';
  return decimalSeparator === '.' ? '.' : undefined;
}

export function readSentenceRecords(rows) {
  const sources = removeSerialNumbers(
    rows.map(({ cells }) =>
      [CHAT_PREFIX_PATTERN, BULLET_PATTERN].reduce(removePrefix, cells.join('\t').trim()),
    ),
  );
  const decimalSeparator = findTypedSeparator(sources.map(normalizeText));
  return rows.map((row, index) => {
    const cells = splitCells(sources[index]);
    const mentions = pairUnitCell(
      cells.flatMap((cell) => readCellMentions(cell, decimalSeparator)),
    );
    return {
      rowNumber: row.rowNumber,
      cells: cells.length > 0 ? cells : row.cells.map(createCell),
      mentions,
      isSentence: true,
      nameCells: [],
      sentenceCells: cells,
      noteCells: cells.filter(({ text }) => !/^[\d.,٫٬]+$/.test(text) && !readUnit(text)),
      hasAmount: mentions.some(({ type }) => ['quantity', 'number', 'roomNumber'].includes(type)),
    };
  });
}
