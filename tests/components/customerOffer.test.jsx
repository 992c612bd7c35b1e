import { fireEventAsync } from '@testing-library/react-native';
import { screen } from 'expo-router/testing-library';

import { StoneImage } from '../../src/components/catalog/StoneImage';
import { strings } from '../../src/i18n';
import { buildOffer, buildOfferLine } from '../support/offers';
import { createConstantWatcher, createNotificationApi, renderApp } from './support/renderApp';

jest.mock('../../src/components/catalog/StoneImage', () => {
  const actual = jest.requireActual('../../src/components/catalog/StoneImage');
  return { ...actual, StoneImage: jest.fn((props) => <actual.StoneImage {...props} />) };
});

const CUSTOMER = { uid: 'customer', id: 'customer', name: 'عميل تجريبي', phone: '01000000001' };

const buildRequest = (fields) => ({
  id: 'r1',
  number: 'Q-000001',
  userId: CUSTOMER.uid,
  status: 'offer_sent',
  statusHistory: [{ status: 'offer_sent', at: 0 }],
  items: [{ id: 'line-0', productId: 'galala', productName: 'جلالة', unit: 'slab', quantity: 4 }],
  offer: buildOffer(),
  ...fields,
});

/** Each of `fieldSets` is one of the customer's requests. The screen opens `r1`. */
function renderRequests(fieldSets, overrides) {
  const requests = fieldSets.map(buildRequest);
  return renderApp('/request/r1', {
    ...overrides,
    authApi: { watchUser: createConstantWatcher(CUSTOMER), fetchRoleClaim: async () => 'customer' },
    profileApi: { watchProfile: createConstantWatcher(CUSTOMER) },
    notificationApi: createNotificationApi(),
    exportPdf: jest.fn(async () => {}),
    requestApi: {
      fetchCompanyAtUpgrade: async () => ({ offerTerms: 'شروط وقت الترقية' }),
      watchRequest: (requestId, onData) =>
        createConstantWatcher(requests.find(({ id }) => id === requestId))(onData),
    },
  });
}

const renderRequest = (...fieldSets) => renderRequests(fieldSets);

test.each([
  ['its own terms', { offerTerms: 'شروط وقت الإرسال' }, 'شروط وقت الإرسال'],
  ['the terms of the upgrade when it is not yet migrated', undefined, 'شروط وقت الترقية'],
])('prints an offer with %s', async (description, company, expectedTerms) => {
  const { exportPdf } = renderRequest({ offer: buildOffer({ company }) });
  await fireEventAsync.press(await screen.findByLabelText('ملف PDF'));
  expect(exportPdf.mock.calls[0][0].html).toContain(expectedTerms);
});

test("shows the offer's slab size and area, and not the catalog's", async () => {
  const stones = { galala: { slabLengthCm: 250, slabWidthCm: 150 } };
  renderRequest({ offer: buildOffer({ stones }) });
  expect(await screen.findByText(/4 ألواح.*250 × 150 cm/)).toBeOnTheScreen();
  expect(screen.getByText(/المساحة .15 m²/)).toBeOnTheScreen();
});

test('names the response limit, and lists the earlier responses on request', async () => {
  renderRequest({
    offerResponses: Array.from({ length: 10 }, (_, index) => ({
      offerVersion: 1,
      decision: 'change_requested',
      comment: `تعليق ${index}`,
      at: index,
    })),
  });
  expect(await screen.findByText(/أرسلت 10 ردود/)).toBeOnTheScreen();
  expect(screen.queryByLabelText('تغيير الرد')).toBeNull();
  expect(screen.getAllByText(/^تعليق /)).toHaveLength(4);
  await fireEventAsync.press(screen.getByLabelText(/^عرض كل الردود/));
  expect(screen.getAllByText(/^تعليق /)).toHaveLength(10);
});

test.each([
  ['open', {}, 0],
  ['sold', { status: 'closed', isSold: true }, 0],
  ['lost', { status: 'closed', isSold: false }, 1],
  ['cancelled', { status: 'cancelled' }, 1],
  ['withdrawn', { status: 'contacted', offer: null, offerHistory: [buildOffer()] }, 1],
  ['revised', { offer: buildOffer({ version: 2 }), offerHistory: [buildOffer()] }, 1],
])(
  'says whether an acceptance still holds when its offer is %s',
  async (state, fields, expectedCount) => {
    renderRequest({
      offerResponses: [{ offerVersion: 1, decision: 'accepted', at: 0 }],
      ...fields,
    });
    await screen.findByText('تم قبول العرض');
    expect(screen.queryAllByText('لم يعد هذا القبول ساريًا')).toHaveLength(expectedCount);
  },
);

test('shows what a revised offer changes in the request and in the previous offer', async () => {
  const line = {
    id: 'line-0',
    kind: 'item',
    productId: 'galala',
    productName: 'جلالة',
    unit: 'slab',
    quantity: 4,
    unitPrice: 3000,
  };
  const delivery = { id: 'delivery', kind: 'service', label: 'نقل', quantity: 1, unitPrice: 500 };
  const lines = [
    { ...line, quantity: 5, unitPrice: 2800 },
    { ...line, id: 'added', productName: 'صني' },
  ];
  renderRequest({
    offerHistory: [buildOffer({ lines: [line, delivery] })],
    offer: buildOffer({ version: 2, lines, discountPercent: 5 }),
  });
  expect(await screen.findByLabelText('ما تغيّر عن العرض السابق')).toHaveTextContent(
    /كان: 4 ألواح.*3,000.*صار: 5 ألواح.*2,800.*صنيبند جديد.*نقلحُذف.*5%.*12,500.*24,700/,
  );
  expect(screen.getByText('المطلوب: 4 ألواح')).toBeOnTheScreen();
  expect(screen.getByText('بند مضاف')).toBeOnTheScreen();
});

test('compares a third offer with the last offer of the replaced request', async () => {
  renderRequest(
    { replacesRequestId: 'r0', replacesNumber: 'Q-000000', offer: buildOffer({ total: 41_000 }) },
    {
      id: 'r0',
      offerHistory: [buildOffer({ total: 45_000 })],
      offer: buildOffer({ version: 2, total: 43_000 }),
    },
  );
  expect(await screen.findByLabelText('ما تغيّر عن العرض السابق')).toHaveTextContent(
    /كان: 43,000.*صار: 41,000/,
  );
});

test('switching one of 5 alternatives renders only its two answers and its two lines', async () => {
  const [item] = buildRequest().items;
  const lines = [0, 1, 2, 3, 4].flatMap((index) => [
    buildOfferLine(item, { id: `line-${index}`, unitPrice: 100 }),
    buildOfferLine(item, { id: `other-${index}`, baseLineId: `line-${index}`, unitPrice: 150 }),
  ]);
  renderRequest({ offer: buildOffer({ lines }) });
  const radios = await screen.findAllByRole('radio');
  StoneImage.mockClear();
  await fireEventAsync.press(radios[1]);

  expect(screen.getAllByText('2,200 ج.م')).toHaveLength(3);
  expect(StoneImage).toHaveBeenCalledTimes(4);
});

test('a revision keeps the choices that it still offers, until the customer changes them', async () => {
  const [item] = buildRequest().items;
  const buildLines = (secondProductId) =>
    ['galala', secondProductId].flatMap((productId, index) => [
      buildOfferLine(item, { id: `line-${index}` }),
      buildOfferLine(item, { id: `other-${index}`, baseLineId: `line-${index}`, productId }),
    ]);
  const listCheckedStates = () =>
    screen.getAllByRole('radio').map(({ props }) => props.accessibilityState.checked);
  const firstOffer = buildOffer({ lines: buildLines('galala') });
  const { storage } = renderRequest({ offer: firstOffer });
  await fireEventAsync.press((await screen.findAllByRole('radio'))[1]);
  await fireEventAsync.press(screen.getAllByRole('radio')[3]);
  screen.unmount();

  const offer = buildOffer({ version: 2, lines: buildLines('sunny') });
  renderRequests([{ offer, offerHistory: [firstOffer] }], { storage });
  await screen.findAllByRole('radio');
  expect(listCheckedStates()).toEqual([false, true, true, false]);

  await fireEventAsync.press(screen.getAllByRole('radio')[0]);
  expect(listCheckedStates()).toEqual([true, false, true, false]);
});

test("a revision starts from the accepted choices on any device, and names its comparison's total", async () => {
  const [item] = buildRequest().items;
  const buildLines = (unitPrice) => [
    buildOfferLine(item, { unitPrice }),
    buildOfferLine(item, { id: 'other', baseLineId: item.id }),
  ];
  renderRequest({
    offerHistory: [buildOffer({ lines: buildLines(100) })],
    offer: buildOffer({ version: 2, lines: buildLines(90) }),
    offerResponses: [{ offerVersion: 1, decision: 'accepted', selectedLineIds: ['other'], at: 0 }],
  });
  expect((await screen.findAllByRole('radio'))[1]).toBeChecked();
  expect(screen.getByLabelText('ما تغيّر عن العرض السابق')).toHaveTextContent(
    /الإجمالي بدون البدائل والإضافاتكان: 400.*صار: 360/,
  );
});

test('names the thickness of each answer of one stone, and of the one being accepted', async () => {
  const item = { ...buildRequest().items[0], thicknessMm: 20 };
  const lines = [
    buildOfferLine(item),
    buildOfferLine(item, { id: 'thicker', baseLineId: item.id, thicknessMm: 30 }),
  ];
  renderRequest({ offer: buildOffer({ lines }) });
  expect(await screen.findByRole('radio', { name: /جلالة.*20\smm/ })).toBeChecked();
  await fireEventAsync.press(screen.getByRole('radio', { name: /جلالة.*30\smm/ }));
  await fireEventAsync.press(screen.getByLabelText('قبول العرض'));
  expect(screen.getByLabelText(strings.offerChoices.selection)).toHaveTextContent(/جلالة.*30 mm/);
});
