import { Timestamp } from 'firebase-admin/firestore';

import { runCatalogTransaction } from '../../functions/src/catalog/runCatalogTransaction.js';
import sampleCatalog from '../sample-catalog/catalog.json' with { type: 'json' };

const DAY_MS = 24 * 60 * 60 * 1000;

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

/** Made-up list prices in EGP per m²: imported stone costs more, and each millimetre adds 4%. */
function generatePrices({ origin, thicknessesMm }, index) {
  const priceAt20Mm = origin === 'EG' ? 650 + (index % 8) * 50 : 2500 + (index % 8) * 250;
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
