import sampleCatalog from '../../../dev/sample-catalog/catalog.json';
import { createCatalogStore } from '../../../src/services/createCatalogStore.js';
import { createMemoryStorage } from '../../support/createMemoryStorage.js';
import { flushPromises } from '../../support/flushPromises.js';
import { createServer, expectServerCatalog, startApp } from './support/syncHarness.js';

const MEGABYTE = 1024 * 1024;
const CART_KEY = 'marmar.quoteCart';
const STORED_CART = '{"version":1}';

async function createSyncedDevice(productCount = sampleCatalog.products.length) {
  const { categories, products } = sampleCatalog;
  const server = createServer();
  server.writeDocuments('categories', categories);
  server.writeDocuments(
    'products',
    Array.from({ length: productCount }, (_, index) => ({
      ...products[index % products.length],
      id: `id-${index}`,
    })),
  );
  const entries = new Map([[CART_KEY, STORED_CART]]);
  await (await startApp(server, entries)).completeSync();
  return { server, entries };
}

test('a cold start shows the stored catalog, and a cached snapshot does not replace it', async () => {
  const { server, entries } = await createSyncedDevice();
  const app = await startApp(server, entries);
  app.deliverSnapshot({ revision: 0, isFromCache: true });
  await flushPromises();
  expectServerCatalog(app, server);
  expect(app.getState()).toMatchObject({ isServerReachable: false, isSynced: false });
  expect(app.pendingFetches).toEqual([]);
});

test('an unchanged catalog fetches nothing, and one edit fetches and rewrites only its part', async () => {
  const { server, entries } = await createSyncedDevice();
  const app = await startApp(server, entries);
  const writtenKeys = [];
  app.beforeWrite = (key) => writtenKeys.push(key);
  await app.completeSync();
  expect(app.fetchedCount).toBe(0);

  server.writeDocuments('products', [{ ...server.products.get('id-3'), active: false }]);
  await app.completeSync();
  expect(app.fetchedCount).toBe(1);
  expect(writtenKeys).toEqual([expect.stringMatching(/^marmar\.catalog\.\d+$/), 'marmar.catalog']);
  expectServerCatalog(app, server);
});

test('a catalog of 5,000 products loads and fits the storage limits of Android', async () => {
  const { server, entries } = await createSyncedDevice(5000);
  const byteCounts = [...entries.values()].map((text) => Buffer.byteLength(text));
  const totalByteCount = byteCounts.reduce((sum, byteCount) => sum + byteCount);
  expect(totalByteCount).toBeGreaterThan(2 * MEGABYTE);
  expect(totalByteCount).toBeLessThan(6 * MEGABYTE);
  expect(Math.max(...byteCounts)).toBeLessThan(2 * MEGABYTE);
  expectServerCatalog(await startApp(server, entries), server);
});

test.each([
  ['invalid JSON', (text) => text.slice(0, 40)],
  ['valid JSON with altered content', (text) => text.replace('"active":true', '"active":false')],
  ['valid JSON of another shape', () => '{}'],
  ['nothing', () => null],
])('a chunk that holds %s is fetched again, and the cart is unaffected', async (_, corruptText) => {
  const { server, entries } = await createSyncedDevice(200);
  entries.set('marmar.catalog.5', corruptText(entries.get('marmar.catalog.5')));
  const app = await startApp(server, entries);
  expect(app.getState()).toMatchObject({ revision: null, isCacheLoaded: true });
  await app.completeSync();
  expectServerCatalog(await startApp(server, entries), server);
  expect(entries.get(CART_KEY)).toBe(STORED_CART);
});

test('shows a large copy before its checksums are verified, and never extends a corrupt one', async () => {
  const { server, entries } = await createSyncedDevice(2000);
  const chunkKey = 'marmar.catalog.0';
  entries.set(chunkKey, entries.get(chunkKey).replace('"inStock":true', '"inStock":false'));
  const store = createCatalogStore({ storage: createMemoryStorage(entries) });
  const productCounts = new Set();
  store.subscribe(() => {
    const { isCacheLoaded, products } = store.getState();
    if (isCacheLoaded) productCounts.add(products.length);
  });
  const fetchChanges = jest.fn(async () => ({ products: [], categories: [] }));
  store.startSync({
    watchRevision: (listener) => listener({ revision: server.revision + 1, isFromCache: false }),
    fetchChanges,
  });
  await store.loadCache();
  expect([...productCounts]).toEqual([2000, 0]);
  expect(fetchChanges.mock.calls).toEqual([[null, server.revision + 1]]);
});

test('a copy with a wrong checksum is removed, so that an offline start does not show it again', async () => {
  const { server, entries } = await createSyncedDevice(200);
  entries.set(
    'marmar.catalog.5',
    entries.get('marmar.catalog.5').replace('imageKeys', 'imageKeyr'),
  );
  await startApp(server, entries);
  expect([...entries]).toEqual([[CART_KEY, STORED_CART]]);
});

test('a failed write is reported, keeps the catalog in memory and evicts its stored copy', async () => {
  const { server, entries } = await createSyncedDevice();
  const app = await startApp(server, entries);
  app.beforeWrite = () => Promise.reject(new Error('disk full'));
  server.writeDocuments('products', [sampleCatalog.products[0]]);
  await app.completeSync();
  expect(app.errors).toMatchObject([{ code: 'storage-write-failed' }]);
  expectServerCatalog(app, server);
  expect([...entries]).toEqual([[CART_KEY, STORED_CART]]);
});

test('a server restored to an earlier revision replaces the stored catalog', async () => {
  const { entries } = await createSyncedDevice();
  const restoredServer = createServer();
  restoredServer.writeDocuments('products', [sampleCatalog.products[0]]);
  await (await startApp(restoredServer, entries)).completeSync();
  expectServerCatalog(await startApp(restoredServer, entries), restoredServer);
});
