/**
 * In-app notifications and pushes, sent after the change has committed. Neither function rejects.
 * A notification names only the request number, so it holds nothing to erase with an account.
 */
import { once } from 'node:events';

import { STAFF_ROLES, STATUS_LABELS } from '@marmar/domain';
import { FieldValue, Timestamp } from 'firebase-admin/firestore';
import * as logger from 'firebase-functions/logger';

const PUSH_TIMEOUT_MS = 3000;

const STAFF_EVENT_LABELS = {
  new_request: 'طلب جديد',
  customer_cancelled: 'ألغاه العميل',
  offer_response: 'ردّ العميل على العرض',
};

const DECISION_LABELS = {
  accepted: 'قبل العميل العرض',
  change_requested: 'طلب العميل تعديل العرض',
  declined: 'رفض العميل العرض',
};

const logFailure = (error) => logger.warn(`notification delivery failed: ${error.message}`);

/** The profile's `latestNotification` signals a new notification without a second listener. */
function storeNotification(profileReference, notification, { firestore }) {
  const reference = profileReference.collection('notifications').doc();
  const { text, type, requestId } = notification;
  return firestore
    .batch()
    .set(reference, notification)
    .update(profileReference, { latestNotification: { id: reference.id, text, type, requestId } })
    .commit();
}

async function pushToUser(profileSnapshot, { text, type, requestId }, { sendPush }) {
  const { pushTokens = [], notifyEnabled = true } = profileSnapshot.data();
  if (!notifyEnabled || pushTokens.length === 0) return;
  const data = { type, requestId, recipientId: profileSnapshot.id };
  const signal = AbortSignal.timeout(PUSH_TIMEOUT_MS);
  const { rejectedTokens } = await Promise.race([
    sendPush(pushTokens, text, data, signal),
    once(signal, 'abort').then(() => signal.throwIfAborted()),
  ]);
  if (rejectedTokens.length > 0)
    await profileSnapshot.ref.update({ pushTokens: FieldValue.arrayRemove(...rejectedTokens) });
}

function notifyProfiles(profileSnapshots, { request, type, status, label }, dependencies) {
  const notification = {
    type,
    status,
    requestId: request.id,
    text: `الطلب ${request.number}: ${label}`,
    createdAt: Timestamp.fromDate(dependencies.getNow()),
    readAt: null,
  };
  return Promise.all(
    profileSnapshots.flatMap((snapshot) => [
      storeNotification(snapshot.ref, notification, dependencies).catch(logFailure),
      pushToUser(snapshot, notification, dependencies).catch(logFailure),
    ]),
  );
}

/** Notifies the owner of `request` of its new `status`. A guest or a deleted account gets nothing. */
export async function notifyCustomer({ request, status }, dependencies) {
  if (!request.userId) return;
  try {
    const snapshot = await dependencies.firestore.doc(`users/${request.userId}`).get();
    const event = { request, type: 'status_changed', status, label: STATUS_LABELS[status] };
    if (snapshot.exists) await notifyProfiles([snapshot], event, dependencies);
  } catch (error) {
    logFailure(error);
  }
}

/** Notifies all staff and admins. `type` is new_request, offer_response or customer_cancelled. */
export async function notifyStaff({ request, type }, dependencies) {
  try {
    const { docs } = await dependencies.firestore
      .collection('users')
      .where('role', 'in', STAFF_ROLES)
      .get();
    const decision = type === 'offer_response' ? request.offerResponse?.decision : undefined;
    const label = DECISION_LABELS[decision] ?? STAFF_EVENT_LABELS[type];
    await notifyProfiles(docs, { request, type, status: request.status, label }, dependencies);
  } catch (error) {
    logFailure(error);
  }
}
