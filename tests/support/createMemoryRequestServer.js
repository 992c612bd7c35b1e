/** One request's callables and listeners in memory, with the real schemas and draft guard. */
import {
  canSendOffer,
  changeRequestStatusSchema,
  createOfferDraft,
  DomainError,
  getAllowedStatuses,
  saveInternalNoteSchema,
  saveOfferDraftSchema,
} from '@marmar/domain';

import { assertInternalRevision } from '../../functions/src/requests/assertInternalRevision.js';
import { createStore } from '../../src/utils/createStore.js';
import { buildOffer } from './offers.js';

export const buildRequestedLines = (lineCount) =>
  Array.from({ length: lineCount }, (_, index) => ({
    id: `line-${index}`,
    productId: 'galala',
    productName: `خامة ${index}`,
    unit: 'm2',
    quantity: 10,
    thicknessMm: 20,
  }));

export function createMemoryRequestServer(requestFields) {
  const store = createStore({
    internal: { revision: 0 },
    request: {
      id: 'r1',
      number: 'Q-000001',
      status: 'submitted',
      revision: 1,
      statusHistory: [],
      guest: { name: 'عميل تجريبي', phone: '01000000001' },
      items: buildRequestedLines(2),
      ...requestFields,
    },
  });

  function updateDocument(name, changes) {
    const document = store.getState()[name];
    store.setState({ [name]: { ...document, ...changes, revision: document.revision + 1 } });
    return document.revision + 1;
  }

  function readRequest(expectedRevision) {
    const { request } = store.getState();
    if (expectedRevision !== undefined && expectedRevision !== request.revision)
      throw new DomainError('stale-revision', `expectedRevision must be ${request.revision}`);
    return request;
  }

  const createSave = (schema) => async (data) => {
    const { requestId, expectedRevision, ...changes } = schema.parse(data);
    assertInternalRevision(expectedRevision, store.getState().internal);
    if (changes.offerDraft && !canSendOffer(readRequest()))
      throw new DomainError('offer-already-sent', `request ${requestId} takes no draft`);
    return { internalRevision: updateDocument('internal', changes) };
  };

  async function changeRequestStatus(data) {
    const { status, offer, ...revisions } = changeRequestStatusSchema.parse(data);
    const request = readRequest(revisions.expectedRevision);
    if (!getAllowedStatuses(request, 'staff').includes(status))
      throw new DomainError('status-not-allowed', `${status} cannot follow ${request.status}`);
    assertInternalRevision(revisions.expectedInternalRevision, store.getState().internal);
    const changes = { status };
    if (offer) {
      const { mode, ...fields } = offer;
      changes.offer = buildOffer(fields);
      updateDocument('internal', { offerDraft: null });
    } else if (status === 'contacted' && request.offer) {
      Object.assign(changes, { offer: null, offerHistory: [request.offer] });
      const offerDraft = createOfferDraft({ offer: request.offer, now: Date.now() });
      updateDocument('internal', { offerDraft });
    }
    return { revision: updateDocument('request', changes) };
  }

  const createWatcher = (name) => (requestId, onData) => {
    let document = store.getState()[name];
    onData(document);
    return store.subscribe(() => {
      if (document === store.getState()[name]) return;
      document = store.getState()[name];
      onData(document);
    });
  };

  return {
    readDocuments: store.getState,
    updateDocument,
    watchRequest: createWatcher('request'),
    watchInternalDocument: createWatcher('internal'),
    api: {
      saveInternalNote: createSave(saveInternalNoteSchema),
      saveOfferDraft: createSave(saveOfferDraftSchema),
      changeRequestStatus,
      async assignRequest({ assigneeId, expectedRevision }) {
        readRequest(expectedRevision);
        return { revision: updateDocument('request', { assigneeId }) };
      },
    },
  };
}
