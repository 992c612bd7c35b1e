/** Handler of the create trigger of `submissionResults/{requestId}`. Idempotent. */
import { notifyStaff } from '../notifications/notifyUsers.js';

/** Notifies staff of a numbered request, unless staff entered it or have already handled it. */
export async function notifyNewRequest(requestId, dependencies) {
  const request = (await dependencies.firestore.doc(`requests/${requestId}`).get()).data();
  if (!request?.number || request.status !== 'submitted' || request.statusHistory[0].byStaffId)
    return;
  const event = { key: 'created', type: 'new_request', label: 'طلب جديد', at: request.createdAt };
  await notifyStaff({ ...event, request: { ...request, id: requestId } }, dependencies);
}
