import { createOfferDraft } from '@marmar/domain';

import { createRequestSession } from '../../src/services/createRequestSession.js';
import { createPersistedStore } from '../../src/services/storage/createPersistedStore.js';
import { storedFormats } from '../../src/services/storage/storedFormats.js';
import { createMemoryStorage } from './createMemoryStorage.js';

/** The draft of `request` with every line priced at 100. */
export const buildDefaultDraft = (request) =>
  createOfferDraft({ requestedLines: request.items, getUnitPrice: () => 100, now: Date.now() });

export const updateDraftLine = (draft, lineId, changes) => ({
  ...draft,
  lines: draft.lines.map((line) => (line.id === lineId ? { ...line, ...changes } : line)),
});

export const addDraftService = (draft, fields) => ({
  ...draft,
  lines: [
    ...draft.lines,
    { id: 'delivery', kind: 'service', label: 'نقل', quantity: '1', ...fields },
  ],
});

/** Returns a session that still awaits its staff document, and the store of its unsaved edits. */
export async function createTestSession(request, { storage = createMemoryStorage(), ...options }) {
  const editStore = createPersistedStore({
    storage,
    name: 'requestEdits',
    initialValue: {},
    onError(error) {
      throw error;
    },
  });
  await editStore.load(storedFormats.requestEdits);
  const session = createRequestSession({
    requestId: request.id,
    storageKey: `u1/${request.id}`,
    editStore,
    ...options,
  });
  session.receiveRequest(request);
  session.receiveDefaultDraft(buildDefaultDraft(request));
  return { session, editStore };
}
