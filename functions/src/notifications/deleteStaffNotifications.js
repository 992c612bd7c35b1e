import { FieldValue } from 'firebase-admin/firestore';

import { awaitAll } from '../awaitAll.js';
import { CUSTOMER_NOTIFICATION_TYPE } from './notifyUsers.js';

/** A removed member still reads their own notifications, which name others' projects and discounts. */
export async function deleteStaffNotifications(uid, { firestore }) {
  const profileReference = firestore.doc(`users/${uid}`);
  const { docs } = await profileReference
    .collection('notifications')
    .where('type', '!=', CUSTOMER_NOTIFICATION_TYPE)
    .select()
    .get();
  if (docs.length === 0) return;
  const writer = firestore.bulkWriter();
  await awaitAll([...docs.map(({ ref }) => writer.delete(ref)), writer.close()]);
  await profileReference.update({ latestNotification: FieldValue.delete() });
}
