import { assignRequestsSchema, STAFF_ROLES } from '@marmar/domain';

import { defineCallable } from '../callable.js';
import { applyAssignment, assertAssignable } from '../requests/assignRequest.js';
import { editRequests } from './editRequests.js';

export const assignRequests = defineCallable({
  roles: STAFF_ROLES,
  schema: assignRequestsSchema,
  execute({ data: { requestIds, assigneeId } }, dependencies) {
    const edit = {
      assertEditable: (transaction, request) =>
        assertAssignable(transaction, request, assigneeId, dependencies),
      applyEdit(transaction, documents) {
        if (documents.request.assigneeId !== assigneeId)
          applyAssignment(transaction, documents, assigneeId, dependencies);
      },
    };
    return editRequests(requestIds, edit, dependencies);
  },
});
