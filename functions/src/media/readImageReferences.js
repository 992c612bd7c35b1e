/** The keys of the images that stored documents refer to. */
import { getPreviewKey, ROOM_SCENES } from '@marmar/domain/catalog/roomPreviews';

const REFERENCE_FIELD_PATTERN = /imageKeys?$/i;

/** Lists the values of every field, at any depth, whose name ends in `imageKey` or `imageKeys`. */
function listImageKeys(value) {
  if (typeof value !== 'object' || value === null) return [];
  return Object.entries(value).flatMap(([name, child]) =>
    REFERENCE_FIELD_PATTERN.test(name) ? child : listImageKeys(child),
  );
}

const listPreviewKeys = (document) =>
  document.textureImageKey ? ROOM_SCENES.map((scene) => getPreviewKey(document, scene)) : [];

async function readImageKeys(queries) {
  const imageKeys = new Set();
  for (const query of queries) {
    for await (const snapshot of query.stream()) {
      const document = snapshot.data();
      for (const key of [...listImageKeys(document), ...listPreviewKeys(document)])
        imageKeys.add(key);
    }
  }
  return imageKeys;
}

/** Archived products and categories count, since they can be restored. */
export const readCatalogImageKeys = (firestore) =>
  readImageKeys([
    firestore.collection('products'),
    firestore.collection('categories'),
    firestore.collection('settings'),
  ]);

/** Reads every request. */
export const readOfferImageKeys = (firestore) =>
  readImageKeys([firestore.collection('requests').select('offer', 'offerHistory')]);
