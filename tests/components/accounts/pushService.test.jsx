import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

import appConfig from '../../../app.json';
import { createPushService } from '../../../src/services/createPushService';

jest.mock('expo-notifications', () => ({
  AndroidImportance: { HIGH: 6 },
  addNotificationReceivedListener: jest.fn(),
  addNotificationResponseReceivedListener: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
  getDevicePushTokenAsync: jest.fn(),
  getLastNotificationResponse: jest.fn(),
  getPermissionsAsync: jest.fn(),
  requestPermissionsAsync: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
}));

const MESSAGE = { text: 'الطلب Q-000123: مغلق', data: { requestId: 'request-1' } };
const NOTIFICATION = { request: { content: { body: MESSAGE.text, data: MESSAGE.data } } };
const pushService = createPushService();

beforeEach(() => jest.clearAllMocks());

test('registers the device token with its platform prefix', async () => {
  Notifications.getPermissionsAsync.mockResolvedValue({ granted: true });
  Notifications.getDevicePushTokenAsync.mockResolvedValue({ type: Platform.OS, data: 'abc' });
  await expect(pushService.register()).resolves.toBe(`${Platform.OS}:abc`);
});

test.each([
  ['undetermined', true],
  ['denied', false],
])(
  'with the permission %s, register neither prompts nor reads a token',
  async (expectedPermission, canAskAgain) => {
    Notifications.getPermissionsAsync.mockResolvedValue({ granted: false, canAskAgain });
    await expect(pushService.getPermission()).resolves.toBe(expectedPermission);
    await expect(pushService.register()).resolves.toBeNull();
    expect(Notifications.requestPermissionsAsync).not.toHaveBeenCalled();
    expect(Notifications.getDevicePushTokenAsync).not.toHaveBeenCalled();
  },
);

test('on Android, the channel named in app.json exists before the prompt', async () => {
  const [, { defaultChannel }] = appConfig.expo.plugins.find(
    ([name]) => name === 'expo-notifications',
  );
  let channelIds;
  Notifications.requestPermissionsAsync.mockImplementation(async () => {
    channelIds = Notifications.setNotificationChannelAsync.mock.calls.map(([id]) => id);
    return { granted: true };
  });
  await expect(pushService.requestPermission()).resolves.toBe('granted');
  expect(channelIds).toEqual(Platform.OS === 'android' ? [defaultChannel] : []);
});

test('reports a foreground push until unsubscribed', () => {
  const subscription = { remove: jest.fn() };
  const handler = jest.fn();
  Notifications.addNotificationReceivedListener.mockReturnValue(subscription);
  const unsubscribe = pushService.onReceive(handler);
  Notifications.addNotificationReceivedListener.mock.lastCall[0](NOTIFICATION);
  unsubscribe();
  expect(handler.mock.calls).toEqual([[MESSAGE]]);
  expect(subscription.remove).toHaveBeenCalled();
});

test('reports the tap that launched the app once, and later taps as they occur', () => {
  const handler = jest.fn();
  Notifications.addNotificationResponseReceivedListener.mockReturnValue({ remove() {} });
  Notifications.getLastNotificationResponse.mockReturnValue({ notification: NOTIFICATION });
  Notifications.clearLastNotificationResponse.mockImplementation(() =>
    Notifications.getLastNotificationResponse.mockReturnValue(null),
  );
  pushService.onOpen(handler)();
  pushService.onOpen(handler);
  expect(handler.mock.calls).toEqual([[MESSAGE]]);
  Notifications.addNotificationResponseReceivedListener.mock.lastCall[0]({
    notification: NOTIFICATION,
  });
  expect(handler).toHaveBeenCalledTimes(2);
});
