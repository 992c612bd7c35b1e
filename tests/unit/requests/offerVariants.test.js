import { createCustomerMessage } from '../../../src/utils/offer/createCustomerMessage.js';
import { createOfferDocument } from '../../../src/utils/offer/createOfferDocument.js';
import { buildOffer, buildOfferLine, extractText } from '../../support/offers.js';

const NOW_MS = Date.parse('2027-01-10');
const FACADE = {
  id: 'facade',
  purpose: 'facade',
  productId: 'a',
  productName: 'صني',
  unit: 'm2',
  quantity: 10,
};
const LINES = [
  buildOfferLine(FACADE, { unitPrice: 100.01 }),
  buildOfferLine(FACADE, {
    id: 'travertine',
    baseLineId: 'facade',
    productId: 'b',
    productName: 'ترافرتينو',
    unitPrice: 300,
  }),
  {
    id: 'installation',
    kind: 'service',
    serviceId: 'installation_facade',
    isOptional: true,
    label: 'تركيب الواجهات',
    unit: 'm2',
    quantity: 10,
    unitPrice: 42.55,
  },
];
const SELECTED_LINE_IDS = ['travertine', 'installation'];
const SELECTION_TEXT = 'واجهة · ترافرتينو (البند 2 بدل 1)، مع التركيب';
const ACCEPTANCE = { offerVersion: 1, decision: 'accepted', selectedLineIds: SELECTED_LINE_IDS };

function renderTexts({ lines = LINES, selectedLineIds, ...requestFields } = {}) {
  const offer = buildOffer({ lines, discountPercent: 10, vatPercent: 14, company: {} });
  const request = {
    number: 'Q-000123',
    status: 'offer_sent',
    guest: { name: 'عميل تجريبي' },
    items: [FACADE],
    offer,
    ...requestFields,
  };
  const { html } = createOfferDocument({ request, offer, nowMs: NOW_MS, selectedLineIds });
  return {
    documentText: extractText(html),
    message: createCustomerMessage(request, NOW_MS).replaceAll('\u00A0', ' '),
  };
}

test.each([
  [1, 'واجهة · صني (البند 1)، بدون تركيب', '—', '1,026.10'],
  [2, 'واجهة · صني (البند 1)، مع التركيب', '+436.57', '1,462.67'],
  [3, 'واجهة · ترافرتينو (البند 2 بدل 1)، بدون تركيب', '+2,051.90', '3,078'],
  [4, SELECTION_TEXT, '+2,488.46', '3,514.56'],
])(
  'the document and the message give variant %i the same content and total',
  (number, label, difference, total) => {
    const { documentText, message } = renderTexts();
    expect(documentText).toContain(`${number} ${label} ${difference} ${total}`);
    expect(message).toContain(`الخيار ${number}: ${total} ج.م\n${label}`);
  },
);

test('marks the lines that are outside the total', () => {
  const { documentText } = renderTexts();
  expect(documentText).toContain('ترافرتينو بديل للبند 1 · خارج الإجمالي');
  expect(documentText).toContain('تركيب الواجهات اختياري · خارج الإجمالي');
  expect(documentText).toContain('المجموع 1,000.10');
});

test.each([
  ['an acceptance', { offerResponses: [ACCEPTANCE] }],
  [
    'a sale that differs from the acceptance',
    {
      status: 'closed',
      isSold: true,
      saleSelectedLineIds: SELECTED_LINE_IDS,
      offerResponses: [{ ...ACCEPTANCE, selectedLineIds: [] }],
    },
  ],
])('states only the selection and the total of %s', (description, requestFields) => {
  const { documentText, message } = renderTexts({ ...requestFields, selectedLineIds: [] });
  for (const text of [documentText, message]) {
    expect(text).toContain(`الاختيار المعتمد: ${SELECTION_TEXT}`);
    expect(text).toContain('3,514.56 ج.م');
    expect(text).not.toMatch(/الخيار|1,026/);
  }
  expect(documentText).toContain('صني بدله البند 2 · خارج الإجمالي');
  expect(documentText).toContain('ترافرتينو بديل للبند 1 · مختار');
  expect(documentText).toContain(
    'المجموع 3,425.50 الخصم 10% -342.55 ضريبة القيمة المضافة 14% 431.61 الإجمالي 3,514.56 ج.م فقط ثلاثة آلاف وخمسمائة وأربعة عشر جنيهًا مصريًا وستة وخمسون قرشًا',
  );
});

test('prints a selection that is not yet accepted, beside the other variants', () => {
  const { documentText } = renderTexts({ selectedLineIds: SELECTED_LINE_IDS });
  expect(documentText).toContain(`الإجمالي محسوب على: ${SELECTION_TEXT}`);
  expect(documentText).toMatch(/الإجمالي 3,514.56 ج.م فقط.*الخيارات المتاحة.*1,026.10/);
});

test('lists each answer alone when there are many, and the message refers to the document for the rest', () => {
  const options = Array.from({ length: 12 }, (_, index) => ({
    id: `option-${index}`,
    kind: 'service',
    isOptional: true,
    label: 'رفع',
    quantity: 1,
    unitPrice: 100,
  }));
  const { documentText, message } = renderTexts({ lines: [...LINES, ...options] });
  expect(documentText).toContain('1 العرض الأساسي، بلا بدائل ولا إضافات — 1,026.10');
  expect(documentText).toContain(
    '14 مع رفع (البند 15) +102.60 1,128.70 15 مع التركيب +436.57 1,462.67',
  );
  expect(message).toContain(
    'الخيار 12: 1,128.70 ج.م\nمع رفع (البند 13)\n\nبقية الخيارات في ملف العرض.\n\nكل إجمالي محسوب لخياره وحده.',
  );
});
