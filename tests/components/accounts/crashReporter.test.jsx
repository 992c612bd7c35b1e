/** Runs the real Sentry SDK and reads the envelope that its transport posts. */
import * as Sentry from '@sentry/react-native';

import { createCrashReporter } from '../../../src/services/crashReporting/createCrashReporter';

// The real module. Loading and `init` start cleanup intervals that would keep Jest from exiting.
jest.mock('@sentry/react-native', () => {
  jest.spyOn(global, 'setInterval').mockImplementation(() => 0);
  return jest.requireActual('@sentry/react-native');
});

const { createCrashReporter: createWebCrashReporter } = jest.requireActual(
  '../../../src/services/crashReporting/createCrashReporter.web',
);

const DSN = 'https://key@sentry.marmar.test/1';
const PERSONAL_VALUES = ['عميل تجريبي', 'Test Customer', '+20 100 000 0001', 'user@marmar.test'];
const DETAILS = PERSONAL_VALUES.join(' ');

// Sentry keeps the first `fetch` that it finds, so every test shares one mock.
global.fetch = jest.fn();

beforeEach(() => {
  fetch.mockReset().mockResolvedValue({ status: 200, headers: new Map() });
});
afterEach(() => Sentry.close());

async function readEnvelopes() {
  await Sentry.flush();
  return fetch.mock.calls.filter(([url]) => url.includes('/envelope/')).map(([, { body }]) => body);
}

const parseEvent = (envelope) => JSON.parse(envelope.split('\n')[2]);

test('a captured event keeps its type, code and stack, and no personal details', async () => {
  const { captureError } = createCrashReporter(DSN);
  Sentry.addBreadcrumb({ category: 'console', message: DETAILS });
  Sentry.addBreadcrumb({ category: 'touch', data: { label: DETAILS } });
  Sentry.setUser({ email: 'user@marmar.test' });
  Sentry.setContext('device', { name: DETAILS, model: 'Pixel' });
  Sentry.setExtra('form', DETAILS);
  captureError(
    Object.assign(new Error(`save failed for\n${DETAILS}`, { cause: new Error(DETAILS) }), {
      code: 'stale-revision',
    }),
  );

  const [envelope] = await readEnvelopes();
  expect(PERSONAL_VALUES.filter((value) => envelope.includes(value))).toEqual([]);
  const event = parseEvent(envelope);
  expect(event).toMatchObject({
    tags: { error_code: 'stale-revision' },
    contexts: { device: { model: 'Pixel' } },
  });
  expect(event.exception.values[0].type).toBe('Error');
  expect(event.exception.values[0].stacktrace.frames).toContainEqual(
    expect.objectContaining({ lineno: expect.any(Number) }),
  );
});

test("an engine's message keeps the property name and loses the value", async () => {
  createCrashReporter(DSN).captureError(
    new TypeError(`Cannot create property 'city' on string '${DETAILS}'`),
  );
  const [envelope] = await readEnvelopes();
  expect(parseEvent(envelope).exception.values[0].value).toBe(
    "Cannot create property 'city' on string [redacted]",
  );
});

test('an unreachable Sentry does not throw', async () => {
  fetch.mockRejectedValue(new TypeError('Network request failed'));
  createCrashReporter(DSN).captureError(new Error('render failed'));
  await expect(readEnvelopes()).resolves.toHaveLength(1);
});

test('nothing is sent without a DSN', async () => {
  createCrashReporter(undefined).captureError(new Error('render failed'));
  createWebCrashReporter(undefined).captureError(new Error('render failed'));
  await expect(readEnvelopes()).resolves.toEqual([]);
});

test('a browser sends the errors that occurred before Sentry had loaded', async () => {
  const listeners = new Map();
  window.addEventListener = (type, listener) => listeners.set(type, listener);
  window.removeEventListener = (type) => listeners.delete(type);
  const crashReporter = createWebCrashReporter(DSN);
  listeners.get('error')({ error: new RangeError('uncaught') });
  listeners.get('unhandledrejection')({ reason: new SyntaxError('unhandled') });
  await crashReporter.loadClient();

  const errorTypes = (await readEnvelopes()).map(
    (envelope) => parseEvent(envelope).exception.values[0].type,
  );
  expect(errorTypes).toEqual(['RangeError', 'SyntaxError']);
  expect(listeners.size).toBe(0);
});
