/** Creates a request taken by phone, or a copy of an earlier request, assigned to the caller. */
import { isDeepStrictEqual } from 'node:util';

import {
  createStaffRequestSchema,
  DomainError,
  isFinalStatus,
  omitUndefined,
  STAFF_ROLES,
} from '@marmar/domain';

import { defineCallable } from '../callable.js';
import { updateDailyStats } from '../reports/dailyStats.js';
import { readCustomerSnapshot } from '../submissions/readCustomerSnapshot.js';
import { resolveRequestLines } from '../submissions/resolveRequestLines.js';
import { writeNumberedRequest } from '../submissions/writeNumberedRequest.js';
import { createRevisionDraft } from './createRevisionDraft.js';
import { readRequest, updateInternal } from './requestDocuments.js';

const pickEnteredFields = ({ guest, contactMethod, projectName, projectCity, notes, items }) => ({
  guest,
  contactMethod,
  projectName,
  projectCity,
  notes,
  items: items.map((line) => ({ ...line, productName: undefined })),
});

/** A reply with the stored number would hide that the edits made since the first call are not saved. */
function assertSameContent(request, { requestId, checkout, items }) {
  if (isDeepStrictEqual(pickEnteredFields(request), pickEnteredFields({ ...checkout, items })))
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

async function preparePhoneRequest(transaction, { checkout, items }, dependencies) {
  const resolvedLines = await resolveRequestLines(transaction, items, dependencies);
  return { fields: { ...checkout, userId: null, items: resolvedLines } };
}

/** The lines stay as the customer sent them, archived stones included: the offer substitutes those. */
async function prepareCopy(transaction, { sourceRequestId }, dependencies) {
  const { request, internal } = await readRequest(transaction, sourceRequestId, dependencies);
  const {
    userId = null,
    guest = null,
    contactMethod,
    projectName,
    projectCity,
    notes,
    items,
  } = request;
  if (!userId && !guest) {
    throw new DomainError('request-contact-missing', `request ${sourceRequestId} is anonymized`);
  }
  return {
    source: { request, internal },
    fields: omitUndefined({
      userId,
      guest,
      customerSnapshot: userId && (await readCustomerSnapshot(transaction, request, dependencies)),
      contactOverrides: request.contactOverrides,
      contactMethod,
      projectName,
      projectCity,
      notes,
      items,
    }),
    offerDraft:
      internal.offerDraft ?? (await createRevisionDraft(transaction, request, dependencies)),
  };
}

/** Copying an open request that has used its one revision starts a further round of the same sale. */
function supersedeSource(transaction, { request, internal }, dependencies) {
  if (isFinalStatus(request.status) || request.offer?.version !== 2 || internal.isSuperseded)
    return;
  const changes = { isSuperseded: true };
  updateInternal(transaction, internal, changes, dependencies);
  updateDailyStats(
    transaction,
    { before: request, after: { ...request, ...changes } },
    dependencies,
  );
}

async function createRequest(transaction, { caller, data }, dependencies) {
  const { requestId, sourceRequestId } = data;
  const prepareRequest = sourceRequestId ? prepareCopy : preparePhoneRequest;
  const { fields, offerDraft, source } = await prepareRequest(transaction, data, dependencies);
  const request = await writeNumberedRequest(
    transaction,
    { requestId, fields: { ...fields, assigneeId: caller.uid }, byStaffId: caller.uid },
    dependencies,
  );
  if (offerDraft)
    updateInternal(transaction, { requestId, revision: 0 }, { offerDraft }, dependencies);
  if (source) supersedeSource(transaction, source, dependencies);
  return request;
}

export const createStaffRequest = defineCallable({
  roles: STAFF_ROLES,
  schema: createStaffRequestSchema,
  async execute({ caller, data }, dependencies) {
    const { requestId } = data;
    const { number, revision } = await dependencies.firestore.runTransaction(
      async (transaction) =>
        (await findCreatedRequest(transaction, { caller, data }, dependencies)) ??
        createRequest(transaction, { caller, data }, dependencies),
    );
    return { requestId, number, revision };
  },
});
