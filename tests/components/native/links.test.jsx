/** Links that the system hands to the app, and links that the app hands to the system. */
import { act, fireEvent, screen } from 'expo-router/testing-library';
import { Linking, Platform } from 'react-native';

import { getErrorText, strings } from '../../../src/i18n';
import { advanceTime, pressControl } from '../support/interactions';
import { createConstantWatcher, renderApp } from '../support/renderApp';

describe('incoming links', () => {
  const listenerSpy = jest.spyOn(jest.requireMock('expo-linking'), 'addEventListener');

  beforeEach(() => listenerSpy.mockClear());

  test("a stone's link launches on that stone, and Back stays in the app", async () => {
    renderApp('https://marmar.test/product/galala?utm_source=whatsapp');
    await screen.findAllByText('جلالة');
    expect(screen).toHavePathname('/product/galala');
    await pressControl(strings.common.back);
    expect(await screen.findByRole('tab', { name: strings.tabs.index })).toBeOnTheScreen();
  });

  test.each([
    ['https://marmar.test/product/galala', 'جلالة'],
    ['marmar://product/galala', 'جلالة'],
    ['https://marmar.test/product/deleted', strings.product.notFoundTitle],
    ['marmar://unknown/path', strings.common.notFoundTitle],
    ['marmar://admin/requests/r1', strings.account.password],
  ])('%s shows "%s" in a running app', async (url, expectedText) => {
    renderApp('/terms');
    await advanceTime();
    await act(async () => listenerSpy.mock.calls.forEach(([, listener]) => listener({ url })));
    expect((await screen.findAllByText(expectedText))[0]).toBeOnTheScreen();
  });
});

describe('outgoing links', () => {
  const rejectUrl = (url) => Promise.reject(new Error(`Unable to open URL: ${url}`));

  test.each([
    ['call', 'is refused although a phone app exists', rejectUrl, true, Platform.OS !== 'ios'],
    ['call', 'has no app', rejectUrl, false, true],
    ['email', 'fails', rejectUrl, true, true],
    ['call', 'hangs', () => new Promise(() => {}), true, false],
  ])('a link to %s that %s', async (method, condition, openUrl, canOpen, showsError) => {
    Linking.openURL.mockClear().mockImplementation(openUrl);
    Linking.canOpenURL.mockResolvedValue(canOpen);
    const { catalogApi } = renderApp('/contact');
    const company = { phone: '01000000001', email: 'sales@marmar.test' };
    catalogApi.watchCompanySettings = createConstantWatcher(company);
    fireEvent.press(await screen.findByRole('button', { name: strings.contactMethods[method] }));
    await advanceTime();
    expect(Linking.openURL).toHaveBeenCalledTimes(1);
    expect(screen.queryByText(getErrorText('link-unsupported')) !== null).toBe(showsError);
  });
});
