import { assignRequestSchema, DomainError, STAFF_ROLES } from '@marmar/domain';

import { assertRevision, defineCallable } from '../callable.js';
import { assertNotFinal, readRequest, updateRequest } from './requestDocuments.js';

async function assertStaffMember(transaction, assigneeId, { firestore }) {
  const snapshot = await transaction.get(firestore.doc(`staffProfiles/${assigneeId}`));
  if (!snapshot.exists) {
    throw new DomainError('assignee-not-staff', `assigneeId ${assigneeId} has no staff profile`);
  }
}

export const assignRequest = defineCallable({
  roles: STAFF_ROLES,
  schema: assignRequestSchema,
  execute: ({ data: { requestId, assigneeId, expectedRevision } }, dependencies) =>
    dependencies.firestore.runTransaction(async (transaction) => {
      const { request } = await readRequest(transaction, requestId, dependencies);
      assertNotFinal(request);
      assertRevision(expectedRevision, request.revision);
      if (assigneeId) await assertStaffMember(transaction, assigneeId, dependencies);
      const { revision } = updateRequest(transaction, request, { assigneeId }, dependencies);
      return { revision };
    }),
});
