import { randomUUID } from 'node:crypto';

import { IMPORT_BATCH_SIZE } from '@marmar/domain';

import { importProducts } from '../../../functions/src/catalog/importProducts.js';
import { createCatalogImportApi } from '../../../src/services/backend/catalogImportApi.js';
import { createIsolatedBackend } from '../../support/backend.js';

const backend = createIsolatedBackend();
let staff;
let baseProduct;

beforeAll(async () => {
  staff = await backend.createUser({ role: 'staff' });
  baseProduct = await backend.createProduct();
  await backend.createCategory({ id: baseProduct.categoryId });
});
afterAll(() => backend.close());

const buildEdit = ({ id = randomUUID(), revision = 0, ...fields } = {}) => ({
  productId: id,
  expectedRevision: revision,
  product: { ...baseProduct, ...fields, imageKeys: undefined },
  pricesPerM2: { 20: 650 },
});
const importEdits = (products, user = staff) =>
  backend.callHandler(importProducts, user, { products });
const readProduct = ({ productId }) => backend.readDocument(`products/${productId}`);
const readCatalogRevision = async () => (await backend.readDocument('counters/catalog')).revision;

describe('importProducts', () => {
  test('admits staff and admins, and refuses guests, customers and demoted staff', async () => {
    const [customer, admin] = await Promise.all([
      backend.createUser(),
      backend.createUser({ role: 'admin' }),
    ]);
    const outcomes = [];
    for (const user of [null, customer, { ...customer, role: 'staff' }, staff, admin]) {
      const edit = buildEdit();
      const { code } = await importEdits([edit], user).catch((error) => error);
      outcomes.push([code, Boolean(await readProduct(edit))]);
    }
    expect(outcomes).toEqual([
      ['unauthenticated', false],
      ['permission-denied', false],
      ['permission-denied', false],
      [undefined, true],
      [undefined, true],
    ]);
  });

  test('writes a batch under one revision, and nothing when it is repeated', async () => {
    const edits = [buildEdit(), buildEdit()];
    const revision = (await readCatalogRevision()) + 1;
    await importEdits(edits);
    expect(await importEdits(edits)).toEqual({ rejections: [] });
    expect(await readCatalogRevision()).toBe(revision);
    expect(await readProduct(edits[1])).toMatchObject({ revision, imageKeys: [] });
    expect(await readProduct(edits[1])).not.toHaveProperty('pricesPerM2');
    expect(await backend.readDocument(`prices/${edits[1].productId}`)).toEqual({
      pricesPerM2: { 20: 650 },
    });
  });

  test('keeps the images and creation time of a changed product', async () => {
    const product = await backend.createProduct();
    const edit = buildEdit({ ...product, inStock: false });
    await importEdits([edit]);
    expect(await readProduct(edit)).toMatchObject({
      inStock: false,
      imageKeys: product.imageKeys,
      createdAt: product.createdAt,
    });
  });

  test('rejects a product edited since the preview or in an archived category, and writes the rest', async () => {
    const product = await backend.createProduct();
    await backend.updateProduct(product.id, { description: 'تعديل أحدث' });
    const category = await backend.createCategory({ active: false });
    const edits = [buildEdit(product), buildEdit({ categoryId: category.id }), buildEdit()];

    expect((await importEdits(edits)).rejections).toEqual([
      { productId: product.id, code: 'stale-revision' },
      { productId: edits[1].productId, code: 'category-unavailable' },
    ]);
    expect(await Promise.all(edits.map(readProduct))).toMatchObject([
      { description: 'تعديل أحدث' },
      undefined,
      { active: true },
    ]);
    expect(await backend.readDocument(`prices/${product.id}`)).toBeUndefined();
  });

  test.each([
    ['an invalid product', (edit) => [edit, buildEdit({ type: 'wood' })]],
    ['a repeated id', (edit) => [edit, edit]],
    [
      'an oversized batch',
      (edit) => [edit, ...Array.from({ length: IMPORT_BATCH_SIZE }, buildEdit)],
    ],
    ['an empty batch', () => []],
  ])('refuses %s without a partial write', async (_, createEdits) => {
    const edit = buildEdit();
    await expect(importEdits(createEdits(edit))).rejects.toMatchObject({
      code: 'invalid-argument',
    });
    expect(await readProduct(edit)).toBeUndefined();
  });

  test('resumes after a lost reply without a conflict or a second write', async () => {
    const edits = Array.from({ length: IMPORT_BATCH_SIZE + 3 }, buildEdit);
    const initialRevision = await readCatalogRevision();
    let callCount = 0;
    const api = createCatalogImportApi({
      async callFunction(_, { products }) {
        const result = await importEdits(products);
        callCount += 1;
        if (callCount === 2) throw new Error('connection reset');
        return result;
      },
    });
    const batches = [];
    const recordBatch = (batch) => batches.push(batch);

    await expect(api.importProducts(edits, recordBatch)).rejects.toThrow('connection reset');
    await api.importProducts(edits.slice(batches[0].editCount), recordBatch);
    expect(batches).toEqual([
      { editCount: IMPORT_BATCH_SIZE, rejections: [] },
      { editCount: 3, rejections: [] },
    ]);
    expect(await readCatalogRevision()).toBe(initialRevision + 2);
  });
});
