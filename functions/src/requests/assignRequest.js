import { assignRequestSchema, DomainError, STAFF_ROLES } from '@marmar/domain';

import { assertRevision, defineCallable } from '../callable.js';
import { applyRequestChange } from './applyRequestChange.js';
import { assertNotFinal, readRequest } from './requestDocuments.js';

export async function assertAssignable(transaction, request, assigneeId, { firestore }) {
  assertNotFinal(request);
  if (assigneeId && !(await transaction.get(firestore.doc(`staffProfiles/${assigneeId}`))).exists)
    throw new DomainError('assignee-not-staff', `assigneeId ${assigneeId} has no staff profile`);
}

/** Returns the updated request. Only writes. */
export function applyAssignment(transaction, documents, assigneeId, dependencies) {
  const changes = { requestChanges: { assigneeId } };
  return applyRequestChange(transaction, documents, changes, dependencies).after;
}

export const assignRequest = defineCallable({
  roles: STAFF_ROLES,
  schema: assignRequestSchema,
  execute: ({ data: { requestId, assigneeId, expectedRevision } }, dependencies) =>
    dependencies.firestore.runTransaction(async (transaction) => {
      const documents = await readRequest(transaction, requestId, dependencies);
      await assertAssignable(transaction, documents.request, assigneeId, dependencies);
      assertRevision(expectedRevision, documents.request.revision);
      const { revision } = applyAssignment(transaction, documents, assigneeId, dependencies);
      return { revision };
    }),
});
