/** The skirting line that follows from the `roomPlan` of a floor line. */
import isEqual from 'fast-deep-equal';

import { roundToHundredths } from '../decimal.js';
import { omitUndefined } from '../objects.js';
import { canMergeLines } from './lineFields.js';
import { addCartItem, removeLine, replaceLine } from './lineList.js';
import { calculateSkirtingLengthM } from './rooms.js';

/** Returns a line in the floor's stones, finish and thickness, or null when it has no skirting. */
export function createSkirtingLine({ id, lengthCm, edgeProfile, note, roomPlan, ...floorLine }) {
  if (!roomPlan?.skirting) return null;
  return {
    ...floorLine,
    purpose: 'skirting',
    unit: 'linear_m',
    quantity: calculateSkirtingLengthM(roomPlan),
    widthCm: roomPlan.skirting.heightCm,
  };
}

/** Returns `line` without its skirting once that has been removed from `lines` or redefined. */
export function detachMissingSkirting(lines, line) {
  const skirtingLine = createSkirtingLine(line);
  if (!skirtingLine || lines.some((other) => canMergeLines(other, skirtingLine))) return line;
  return { ...line, roomPlan: omitUndefined({ ...line.roomPlan, skirting: undefined }) };
}

function subtractLine(lines, subtractedLine) {
  const equalLine = lines.find((line) => canMergeLines(line, subtractedLine));
  return lines.flatMap((line) => {
    if (line !== equalLine) return line;
    const quantity = roundToHundredths(line.quantity - subtractedLine.quantity);
    return quantity > 0 ? { ...line, quantity } : [];
  });
}

/** Returns the line that holds the skirting of `floorLine` and of no other floor, if any. */
function findUnsharedSkirtingLine(lines, floorLine) {
  const skirting = createSkirtingLine(floorLine);
  const isEqualSkirting = (line) => Boolean(line && skirting) && canMergeLines(line, skirting);
  const isShared = removeLine(lines, floorLine.id).map(createSkirtingLine).some(isEqualSkirting);
  return isShared ? undefined : lines.find(isEqualSkirting);
}

/** Returns `skirting` with the note of `storedLine` and the change of length typed on it. */
function applyTypedValues(skirting, storedLine, previousSkirting) {
  const quantity = roundToHundredths(
    skirting.quantity + storedLine.quantity - previousSkirting.quantity,
  );
  return omitUndefined({ ...skirting, ...(quantity > 0 && { quantity }), note: storedLine.note });
}

/**
 * Replaces `line` with `editedLine`, and its skirting with the edited one's. Of a skirting line
 * that several floors share, only this floor's length changes.
 */
export function replaceLineAndSkirting(lines, line, editedLine) {
  const [previousSkirting, skirting] = [line, editedLine].map(createSkirtingLine);
  let result = replaceLine(lines, line.id, editedLine);
  if (isEqual(previousSkirting, skirting)) return result;
  const storedLine = findUnsharedSkirtingLine(lines, line);
  if (storedLine && skirting)
    return replaceLine(
      result,
      storedLine.id,
      applyTypedValues(skirting, storedLine, previousSkirting),
    );
  // Adding first keeps the position, id and note of a skirting line whose length alone changes.
  if (skirting) result = addCartItem(result, skirting);
  return previousSkirting ? subtractLine(result, previousSkirting) : result;
}
