import { MAX_PRODUCT_COUNT } from '@marmar/domain';
import iconv from 'iconv-lite';
import Papa from 'papaparse';

import { getErrorText, strings } from '../../../src/i18n/index.js';
import {
  applyRejections,
  applyRemovals,
  CATALOG_FILE_LIMITS,
  listPlannedEdits,
  planCatalogImport,
} from '../../../src/utils/catalogSheet/index.js';
import { readTableBytes } from '../../../src/utils/table/index.js';
import { buildPricedCatalog } from '../../support/spreadsheets.js';

const CATEGORIES = [
  { id: 'local', nameAr: 'خامات مصرية', active: true },
  { id: 'old', nameAr: 'قسم قديم', active: false },
];
const splitTable = (...lines) => lines.map((line) => line.split('|'));
const TABLE = splitTable(
  'الاسم|القسم|النوع|اللون|التشطيب|المنشأ|السمك|سعر 20 مم|سعر 30 مم|متوفر|طول اللوح|أسماء أخرى|الوصف',
  'جلالة|خامات مصرية|رخام|بيج|لامع|مصر|20، 30|650.5|1250|نعم|270|Galala، جلالة كلاسيك|يناسب الأرضيات والسلالم',
  'أحمر أسوان|خامات مصرية|جرانيت|أحمر|محروق|مصر|30||900|لا|||',
);
const GALALA = {
  nameAr: 'جلالة',
  categoryId: 'local',
  type: 'marble',
  colorFamily: 'beige',
  finish: 'polished',
  origin: 'EG',
  thicknessesMm: [20, 30],
  inStock: true,
  active: true,
  slabLengthCm: 270,
  aliases: ['Galala', 'جلالة كلاسيك'],
  description: 'يناسب الأرضيات والسلالم',
};
const PRICES = { 20: 650.5, 30: 1250 };
const STORED_GALALA = { ...GALALA, id: 'galala', revision: 7, pricesPerM2: PRICES };

const formatCsv = (table, delimiter = ',') => Papa.unparse(table, { delimiter });

async function planFile(content, products = []) {
  const sheets = await readTableBytes(Buffer.from(content), CATALOG_FILE_LIMITS);
  return planCatalogImport(sheets, buildPricedCatalog(CATEGORIES, products));
}

async function planCell(header, cell) {
  const { rows } = await planFile(`name\t${header}\nجلالة\t${cell}`, [STORED_GALALA]);
  return rows[0];
}

const listErrorCodes = ({ rows }) => rows.map(({ errors }) => errors?.[0].code);

describe('a sheet saved as people save it', () => {
  test('creates a product with its prices from the clean sheet', async () => {
    const [{ edit, ...row }] = (await planFile(formatCsv(TABLE))).rows;
    expect(row).toMatchObject({ status: 'new', rowNumber: 2 });
    expect(edit).toEqual({
      productId: row.productId,
      expectedRevision: 0,
      product: GALALA,
      pricesPerM2: PRICES,
    });
  });

  test.each([
    ['semicolons and decimal commas', formatCsv(TABLE, ';').replace('650.5', '650,5')],
    ['a byte order mark', `\uFEFF${formatCsv(TABLE)}`],
    ['Windows-1256', iconv.encode(formatCsv(TABLE, ';'), 'windows-1256')],
    ['UTF-16 with tabs', iconv.encode(formatCsv(TABLE, '\t'), 'utf-16')],
    ['a title above the header', `قائمة الأسعار, يناير\n\n${formatCsv(TABLE, ';')}`],
    [
      'empty rows and columns',
      formatCsv(
        TABLE.flatMap((cells) => [
          ['', ...cells],
          ['', ''],
        ]),
      ),
    ],
    ['Arabic digits', formatCsv(TABLE).replace(/[\d.]/g, (digit) => '٠١٢٣٤٥٦٧٨٩'[digit] ?? '٫')],
    ['another column order', formatCsv(TABLE.map((cells) => [...cells].reverse()))],
    ['a repeated header and a total row', formatCsv([...TABLE, TABLE[0], ['الإجمالي', '2']])],
    [
      'English headers and values',
      formatCsv(
        splitTable(
          'NAME|Category|Stone type|Colour|Finish|Country|Thickness (cm)|Price per m2 (2 cm)|price_30|In stock|Length (m)|Aliases|Description',
          'جلالة|local|Marble|beige|Polished|Egypt|2/3|EGP 650.50|1,250|Yes|2.7|Galala; جلالة كلاسيك|يناسب الأرضيات والسلالم',
          'أحمر أسوان|الخامات المصريه|GRANITE|Red|flamed|eg|3|-|900 ج.م|FALSE|-||',
        ),
      ),
    ],
  ])('imports %s like the clean sheet', async (_, content) => {
    const [plan, cleanPlan] = await Promise.all([planFile(content), planFile(formatCsv(TABLE))]);
    expect(plan.rows.map(({ edit, errors }) => errors ?? edit)).toEqual(
      listPlannedEdits(cleanPlan.rows),
    );
  });

  test('changes nothing the second time', async () => {
    const edits = listPlannedEdits((await planFile(formatCsv(TABLE))).rows);
    const products = edits.map(({ productId, product, pricesPerM2 }) => ({
      ...product,
      id: productId,
      pricesPerM2,
    }));
    const { rows } = await planFile(formatCsv(TABLE), products);
    expect(rows.map(({ status }) => status)).toEqual(['unchanged', 'unchanged']);
  });
});

describe('an existing product', () => {
  test('matches by normalized name, keeping its spelling and the fields of absent columns', async () => {
    const [row] = (await planFile('الصنف,سعر 2 سم\nالجلاله,700', [STORED_GALALA])).rows;
    expect(row.changes).toEqual([
      { isPrice: true, header: 'سعر المتر (20 مم)', previousCell: 650.5, nextCell: 700 },
    ]);
    expect(row.edit).toEqual({
      productId: 'galala',
      expectedRevision: 7,
      product: GALALA,
      pricesPerM2: { 20: 700, 30: 1250 },
    });
  });

  test('is renamed by a row that has its id', async () => {
    const [row] = (await planFile('id,name\ngalala,جلالة فاتح', [STORED_GALALA])).rows;
    expect(row.edit).toMatchObject({ productId: 'galala', product: { nameAr: 'جلالة فاتح' } });
  });

  test.each([
    ['الطول (mm)', '2600', { slabLengthCm: 260 }, PRICES],
    ['الطول', '60', {}, PRICES],
    ['Slab length (inch)', '110', { slabLengthCm: 279 }, PRICES],
    ['مقاس اللوح', '1.8×2.8', { slabLengthCm: 280, slabWidthCm: 180 }, PRICES],
    ['Slab size', '110 x 70 in', { slabLengthCm: 279, slabWidthCm: 178 }, PRICES],
    ['اللون', '', {}, PRICES],
    ['المنشأ', 'ايطالى', { origin: 'IT' }, PRICES],
    ['الكثافة', '2,680 kg/m³', { densityKgM3: 2680 }, PRICES],
    ['سعر م٢ سمك ٣ سم', '1300', {}, { 20: 650.5, 30: 1300 }],
    ['السمك', '20,30,40', { thicknessesMm: [20, 30, 40] }, PRICES],
    ['السمك', '1,5 cm', { thicknessesMm: [15, 20, 30] }, PRICES],
    ['السمك', '2، 3', {}, PRICES],
    ['سعر 40', '900', { thicknessesMm: [20, 30, 40] }, { ...PRICES, 40: 900 }],
  ])('reads %s = %p', async (header, cell, expectedFields, expectedPrices) => {
    const { edit } = await planCell(header, cell);
    expect(edit.product).toEqual({ ...GALALA, ...expectedFields });
    expect(edit.pricesPerM2).toEqual(expectedPrices);
  });

  test.each([
    ['الوصف', '', { description: '' }, PRICES],
    ['طول اللوح', '', { slabLengthCm: undefined }, PRICES],
    ['أسماء أخرى', 'Galala', { aliases: ['Galala'] }, PRICES],
    ['معروض', 'لا', { active: false }, PRICES],
    ['سعر 30 مم', '', {}, { 20: 650.5 }],
    ['سعر 30 مم', 'حسب الطلب', {}, { 20: 650.5 }],
  ])('applies the removal %s = %p only once confirmed', async (header, cell, fields, prices) => {
    const row = await planCell(header, cell);
    expect(row.removals).toHaveLength(1);
    expect(listPlannedEdits([row])).toEqual([]);
    const [edit] = listPlannedEdits(applyRemovals([row]));
    expect(edit.product).toEqual({ ...GALALA, ...fields });
    expect(edit.pricesPerM2).toEqual(prices);
  });

  test('adds the new thicknesses of a list at once, and drops the others once confirmed', async () => {
    const row = await planCell('السمك', '4 و 2 سم');
    expect(row.edit).toMatchObject({
      product: { thicknessesMm: [20, 30, 40] },
      pricesPerM2: PRICES,
    });
    const [{ product, pricesPerM2 }] = listPlannedEdits(applyRemovals([row]));
    expect([product.thicknessesMm, pricesPerM2]).toEqual([[20, 40], { 20: 650.5 }]);
  });

  test('takes another finish from a row with its id, and stays as it is without one', async () => {
    const planRow = async (text) => (await planFile(text, [STORED_GALALA])).rows[0];
    const product = { nameAr: 'جلالة', finish: 'honed' };
    expect(await planRow('id,name,finish\ngalala,جلالة,مطفي')).toMatchObject({
      status: 'changed',
      edit: { product },
    });
    expect(await planRow('name,finish,price 20\nجلالة,مطفي,700')).toMatchObject({
      status: 'new',
      edit: { product },
    });
  });
});

describe('invalid input', () => {
  test.each([
    ['النوع', 'سيراميك', 'sheet-value-unknown'],
    ['متوفر', 'ربما', 'sheet-value-unknown'],
    ['المنشأ', 'أوروبا', 'sheet-origin-unknown'],
    ['القسم', 'بورسلين', 'sheet-category-unknown'],
    ['القسم', 'قسم قديم', 'sheet-category-archived'],
    ['السمك', '8', 'sheet-thickness-ambiguous'],
    ['السمك', '2,3 سم', 'sheet-thickness-ambiguous'],
    ['السمك', '12,5', 'sheet-thickness-ambiguous'],
    ['السمك (mm)', '12,5', 'sheet-thickness-ambiguous'],
    ['السمك', '20.5', 'thickness-range'],
    ['السمك', '1 inch', 'sheet-thickness-ambiguous'],
    ['طول اللوح', '7.5', 'dimension-not-integer'],
    ['الكثافة', '2.7', 'density-range'],
    ['سعر 20', '45.000', 'number-ambiguous'],
    ['سعر 20', '$40', 'sheet-price-currency'],
    ['سعر 20', '0', 'list-price-range'],
    ['سعر 20', '#REF!', 'sheet-formula-error'],
    ['سعر 20', '#N/A', 'sheet-formula-error'],
    ['السعر', '900', 'sheet-price-thickness-missing'],
  ])('refuses %s = %p and names the cell', async (header, cell, code) => {
    const row = await planCell(header, cell);
    expect(row).toMatchObject({
      status: 'invalid',
      rowNumber: 2,
      errors: [{ code, header, cell }],
    });
    expect(getErrorText(row.errors[0])).not.toBe(strings.errors.unknown);
  });

  test.each([
    ['name,type\nسيلفيا,رخام', ['sheet-value-required']],
    ['name,price 20,سعر 2 سم\nجلالة,600,700', ['sheet-duplicate-column']],
    ['name,thickness,price 40\nجلالة,20/30,900', ['sheet-price-thickness-unavailable']],
    ['name,origin\nجلالة,مستورد', ['sheet-stone-mismatch']],
    ['id,type\nmissing,رخام', ['sheet-id-unknown']],
    ['name,price 20\nجلالة,1,250', ['sheet-extra-cells']],
    ['id,name\ngalala,سيلفيا\n,جلاله', ['sheet-duplicate-row', 'sheet-duplicate-row']],
  ])('refuses the rows of %p', async (text, expectedCodes) => {
    const plan = await planFile(text, [STORED_GALALA]);
    expect(listErrorCodes(plan)).toEqual(expectedCodes);
    expect(listPlannedEdits(plan.rows)).toEqual([]);
  });

  test.each(['1.250', 'EGP 1.250', '۱.۲۵۰'])(
    'reports the price %s as ambiguous although its column has decimal points',
    async (cell) => {
      const text = formatCsv(TABLE).replace('1250', cell).replace('900', '900.5');
      expect(listErrorCodes(await planFile(text))).toEqual(['number-ambiguous', undefined]);
    },
  );

  test('refuses a name that two products share', async () => {
    const plan = await planFile('name\nجلالة', [STORED_GALALA, { ...STORED_GALALA, id: 'other' }]);
    expect(listErrorCodes(plan)).toEqual(['sheet-name-ambiguous']);
  });

  test.each([
    [MAX_PRODUCT_COUNT - 2, [undefined, undefined]],
    [MAX_PRODUCT_COUNT - 1, [undefined, 'catalog-full']],
    [MAX_PRODUCT_COUNT + 1, ['catalog-full', 'catalog-full']],
  ])(
    'refuses the new rows that a catalog of %i products cannot hold',
    async (length, expectedCodes) => {
      const products = Array.from({ length }, (_, index) => ({
        id: `id-${index}`,
        nameAr: 'خامة',
        active: false,
      }));
      expect(listErrorCodes(await planFile(formatCsv(TABLE), products))).toEqual(expectedCodes);
    },
  );

  test('marks a row that the server found stale', async () => {
    const rows = applyRejections(
      [await planCell('متوفر', 'لا')],
      [{ productId: 'galala', code: 'stale-revision' }],
    );
    expect(listErrorCodes({ rows })).toEqual(['sheet-product-edited']);
  });

  test.each([
    ['', 'sheet-empty'],
    ['name,type', 'sheet-empty'],
    ['a,b\n1,2', 'sheet-header-missing'],
  ])('refuses the file %p', async (text, code) => {
    await expect(planFile(text)).rejects.toMatchObject({ code });
  });

  test('accepts 8,000 rows below a title, and refuses 8,001', async () => {
    const createText = (rowCount) => `قائمة الأسعار\nid\n${'x\n'.repeat(rowCount)}`;
    expect((await planFile(createText(8000))).rows).toHaveLength(8000);
    await expect(planFile(createText(8001))).rejects.toMatchObject({
      code: 'table-too-many-rows',
      details: { maxRowCount: 8000 },
    });
  });
});
