import { indexById } from '@marmar/domain/mergeById';
import { FieldValue, Timestamp } from 'firebase-admin/firestore';

import sampleCatalog from '../../../dev/sample-catalog/catalog.json';
import { writeCatalogDocuments } from '../../../dev/seed/seedCatalog.js';
import {
  MIN_CHANGED_PRODUCT_COUNT,
  refreshProductPages,
} from '../../../functions/src/catalog/refreshProductPages.js';
import { createCatalogApi } from '../../../src/services/backend/catalogApi.js';
import { createIsolatedBackend } from '../../support/backend.js';
import { createClient } from '../../support/client.js';

const LONG_DESCRIPTION = '"رخام" 😀\n'.repeat(400);

let backend;
let client;
beforeEach(async () => {
  backend = createIsolatedBackend();
  client = await createClient({ projectId: backend.projectId });
});
afterEach(() => Promise.all([client.close(), backend.close()]));

const writeProducts = (productCount, fields) =>
  writeCatalogDocuments(backend, {
    categories: sampleCatalog.categories,
    products: Array.from({ length: productCount }, (_, index) => ({
      ...sampleCatalog.products[0],
      id: `product-${index}`,
      active: index > 0,
      createdAt: Timestamp.fromMillis(1.7e12 + index),
      ...fields,
    })),
  });

async function writePackedProducts(fields) {
  const revision = await writeProducts(MIN_CHANGED_PRODUCT_COUNT, fields);
  await refreshProductPages(backend);
  return revision;
}

const readPageRevisions = async () =>
  (await backend.firestore.collection('productPages').get()).docs.map((page) =>
    page.get('revision'),
  );

async function fetchAsNewDevice() {
  const { revision } = await backend.readDocument('counters/catalog');
  return createCatalogApi(client).fetchChanges(null, revision);
}

async function expectServerCatalog() {
  const { products, categories } = await fetchAsNewDevice();
  const expected = await createCatalogApi(client).fetchChanges(0);
  expect(products).toHaveLength(expected.products.length);
  expect(indexById(products)).toEqual(indexById(expected.products));
  expect(indexById(categories)).toEqual(indexById(expected.categories));
}

test('a catalog without pages is read whole', async () => {
  await writeProducts(MIN_CHANGED_PRODUCT_COUNT);
  await expectServerCatalog();
});

test.each([
  ['pages', 1],
  ['pages of version 1.1.0', FieldValue.delete()],
])(
  'a new device takes unchanged products from %s, not from their documents',
  async (_, pageCount) => {
    await writePackedProducts({ description: 'packed' });
    await backend.firestore.doc('productPages/0').update({ pageCount });
    await backend.firestore.doc('products/product-1').update({ description: 'same revision' });
    const { products } = await fetchAsNewDevice();
    expect(indexById(products).get('product-1').description).toBe('packed');
  },
);

test('a returning device takes a bulk change from the pages, and a small one from documents', async () => {
  const storedRevision = await writeProducts(1);
  const bulkRevision = await writeProducts(450, { description: 'packed' });
  await refreshProductPages(backend);
  await backend.firestore.doc('products/product-1').update({ description: 'same revision' });
  for (let count = 0; count < 3; count += 1) await backend.createProduct();
  const fetchProducts = async (afterRevision) =>
    (await createCatalogApi(client).fetchChanges(afterRevision, bulkRevision + 3)).products;
  expect(indexById(await fetchProducts(storedRevision)).get('product-1').description).toBe(
    'packed',
  );
  expect(await fetchProducts(bulkRevision)).toHaveLength(3);
});

test('pages are rewritten only after enough changes, and a device gets the rest meanwhile', async () => {
  const firstRevision = await writePackedProducts({ description: LONG_DESCRIPTION });
  await expectServerCatalog();

  await writeProducts(MIN_CHANGED_PRODUCT_COUNT - 2, { active: false });
  await backend.createProduct();
  await refreshProductPages(backend);
  expect(await readPageRevisions()).toEqual([firstRevision, firstRevision]);
  await expectServerCatalog();

  const lastRevision = await writePackedProducts({ description: '' });
  await refreshProductPages(backend);
  expect(await readPageRevisions()).toEqual([lastRevision]);
  await expectServerCatalog();
});

test.each([
  ['a deleted product', (firestore) => firestore.doc('products/product-1').delete()],
  ['a malformed page', (firestore) => firestore.doc('productPages/0').update({ json: '[{' })],
  ['a deleted page', (firestore) => firestore.doc('productPages/1').delete()],
])('a new device gets the right catalog after %s', async (_, editDatabase) => {
  await writePackedProducts({ description: LONG_DESCRIPTION });
  await editDatabase(backend.firestore);
  await expectServerCatalog();
});

test.each([
  ['absent', (oldPage) => oldPage.ref.delete()],
  ['of an earlier revision', (oldPage) => oldPage.ref.set(oldPage.data())],
])(
  'a set whose last page is %s is ignored, and the next event completes it',
  async (_, revertPage) => {
    await writePackedProducts({ description: LONG_DESCRIPTION });
    const oldPage = await backend.firestore.doc('productPages/1').get();
    const revision = await writePackedProducts({
      description: LONG_DESCRIPTION,
      nameAr: 'اسم جديد',
    });
    await revertPage(oldPage);
    await expectServerCatalog();
    await refreshProductPages(backend);
    expect(await readPageRevisions()).toEqual([revision, revision]);
    await expectServerCatalog();
  },
);

test('pages that are newer than a restored catalog are ignored, and then replaced', async () => {
  await writeProducts(1);
  await writePackedProducts({ description: 'after the backup' });
  await backend.firestore.doc('counters/catalog').delete();
  const restoredRevision = await writeProducts(MIN_CHANGED_PRODUCT_COUNT);
  await expectServerCatalog();
  await refreshProductPages(backend);
  expect(await readPageRevisions()).toEqual([restoredRevision]);
  await expectServerCatalog();
});
