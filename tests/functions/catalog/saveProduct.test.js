import { randomUUID } from 'node:crypto';

import { saveProduct } from '../../../functions/src/catalog/saveProduct.js';
import { createIsolatedBackend } from '../../support/backend.js';

const backend = createIsolatedBackend();
const PRODUCT = {
  nameAr: 'جلالة',
  aliases: ['Galala'],
  categoryId: 'marble',
  type: 'marble',
  colorFamily: 'beige',
  finish: 'polished',
  origin: 'EG',
  thicknessesMm: [20, 30],
  densityKgM3: 2675,
  description: '',
  imageKeys: [],
  inStock: true,
  active: true,
};
let staff;
let productId;

const callSaveProduct = (expectedRevision, changes, pricesPerM2) =>
  backend.callHandler(saveProduct, staff, {
    productId,
    expectedRevision,
    product: { ...PRODUCT, ...changes },
    pricesPerM2,
  });
const readProduct = () => backend.readDocument(`products/${productId}`);
const readPrices = async () => (await backend.readDocument(`prices/${productId}`))?.pricesPerM2;

beforeAll(async () => {
  staff = await backend.createUser({ role: 'staff' });
  await backend.createCategory({ id: 'marble' });
  await backend.createCategory({ id: 'archived', active: false });
});
beforeEach(() => {
  productId = randomUUID();
});
afterAll(() => backend.close());

test('stores typed values normalized, with the prices outside the public document', async () => {
  const { revision } = await callSaveProduct(
    0,
    {
      nameAr: ' جلالة ',
      aliases: 'Galala، Galala\n',
      thicknessesMm: ['٣٠', '20'],
      densityKgM3: '2,675',
      revision: 999,
    },
    { 20: '٦٥٠٫٥' },
  );
  expect(await readProduct()).toEqual({ ...PRODUCT, revision, createdAt: expect.anything() });
  expect(await readPrices()).toEqual({ 20: 650.5 });
  expect(await backend.readDocument('counters/catalog')).toEqual({
    revision,
    revisionIds: Array(revision).fill(expect.any(String)),
  });
});

test('answers a repeated create with the first revision and writes nothing', async () => {
  const firstResult = await callSaveProduct(0, {}, { 20: 650 });
  const counter = await backend.readDocument('counters/catalog');
  expect(await callSaveProduct(0, {}, { 20: 650 })).toEqual(firstResult);
  expect(await backend.readDocument('counters/catalog')).toEqual({ ...counter, ...firstResult });
});

test('keeps createdAt and the remaining prices, and removes a cleared field', async () => {
  const { revision } = await callSaveProduct(0, {}, { 20: 650, 30: 900 });
  const { createdAt } = await readProduct();
  await callSaveProduct(revision, { thicknessesMm: [30], densityKgM3: null, active: false }, null);
  expect(await readProduct()).toMatchObject({ createdAt, active: false });
  expect(await readProduct()).not.toHaveProperty('densityKgM3');
  expect(await readPrices()).toEqual({ 30: 900 });
});

test('refuses an edit based on the revision before a price change', async () => {
  const { revision } = await callSaveProduct(0, {}, { 20: 650 });
  await callSaveProduct(revision, {}, { 20: 700 });
  await expect(callSaveProduct(revision, { nameAr: 'صني' }, { 20: 650 })).rejects.toMatchObject({
    details: { code: 'stale-revision' },
  });
  expect(await readPrices()).toEqual({ 20: 700 });
});

test('edits an archived product in an archived category but does not restore it there', async () => {
  const { revision } = await callSaveProduct(0, { categoryId: 'archived', active: false });
  await expect(callSaveProduct(revision, { categoryId: 'archived' })).rejects.toMatchObject({
    details: { code: 'category-unavailable' },
  });
});

test.each([
  ['required', { nameAr: '  ' }, {}],
  ['choice-required', { finish: 'matte' }, {}],
  ['category-unavailable', { categoryId: 'unknown' }, {}],
  ['id-invalid', { categoryId: 'marble/x' }, {}],
  ['thickness-missing', { thicknessesMm: [] }, {}],
  ['thickness-range', { thicknessesMm: [2.5] }, {}],
  ['density-range', { densityKgM3: '2.7' }, {}],
  ['image-count', { imageKeys: [...'abcdefghijk'] }, {}],
  ['list-price-range', {}, { 20: -1 }],
  ['number-ambiguous', {}, { 20: '1.500' }],
])('refuses with %s and writes nothing', async (code, changes, pricesPerM2) => {
  await expect(callSaveProduct(0, changes, pricesPerM2)).rejects.toMatchObject({
    details: { code },
  });
  expect([await readProduct(), await readPrices()]).toEqual([undefined, undefined]);
});
