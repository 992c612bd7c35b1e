/** Retention of the stored notifications of a request, across all of their recipients. */
import { FieldValue, Timestamp } from 'firebase-admin/firestore';

import { awaitAll } from '../awaitAll.js';

const RETENTION_MS = 90 * 24 * 60 * 60 * 1000;

/** The `expiresAt` of a notification, after which Firestore's TTL policy deletes it. */
export const getNotificationExpiry = (createdAt) =>
  Timestamp.fromMillis(createdAt.toMillis() + RETENTION_MS);

/** `getChanges(notification)` returns the fields to update, or a falsy value to skip it. */
async function updateNotifications(requestId, getChanges, { firestore }) {
  const { docs } = await firestore
    .collectionGroup('notifications')
    .where('requestId', '==', requestId)
    .get();
  await awaitAll(
    docs.map((snapshot) => {
      const changes = getChanges(snapshot.data());
      return changes && snapshot.ref.update(changes);
    }),
  );
}

/** Removes the only customer text that a notification holds. Call it after the request's erasure. */
export function eraseProjectName(requestId, dependencies) {
  const getChanges = ({ projectName }) => projectName && { projectName: FieldValue.delete() };
  return updateNotifications(requestId, getChanges, dependencies);
}

/** Version 1.1.0 stored notifications without `expiresAt`. */
export function addMissingExpiry(requestId, dependencies) {
  const getChanges = ({ createdAt, expiresAt }) =>
    !expiresAt && { expiresAt: getNotificationExpiry(createdAt) };
  return updateNotifications(requestId, getChanges, dependencies);
}
