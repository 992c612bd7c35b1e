/**
 * Delivers an event, `{ request, key, type, label, at, step? }`, as a notification and a push. `key`
 * is unique within the request and fixes the notification's id, so a repeated call only completes
 * what is missing. A `text` replaces the number and `label`. Each function rejects when Firestore
 * fails, which makes a trigger retry.
 */
import { omitUndefined, STAFF_ROLES } from '@marmar/domain';
import { GrpcStatus } from 'firebase-admin/firestore';

import { awaitAll } from '../awaitAll.js';
import { canReceivePush, isPushAbandoned, pushNotification } from './pushNotification.js';
import { eraseProjectName, getNotificationExpiry } from './requestNotifications.js';

export const CUSTOMER_NOTIFICATION_TYPE = 'status_changed';

/**
 * Returns false if the notification already exists. The profile's `latestNotification` signals a
 * new one without a second listener.
 */
async function storeNotification({ profileSnapshot, reference, notification }, { firestore }) {
  const { text, type, requestId } = notification;
  const latestNotification = { id: reference.id, text, type, requestId };
  try {
    await firestore
      .batch()
      .create(reference, { ...notification, isPushPending: canReceivePush(profileSnapshot) })
      .update(profileSnapshot.ref, { latestNotification })
      .commit();
    return true;
  } catch (error) {
    if (error.code === GrpcStatus.ALREADY_EXISTS) return false;
    throw error;
  }
}

async function notifyProfile(profileSnapshot, { id, ...notification }, dependencies) {
  const reference = profileSnapshot.ref.collection('notifications').doc(id);
  const delivery = { profileSnapshot, reference, notification };
  const isNew = await storeNotification(delivery, dependencies);
  if (canReceivePush(profileSnapshot) && (isNew || (await isPushAbandoned(reference))))
    await pushNotification(delivery, dependencies);
}

async function notifyProfiles(profileSnapshots, event, dependencies) {
  const { request, key, type, label, at, step } = event;
  const notification = omitUndefined({
    id: `${request.id}-${key}`,
    type,
    step,
    status: request.status,
    requestId: request.id,
    projectName: request.projectName,
    text: event.text ?? `الطلب ${request.number}: ${label}`,
    createdAt: at,
    expiresAt: getNotificationExpiry(at),
    readAt: null,
  });
  await awaitAll(
    profileSnapshots.map((snapshot) => notifyProfile(snapshot, notification, dependencies)),
  );
  if (!request.projectName) return;
  // Read after the writes, so that an erasure since the event cannot miss them.
  const requestSnapshot = await dependencies.firestore.doc(`requests/${request.id}`).get();
  if (!requestSnapshot.get('projectName')) await eraseProjectName(request.id, dependencies);
}

/** Notifies the request's owner. A guest or a deleted account gets nothing. */
export async function notifyCustomer(event, dependencies) {
  const { userId } = event.request;
  if (!userId) return;
  const snapshot = await dependencies.firestore.doc(`users/${userId}`).get();
  if (snapshot.exists)
    await notifyProfiles([snapshot], { ...event, type: CUSTOMER_NOTIFICATION_TYPE }, dependencies);
}

export async function notifyAdmins(event, dependencies) {
  const { docs } = await dependencies.firestore
    .collection('users')
    .where('role', '==', 'admin')
    .get();
  await notifyProfiles(docs, event, dependencies);
}

/** Notifies the request's assignee while they are on the staff, and otherwise all staff and admins. */
export async function notifyStaff(event, dependencies) {
  const { docs } = await dependencies.firestore
    .collection('users')
    .where('role', 'in', STAFF_ROLES)
    .get();
  const assigneeSnapshot = docs.find(({ id }) => id === event.request.assigneeId);
  await notifyProfiles(assigneeSnapshot ? [assigneeSnapshot] : docs, event, dependencies);
}
