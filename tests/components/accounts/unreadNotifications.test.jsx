import { router } from 'expo-router';
import { act, screen } from 'expo-router/testing-library';
import { AppState } from 'react-native';

import { createEmitter } from '../../../src/utils/createEmitter';
import { advanceTime } from '../support/interactions';
import { createConstantWatcher, renderApp } from '../support/renderApp';

const USER = { uid: 'user-1', email: 'user@marmar.test', emailVerified: true };
// A profile has no `latestNotification` until a function writes one, whatever is unread.
const PROFILE = { id: USER.uid, name: 'عميل تجريبي', phone: '01000000001' };

const createNotification = (id, requestId = 'r1') => ({
  id,
  requestId,
  type: 'status_changed',
  text: `إشعار ${id}`,
});

const emitValue = (emitter, value) => act(async () => emitter.emit(value));
const findBadge = (count) =>
  screen.findByRole('button', { name: count > 0 ? `الإشعارات، ${count}` : 'الإشعارات' });

async function startApp(profile, countUnread) {
  const [userEmitter, profileEmitter, unreadEmitter] = Array.from({ length: 3 }, createEmitter);
  const services = renderApp('/', {
    authApi: { watchUser: userEmitter.subscribe },
    profileApi: { watchProfile: (uid, onData) => profileEmitter.subscribe(onData) },
    requestApi: {
      watchRequest: createConstantWatcher(null),
      watchRequestPage: createConstantWatcher([]),
    },
    notificationApi: {
      countUnread,
      watchUnread: jest.fn((uid, onData) => unreadEmitter.subscribe(onData)),
      markRead: jest.fn(async () => {}),
    },
  });
  services.pushService.relayMessage = jest.fn();
  await advanceTime();
  await emitValue(userEmitter, USER);
  await emitValue(profileEmitter, profile);
  await advanceTime();
  return { ...services, userEmitter, profileEmitter, unreadEmitter };
}

test('counts at start, recounts only for a new notification, and lists none', async () => {
  const countUnread = jest.fn().mockResolvedValueOnce(5).mockResolvedValue(6);
  const { notificationApi, profileEmitter } = await startApp(PROFILE, countUnread);
  await findBadge(5);

  await emitValue(profileEmitter, { ...PROFILE, city: 'طنطا' });
  await emitValue(profileEmitter, { ...PROFILE, latestNotification: createNotification('n6') });
  await findBadge(6);
  expect(countUnread).toHaveBeenCalledTimes(2);
  expect(notificationApi.watchUnread).not.toHaveBeenCalled();
});

test('retries a failed count, and recounts in the foreground only while some are unread', async () => {
  const stateEmitter = createEmitter();
  AppState.addEventListener.mockImplementation((type, listener) => ({
    remove: stateEmitter.subscribe(listener),
  }));
  const countUnread = jest
    .fn()
    .mockRejectedValueOnce({ code: 'unreachable' })
    .mockResolvedValueOnce(2)
    .mockResolvedValue(0);
  await startApp(PROFILE, countUnread);
  await advanceTime(1000);
  await findBadge(2);

  await emitValue(stateEmitter, 'active');
  await findBadge(0);
  await emitValue(stateEmitter, 'active');
  expect(countUnread).toHaveBeenCalledTimes(3);
});

test("lists them while a request is open, marks that request's, and keeps none for the next user", async () => {
  const countUnread = jest.fn().mockResolvedValueOnce(2).mockResolvedValue(1);
  const app = await startApp(PROFILE, countUnread);
  const { markRead, watchUnread } = app.notificationApi;
  const notifications = [createNotification('n1', 'r1'), createNotification('n2', 'r2')];

  await act(async () => router.push('/request/r1'));
  await emitValue(app.unreadEmitter, notifications);
  expect(markRead.mock.calls).toEqual([[USER.uid, [notifications[0]]]]);
  await emitValue(app.unreadEmitter, [notifications[1]]);
  await act(async () => router.back());
  await findBadge(1);

  countUnread.mockReset().mockReturnValue(new Promise(() => {}));
  await emitValue(app.userEmitter, { ...USER, uid: 'user-2' });
  await emitValue(app.profileEmitter, { ...PROFILE, id: 'user-2' });
  await findBadge(0);
  expect(countUnread.mock.calls).toEqual([['user-2']]);
  expect(watchUnread).toHaveBeenCalledTimes(1);
});

test('recounts when the list shows that another device read a notification', async () => {
  const countUnread = jest.fn().mockResolvedValueOnce(1).mockResolvedValue(0);
  const { unreadEmitter } = await startApp(PROFILE, countUnread);
  await act(async () => router.push('/request/r1'));
  await emitValue(unreadEmitter, [createNotification('n2', 'r2')]);
  await emitValue(unreadEmitter, []);
  await act(async () => router.back());
  await findBadge(0);
  expect(countUnread).toHaveBeenCalledTimes(2);
});

test('relays a notification once, and only if it arrives while the app is open', async () => {
  const withLatest = (id) => ({ ...PROFILE, latestNotification: createNotification(id) });
  const { profileEmitter, pushService } = await startApp(withLatest('n1'), async () => 1);
  await emitValue(profileEmitter, withLatest('n2'));
  await emitValue(profileEmitter, { ...withLatest('n2'), city: 'طنطا' });
  await emitValue(profileEmitter, { ...withLatest('n3'), notifyEnabled: false });
  expect(pushService.relayMessage.mock.calls).toEqual([
    [
      {
        text: 'إشعار n2',
        data: { type: 'status_changed', requestId: 'r1', recipientId: USER.uid },
      },
    ],
  ]);
});
