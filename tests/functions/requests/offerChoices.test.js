import {
  getEffectiveSelection,
  MAX_CART_LINES,
  MAX_NOTE_LENGTH,
  MAX_OFFER_LINES,
} from '@marmar/domain';

import { extendOffer } from '../../../functions/src/requests/extendOffer.js';
import { buildRequestLine } from '../../support/factories.js';
import { getRefusalCode, PLAIN_OFFER, setUpWorkflow } from './setUpWorkflow.js';

const workflow = setUpWorkflow();
const { backend, users, createRequest, readRequest, readInternal, changeStatus, sendResponse } =
  workflow;

beforeAll(() =>
  backend.firestore.doc(`prices/${workflow.product.id}`).set({ pricesPerM2: { 20: 100, 30: 200 } }),
);

/** 20 m² at 100, or at `alternativePrice` in 30 mm, with two optional installation lines of 250. */
async function sendOffer({
  unitPrice = 100,
  alternativePrice = 200,
  requestFields,
  ...fields
} = {}) {
  const request = await createRequest(requestFields);
  const line = { ...request.items[0], kind: 'item', unitPrice };
  const lines = [
    line,
    { ...line, id: 'thicker', baseLineId: line.id, thicknessMm: 30, unitPrice: alternativePrice },
    ...['floor', 'wall'].map((id) => ({
      id,
      kind: 'service',
      serviceId: `installation_${id}`,
      label: 'تركيب',
      unitPrice: 250,
      isOptional: true,
    })),
  ];
  await changeStatus(request, 'offer_sent', { offer: { ...PLAIN_OFFER, lines, ...fields } });
  return request;
}

const closeAsWon = (request, selectedLineIds) =>
  changeStatus(request, 'closed', { saleOutcome: { result: 'won', selectedLineIds } });
const readNotification = (user, id) =>
  backend.readDocument(`users/${user.uid}/notifications/${id}`);

describe('a selection', () => {
  test('is totaled by the server on acceptance, and is the sale whatever staff pass', async () => {
    const request = await sendOffer({ discountPercent: 5, vatPercent: 14 });
    const selectedLineIds = ['thicker', 'floor', 'wall'];
    await sendResponse(request, { selectedLineIds });
    expect(await getRefusalCode(sendResponse(request, { selectedLineIds }))).toBeNull();
    expect(await getRefusalCode(sendResponse(request))).toBe('offer-accepted');
    await closeAsWon(request, []);
    expect(await readRequest(request)).toMatchObject({
      offer: { discountAmount: 100, total: 2166 },
      offerResponses: [{ selectedLineIds, total: 4873.5 }],
    });
    expect((await readInternal(request)).saleOutcome.amount).toBe(4873.5);
  });

  test('of a guest is recorded at closing', async () => {
    const request = await sendOffer({ requestFields: { user: null } });
    await closeAsWon(request, ['thicker']);
    expect(getEffectiveSelection(await readRequest(request))).toMatchObject({
      isChosen: true,
      total: 4000,
    });
    expect((await readInternal(request)).saleOutcome).toEqual({ result: 'won', amount: 4000 });
  });

  test.each(['unknown', 'floor'])('of the line %s alone is refused', async (lineId) => {
    const request = await sendOffer();
    expect(await getRefusalCode(sendResponse(request, { selectedLineIds: [lineId] }))).toBe(
      'selection-invalid',
    );
    expect(await getRefusalCode(closeAsWon(request, [lineId]))).toBe('selection-invalid');
  });
});

test.each([
  [{ discountPercent: 10 }, 10, false],
  [{ discountAmount: 990 }, 49.5, true],
  [{ unitPrice: 94, discountPercent: 5 }, 10.7, true],
  [{ alternativePrice: 150 }, 25, true],
  [{ mode: 'plain', total: 1000 }, 50, true],
])(
  'an offer with %j is up to %d%% below list, which notifies admins: %s',
  async (fields, maxPercent, isOverThreshold) => {
    const request = await sendOffer(fields);
    expect((await readInternal(request)).listDiscountsByVersion).toMatchObject({
      1: { maxPercent, isOverThreshold },
    });
    const notifications = await Promise.all(
      [users.admin, users.staff, users.owner].map((user) =>
        readNotification(user, `${request.id}-discount-1`),
      ),
    );
    expect(notifications.map(Boolean)).toEqual([isOverThreshold, false, false]);
    expect(JSON.stringify(await readRequest(request))).not.toMatch(/list|maxPercent|Threshold/);
  },
);

test('sending assigns an unassigned request to the sender, and keeps an assignee', async () => {
  expect((await readRequest(await sendOffer())).assigneeId).toBe(users.staff.uid);
  const requestFields = { overrides: { assigneeId: users.admin.uid } };
  expect((await readRequest(await sendOffer({ requestFields }))).assigneeId).toBe(users.admin.uid);
});

test('two offers of 150 lines on the longest notes fit an update event, and a larger one is refused', async () => {
  const note = 'م'.repeat(MAX_NOTE_LENGTH);
  const details = {
    purpose: 'tread',
    finish: 'honed',
    edgeProfile: 'half_bullnose',
    lengthCm: 120,
    widthCm: 33,
  };
  const request = await createRequest({
    items: Array(MAX_CART_LINES).fill(buildRequestLine(workflow.product, { ...details, note })),
  });
  function sendLines(addedNote) {
    const lines = Array.from({ length: MAX_OFFER_LINES }, (_, index) => ({
      ...(request.items[index] ?? {
        ...request.items[0],
        id: `added-${index}`,
        baseLineId: `line-${index % MAX_CART_LINES}`,
        note: addedNote,
      }),
      kind: 'item',
      unitPrice: 1234.56,
    }));
    return changeStatus(request, 'offer_sent', { offer: { ...PLAIN_OFFER, lines, notes: note } });
  }
  expect(await getRefusalCode(sendLines(note))).toBe('offer-too-large');
  await sendLines();
  await changeStatus(request, 'contacted');
  await sendLines();
  const storedRequest = await readRequest(request);
  expect(storedRequest.offer.lines.at(-1).productName).toBe(workflow.product.nameAr);
  expect(2 * Buffer.byteLength(JSON.stringify(storedRequest))).toBeLessThan(512_000);
});

describe('extendOffer', () => {
  const extendTo = (request, validUntil, now = '2099-01-05T10:00Z') =>
    workflow.callAction(extendOffer, request, {
      validUntil,
      dependencies: { getNow: () => new Date(now) },
    });

  test('revives an expired offer once, tells the customer, and leaves the revision unused', async () => {
    const request = await sendOffer();
    const { offer } = await readRequest(request);
    await extendTo(request, '2099-01-20');
    await extendTo(request, '2099-01-20');
    expect((await readRequest(request)).offer).toEqual({
      ...offer,
      validUntil: '2099-01-20',
      extensions: [
        {
          previousValidUntil: '2099-01-01',
          validUntil: '2099-01-20',
          at: expect.anything(),
          byStaffId: users.staff.uid,
        },
      ],
    });
    expect(await readNotification(users.owner, `${request.id}-extension-1-0`)).toMatchObject({
      step: 'offer_extended',
    });
    expect(await getRefusalCode(changeStatus(request, 'contacted'))).toBeNull();
    expect(await getRefusalCode(extendTo(request, '2099-02-01'))).toBe('extension-not-allowed');
  });

  test('a revision keeps the extended date', async () => {
    const request = await sendOffer();
    await extendTo(request, '2099-03-01');
    await changeStatus(request, 'contacted');
    expect((await readInternal(request)).offerDraft.validUntil).toBe('2099-03-01');
  });

  test('refuses a past or earlier date, and an accepted offer', async () => {
    const request = await sendOffer();
    expect(await getRefusalCode(extendTo(request, '2099-01-04'))).toBe('valid-until-past');
    expect(await getRefusalCode(extendTo(request, '2098-12-31', '2098-01-01'))).toBe(
      'valid-until-not-later',
    );
    await sendResponse(request);
    expect(await getRefusalCode(extendTo(request, '2099-02-01'))).toBe('extension-not-allowed');
  });
});
