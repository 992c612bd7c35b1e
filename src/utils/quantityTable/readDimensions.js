/** Reads a row's length, width and thickness from their own columns, a size column or a sentence. */
import { parseDecimal } from '@marmar/domain/decimal';

import { LENGTH_UNIT_SPELLINGS, MM_PER_UNIT } from '../table';
import {
  extractQuantities,
  LETTER_SOURCE,
  normalizeMeasureText,
  NUMBER_SOURCE,
} from './measureText';

const UNIT_SOURCE = `(?:${Object.values(LENGTH_UNIT_SPELLINGS).flat().join('|')})(?!(?!x ?\\d)${LETTER_SOURCE})`;
const UNIT_PATTERNS = Object.entries(LENGTH_UNIT_SPELLINGS).map(([unit, spellings]) => [
  unit,
  new RegExp(`(?<!${LETTER_SOURCE})(?:بال)?(?:${spellings.join('|')})(?!${LETTER_SOURCE})`),
]);
const LENGTH_SOURCE = `(?<![\\d.٫])${NUMBER_SOURCE}(?: ?${UNIT_SOURCE})?`;
const TIMES_SOURCE = ' ?(?:[×x*✕]|في|by) ?';
const SIZE_PATTERN = new RegExp(
  `(${LENGTH_SOURCE})${TIMES_SOURCE}(${LENGTH_SOURCE})(?:${TIMES_SOURCE}(${LENGTH_SOURCE}))?`,
  'g',
);
const LENGTH_CELL_PATTERN = new RegExp(`^${LENGTH_SOURCE}\\.?$`);
const NUMBER_PATTERN = new RegExp(NUMBER_SOURCE);
const UNLABELLED_LENGTH_PATTERN = new RegExp(`(?<![\\d.٫])${NUMBER_SOURCE} ?${UNIT_SOURCE}`, 'g');
// The rest of such a clause gives the bedding's or the joints' dimensions, not the stone's.
const BEDDING_PATTERN = new RegExp(
  `(?:مونه|رمل|فرشه|لحامات|فواصل|عراميس|mortar|screed|joints?)[^\\d;،]{0,25}${LENGTH_SOURCE}|${LENGTH_SOURCE}(?: thick| wide)? (?:cement|mortar|sand|screed|bed|joint)`,
  'g',
);
const LABELLED_PATTERNS = [
  ['thickness', 'سمك|سماكه|تخانه|thickness|thk|\\bt', 'thick|thk'],
  ['width', 'عرض|ارتفاع|عمق|width|height|depth|\\b[hw]', 'wide|high|deep'],
  ['length', 'طول|length|\\bl', 'long'],
].map(([name, prefix, suffix]) => [
  name,
  new RegExp(
    `(${LENGTH_SOURCE}) ?(?:${suffix})\\b(?<!thk(?=[ :.=]{0,3}\\d))|(?:${prefix})[ :.=]{0,3}(${LENGTH_SOURCE})`,
    'g',
  ),
]);

const THICKNESS_RANGE_MM = { min: 10, max: 60 };
const MAX_SLAB_CM = { length: 400, width: 220 };
const MIN_TILE_SIDE_CM = 10;

const findLengthUnit = (text) => UNIT_PATTERNS.find(([, pattern]) => pattern.test(text))?.[0];
const convertToMm = ({ value, unit }) => Math.round(value * MM_PER_UNIT[unit] * 100) / 100;

function parseLength(text, defaultUnit) {
  const [numberText] = NUMBER_PATTERN.exec(text);
  const unit = findLengthUnit(text) ?? defaultUnit;
  // Only millimetres reach the thousands, so elsewhere `1.200` and `1,200` are 1.2.
  const value = parseDecimal(
    unit === 'mm'
      ? numberText.replace(/\.(?=\d{3}$)/, ',')
      : numberText.replace(unit ? /[.,]/ : '.', '٫'),
  );
  return value === null ? { text } : { value, unit };
}

/** Returns every length, width and thickness that `cell` mentions, each as `{ value, unit }`. */
function findMentions(cell, headerUnit) {
  const mentions = { length: [], width: [], thickness: [] };
  let text = extractQuantities(cell)
    .remainingText.replace(SIZE_PATTERN, (_, lengthText, widthText, thicknessText) => {
      const thickness = thicknessText && parseLength(thicknessText);
      // In «60×60×20 مم» the unit is the thickness's alone; the sides are then judged by size.
      const trailingUnit = thickness?.unit === 'mm' ? undefined : thickness?.unit;
      const unit =
        findLengthUnit(widthText) ?? findLengthUnit(lengthText) ?? trailingUnit ?? headerUnit;
      const sides = [parseLength(lengthText, unit), parseLength(widthText, unit)];
      const isInMm = !unit && thickness?.unit === 'mm' && sides.some((side) => side.value >= 300);
      mentions.length.push(isInMm ? { ...sides[0], unit: 'mm' } : sides[0]);
      mentions.width.push(isInMm ? { ...sides[1], unit: 'mm' } : sides[1]);
      if (thickness) mentions.thickness.push(thickness);
      return ';';
    })
    .replace(BEDDING_PATTERN, ';');
  for (const [name, pattern] of LABELLED_PATTERNS) {
    text = text.replace(pattern, (_, leadingText, trailingText) => {
      mentions[name].push(parseLength(leadingText ?? trailingText));
      return ';';
    });
  }
  const unlabelledLengths = (text.match(UNLABELLED_LENGTH_PATTERN) ?? []).map((lengthText) =>
    parseLength(lengthText),
  );
  const isThickness = (length) =>
    convertToMm(length) >= THICKNESS_RANGE_MM.min && convertToMm(length) <= THICKNESS_RANGE_MM.max;
  mentions.thickness.push(...unlabelledLengths.filter(isThickness));
  return mentions;
}

/** Returns `{ value, unit }`, `{ text }` for a cell that cannot be read, or undefined for none. */
function readLengthCell({ cell, header }) {
  const text = normalizeMeasureText(cell);
  if (!/[1-9]/.test(text)) return undefined;
  return LENGTH_CELL_PATTERN.test(text)
    ? parseLength(text, findLengthUnit(normalizeMeasureText(header)))
    : { text: String(cell) };
}

/** Returns the only unit in which sides written without one are a plausible size, or null. */
function inferSideUnit(values, areaM2) {
  const [shortSide, longSide] = [Math.min(...values), Math.max(...values)];
  if (values.length === 2 && Math.abs(shortSide * longSide - areaM2) < 0.02) return 'm';
  if (longSide <= MAX_SLAB_CM.length / 100 && !values.every(Number.isInteger)) return 'm';
  if (longSide < MIN_TILE_SIDE_CM && values.length === 2) return null;
  if (values.length === 2 && shortSide > MAX_SLAB_CM.width) return 'mm';
  return longSide > MAX_SLAB_CM.length ? null : 'cm';
}

function convertThickness(thickness) {
  if (!thickness || thickness.text) return thickness?.text;
  const { value } = thickness;
  const smallUnit = value < 0.1 ? 'm' : 'cm';
  return convertToMm({
    value,
    unit: thickness.unit ?? (value < THICKNESS_RANGE_MM.min ? smallUnit : 'mm'),
  });
}

/**
 * Each of `fields` (length, width, thickness, size) is `{ cell, header }`; `areaM2` is the area of one
 * measured piece, if known. A value that cannot be read is returned as text for the schema to refuse.
 */
export function readDimensions(fields, sentence, areaM2) {
  const sizeMentions = findMentions(
    // Only in a size column is «60/40» a size; elsewhere it is a date or an item number.
    normalizeMeasureText(fields.size.cell).replace(/(?<=\d\d) ?\/ ?(?=\d)/g, '×'),
    findLengthUnit(normalizeMeasureText(fields.size.header)),
  );
  if (Object.values(sizeMentions).flat().length === 0)
    sizeMentions.width.push(...[readLengthCell(fields.size) ?? []].flat());
  const sentenceMentions = findMentions(sentence);
  const selectMentions = (name) =>
    [[readLengthCell(fields[name]) ?? []].flat(), sizeMentions[name], sentenceMentions[name]].find(
      (list) => list.length > 0,
    ) ?? [];
  const [lengths, widths, thicknesses] = ['length', 'width', 'thickness'].map(selectMentions);

  const unitlessValues = [lengths[0], widths[0]]
    .filter((side) => side && !side.text && !side.unit)
    .map((side) => side.value);
  const inferredUnit = unitlessValues.length > 0 ? inferSideUnit(unitlessValues, areaM2) : 'cm';
  const convertSide = (side) =>
    side &&
    (side.text ?? convertToMm({ value: side.value, unit: side.unit ?? inferredUnit ?? 'cm' }) / 10);
  const hasSeveralValues = (mentions, convertValue) => new Set(mentions.map(convertValue)).size > 1;
  const dimensions = {
    lengthCm: convertSide(lengths[0]),
    widthCm: convertSide(widths[0]),
    thicknessMm: convertThickness(thicknesses[0]),
  };

  // Wider than any slab: the size of the room or wall whose area is the quantity.
  if (
    areaM2 &&
    dimensions.widthCm > MAX_SLAB_CM.width &&
    !(dimensions.lengthCm <= MAX_SLAB_CM.width)
  ) {
    return {
      dimensions: { thicknessMm: dimensions.thicknessMm },
      isAmbiguous: hasSeveralValues(thicknesses, convertThickness),
    };
  }
  return {
    dimensions,
    isAmbiguous:
      inferredUnit === null ||
      hasSeveralValues(lengths, convertSide) ||
      hasSeveralValues(widths, convertSide) ||
      hasSeveralValues(thicknesses, convertThickness),
  };
}
