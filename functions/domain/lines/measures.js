/** What follows from a line's quantity and size: area, pieces and weight. Unknown values are null. */
import { Big } from 'big.js';

const CM2_PER_M2 = 10_000;

const calculateAreaM2 = (lengthCm, widthCm) =>
  lengthCm && widthCm ? (lengthCm * widthCm) / CM2_PER_M2 : null;

/** Returns the m² in one unit of `line`. A slab without a size of its own is the product's slab. */
export function getUnitAreaM2({ unit, lengthCm, widthCm }, product) {
  if (unit === 'm2') return 1;
  // A strip runs along its longer side, whichever way round the size was written.
  if (unit === 'linear_m')
    return calculateAreaM2(100, widthCm && Math.min(widthCm, lengthCm ?? widthCm));
  if (unit === 'slab' && !lengthCm && !widthCm)
    return calculateAreaM2(product?.slabLengthCm, product?.slabWidthCm);
  return calculateAreaM2(lengthCm, widthCm);
}

function countPieces({ unit, quantity, lengthCm, widthCm }) {
  if (unit === 'm2' && lengthCm && widthCm)
    return Math.ceil(Math.round(quantity * CM2_PER_M2) / (lengthCm * widthCm));
  if (unit === 'linear_m' && lengthCm)
    return Math.ceil(Math.round(quantity * 100) / Math.max(lengthCm, widthCm ?? 0));
  return null;
}

/** `pieceCount` is null for slabs and pieces, whose quantity is already a count. */
export function measureLine(line, product) {
  const unitAreaM2 = getUnitAreaM2(line, product);
  // A stored line may hold values that its schema refuses.
  const hasArea = unitAreaM2 > 0 && line.quantity > 0;
  const areaM2 = hasArea ? Big(unitAreaM2).times(line.quantity).toNumber() : null;
  const hasWeight = hasArea && line.thicknessMm > 0 && product?.densityKgM3;
  return {
    areaM2,
    pieceCount: countPieces(line),
    weightKg: hasWeight
      ? Big(areaM2).times(line.thicknessMm).times(product.densityKgM3).div(1000).toNumber()
      : null,
  };
}

/** Returns `{ areaM2, weightKg }`, each as `{ total, omittedLineCount }`. Samples do not count. */
export function sumLineMeasures(lines, productsById) {
  const measures = lines
    .filter((line) => line.purpose !== 'sample')
    .map((line) => measureLine(line, productsById.get(line.productId)));
  const sumMeasure = (name) => ({
    total: measures.reduce((total, measure) => total.plus(measure[name] ?? 0), Big(0)).toNumber(),
    omittedLineCount: measures.filter((measure) => measure[name] === null).length,
  });
  return { areaM2: sumMeasure('areaM2'), weightKg: sumMeasure('weightKg') };
}

/** True when a piece cannot be cut from one slab, whichever way it is turned. Unknown sizes fit. */
export function exceedsSlab({ lengthCm = 0, widthCm = 0 }, { slabLengthCm, slabWidthCm }) {
  if (!slabLengthCm || !slabWidthCm) return false;
  return (
    Math.max(lengthCm, widthCm) > Math.max(slabLengthCm, slabWidthCm) ||
    Math.min(lengthCm, widthCm) > Math.min(slabLengthCm, slabWidthCm)
  );
}

/** Lists the indexes of the runs of `worktop` that need a joint in `product`. */
export function listJointedRunIndexes({ runLengthsCm, depthCm }, product) {
  return runLengthsCm.flatMap((lengthCm, runIndex) =>
    exceedsSlab({ lengthCm, widthCm: depthCm }, product) ? runIndex : [],
  );
}
