import { randomUUID } from 'node:crypto';

import { IMPORT_BATCH_SIZE, MAX_LIST_PRICE } from '@marmar/domain';

import { writeCatalogDocuments } from '../../../dev/seed/seedCatalog.js';
import { adjustPrices, RETRY_WINDOW_MS } from '../../../functions/src/catalog/adjustPrices.js';
import { importProducts } from '../../../functions/src/catalog/importProducts.js';
import { saveProduct } from '../../../functions/src/catalog/saveProduct.js';
import { getRefusalCode, setUpWorkflow } from '../requests/setUpWorkflow.js';

const { backend, users } = setUpWorkflow();

const createProduct = (pricesPerM2 = { 20: 1000 }) => backend.createProduct({ pricesPerM2 });
const readPrices = async ({ id }) => (await backend.readDocument(`prices/${id}`)).pricesPerM2;
const callAdjustPrices = (products, data, dependencies) =>
  backend.callHandler(
    adjustPrices,
    users.staff,
    { productIds: products.map(({ id }) => id), percent: 10, roundingStep: 5, ...data },
    dependencies,
  );

test('changes every thickness once, and reports the products that it skips', async () => {
  const priced = await createProduct({ 20: 650, 30: 912.5 });
  const tiny = await createProduct({ 20: 2, 30: 900 });
  const huge = await createProduct({ 20: MAX_LIST_PRICE });
  const unpriced = await backend.createProduct();
  expect(await callAdjustPrices([priced, priced, tiny, huge, unpriced, { id: 'absent' }])).toEqual({
    changedCount: 1,
    skippedIds: { outOfRange: [tiny.id, huge.id].sort(), stale: [], unknown: ['absent'] },
    isRetry: false,
  });
  expect(await Promise.all([priced, tiny, huge].map(readPrices))).toEqual([
    { 20: 715, 30: 1005 },
    tiny.pricesPerM2,
    huge.pricesPerM2,
  ]);
});

test('without an id, an identical call is a retry until the window ends', async () => {
  const product = await createProduct();
  await Promise.all([callAdjustPrices([product]), callAdjustPrices([product])]);
  expect(await callAdjustPrices([product])).toMatchObject({ changedCount: 1, isRetry: true });
  expect(await readPrices(product)).toEqual({ 20: 1100 });

  await callAdjustPrices([product], {}, { getNow: () => new Date(Date.now() + RETRY_WINDOW_MS) });
  expect(await readPrices(product)).toEqual({ 20: 1210 });
});

test('applies each adjustmentId once, and refuses its reuse for another percent', async () => {
  const product = await createProduct();
  for (const adjustmentId of ['first', 'second', 'first'])
    await callAdjustPrices([product], { adjustmentId });
  const reuse = callAdjustPrices([product], { adjustmentId: 'first', percent: 20 });
  expect(await getRefusalCode(reuse)).toBe('adjustment-id-taken');
  expect(await readPrices(product)).toEqual({ 20: 1210 });
});

test('of two adjustments based on one preview, only the first changes a product', async () => {
  const product = await createProduct();
  const sendPreview = () =>
    callAdjustPrices([product], { adjustmentId: randomUUID(), catalogRevision: product.revision });
  await sendPreview();
  expect((await sendPreview()).skippedIds.stale).toEqual([product.id]);
  expect(await readPrices(product)).toEqual({ 20: 1100 });
});

test('a retry after a failed batch changes only the remaining products', async () => {
  const { revision, ...template } = await createProduct();
  const products = Array.from({ length: IMPORT_BATCH_SIZE + 20 }, (_, index) => ({
    ...template,
    id: `bulk-${index}`,
  }));
  await writeCatalogDocuments(backend, { products });
  const countPrices = async (price) =>
    (
      await backend.firestore.getAll(
        ...products.map(({ id }) => backend.firestore.doc(`prices/${id}`)),
      )
    ).filter((snapshot) => snapshot.get('pricesPerM2')[20] === price).length;
  let transactionCount = 0;
  const firestore = {
    doc: (path) => backend.firestore.doc(path),
    getAll: (...references) => backend.firestore.getAll(...references),
    async runTransaction(work) {
      transactionCount += 1;
      if (transactionCount === 3) throw new Error('instance terminated');
      return backend.firestore.runTransaction(work);
    },
  };

  await expect(callAdjustPrices(products, {}, { firestore })).rejects.toThrow('terminated');
  expect(await countPrices(1100)).toBe(IMPORT_BATCH_SIZE);
  expect((await callAdjustPrices(products)).changedCount).toBe(products.length);
  expect(await countPrices(1100)).toBe(products.length);
});

test('a form or an import that was opened earlier cannot restore the previous prices', async () => {
  const product = await createProduct();
  await callAdjustPrices([product]);
  const { id: productId, revision: expectedRevision, pricesPerM2 } = product;
  const edit = { productId, expectedRevision, product, pricesPerM2 };
  expect(await getRefusalCode(backend.callHandler(saveProduct, users.admin, edit))).toBe(
    'stale-revision',
  );
  expect(await backend.callHandler(importProducts, users.admin, { products: [edit] })).toEqual({
    rejections: [{ productId, code: 'stale-revision' }],
  });
  expect(await readPrices(product)).toEqual({ 20: 1100 });
});
