/**
 * The catalog's copy on the device. Documents are spread over chunks by id, each chunk carries its
 * own checksum, and the revision is written last. An interrupted write therefore leaves chunks that
 * are newer than the revision, which the next sync fetches again harmlessly.
 */
import { hashText } from '../../utils/hashText';
import { runInNewTask } from '../../utils/runInNewTask';

const FORMAT_VERSION = 1;
const CHUNK_COUNT = 32;
const CHECKSUM_BATCH_LENGTH = 150_000;
const MANIFEST_KEY = 'marmar.catalog';
const CHUNK_KEYS = Array.from({ length: CHUNK_COUNT }, (_, index) => `${MANIFEST_KEY}.${index}`);

const getChunkIndex = (document) => hashText(document.id) % CHUNK_COUNT;

function encodeEntry(value) {
  const json = JSON.stringify(value);
  return `${hashText(json)}:${json}`;
}

const encodeManifest = (revision) => encodeEntry({ version: FORMAT_VERSION, revision });

const getEntryJson = (entry) => entry.slice(entry.indexOf(':') + 1);

/** On Hermes a checksum takes several times longer than parsing, so input is handled in between. */
async function verifyChecksums(entries) {
  const pendingEntries = [...entries];
  function verifyBatch() {
    for (let length = 0; length < CHECKSUM_BATCH_LENGTH && pendingEntries.length > 0;) {
      const entry = pendingEntries.pop();
      if (!entry.startsWith(`${hashText(getEntryJson(entry))}:`))
        throw new Error(`catalog entry ${pendingEntries.length} has a wrong checksum`);
      length += entry.length;
    }
  }
  while (pendingEntries.length > 0) await runInNewTask(verifyBatch);
}

export function createCatalogCache(storage) {
  /**
   * Calls `onParsed({ revision, products, categories })`, and then verifies the checksums. Rejects,
   * before or after that call, when the copy is absent or corrupt.
   */
  async function readCatalog(onParsed) {
    const entries = await Promise.all(
      [MANIFEST_KEY, ...CHUNK_KEYS].map((key) => storage.getItem(key)),
    );
    const [{ version, revision }, ...chunks] = entries.map((entry) =>
      JSON.parse(getEntryJson(entry)),
    );
    if (version !== FORMAT_VERSION)
      throw new RangeError(`catalog version must be ${FORMAT_VERSION}, got ${version}`);
    onParsed({
      revision,
      products: chunks.flatMap((chunk) => chunk.products),
      categories: chunks.flatMap((chunk) => chunk.categories),
    });
    await verifyChecksums(entries).catch(async (error) => {
      await clearCatalog();
      throw error;
    });
  }

  /**
   * Rewrites the chunks of the `documents` that changed since `baseRevision`. It rewrites every chunk
   * when another revision is stored, as after a failed write or a write by another browser tab.
   */
  async function writeCatalog({ revision, products, categories }, { baseRevision, documents }) {
    const isIncremental = (await storage.getItem(MANIFEST_KEY)) === encodeManifest(baseRevision);
    const chunks = CHUNK_KEYS.map(() => ({ products: [], categories: [] }));
    products.forEach((product) => chunks[getChunkIndex(product)].products.push(product));
    categories.forEach((category) => chunks[getChunkIndex(category)].categories.push(category));
    if (!isIncremental) await storage.removeItem(MANIFEST_KEY);
    for (const chunkIndex of new Set(
      isIncremental ? documents.map(getChunkIndex) : chunks.keys(),
    )) {
      await storage.setItem(CHUNK_KEYS[chunkIndex], encodeEntry(chunks[chunkIndex]));
    }
    await storage.setItem(MANIFEST_KEY, encodeManifest(revision));
  }

  async function clearCatalog() {
    await Promise.allSettled([MANIFEST_KEY, ...CHUNK_KEYS].map((key) => storage.removeItem(key)));
  }

  return { readCatalog, writeCatalog, clearCatalog };
}
