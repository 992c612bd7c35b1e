import { NETWORK_TIMEOUT_MS } from '@marmar/domain/runWithTimeout';
import * as fc from 'fast-check';

import { createPagedSubscription } from '../../../src/utils/createPagedSubscription.js';

/** A descending collection whose listeners report only when the test delivers their snapshots. */
function createFixture(itemCount, pageSize) {
  const sequenceNumbers = new Set(Array.from({ length: itemCount }, (_, index) => index + 1));
  const listeners = new Set();
  const getServerNumbers = () => [...sequenceNumbers].sort((first, second) => second - first);
  let readCount = 0;

  function deliverSnapshot(listener) {
    const { afterCursor = Infinity, endCursor = 0, maxCount } = listener.range;
    const numbers = getServerNumbers()
      .filter((number) => number < afterCursor && number >= endCursor)
      .slice(0, maxCount);
    readCount += numbers.filter((number) => !listener.numbers?.includes(number)).length;
    listener.numbers = numbers;
    listener.onData(numbers.map((sequenceNumber) => ({ sequenceNumber })));
  }

  const subscription = createPagedSubscription((range, onData, onError) => {
    const listener = { range, onData, onError };
    listeners.add(listener);
    return () => listeners.delete(listener);
  }, pageSize);
  const deliverAll = () => listeners.forEach(deliverSnapshot);
  subscription.start();
  deliverAll();
  return {
    ...subscription,
    sequenceNumbers,
    listeners,
    deliverSnapshot,
    deliverAll,
    getServerNumbers,
    getState: subscription.store.getState,
    getListedNumbers: () => subscription.store.getState().items.map((item) => item.sequenceNumber),
    getReadCount: () => readCount,
  };
}

function loadAllPages(fixture) {
  while (fixture.getState().hasMore) {
    fixture.loadMore();
    fixture.deliverAll();
  }
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test.each([
  [0, false],
  [3, false],
  [4, true],
])('reports hasMore for %i items and a page of 3 as %s', (itemCount, hasMore) => {
  const fixture = createFixture(itemCount, 3);
  expect(fixture.getState().hasMore).toBe(hasMore);
  expect(fixture.getListedNumbers()).toHaveLength(Math.min(itemCount, 3));
});

test('reads one page and one item more, whatever the size of the collection', () => {
  expect(createFixture(500, 20).getReadCount()).toBe(21);
  expect(createFixture(50_000, 20).getReadCount()).toBe(21);
});

test.each([100, 1000])('reads about twice %i items to list them all', (itemCount) => {
  const fixture = createFixture(itemCount, 20);
  loadAllPages(fixture);
  expect(fixture.getListedNumbers()).toHaveLength(itemCount);
  expect(fixture.getReadCount()).toBeLessThanOrEqual(2.05 * itemCount);
});

test('keeps the items and ignores loadMore while a page is loading', () => {
  const fixture = createFixture(9, 2);
  fixture.loadMore();
  fixture.loadMore();
  expect(fixture.getState().isLoadingMore).toBe(true);
  expect(fixture.getListedNumbers()).toEqual([9, 8]);
  fixture.deliverAll();
  expect(fixture.getListedNumbers()).toEqual([9, 8, 7, 6]);
});

test('keeps the items during a refresh, which ends at the timeout without a reply', () => {
  const fixture = createFixture(4, 2);
  loadAllPages(fixture);
  fixture.refresh();
  expect(fixture.getState().isRefreshing).toBe(true);
  jest.advanceTimersByTime(NETWORK_TIMEOUT_MS);
  expect(fixture.getState().isRefreshing).toBe(false);
  expect(fixture.getListedNumbers()).toEqual([4, 3, 2, 1]);
  fixture.deliverAll();
  expect(fixture.getListedNumbers()).toEqual([4, 3]);
});

test('drops the items and every listener on an error, and recovers on restart', () => {
  const fixture = createFixture(4, 2);
  loadAllPages(fixture);
  const error = new Error('permission-denied');
  [...fixture.listeners][0].onError(error);
  expect(fixture.getState()).toMatchObject({ error, items: undefined, hasMore: false });
  expect(fixture.listeners.size).toBe(0);
  fixture.start();
  fixture.deliverAll();
  expect(fixture.getState().error).toBeNull();
  expect(fixture.getListedNumbers()).toEqual([4, 3]);
});

test('has no gap or duplicate after any interleaving of edits, loads and snapshots', () => {
  const operations = {
    insert: (fixture, number) => fixture.sequenceNumbers.add(number),
    remove: (fixture, number) => fixture.sequenceNumbers.delete(number),
    loadMore: (fixture) => fixture.loadMore(),
    refresh: (fixture) => fixture.refresh(),
    deliver: ({ deliverSnapshot, listeners }, number) =>
      deliverSnapshot([...listeners][number % listeners.size]),
  };
  const stepArbitrary = fc.tuple(
    fc.constantFrom(...Object.keys(operations)),
    fc.integer({ min: 1, max: 16 }),
  );
  fc.assert(
    fc.property(fc.array(stepArbitrary, { minLength: 20, maxLength: 60 }), (steps) => {
      const fixture = createFixture(10, 2);
      for (const [name, number] of steps) {
        operations[name](fixture, number);
        expect(fixture.getListedNumbers()).toEqual([...new Set(fixture.getListedNumbers())]);
      }
      fixture.deliverAll();
      loadAllPages(fixture);
      expect(fixture.getListedNumbers()).toEqual(fixture.getServerNumbers());
      fixture.stop();
      expect(fixture.listeners.size).toBe(0);
    }),
    { seed: 4, numRuns: 300 },
  );
});
