import { FINISHES, STONE_TYPES } from '@marmar/domain';

import sampleCatalog from '../../../dev/sample-catalog/catalog.json';
import { createShareText, formatCare } from '../../../src/i18n/productText.js';
import { createComparisonRows } from '../../../src/utils/createComparisonRows.js';
import { findMissingUse } from '../../../src/utils/findMissingUse.js';

const getProduct = (productId) => sampleCatalog.products.find(({ id }) => id === productId);

test('a comparison marks the rows that differ and leaves a missing value blank', () => {
  const rows = createComparisonRows([getProduct('bianco-carrara'), getProduct('volakas')]);
  expect(rows.filter((row) => row.isDifferent).map((row) => row.label)).toEqual([
    'تناسب',
    'المنشأ',
    'مقاس اللوح',
    'التوفر',
  ]);
  expect(rows.find((row) => row.label === 'الكثافة').values).toEqual([
    '\u20662,680 kg/m³\u2069',
    '',
  ]);
});

test('shares a link under the web base URL', () => {
  expect(createShareText({ ...getProduct('galala'), id: 'a#b' }, 'https://shop.example/')).toBe(
    'جلالة\nhttps://shop.example/product/a%23b',
  );
});

test('shares the known specs, without isolates, when there is no web base URL', () => {
  expect(createShareText(getProduct('calacatta')).split('\n')).toEqual([
    'كلاكتا',
    'تناسب: أرضيات، حمامات',
    'مستوى السعر: فاخر',
    'النوع: رخام',
    'المنشأ: إيطاليا',
    'اللون: أبيض',
    'التشطيب: لامع',
    'السُمك المتاح: 20, 30 mm',
    'مقاس اللوح: 280\u00A0×\u00A0170\u00A0cm',
  ]);
});

test('a comparison has no row that is blank for every product', () => {
  const listLabels = (productIds) =>
    createComparisonRows(productIds.map(getProduct)).map(({ label }) => label);
  const sharedLabels = listLabels(['alabaster']);
  expect(
    listLabels(['alabaster', 'calacatta']).filter((label) => !sharedLabels.includes(label)),
  ).toEqual(['تناسب', 'مستوى السعر', 'مقاس اللوح']);
});

test('every type and finish has its own care line', () => {
  const lines = STONE_TYPES.flatMap((type) =>
    FINISHES.map((finish) => formatCare({ type, finish })),
  );
  expect(new Set(lines.filter(Boolean)).size).toBe(lines.length);
});

test.each([
  ['galala', 'worktop', 'kitchen'],
  ['calacatta', 'stairs', 'stairs'],
  ['calacatta', 'riser', 'stairs'],
  ['grey-sherka', 'vanity', 'bathroom'],
  ['gandola', 'vanity', null],
  ['galala', 'floor', null],
  ['calacatta', 'sample', null],
  ['alabaster', 'worktop', null],
])('%s as a %s lacks the use %s', (productId, purpose, expected) => {
  expect(findMissingUse(getProduct(productId), purpose)).toBe(expected);
});
