/** The signed-in user's in-app notifications, newest first. */
import { runWithTimeout } from '@marmar/domain/runWithTimeout';
import {
  collection,
  doc,
  getCountFromServer,
  getDocsFromServer,
  limit,
  orderBy,
  query,
  serverTimestamp,
  where,
  writeBatch,
} from 'firebase/firestore';

import { createPageConstraints, watchQuery } from './documents';

// A badge shows "99+" from this count on.
const MAX_UNREAD_COUNT = 100;

export function createNotificationApi({ firestore }) {
  const getCollection = (uid) => collection(firestore, 'users', uid, 'notifications');
  const queryNewest = (uid, ...constraints) =>
    query(getCollection(uid), orderBy('createdAt', 'desc'), ...constraints);
  const queryUnread = (uid, ...constraints) =>
    queryNewest(uid, where('readAt', '==', null), ...constraints);

  function markRead(uid, notifications) {
    const batch = writeBatch(firestore);
    for (const { id } of notifications)
      batch.update(doc(getCollection(uid), id), { readAt: serverTimestamp() });
    return runWithTimeout(batch.commit());
  }

  return {
    watchNotificationPage(uid, range, onData, onError) {
      const constraints = createPageConstraints(range, (timeMs) => new Date(timeMs));
      return watchQuery(queryNewest(uid, ...constraints), onData, onError);
    },
    async countUnread(uid) {
      const countPromise = getCountFromServer(queryUnread(uid, limit(MAX_UNREAD_COUNT)));
      return (await runWithTimeout(countPromise)).data().count;
    },
    watchUnread: (uid, onData, onError) =>
      watchQuery(queryUnread(uid, limit(MAX_UNREAD_COUNT)), onData, onError),
    markRead,
    async markAllRead(uid) {
      const { docs } = await runWithTimeout(getDocsFromServer(queryUnread(uid)));
      await markRead(uid, docs);
    },
  };
}
