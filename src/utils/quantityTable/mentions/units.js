/** The spellings of quantity and length units. */
import { LENGTH_UNIT_SPELLINGS } from '../../table';
import { LETTER, matchWord } from './patterns';

const METRE = 'مترا?|امتار|م|met(?:er|re)s?|mtrs?|mt|m';
const M2_PER_SQUARE_FOOT = 0.09290304;

/**
 * `isMetres` may be square or linear, and `isCount` may be pieces or slabs. `cellSource` is a unit
 * only as a whole cell.
 */
const QUANTITY_UNITS = [
  {
    value: { unit: 'm2', factor: M2_PER_SQUARE_FOOT },
    source:
      '(?:قدم|اقدام) ?(?:ال)?مربعه?|(?:قدم|ft) ?²|sq\\.? ?f(?:ee|oo)?t|square f(?:ee|oo)t|s\\.?ft?',
  },
  {
    value: { unit: 'm2' },
    source: `(?:${METRE})[ .]?(?:(?:ال)?(?:مربع|مسطح)[ها]?|sq)|مسطح|مربع|م[./] ?م|(?:${METRE})[ ^]?²|s\\.?m|sq\\.? ?(?:${METRE})|square met(?:er|re)s?`,
    cellSource: '2 ?م|م م|م[./]2',
  },
  {
    value: { unit: 'linear_m' },
    source: `(?:${METRE})[ ./]{0,3}(?:ال)?(?:طولي[ها]?|ط)|طولي|[lr]\\.? ?m|m\\.?l|rmt|(?:lin\\.?|linear|running) ?(?:${METRE})|m run`,
  },
  { value: { unit: 'slab' }, source: 'الواح|لوحا?|طاوله|طاولات|سلاب|slabs?|slb|sheets?' },
  {
    value: { unit: 'piece' },
    source: 'قطعه|قطع|حبه|حبات|حته|حتت|بلاطه|بلاطات|pieces?|pce|pcs?',
    cellSource: 'ق|درجه',
  },
  {
    value: { unit: 'piece', isCount: true },
    source: 'عدد(?![ :=(]*\\d| ال)|nos|no(?!\\.? ?\\d)|nr',
    cellSource: 'وحده|number|each|ea|units?',
  },
  { value: { isMetres: true }, source: METRE },
].map((entry) => ({
  ...entry,
  cellPattern: new RegExp(
    `^(?:بال|ال)?(?:${entry.source}|${entry.cellSource ?? entry.source})\\.?$`,
  ),
  wordPattern: new RegExp(matchWord(entry.source)),
}));

const joinUnitSources = (entries) =>
  `(?:بال|ال)?(?:${entries.map(({ source }) => source).join('|')})(?!${LETTER}|[²³]| واحد)`;

export const QUANTITY_UNIT = joinUnitSources(QUANTITY_UNITS.filter(({ value }) => value.unit));
export const METRE_UNIT = joinUnitSources(QUANTITY_UNITS.filter(({ value }) => value.isMetres));
export const MEASURED_UNIT = joinUnitSources(
  QUANTITY_UNITS.filter(({ value }) => ['m2', 'linear_m'].includes(value.unit)),
);
export const UNSUPPORTED_UNIT = matchWord(
  `طن|اطنان|قدم|اقدام|يارده|بوصه|مكعب|مقطوعيه|(?:${METRE})³|(?:سم|cm|yd)²|sq\\.? ?(?:yd|in)|sy|ton(?:ne)?s?|f(?:ee|oo)?t|[lr]ft|yards?|yds?|inch(?:es)?|cubic|cbm`,
);

/** Returns `{ unit, factor, isCount, isMetres }` when all of `text` is a unit, as in «متر مربع (م²)». */
export function readUnit(text) {
  const findUnit = (part) =>
    QUANTITY_UNITS.find(({ cellPattern }) => cellPattern.test(part))?.value;
  const wholeUnit = findUnit(text);
  if (wholeUnit) return wholeUnit;
  const parts = text.split(/[()[\]/\n-]/).filter((part) => part.trim() !== '');
  const units = parts.map((part) => findUnit(part.trim()));
  if (units.includes(undefined)) return undefined;
  const exactUnits = units.filter(({ isMetres }) => !isMetres);
  const keys = new Set(exactUnits.map(({ unit, factor }) => `${unit} ${factor}`));
  return keys.size > 1 ? undefined : (exactUnits[0] ?? units[0]);
}

/** Returns the unit inside a header such as «الكمية (م²)». */
export const findQuantityUnit = (text) =>
  QUANTITY_UNITS.find(({ wordPattern }) => wordPattern.test(text))?.value;

const LENGTH_UNIT_SOURCES = {
  mm: `${LENGTH_UNIT_SPELLINGS.mm.join('|')}|millimet(?:er|re)s?`,
  cm: `${LENGTH_UNIT_SPELLINGS.cm.join('|')}|سانتي|cms|centimet(?:er|re)s?`,
  m: METRE,
  inch: 'بوصه|انش|inch(?:es)?|in(?! [a-wyz])|["”″]',
  foot: "قدم|f(?:ee|oo)?t|['’′]",
};
const LENGTH_UNIT_PATTERNS = Object.entries(LENGTH_UNIT_SOURCES).map(([unit, source]) => [
  unit,
  new RegExp(matchWord(source)),
]);

export const LENGTH_UNIT = `(?!${MEASURED_UNIT})(?:${Object.values(LENGTH_UNIT_SOURCES).join('|')})(?![²³]|(?!x ?\\d)${LETTER})`;

/** A length unit without a number. "in" is also a preposition, so it counts only as a whole cell. */
export const DETACHED_LENGTH_UNIT = `${matchWord(`${LENGTH_UNIT_SOURCES.mm}|${LENGTH_UNIT_SOURCES.cm}|انش`)}|^in\\.?$`;

/** An inch mark can directly follow a word, as in `Size"`. */
export function findLengthUnit(text) {
  const spacedText = text.replace(/["”″]$/, ' $&');
  return LENGTH_UNIT_PATTERNS.find(([, pattern]) => pattern.test(spacedText))?.[0];
}

const EXPONENT_PATTERN = new RegExp(
  `${matchWord(`${METRE}|سم|cm|قدم|ft|yd`)}(?:\\^?[23](?!\\d|[.٫]\\d)|(?<!سم|cm|[×x*] ?[\\d.,٫،]+ ?[مm]) 2(?![.,٫،]?\\d| ?(?:[×x*/%]|${LENGTH_UNIT}|${QUANTITY_UNIT})))`,
  'g',
);

/** Rewrites «م2» as «م²», so that its digit is not a number. «120 متر 2 سم» has no exponent. */
export const markExponents = (text) =>
  text.replace(EXPONENT_PATTERN, (unit) => unit.slice(0, -1) + (unit.endsWith('2') ? '²' : '³'));
