import { DomainError, UNSENT_ATTACHMENT_RETENTION_MS } from '@marmar/domain';
import { act, fireEvent, screen } from 'expo-router/testing-library';

import { getErrorText } from '../../src/i18n';
import { createEmitter } from '../../src/utils/createEmitter';
import { createStore } from '../../src/utils/createStore';
import { createCartStorage } from './support/cartStorage';
import { advanceTime, pressControl } from './support/interactions';
import { createConstantWatcher, createNotificationApi, renderApp } from './support/renderApp';

const USER = { uid: 'customer', email: 'customer@marmar.test', emailVerified: true };
const PROFILE = { ...USER, id: USER.uid, name: 'اسم الحساب', phone: '01000000009', city: 'الجيزة' };

/** Renders Checkout over a server whose `uploads` and `results` the test settles. */
function renderCheckout({ storage = createCartStorage(), user = USER } = {}) {
  const account = createStore({ user });
  const results = createEmitter();
  const network = createEmitter();
  const uploads = [];
  const { attachmentFiles, submissionApi } = renderApp('/checkout', {
    storage,
    connectivity: { watchConnection: network.subscribe },
    authApi: {
      watchUser(onData) {
        onData(user);
        return account.subscribe(() => onData(account.getState().user));
      },
    },
    profileApi: { watchProfile: createConstantWatcher(PROFILE) },
    notificationApi: createNotificationApi(),
    submissionApi: {
      createRequestId: () => String(Math.random()),
      createRequest: jest.fn(async () => {}),
      watchResult: (id, onData) => results.subscribe(onData),
    },
    attachmentFiles: { pickAssets: jest.fn(), readAsset: async () => 'base64' },
    attachmentApi: {
      uploadAttachment: (data, options) =>
        new Promise((resolve, reject) => uploads.push({ data, ...options, resolve, reject })),
    },
  });
  return {
    storage,
    uploads,
    createRequest: submissionApi.createRequest,
    setUser: (nextUser) => act(async () => account.setState({ user: nextUser })),
    setNetwork: (hasNetwork) => act(async () => network.emit(hasNetwork)),
    sendResult: (result) => act(async () => results.emit(result)),
    async pickFiles(fileNames, replaceButtonName) {
      if (!replaceButtonName) await pressControl('أرفق مخططات أو صورًا');
      attachmentFiles.pickAssets.mockResolvedValueOnce(fileNames.map((fileName) => ({ fileName })));
      await pressControl(replaceButtonName ?? 'أرفق ملفًا');
    },
  };
}

const completeUpload = ({ data, resolve }) =>
  act(async () => resolve({ attachmentId: data.fileName }));
const failUpload = ({ reject }, code) => act(async () => reject(new DomainError(code, code)));
const getSendButton = () => screen.getByRole('button', { name: 'إرسال الطلب' });

async function sendRequest({ createRequest }) {
  await pressControl('إرسال الطلب');
  await advanceTime();
  return createRequest.mock.lastCall[1].attachmentIds;
}

test('Send waits until each file is uploaded or cancelled, and a retry repeats the call', async () => {
  const app = renderCheckout();
  await app.pickFiles(['a', 'b']);
  await act(async () => app.uploads[0].onProgress(0.4));
  expect(screen.getAllByLabelText('جارٍ الرفع')[0]).toHaveAccessibilityValue({ now: 40 });
  expect(getSendButton()).toBeDisabled();

  await pressControl('إلغاء رفع b');
  expect(app.uploads[1].abortSignal.aborted).toBe(true);
  await failUpload(app.uploads[0], 'unreachable');
  expect(getSendButton()).toBeDisabled();

  // `pressControl` would await the upload itself.
  fireEvent.press(screen.getByRole('button', { name: 'إعادة المحاولة' }));
  await advanceTime();
  expect(app.uploads[2].data).toEqual(app.uploads[0].data);
  await completeUpload(app.uploads[2]);
  expect(await sendRequest(app)).toEqual(['a']);
});

test('reconnecting retries the upload that the network cut, and not a refused one', async () => {
  const app = renderCheckout();
  await app.pickFiles(['a', 'b']);
  await app.setNetwork(false);
  await failUpload(app.uploads[0], 'unreachable');
  await failUpload(app.uploads[1], 'attachment-too-large');

  await app.setNetwork(true);

  expect(app.uploads.slice(2).map(({ data }) => data)).toEqual([app.uploads[0].data]);
});

test('refuses a selection over the count limit', async () => {
  const app = renderCheckout();
  await app.pickFiles([...'abcdef']);
  expect(screen.getByText(getErrorText('attachment-count'))).toBeOnTheScreen();
  expect(app.uploads).toEqual([]);
});

test('a restart keeps an uploaded file until it expires, and reports an interrupted one', async () => {
  const { storage, uploads, pickFiles } = renderCheckout();
  await pickFiles(['a', 'b']);
  await completeUpload(uploads[0]);
  screen.unmount();

  renderCheckout({ storage });
  expect(await screen.findByText(getErrorText('attachment-interrupted'))).toBeOnTheScreen();
  expect(screen.getByText('تم الرفع')).toBeOnTheScreen();
  expect(getSendButton()).toBeDisabled();

  screen.unmount();
  renderCheckout({ storage });
  jest.setSystemTime(Date.now() + 2 * UNSENT_ATTACHMENT_RETENTION_MS);
  expect(await screen.findByText(getErrorText('attachment-expired'))).toBeOnTheScreen();
});

test('a refusal marks only the expired file, which a new selection replaces', async () => {
  const app = renderCheckout();
  await app.pickFiles(['a', 'b']);
  for (const upload of app.uploads) await completeUpload(upload);
  await sendRequest(app);
  await app.sendResult({ errorCode: 'attachment-expired', expiredAttachmentIds: ['a'] });
  expect(getSendButton()).toBeDisabled();

  await app.pickFiles(['c'], 'اختره من جديد');
  await completeUpload(app.uploads[2]);
  expect(await sendRequest(app)).toEqual(['b', 'c']);
});

test('a refused file is replaced by another file, not by the same one', async () => {
  const app = renderCheckout();
  await app.pickFiles(['a']);
  await failUpload(app.uploads[0], 'attachment-too-large');
  await app.pickFiles(['b'], 'اختر ملفًا آخر');
  await completeUpload(app.uploads[1]);
  expect(await sendRequest(app)).toEqual(['b']);
});

test("signing in uploads the file that the guests' quota refused", async () => {
  const app = renderCheckout({ user: null });
  await app.pickFiles(['a']);
  await failUpload(app.uploads[0], 'guest-upload-limit');
  expect(screen.getAllByRole('button', { name: 'تسجيل الدخول' })).toHaveLength(2);

  await app.setUser(USER);
  await completeUpload(app.uploads[1]);
  expect(await sendRequest(app)).toEqual(['a']);
});

test.each(['uploading', 'being sent'])(
  'sign-out leaves no file or name of a request that is %s',
  async (phase) => {
    const app = renderCheckout();
    await app.pickFiles(['villa.pdf']);
    if (phase === 'being sent') {
      await act(async () => app.uploads[0].resolve({ attachmentId: 'id' }));
      await sendRequest(app);
    }
    await app.setUser(null);
    await app.sendResult({ errorCode: 'rate-limited' });

    expect(app.uploads[0].abortSignal.aborted).toBe(phase === 'uploading');
    expect(getSendButton()).toBeEnabled();
    expect(screen.queryByText(/villa/)).toBeNull();
    expect(await app.storage.getItem('marmar.quoteCart')).not.toContain('villa');
  },
);
