import { importProducts } from '../../../functions/src/catalog/importProducts.js';
import { saveCategory } from '../../../functions/src/catalog/saveCategory.js';
import { saveCompanySettings } from '../../../functions/src/catalog/saveCompanySettings.js';
import { saveProduct } from '../../../functions/src/catalog/saveProduct.js';
import { createIsolatedBackend } from '../../support/backend.js';

const backend = createIsolatedBackend();
const UNKNOWN_FIELDS = { externalCode: 'A-17', supplier: { ids: [1, 2] } };
let admin;

beforeAll(async () => {
  admin = await backend.createUser({ role: 'admin' });
});
afterAll(() => backend.close());

const addUnknownFields = (path) => backend.firestore.doc(path).update(UNKNOWN_FIELDS);

/** The second call has a stale `expectedRevision`, so it passes only as a repeated save. */
async function saveTwice(handler, data, path) {
  await backend.callHandler(handler, admin, data);
  const document = await backend.readDocument(path);
  const { rejections = [] } = await backend.callHandler(handler, admin, data);
  expect([rejections, await backend.readDocument(path)]).toEqual([[], document]);
  return document;
}

test.each([
  ['saveProduct', saveProduct, (edit) => edit],
  ['importProducts', importProducts, (edit) => ({ products: [edit] })],
])(
  '%s keeps unknown fields, and clears an optional field and a price',
  async (_, handler, createData) => {
    const { id: categoryId } = await backend.createCategory();
    const product = await backend.createProduct({ categoryId, pricesPerM2: { 20: 650, 30: 900 } });
    const [productPath, pricePath] = [`products/${product.id}`, `prices/${product.id}`];
    await Promise.all([productPath, pricePath].map(addUnknownFields));
    const edit = {
      productId: product.id,
      expectedRevision: product.revision,
      product: {
        ...product,
        active: false,
        slabWidthCm: undefined,
        externalCode: 'from the caller',
      },
      pricesPerM2: { 20: 700 },
    };
    const document = await saveTwice(handler, createData(edit), productPath);
    expect(document).toMatchObject({ ...UNKNOWN_FIELDS, active: false, slabLengthCm: 270 });
    expect(document).not.toHaveProperty('slabWidthCm');
    expect(await backend.readDocument(pricePath)).toEqual({
      ...UNKNOWN_FIELDS,
      pricesPerM2: { 20: 700 },
    });
  },
);

test('saveCategory keeps unknown fields and clears the image', async () => {
  const { id, revision } = await backend.createCategory({ imageKey: 'galala-slab' });
  await addUnknownFields(`categories/${id}`);
  const data = {
    categoryId: id,
    expectedRevision: revision,
    category: { nameAr: 'رخام', active: true },
  };
  expect(await saveTwice(saveCategory, data, `categories/${id}`)).toMatchObject({
    ...UNKNOWN_FIELDS,
    nameAr: 'رخام',
    imageKey: '',
  });
});

test('saveCompanySettings keeps unknown fields and clears an optional field', async () => {
  const settings = { name: 'مرمر', vatPercent: 14, offerValidityDays: 7 };
  await backend.firestore
    .doc('settings/company')
    .set({ ...settings, ...UNKNOWN_FIELDS, address: 'القاهرة', revision: 1 });
  expect(
    await saveTwice(saveCompanySettings, { expectedRevision: 1, settings }, 'settings/company'),
  ).toEqual({ ...settings, ...UNKNOWN_FIELDS, revision: 2 });
});
