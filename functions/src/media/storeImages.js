import { Timestamp } from 'firebase-admin/firestore';

/** Stores `images`, each `{ imageKey, renditions: [{ rendition, bytes }] }`, in one commit. */
export function storeImages({ firestore, getNow }, images) {
  const batch = firestore.batch();
  for (const { imageKey, renditions } of images) {
    const imageReference = firestore.doc(`images/${imageKey}`);
    batch.set(imageReference, { createdAt: Timestamp.fromDate(getNow()) });
    for (const { rendition, bytes } of renditions) {
      batch.set(imageReference.collection('renditions').doc(rendition), { bytes });
    }
  }
  return batch.commit();
}
