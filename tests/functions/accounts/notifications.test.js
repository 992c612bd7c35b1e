import { Timestamp } from 'firebase-admin/firestore';

import { releasePushToken } from '../../../functions/src/accounts/releasePushToken.js';
import { syncProfile } from '../../../functions/src/accounts/syncProfile.js';
import { notifyCustomer } from '../../../functions/src/notifications/notifyUsers.js';
import { createIsolatedBackend } from '../../support/backend.js';

jest.mock('firebase-functions/logger');

const REQUEST = { id: 'request-1', number: 'Q-000123', status: 'offer_sent' };
const OFFER_TEXT = 'الطلب Q-000123: تم إرسال العرض';

let backend;
beforeEach(() => {
  backend = createIsolatedBackend();
});
afterEach(() => backend.close());

const readTokens = async ({ uid }) => (await backend.readDocument(`users/${uid}`)).pushTokens;
const readNotifications = async ({ uid }) =>
  (await backend.firestore.collection(`users/${uid}/notifications`).get()).docs.map((snapshot) =>
    snapshot.data(),
  );
const notifyOwner = ({ uid }, overrides) =>
  notifyCustomer(
    {
      request: { ...REQUEST, userId: uid },
      key: 'status-1',
      label: 'تم إرسال العرض',
      at: Timestamp.now(),
    },
    { ...backend, ...overrides },
  );

describe('notifyCustomer', () => {
  test('stores an unread notification and pushes the same text', async () => {
    const user = await backend.createUser({ pushTokens: ['ios:a', 'android:b'] });
    await notifyOwner(user);
    expect(await readNotifications(user)).toMatchObject([
      { text: OFFER_TEXT, requestId: REQUEST.id, readAt: null },
    ]);
    expect(backend.pushMessages).toEqual([
      {
        tokens: user.pushTokens,
        text: OFFER_TEXT,
        data: { type: 'status_changed', requestId: REQUEST.id, recipientId: user.uid },
      },
    ]);
  });

  test('names the latest notification in the profile and keeps its other fields', async () => {
    const user = await backend.createUser();
    const profile = await backend.readDocument(`users/${user.uid}`);
    await notifyOwner(user);
    const [{ id }] = await backend.firestore
      .collection(`users/${user.uid}/notifications`)
      .listDocuments();
    expect(await backend.readDocument(`users/${user.uid}`)).toEqual({
      ...profile,
      latestNotification: { id, text: OFFER_TEXT, type: 'status_changed', requestId: REQUEST.id },
    });
  });

  test.each([
    ['notifications are off', { pushTokens: ['ios:a'], notifyEnabled: false }],
    ['no device is registered', { pushTokens: [] }],
  ])('stores the notification without a push when %s', async (condition, fields) => {
    const user = await backend.createUser(fields);
    await notifyOwner(user);
    expect(await readNotifications(user)).toHaveLength(1);
    expect(backend.pushMessages).toEqual([]);
  });

  test.each([null, 'deleted-user'])('does nothing for userId %s', async (uid) => {
    await notifyOwner({ uid });
    expect(await backend.firestore.listCollections()).toEqual([]);
    expect(backend.pushMessages).toEqual([]);
  });

  test.each([
    ['rejects a token', async () => ({ rejectedTokens: ['ios:a'] }), ['ios:b']],
    ['fails', () => Promise.reject(new Error('status 503')), ['ios:a', 'ios:b']],
    ['hangs', () => new Promise(() => {}), ['ios:a', 'ios:b']],
  ])(
    'resolves and prunes only rejected tokens when sendPush %s',
    async (outcome, sendPush, expectedTokens) => {
      const user = await backend.createUser({ pushTokens: ['ios:a', 'ios:b'] });
      await notifyOwner(user, { sendPush });
      expect(await readTokens(user)).toEqual(expectedTokens);
      expect(await readNotifications(user)).toHaveLength(1);
    },
  );
});

describe('syncProfile', () => {
  test('removes a newly stored token from other users, and ignores an outdated event', async () => {
    const firstUser = await backend.createUser({ pushTokens: ['ios:own', 'ios:shared'] });
    const secondUser = await backend.createUser({ pushTokens: ['ios:shared'] });
    await syncProfile({ uid: secondUser.uid, after: secondUser }, backend);
    await syncProfile({ uid: firstUser.uid, after: firstUser }, backend);
    expect(await readTokens(firstUser)).toEqual(['ios:own']);
    expect(await readTokens(secondUser)).toEqual(['ios:shared']);
  });

  test("copies a staff member's new name to the staff profile", async () => {
    const staff = await backend.createUser({ role: 'staff' });
    const name = 'موظف تجريبي';
    await backend.firestore.doc(`users/${staff.uid}`).update({ name });
    await syncProfile({ uid: staff.uid, before: staff, after: { ...staff, name } }, backend);
    expect(await backend.readDocument(`staffProfiles/${staff.uid}`)).toMatchObject({
      name,
      role: 'staff',
    });
  });
});

describe('releasePushToken', () => {
  test('removes only the presented token, with the same response whether or not it matched', async () => {
    const user = await backend.createUser({ pushTokens: ['ios:a', 'ios:b'] });
    for (const [userId, token] of [
      [user.uid, 'ios:a'],
      [user.uid, 'ios:'],
      ['missing', 'ios:b'],
    ])
      await expect(
        backend.callHandler(releasePushToken, null, { userId, token }),
      ).resolves.toBeNull();
    expect(await readTokens(user)).toEqual(['ios:b']);
  });

  test.each([null, { userId: 'a/b', token: 'x' }, { userId: 'a', token: ['x'] }])(
    'refuses %j',
    async (data) => {
      await expect(backend.callHandler(releasePushToken, null, data)).rejects.toMatchObject({
        code: 'invalid-argument',
      });
    },
  );
});
