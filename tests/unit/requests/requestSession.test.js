import {
  createOfferDraft,
  DomainError,
  saveInternalNoteSchema,
  saveOfferDraftSchema,
} from '@marmar/domain';

import { createRequestSession } from '../../../src/services/createRequestSession.js';
import { createPersistedStore } from '../../../src/services/storage/createPersistedStore.js';
import { storedFormats } from '../../../src/services/storage/storedFormats.js';
import { createMemoryStorage } from '../../support/createMemoryStorage.js';

const buildDraft = (total) => createOfferDraft({ requestedLines: [], offer: { total }, now: 0 });
const runAutosave = () => jest.runAllTimersAsync();

/** The callables' revision checks, in memory. A test delivers the listener's documents itself. */
function createServer() {
  const server = {
    internal: { revision: 0 },
    request: { number: 'Q-000001', guest: {}, status: 'submitted', revision: 1 },
  };
  function writeDocument(name, { requestId, expectedRevision, ...changes }) {
    const { revision } = server[name];
    if (expectedRevision !== revision)
      throw new DomainError(
        'stale-revision',
        `expectedRevision must be ${revision}, got ${expectedRevision}`,
      );
    server[name] = { ...server[name], ...changes, revision: revision + 1 };
    return revision + 1;
  }
  const createSave = (schema) =>
    jest.fn(async (data) => ({ internalRevision: writeDocument('internal', schema.parse(data)) }));
  const changeRequest = async (data) => ({ revision: writeDocument('request', data) });
  server.api = {
    saveInternalNote: createSave(saveInternalNoteSchema),
    saveOfferDraft: createSave(saveOfferDraftSchema),
    changeRequestStatus: changeRequest,
    assignRequest: changeRequest,
  };
  return server;
}

async function openSession(server, storage = createMemoryStorage()) {
  const editStore = createPersistedStore({
    storage,
    name: 'requestEdits',
    initialValue: {},
    onError: jest.fn(),
  });
  await editStore.load(storedFormats.requestEdits);
  const session = createRequestSession({
    requestId: 'r1',
    storageKey: 'u1/r1',
    editStore,
    requestActionsApi: server.api,
  });
  function deliverDocuments() {
    session.receiveRequest(server.request);
    session.receiveInternal(server.internal);
  }
  deliverDocuments();
  return {
    ...session,
    editStore,
    deliverDocuments,
    getStatuses: () => session.store.getState().statuses,
  };
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test("saves one member's note and draft without a conflict, before the listener reports either", async () => {
  const server = createServer();
  const session = await openSession(server);
  for (const text of ['a', 'ab', 'ab ']) session.editField('internalNote', text);
  session.editField('offerDraft', buildDraft(100));
  await runAutosave();
  session.deliverDocuments();

  expect(server.internal).toEqual({ revision: 2, internalNote: 'ab', offerDraft: buildDraft(100) });
  expect(session.getStatuses()).toEqual({ internalNote: 'saved', offerDraft: 'saved' });
  expect(session.store.getState().edits.internalNote.value).toBe('ab ');
  expect(session.editStore.getState().value).toEqual({});
});

test('merges edits of two members to different fields', async () => {
  const server = createServer();
  const [first, second] = [await openSession(server), await openSession(server)];
  first.editField('internalNote', 'note');
  second.editField('offerDraft', buildDraft(100));
  await runAutosave();
  second.deliverDocuments();
  await runAutosave();

  expect(server.internal).toMatchObject({ internalNote: 'note', offerDraft: { total: '100' } });
});

test('holds the second edit of one field until its member chooses a version', async () => {
  const server = createServer();
  const [first, second] = [await openSession(server), await openSession(server)];
  first.editField('internalNote', 'first');
  second.editField('internalNote', 'second');
  await runAutosave();
  second.deliverDocuments();
  second.editField('internalNote', 'second, continued');
  await runAutosave();
  expect(second.getStatuses().internalNote).toBe('conflict');
  expect(server.internal.internalNote).toBe('first');

  await second.keepEdit('internalNote');
  first.deliverDocuments();
  expect(server.internal.internalNote).toBe('second, continued');
  expect(first.getStatuses().internalNote).toBe('conflict');
});

test('recognizes its own save after the reply was lost', async () => {
  const server = createServer();
  const session = await openSession(server);
  server.api.saveInternalNote.mockImplementationOnce(async ({ internalNote }) => {
    server.internal = { revision: 1, internalNote };
    throw new DomainError('unreachable', 'reply lost');
  });
  session.editField('internalNote', 'a');
  await runAutosave();
  session.editField('internalNote', 'ab');
  session.deliverDocuments();
  await runAutosave();

  expect(server.internal).toEqual({ revision: 2, internalNote: 'ab' });
});

test('saves an offline edit after a restart', async () => {
  const server = createServer();
  const storage = createMemoryStorage();
  const session = await openSession(server, storage);
  server.api.saveOfferDraft.mockRejectedValueOnce(new DomainError('unreachable', 'offline'));
  session.editField('offerDraft', buildDraft(100));
  await runAutosave();
  expect(session.store.getState().errors.offerDraft.code).toBe('unreachable');

  await openSession(server, storage);
  await runAutosave();
  expect(server.internal.offerDraft).toEqual(buildDraft(100));
});

test("sends an offer after the member's own assignment and status change", async () => {
  const server = createServer();
  const session = await openSession(server);
  session.editField('offerDraft', buildDraft(100));
  await session.assignRequest({ assigneeId: 'u1', expectedRevision: 1 });
  await session.changeStatus({ status: 'contacted', expectedRevision: 2 });
  await session.sendOffer({ total: 100 }, 3);
  await runAutosave();

  expect(server.request).toMatchObject({ status: 'offer_sent', revision: 4 });
  expect(server.api.saveOfferDraft).not.toHaveBeenCalled();
});

test("refuses an offer once after a colleague's change, although the listener delivered it", async () => {
  const server = createServer();
  const session = await openSession(server);
  session.editField('offerDraft', buildDraft(100));
  await server.api.assignRequest({ assigneeId: 'u2', expectedRevision: 1 });
  session.deliverDocuments();

  await expect(session.sendOffer({ total: 100 }, 2)).rejects.toMatchObject({
    code: 'stale-revision',
  });
  expect(session.store.getState().edits.offerDraft.value).toEqual(buildDraft(100));
  await session.sendOffer({ total: 100 }, 2);
  expect(server.request.status).toBe('offer_sent');
});
