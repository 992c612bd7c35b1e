import { FieldValue, Timestamp } from 'firebase-admin/firestore';

/** Resolves to whether all of `imageKeys` are stored, and cancels their pending removal. */
export function reuseImages({ firestore }, imageKeys) {
  return firestore.runTransaction(async (transaction) => {
    const snapshots = await transaction.getAll(
      ...imageKeys.map((imageKey) => firestore.doc(`images/${imageKey}`)),
    );
    for (const { ref } of snapshots.filter((snapshot) => snapshot.get('unusedSince')))
      transaction.update(ref, { unusedSince: FieldValue.delete() });
    return snapshots.every(({ exists }) => exists);
  });
}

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
