import {
  IMPORT_BATCH_SIZE,
  MAX_ALIAS_COUNT,
  MAX_LABEL_LENGTH,
  MAX_NOTE_LENGTH,
  MAX_PRODUCT_COUNT,
} from '@marmar/domain';

import sampleCatalog from '../../../dev/sample-catalog/catalog.json';
import { writeCatalogDocuments } from '../../../dev/seed/seedCatalog.js';
import { importProducts } from '../../../functions/src/catalog/importProducts.js';
import { refreshProductPages } from '../../../functions/src/catalog/refreshProductPages.js';
import { saveProduct } from '../../../functions/src/catalog/saveProduct.js';
import { createIsolatedBackend } from '../../support/backend.js';

const SEED_BATCH_SIZE = 1000;
const [SAMPLE_PRODUCT] = sampleCatalog.products;
let backend;
let staff;

beforeEach(async () => {
  backend = createIsolatedBackend();
  staff = await backend.createUser({ role: 'staff' });
  await backend.createCategory({ id: SAMPLE_PRODUCT.categoryId });
});
afterEach(() => backend.close());

const buildEdit = (productId, fields, expectedRevision = 0) => ({
  productId,
  expectedRevision,
  product: { ...SAMPLE_PRODUCT, ...fields },
});

async function seedProducts(productCount, fields) {
  const products = Array.from({ length: productCount }, (_, index) => ({
    ...fields,
    id: `product-${index}`,
  }));
  while (products.length > 0)
    await writeCatalogDocuments(backend, { products: products.splice(0, SEED_BATCH_SIZE) });
}

test('a full catalog refuses new products, and accepts edits and a repeated create', async () => {
  await seedProducts(MAX_PRODUCT_COUNT - 1, { active: false });
  const storedProduct = await backend.readDocument('products/product-0');
  const products = [
    buildEdit('last'),
    buildEdit('excess'),
    buildEdit('product-0', {}, storedProduct.revision),
  ];
  const expected = { rejections: [{ productId: 'excess', code: 'catalog-full' }] };
  expect(await backend.callHandler(importProducts, staff, { products })).toEqual(expected);
  await expect(backend.callHandler(saveProduct, staff, buildEdit('excess'))).rejects.toMatchObject({
    details: { code: 'catalog-full' },
  });
  expect(await backend.readDocument('products/excess')).toBeUndefined();
  expect(await backend.callHandler(importProducts, staff, { products })).toEqual(expected);
});

test('3,000 products with the longest description are packed into pages', async () => {
  await seedProducts(3000, { ...SAMPLE_PRODUCT, description: 'ر'.repeat(MAX_NOTE_LENGTH) });
  await refreshProductPages(backend);
  const { docs } = await backend.firestore.collection('productPages').get();
  expect(docs.flatMap((page) => JSON.parse(page.get('json')))).toHaveLength(3000);
});

test('an import batch with the longest texts is one commit of under 3 MB', async () => {
  // U+FDFC takes 3 bytes, the most that one UTF-16 code unit can.
  const createLabel = (_, index) => String(index).padEnd(MAX_LABEL_LENGTH, '\uFDFC');
  const products = Array.from({ length: IMPORT_BATCH_SIZE }, createLabel).map((nameAr, index) =>
    buildEdit(`product-${index}`, {
      nameAr,
      aliases: Array.from({ length: MAX_ALIAS_COUNT }, createLabel),
      description: '\uFDFC'.repeat(MAX_NOTE_LENGTH),
    }),
  );
  expect(Buffer.byteLength(JSON.stringify(products))).toBeLessThan(3e6);
  expect(await backend.callHandler(importProducts, staff, { products })).toEqual({
    rejections: [],
  });
});
