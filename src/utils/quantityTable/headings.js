/** What the rows of a bill take from the headings above them and from its general notes. */
import { tokenizeText } from '@marmar/domain/tokenize';

import { readLine } from './lines/readLine';
import { createWordPattern } from './mentions/patterns';
import { findLengthUnit } from './mentions/units';
import { isStoneNamed } from './records/readRecords';
import { SECTION_TOKENS } from './vocabulary';

const GENERAL_NOTE_PATTERN = createWordPattern(
  'كل|كله|كلها|كلهم|جميع|كميات|مقاسات|ابعاد|ملحوظه|ملاحظه|all|quantities|dimensions|sizes|note',
);
const LENGTH_UNIT_NOTE_PATTERN =
  /(?:مقاسات|ابعاد|dimensions|sizes)(?: are)?(?: in | ?\(| (?=بال))(\S+)(?!\S| ال(?:مربع|مسطح|طولي))/;
const MAX_HEADING_DEPTH = 50;
const FRAGMENT_PATTERN = /^(?:\d|و?ب?(?:ال)?(?:سمك|تخانه|مقاس|ابعاد|عرض|طول|ارتفاع)|size|thick)/;
const WASTE_PATTERN = /هالك|زود|زياده|wast|\badd\b/;

export const getRecordText = (record) => record.cells.map(({ text }) => text).join(' ');

export const isSection = (record) =>
  tokenizeText(getRecordText(record))
    .slice(0, 2)
    .some((token) => SECTION_TOKENS.has(token));

/** Returns the reading of a row that is not an item. `kind` says which heading it replaces. */
function readHeading(record) {
  const text = getRecordText(record);
  const reading = readLine(record);
  const hasDimensions = reading.sizeMentions.length + reading.thicknessMentions.length > 0;
  // A title such as «شقة مدينة نصر» only resembles a stone's name.
  const isNamed = record.isTitle ? Boolean(record.match.product) : isStoneNamed(record.match);
  const purpose = record.isTitle && !hasDimensions && !isNamed ? undefined : reading.line.purpose;
  // «أونيكس 120×60» may be an item that lacks its quantity.
  const { hasUnknownWords, isOtherMaterial } = record.match;
  const isGeneral = !isNamed && GENERAL_NOTE_PATTERN.test(text);
  const isEvidentHeading =
    record.isTitle || isGeneral || purpose || text.endsWith(':') || isSection(record);
  const unnamedKind = hasDimensions || purpose ? 'specification' : 'location';
  return {
    ...reading,
    line: { ...reading.line, purpose },
    amount: reading.amount.quantity === '' ? reading.amount : {},
    // A title's own numbers, as in «مدرسة 22 فصل», say nothing about the rows.
    unusedMentions: reading.unusedMentions.filter(
      ({ type }) =>
        type === 'multiplier' ||
        WASTE_PATTERN.test(text) ||
        (!record.isTitle && (isNamed || hasDimensions)),
    ),
    lengthUnit: findLengthUnit(LENGTH_UNIT_NOTE_PATTERN.exec(text)?.[1] ?? ''),
    match: isNamed ? record.match : undefined,
    kind: isNamed ? 'stone' : unnamedKind,
    isGeneral,
    hasDimensions,
    // «سمك 3 سم» alone may also be the second line of the description above it.
    isFragment:
      hasDimensions && !isNamed && !isGeneral && !text.endsWith(':') && FRAGMENT_PATTERN.test(text),
    isDoubtful: hasDimensions && (isOtherMaterial || (hasUnknownWords && !isEvidentHeading)),
  };
}

/** Returns the notes above and below the items that concern them all, as in «كله سمك 2 سم». */
export function readGeneralNotes(leadingRecords, trailingRecords) {
  return [
    ...leadingRecords.map(readHeading).filter(({ isGeneral }) => isGeneral),
    ...trailingRecords
      .map(readHeading)
      .filter(
        ({ isGeneral, kind, unusedMentions }) =>
          isGeneral || (kind === 'location' && unusedMentions.length > 0),
      ),
  ].map((note) => ({ ...note, isDoubtful: note.isDoubtful || note.purposeCount > 0 }));
}

const markDoubtful = (heading) => ({ ...heading, isDoubtful: true });

/** A total may end the innermost heading, or only a part of it. */
export const closeHeading = (headings) => [
  ...headings.slice(0, -1),
  ...headings.slice(-1).map(markDoubtful),
];

/**
 * Returns the headings in force after `record`, the outermost first. Consecutive headings nest. A
 * heading that may or may not have ended is `isDoubtful`, and what it supplies goes to review.
 */
export function pushHeading(headings, record, isAfterItem) {
  const heading = readHeading(record);
  const siblingIndex = headings.findLastIndex(({ kind }) => kind === heading.kind);
  const mayContinueItem =
    isAfterItem && heading.isFragment && !headings[siblingIndex]?.hasDimensions;
  if (mayContinueItem)
    return [...headings, { ...markDoubtful(heading), hasDimensions: false, mayContinueItem }].slice(
      -MAX_HEADING_DEPTH,
    );
  let parents = headings;
  if (isAfterItem) {
    const isSibling = heading.kind !== 'location' || siblingIndex === headings.length - 1;
    if (siblingIndex >= 0 && isSibling) parents = headings.slice(0, siblingIndex);
    else parents = isSection(record) ? [] : headings.map(markDoubtful);
  }
  // Unknown words may name a material that the catalog lacks.
  const mayNameMaterial = record.match.hasName && !heading.match && !record.isTitle;
  return [
    ...parents.map((parent) => (parent.match && mayNameMaterial ? markDoubtful(parent) : parent)),
    heading,
  ].slice(-MAX_HEADING_DEPTH);
}
