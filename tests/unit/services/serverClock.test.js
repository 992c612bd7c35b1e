import { createServerClock } from '../../../src/services/createServerClock.js';

const SERVER_MS = Date.parse('2027-01-08T10:00Z');
const DAY_MS = 86_400_000;

beforeEach(() => jest.useFakeTimers({ now: SERVER_MS + 365 * DAY_MS }));
afterEach(() => jest.useRealTimers());

test("follows the server's time after one fetch, and stops with its last listener", async () => {
  const fetchServerTime = jest.fn(async () => SERVER_MS);
  const clock = createServerClock(fetchServerTime);
  const unsubscribeFunctions = [clock.subscribe(() => {}), clock.subscribe(() => {})];
  expect(clock.getNow()).toBeNull();
  await jest.advanceTimersByTimeAsync(90_000);
  expect(clock.getNow()).toBe(SERVER_MS + 90_000);
  expect(fetchServerTime).toHaveBeenCalledTimes(1);
  unsubscribeFunctions.forEach((unsubscribe) => unsubscribe());
  expect(jest.getTimerCount()).toBe(0);
});

test("fetches again after the device's date jumps, and ignores the jump while offline", async () => {
  const clock = createServerClock(
    jest
      .fn()
      .mockRejectedValueOnce(new Error('unreachable'))
      .mockResolvedValueOnce(SERVER_MS)
      .mockRejectedValueOnce(new Error('unreachable'))
      .mockResolvedValueOnce(SERVER_MS + DAY_MS),
  );
  await expect(clock.fetchNow()).rejects.toThrow('unreachable');
  expect(await clock.fetchNow()).toBe(SERVER_MS);
  jest.setSystemTime(Date.now() + DAY_MS);
  expect(await clock.fetchNow()).toBe(SERVER_MS);
  expect(await clock.fetchNow()).toBe(SERVER_MS + DAY_MS);
});
