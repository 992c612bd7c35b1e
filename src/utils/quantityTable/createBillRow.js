/** Builds the stored rows of a bill, with the ranges of their text that the review highlights. */
import { omitUndefined } from '@marmar/domain/objects';

import { findSourceIndex } from './mentions/normalizeText';

const MAX_SOURCE_TEXT_LENGTH = 240;

const joinCells = (cells) => cells.map(({ source }) => source).join('\t');

function findRange(cells, { cell, startIndex, endIndex }) {
  const offset = joinCells(cells.slice(0, cells.indexOf(cell) + 1)).length - cell.source.length;
  return [startIndex, endIndex].map((index) => offset + findSourceIndex(cell.source, index));
}

function mergeRanges(ranges) {
  const mergedRanges = [];
  for (const range of ranges.sort((first, second) => first[0] - second[0])) {
    const lastRange = mergedRanges.at(-1);
    if (lastRange && range[0] <= lastRange[1]) lastRange[1] = Math.max(lastRange[1], range[1]);
    else mergedRanges.push(range);
  }
  return mergedRanges;
}

export const createIgnoredRow = (sheetName, { rowNumber, cells }) => ({
  sheetName,
  rowNumber,
  sourceText: joinCells(cells).slice(0, MAX_SOURCE_TEXT_LENGTH),
});

/** The text of a heading or a header precedes the row's own when it is a reason for review. */
export function createBillRow(id, sheetName, { record, match, reading }) {
  const mentions = [...reading.unusedMentions, ...reading.ambiguousMentions];
  const outerCells = mentions
    .map(({ cell }) => cell)
    .filter((cell) => !record.cells.includes(cell));
  const cells = [...new Set(outerCells), ...record.cells];
  const unusedRanges = mergeRanges(mentions.map((mention) => findRange(cells, mention)));
  return {
    id,
    sheetName,
    rowNumber: record.rowNumber,
    sourceText: joinCells(cells).slice(0, (unusedRanges.at(-1)?.[1] ?? 0) + MAX_SOURCE_TEXT_LENGTH),
    productId: match.product?.id ?? null,
    stoneErrorCode: match.errorCode ?? null,
    candidateIds: match.candidates.map((product) => product.id),
    line: omitUndefined(reading.line),
    isSizeAmbiguous: reading.ambiguousMentions.length > 0,
    unusedRanges,
    isConfirmed: false,
    decision: 'include',
  };
}
