/** Handler of the create trigger of `submissionResults/{requestId}`. */
import { notifyStaff } from '../notifications/notifyUsers.js';

/** Notifies staff of a numbered request, unless staff entered it or have already handled it. */
export async function notifyNewRequest(requestId, dependencies) {
  const request = (await dependencies.firestore.doc(`requests/${requestId}`).get()).data();
  if (!request?.number || request.status !== 'submitted' || request.statusHistory[0].byStaffId)
    return;
  await notifyStaff({ request: { ...request, id: requestId }, type: 'new_request' }, dependencies);
}
