import { DomainError, isHandledByStaff, markSpamSchema, STAFF_ROLES } from '@marmar/domain';

import { defineCallable } from '../callable.js';
import { applyRequestChange, createStatusChanges } from '../requests/applyRequestChange.js';
import { editRequests } from './editRequests.js';

/** An absent `handledRequestIds` skips the check for a colleague's work. */
function assertMarkable(request, { handledRequestIds }) {
  const { id, status } = request;
  if (status === 'closed') throw new DomainError('request-final', `request ${id} is closed`);
  if (handledRequestIds && !handledRequestIds.includes(id) && isHandledByStaff(request))
    throw new DomainError(
      'stale-revision',
      `request ${id} is handled and not in handledRequestIds`,
    );
}

function applySpamMark(transaction, { request, internal, byStaffId }, dependencies) {
  if (internal.isSpam) return;
  const status = 'cancelled';
  const staffMarks = { isSpam: true };
  const statusChanges =
    request.status !== status && createStatusChanges(request, { status, byStaffId }, dependencies);
  const changes = { requestChanges: { ...statusChanges, staffMarks }, internalChanges: staffMarks };
  applyRequestChange(transaction, { request, internal }, changes, dependencies);
}

/** Cancels open requests and marks cancelled ones. Idempotent, and notifies nobody. */
export const markSpam = defineCallable({
  roles: STAFF_ROLES,
  schema: markSpamSchema,
  execute({ caller, data }, dependencies) {
    const edit = {
      assertEditable: (transaction, request) => assertMarkable(request, data),
      applyEdit: (transaction, documents) =>
        applySpamMark(transaction, { ...documents, byStaffId: caller.uid }, dependencies),
    };
    return editRequests(data.requestIds, edit, dependencies);
  },
});
