import { randomUUID } from 'node:crypto';

import { assignLineIds, MAX_REQUESTS_PER_HOUR } from '@marmar/domain';
import * as fc from 'fast-check';
import { GeoPoint, Timestamp, Transaction } from 'firebase-admin/firestore';

import { numberRequest } from '../../../functions/src/submissions/numberRequest.js';
import { createIsolatedBackend } from '../../support/backend.js';
import { buildRequestLine, buildSubmission } from '../../support/factories.js';
import { deliverEvent } from '../../support/runSubmissionLoad.js';

jest.mock('firebase-functions/logger');

const NOW = new Date('2027-01-07T10:00:00Z');
const HOUR_MS = 3_600_000;
const GUEST = { name: 'زائر تجريبي', phone: '01000000001', city: 'القاهرة' };

let backend;
let product;

beforeEach(async () => {
  backend = createIsolatedBackend();
  product = await backend.createProduct();
});
afterEach(() => backend.close());

async function writeSubmission(fields) {
  const requestId = randomUUID();
  await backend.firestore.doc(`requests/${requestId}`).set({
    ...buildSubmission({ items: [buildRequestLine(product)], ...fields }),
    status: 'submitted',
    createdAt: new Date(0),
    updatedAt: new Date(0),
  });
  return requestId;
}

async function readOutcome(requestId) {
  return {
    request: await backend.readDocument(`requests/${requestId}`),
    result: await backend.readDocument(`submissionResults/${requestId}`),
    lastNumber: (await backend.readDocument('counters/requests'))?.lastNumber ?? 0,
  };
}

async function submitRequest(fields, now = NOW) {
  const requestId = await writeSubmission(fields);
  await numberRequest(requestId, { ...backend, getNow: () => now });
  return readOutcome(requestId);
}

const buildRefusal = (errorCode, lastNumber = 0) => ({
  request: undefined,
  result: { errorCode },
  lastNumber,
});

describe('a valid request', () => {
  test('gets the next number, the server fields and a result without personal details', async () => {
    const { request, result } = await submitRequest({ guest: GUEST, notes: 'ملاحظة' });

    const at = Timestamp.fromDate(NOW);
    expect(result).toEqual({ number: 'Q-000001' });
    expect(request).toMatchObject({
      number: 'Q-000001',
      sequenceNumber: 1,
      userId: null,
      guest: GUEST,
      customerSnapshot: null,
      phoneKey: '+201000000001',
      notes: 'ملاحظة',
      status: 'submitted',
      statusHistory: [{ status: 'submitted', at }],
      assigneeId: null,
      revision: 1,
      createdAt: at,
      updatedAt: at,
    });
    expect((await submitRequest()).result).toEqual({ number: 'Q-000002' });
  });

  test("takes all 30 product names from the catalog and drops the client's unknown fields", async () => {
    const items = Array.from({ length: 30 }, (_, index) =>
      buildRequestLine(product, { lengthCm: index + 1 }),
    );
    const { request } = await submitRequest({
      items: items.map((line) => ({ ...line, productName: 'اسم آخر', unitPrice: 1 })),
    });
    expect(request.items).toEqual(assignLineIds(items));
  });

  test('copies only the contact details of a signed-in sender', async () => {
    const contact = { ...GUEST, email: 'sender@marmar.test', company: 'شركة تجريبية' };
    const user = await backend.createUser({ ...contact, pushTokens: ['ios:1'] });

    const { request } = await submitRequest({ user });

    expect(request).toMatchObject({ userId: user.uid, guest: null, phoneKey: '+201000000001' });
    expect(request.customerSnapshot).toEqual(contact);
  });
});

describe('a refused request is deleted and takes no number', () => {
  test.each([
    ['request-invalid', { quantity: 0 }],
    ['request-invalid', { unit: 'slab', quantity: 2.5 }],
    ['request-invalid', { productId: 'a/b' }],
    ['request-invalid', { productId: '__reserved__' }],
    ['request-invalid', { note: 'م'.repeat(1001) }],
    ['product-unavailable', { productId: 'unknown' }],
    ['thickness-unavailable', { thicknessMm: 40 }],
  ])('%s for an invalid second line (%#)', async (errorCode, fields) => {
    const items = [buildRequestLine(product), buildRequestLine(product, fields)];
    expect(await submitRequest({ items })).toEqual(buildRefusal(errorCode));
  });

  test('product-unavailable for an archived product', async () => {
    await backend.updateProduct(product.id, { active: false });
    expect(await submitRequest()).toEqual(buildRefusal('product-unavailable'));
  });

  test('request-invalid for contact by email without an email', async () => {
    expect(await submitRequest({ contactMethod: 'email' })).toEqual(
      buildRefusal('request-invalid'),
    );
  });

  test('profile-incomplete for no profile, no phone or a deleted account', async () => {
    const deletedUser = await backend.createUser();
    await backend.firestore.doc(`deletedUsers/${deletedUser.uid}`).set({});
    for (const user of [
      { uid: 'unknown' },
      await backend.createUser({ phone: undefined }),
      deletedUser,
    ]) {
      expect(await submitRequest({ user })).toEqual(buildRefusal('profile-incomplete'));
    }
  });

  test('request-invalid, and no error to retry on, for a malformed value in any field', async () => {
    const valueArbitrary = fc.oneof(
      fc.boolean(),
      fc.integer({ max: -1 }),
      fc.constantFrom(
        NaN,
        Infinity,
        NOW,
        new GeoPoint(30, 31),
        Buffer.from('bytes'),
        backend.firestore.doc('users/uid'),
        '/'.repeat(1001),
      ),
      fc.dictionary(
        fc.constantFrom('length', 'name', 'toString', 'quantity'),
        fc.oneof(fc.integer(), fc.string()),
        { noNullPrototype: true },
      ),
    );
    const line = buildRequestLine(product, { note: 'ملاحظة' });
    const fieldBuilders = [
      ...['userId', 'guest', 'contactMethod', 'projectName', 'projectCity', 'notes', 'items'].map(
        (key) => (value) => ({ [key]: value }),
      ),
      ...['name', 'phone', 'city', 'email', 'company'].map((key) => (value) => ({
        guest: { ...GUEST, [key]: value },
      })),
      ...Object.keys(line).map((key) => (value) => ({ items: [{ ...line, [key]: value }] })),
      (value) => ({ items: [line, value] }),
    ];
    await fc.assert(
      fc.asyncProperty(fc.nat(fieldBuilders.length - 1), valueArbitrary, async (index, value) => {
        expect(await submitRequest(fieldBuilders[index](value))).toEqual(
          buildRefusal('request-invalid'),
        );
      }),
      { seed: 1, numRuns: 60 },
    );
  });
});

describe('rate limit', () => {
  async function exhaustLimit(fields) {
    for (let index = 0; index < MAX_REQUESTS_PER_HOUR; index += 1) {
      const { result } = await submitRequest(fields, new Date(NOW.getTime() + index * 1000));
      expect(result).toHaveProperty('number');
    }
  }

  test('limits a phone in any notation until its oldest request is an hour old', async () => {
    await exhaustLimit({ guest: GUEST });
    const submitAfter = (delayMs) =>
      submitRequest(
        { guest: { ...GUEST, phone: '+201000000001' } },
        new Date(NOW.getTime() + delayMs),
      );

    expect(await submitAfter(HOUR_MS - 1)).toEqual(buildRefusal('rate-limited', 10));
    expect((await submitAfter(HOUR_MS)).result).toEqual({ number: 'Q-000011' });
    expect(await submitAfter(HOUR_MS)).toEqual(buildRefusal('rate-limited', 11));
    expect((await submitRequest()).result).toEqual({ number: 'Q-000012' });
  });

  test('limits an account that changes its phone, but not another account with that phone', async () => {
    const user = await backend.createUser();
    await exhaustLimit({ user });
    await backend.firestore.doc(`users/${user.uid}`).update({ phone: GUEST.phone });

    expect(await submitRequest({ user })).toEqual(buildRefusal('rate-limited', 10));
    const otherUser = await backend.createUser({ phone: user.phone });
    expect((await submitRequest({ user: otherUser })).result).toEqual({ number: 'Q-000011' });
  });
});

describe('redelivery and contention', () => {
  function throwFailure() {
    throw new Error('injected failure');
  }

  test('leaves a request that staff have changed since as it is', async () => {
    const requestId = await writeSubmission();
    await numberRequest(requestId, backend);
    await backend.firestore
      .doc(`requests/${requestId}`)
      .update({ status: 'contacted', revision: 2 });
    const expected = await readOutcome(requestId);

    await numberRequest(requestId, backend);

    expect(await readOutcome(requestId)).toEqual(expected);
  });

  test('keeps the error code of a refused request', async () => {
    const requestId = await writeSubmission({
      items: [buildRequestLine(product, { thicknessMm: 40 })],
    });
    await numberRequest(requestId, backend);
    await numberRequest(requestId, backend);
    expect(await readOutcome(requestId)).toEqual(buildRefusal('thickness-unavailable'));
  });

  test('rethrows an unexpected failure without a write, so that a redelivery succeeds', async () => {
    const requestId = await writeSubmission();
    const expected = await readOutcome(requestId);

    await expect(numberRequest(requestId, { ...backend, getNow: throwFailure })).rejects.toThrow(
      'injected failure',
    );
    expect(await readOutcome(requestId)).toEqual(expected);

    await numberRequest(requestId, backend);
    expect((await readOutcome(requestId)).result).toEqual({ number: 'Q-000001' });
  });

  test('has no read pending when a failure rolls its transaction back', async () => {
    const requestId = await writeSubmission();
    const { getAll } = Transaction.prototype;
    let pendingReadCount = 0;
    const getAllSpy = jest
      .spyOn(Transaction.prototype, 'getAll')
      .mockImplementation(function countRead(...parameters) {
        pendingReadCount += 1;
        return getAll.apply(this, parameters).finally(() => (pendingReadCount -= 1));
      });

    await expect(numberRequest(requestId, { ...backend, getNow: throwFailure })).rejects.toThrow(
      'injected failure',
    );

    expect(getAllSpy).toHaveBeenCalled();
    getAllSpy.mockRestore();
    expect(pendingReadCount).toBe(0);
  });

  test('gives consecutive numbers to overlapping deliveries of two requests', async () => {
    const requestIds = [await writeSubmission(), await writeSubmission()];

    await Promise.all(
      [...requestIds, ...requestIds].map((requestId) => deliverEvent(requestId, backend)),
    );

    const outcomes = await Promise.all(requestIds.map(readOutcome));
    expect(outcomes.map(({ request }) => request.number).sort()).toEqual(['Q-000001', 'Q-000002']);
    for (const { request, result, lastNumber } of outcomes) {
      expect({ result, lastNumber }).toEqual({ result: { number: request.number }, lastNumber: 2 });
    }
  });
});
