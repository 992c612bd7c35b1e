/**
 * The catalog's copy on the device. Documents are spread over chunks by id, and the manifest with
 * the revision is written last. An interrupted write therefore leaves chunks that are newer than
 * the revision, which the next sync fetches again harmlessly.
 */
import { hasProductShape } from '@marmar/domain/catalog/productFields';

import { hashText } from '../../utils/hashText';

const FORMAT_VERSION = 1;
const CHUNK_COUNT = 32;
const MANIFEST_KEY = 'marmar.catalog';
const CHUNK_KEYS = Array.from({ length: CHUNK_COUNT }, (_, index) => `${MANIFEST_KEY}.${index}`);
const ENTRY_KEYS = [MANIFEST_KEY, ...CHUNK_KEYS];

const getChunkIndex = (document) => hashText(document.id) % CHUNK_COUNT;
const encodeManifest = (fields) => JSON.stringify({ version: FORMAT_VERSION, ...fields });
/** Version 1.1.0 wrote `<hash>:` before the JSON. */
const parseEntry = (entry) => JSON.parse(entry.slice(entry.indexOf('{')));
const hasCategoryShape = ({ id, nameAr, active }) =>
  typeof id === 'string' && typeof nameAr === 'string' && typeof active === 'boolean';

/** Resolves to the stored catalog. Rejects when the copy is absent or corrupt. */
export async function readCatalogCopy(storage) {
  const entries = await Promise.all(ENTRY_KEYS.map((key) => storage.getItem(key)));
  const [{ version, revision, revisionId }, ...chunks] = entries.map(parseEntry);
  const products = chunks.flatMap((chunk) => chunk.products);
  const categories = chunks.flatMap((chunk) => chunk.categories);
  if (version !== FORMAT_VERSION || !Number.isInteger(revision))
    throw new RangeError(`catalog manifest has version ${version} and revision ${revision}`);
  if (!products.every(hasProductShape) || !categories.every(hasCategoryShape))
    throw new TypeError(`catalog revision ${revision} has a malformed document`);
  return { revision, revisionId, products, categories };
}

/**
 * Rewrites the chunks of the `documents` that changed since `baseRevision`, or every chunk when
 * another revision is stored. It stops when an eviction or another browser tab changes the manifest.
 */
export async function writeCatalogCopy(
  storage,
  catalog,
  { baseRevision, baseRevisionId, documents },
) {
  const { revision, revisionId, products, categories } = catalog;
  const chunks = CHUNK_KEYS.map(() => ({ products: [], categories: [] }));
  products.forEach((product) => chunks[getChunkIndex(product)].products.push(product));
  categories.forEach((category) => chunks[getChunkIndex(category)].categories.push(category));

  let manifest = await storage.getItem(MANIFEST_KEY);
  const isIncremental = manifest?.endsWith(
    encodeManifest({ revision: baseRevision, revisionId: baseRevisionId }),
  );
  if (!isIncremental) {
    manifest = encodeManifest({ pendingRevision: revision });
    await storage.setItem(MANIFEST_KEY, manifest);
  }
  for (const index of new Set(isIncremental ? documents.map(getChunkIndex) : chunks.keys())) {
    await storage.setItem(CHUNK_KEYS[index], JSON.stringify(chunks[index]));
    const currentManifest = await storage.getItem(MANIFEST_KEY);
    if (currentManifest === null) await evictCatalogCopy(storage);
    if (currentManifest !== manifest) return;
  }
  await storage.setItem(MANIFEST_KEY, encodeManifest({ revision, revisionId }));
}

/** Frees the copy's space for the user's own data. Never rejects. */
export async function evictCatalogCopy(storage) {
  await Promise.allSettled(ENTRY_KEYS.map((key) => storage.removeItem(key)));
}
