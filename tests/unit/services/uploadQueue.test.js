import { createUploadQueue } from '../../../src/services/createUploadQueue.js';
import { flushPromises } from '../../support/flushPromises.js';

/** Enqueues `files`. Each started upload is in `calls`, and settles when the test says so. */
function createFixture(files, concurrency) {
  const calls = [];
  const queue = createUploadQueue({
    concurrency,
    upload: (file, signal) =>
      new Promise((resolve, reject) => calls.push({ file, signal, resolve, reject })),
  });
  return { calls, queue, uploads: files.map(queue.enqueueFile) };
}

test('starts no more uploads than its concurrency, and a pending file only once', async () => {
  const { calls, queue } = createFixture(['a', 'b', 'a', 'c'], 2);
  expect(calls.map(({ file }) => file)).toEqual(['a', 'b']);
  calls[1].resolve('B');
  await flushPromises();
  expect(calls.map(({ file }) => file)).toEqual(['a', 'b', 'c']);
  expect(queue.getState().progress).toEqual({ doneCount: 1, totalCount: 3 });
});

test('a retried file keeps its position', async () => {
  const { calls, queue, uploads } = createFixture(['a', 'b'], 2);
  const error = new Error('connection lost');
  calls[0].reject(error);
  calls[1].resolve('B');
  expect(await Promise.all(uploads)).toEqual([
    { file: 'a', error },
    { file: 'b', result: 'B' },
  ]);

  const retry = queue.enqueueFile('a');
  calls[2].resolve('A');
  await retry;
  expect(queue.getState()).toEqual({
    entries: [
      { file: 'a', result: 'A' },
      { file: 'b', result: 'B' },
    ],
    progress: null,
  });
  expect(queue.insertResult(['stored', 'B'], 'a')).toEqual(['stored', 'A', 'B']);
});

test('cancelling aborts the running upload, ignores its result and starts no other', async () => {
  const { calls, queue, uploads } = createFixture(['a', 'b', 'c']);
  calls[0].resolve('A');
  await flushPromises();
  queue.cancelUploads();
  expect(await Promise.all(uploads.slice(1))).toEqual([{ file: 'b' }, { file: 'c' }]);
  calls[1].resolve('B');
  await flushPromises();
  expect(calls.map(({ signal }) => signal.aborted)).toEqual([false, true]);
  expect(queue.getState()).toEqual({ entries: [{ file: 'a', result: 'A' }], progress: null });
});

test('enqueues 5,000 files with one state change', () => {
  const queue = createUploadQueue({ upload: () => new Promise(() => {}) });
  const listener = jest.fn();
  queue.subscribe(listener);
  queue.enqueueFiles(Array.from({ length: 5000 }, (_, index) => ({ index })));
  expect(listener).toHaveBeenCalledTimes(1);
  expect(queue.getState().progress).toEqual({ doneCount: 0, totalCount: 5000 });
});
