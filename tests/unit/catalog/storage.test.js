import { MAX_PRODUCT_COUNT } from '@marmar/domain';
import { MAX_REVISION_ID_COUNT } from '@marmar/domain/catalog/catalogSync';

import sampleCatalog from '../../../dev/sample-catalog/catalog.json';
import { evictCatalogCopy } from '../../../src/services/storage/catalogCache.js';
import { createMemoryStorage } from '../../support/createMemoryStorage.js';
import { flushPromises } from '../../support/flushPromises.js';
import { readDeviceFixture } from '../../support/storedFixtures.js';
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

test('the copy of version 1.1.0 opens offline, and a sync extends it', async () => {
  const entries = new Map(Object.entries(readDeviceFixture('guestPending')));
  const server = createServer();
  const app = await startApp(server, entries);
  const { revision, productsById, categoriesById } = app.getState();
  expect([productsById.size, categoriesById.size]).toEqual([46, sampleCatalog.categories.length]);
  expect(productsById.get('galala').nameAr).toBe('جلالة');

  Object.assign(server, { revision, products: new Map(productsById), categories: categoriesById });
  server.writeDocuments('products', [{ ...productsById.get('galala'), inStock: false }]);
  await app.completeSync();
  expect(app.fetchedCount).toBe(1);
  expectServerCatalog(await startApp(server, entries), server);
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

test('a full catalog of sample products loads and fits the storage limits of Android', async () => {
  const { server, entries } = await createSyncedDevice(MAX_PRODUCT_COUNT);
  const byteCounts = [...entries.values()].map((text) => Buffer.byteLength(text));
  const totalByteCount = byteCounts.reduce((sum, byteCount) => sum + byteCount);
  expect(totalByteCount).toBeGreaterThan(2 * MEGABYTE);
  expect(totalByteCount).toBeLessThan(6 * MEGABYTE);
  expect(Math.max(...byteCounts)).toBeLessThan(2 * MEGABYTE);
  expectServerCatalog(await startApp(server, entries), server);
});

test.each([
  ['invalid JSON', (text) => text.slice(0, 40)],
  ['a product without images', (text) => text.replace('imageKeys', 'imageKeyr')],
  ['a product without a name', (text) => text.replace('nameAr', 'nameAs')],
  ['a list element of another type', (text) => text.replace('"aliases":[', '"aliases":[null,')],
  ['a null product', () => '{"products":[null],"categories":[]}'],
  ['a category without a name', () => '{"products":[],"categories":[{"id":"a"}]}'],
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

test.each(['marmar.catalog.0', 'marmar.catalog.31'])(
  'an eviction during the write of %s frees all space, and the next change restores the copy',
  async (evictionKey) => {
    const { server } = await createSyncedDevice();
    const entries = new Map([[CART_KEY, STORED_CART]]);
    const app = await startApp(server, entries);
    app.beforeWrite = (key) =>
      key === evictionKey && evictCatalogCopy(createMemoryStorage(entries));
    await app.completeSync();
    expectServerCatalog(app, server);
    expect([...entries]).toEqual([[CART_KEY, STORED_CART]]);

    app.beforeWrite = () => {};
    server.writeDocuments('products', [sampleCatalog.products[0]]);
    await app.completeSync();
    expectServerCatalog(await startApp(server, entries), server);
  },
);

test('a failed write is no sync error, keeps the catalog in memory and evicts its copy', async () => {
  const { server, entries } = await createSyncedDevice();
  const app = await startApp(server, entries);
  app.beforeWrite = () => Promise.reject(new Error('disk full'));
  server.writeDocuments('products', [sampleCatalog.products[0]]);
  await app.completeSync();
  expect(app.getState()).toMatchObject({ isSynced: true, syncError: null });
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

test.each([1, 2, MAX_REVISION_ID_COUNT + 1])(
  'an edit that a restore lost leaves the device although the server has had %i writes since',
  async (writeCount) => {
    const { server, entries } = await createSyncedDevice();
    const backup = { ...server, products: new Map(server.products) };
    server.writeDocuments('products', [{ ...server.products.get('id-1'), nameAr: 'تعديل ضائع' }]);
    await (await startApp(server, entries)).completeSync();

    Object.assign(server, backup);
    for (let index = 0; index < writeCount; index += 1)
      server.writeDocuments('products', [server.products.get('id-2')]);
    await (await startApp(server, entries)).completeSync();
    expectServerCatalog(await startApp(server, entries), server);
  },
);

test('a first visit stores the catalog response, and then fetches only later writes', async () => {
  const { server } = await createSyncedDevice();
  const entries = new Map();
  const fetchCatalog = jest.fn(async () => ({
    revision: server.revision,
    revisionId: server.revisionIds[0],
    products: [...server.products.values()],
    categories: [...server.categories.values()],
  }));
  expectServerCatalog(await startApp(server, entries, fetchCatalog), server);

  server.writeDocuments('products', [server.products.get('id-2')]);
  const app = await startApp(server, entries, fetchCatalog);
  await app.completeSync();
  expect([fetchCatalog.mock.calls.length, app.fetchedCount]).toEqual([1, 1]);
  expectServerCatalog(app, server);
});
