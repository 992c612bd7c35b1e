/** Converts written lengths, each `{ numberText, lengthUnit }`, and infers the units they omit. */
import { normalizeNumberText, parseDecimal, roundToHundredths } from '@marmar/domain/decimal';

import { MM_PER_UNIT } from '../../table';

const MAX_SIDE_CM = { long: 400, short: 220 };
const MAX_HALL_SIDE_M = { long: 30, short: 20 };
const MAX_WASTE_FACTOR = 1.2;
const MIN_TILE_SIDE_CM = 10;

/** Only millimetres reach the thousands, so elsewhere `1.200` and `1,200` are 1.2. */
function parseLength({ numberText }, lengthUnit) {
  const text = normalizeNumberText(numberText);
  return parseDecimal(
    lengthUnit === 'mm'
      ? text.replace(/\.(?=\d{3}$)/, ',')
      : text.replace(lengthUnit ? /[.,]/ : '.', '٫'),
  );
}

/** A malformed number gives 0, which the line's schema refuses. */
export const convertToMm = (length, lengthUnit = length.lengthUnit) =>
  roundToHundredths(parseLength(length, lengthUnit) * MM_PER_UNIT[lengthUnit]);

export function convertThickness(thickness) {
  const value = parseLength(thickness);
  const smallUnit = value < 0.1 ? 'm' : 'cm';
  return convertToMm(thickness, thickness.lengthUnit ?? (value < 10 ? smallUnit : 'mm'));
}

const isFractionOfMetres = (side) =>
  /\D/.test(side.numberText) && parseLength(side) <= MAX_SIDE_CM.long / 100;

/** Returns the only unit in which `sides` are a plausible size, or null. */
function inferSideUnit(sides, thicknessUnit) {
  const values = sides.map((side) => parseLength(side));
  const [shortSide, longSide] = [Math.min(...values), Math.max(...values)];
  if (longSide <= MAX_SIDE_CM.long / 100 && sides.some(isFractionOfMetres)) return 'm';
  // In «60×60×20 مم» the unit is the thickness's alone, and in «100×100×30 مم» it may not be.
  if (thicknessUnit === 'mm') {
    if (longSide > MAX_SIDE_CM.long || (longSide >= 300 && shortSide >= 100)) return 'mm';
    return longSide < 300 && shortSide < 100 ? 'cm' : null;
  }
  if (thicknessUnit) return thicknessUnit;
  if (longSide < (sides.length === 2 ? MIN_TILE_SIDE_CM : 5)) return null;
  if (sides.length === 2 && shortSide > MAX_SIDE_CM.short) return 'mm';
  if (longSide >= 1000 && shortSide >= 100) return 'mm';
  return longSide > MAX_SIDE_CM.long ? null : 'cm';
}

/**
 * Returns `{ sidesCm, isInMetres, isAmbiguous }` for one or two `sides`. `isArea(areaM2)` tells
 * whether the row states that area, which shows that «5 × 4» is in metres. With `isImperial`, the
 * row is in square feet, so sides that would be centimetres may be inches.
 */
export function convertSides(sides, { sharedUnit, thicknessUnit, isArea, isImperial }) {
  // «1.20×33» gives the length in metres and the width in centimetres.
  const isMixed =
    sides.length === 2 &&
    isFractionOfMetres(sides[0]) &&
    parseLength(sides[1]) >= MIN_TILE_SIDE_CM &&
    sharedUnit !== 'inch';
  const statedUnits = sides.map(
    (side, index) => side.lengthUnit ?? (isMixed && index === 0 ? 'm' : sharedUnit),
  );
  const unitlessSides = sides.filter((_, index) => !statedUnits[index]);
  const values = sides.map((side) => parseLength(side));
  const shortSide = Math.min(...values);
  const mayBeRoom =
    (shortSide < MIN_TILE_SIDE_CM ||
      (Math.max(...values) < MAX_HALL_SIDE_M.long && shortSide < MAX_HALL_SIDE_M.short)) &&
    isArea(values[0] * values[1], MAX_WASTE_FACTOR);
  // «12 × 10» beside 120 m² is a hall or a small tile.
  const roomUnit = shortSide < MIN_TILE_SIDE_CM ? 'm' : null;
  const inferredUnit = mayBeRoom ? roomUnit : inferSideUnit(unitlessSides, thicknessUnit);
  const units = statedUnits.map((unit) => unit ?? inferredUnit);
  return {
    sidesCm: sides.map((side, index) =>
      roundToHundredths(
        convertToMm(side, units[index] ?? (Math.max(...values) < MIN_TILE_SIDE_CM ? 'm' : 'cm')) /
          10,
      ),
    ),
    isInMetres: units.every((unit) => unit === 'm'),
    isAmbiguous:
      units.includes(null) || (isImperial && unitlessSides.length > 0 && inferredUnit === 'cm'),
  };
}
