/** Reads what a name, a header or a heading says about a stone. */
import { DomainError, normalizeCharacters, productFieldSchemas } from '@marmar/domain';

import { FILLER_TOKENS } from '../../quantityTable/vocabulary';
import { LENGTH_UNIT_SPELLINGS } from '../../table';
import { parseThicknesses } from './lengths';
import { memoizeText } from './memoizeText';
import { hasKind, tagTerms } from './tagTerms';

const LETTER = 'a-z\\u0621-\\u064A';
const NUMBER = '\\d{1,4}(?:[.,،٫]\\d{1,2})?(?!\\d)';
const UNIT = `(?:(?:${[...LENGTH_UNIT_SPELLINGS.mm, ...LENGTH_UNIT_SPELLINGS.cm, 'مللى|ملى|inch(?:es)?|بوص[ةه]'].join('|')})(?![${LETTER}])|["″])`;
const SIDE = `(${NUMBER}) ?${UNIT}?`;
const NUMBER_LIST = `(?<![a-z\\d])(?:\\d{1,2}(?:\\.\\d)? ?(?:[-/&و]|[,،] ) ?){0,5}${NUMBER}`;
const AREA_UNIT_PATTERN = new RegExp(
  `(?<![${LETTER}])(?:لل|بال|ال)?[mم][ ^]?([23])(?!\\d|[.,]\\d| ?${UNIT})`,
  'gi',
);
const SIZE_PATTERN = new RegExp(
  `(?<!\\d)${SIDE} ?[x×*] ?${SIDE}(?: ?[x×*] ?(${NUMBER}) ?(${UNIT})?)?|(?:ب?عرض|ب?ارتفاع|ب?طول|width|height) ${NUMBER} ?${UNIT}`,
  'gi',
);
const THICKNESS_PATTERN = new RegExp(
  `(?:ال|[بل])?(?:سمك|سماك[ةه]|تخان[ةه]|thickness|thk\\.?)[ :]{0,3}(${NUMBER_LIST} ?${UNIT}?)|(${NUMBER_LIST} ?${UNIT})(?: thick\\b)?`,
  'gi',
);
const NUMBERING_PATTERN =
  /^(?:(?:\d{1,3}|[a-hأبجد]|[ivx]{1,4}) ?[-.)] ?(?!\d)|(?:[أا]ولا|ثانيا|ثالثا|رابعا|خامسا|سادسا)[ :-]+)/i;
const EDGE_PUNCTUATION_PATTERN = /^[\s\-–—:,،/*•]+|[\s\-–—:,،/*•]+$/g;
const ATTRIBUTE_KINDS = [
  'type',
  'origin',
  'imported',
  'finish',
  'form',
  'countUnit',
  'unit',
  'per',
];
// Only Arabic and Latin words become terms.
const OTHER_SCRIPT_PATTERN = /(?![\0-\u024F\u0600-\u06FF])\p{L}/u;
const MAX_TEXT_LENGTH = 1000;

/** Returns ASCII digits, single spaces, no diacritics, and "sqm" or "cbm" for m² or m³. */
export function normalizeText(text) {
  return normalizeCharacters(text.slice(0, MAX_TEXT_LENGTH).normalize('NFKC'))
    .replace(/[\u064B-\u0652]|\u0640/g, '')
    .replace(/\s+/g, ' ')
    .replace(AREA_UNIT_PATTERN, (_, power) => (power === '2' ? ' sqm ' : ' cbm '));
}

function extractMeasures(text) {
  const thicknessTexts = [];
  const remainder = text
    .replace(SIZE_PATTERN, (_, first, second, third, unit = '') => {
      // Right-to-left typing can put the thickness first: 2×60×60.
      const isReversed = parseFloat(first) < 10 && parseFloat(second) >= 10;
      if (third) thicknessTexts.push((isReversed ? first : third) + unit);
      return ' ';
    })
    .replace(THICKNESS_PATTERN, (_, labeledText, unitText) => {
      thicknessTexts.push(labeledText ?? unitText);
      return ' ';
    });
  return { remainder, thicknessTexts };
}

/** Returns the valid thicknesses of `texts`, or an empty list when one is unreadable. */
export function readThicknesses(texts, unitMm) {
  try {
    const thicknessesMm = texts.flatMap((text) => parseThicknesses(text, unitMm));
    return productFieldSchemas.thicknessesMm.safeParse(thicknessesMm).data ?? [];
  } catch (error) {
    if (error instanceof DomainError) return [];
    throw error;
  }
}

const isKnownFinish = ({ kind, value }) => kind === 'finish' && value !== 'other';
const isNameTerm = (term) =>
  term.kind === 'finish' ? !isKnownFinish(term) : !ATTRIBUTE_KINDS.includes(term.kind);

function createLabel(text, terms) {
  const removeFinish = (word) => (tagTerms(word).some(isKnownFinish) ? '' : word);
  return (terms.some(isKnownFinish) ? text.replace(/[a-z\u0621-\u064A]+/gi, removeFinish) : text)
    .replace(/ (?:sqm|cbm) /g, ' ')
    .replace(/\([\s\-–,،/]*\)/g, '')
    .replace(/\s+/g, ' ')
    .replace(EDGE_PUNCTUATION_PATTERN, '');
}

/**
 * Returns `{ text, terms, label, nameWords, isPure, hasMeasure }` and what the text states of
 * `thicknessesMm`, `finish`, `type` and `origin`. `label` is the text without its measures and finish.
 * `isPure` means that every word is a term. A finish that the catalog cannot hold is 'other', and an
 * unnamed foreign origin 'imported'.
 */
export const describeText = memoizeText((text) => {
  const normalizedText = normalizeText(text).replace(NUMBERING_PATTERN, '');
  const { remainder, thicknessTexts } = extractMeasures(normalizedText);
  const terms = tagTerms(remainder);
  function findValue(kind, valueIfSeveral) {
    const values = terms.filter((term) => term.kind === kind).map(({ value }) => value);
    return values.every((value) => value === values[0]) ? values[0] : valueIfSeveral;
  }
  const origin = findValue('origin');
  return {
    text,
    terms,
    label: createLabel(remainder, terms),
    nameWords: terms
      .filter(isNameTerm)
      .flatMap(({ tokens }) => tokens)
      .filter((word) => !FILLER_TOKENS.has(word)),
    isPure: !hasKind(terms, 'word') && !OTHER_SCRIPT_PATTERN.test(remainder),
    hasMeasure: remainder !== normalizedText,
    thicknessesMm: thicknessTexts.length > 0 ? readThicknesses(thicknessTexts) : undefined,
    finish: findValue('finish', 'other'),
    type: findValue('type'),
    origin:
      hasKind(terms, 'imported') && origin === 'EG' ? undefined : (origin ?? findValue('imported')),
  };
});

/** True for a text that only qualifies a stone named elsewhere, such as «3 سم مطفي», or is empty. */
export const isQualifier = ({ isPure, nameWords, type, origin }) =>
  isPure && nameWords.length === 0 && !type && !origin;
