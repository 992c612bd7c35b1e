import { assignLineIds } from '@marmar/domain';

import { createOfferDocument } from '../../../src/utils/offer/createOfferDocument.js';
import { buildOffer, buildOfferLine, extractText } from '../../support/offers.js';

const COMPANY_SETTINGS = {
  name: 'شركة رخام تجريبية',
  address: 'عنوان تجريبي',
  phone: '0220000000',
  email: 'sales@marmar.test',
  taxNumber: '111-222-333',
  offerTerms: 'شروط تجريبية',
};
const REQUESTED_LINES = assignLineIds([
  { productId: 'a', productName: 'كرارة', unit: 'm2', quantity: 30, lengthCm: 120, widthCm: 60 },
  { productId: 'b', productName: 'جلالة', unit: 'linear_m', quantity: 85, thicknessMm: 20 },
  { productId: 'c', productName: 'أسوان', unit: 'slab', quantity: 12 },
  { productId: 'd', productName: 'صني', unit: 'piece', quantity: 3 },
]);
const LINES = [
  buildOfferLine(REQUESTED_LINES[0], { unitPrice: 3500 }),
  buildOfferLine(REQUESTED_LINES[1], { unitPrice: 650 }),
  buildOfferLine(REQUESTED_LINES[2], { unitPrice: 1500 }),
  { ...REQUESTED_LINES[3], kind: 'unavailable' },
  { id: 'delivery', kind: 'service', label: 'نقل', quantity: 1, unitPrice: 3250 },
];

function renderDocument({
  offer = buildOffer(),
  request,
  images,
  companySettings = COMPANY_SETTINGS,
} = {}) {
  const { html, baseName } = createOfferDocument({
    request: {
      number: 'Q-000123',
      status: 'offer_sent',
      guest: { name: 'عميل تجريبي', phone: '+201000000001', city: 'الجيزة' },
      items: REQUESTED_LINES,
      offer,
      ...request,
    },
    offer: { ...offer, company: companySettings },
    images,
    nowMs: Date.parse('2027-01-07T22:30Z'),
  });
  const rows = html.match(/<tr class.*?<\/tr>/gs).map(extractText);
  return { html, baseName, rows, text: extractText(html) };
}

test('lists lines in all four units with their prices, and totals with VAT', () => {
  const { rows, text } = renderDocument({ offer: buildOffer({ lines: LINES, vatPercent: 14 }) });
  expect(rows).toEqual([
    '1 كرارة 120 × 60 cm 30 m² 3,500.00 105,000.00',
    '2 جلالة 20 mm 85 متر طولي 650.00 55,250.00',
    '3 أسوان 12 لوحًا 1,500.00 18,000.00',
    '4 صني غير متاح 3 قطع — —',
    'الخدمات',
    '5 نقل 1 3,250.00 3,250.00',
  ]);
  expect(text).toContain(
    'المجموع 181,500.00 ضريبة القيمة المضافة 14% 25,410.00 الإجمالي 206,910 ج.م',
  );
});

test('subtracts the discount and omits a VAT of zero', () => {
  const { text } = renderDocument({ offer: buildOffer({ lines: LINES, discountAmount: 1500.5 }) });
  expect(text).toContain('المجموع 181,500.00 الخصم -1,500.50 الإجمالي 179,999.50 ج.م');
});

test.each([
  [{ quantity: 32 }, 'كرارة كمية معدّلة المطلوب: 30 m² 120 × 60 cm 32 m²'],
  [{ widthCm: 40 }, 'كرارة مقاس معدّل المطلوب: 120 × 60 cm 120 × 40 cm'],
  [
    { productId: 'e', productName: 'فولاكس', quantity: 32 },
    'فولاكس خامة بديلة المطلوب: كرارة · 30 m²',
  ],
  [{ thicknessMm: 20 }, 'كرارة 120 × 60 cm 20 mm 30 m²'],
])('compares a line offered with %j to the requested line', (fields, expectedText) => {
  const offer = buildOffer({ lines: [buildOfferLine(REQUESTED_LINES[0], fields)] });
  expect(renderDocument({ offer }).rows[0]).toContain(expectedText);
});

test('lists the requested lines without prices when the offer is only a total', () => {
  const { rows, text } = renderDocument();
  expect(rows[0]).toBe('1 كرارة 120 × 60 cm 30 m²');
  expect(text).toContain('الإجمالي 45,000 ج.م');
  expect(text).not.toMatch(/سعر الوحدة|المجموع/);
});

test('states the company, the customer, the dates in Cairo and the terms', () => {
  const { html, text, baseName } = renderDocument();
  Object.values(COMPANY_SETTINGS).forEach((value) => expect(text).toContain(value));
  expect(text).toContain(
    'عميل تجريبي +201000000001 المشروع الجيزة تاريخ العرض 8 يناير 2027 سارٍ حتى 21 يناير 2099',
  );
  expect(text).not.toContain('غير سارٍ');
  expect(html).toContain('<bdi dir="ltr">+201000000001</bdi>');
  expect(html).toContain('\u2066120\u00A0×\u00A060\u00A0cm\u2069');
  expect(baseName).toBe('Q-000123');
});

test('gives a revised offer its own title and file name', () => {
  const { text, baseName } = renderDocument({ offer: buildOffer({ version: 2 }) });
  expect(text).toContain('عرض سعر معدّل');
  expect(baseName).toBe('Q-000123-v2');
});

test.each([
  ['منتهي الصلاحية', { offer: buildOffer({ validUntil: '2027-01-07' }) }],
  ['مسحوب', { request: { status: 'contacted', offer: null } }],
  ['حلّ محله عرض أحدث', { request: { offer: buildOffer({ version: 2 }) } }],
  ['أُلغي الطلب', { request: { status: 'cancelled' } }],
  ['حلّ محله طلب جديد', { request: { status: 'cancelled', replacedByRequestId: 'copy' } }],
  ['أُغلق الطلب', { request: { status: 'closed', isSold: false } }],
])('marks an offer that is no longer valid: %s', (stateText, options) => {
  const { text } = renderDocument(options);
  expect(text).toContain(`هذا العرض غير سارٍ: ${stateText}`);
  expect(text).not.toMatch(/سارٍ حتى|تسري حتى/);
});

test('marks a won offer as accepted after its date', () => {
  const { text } = renderDocument({
    offer: buildOffer({ validUntil: '2027-01-07' }),
    request: { status: 'closed', isSold: true },
  });
  expect(text).toContain('تم قبول العرض');
  expect(text).not.toContain('غير سارٍ');
});

test('states the size and area of the offered and the requested slabs', () => {
  const line = { ...REQUESTED_LINES[2], quantity: 4 };
  const stones = {
    c: { slabLengthCm: 280, slabWidthCm: 170 },
    e: { slabLengthCm: 250, slabWidthCm: 150 },
  };
  const renderRow = (lines) =>
    renderDocument({ offer: buildOffer({ lines, stones }), request: { items: [line] } }).rows[0];
  expect(renderRow([buildOfferLine(line, { productId: 'e', productName: 'فولاكس' })])).toContain(
    'المطلوب: أسوان · 280 × 170 cm · المساحة 19.04 m² 250 × 150 cm 4 ألواح المساحة 15 m²',
  );
  expect(renderRow()).toBe('1 أسوان 280 × 170 cm 4 ألواح المساحة 19.04 m²');
});

test('escapes every typed field and keeps its line breaks', () => {
  const typedText = '<b>x</b>\n=1+1 a&b#c {{total}}';
  const fillFields = (...names) => Object.fromEntries(names.map((name) => [name, typedText]));
  const line = { ...REQUESTED_LINES[0], ...fillFields('productName', 'note') };
  const { html } = renderDocument({
    offer: buildOffer({
      notes: typedText,
      salesperson: fillFields('name'),
      lines: [
        buildOfferLine(line, { productId: 'e' }),
        { ...LINES[4], label: typedText, isOptional: true },
      ],
    }),
    request: {
      ...fillFields('projectName', 'projectCity', 'siteAddress'),
      items: [line],
      guest: fillFields('name', 'company', 'phone', 'email'),
    },
    companySettings: fillFields('whatsappPhone', ...Object.keys(COMPANY_SETTINGS)),
  });
  const escapedText = '&lt;b&gt;x&lt;&#x2F;b&gt;\n&#x3D;1+1 a&amp;b#c {{total}}';
  expect(html).not.toContain('<b>');
  expect(html.split(escapedText).length - 1).toBe(23);
});

test('renders without company settings and after the account was deleted', () => {
  const { text } = renderDocument({ companySettings: {}, request: { guest: null } });
  expect(text).toMatch(/^مرمر عرض سعر Q-000123 تاريخ العرض/);
  expect(text).not.toMatch(/undefined|null|NaN|الشروط/);
});

test('prints every detail of a line, with the drawing of its worktop', () => {
  const items = [
    {
      ...REQUESTED_LINES[1],
      purpose: 'vanity',
      finish: 'honed',
      edgeProfile: 'bevel',
      alternativeProductNames: ['صني', 'سيلفيا'],
      worktop: { runLengthsCm: [120], depthCm: 55, cutouts: [{ type: 'sink', runIndex: 0 }] },
    },
  ];
  const { html } = renderDocument({ request: { items } });
  expect(extractText(html)).toContain(
    'رخامة حوض · جلالة تشطيب مطفي · مشطوف بديل مطلوب: صني، سيلفيا 55 120 مستقيمة · 120 cm · عمق 55 cm · فتحة حوض · طول الحرف 1.2 m',
  );
  expect(html).toMatch(/<svg .*>120<\/text>.*<\/svg>/);
});

test("prints the logo, the salesperson, each stone's image and origin, units and the total in words", () => {
  const stone = { type: 'marble', finish: 'polished', origin: 'IT' };
  const { html, rows, text } = renderDocument({
    offer: buildOffer({
      lines: [
        LINES[0],
        { ...LINES[1], finish: 'honed' },
        { ...LINES[4], unit: 'trip', quantity: 3 },
      ],
      stones: { a: stone, b: { ...stone, origin: 'EG' } },
      salesperson: { name: 'موظف تجريبي' },
      discountAmount: 0.5,
    }),
    images: { logoUrl: 'data:logo', stoneUrls: { a: 'data:stone', b: null } },
  });
  expect(html.match(/(?<=src=")[^"]*/g)).toEqual(['data:logo', 'data:stone']);
  expect(rows[0]).toContain('كرارة رخام · لامع · إيطاليا');
  expect(rows[1]).toContain('جلالة رخام · مطفي · مصر');
  expect(rows.at(-1)).toBe('3 نقل 3 نقلات 3,250.00 9,750.00');
  expect(text).toContain('مسؤول المبيعات موظف تجريبي');
  expect(text).toContain(
    '169,999.50 ج.م فقط مائة وتسعة وستون ألفًا وتسعمائة وتسعة وتسعون جنيهًا مصريًا وخمسون قرشًا لا غير',
  );
});
