/**
 * `Promise.all` that rejects only once every promise has settled, with the earliest rejection.
 * A read that outlives its failed Firestore transaction starts another, whose locks nothing releases.
 */
export const awaitAll = (promises) =>
  // eslint-disable-next-line no-restricted-properties
  Promise.all(promises).finally(() => Promise.allSettled(promises));
