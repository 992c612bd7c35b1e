/** The real picker and PDF services and their screens, over stand-ins of the native modules. */
import { getDocumentAsync } from 'expo-document-picker';
import * as ImagePicker from 'expo-image-picker';
import { printToFileAsync } from 'expo-print';
import { fireEvent, screen } from 'expo-router/testing-library';
import { shareAsync } from 'expo-sharing';

import { getErrorText, strings } from '../../../src/i18n';
import { attachmentFiles } from '../../../src/services/attachments/attachmentFiles';
import { exportPdf } from '../../../src/services/documents/exportPdf';
import { buildOffer } from '../../support/offers';
import { createCartStorage } from '../support/cartStorage';
import { advanceTime, pressControl } from '../support/interactions';
import { createConstantWatcher, createStaffServices, renderApp } from '../support/renderApp';

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-image-picker', () => ({
  launchCameraAsync: jest.fn(),
  launchImageLibraryAsync: jest.fn(),
  requestCameraPermissionsAsync: jest.fn(async () => ({ granted: true })),
}));
jest.mock('expo-intent-launcher', () => ({}));
jest.mock('expo-print', () => ({
  printToFileAsync: jest.fn(async () => ({ uri: 'file:///print.pdf' })),
}));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.mock('expo-file-system', () => ({
  Paths: { cache: 'file:///cache' },
  File: jest.fn((...segments) => ({
    uri: segments.join('/'),
    base64: async () => 'AAAA',
    create() {},
    move: async () => {},
  })),
}));

const createPendingPromise = () => new Promise(() => {});

/** Unlike `pressControl`, it does not await the press handler. */
async function startAction(name) {
  fireEvent.press(await screen.findByRole('button', { name }));
  await advanceTime();
}

beforeEach(() => jest.clearAllMocks());

describe('pickers', () => {
  const { sourceActions } = strings.attachments;
  const renderCheckout = () =>
    renderApp('/checkout', {
      storage: createCartStorage(),
      attachmentFiles,
      attachmentApi: { uploadAttachment: jest.fn(async () => ({ attachmentId: 'a1' })) },
    });

  test.each([
    ['documents', getDocumentAsync, { name: 'plan.png' }],
    ['library', ImagePicker.launchImageLibraryAsync, { fileName: 'plan.png' }],
    ['camera', ImagePicker.launchCameraAsync, {}],
  ])('%s: uploads after a hang, a failure and a cancellation', async (source, picker, fields) => {
    const { attachmentApi } = renderCheckout();
    picker
      .mockImplementationOnce(createPendingPromise)
      .mockRejectedValueOnce(new Error('No Activity found to handle Intent'))
      .mockResolvedValueOnce({ canceled: true, assets: null })
      .mockResolvedValueOnce({ canceled: false, assets: [{ uri: 'file:///plan', ...fields }] });

    await pressControl(strings.attachments.attach);
    await startAction(sourceActions[source]);
    expect(screen.getByRole('button', { name: 'إرسال الطلب' })).toBeEnabled();
    await startAction(sourceActions[source]);
    const errorText = getErrorText(source === 'library' ? 'photo-selection-failed' : new Error());
    expect(screen.getByText(errorText)).toBeOnTheScreen();
    await startAction(sourceActions[source]);
    expect(screen.queryByText(errorText)).toBeNull();
    await startAction(sourceActions[source]);
    expect(attachmentApi.uploadAttachment.mock.calls).toMatchObject([[{ base64: 'AAAA' }, {}]]);
  });

  test('a refused camera permission says what to do', async () => {
    renderCheckout();
    ImagePicker.requestCameraPermissionsAsync.mockResolvedValueOnce({ granted: false });
    await pressControl(strings.attachments.attach);
    await pressControl(sourceActions.camera);
    expect(screen.getByText(getErrorText('camera-denied'))).toBeOnTheScreen();
    expect(ImagePicker.launchCameraAsync).not.toHaveBeenCalled();
  });
});

test.each([
  ['rendering fails', () => printToFileAsync.mockRejectedValueOnce(new Error('no space left'))],
  ['rendering hangs', () => printToFileAsync.mockImplementationOnce(createPendingPromise)],
  ['the share sheet refuses', () => shareAsync.mockRejectedValueOnce(new Error('in progress'))],
])('when %s, the PDF button says so and works again', async (condition, injectFault) => {
  const request = {
    id: 'r1',
    number: 'Q-000001',
    userId: 'staff',
    status: 'offer_sent',
    statusHistory: [{ status: 'offer_sent', at: 0 }],
    items: [],
    offer: buildOffer({ company: {} }),
  };
  renderApp('/request/r1', {
    ...createStaffServices('customer'),
    exportPdf,
    requestApi: { watchRequest: createConstantWatcher(request) },
  });
  injectFault();
  await startAction('ملف PDF');
  const waitOptions = { timeout: 61_000, interval: 2000 };
  expect(
    await screen.findByText(getErrorText('document-failed'), {}, waitOptions),
  ).toBeOnTheScreen();

  shareAsync.mockClear();
  await pressControl('ملف PDF');
  expect(printToFileAsync.mock.lastCall[0].textZoom).toBe(100);
  expect(shareAsync.mock.calls).toMatchObject([
    [expect.stringMatching(/Q-000001.*\.pdf$/), { mimeType: 'application/pdf' }],
  ]);
});
