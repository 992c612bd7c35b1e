import { createPushService } from '../../../src/services/createPushService.web.js';

const MESSAGE = { text: 'الطلب Q-000123: طلب جديد', data: { requestId: 'request-1' } };

function createBrowserService({ permission, hasFocus }) {
  const notification = { close: jest.fn() };
  const Notification =
    permission &&
    Object.assign(
      jest.fn(() => notification),
      { permission },
    );
  global.window = { Notification, focus: jest.fn() };
  global.document = { hasFocus: () => hasFocus };
  const pushService = createPushService();
  const handlers = { onReceive: jest.fn(), onOpen: jest.fn() };
  pushService.onReceive(handlers.onReceive);
  pushService.onOpen(handlers.onOpen);
  return { pushService, notification, ...handlers };
}

test('a background tab shows a system notification, whose click opens the message', () => {
  const { pushService, notification, onReceive, onOpen } = createBrowserService({
    permission: 'granted',
    hasFocus: false,
  });
  pushService.relayMessage(MESSAGE);
  expect(window.Notification).toHaveBeenCalledWith(
    'مرمر',
    expect.objectContaining({ body: MESSAGE.text }),
  );
  notification.onclick();
  expect(onOpen.mock.calls).toEqual([[MESSAGE]]);
  expect(onReceive).not.toHaveBeenCalled();
});

test.each([
  ['granted', { permission: 'granted', hasFocus: true }],
  ['undetermined', { permission: 'default', hasFocus: false }],
  ['unsupported', { hasFocus: false }],
])(
  'reports the permission as %s and delivers in the app for %j',
  async (expectedPermission, browser) => {
    const { pushService, onReceive } = createBrowserService(browser);
    pushService.relayMessage(MESSAGE);
    expect(onReceive.mock.calls).toEqual([[MESSAGE]]);
    await expect(pushService.getPermission()).resolves.toBe(expectedPermission);
  },
);
