/** Handler of the create trigger of `submissionResults/{requestId}`. Idempotent. */
import { getEntryReference } from '../inbox/inboxEntries.js';
import { notifyStaff } from '../notifications/notifyUsers.js';

const REQUEST_EVENT = { key: 'created', type: 'new_request', label: 'طلب جديد' };
const BURST_EVENT = {
  key: 'burst',
  type: 'request_burst',
  text: 'وصلت طلبات زوار كثيرة دفعةً واحدة. راجعها في «الطلبات».',
};

/**
 * Notifies staff of a numbered request, unless staff entered it or have already handled it. Of a
 * burst, only the request that reached the threshold notifies.
 */
export async function notifyNewRequest(requestId, dependencies) {
  const request = (await dependencies.firestore.doc(`requests/${requestId}`).get()).data();
  if (!request?.number || request.status !== 'submitted' || request.statusHistory[0].byStaffId)
    return;
  const entrySnapshot = await getEntryReference(request, dependencies).get();
  const { status, createdAt: at } = request;
  if (entrySnapshot.get('isBurstStart'))
    await notifyStaff({ ...BURST_EVENT, at, request: { id: requestId, status } }, dependencies);
  else if (!entrySnapshot.get('isInBurst'))
    await notifyStaff(
      { ...REQUEST_EVENT, at, request: { ...request, id: requestId } },
      dependencies,
    );
}
