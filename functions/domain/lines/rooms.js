/** Measures of a `roomPlan`, the output of `roomsSchema`. A line keeps its plan on the device only. */
import { Big } from 'big.js';
import isEqual from 'fast-deep-equal';

import { MAX_ROOMS } from './lineConstants.js';

/** Returns the m² to order for `rooms` plus waste, rounded up to 2 decimals. */
export function calculateRoomsAreaM2({ rooms, wastePercent = 0 }) {
  return rooms
    .reduce((area, { lengthM, widthM }) => area.plus(Big(lengthM).times(widthM)), Big(0))
    .times(Big(wastePercent).plus(100))
    .div(100)
    .round(2, Big.roundUp)
    .toNumber();
}

/** Without a `doorCount`, each room has one door. */
const countDoors = ({ rooms, skirting }) => skirting.doorCount ?? rooms.length;

/** Returns the rooms' perimeter less their doors, rounded up to 2 decimals. */
export function calculateSkirtingLengthM(roomPlan) {
  return roomPlan.rooms
    .reduce((length, { lengthM, widthM }) => length.plus(lengthM).plus(widthM), Big(0))
    .times(2)
    .minus(Big(countDoors(roomPlan)).times(roomPlan.skirting.doorWidthCm).div(100))
    .round(2, Big.roundUp)
    .toNumber();
}

const listPlanSettings = ({ wastePercent, skirting }) => [
  wastePercent,
  skirting?.doorWidthCm,
  skirting?.heightCm,
];

/** Returns the plan of two merged lines: the rooms of both where one plan can describe them. */
export function mergeRoomPlans(roomPlan, addedPlan) {
  if (!roomPlan || !addedPlan) return roomPlan ?? addedPlan;
  const rooms = [...roomPlan.rooms, ...addedPlan.rooms];
  if (rooms.length > MAX_ROOMS || !isEqual(listPlanSettings(roomPlan), listPlanSettings(addedPlan)))
    return roomPlan;
  if (!roomPlan.skirting) return { ...roomPlan, rooms };
  const doorCount = countDoors(roomPlan) + countDoors(addedPlan);
  return { ...roomPlan, rooms, skirting: { ...roomPlan.skirting, doorCount } };
}
