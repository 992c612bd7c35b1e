import sampleCatalog from '../../../dev/sample-catalog/catalog.json';
import { createShareText } from '../../../src/i18n/productText.js';
import { createComparisonRows } from '../../../src/utils/createComparisonRows.js';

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
