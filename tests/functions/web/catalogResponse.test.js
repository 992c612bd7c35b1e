import { EMPTY_CATALOG, fetchCatalogUpdate } from '@marmar/domain/catalog/catalogSync';

import { createCatalogReader } from '../../../functions/src/web/createCatalogReader.js';
import { createCatalogApi } from '../../../src/services/backend/catalogApi.js';
import { createIsolatedBackend } from '../../support/backend.js';
import { createClient } from '../../support/client.js';

const MAX_AGE_MS = 1000;

let backend;
let nowMs;
let reader;
let product;
beforeEach(async () => {
  backend = createIsolatedBackend();
  nowMs = 0;
  reader = createCatalogReader({ ...backend, getNow: () => new Date(nowMs) }, MAX_AGE_MS);
  product = await backend.createProduct({ categoryId: (await backend.createCategory()).id });
});
afterEach(() => backend.close());

function readLaterCatalog() {
  nowMs += MAX_AGE_MS;
  return reader.readCatalog();
}

test('equals the catalog that a device reads from Firestore', async () => {
  const client = await createClient({ projectId: backend.projectId });
  const catalogApi = createCatalogApi(client);
  const counter = await new Promise((resolve) => catalogApi.watchRevision(resolve, () => {}));
  const { catalog } = await fetchCatalogUpdate(EMPTY_CATALOG, counter, catalogApi.fetchChanges);
  await client.close();
  expect(await reader.readCatalog()).toEqual({ ...catalog, revisionId: counter.revisionIds[0] });
});

test('200 visitors of an unchanged catalog cost one read', async () => {
  await reader.readCatalog();
  const spies = ['doc', 'collection'].map((name) => jest.spyOn(backend.firestore, name));
  nowMs += MAX_AGE_MS;
  const visitPages = () => [reader.readCatalog(), reader.readProduct(product.id)];
  await Promise.all(Array.from({ length: 200 }, visitPages).flat());
  expect(spies.flatMap((spy) => spy.mock.calls)).toEqual([['counters/catalog']]);
});

test("a new instance reads only the stone for a stone's page", async () => {
  const spies = ['doc', 'collection'].map((name) => jest.spyOn(backend.firestore, name));
  expect(await reader.readProduct(product.id)).toMatchObject({ nameAr: product.nameAr });
  expect(spies.flatMap((spy) => spy.mock.calls)).toEqual([[`products/${product.id}`]]);
});

test('finds a stone that is newer than its copy', async () => {
  await reader.readCatalog();
  const { id } = await backend.createProduct();
  expect(await reader.readProduct(id)).toMatchObject({ id });
});

test('recovers from a failed read', async () => {
  const failingReference = { get: () => Promise.reject(new Error('unavailable')) };
  jest.spyOn(backend.firestore, 'doc').mockReturnValueOnce(failingReference);
  await expect(reader.readCatalog()).rejects.toThrow('unavailable');
  expect((await readLaterCatalog()).products).toHaveLength(1);
});

test('drops a stone that a restore lost, although the revision has caught up', async () => {
  const backupCounter = await backend.readDocument('counters/catalog');
  const lostProduct = await backend.createProduct();
  const { revision } = await reader.readCatalog();

  await backend.firestore.doc(`products/${lostProduct.id}`).delete();
  await backend.firestore.doc('counters/catalog').set(backupCounter);
  await backend.updateProduct(product.id, { inStock: false });
  expect(await readLaterCatalog()).toMatchObject({
    revision,
    products: [{ id: product.id, inStock: false }],
  });
});
