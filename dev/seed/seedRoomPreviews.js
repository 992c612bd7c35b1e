/** Gives the sample stones their room previews, with the code that the functions use. */
import { readFile } from 'node:fs/promises';

import { runCatalogTransaction } from '../../functions/src/catalog/runCatalogTransaction.js';
import { ensureRoomPreviews } from '../../functions/src/media/previews/ensureRoomPreviews.js';
import { storeImages } from '../../functions/src/media/storeImages.js';
import sampleCatalog from '../sample-catalog/catalog.json' with { type: 'json' };

/** The app has the sample images in its bundle, but the functions read a marked one from Firestore. */
async function storeSampleImages(dependencies, { imageKeys }) {
  const images = imageKeys.map(async (imageKey) => {
    const fileUrl = new URL(`../sample-catalog/images/${imageKey}.webp`, import.meta.url);
    return { imageKey, renditions: [{ rendition: 'zoom', bytes: await readFile(fileUrl) }] };
  });
  await storeImages(dependencies, await Promise.all(images));
}

async function markSlabImage(dependencies, { id, type, imageKeys: [textureImageKey] }) {
  const { firestore } = dependencies;
  await ensureRoomPreviews(dependencies, { textureImageKey, type });
  await runCatalogTransaction(firestore, async ({ transaction, writeDocument }) => {
    const snapshot = await transaction.get(firestore.doc(`products/${id}`));
    if (snapshot.get('type') === type && snapshot.get('imageKeys').includes(textureImageKey))
      writeDocument(snapshot.ref, { textureImageKey, ...snapshot.data() });
    transaction.set(firestore.doc(`seededPreviews/${id}`), {});
  });
}

/** Resumes an interrupted run. A stone is marked only once, so a mark that staff removed stays so. */
export async function seedRoomPreviews(dependencies) {
  const { docs } = await dependencies.firestore.collection('seededPreviews').get();
  const seededIds = new Set(docs.map(({ id }) => id));
  const products = sampleCatalog.products.filter(({ id }) => !seededIds.has(id));
  for (const product of products) await storeSampleImages(dependencies, product);
  for (const product of products) await markSlabImage(dependencies, product);
  return products.length;
}
