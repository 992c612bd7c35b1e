/** An in-memory catalog server, and apps whose fetches and storage writes a test controls. */
import { randomUUID } from 'node:crypto';

import { advanceCounter } from '@marmar/domain/catalog/catalogSync';

import { createCatalogStore } from '../../../../src/services/createCatalogStore.js';
import { createMemoryStorage } from '../../../support/createMemoryStorage.js';
import { flushPromises } from '../../../support/flushPromises.js';

export function createServer() {
  const server = { revision: 0, products: new Map(), categories: new Map() };
  server.writeDocuments = (collectionName, documents) => {
    Object.assign(server, advanceCounter(server, randomUUID()));
    for (const document of documents) {
      server[collectionName].set(document.id, { ...document, revision: server.revision });
    }
  };
  return server;
}

/** Starts an app over the device's `entries`. `beforeWrite(key, text)` may throw or never settle. */
export async function startApp(server, entries, fetchCatalog = async () => null) {
  const app = { pendingFetches: [], fetchedCount: 0, beforeWrite: () => {} };
  const storage = {
    ...createMemoryStorage(entries),
    async setItem(key, text) {
      await app.beforeWrite(key, text);
      entries.set(key, text);
    },
  };
  const store = createCatalogStore({ storage, fetchCatalog });
  app.getState = store.getState;

  async function fetchCollection(collectionName, afterRevision) {
    await new Promise((resolve, reject) => app.pendingFetches.push({ resolve, reject }));
    const documents = [...server[collectionName].values()].filter(
      ({ revision }) => revision > afterRevision,
    );
    app.fetchedCount += documents.length;
    return documents;
  }

  store.startSync({
    watchRevision(listener) {
      app.deliverSnapshot = (snapshot) =>
        listener({
          revision: server.revision,
          revisionIds: server.revisionIds,
          isFromCache: false,
          ...snapshot,
        });
    },
    fetchChanges: async (afterRevision) => ({
      products: await fetchCollection('products', afterRevision),
      categories: await fetchCollection('categories', afterRevision),
    }),
  });

  app.completeSync = async () => {
    app.deliverSnapshot();
    do {
      app.pendingFetches.shift()?.resolve();
      await flushPromises();
    } while (app.pendingFetches.length > 0);
  };
  await store.loadCache();
  return app;
}

export function expectServerCatalog(app, { revision, products, categories }) {
  const state = app.getState();
  expect([state.revision, state.productsById, state.categoriesById]).toEqual([
    revision,
    products,
    categories,
  ]);
  const listIds = (documents) => documents.map(({ id }) => id).sort();
  expect(listIds(state.products)).toEqual(
    listIds([...products.values()].filter(({ active }) => active)),
  );
}
