import {
  readBillText,
  resolveBillRow,
  ROW_CONFIRMATION,
} from '../../../src/utils/quantityTable/index.js';
import { joinRows, parseRows, productsById, searchIndex } from '../../support/bills.js';

const readRows = (...rows) => readBillText(joinRows(rows), searchIndex).rows;
const resolveRow = (row) => resolveBillRow(row, productsById.get(row.productId));

test.each([
  ['جلالة 60 م2 للأدوار من 1 إلى 5 بمونة 350 كجم أسمنت لكل 1 م3 رمل', 'galala,60,m2,,,'],
  ['جندولا 20+15 م2', 'gandola,35,m2,,,'],
  ['حلايب 12 متر مربع ونص', 'halayeb,12.5,m2,,,'],
  ['سماحة 60/60 50 م2', 'samaha,50,m2,60,60,'],
  ['لو سمحت عايز ٥٠ متر مربع جلاله ٦٠ في ٦٠ تخانة ٢ سم', 'galala,50,m2,60,60,20'],
  ['لوحين جلاكسي 2 سم', 'black-galaxy,2,slab,,,20'],
  ['جلاكسي سمك 2 لوح واحد', 'black-galaxy,1,slab,,,20'],
  ['ألواح جلالة 2 سم عدد 5', 'galala,5,slab,,,20'],
  ['خمسة وعشرين متر مربع سيلفيا', 'silvia,25,m2,,,'],
  ['درج جلالة 1.20×33 سمك 4 عدد (22)', 'galala,22,piece,120,33,40'],
  ['9 جلسات جلالة 120×20', 'galala,9,piece,120,20,'],
  ['وزرة جلالة 10×2 سم 45 متر طولي', 'galala,45,linear_m,,10,20'],
  ['جلالة 30 × حر 40 م2', 'galala,40,m2,,30,'],
  ['جلالة 100 قطعة 60×60 = 36 م2', 'galala,100,piece,60,60,'],
  ['جلالة 55 م2 شامل 10% هالك بسعر 650 جنيه للمتر', 'galala,55,m2,,,'],
  ['جلالة 50 م2 لفيلا 12 تسليم 15/2/2027 ت 01000000001', 'galala,50,m2,,,'],
  ['حوائط جلالة بارتفاع 2.4 م 60 م2', 'galala,60,m2,,,'],
  ['Galala 600x600x20mm on 30mm thick sand bed, 120 sqm @ 650', 'galala,120,m2,60,60,20'],
  ['الخامة: جلالة، الكمية: 50 م2، المقاس: 60×60', 'galala,50,m2,60,60,'],
  ['صني فاتح 60×60 90 م2 × 520 = 46800 جنيه', 'sunny-light,90,m2,60,60,'],
  ['صني فاتح 90 م2 * 520 ج = 46,800', 'sunny-light,90,m2,,,'],
  ['جلالة|م2|120|650|78000', 'galala,120,m2,,,'],
  ['الخامة|الوحدة|الكمية\nجلالة|متر مربع (م²)|40', 'galala,40,m2,,,'],
  ['Material;Unit;Qty;Rate;Amount\nSilvia;m2;2,500;600,00;1.500,00', 'silvia,2.5,m2,,,'],
  ['Material;Unit;Qty;Rate\nSilvia;m2;2,500;600,00', 'silvia,2.5,m2,,,'],
  ['Material|Area (sq ft)\nSilvia|500', 'silvia,46.45,m2,,,'],
  ['الخامة|الكمية (م2) سمك 3 سم\nجلالة|40', 'galala,40,m2,,,30'],
  ['المكان|الخامة|الطول|العرض|المساحة\nطرقة|جلالة|5|1.2|6', 'galala,6,m2,,,'],
  ['المكان|الخامة|الطول|العرض|المساحة\nحمام|جلالة|2|1.5|3', 'galala,3,m2,,,'],
  ['البيان|الوحدة|عدد|طول|الكمية\nوزرة جلالة|م.ط|2|12|24', 'galala,24,linear_m,,,'],
  ['الخامة|الوحدة|الكمية|عدد الأدوار|الإجمالي\nجلالة|م2|40|5|200', 'galala,200,m2,,,'],
  ['الخامة|مسطح الوحدة م2|عدد الوحدات\nجلالة|140|1', 'galala,140,m2,,,'],
  ['Stone|Net Qty|Waste|Total|Unit\nGalala|100|10%|110|m2', 'galala,110,m2,,,'],
  ['الخامة|الوحدة|الكمية|||الفئة\n||أرضي|أول|إجمالي\nجلالة|م2|10|15|25|600', 'galala,25,m2,,,'],
  ['الخامة|الأبعاد (مم)||العدد\n|طول|عرض\nجلالة|200|100|9', 'galala,9,piece,20,10,'],
  ['Stone|Format (mm)|Qty m2\nGalala|200x100|50', 'galala,50,m2,20,10,'],
  ['البيان (الأبعاد بالمم)|العدد\nجلالة طول 200 عرض 100|9', 'galala,9,piece,20,10,'],
  ['الخامة (سمك 20 مم)|الكمية م2\nجلالة 60×60|50', 'galala,50,m2,60,60,20'],
  ['Galala 60x60 cm 500 sq ft', 'galala,46.45,m2,60,60,'],
  ['جلالة 50 م2\nآسف على التأخير\nصفحة 1 من 2', 'galala,50,m2,,,'],
])('%j is ready', (text, expectedItem) => expect(parseRows(text)).toEqual([expectedItem]));

test.each([
  ['جلالة 4 شقق كل شقة 90 م2', ['4 شقق', 'كل شقة']],
  ['جَلالـــة ٥٠ م٢ + ١٠٪ هالك', ['١٠٪']],
  ['الخامة|مساحة الوحدة|عدد الوحدات\nجلالة|85|12', ['12']],
  ['جلالة 20-25 م2', ['20']],
  ['جلالة صالة 20 م2 وطرقة 20 م2', ['20 م2']],
  ['جلالة حمام 6 ومطبخ 9 م2', ['حمام 6']],
  ['جلالة 40 متر مربع الا ربع', ['ربع']],
  ['جلالة سمك 20/30 مم 50 م2', ['سمك 20', '30 مم']],
  ['جلالة 6 م2 × 120 = 720', ['× 120', '720']],
  ['جلالة 90 م2 × 4 = 187200 جنيه', ['× 4 = 187200 جنيه']],
  ['Galala 90 m2 x4', ['x4']],
  ['Galala 100x100x30mm 50 m2', ['100x100x30mm']],
  ['جلالة 650/م2', ['650']],
  ['جلي رخام جلالة 200 م2', ['جلي']],
  ['120|جلالة|م2|650', ['120', '650']],
  ['الخامة|الكمية م2|عدد الشقق\nجلالة|40|5', ['5']],
  ['الخامة|الوحدة|كمية الأرضي|كمية الأول\nجلالة|م2|10|10', ['10']],
  ['الخامة|الكمية م2|ملاحظات\nجلالة|40|زود 5 متر', ['5 متر']],
  ['الخامة|الكمية م2|السمك\nجلالة|40|#REF!', ['#REF!']],
  ['الخامة|الكمية م2|المقاس\nجلالة|40|2027-03-30', ['2027-03-30']],
  ['الخامة|الوحدة|المساحة\nجلالة|طن|40', ['طن']],
  ['البيان|الوحدة|الكمية\nبالمتر الطولي جلالة|م2|40', ['بالمتر الطولي']],
  ['الخامة,الوحدة,الكمية\nجلالة,م2,1,200', ['200']],
  ['Stone|Area (sq yd)\nGalala|5', ['sq yd']],
  ['الدور المتكرر (عدد 5 أدوار)\nجلالة 40 م2', ['عدد 5 أدوار']],
  ['جلالة 40 م2\nزود 10% هالك', ['10%']],
  ['جلالة 40 م2\nلا خليهم 60', ['خليهم']],
  ['جلالة 40 م2\nآسف 60 م2', ['آسف ']],
  ['جلالة 50 م2 ومثلها للدور التاني', ['ومثلها']],
  ['جلالة 200×100 بالمللي 50 م2', ['بالمللي']],
  ['Galala|24x24|in|50 m2', ['in']],
  ['Galala 18x18 500 sq ft', ['18x18']],
  ['الخامة|الكمية بالألف|الوحدة\nجلالة|2|م2', ['بالالف']],
])('%j goes to review with %j highlighted', (text, expectedTexts) => {
  const [row] = readRows(text);
  expect(row.unusedRanges.map((range) => row.sourceText.slice(...range))).toEqual(expectedTexts);
  expect(resolveRow(row).item).toBeUndefined();
});

test('copied chat lines lose their timestamps and senders, and keep their numbers whole', () => {
  expect(
    parseRows(
      '[8/1, 10:31 ص] سماحة: السلام عليكم',
      '[8/1, 10:33 ص] الموقع: تريستا بيج 40×40 1,200 م2',
      '[٨/١ ١٠:٣٤ ص] +20 100 000 0001: ٤ ألواح جلاكسي',
      '8/1/27, 10:35 PM - Site: Silvia 12.5 sqm',
    ),
  ).toEqual(['triesta-beige,1200,m2,40,40,', 'black-galaxy,4,slab,,,', 'silvia,12.5,m2,,,']);
});

test('an Arabic comma between digits is a decimal separator in typed lines', () => {
  expect(parseRows('جلالة 60×60 12،5 م2', 'تريستا بيج 40×40 7،25 م2')).toEqual([
    'galala,12.5,m2,60,60,',
    'triesta-beige,7.25,m2,40,40,',
  ]);
});

test('«متر» alone asks for the unit and keeps the other values', () => {
  const [row] = readRows('جلالة 60×60، 120 متر 2 سم');
  expect(resolveRow(row).errorCode).toBe('unit-invalid');
  expect(resolveRow({ ...row, line: { ...row.line, unit: 'm2' } }).item).toMatchObject({
    quantity: 120,
    lengthCm: 60,
    thicknessMm: 20,
  });
});

test.each(['Size (inch)', 'Size"', 'Tile (in)', 'البلاطة بالبوصة', 'Details (sizes in inches)'])(
  'a size under %j is converted from inches and never rounded',
  (header) => {
    const [row] = readRows(`Material|${header}|Area`, 'Silvia|18x18|50');
    expect(row.line).toMatchObject({ lengthCm: 45.72, widthCm: 45.72 });
    expect(resolveRow(row).errorCode).toBe('dimension-not-integer');
  },
);

test.each(['أحمر أسوان 80×80 4 قطع', 'ألباستر 400×60 سم 2 قطعة'])(
  '%s exceeds the slab until the user confirms it',
  (text) => {
    const [row] = readRows(text);
    expect(resolveRow(row)).toEqual({ errorCode: 'piece-exceeds-slab', isConfirmable: true });
    expect(resolveRow({ ...row, ...ROW_CONFIRMATION }).item).toMatchObject({ unit: 'piece' });
  },
);
