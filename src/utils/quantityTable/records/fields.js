/** A field is a cell under a header. Its column's role says what its numbers mean. */
import { roundToHundredths, sumValues } from '@marmar/domain/decimal';
import { parseNumber } from '../../table';

import { LETTER, matchWord } from '../mentions/patterns';
import { createCell, createCellMention, scanCell } from '../mentions/scanCell';
import { findLengthUnit, findQuantityUnit, LENGTH_UNIT, readUnit } from '../mentions/units';
import { DIMENSION_COLUMNS, NAME_COLUMNS, UNIT_BY_COLUMN } from './columnAliases';
import { findPricedValue } from './selectQuantity';

const HEADER_MENTION_TYPES = ['size', 'thickness', 'unlabelled', 'multiplier', 'unknown'];
// In «سمك 2 سم» the unit belongs to the header's own number, and «م» alone heads the serial numbers.
const HEADER_UNIT_PATTERN = new RegExp(`(?<!\\d ?)(?!^م$)${matchWord(LENGTH_UNIT)}`);

export const WORD_PATTERN = new RegExp(`${LETTER}{2}|^["'〃”“/]+$`);

/** Returns what a header such as «الكمية سمك 2 سم» or "Area (sq yd)" says about its cells. */
export function readHeaderMentions(text) {
  const cell = createCell(text.replace(/[\d.]+ ?[%٪]/, ''));
  return scanCell(cell).filter(({ type }) => HEADER_MENTION_TYPES.includes(type));
}

/** Returns the unit of a column's unitless lengths. A column of any role can hold a size. */
export function findHeaderLengthUnit({ role, text, parentText }) {
  return DIMENSION_COLUMNS.includes(role)
    ? (findLengthUnit(text) ?? findLengthUnit(parentText))
    : findLengthUnit(
        HEADER_UNIT_PATTERN.exec(text)?.[0] ?? HEADER_UNIT_PATTERN.exec(parentText)?.[0] ?? '',
      );
}

export function createField(column, cell, decimalSeparator) {
  const mentions = ['price', 'unit'].includes(column.role)
    ? []
    : scanCell(cell, decimalSeparator).map((mention) => ({
        ...mention,
        headerUnit: column.lengthUnit,
      }));
  const numberText = column.role === 'waste' ? cell.text.replace(/[%٪]/, '') : cell.text;
  const value = parseNumber(numberText, decimalSeparator);
  const hasAmount =
    value !== 0 &&
    mentions[0]?.startIndex === 0 &&
    mentions[0].type !== 'irrelevant' &&
    !WORD_PATTERN.test(cell.text.slice(mentions[0].endIndex));
  return { ...column, cell, mentions, value, hasAmount, isBlank: /^[-_ ]*$/.test(cell.text) };
}

function readDimensionMentions({ role, lengthUnit, mentions, cell }) {
  return mentions.flatMap((mention) => {
    if (mention.value === 0) return [];
    if (mention.type === 'irrelevant') return { ...mention, type: 'unknown' };
    const isLength = ['number', 'unlabelled'].includes(mention.type) || mention.isMetres;
    if (!isLength || mentions.length > 1) return mention;
    return createCellMention(cell, {
      type: role === 'size' ? 'unlabelled' : role,
      numberText: mention.numberText ?? cell.text.replace(/[^\d.,٫،]/g, ''),
      lengthUnit: mention.isMetres ? 'm' : (mention.lengthUnit ?? lengthUnit),
      isColumn: true,
    });
  });
}

/** Returns the field's quantity, followed by whatever else its cell and its header say. */
export function readQuantityMentions(
  { role, text, cell, mentions, headerMentions, value },
  prices,
) {
  const headerUnit = findQuantityUnit(text);
  const columnFields = {
    isColumn: true,
    headerUnit:
      headerUnit?.unit || !UNIT_BY_COLUMN[role] ? headerUnit : { unit: UNIT_BY_COLUMN[role] },
  };
  // A cell such as «20+15» is a quantity because its column is.
  const [amount, ...otherMentions] = /^[\d.,٫ ]+(?:\+[\d.,٫ ]+)+$/.test(cell.text)
    ? [{ type: 'number', value: sumMentions(mentions) }]
    : mentions;
  if (amount?.type === 'quantity')
    return [{ ...amount, ...columnFields }, ...otherMentions, ...headerMentions];
  const isPlainNumber =
    amount?.type === 'number' &&
    !/[^\d.,٫٬، +~]/.test(cell.text.replace(/حوالي|تقريبا|approx|about/, ''));
  const cellValue =
    findPricedValue(cell.text, prices) ?? value ?? (isPlainNumber ? amount.value : null);
  return [
    createCellMention(cell, {
      type: 'quantity',
      // A workbook stores a formula's result unrounded, while its cell shows two decimals.
      value: cell.isStoredNumber ? roundToHundredths(cellValue) : cellValue,
      ...columnFields,
    }),
    ...otherMentions,
    ...headerMentions,
  ];
}

function sumMentions(mentions) {
  const values = mentions.map(({ value }) => value);
  return values.every(Number.isFinite) ? roundToHundredths(sumValues(values)) : null;
}

export function readFieldMentions(field) {
  const { role, cell, mentions } = field;
  if (field.isBlank) return [];
  if (DIMENSION_COLUMNS.includes(role)) return readDimensionMentions(field);
  if (role === 'unit') {
    const unit = readUnit(cell.text);
    return [createCellMention(cell, { type: unit ? 'unit' : 'unknown', ...unit, isColumn: true })];
  }
  if (NAME_COLUMNS.includes(role))
    return [...mentions, ...field.headerMentions.filter(({ type }) => type !== 'unknown')];
  const isLabel = role === 'reference' || (role === 'item' && !WORD_PATTERN.test(cell.text));
  if (isLabel)
    return mentions.filter(
      ({ type }) =>
        ['multiplier', 'unknown', 'size'].includes(type) && !cell.source.startsWith('#'),
    );
  // In an English bill, "Area" can also head the location.
  const isLocation = role === 'location' || (role === 'area' && !field.hasAmount);
  return isLocation ? mentions.filter(({ type }) => type !== 'number') : mentions;
}
