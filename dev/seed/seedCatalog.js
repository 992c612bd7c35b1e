import { Timestamp } from 'firebase-admin/firestore';

import { runCatalogTransaction } from '../../functions/src/catalog/runCatalogTransaction.js';
import sampleCatalog from '../sample-catalog/catalog.json' with { type: 'json' };

const DAY_MS = 24 * 60 * 60 * 1000;
const MIN_PRICES_BY_TIER = { 1: 650, 2: 1150, 3: 2500, 4: 4040 };

/** Writes whole documents under the next catalog revision, so that running apps fetch them. */
export function writeCatalogDocuments({ firestore }, { categories = [], products = [] }) {
  return runCatalogTransaction(firestore, ({ transaction, writeDocument }) => {
    let revision;
    for (const { id, ...category } of categories) {
      revision = writeDocument(firestore.doc(`categories/${id}`), category);
    }
    for (const { id, pricesPerM2, ...product } of products) {
      revision = writeDocument(firestore.doc(`products/${id}`), product);
      if (pricesPerM2) transaction.set(firestore.doc(`prices/${id}`), { pricesPerM2 });
    }
    return revision;
  });
}

/** Made-up list prices in EGP per m²: a price band per `priceTier`, and each millimetre adds 4%. */
function generatePrices({ priceTier = 2, thicknessesMm }, index) {
  const priceAt20Mm = MIN_PRICES_BY_TIER[priceTier] + (index % 8) * 30;
  return Object.fromEntries(
    thicknessesMm.map((thicknessMm) => [
      thicknessMm,
      Math.round((priceAt20Mm * (1 + (thicknessMm - 20) * 0.04)) / 10) * 10,
    ]),
  );
}

export async function seedCatalog(dependencies) {
  const nowMs = dependencies.getNow().getTime();
  await writeCatalogDocuments(dependencies, {
    categories: sampleCatalog.categories,
    products: sampleCatalog.products.map((product, index) => ({
      ...product,
      createdAt: Timestamp.fromMillis(nowMs - (index + 1) * DAY_MS),
      pricesPerM2: generatePrices(product, index),
    })),
  });
}
