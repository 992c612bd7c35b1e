import { lineSchema, selectRequestFields } from '@marmar/domain';
import * as fc from 'fast-check';

import { storedFormats } from '../../../src/services/storage/storedFormats.js';
import {
  BILL_LIMITS,
  parseQuantityTable,
  planImport,
  readBill,
  readBillText,
} from '../../../src/utils/quantityTable/index.js';
import { readTableBytes } from '../../../src/utils/table/index.js';
import {
  parseRows,
  products,
  productsById,
  readFixture,
  searchIndex,
  summarizeItem,
} from '../../support/bills.js';

describe('sample files', () => {
  test.each(['boq-clean.csv', 'boq-windows-1256.csv', 'boq-pasted.tsv', 'boq-descriptions.tsv'])(
    '%s gives the three items',
    async (fileName) => {
      const bill = readBill(await readTableBytes(readFixture(fileName), BILL_LIMITS), searchIndex);
      expect(bill.rows).toHaveLength(3);
      expect(planImport([], bill.rows, productsById).items.map(summarizeItem)).toEqual([
        'bianco-carrara,30,m2,60,60,20',
        'galala,85.5,m2,80,40,20',
        'red-aswan,12,slab,,,30',
      ]);
    },
  );

  test('a description becomes the note', () => {
    const { items } = parseQuantityTable(readFixture('boq-descriptions.tsv').toString(), products);
    expect(items[2].note).toBe('توريد جرانيت أحمر أسوان سمك 3 سم لدرج المدخل');
  });

  test('each invalid row is reported with its number and cause', () => {
    const { items, errors } = parseQuantityTable(
      readFixture('boq-errors.csv').toString(),
      products,
    );
    expect(items.map((item) => item.productId)).toEqual(['galala']);
    expect(errors).toEqual([
      { rowNumber: 3, code: 'stone-ambiguous' },
      { rowNumber: 4, code: 'stone-unknown' },
      { rowNumber: 5, code: 'thickness-unavailable' },
      { rowNumber: 6, code: 'quantity-range' },
    ]);
  });

  test('the title and the total are listed as ignored', () => {
    const { ignoredRows } = readBillText(readFixture('boq-pasted.tsv').toString(), searchIndex);
    expect(ignoredRows.map((row) => row.rowNumber)).toEqual([1, 8]);
  });
});

describe('stone names', () => {
  const matchName = (name) => parseRows('الخامة|الكمية (م2)', `${name}|1`)[0].split(',')[0];

  test('every name and alias of the catalog matches its own product', () => {
    for (const { id, nameAr, aliases } of products) {
      for (const name of [nameAr, ...aliases]) expect([name, matchName(name)]).toEqual([name, id]);
    }
  });

  test.each([
    ['كرارا تركي', 'mugla-white'],
    ['رخام كرارة أبيض تركى', 'mugla-white'],
    ['Italian Carrara marble', 'bianco-carrara'],
    ['امبرادر غامق', 'emperador-dark'],
    ['الجلالة (Galala)', 'galala'],
    ['تجليد حوائط بالجلالة', 'galala'],
    ['Carrara', 'stone-ambiguous'],
    ['إمبرادور', 'stone-ambiguous'],
    ['جلالة أو سماحة', 'stone-ambiguous'],
    ['جلالة فص', 'stone-unconfirmed'],
    ['كلاكتا صيني', 'stone-unconfirmed'],
    ['Calacatta Gold', 'stone-unconfirmed'],
    ['جرانيت أخضر هندي', 'stone-unconfirmed'],
    ['جلالة سمك 2 سم إكسترا', 'stone-unconfirmed'],
    ['كرارة سمك 2 سم تركي', 'stone-unconfirmed'],
    ['شقة مدينة نصر', 'stone-unconfirmed'],
    ['Galala marble extra', 'stone-unconfirmed'],
    ['sun deck', 'stone-unknown'],
    ['بورسلين كلاكتا', 'stone-unknown'],
    ['جرانيت أسود', 'stone-unknown'],
    ['رخام صيني', 'stone-unknown'],
    ['حمام سباحة', 'stone-unknown'],
  ])('%s gives %s', (name, expected) => expect(matchName(name)).toBe(expected));
});

describe('descriptions', () => {
  test.each([
    ['جلالة 60×60×2 سم', '60,60,20'],
    ['Galala tiles 600x300x20mm', '60,30,20'],
    ['Galala 1,200 x 600 mm, 30mm thick', '120,60,30'],
    ['جلالة مقاس 1.20 × 0.33 م', '120,33,'],
    ['جلالة ٣ سم', ',,30'],
    ['وزرة جلالة بارتفاع 10 سم وسمك 2 سم', ',10,20'],
    ['جلالة سمك 2 سم على مونة أسمنتية سمك 3 سم', ',,20'],
  ])('%s has the size %s', (description, expectedSize) => {
    expect(parseRows('البيان|الوحدة|الكمية', `${description}|م2|5`)).toEqual([
      `galala,5,m2,${expectedSize}`,
    ]);
  });

  test.each([
    ['درج جلالة نائمة سمك 4 سم وقائمة سمك 2 سم', 'size-ambiguous'],
    ['جلالة 600×100', 'size-ambiguous'],
    ['وزرة جلالة بعرض 7.5 سم', 'dimension-not-integer'],
  ])('%s needs review', (description, expectedCode) => {
    expect(parseRows('البيان|الوحدة|الكمية', `${description}|م2|5`)).toEqual([expectedCode]);
  });
});

describe('layouts', () => {
  test.each([
    [
      '2,500 follows the decimal commas of its column',
      ['الخامة|الكمية م2', 'جلالة|2,500', 'سماحة|3,25'],
      ['galala,2.5,m2,,,', 'samaha,3.25,m2,,,'],
    ],
    [
      'units in headers',
      ['Stone|Length (m)|Width (mm)|Thk (cm)|Qty (lm)', 'Galala|1.2|330|3|14'],
      ['galala,14,linear_m,120,33,30'],
    ],
    [
      'a two-row header',
      ['الخامة|المقاس|||العدد', '|طول|عرض|سمك|', 'جلالة|120|33|3|18'],
      ['galala,18,piece,120,33,30'],
    ],
    [
      'a heading that names the stone',
      ['البيان|الوحدة|الكمية', 'رخام جلالة', 'أرضيات 60×60|م2|40', 'وزرات|م.ط|25'],
      ['galala,40,m2,60,60,', 'galala,25,linear_m,,,'],
    ],
    [
      'a ditto mark',
      ['البيان|الوحدة|الكمية', 'جلالة سمك 2 سم|م2|40', 'مثله ولكن سمك 3 سم|م2|9'],
      ['galala,40,m2,,,20', 'galala,9,m2,,,30'],
    ],
    [
      'an empty name is confirmed, not assumed',
      ['الخامة|الوحدة|الكمية', 'جلالة|م2|40', '|م2|9'],
      ['galala,40,m2,,,', 'stone-unconfirmed'],
    ],
    [
      'a quantity per floor with a total',
      ['الخامة|الوحدة|كمية الأرضي|كمية الأول|الإجمالي', 'جلالة|م2|10|15|25'],
      ['galala,25,m2,,,'],
    ],
    [
      'a priced bill',
      [
        'الخامة|الوحدة|الكمية|سعر الوحدة|الإجمالي',
        'جلالة|م2|10|650|6500',
        'إجمالي الجلالة||10||6500',
      ],
      ['galala,10,m2,,,'],
    ],
    [
      'room sizes are not tile sizes',
      ['الغرفة|الخامة|الطول|العرض|المساحة', 'نوم|جلالة|5|4|20'],
      ['galala,20,m2,,,'],
    ],
    [
      'a second table with other columns',
      ['الخامة|المساحة', 'جلالة|7', 'العدد|الصنف', '3|سماحة'],
      ['galala,7,m2,,,', 'samaha,3,piece,,,'],
    ],
    [
      'a row of units',
      ['الخامة|الكمية|الطول|العرض', '|(م.ط)|مم|مم', 'جلالة|9|400|100'],
      ['galala,9,linear_m,40,10,'],
    ],
    ['a row number in Persian digits', ['۱|جلالة|م2|۴۰'], ['galala,40,m2,,,']],
    [
      'an origin is checked, and another adjective is not',
      [
        'البيان|الوحدة|الكمية',
        'جلالة، منشأ مصر|م2|5',
        'جلالة، مطبخ أمريكي|م2|6',
        'جلالة، برتغالي|م2|7',
      ],
      ['galala,5,m2,,,', 'galala,6,m2,,,', 'stone-unconfirmed'],
    ],
    ['cells without a header', ['1|جلالة|60×60|م2|40'], ['galala,40,m2,60,60,']],
    [
      'a typed list',
      ['1- جلالة 60×60 سمك 2 سم، 85 متر مربع', '2- 4 ألواح جلاكسي'],
      ['galala,85,m2,60,60,20', 'black-galaxy,4,slab,,,'],
    ],
    [
      'missing or unclear amounts',
      ['الخامة|الوحدة|الكمية', 'جلالة|متر|5', 'سماحة', 'كلاكتا|لوح|2.5'],
      ['unit-invalid', 'unit-invalid', 'quantity-not-integer'],
    ],
  ])('%s', (_, rows, expected) => expect(parseRows(...rows)).toEqual(expected));
});

describe('limits', () => {
  const createRows = (rowCount) => ['الخامة|المساحة', ...Array(rowCount).fill('جلالة|1')];

  test('accepts 2,000 rows and refuses 2,001', () => {
    expect(parseRows(...createRows(2000))).toHaveLength(2000);
    expect(parseRows(...createRows(2001))).toEqual(['table-too-many-rows']);
  });

  test('counts the size of pasted text in bytes', () => {
    expect(parseRows('ج'.repeat(3 * 2 ** 20))).toEqual(['table-file-too-large']);
  });

  test.each(['1', '1×', '1,', 'جلالة ', 'سمك ', '"', ' '])(
    'a 200,000-character run of %j gives no item',
    (text) => {
      const { items } = parseQuantityTable(
        `البيان\tالكمية\n${text.repeat(200_000 / text.length)}\t1`,
        products,
      );
      expect(items).toEqual([]);
    },
  );
});

test('any text gives valid items and a bill that survives storage', () => {
  const fragment = fc.oneof(
    fc.constantFrom(
      ...'\t,\t,\n,;,", ,×,.,جلالة,كشمير,الخامة,الكمية,سمك,سم,م2,لوح,mm,مثله,الإجمالي,1.2.3,constructor'.split(
        ',',
      ),
    ),
    fc.nat(20_000).map(String),
    fc.string({ unit: 'binary', maxLength: 6 }),
  );
  const header = fc.constantFrom('', 'البيان\tالكمية م2\tالمقاس\tالسمك\nجلالة ');
  fc.assert(
    fc.property(
      header,
      fc.array(fragment, { maxLength: 60, size: 'max' }),
      (headerText, fragments) => {
        const bill = readBillText(headerText + fragments.join(''), searchIndex);
        expect(
          storedFormats.billImport.parseEntry({
            version: storedFormats.billImport.version,
            value: JSON.parse(JSON.stringify(bill)),
          }),
        ).toEqual(bill);
        for (const item of planImport([], bill.rows, productsById).items)
          expect(lineSchema.parse(item)).toEqual(selectRequestFields(item));
      },
    ),
    { seed: 20270107, numRuns: 500 },
  );
});
