/** Builds a record's line, and lists every mention that no field used and nothing explains. */
import { tokenizeText } from '@marmar/domain/tokenize';

import { isCloseTo } from '../mentions/numbers';
import { createWordPattern } from '../mentions/patterns';
import { readDimensions } from './readDimensions';
import { readQuantity, restatesQuantity } from './readQuantity';
import { readTradeTerms, suitsUnit, SURFACE_PURPOSES } from './readTradeTerms';

const SLAB_PATTERN = createWordPattern('لوح|الواح|slabs?');
const MIN_SLAB_LENGTH_CM = 200;
// No field holds these, so a name cell that has one joins the note.
const TREATMENT_PATTERN =
  /بوشارد|مبوشرد|مصنفر|مجلخ|ماتش|فرز|فتح[ها]|hammer|blast|tumbl|leather|match|grade/;

function isInName({ type, numberText }, product) {
  if (type !== 'number' || !product) return false;
  return [product.nameAr, ...(product.aliases ?? [])].some((name) =>
    tokenizeText(name).includes(numberText),
  );
}

/** Skirting does not take a floor's unit, and «متر» after a ditto may name another one. */
function findInheritedUnit(mentions, text, sources) {
  const source = sources.find(({ amount }) => amount.unit);
  if (!source || source.isDoubtful) return undefined;
  if (source.isDitto && mentions.some(({ isMetres }) => isMetres)) return undefined;
  const { purpose, purposeCount } = readTradeTerms(text);
  const isSameKind =
    purposeCount === 0 ||
    (purpose && purpose === source.line.purpose) ||
    (source.amount.unit === 'm2' && SURFACE_PURPOSES.includes(purpose));
  return isSameKind ? source.amount : undefined;
}

function readOwnLine(record, sources) {
  const { mentions, match, noteCells, nameCells, remark = '', doubtfulMentions = [] } = record;
  const text = record.cells.map((cell) => cell.text).join(' ; ');
  const amount = readQuantity(mentions, findInheritedUnit(mentions, text, sources));
  const { purposeCount, ...terms } = readTradeTerms(text, amount.unit);
  const otherAmounts = mentions.filter(
    (mention) =>
      ['quantity', 'operand'].includes(mention.type) && !amount.usedMentions.includes(mention),
  );
  const count = otherAmounts.find(
    ({ role, unit }) => ['count', 'multiplier', 'quantity'].includes(role) || unit === 'piece',
  );
  const sizing = readDimensions(mentions, {
    ...amount,
    purpose:
      terms.purpose ??
      (purposeCount === 0 ? sources.find(({ line }) => line.purpose)?.line.purpose : undefined),
    purposeCount,
    count: count?.value ?? 1,
    figures: otherAmounts.filter((mention) => mention !== count).map(({ value }) => value),
    hasLocation: record.hasLocation,
    lengthUnit: sources.find((source) => source.lengthUnit)?.lengthUnit,
  });
  const { lengthCm, widthCm, thicknessMm } = sizing.dimensions;
  const countsSlabs =
    amount.isCount &&
    SLAB_PATTERN.test(text) &&
    !(Math.max(lengthCm, widthCm) < MIN_SLAB_LENGTH_CM);
  const describedCells = [
    ...nameCells.filter((cell) => TREATMENT_PATTERN.test(cell.text)),
    ...noteCells,
  ];
  const line = {
    unit: countsSlabs ? 'slab' : amount.unit,
    quantity: amount.quantity,
    ...sizing.dimensions,
    ...terms,
    note: `${describedCells.map(({ source }) => source).join('، ')}\n${remark}`.trim(),
  };
  const isExplained = (mention) =>
    mention.type === 'irrelevant' ||
    amount.usedMentions.includes(mention) ||
    sizing.usedMentions.includes(mention) ||
    // «بالمونة سمك 2 سم» may be the stone's thickness, unless the row states that too.
    (mention.type === 'layer' && thicknessMm !== undefined) ||
    // «حمام 6» may be an area, unless the quantity has its own cell.
    (mention.type === 'roomNumber' && amount.usedMentions[0]?.isColumn) ||
    (mention.type === 'priceCalculation' && isCloseTo(mention.pricedQuantity, line.quantity)) ||
    restatesQuantity(mention, line, amount.usedMentions[0]) ||
    (sizing.surface && restatesQuantity(mention, { ...line, ...sizing.surface })) ||
    isInName(mention, match.product);
  const unusedMentions = [
    ...mentions.filter((mention) => !isExplained(mention)),
    ...doubtfulMentions,
  ];
  return { ...sizing, line, amount, purposeCount, unusedMentions };
}

/** Fills what `reading` lacks from `source`: a heading, a general note or a ditto's previous row. */
export function inheritFields(reading, source) {
  const { line } = reading;
  const hasOtherPurpose = reading.purposeCount > 0 && line.purpose !== source.line.purpose;
  const isDoubtful =
    source.isDoubtful || (hasOtherPurpose && source.line.purpose !== undefined && !source.isDitto);
  function inheritDimensions(names, mentionsName, needsReview) {
    if (names.some((name) => line[name] !== undefined) || source[mentionsName].length === 0) return;
    names.forEach((name) => (line[name] = source.line[name]));
    reading[mentionsName] = source[mentionsName];
    reading.ambiguousMentions.push(
      ...source[mentionsName].filter(
        (mention) => needsReview || source.ambiguousMentions.includes(mention),
      ),
    );
  }
  // A tile's size is not that of the slabs or the skirting below it.
  const isTileSize = source.line.lengthCm && (hasOtherPurpose || source.line.unit === 'm2');
  const isOtherForm =
    line.unit !== source.line.unit &&
    (line.unit === 'slab' || (line.unit === 'linear_m' && isTileSize));
  if (!isOtherForm)
    inheritDimensions(
      ['lengthCm', 'widthCm'],
      'sizeMentions',
      isDoubtful || (hasOtherPurpose && line.unit !== 'm2'),
    );
  inheritDimensions(['thicknessMm'], 'thicknessMentions', isDoubtful);
  if (source.isDoubtful) return;
  if (reading.purposeCount === 0 && suitsUnit(source.line.purpose, line.unit))
    line.purpose ??= source.line.purpose;
  line.finish ??= source.line.finish;
  if (!hasOtherPurpose) line.edgeProfile ??= source.line.edgeProfile;
  reading.unusedMentions.push(...source.unusedMentions);
}

/**
 * Returns a reading: `{ line, unusedMentions, ambiguousMentions }`, and what another record needs
 * to inherit from it. `sources` are the readings that this one inherits from, the nearest first.
 */
export function readLine(record, sources = []) {
  const reading = readOwnLine(record, sources);
  sources.forEach((source) => inheritFields(reading, source));
  return reading;
}
