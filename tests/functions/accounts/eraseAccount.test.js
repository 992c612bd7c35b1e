import { getPhoneKey } from '@marmar/domain';
import { Timestamp } from 'firebase-admin/firestore';

import { eraseAccount } from '../../../functions/src/accounts/eraseAccount.js';
import { createStaffRequest } from '../../../functions/src/requests/createStaffRequest.js';
import { createIsolatedBackend } from '../../support/backend.js';
import { buildRequestLine } from '../../support/factories.js';

let backend;
beforeEach(() => {
  backend = createIsolatedBackend();
});
afterEach(() => backend.close());

/** Every path and document under `parent`, subcollections included, as one text. */
async function dumpDocuments(parent = backend.firestore) {
  const collections = await parent.listCollections();
  const references = (
    await Promise.all(collections.map((collection) => collection.listDocuments()))
  ).flat();
  const lines = references.map(
    async (reference) =>
      `${reference.path} ${JSON.stringify((await reference.get()).data())}\n${await dumpDocuments(reference)}`,
  );
  return (await Promise.all(lines)).join('');
}

test('leaves no name, phone, email or phone key in any document, and keeps lines and prices', async () => {
  const staff = await backend.createUser({ role: 'staff' });
  const user = await backend.createUser({ name: 'زبون افتراضي', company: 'مكتب وهمي' });
  const details = `${user.name} ${user.company} ${getPhoneKey(user.phone)} ${user.email}`;
  const line = buildRequestLine(await backend.createProduct());
  const offer = {
    version: 2,
    total: 45000,
    currency: 'EGP',
    validUntil: '2099-01-01',
    sentAt: Timestamp.now(),
    notes: details,
  };
  const request = await backend.createRequest({
    user,
    items: [line, { ...line, note: details }],
    projectName: `فيلا ${user.name}`,
    notes: details,
    overrides: {
      status: 'offer_sent',
      offer,
      offerHistory: [
        { ...offer, version: 1, lines: [{ kind: 'service', label: details, amount: 1 }] },
      ],
      offerResponses: [
        { offerVersion: 2, decision: 'accepted', comment: details, at: Timestamp.now() },
      ],
    },
  });
  await backend.firestore
    .doc(`requests/${request.id}/internal/staff`)
    .set({ internalNote: details, revision: 1 });
  await backend.firestore
    .doc(`users/${user.uid}`)
    .update({ name: 'اسم معدل', phone: '01233334444' });
  await backend.callHandler(createStaffRequest, staff, {
    requestId: 'copy',
    sourceRequestId: request.id,
  });
  const personalValues = [
    user.name,
    user.company,
    user.email,
    user.phone.slice(-9),
    'اسم معدل',
    '233334444',
  ];
  const findPersonalValues = (text) => personalValues.filter((value) => text.includes(value));
  expect(findPersonalValues(await dumpDocuments())).toEqual(personalValues);

  await eraseAccount(user, backend);

  const dump = await dumpDocuments();
  expect(findPersonalValues(dump)).toEqual([]);
  expect(dump.split('\n').filter((line) => line.includes(user.uid))).toEqual([
    expect.stringMatching(/^deletedUsers\//),
  ]);
  expect(await backend.readDocument(`requests/${request.id}`)).toMatchObject({
    number: request.number,
    replacedByRequestId: 'copy',
    userId: null,
    items: [line, line],
    offer: { total: 45000, sentAt: offer.sentAt, notes: '*** *** *** ***' },
    offerResponses: [{ decision: 'accepted' }],
  });
});

test.each([true, false])(
  'with emailVerified %s, matches guest requests by a verified email only',
  async (emailVerified) => {
    const user = await backend.createUser({ emailVerified });
    const guest = { name: user.name, phone: user.phone, city: 'القاهرة' };
    const emailRequest = await backend.createRequest({ guest: { ...guest, email: user.email } });
    const phoneRequest = await backend.createRequest({ guest });
    const otherRequest = await backend.createRequest({
      user: await backend.createUser({ phone: user.phone }),
    });

    await eraseAccount(user, backend);

    expect((await backend.readDocument(`requests/${emailRequest.id}`)).guest).toEqual(
      emailVerified ? null : emailRequest.guest,
    );
    for (const { id, ...request } of [phoneRequest, otherRequest])
      expect(await backend.readDocument(`requests/${id}`)).toEqual(request);
  },
);

test('a redelivery finishes an erasure that failed midway, staff profile included', async () => {
  const user = await backend.createUser({ role: 'staff' });
  await backend.createRequest({ user });
  jest.spyOn(backend.firestore, 'runTransaction').mockRejectedValueOnce(new Error('unavailable'));

  await expect(eraseAccount(user, backend)).rejects.toThrow('unavailable');
  await eraseAccount(user, backend);
  await eraseAccount(user, backend);

  expect(await dumpDocuments()).not.toContain(user.email);
});
