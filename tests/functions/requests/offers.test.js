import { saveCompanySettings } from '../../../functions/src/catalog/saveCompanySettings.js';
import { buildRequestLine } from '../../support/factories.js';
import { getRefusalCode, PLAIN_OFFER, setUpWorkflow } from './setUpWorkflow.js';

const workflow = setUpWorkflow();
const { backend, users, createRequest, readRequest, readInternal, changeStatus } = workflow;

const createClock = (isoTime) => ({ getNow: () => new Date(isoTime) });
const buildLine = ({ items }, lineIndex, fields) => ({
  ...items[lineIndex],
  kind: 'item',
  unitPrice: 100,
  ...fields,
});
const sendOffer = (request, fields, dependencies) =>
  changeStatus(request, 'offer_sent', { offer: { ...PLAIN_OFFER, ...fields }, dependencies });

describe('sending an offer', () => {
  test('needs a total, and a total alone is enough', async () => {
    const request = await createRequest();
    expect(await getRefusalCode(changeStatus(request, 'offer_sent', { offer: null }))).toBe(
      'offer-total-required',
    );
    expect(await getRefusalCode(sendOffer(request, { total: '45.000' }))).toBe('number-ambiguous');
    await sendOffer(request, { total: '45,000' });
    expect((await readRequest(request)).offer).toEqual({
      ...PLAIN_OFFER,
      version: 1,
      currency: 'EGP',
      sentAt: expect.anything(),
      company: {},
      salesperson: { name: users.staff.name },
      stones: { [workflow.product.id]: expect.anything() },
    });
  });

  test.each([
    ['2027-01-07T21:59Z', null],
    ['2027-01-07T22:30Z', 'valid-until-past'],
  ])('valid until 2027-01-07 at %s has the refusal code %s', async (now, expectedCode) => {
    const call = sendOffer(await createRequest(), { validUntil: '2027-01-07' }, createClock(now));
    expect(await getRefusalCode(call)).toBe(expectedCode);
  });

  test('computes the amounts itself, whatever the client sent', async () => {
    const request = await createRequest({
      items: [30, 85, 12].map((quantity) => buildRequestLine(workflow.product, { quantity })),
    });
    const lines = [
      ...['3,500', '٦٥٠', 1500].map((unitPrice, index) =>
        buildLine(request, index, { unitPrice, amount: 1 }),
      ),
      { kind: 'service', label: 'نقل', unitPrice: '3,250' },
    ];
    await sendOffer(request, { lines, vatPercent: '14', subtotal: 1, total: 1 });
    expect((await readRequest(request)).offer).toMatchObject({
      lines: [105_000, 55_250, 18_000, 3250].map((amount) => ({ amount })),
      subtotal: 181_500,
      discountAmount: 0,
      vatAmount: 25_410,
      total: 206_910,
    });
  });

  test('keeps the requested lines through a substitute, a new quantity and an unavailable line', async () => {
    const substitute = await backend.createProduct();
    const request = await createRequest({
      items: Array(3).fill(buildRequestLine(workflow.product)),
    });
    await sendOffer(request, {
      lines: [
        buildLine(request, 0, { productId: substitute.id }),
        buildLine(request, 1, { quantity: 5 }),
        buildLine(request, 2, { kind: 'unavailable' }),
      ],
    });
    const { items, offer } = await readRequest(request);
    expect(items).toEqual(request.items);
    expect(offer.total).toBe(2500);
    expect(offer.lines[0].productName).toBe(substitute.nameAr);
    expect(offer.lines[2]).toEqual({ ...items[2], kind: 'unavailable' });
  });

  test('allows an archived stone as requested but not as a substitute', async () => {
    const product = await backend.createProduct();
    const request = await createRequest({ items: [buildRequestLine(product)] });
    await backend.updateProduct(product.id, { active: false });
    const lines = [buildLine(request, 0)];
    await expect(sendOffer(await createRequest(), { lines })).rejects.toMatchObject({
      details: { code: 'substitute-unavailable', lineIndex: 0 },
    });
    expect(await getRefusalCode(sendOffer(request, { lines }))).toBeNull();
  });

  test.each([
    [[0], 'offer-lines-mismatch'],
    [[0, 2], 'offer-lines-mismatch'],
    [[0, 0], 'id-invalid'],
    [[0, 1, 1], 'id-invalid'],
  ])(
    'refuses the ids of the lines %j for two requested lines',
    async (lineIndexes, expectedCode) => {
      const request = await createRequest({
        items: Array(2).fill(buildRequestLine(workflow.product)),
      });
      const lines = lineIndexes.map((index) => buildLine(request, 0, { id: `line-${index}` }));
      expect(await getRefusalCode(sendOffer(request, { lines }))).toBe(expectedCode);
    },
  );

  test('allows one revision, starting from the earlier prices, and keeps both offers', async () => {
    const request = await createRequest();
    await sendOffer(request, { lines: [buildLine(request, 0)] });
    const { offer: firstOffer } = await readRequest(request);

    await changeStatus(request, 'contacted');
    expect(await readRequest(request)).toMatchObject({ offer: null, offerHistory: [firstOffer] });
    const { offerDraft } = await readInternal(request);

    await sendOffer(request, { ...offerDraft, discountAmount: '200' });
    expect(await readRequest(request)).toMatchObject({
      offer: { version: 2, total: 1800 },
      offerHistory: [firstOffer],
    });
    expect((await readInternal(request)).offerDraft).toBeNull();
    expect(await getRefusalCode(changeStatus(request, 'contacted'))).toBe('status-not-allowed');
  });
});

test('an offer keeps the company details, terms and stones that it was sent with', async () => {
  const company = { name: 'الاسم الأول', taxNumber: '111', offerTerms: 'الشروط الأولى' };
  const saveSettings = (fields, expectedRevision) =>
    backend.callHandler(saveCompanySettings, users.admin, {
      expectedRevision,
      settings: { ...fields, vatPercent: 14, offerValidityDays: 14 },
    });
  await saveSettings(company, 0);
  const substitute = await backend.createProduct({ slabLengthCm: 250, slabWidthCm: 150 });
  const request = await createRequest();
  await sendOffer(request, { lines: [buildLine(request, 0, { productId: substitute.id })] });

  await saveSettings({ name: 'الاسم الثاني' }, 1);
  await backend.updateProduct(substitute.id, { slabLengthCm: 100 });
  await changeStatus(request, 'contacted');
  await sendOffer(request);

  const { offer, offerHistory } = await readRequest(request);
  const stone = { type: 'marble', finish: 'polished', origin: 'EG', imageKey: 'galala-slab' };
  expect(offerHistory[0].company).toEqual(company);
  expect(offerHistory[0].stones).toEqual({
    [workflow.product.id]: { ...stone, slabLengthCm: 270, slabWidthCm: 170 },
    [substitute.id]: { ...stone, slabLengthCm: 250, slabWidthCm: 150 },
  });
  expect(offer.company).toEqual({ name: 'الاسم الثاني' });
});
