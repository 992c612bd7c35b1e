/** The values of the line sheet's two forms: the line and the area calculator. */
import { createLineFormValues } from '@marmar/domain';

import { convertToTextFields } from '../convertToTextFields';
import { getPurposePreset } from './purposePresets';
import { createWorktopValues } from './worktopValues';

export const EMPTY_ROOM = { lengthM: '', widthM: '' };

const DEFAULT_ROOM_PLAN = { rooms: [EMPTY_ROOM], wastePercent: 10 };
const DEFAULT_SKIRTING = { doorWidthCm: 90, heightCm: getPurposePreset('skirting').widthCm };

/** The area calculator measures floors. A line without a purpose may be one. */
export const canHaveRooms = ({ purpose }) => !purpose || purpose === 'floor';

/** Returns the thickness of all `products` that is nearest to the usual one of `purpose`, as text. */
function selectThickness(purpose, products) {
  const getDistance = (thicknessMm) =>
    Math.abs(thicknessMm - getPurposePreset(purpose).thicknessMm);
  const [nearestMm = ''] = products[0].thicknessesMm
    .filter((thicknessMm) =>
      products.every((product) => product.thicknessesMm.includes(thicknessMm)),
    )
    .sort((first, second) => getDistance(first) - getDistance(second));
  return String(nearestMm);
}

/** A saved line opens in a mode that shows all its figures. */
function getMode({ worktop, purpose, quantity, lengthCm, widthCm, thicknessMm }, isNew) {
  if (worktop) return 'worktop';
  if (isNew) return getPurposePreset(purpose).mode;
  const isPlainSample =
    purpose === 'sample' && quantity === 1 && !lengthCm && !widthCm && !thicknessMm;
  return isPlainSample ? 'sample' : 'quantity';
}

/** `products` are the line's stone and its alternatives. `isNew` fills in a line without a unit. */
export function createLineSheetValues(line, products, isNew) {
  const defaults = isNew &&
    !line.unit && { unit: 'm2', thicknessMm: selectThickness(undefined, products) };
  const [tread, riser] = ['tread', 'riser'].map(getPurposePreset);
  return {
    ...createLineFormValues({ ...defaults, ...line, productId: products[0].id }),
    mode: getMode(line, isNew),
    alternativeProductIds: line.alternativeProductIds ?? [],
    roomPlan: (!isNew && line.roomPlan) || null,
    worktop: createWorktopValues(line.worktop),
    stairs: {
      stepCount: '',
      widthCm: tread.lengthCm,
      treadDepthCm: tread.widthCm,
      riserHeightCm: riser.widthCm,
      riserThicknessMm: selectThickness('riser', products),
    },
  };
}

/**
 * Returns the values that choosing `purpose` changes. A unit, size or thickness that the user set
 * stays, as does everything in a line that is not new. `hasChosenThickness` says that the user set the
 * thickness before the form opened.
 */
export function getPurposeChanges(values, purpose, { products, isNew, hasChosenThickness }) {
  const [previousPreset, preset] = [values.purpose, purpose].map((name) => ({
    ...getPurposePreset(name),
    thicknessMm: selectThickness(name, products),
  }));
  if (!isNew) {
    const isDrawingMissing = preset.mode === 'worktop' && values.mode !== 'worktop';
    return { purpose, mode: isDrawingMissing ? 'quantity' : preset.mode };
  }
  // A size is replaced whole, so that a typed length never gets a preset width.
  const presetNames = [['unit'], ['lengthCm', 'widthCm'], ['thicknessMm']]
    .filter((names) => names.every((name) => values[name] === previousPreset[name]))
    .flat()
    .filter((name) => name !== 'thicknessMm' || !hasChosenThickness);
  return { purpose, mode: preset.mode, ...convertToTextFields(preset, presetNames) };
}

export function createRoomValues({ rooms, wastePercent, skirting } = DEFAULT_ROOM_PLAN) {
  return {
    rooms: rooms.map((room) => convertToTextFields(room, ['lengthM', 'widthM'])),
    wastePercent: String(wastePercent ?? ''),
    hasSkirting: Boolean(skirting),
    skirting: convertToTextFields(skirting ?? DEFAULT_SKIRTING, [
      'doorCount',
      'doorWidthCm',
      'heightCm',
    ]),
  };
}
