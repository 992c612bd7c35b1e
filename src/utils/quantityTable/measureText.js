/** Reads numbers with their units from cells, headers and sentences. */
import { normalizeCharacters } from '@marmar/domain/text';

export const NUMBER_SOURCE = '(?:\\d{1,9}(?:[.,٫٬]\\d{1,9}){0,3}|[.٫]\\d{1,9})';
export const LETTER_SOURCE = '[a-z\\u0621-\\u064A]';

const QUANTITY_UNIT_SOURCES = {
  m2: '(?:متر|امتار|م)[ .]?(?:ال)?(?:مربعه?|مسطحه?)|مسطح|مربع|م\\. ?م|(?:متر|م|m)[ ^]?2(?!\\d)|2م|s\\.?m|sq\\.? ?m(?:t|trs?|eters?|etres?)?|square met(?:er|re)s?',
  linear_m:
    '(?:متر|امتار|م)[ ./]{0,2}(?:ال)?(?:طوليه?|ط)|طولي|[lr]\\.? ?m|m\\.?l|rmt|lin\\.? ?m|(?:linear|running) m(?:eters?|etres?)?',
  slab: 'الواح|لوحا?|طاوله|طاولات|سلاب|slabs?|slb|sheets?',
  piece: 'قطعه|قطع|عدد|حبه|حته|حتت|بلاطه|درجه|وحده|pieces?|pce|pcs?|nos?|nr|number|each|ea|units?',
};

const createUnitSource = (source) => `(?:بال|ال)?(?:${source})(?!${LETTER_SOURCE})`;
const createUnitPatterns = (wrapSource, flags) =>
  Object.entries(QUANTITY_UNIT_SOURCES).map(([unit, source]) => [
    unit,
    new RegExp(wrapSource(createUnitSource(source)), flags),
  ]);

const UNIT_CELL_PATTERNS = createUnitPatterns((source) => `^${source}\\.?$`);
const UNIT_MENTION_PATTERNS = createUnitPatterns((source) => `(?<!${LETTER_SOURCE}|\\d)${source}`);
const QUANTITY_PATTERNS = createUnitPatterns(
  (source) => `(?<![\\d.,٫])(${NUMBER_SOURCE})(?!\\d) ?${source}`,
  'g',
);

export function normalizeMeasureText(cell) {
  return normalizeCharacters(String(cell).normalize('NFKD'))
    .toLowerCase()
    .replace(/[\u064B-\u065F]|\u0640/g, '')
    .replace(/ة/g, 'ه')
    .replace(/ى/g, 'ي')
    .replace(/\s+/g, ' ')
    .trim();
}

function findUnit(patterns, cell) {
  const text = normalizeMeasureText(cell);
  return patterns.find(([, pattern]) => pattern.test(text))?.[0] ?? null;
}

/** Returns the unit that the whole cell names. A bare «متر» is null: it may be square or linear. */
export const readUnit = (cell) => findUnit(UNIT_CELL_PATTERNS, cell);

/** Returns the unit inside a header such as «الكمية (م2)». */
export const findUnitMention = (cell) => findUnit(UNIT_MENTION_PATTERNS, cell);

/** Returns each "number unit" of `cell` as `{ quantityText, unit }`, and the text without them. */
export function extractQuantities(cell) {
  const quantities = [];
  const remainingText = QUANTITY_PATTERNS.reduce(
    (text, [unit, pattern]) =>
      text.replace(pattern, (_, quantityText) => {
        quantities.push({ quantityText, unit });
        return ';';
      }),
    normalizeMeasureText(cell),
  );
  return { quantities, remainingText };
}
