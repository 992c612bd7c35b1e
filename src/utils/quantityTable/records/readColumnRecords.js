/** Turns the rows under one header into records. */
import { roundToHundredths } from '@marmar/domain/decimal';

import { getCell } from '../../table';
import { findDecimalSeparator } from '../mentions/numbers';
import { createCell, createCellMention } from '../mentions/scanCell';
import { findQuantityUnit, readUnit } from '../mentions/units';
import {
  DIMENSION_COLUMNS,
  NAME_COLUMNS,
  QUANTITY_COLUMNS,
  SENTENCE_COLUMNS,
} from './columnAliases';
import {
  createField,
  findHeaderLengthUnit,
  readFieldMentions,
  readHeaderMentions,
  readQuantityMentions,
  WORD_PATTERN,
} from './fields';
import { readSentenceRecords } from './readSentenceRecords';
import { selectQuantity } from './selectQuantity';

const TEXT_ROLES = [...NAME_COLUMNS, ...SENTENCE_COLUMNS, 'location', 'note', 'reference'];
const UNHEADED_COLUMN = { role: 'other', text: '', parentText: '' };
const DITTO_CELL_PATTERN = /^(?:["'〃”“]+|\/\/|,,|شرحه|مثله|نفسه|كالسابق|ditto|do\.?|same)$/;

/** A number format can hold a unit, as in `0 "م2"`, or make a percentage. */
function readCell(row, index, role) {
  const value = getCell(row, index);
  const [, shownNumber, suffix] = /^([\d.,]+) ?([^\d.,\s].*)$/.exec(row.shownTexts?.[index]) ?? [];
  if (!suffix || role === 'price' || role === 'total') return createCell(value);
  return createCell(suffix === '%' ? `${shownNumber}%` : `${roundToHundredths(value)} ${suffix}`);
}

function createRecord(row, fields) {
  const selectFields = (roles) =>
    roles.flatMap((role) => fields.filter((field) => field.role === role));
  const selectCells = (roles) =>
    selectFields(roles)
      .filter(({ cell, hasAmount }) => !hasAmount && WORD_PATTERN.test(cell.text))
      .map(({ cell }) => cell);
  const [unitField] = selectFields(['unit']);
  const [plainField] = selectFields(['quantity']);
  const statedUnit =
    readUnit(unitField?.cell.text ?? '')?.unit ??
    plainField?.mentions[0]?.unit ??
    (plainField?.isBlank ? undefined : findQuantityUnit(plainField?.text ?? '')?.unit);
  const { quantityField, operands, unexplainedFields } = selectQuantity(fields, statedUnit);
  const priceFields = selectFields(selectFields(['price']).length > 0 ? ['price', 'total'] : []);
  const otherFields = fields.filter(
    (field) => field !== quantityField && !operands.includes(field) && !priceFields.includes(field),
  );
  const hasStoneColumn = selectFields([...NAME_COLUMNS, ...SENTENCE_COLUMNS]).length > 0;
  const sentenceCells = selectCells(hasStoneColumn ? SENTENCE_COLUMNS : ['other']);
  const nameCells = selectCells(NAME_COLUMNS);
  const hasAmount =
    selectFields(QUANTITY_COLUMNS).some(
      (field) => field.hasAmount && !priceFields.includes(field),
    ) ||
    unexplainedFields.length > 0 ||
    (nameCells.length + sentenceCells.length > 0 && Boolean(quantityField));
  const cells = fields.map(({ cell }) => cell).filter(({ text }) => text !== '');
  // A heading, or an item typed as a sentence, can stand in any column.
  if (!hasAmount && cells.length <= 1) return readSentenceRecords([row])[0];
  return {
    rowNumber: row.rowNumber,
    cells,
    mentions: [
      ...(quantityField
        ? readQuantityMentions(
            quantityField,
            priceFields.map(({ value }) => value),
          )
        : []),
      ...otherFields.flatMap(readFieldMentions),
      ...unexplainedFields.map(({ role, cell, value }) =>
        createCellMention(cell, { type: 'operand', role, value }),
      ),
    ],
    nameCells,
    sentenceCells,
    noteCells: [
      ...new Set([
        ...sentenceCells,
        ...selectCells(['area', 'location', 'finish', 'other']),
        ...selectCells(['reference', ...DIMENSION_COLUMNS]).filter(({ text }) => !/\d/.test(text)),
      ]),
    ],
    remark: selectFields(['note'])[0]?.cell.source,
    hasAmount,
    hasItemCells: selectFields(['unit', ...DIMENSION_COLUMNS]).some(
      ({ cell, mentions }) => mentions.length > 0 || readUnit(cell.text),
    ),
    hasLocation: selectCells(['location']).length > 0,
    isQuantityRepeated: row.repeatedIndexes?.includes(fields.indexOf(quantityField)),
  };
}

export function readColumnRecords(rows, headerColumns) {
  const columnCount = Math.max(headerColumns.length, ...rows.map((row) => row.cells.length));
  const columns = Array.from({ length: columnCount }, (_, index) => {
    const header = headerColumns[index] ?? UNHEADED_COLUMN;
    const column = {
      ...header,
      headerMentions: readHeaderMentions(header.text),
      lengthUnit: findHeaderLengthUnit(header),
    };
    const cells = [];
    for (const row of rows) {
      const cell = readCell(row, index, column.role);
      const isDitto = DITTO_CELL_PATTERN.test(cell.text) && !SENTENCE_COLUMNS.includes(column.role);
      cells.push(isDitto ? { ...(cells.findLast(({ text }) => text !== '') ?? cell) } : cell);
    }
    const texts = TEXT_ROLES.includes(column.role) ? [] : cells.map(({ text }) => text);
    return { column, cells, texts, decimalSeparator: findDecimalSeparator(texts) };
  });
  const tableSeparator = findDecimalSeparator(columns.flatMap(({ texts }) => texts));
  return rows.map((row, rowIndex) =>
    createRecord(
      row,
      columns.map(({ column, cells, decimalSeparator = tableSeparator }) =>
        createField(column, cells[rowIndex], decimalSeparator),
      ),
    ),
  );
}
