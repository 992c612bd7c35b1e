import { createNumberingQueue } from '../../../functions/src/submissions/createNumberingQueue.js';

const buildGuestData = (index, attachmentIds) => ({
  userId: null,
  guest: { phone: `0100000${1000 + index}` },
  attachmentIds,
});

test('takes 10 waiting requests at a time, and an account before any guest', async () => {
  const numberBatch = jest.fn(async () => {});
  const enqueueRequest = createNumberingQueue(numberBatch);
  await Promise.all([
    ...Array.from({ length: 12 }, (_, index) => enqueueRequest(index, buildGuestData(index))),
    enqueueRequest('account', { userId: 'user' }),
  ]);
  expect(numberBatch.mock.calls.flat()).toEqual([
    [0],
    ['account', 1, 2, 3, 4, 5, 6, 7, 8, 9],
    [10, 11],
  ]);
});

test('separates requests that share an attachment, and continues after a failed batch', async () => {
  const numberBatch = jest.fn(async () => {}).mockRejectedValueOnce(new Error('injected failure'));
  const enqueueRequest = createNumberingQueue(numberBatch);
  const results = await Promise.allSettled(
    [[], ['file'], ['file'], []].map((ids, index) =>
      enqueueRequest(index, buildGuestData(index, ids)),
    ),
  );
  expect(numberBatch.mock.calls.flat()).toEqual([[0], [1, 3], [2]]);
  expect(results.map(({ status }) => status)).toEqual(['rejected', ...Array(3).fill('fulfilled')]);
});
