import {
  createOfferDraft,
  createOfferFormSchema,
  isOfferExpired,
  offerDraftSchema,
  offerSchema,
} from '@marmar/domain';

const validUntil = '2027-01-21';
const REQUESTED_LINE = {
  id: 'first',
  productId: 'galala',
  productName: 'جلالة',
  unit: 'm2',
  quantity: 10,
  thicknessMm: 20,
};
const LINE = { ...REQUESTED_LINE, kind: 'item', unitPrice: '650' };
const ALTERNATIVE = { ...LINE, id: 'second', baseLineId: 'first', unitPrice: '100' };
const SERVICE = { kind: 'service', label: 'نقل', unitPrice: '0' };

const listIssues = (schema, offer) =>
  schema.safeParse(offer).error?.issues.map(({ path, message }) => `${path.join('.')}: ${message}`);

describe('offerSchema', () => {
  test.each([45000, '45000', '45,000', '٤٥٬٠٠٠', ' 45 000 '])(
    'reads the total %j as 45000',
    (total) => {
      expect(offerSchema.parse({ total, validUntil, notes: null })).toStrictEqual({
        mode: 'plain',
        total: 45000,
        validUntil,
      });
    },
  );

  test.each([
    ['total: offer-total-required', { total: '' }],
    ['total: number-ambiguous', { total: '45.000' }],
    ['total: number-invalid', { total: '1e3' }],
    ['total: offer-total-range', { total: 0 }],
    ['total: offer-total-range', { total: 1_000_000_000.01 }],
    ['total: amount-precision', { total: 10.005 }],
    ['validUntil: valid-until-invalid', { total: 1, validUntil: '2027-02-30' }],
    ['lines.0.unitPrice: unit-price-required', { lines: [{ ...LINE, unitPrice: '' }] }],
    ['lines.0.unitPrice: unit-price-range', { lines: [{ ...LINE, unitPrice: '-1' }] }],
    [
      'lines.0.quantity: quantity-not-integer',
      { lines: [{ ...LINE, unit: 'slab', quantity: '2.5' }] },
    ],
    ['lines.1.label: required', { lines: [LINE, { ...SERVICE, label: ' ' }] }],
    ['lines: offer-line-limit', { lines: [LINE, ...Array(150).fill(SERVICE)] }],
    [
      'lines.1.quantity: quantity-required',
      { lines: [LINE, { ...SERVICE, unit: 'm2', quantity: '' }] },
    ],
    ['total: line-link-invalid', { lines: [LINE, { ...ALTERNATIVE, baseLineId: 'absent' }] }],
    [
      'total: line-link-invalid',
      { lines: [LINE, ALTERNATIVE, { ...LINE, id: 'third', baseLineId: 'second' }] },
    ],
    ['total: line-link-invalid', { lines: [LINE, { ...ALTERNATIVE, isOptional: true }] }],
    [
      'total: line-link-invalid',
      { lines: [LINE, { ...SERVICE, isOptional: true, parentLineId: 'first' }] },
    ],
    [
      'discountPercent: discount-conflict',
      { lines: [LINE], discountAmount: 1, discountPercent: 1 },
    ],
    ['discountPercent: discount-percent-range', { lines: [LINE], discountPercent: '١٠٠' }],
    ['discountAmount: discount-range', { lines: [LINE, ALTERNATIVE], discountAmount: 1000 }],
    ['total: offer-total-range', { lines: [LINE, { ...ALTERNATIVE, unitPrice: 0 }] }],
    [
      'total: offer-total-range',
      { lines: [LINE, { ...ALTERNATIVE, quantity: 10_000, unitPrice: 10_000_000 }] },
    ],
    ['discountAmount: discount-range', { lines: [LINE], discountAmount: '6500' }],
    ['vatPercent: vat-percent-range', { lines: [LINE], vatPercent: '101' }],
    ['total: offer-total-range', { lines: [{ ...LINE, kind: 'unavailable' }] }],
    ['total: offer-total-range', { lines: [{ ...LINE, quantity: 10_000, unitPrice: 10_000_000 }] }],
  ])('reports %s (case %#)', (expected, offer) => {
    expect(listIssues(offerSchema, { validUntil, ...offer })).toEqual([expected]);
  });

  test('ignores the fields of the other mode and accepts its own output', () => {
    const plainOffer = offerSchema.parse({
      mode: 'plain',
      total: '10',
      lines: [{ ...LINE, unitPrice: 'x' }],
      validUntil,
    });
    const itemizedOffer = offerSchema.parse({
      mode: 'itemized',
      total: 'x',
      lines: [LINE, SERVICE],
      validUntil,
    });
    expect(plainOffer).not.toHaveProperty('lines');
    expect(itemizedOffer).not.toHaveProperty('total');
    expect(offerSchema.parse(itemizedOffer)).toStrictEqual(itemizedOffer);
  });

  test('reports a past date beside the other errors in a form', () => {
    const schema = createOfferFormSchema(() => Date.parse('2020-01-02T10:00Z'));
    expect(schema.safeParse({ total: '1', validUntil: '2020-01-02' }).success).toBe(true);
    expect(listIssues(schema, { total: '', validUntil: '2020-01-01' })).toEqual([
      'total: offer-total-required',
      'validUntil: valid-until-past',
    ]);
  });
});

test.each([
  ['2027-01-07', '2027-01-07T21:59:59Z', false],
  ['2027-01-07', '2027-01-07T22:00:00Z', true],
  ['2027-07-07', '2027-07-07T20:59:59Z', false],
  ['2027-07-07', '2027-07-07T21:00:00Z', true],
])('isOfferExpired of %s at %s is %s', (date, now, expected) => {
  expect(isOfferExpired({ validUntil: date }, Date.parse(now))).toBe(expected);
});

describe('createOfferDraft', () => {
  const options = {
    requestedLines: [
      REQUESTED_LINE,
      { ...REQUESTED_LINE, id: 'second', quantity: 2.5, note: 'للمدخل' },
    ],
    companySettings: { vatPercent: 14, offerValidityDays: 7 },
    now: new Date('2027-01-07T22:30Z'),
  };

  test('prefills list prices, VAT and the validity date', () => {
    const draft = createOfferDraft({
      ...options,
      getUnitPrice: (line) => (line.note ? null : 650),
    });
    expect(draft).toMatchObject({
      mode: 'itemized',
      vatPercent: '14',
      validUntil: '2027-01-15',
      lines: [
        { quantity: '10', unitPrice: '650' },
        { quantity: '2.5', unitPrice: '' },
      ],
    });
    expect(offerDraftSchema.parse(draft)).toStrictEqual(draft);
  });

  test.each([
    { total: 45000.5, notes: 'شامل النقل' },
    {
      lines: [LINE, { kind: 'unavailable', id: 'second' }, SERVICE],
      discountAmount: 100,
      vatPercent: 0,
    },
  ])('repeats an earlier offer with a new date (case %#)', (fields) => {
    const offer = offerSchema.parse({ ...fields, validUntil: '2026-01-01' });
    expect(offerSchema.parse(createOfferDraft({ ...options, offer }))).toEqual({
      ...offer,
      validUntil: '2027-01-15',
    });
  });
});
