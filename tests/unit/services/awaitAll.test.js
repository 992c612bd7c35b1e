import { awaitAll } from '../../../functions/src/awaitAll.js';
import { flushPromises } from '../../support/flushPromises.js';

test('resolves to the values in order', async () => {
  await expect(awaitAll([Promise.resolve(1), 2])).resolves.toEqual([1, 2]);
});

// The SDK decides by the earliest error whether to retry; later ones only report the closed transaction.
test('rejects with the earliest error, once every promise has settled', async () => {
  let rejectPendingPromise;
  const pendingPromise = new Promise((resolve, reject) => (rejectPendingPromise = reject));
  const handleError = jest.fn();

  awaitAll([pendingPromise, Promise.reject(new Error('earliest'))]).catch(handleError);
  await flushPromises();
  expect(handleError).not.toHaveBeenCalled();

  rejectPendingPromise(new Error('later'));
  await flushPromises();
  expect(handleError.mock.calls).toEqual([[new Error('earliest')]]);
});
