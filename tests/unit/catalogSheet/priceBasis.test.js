import { parseRows, planPriceList, summarizePlan } from './support.js';

/** Returns the outcome of one price for 2 cm of «جلالة», with a text in any place around it. */
async function readPrice(
  { title, header = 'السعر', heading, cell = 560, unit, remark, footer },
  conversions,
) {
  const rows = [
    [title],
    ['الصنف', 'السمك', header, 'الوحدة', 'ملاحظات'],
    [heading],
    ['جلالة', '2 سم', cell, unit, remark],
    [footer],
  ];
  const [row] = (await planPriceList([{ rows }], { conversions })).rows;
  return row.errors?.[0].code ?? row.edit.pricesPerM2[20];
}

describe.each([
  ['بالمتر الطولي', 'sheet-price-unit'],
  ['للوح', 'sheet-price-unit'],
  ['per sq ft', 'sheet-price-unit'],
  ['بالدولار', 'sheet-price-currency'],
  ['(€)', 'sheet-price-currency'],
  ['بالريال', 'sheet-price-currency-unknown'],
  ['شامل الضريبة', 'sheet-price-vat'],
  ['incl. 14% VAT', 'sheet-price-vat'],
  ['للمتر المربع بالجنيه', 560],
  ['غير شامل الضريبة', 560],
  ['VAT not included', 560],
])('a price that is %s', (text, expectedOutcome) => {
  test.each([
    ['title', `قائمة الأسعار ${text}`],
    ['header', `السعر ${text}`],
    ['heading', `رخام مصري ${text}`],
    ['cell', `560 ${text}`],
    ['remark', `السعر ${text}`],
    ['footer', `الأسعار ${text}`],
  ])(`by its %s gives ${expectedOutcome}`, async (position, positionedText) => {
    expect(await readPrice({ [position]: positionedText })).toBe(expectedOutcome);
  });
});

test.each([
  [{ unit: 'م.ط' }, 'sheet-price-unit'],
  [{ unit: 'عدد' }, 'sheet-price-unit'],
  [{ unit: 'م²' }, 560],
  [{ heading: 'الدرج والوزر' }, 'sheet-price-unit'],
  [{ remark: 'فرز ثاني' }, 'sheet-price-grade'],
  [{ remark: 'يصلح للدرج' }, 560],
  [{ remark: 'الحد الأدنى 20 طن' }, 560],
  [{ footer: 'الأسعار شاملة الضريبة ولا تشمل النقل' }, 'sheet-price-vat'],
  [{ footer: 'Prices include loading, packing and VAT' }, 'sheet-price-vat'],
  [{ footer: 'الأسعار شاملة التحميل وغير شاملة الضريبة' }, 560],
  [{ footer: 'الأسعار قابلة للتعديل حسب سعر الدولار' }, 560],
  [{ footer: 'الشطف 30 جنيه للمتر الطولي' }, 560],
  [{ cell: { t: 'n', v: 3289.47368, z: '#,##0' } }, 3289],
  [{ cell: { t: 'n', v: 3289.47368, z: '#,##0.0 "ج.م."' } }, 3289.5],
  [{ cell: 3289.47368 }, 3289.47],
  [{ cell: { t: 'n', v: 120, z: '"$"0.00' } }, 'sheet-price-currency'],
  [{ cell: '560 + VAT' }, 560],
  [{ cell: '560-600' }, 'number-invalid'],
  [{ cell: 1.25 }, 'sheet-price-too-low'],
])('%j gives %s', async (texts, expectedOutcome) => {
  expect(await readPrice(texts)).toBe(expectedOutcome);
});

test('converts a price only at the rates that the user gives', async () => {
  const texts = { header: 'Price (USD) incl. VAT', cell: 22.8 };
  expect(await readPrice(texts, { USD: 50 })).toBe('sheet-price-vat');
  expect(await readPrice(texts, { USD: 50, vatPercent: 14 })).toBe(1000);
});

test.each([
  [
    'the column in the list basis, where a row has it',
    'الصنف|السمك|سعر اللوح|السعر شامل الضريبة|السعر\nجلالة|2|2800|638.4|560\nسيلفيا|2|2500',
    ['galala 20=560', 'sheet-price-unit'],
  ],
  [
    'a note to the rows that it names or marks',
    `الصنف|سعر المتر المربع بالجنيه 2 سم\nجلالة|560\nألباستر مصري|9000\nكلاكتا|120\nسيلفيا *|300
    سعر الألباستر للوح\nأسعار المستورد بالدولار\n* السعر للمتر الطولي`,
    ['galala 20=560', 'sheet-price-unit', 'sheet-price-currency', 'sheet-price-unit'],
  ],
  [
    'a heading to its own section',
    'الصنف|2 سم\nرخام مستورد (بالدولار)\nستاتوريو\nكلاكتا|120\nجرانيت مصري\nحلايب|800',
    ['sheet-price-currency', 'halayeb 20=800'],
  ],
  [
    'no surcharge as a price',
    'الصنف|السمك|السعر|مطفي\nجلالة|2|560|60',
    ['galala 20=560', 'sheet-price-surcharge'],
  ],
  ['no riser as a list price', 'الصنف|نائمة 4 سم|قائمة 2 سم\nجلالة||150', ['sheet-price-unit']],
  [
    'a title beside a date',
    'أسعار بالدولار||يناير\nم|الصنف|2 سم\n1|جلالة|65',
    ['sheet-price-currency'],
  ],
  [
    'a note above the last column',
    '||الأسعار شاملة الضريبة\nالصنف|2 سم|3 سم\nجلالة|560|780',
    ['sheet-price-vat'],
  ],
  ['no length as a price', 'الصنف|2 سم|3 سم\nجلالة|560 cm|780', ['number-invalid']],
])('applies %s', async (_, text, expectedRows) => {
  expect(summarizePlan(await planPriceList(text))).toEqual(expectedRows);
});

test('applies the terms on another sheet', async () => {
  const plan = await planPriceList([
    { name: 'Prices', rows: parseRows('Stone|2 cm\nGalala|560') },
    { name: 'Terms', rows: [['Prices include VAT']] },
  ]);
  expect(summarizePlan(plan)).toEqual(['sheet-price-vat']);
  expect(plan.conversionNames).toEqual(['vatPercent']);
});
