/** Splits a typed line of several items, such as «جندولا 40 م2 وحلايب 25 م2», into their records. */
import { tokenizeText } from '@marmar/domain/tokenize';

import { findSourceIndex } from '../mentions/normalizeText';
import { createCellMention, maskMentions } from '../mentions/scanCell';
import { TOTAL_PATTERN, TYPE_BY_TOKEN } from '../vocabulary';

// The waw of «وايت», «وردي», «وزرة» and «واجهة» is not a conjunction.
const CONJUNCTION = '(?:and |و(?!ايت|ردي|زر|اجه) ?)';
const SEPARATOR_PATTERN = new RegExp(` ?[,،+] ?${CONJUNCTION}?| ${CONJUNCTION}`, 'g');
const CELL_SEPARATOR = '، ';

const selectQuantities = (mentions) => mentions.filter(({ type }) => type === 'quantity');

const moveMention = (mention, cell, offset) => ({
  ...mention,
  cell,
  startIndex: mention.startIndex + offset,
  endIndex: mention.endIndex + offset,
});

/** The commas of a typed line can be read as delimiters, so its cells are searched as one. */
function mergeCells(record) {
  const joinField = (cells, name) => cells.map((cell) => cell[name]).join(CELL_SEPARATOR);
  const { cells } = record;
  const cell = { source: joinField(cells, 'source'), text: joinField(cells, 'text') };
  const mentions = record.mentions.map((mention) => {
    const prefix = joinField(cells.slice(0, cells.indexOf(mention.cell) + 1), 'text');
    return moveMention(mention, cell, prefix.length - mention.cell.text.length);
  });
  return { ...record, cells: [cell], mentions };
}

/** Returns each item's text range, or [] unless adjacent quantities have exactly one separator. */
function findItemRanges({ cells: [cell], mentions }) {
  const quantities = selectQuantities(mentions);
  const separators = [...maskMentions(cell, mentions).matchAll(SEPARATOR_PATTERN)];
  const ranges = [];
  let startIndex = 0;
  for (const [previousIndex, quantity] of quantities.slice(1).entries()) {
    const candidates = separators.filter(
      ({ index }) => index >= quantities[previousIndex].endIndex && index < quantity.startIndex,
    );
    if (candidates.length !== 1) return [];
    const [{ 0: separator, index }] = candidates;
    ranges.push([startIndex, index]);
    startIndex = index + separator.length;
  }
  return [...ranges, [startIndex, cell.text.length]];
}

function sliceRecord(record, [startIndex, endIndex]) {
  const [{ source, text }] = record.cells;
  const cell = {
    source: source.slice(findSourceIndex(source, startIndex), findSourceIndex(source, endIndex)),
    text: text.slice(startIndex, endIndex),
  };
  const mentions = record.mentions
    .filter((mention) => mention.startIndex >= startIndex && mention.startIndex < endIndex)
    .map((mention) => moveMention(mention, cell, -startIndex));
  return { ...record, cells: [cell], sentenceCells: [cell], noteCells: [cell], mentions };
}

function hasOnlyNameTokens(text, product) {
  if (!product) return false;
  const nameTokens = [product.nameAr, ...(product.aliases ?? [])].flatMap((name) =>
    tokenizeText(name),
  );
  return tokenizeText(text).every(
    (token) => nameTokens.includes(token) || TYPE_BY_TOKEN.has(token),
  );
}

const joinMentionTypes = ({ mentions }) =>
  mentions
    .map(({ type }) => type)
    .sort()
    .join();

/**
 * Returns a record for each item, or `[record]`. A word or a measure that only one item has may
 * apply to the whole line, so each record then has the others' text as `doubtfulMentions`.
 */
export function splitJoinedItems(record, matchStone, namesStone) {
  if (record.lineCount > 1 || selectQuantities(record.mentions).length < 2) return [record];
  if (TOTAL_PATTERN.test(record.cells[0].text)) return [record];
  const mergedRecord = mergeCells(record);
  const items = findItemRanges(mergedRecord).map((range) => sliceRecord(mergedRecord, range));
  const texts = items.map(({ cells, mentions }) => maskMentions(cells[0], mentions));
  if (items.length === 0 || !texts.every(namesStone)) return [record];
  const isIndependent = items.every(
    (item, index) =>
      joinMentionTypes(item) === joinMentionTypes(items[0]) &&
      hasOnlyNameTokens(texts[index], matchStone(texts[index]).product),
  );
  if (isIndependent) return items;
  return items.map((item) => ({
    ...item,
    doubtfulMentions: items
      .filter((other) => other !== item)
      .map(({ cells }) => createCellMention(cells[0], { type: 'unknown' })),
  }));
}
