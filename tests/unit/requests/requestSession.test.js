import { DomainError, MAX_NOTE_LENGTH } from '@marmar/domain';

import { createMemoryRequestServer } from '../../support/createMemoryRequestServer.js';
import { createMemoryStorage } from '../../support/createMemoryStorage.js';
import {
  addDraftService,
  buildDefaultDraft,
  createTestSession,
  updateDraftLine,
} from '../../support/requestSessions.js';

const UNREACHABLE = new DomainError('unreachable', 'no reply');

let server;
const runAutosave = () => jest.runAllTimersAsync();
const readInternal = () => server.readDocuments().internal;
const readRequest = () => server.readDocuments().request;
const listPrices = (draft) => draft.lines.map(({ unitPrice }) => unitPrice);

/** A test delivers the listener's documents itself. */
async function openSession(storage) {
  const callbacks = { onEditUnsaved: jest.fn(), onEditErased: jest.fn() };
  const { session, editStore } = await createTestSession(readRequest(), {
    storage,
    requestActionsApi: server.api,
    ...callbacks,
  });
  const getDraft = () => session.store.getState().values.offerDraft;
  function deliverDocuments() {
    session.receiveRequest(readRequest());
    session.receiveInternal(readInternal());
  }
  deliverDocuments();
  return {
    ...session,
    ...callbacks,
    editStore,
    deliverDocuments,
    getDraft,
    closeScreen: session.openScreen(),
    getState: session.store.getState,
    typePrice: (lineId, unitPrice) =>
      session.editField('offerDraft', updateDraftLine(getDraft(), lineId, { unitPrice })),
  };
}

const openTwoSessions = () => Promise.all([openSession(), openSession()]);

function loseNextReply(callName) {
  const call = server.api[callName];
  jest.spyOn(server.api, callName).mockImplementationOnce(async (data) => {
    await call(data);
    throw UNREACHABLE;
  });
}

beforeEach(() => {
  jest.useFakeTimers();
  server = createMemoryRequestServer();
});
afterEach(() => jest.useRealTimers());

describe('saving', () => {
  test("saves one member's note and draft before the listener reports either", async () => {
    const session = await openSession();
    for (const text of ['a', 'ab', 'ab ']) session.editField('internalNote', text);
    session.typePrice('line-0', '150');
    await runAutosave();
    session.deliverDocuments();

    expect(readInternal()).toEqual({
      revision: 2,
      internalNote: 'ab',
      offerDraft: session.getDraft(),
    });
    expect(session.getState().statuses).toEqual({ internalNote: 'saved', offerDraft: 'saved' });
    expect(session.getState().values.internalNote).toBe('ab ');
    expect(session.editStore.getState().value).toEqual({});
  });

  test('holds a conflicting edit until its member chooses, then tells the other member', async () => {
    const [first, second] = await openTwoSessions();
    first.editField('internalNote', 'first');
    second.editField('internalNote', 'second');
    await runAutosave();
    second.editField('internalNote', 'second, continued');
    await runAutosave();
    expect(second.getState().statuses.internalNote).toBe('conflict');
    expect(readInternal().internalNote).toBe('first');

    second.resolveConflicts('internalNote', [[]], true);
    await runAutosave();
    first.deliverDocuments();
    expect(readInternal().internalNote).toBe('second, continued');
    expect(first.getState().replacements.internalNote).toEqual([
      { path: [], ownVersion: 'first', otherVersion: 'second, continued' },
    ]);
  });

  test("keeps a price reverted after a lost reply, and a colleague's later change", async () => {
    const [first, second] = await openTwoSessions();
    loseNextReply('saveOfferDraft');
    first.typePrice('line-0', '150');
    await runAutosave();
    server.api.saveOfferDraft.mockRejectedValueOnce(UNREACHABLE);
    first.typePrice('line-0', '100');
    await runAutosave();
    second.typePrice('line-1', '200');
    await runAutosave();
    first.deliverDocuments();
    await runAutosave();

    expect(listPrices(readInternal().offerDraft)).toEqual(['100', '200']);
  });

  test("merges an offline edit with a colleague's after a restart", async () => {
    const storage = createMemoryStorage();
    const [first, second] = [await openSession(storage), await openSession()];
    jest.spyOn(server.api, 'saveOfferDraft').mockRejectedValueOnce(UNREACHABLE);
    first.typePrice('line-0', '150');
    second.typePrice('line-1', '200');
    await runAutosave();
    expect(first.getState().errors.offerDraft.code).toBe('unreachable');

    await openSession(storage);
    await runAutosave();
    expect(listPrices(readInternal().offerDraft)).toEqual(['150', '200']);
  });

  test('merges the edits that version 1.1.0 stored without a base', async () => {
    const draft = buildDefaultDraft(readRequest());
    const lines = draft.lines.map(({ id, ...line }, itemIndex) => ({ ...line, itemIndex }));
    const entry = {
      requestNumber: 'Q-000001',
      internalNote: { baseValue: null, value: 'note' },
      offerDraft: { baseValue: null, value: { ...draft, lines, discountAmount: '50' } },
    };
    const storage = createMemoryStorage();
    await storage.setItem(
      'marmar.requestEdits',
      JSON.stringify({ version: 1, value: { 'u1/r1': entry } }),
    );
    server.updateDocument('internal', { offerDraft: { ...draft, notes: 'terms' } });
    await openSession(storage);
    await runAutosave();

    expect(readInternal()).toMatchObject({
      internalNote: 'note',
      offerDraft: { discountAmount: '50', notes: 'terms' },
    });
  });

  test.each([
    ['conflicts', 'own', () => server.updateDocument('internal', { internalNote: 'other' })],
    ['has no reply', 'own', () => loseNextReply('saveInternalNote')],
    ['is too long', 'a'.repeat(MAX_NOTE_LENGTH + 1), () => {}],
  ])('reports and keeps a note that %s after its member left', async (_, note, prepareServer) => {
    const session = await openSession();
    session.editField('internalNote', note);
    prepareServer();
    session.closeScreen();
    await runAutosave();

    expect(session.onEditUnsaved).toHaveBeenCalledTimes(1);
    expect(session.editStore.getState().value['u1/r1'].internalNote.value).toBe(note);
  });

  test('discards a stored edit that predates an erasure, and saves a later one', async () => {
    const storage = createMemoryStorage();
    jest.spyOn(server.api, 'saveInternalNote').mockRejectedValueOnce(UNREACHABLE);
    (await openSession(storage)).editField('internalNote', '01000000001');
    await runAutosave();
    server.updateDocument('internal', { erasedRevision: 1 });
    const session = await openSession(storage);
    await runAutosave();
    expect(readInternal().internalNote).toBeUndefined();
    expect(session.onEditErased).toHaveBeenCalledTimes(1);

    session.editField('internalNote', 'later');
    await runAutosave();
    expect(readInternal().internalNote).toBe('later');
  });
});

describe('sending', () => {
  test("sends after the member's own assignment and status change, and a colleague's note", async () => {
    const session = await openSession();
    session.typePrice('line-0', '150');
    await session.assignRequest({ assigneeId: 'u1', expectedRevision: 1 });
    await session.changeStatus({ status: 'contacted', expectedRevision: 2 });
    server.updateDocument('internal', { internalNote: 'note' });
    await session.sendOffer(session.getDraft(), 3);
    await runAutosave();

    expect(readRequest()).toMatchObject({ revision: 4, offer: { total: 2500 } });
    expect(readInternal()).toEqual({ revision: 2, internalNote: 'note', offerDraft: null });
  });

  test("refuses once after a colleague's assignment, although the listener delivered it", async () => {
    const session = await openSession();
    session.typePrice('line-0', '150');
    await server.api.assignRequest({ assigneeId: 'u2' });
    session.deliverDocuments();

    await expect(session.sendOffer(session.getDraft(), 2)).rejects.toMatchObject({
      code: 'stale-revision',
    });
    await session.sendOffer(session.getDraft(), 2);
    expect(readRequest().offer.total).toBe(2500);
  });

  test("refuses a draft and lists a colleague's changes that the listener has not delivered", async () => {
    const [first, second] = await openTwoSessions();
    second.typePrice('line-0', '150');
    second.editField('offerDraft', addDraftService(second.getDraft(), { unitPrice: '500' }));
    await runAutosave();

    await expect(first.sendOffer(first.getDraft(), 1)).rejects.toMatchObject({
      code: 'draft-changed',
    });
    expect(first.getState().replacements.offerDraft.map(({ path }) => path)).toEqual([
      ['lines', 'line-0', 'unitPrice'],
      ['lines', 'delivery'],
    ]);
    await first.sendOffer(first.getDraft(), 1);
    expect(readRequest().offer.total).toBe(3000);
  });

  test.each([
    ['line-1', 'untouched'],
    ['line-0', 'unsent'],
  ])(
    'after a colleague prices %s and sends, an edit of line-0 is %s',
    async (lineId, expectedStatus) => {
      const [first, second] = await openTwoSessions();
      first.typePrice('line-0', '١٬٥٠٠');
      await runAutosave();
      second.deliverDocuments();
      second.typePrice(lineId, '200');
      await second.sendOffer(second.getDraft(), 1);
      first.deliverDocuments();

      expect(first.getState().statuses.offerDraft).toBe(expectedStatus);
    },
  );
});
