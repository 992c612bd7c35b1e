import {
  calculateLineAmount,
  getListUnitPrice,
  roundToHundredths,
  summarizeStones,
} from '@marmar/domain';

async function readPricedProducts(transaction, lines, { firestore }) {
  const productsById = new Map();
  const references = [...new Set(lines.map((line) => line.productId))].flatMap((productId) => [
    firestore.doc(`products/${productId}`),
    firestore.doc(`prices/${productId}`),
  ]);
  if (references.length === 0) return productsById;
  const fieldMask = ['slabLengthCm', 'slabWidthCm', 'pricesPerM2'];
  for (const snapshot of await transaction.getAll(...references, { fieldMask }))
    productsById.set(snapshot.id, { ...productsById.get(snapshot.id), ...snapshot.data() });
  return productsById;
}

/** The stone alone at list prices: no sample, service or VAT. */
function estimateValue(lines, productsById) {
  const estimate = { amount: 0, unpricedLineCount: 0 };
  for (const line of lines.filter(({ purpose }) => purpose !== 'sample')) {
    const product = productsById.get(line.productId);
    const unitPrice = getListUnitPrice(line, product, product.pricesPerM2);
    if (unitPrice === null) estimate.unpricedLineCount += 1;
    else estimate.amount += calculateLineAmount({ ...line, unitPrice });
  }
  return { ...estimate, amount: roundToHundredths(estimate.amount) };
}

/** The entry's `stones` and `estimate`. They are stored once, since requested lines never change. */
export async function readLineSummary(transaction, lines, dependencies) {
  const productsById = await readPricedProducts(transaction, lines, dependencies);
  return {
    stones: summarizeStones(lines, productsById),
    estimate: estimateValue(lines, productsById),
  };
}
