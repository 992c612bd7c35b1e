/** Creates a request taken by phone, or a copy of an earlier request, assigned to the caller. */
import { isDeepStrictEqual } from 'node:util';

import {
  createStaffRequestSchema,
  DomainError,
  isFinalStatus,
  omitUndefined,
  selectProjectFields,
  STAFF_ROLES,
} from '@marmar/domain';

import { bindAttachments, resolveAttachments } from '../attachments/bindAttachments.js';
import { assertRevision, defineCallable } from '../callable.js';
import { notifyRequestChange } from '../notifications/notifyRequestChange.js';
import { logDeliveryFailure } from '../notifications/pushNotification.js';
import { readCustomerSnapshot } from '../submissions/readCustomerSnapshot.js';
import { resolveRequestLines } from '../submissions/resolveRequestLines.js';
import { writeNumberedRequest } from '../submissions/writeNumberedRequest.js';
import { createRevisionDraft } from './createRevisionDraft.js';
import { createReplacementFields, replaceRequest } from './replaceRequest.js';
import { readRequest, updateInternal } from './requestDocuments.js';

const pickEnteredFields = ({ guest, items, attachmentIds = [], ...fields }) => ({
  attachmentIds,
  guest,
  ...selectProjectFields(fields),
  items: items.map((line) => ({ ...line, productName: undefined })),
});

/** A reply with the stored number would hide that the edits made since the first call are not saved. */
function assertSameContent(request, { requestId, checkout, ...content }) {
  if (isDeepStrictEqual(pickEnteredFields(request), pickEnteredFields({ ...checkout, ...content })))
    return;
  throw new DomainError(
    'request-already-created',
    `requestId ${requestId} is ${request.number}, with a different checkout or items`,
    { number: request.number },
  );
}

/** Returns the request that an earlier call by `caller` created under `data.requestId`, or null. */
async function findCreatedRequest(transaction, { caller, data }, { firestore }) {
  const { requestId } = data;
  const [requestSnapshot, resultSnapshot] = await transaction.getAll(
    firestore.doc(`requests/${requestId}`),
    firestore.doc(`submissionResults/${requestId}`),
  );
  if (!requestSnapshot.exists && !resultSnapshot.exists) return null;
  if (requestSnapshot.get('statusHistory')?.[0].byStaffId !== caller.uid) {
    throw new DomainError('request-id-taken', `requestId ${requestId} belongs to another request`);
  }
  const request = requestSnapshot.data();
  if (data.checkout) assertSameContent(request, data);
  return request;
}

async function preparePhoneRequest(
  transaction,
  { checkout, items, attachmentIds, senderId },
  dependencies,
) {
  const resolvedLines = await resolveRequestLines(transaction, items, dependencies);
  const attachments = await resolveAttachments(
    transaction,
    { attachmentIds, senderId },
    dependencies,
  );
  return {
    fields: omitUndefined({
      ...checkout,
      userId: null,
      items: resolvedLines,
      attachmentIds,
      attachments,
    }),
  };
}

/** The lines stay as the customer sent them, archived stones included: the offer substitutes those. */
async function prepareCopy(transaction, { sourceRequestId, expectedRevision }, dependencies) {
  const { request, internal } = await readRequest(transaction, sourceRequestId, dependencies);
  if (request.replacedByRequestId) {
    throw new DomainError(
      'request-replaced',
      `request ${sourceRequestId} is already replaced by ${request.replacedByRequestId}`,
    );
  }
  assertRevision(expectedRevision, request.revision);
  const isReplacement = !isFinalStatus(request.status);
  const { userId = null, guest = null, items } = request;
  if (!userId && !guest) {
    throw new DomainError('request-contact-missing', `request ${sourceRequestId} is anonymized`);
  }
  return {
    replacedSource: isReplacement ? { request, internal } : undefined,
    fields: omitUndefined({
      ...(isReplacement && createReplacementFields(request)),
      userId,
      guest,
      claimTokenHash: request.claimTokenHash,
      customerSnapshot: userId && (await readCustomerSnapshot(transaction, request, dependencies)),
      contactOverrides: request.contactOverrides,
      attachmentIds: request.attachmentIds,
      attachments: request.attachments,
      ...selectProjectFields(request),
      items,
    }),
    internalNote: internal.internalNote,
    offerDraft:
      internal.offerDraft ?? (await createRevisionDraft(transaction, request, dependencies)),
  };
}

/** Returns `{ request }`, with `sourceChange` when it replaces another. */
async function createRequest(transaction, { caller, data }, dependencies) {
  const { requestId, sourceRequestId } = data;
  const prepareRequest = sourceRequestId ? prepareCopy : preparePhoneRequest;
  const { fields, offerDraft, internalNote, replacedSource } = await prepareRequest(
    transaction,
    { ...data, senderId: caller.uid },
    dependencies,
  );
  const request = await writeNumberedRequest(
    transaction,
    { requestId, fields: { ...fields, assigneeId: caller.uid }, byStaffId: caller.uid },
    dependencies,
  );
  if (!sourceRequestId) bindAttachments(transaction, request, dependencies);
  if (offerDraft || internalNote) {
    const changes = { offerDraft, internalNote };
    updateInternal(transaction, { requestId, revision: 0 }, changes, dependencies);
  }
  if (!replacedSource) return { request };
  const replacement = { ...replacedSource, copy: request, byStaffId: caller.uid };
  return { request, sourceChange: replaceRequest(transaction, replacement, dependencies) };
}

export const createStaffRequest = defineCallable({
  roles: STAFF_ROLES,
  schema: createStaffRequestSchema,
  async execute({ caller, data }, dependencies) {
    const { firestore } = dependencies;
    const { request, sourceChange } = await firestore.runTransaction(async (transaction) => {
      const createdRequest = await findCreatedRequest(transaction, { caller, data }, dependencies);
      if (createdRequest) return { request: createdRequest };
      return createRequest(transaction, { caller, data }, dependencies);
    });
    if (sourceChange)
      await notifyRequestChange(sourceChange, dependencies).catch(logDeliveryFailure);
    return { requestId: data.requestId, number: request.number, revision: request.revision };
  },
});
