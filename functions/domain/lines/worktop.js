/** A worktop has one, two or three runs (straight, L, U), each measured along its wall. */
import { Big } from 'big.js';
import { sumValues } from '../decimal.js';

import { omitUndefined } from '../objects.js';

/** Returns the length of each run's front edge: its wall less the depth of each corner on it. */
export function listFrontLengthsCm({ runLengthsCm, depthCm }) {
  return runLengthsCm.map((lengthCm, runIndex) => {
    const cornerCount = Number(runIndex > 0) + Number(runIndex < runLengthsCm.length - 1);
    return lengthCm - cornerCount * depthCm;
  });
}

/** Returns none, first, last or both. Facing the wall, the first run's end is on the right. */
export function getExposedEnds({ exposedEndCount = 0, isFirstEndExposed }) {
  return ['none', isFirstEndExposed ? 'first' : 'last', 'both'][exposedEndCount];
}

/**
 * The area counts each corner once and includes a splash along every wall. The edge is the front
 * plus the exposed ends. Both have two decimals.
 */
export function measureWorktop(worktop) {
  const { runLengthsCm, depthCm, splashHeightCm = 0, exposedEndCount = 0 } = worktop;
  const wallLengthCm = sumValues(runLengthsCm);
  const cornerCount = runLengthsCm.length - 1;
  const areaCm2 = (wallLengthCm - cornerCount * depthCm) * depthCm + wallLengthCm * splashHeightCm;
  return {
    areaM2: Big(areaCm2).div(10_000).round(2, Big.roundHalfUp).toNumber(),
    edgeLengthM: (sumValues(listFrontLengthsCm(worktop)) + exposedEndCount * depthCm) / 100,
  };
}

/** Returns `line` with the unit, quantity and size that its worktop dictates, when it has one. */
export function applyWorktopArea(line) {
  if (!line.worktop) return line;
  return omitUndefined({
    ...line,
    unit: 'm2',
    quantity: measureWorktop(line.worktop).areaM2,
    lengthCm: undefined,
    widthCm: undefined,
  });
}
