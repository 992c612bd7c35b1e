import { DomainError, isHandledByStaff, markSpamSchema, STAFF_ROLES } from '@marmar/domain';
import { Timestamp } from 'firebase-admin/firestore';

import { defineCallable } from '../callable.js';
import { updateDailyStats } from '../reports/dailyStats.js';
import { updateInternal, updateRequest } from '../requests/requestDocuments.js';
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
  const at = Timestamp.fromDate(dependencies.getNow());
  const steps = request.status === status ? [] : [{ status, at, byStaffId }];
  const staffMarks = { isSpam: true };
  const changes = { status, statusHistory: [...request.statusHistory, ...steps], staffMarks };
  const updatedRequest = updateRequest(transaction, request, changes, dependencies);
  updateInternal(transaction, internal, staffMarks, dependencies);
  const before = { ...internal, ...request };
  const after = { ...internal, ...updatedRequest, ...staffMarks };
  updateDailyStats(transaction, { before, after }, dependencies);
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
