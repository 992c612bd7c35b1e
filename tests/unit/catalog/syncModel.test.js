import * as fc from 'fast-check';

import sampleCatalog from '../../../dev/sample-catalog/catalog.json';
import { evictCatalogCopy } from '../../../src/services/storage/catalogCache.js';
import { createMemoryStorage } from '../../support/createMemoryStorage.js';
import { flushPromises } from '../../support/flushPromises.js';
import { createServer, expectServerCatalog, startApp } from './support/syncHarness.js';

const editDocument =
  (collectionName) =>
  ({ server }, number) =>
    server.writeDocuments(
      collectionName,
      [number % 7, number % 5].map((id) => ({
        ...sampleCatalog[collectionName][0],
        id: `id-${id}`,
        active: number % 3 > 0,
      })),
    );

const interruptWrite =
  (interrupt) =>
  ({ app, entries }, number) => {
    // An incremental write has few entries and a full one 34, so small counts come up more often.
    let remainingWriteCount = number % 2 ? number % 3 : number;
    app.beforeWrite = () => (remainingWriteCount-- === 0 ? interrupt({ entries }) : undefined);
  };

const evictCopy = ({ entries }) => evictCatalogCopy(createMemoryStorage(entries));

const STEPS = {
  editProduct: editDocument('products'),
  editCategory: editDocument('categories'),
  deliverRevision: ({ app }) => app.deliverSnapshot(),
  deliverCachedSnapshot: ({ app }) => app.deliverSnapshot({ revision: 0, isFromCache: true }),
  completeFetch: ({ app }) => app.pendingFetches.shift()?.resolve(),
  failFetch: ({ app }) => app.pendingFetches.shift()?.reject(new Error('unavailable')),
  completeSync: ({ app }) => app.completeSync(),
  crashDuringWrite: interruptWrite(() => new Promise(() => {})),
  failWrite: interruptWrite(() => Promise.reject(new Error('disk full'))),
  evictCopy,
  evictDuringWrite: interruptWrite(evictCopy),
  truncateEntry({ entries }, number) {
    const key = [...entries.keys()][number];
    if (key) entries.set(key, entries.get(key).slice(0, -1));
  },
  async restartApp({ apps, app, server, entries }) {
    apps[apps.indexOf(app)] = await startApp(server, entries);
  },
};

/** Whatever revision an app claims, it holds every document that the server had written by then. */
function expectNoMissedDocument(app, server) {
  const { revision, productsById } = app.getState();
  const expected = [...server.products.values()].filter((product) => product.revision <= revision);
  expect(expected.map(({ id }) => productsById.get(id))).toEqual(expected);
}

test('two tabs of a device equal the server after any edits, interruptions, evictions and restarts', async () => {
  const stepArbitrary = fc.tuple(fc.constantFrom(...Object.keys(STEPS)), fc.nat(1), fc.nat(33));
  await fc.assert(
    fc.asyncProperty(fc.array(stepArbitrary, { maxLength: 80, size: 'max' }), async (steps) => {
      const server = createServer();
      const entries = new Map();
      const apps = [await startApp(server, entries), await startApp(server, entries)];
      for (const [stepName, appIndex, number] of steps) {
        await STEPS[stepName]({ server, entries, apps, app: apps[appIndex] }, number);
        await flushPromises();
        expectNoMissedDocument(apps[appIndex], server);
        expectNoMissedDocument(await startApp(server, entries), server);
      }
      const restartedApp = await startApp(server, entries);
      await restartedApp.completeSync();
      expectServerCatalog(restartedApp, server);
      expectServerCatalog(await startApp(server, entries), server);
    }),
    { seed: 8, numRuns: 200 },
  );
});
