/** The real PushService and screens over a stand-in of expo-notifications. */
import { DEFAULT_PRICING_SETTINGS, DomainError } from '@marmar/domain';
import * as Notifications from 'expo-notifications';
import { act, screen, within } from 'expo-router/testing-library';
import { Linking, Platform } from 'react-native';

import { getErrorText, strings } from '../../../src/i18n';
import { createPushService } from '../../../src/services/createPushService';
import { advanceTime, pressControl } from '../support/interactions';
import { createConstantWatcher, createStaffServices, renderApp } from '../support/renderApp';

jest.mock('expo-notifications', () => ({
  AndroidImportance: {},
  addNotificationReceivedListener: jest.fn(() => ({ remove() {} })),
  addNotificationResponseReceivedListener: () => ({ remove() {} }),
  clearLastNotificationResponse() {},
  getDevicePushTokenAsync: jest.fn(),
  getLastNotificationResponse: jest.fn(),
  getPermissionsAsync: jest.fn(),
  requestPermissionsAsync: jest.fn(),
  setNotificationChannelAsync() {},
}));

const TEXT = 'نص الإشعار';
const NOTIFICATION = {
  request: { content: { body: TEXT, data: { type: 'test', recipientId: 'staff' } } },
};

async function renderChecklist(initialUrl = '/admin/setup') {
  const staffServices = createStaffServices('admin');
  const services = renderApp(initialUrl, {
    ...staffServices,
    pushService: createPushService(),
    profileApi: { ...staffServices.profileApi, addPushToken: jest.fn(async () => {}) },
    inboxEntryApi: { ...staffServices.inboxEntryApi, fetchEntries: async () => [{ id: 'r1' }] },
    priceApi: { watchPricingSettings: createConstantWatcher(DEFAULT_PRICING_SETTINGS) },
    adminApi: {
      watchStaffProfiles: createConstantWatcher([{ id: 'staff' }]),
      sendTestNotification: jest.fn(),
    },
  });
  await screen.findByRole('button', { name: strings.testNotification.send });
  await advanceTime();
  return services;
}

beforeEach(() => {
  Notifications.getPermissionsAsync.mockResolvedValue({ granted: true });
  Notifications.getDevicePushTokenAsync.mockResolvedValue({ type: Platform.OS, data: 'abc' });
});

test('a refused permission stores no token and leads to the system settings', async () => {
  Notifications.getPermissionsAsync.mockResolvedValue({ granted: false, canAskAgain: true });
  Notifications.requestPermissionsAsync.mockResolvedValue({ granted: false, canAskAgain: false });
  const { profileApi } = await renderChecklist();
  await pressControl(strings.notifications.openSettings);
  expect(Linking.openSettings).toHaveBeenCalled();
  expect(profileApi.addPushToken).not.toHaveBeenCalled();
});

test('a token call that fails and then hangs is stored once it answers', async () => {
  let resolveToken;
  Notifications.getDevicePushTokenAsync
    .mockRejectedValueOnce(new Error('SERVICE_NOT_AVAILABLE'))
    .mockReturnValueOnce(new Promise((resolve) => (resolveToken = resolve)));
  const { profileApi } = await renderChecklist();
  await advanceTime(5000);
  expect(profileApi.addPushToken).not.toHaveBeenCalled();
  await act(async () => resolveToken({ type: Platform.OS, data: 'late' }));
  expect(profileApi.addPushToken.mock.calls).toEqual([[expect.anything(), `${Platform.OS}:late`]]);
});

test('a tapped push opens its screen at launch, and a foreground push is shown', async () => {
  Notifications.getLastNotificationResponse.mockReturnValueOnce({ notification: NOTIFICATION });
  await renderChecklist('/');
  expect(screen).toHavePathname('/admin/setup');
  const [receivePush] = Notifications.addNotificationReceivedListener.mock.lastCall;
  await act(async () => receivePush(NOTIFICATION));
  expect(screen.getByText(TEXT)).toBeOnTheScreen();
});

test('the checklist marks finished steps, and shows only the latest test outcome', async () => {
  const { adminApi } = await renderChecklist();
  const isDone = (name) => within(screen.getByRole('button', { name })).queryByText('تم') !== null;
  const { services, team, request } = strings.launchSteps;
  expect([services, team, request].map(isDone)).toEqual([false, false, true]);

  const failure = { code: 'push-provider-failed', platform: 'ios', reason: 'InvalidProviderToken' };
  adminApi.sendTestNotification
    .mockResolvedValueOnce({ acceptedCount: 1, failures: [failure, failure] })
    .mockRejectedValueOnce(new DomainError('push-device-missing', 'pushTokens is empty'));
  await pressControl(strings.testNotification.send);
  expect(screen.getByText(strings.testNotification.accepted(1))).toBeOnTheScreen();
  expect(screen.getByText(/^آيفون: .*InvalidProviderToken/)).toBeOnTheScreen();

  await pressControl(strings.testNotification.send);
  expect(screen.getByText(getErrorText('push-device-missing'))).toBeOnTheScreen();
  expect(screen.queryByText(strings.testNotification.accepted(1))).toBeNull();
});
