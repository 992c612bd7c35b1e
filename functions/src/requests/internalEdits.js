/** Edits of `requests/{id}/internal/staff`. `expectedRevision` is that document's revision. */
import {
  canSendOffer,
  DomainError,
  saveInternalNoteSchema,
  saveOfferDraftSchema,
  STAFF_ROLES,
} from '@marmar/domain';

import { defineCallable } from '../callable.js';
import { assertInternalRevision } from './assertInternalRevision.js';
import { assertNotFinal, readRequest, updateInternal } from './requestDocuments.js';

function defineInternalEdit(schema, assertEditable) {
  return defineCallable({
    roles: STAFF_ROLES,
    schema,
    execute: ({ data: { requestId, expectedRevision, ...changes } }, dependencies) =>
      dependencies.firestore.runTransaction(async (transaction) => {
        const { request, internal } = await readRequest(transaction, requestId, dependencies);
        assertInternalRevision(expectedRevision, internal);
        assertEditable?.(request);
        return { internalRevision: updateInternal(transaction, internal, changes, dependencies) };
      }),
  });
}

function assertOfferEditable(request) {
  assertNotFinal(request);
  if (request.status === 'offer_sent') {
    throw new DomainError('offer-already-sent', `request ${request.id} has the status offer_sent`);
  }
  if (!canSendOffer(request)) {
    throw new DomainError('status-not-allowed', `request ${request.id} cannot receive an offer`);
  }
}

/** A note can be edited in every status. */
export const saveInternalNote = defineInternalEdit(saveInternalNoteSchema);

export const saveOfferDraft = defineInternalEdit(saveOfferDraftSchema, assertOfferEditable);
