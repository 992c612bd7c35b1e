/** Reads a line's length, width and thickness from a record's mentions. */
import { exceedsSlab } from '@marmar/domain';

import { isCloseTo } from '../mentions/numbers';
import { convertSides, convertThickness, convertToMm } from './convertLengths';
import { SURFACE_PURPOSES } from './readTradeTerms';

export const LARGEST_SLAB = { slabLengthCm: 350, slabWidthCm: 220 };
const THICKNESS_RANGE_MM = { min: 10, max: 60 };
const MAX_STRIP_WIDTH_MM = 700;
const MIN_SIDE_CM = 5;
const MIN_SURFACE_SIDE_CM = 100;

function isThickness(mention) {
  if (mention.type !== 'unlabelled' || !mention.lengthUnit) return mention.type === 'thickness';
  return (
    convertToMm(mention) >= THICKNESS_RANGE_MM.min && convertToMm(mention) <= THICKNESS_RANGE_MM.max
  );
}

/** True for the length of a wall, in metres, that gives a quantity in linear metres. */
function isRunLength(mention, { unit, quantity, count, purpose }) {
  if (unit !== 'linear_m' || mention.type !== 'length' || (mention.lengthUnit ?? 'm') !== 'm')
    return false;
  const lengthCm = convertToMm(mention, 'm') / 10;
  return (
    isCloseTo(quantity, (lengthCm * count) / 100) &&
    (purpose === 'skirting' || exceedsSlab({ lengthCm }, LARGEST_SLAB))
  );
}

/** Returns each size that `mentions` state, as `{ lengthCm, widthCm, mentions }`. */
function listSizes(mentions, { unit, purpose, lengthUnit, isArea, factor }) {
  const createSize = (sides, names, sizeMentions, options) => {
    const { sidesCm, ...size } = convertSides(sides, {
      sharedUnit: sizeMentions[0].headerUnit ?? lengthUnit,
      isArea,
      isImperial: factor !== undefined,
      ...options,
    });
    return {
      ...size,
      ...Object.fromEntries(names.map((name, index) => [name, sidesCm[index]])),
      mentions: sizeMentions,
    };
  };
  const sizes = mentions
    .filter(({ type }) => type === 'size')
    .map((mention) =>
      createSize(mention.sides, ['lengthCm', 'widthCm'], [mention], {
        sharedUnit:
          mention.sides[1].lengthUnit ??
          mention.sides[0].lengthUnit ??
          mention.headerUnit ??
          (mention.thickness?.lengthUnit ? undefined : lengthUnit),
        thicknessUnit: mention.thickness?.lengthUnit,
      }),
    );
  const isStrip = unit === 'linear_m' || purpose === 'skirting';
  for (const isColumn of [true, false]) {
    const sides = mentions.filter(
      (mention) =>
        Boolean(mention.isColumn) === isColumn &&
        (['length', 'width', 'height'].includes(mention.type) ||
          (isStrip &&
            mention.type === 'unlabelled' &&
            !isThickness(mention) &&
            !(convertToMm(mention) > MAX_STRIP_WIDTH_MM))),
    );
    const findSide = (type) => sides.find((side) => side.type === type);
    // A panel schedule has a width and a height.
    const length =
      findSide('length') ?? (isColumn && !isStrip && findSide('height') && findSide('width'));
    const width = sides.find((side) => side !== length && side.type !== 'length');
    const pair = length && width ? [length, width] : [];
    if (pair.length > 0) sizes.push(createSize(pair, ['lengthCm', 'widthCm'], pair));
    for (const side of sides.filter((mention) => !pair.includes(mention))) {
      const name = side.type === 'length' ? 'lengthCm' : 'widthCm';
      sizes.push(createSize([side], [name], [side]));
    }
  }
  return sizes;
}

/** Returns 'piece', 'surface' for the room or wall that is to be covered, or 'unclear'. */
function classifySize(
  size,
  { unit, quantity, purpose, purposeCount, count, hasLocation, isArea },
  sizeCount,
) {
  const { lengthCm, widthCm, isInMetres, mentions } = size;
  const isCutPiece = purpose && !SURFACE_PURPOSES.includes(purpose);
  if (unit !== 'm2' || isCutPiece) return 'piece';
  if (!lengthCm || !widthCm) {
    if ((lengthCm ?? widthCm) < MIN_SURFACE_SIDE_CM) return purposeCount > 1 ? 'unclear' : 'piece';
    return mentions[0].type === 'height' && !mentions[0].isColumn ? 'surface' : 'unclear';
  }
  const areaM2 = (lengthCm * widthCm) / 10_000;
  if (!isArea(areaM2))
    return isInMetres && areaM2 >= 1 && quantity < 2 * count * areaM2 ? 'unclear' : 'piece';
  if (exceedsSlab(size, LARGEST_SLAB)) return 'surface';
  if (!isInMetres) return count === 1 && hasLocation && areaM2 >= 1 ? 'unclear' : 'piece';
  if (count === 1) return hasLocation || purpose || sizeCount > 1 ? 'surface' : 'unclear';
  return areaM2 >= 1 ? 'unclear' : 'piece';
}

/** «وزرة 10×2 سم» is a cross-section: a height and a thickness. */
function readCrossSection(size, unit) {
  const { lengthCm, widthCm, mentions } = size;
  if (!(Math.min(lengthCm, widthCm) < MIN_SIDE_CM)) return size;
  if (unit !== 'linear_m' || mentions[0].type !== 'size' || mentions[0].thickness)
    return { ...size, isAmbiguous: true };
  return {
    ...size,
    lengthCm: undefined,
    widthCm: Math.max(lengthCm, widthCm),
    thicknessMm: Math.min(lengthCm, widthCm) * 10,
  };
}

const listSides = ({ lengthCm, widthCm }) =>
  [lengthCm, widthCm].filter((side) => side !== undefined);

function agreesWith(size, dimensions) {
  const [sides, expectedSides] = [listSides(size), listSides(dimensions)];
  return sides.length === 2
    ? sides.sort().join() === expectedSides.sort().join()
    : expectedSides.includes(sides[0]);
}

/**
 * Returns the `dimensions`, the mentions behind them, and any `surface` size. `context` has the
 * line's `unit`, `quantity` and `purpose`, its `count` of pieces or rooms, and its other `figures`.
 */
export function readDimensions(mentions, context) {
  const { unit, quantity, count, figures } = context;
  const isArea = (areaM2, maxFactor = 1) =>
    unit === 'm2' &&
    [quantity, ...figures].some(
      (figure) =>
        isCloseTo(figure, areaM2 * count) ||
        (figure > areaM2 * count && figure <= areaM2 * count * maxFactor),
    );
  const runLengths = mentions.filter((mention) => isRunLength(mention, context));
  const sizeContext = { ...context, isArea };
  const allSizes = listSizes(
    mentions.filter((mention) => !runLengths.includes(mention)),
    sizeContext,
  ).map((size, _, { length }) => ({
    ...readCrossSection(size, unit),
    kind: classifySize(size, sizeContext, length),
  }));
  const sizes = allSizes.filter(({ kind }) => kind !== 'surface');
  const [surface] = [
    ...allSizes.filter(({ kind }) => kind === 'surface'),
    ...runLengths.map((length) => ({ lengthCm: convertToMm(length, 'm') / 10 })),
  ];
  const thicknesses = [
    ...mentions
      .filter(isThickness)
      .map((mention) => ({ thicknessMm: convertThickness(mention), mentions: [mention] })),
    ...mentions
      .filter(({ thickness }) => thickness)
      .map((mention) => ({
        thicknessMm: convertThickness(
          mention.headerUnit === 'inch'
            ? { ...mention.thickness, lengthUnit: 'inch' }
            : mention.thickness,
        ),
        mentions: [mention],
      })),
    ...sizes.filter(({ thicknessMm }) => thicknessMm),
  ];
  const findSide = (name) => sizes.find((size) => size[name] !== undefined)?.[name];
  const dimensions = {
    lengthCm: findSide('lengthCm'),
    widthCm: findSide('widthCm'),
    thicknessMm: thicknesses[0]?.thicknessMm,
  };
  const hasSizeConflict = !sizes.every((size) => agreesWith(size, dimensions));
  const hasThicknessConflict = thicknesses.some(
    ({ thicknessMm }) => thicknessMm !== dimensions.thicknessMm,
  );
  const collectMentions = (values) => values.flatMap((value) => value.mentions);
  return {
    dimensions,
    sizeMentions: collectMentions(sizes),
    thicknessMentions: collectMentions(thicknesses),
    usedMentions: [...runLengths, ...collectMentions([...allSizes, ...thicknesses])],
    ambiguousMentions: collectMentions([
      ...sizes.filter(
        ({ kind, isAmbiguous }) => hasSizeConflict || isAmbiguous || kind === 'unclear',
      ),
      ...(hasThicknessConflict ? thicknesses : []),
    ]),
    surface,
  };
}
