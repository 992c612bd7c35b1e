/**
 * A mark and sweep of `images`. One run stamps `unusedSince` on an image that nothing refers to, and
 * a run after the grace period deletes it, so an open form or a device's older catalog keeps it.
 */
import { RENDITION_EDGES } from '@marmar/domain';
import { FieldValue, GrpcStatus, Timestamp } from 'firebase-admin/firestore';

import { ignoreGrpcStatus } from '../ignoreGrpcStatus.js';
import { readCatalogImageKeys, readOfferImageKeys } from './readImageReferences.js';

const GRACE_PERIOD_MS = 30 * 24 * 60 * 60 * 1000;

/** The precondition keeps an image that was uploaded again after `snapshot` was read. */
async function deleteImage({ ref, updateTime }) {
  const batch = ref.firestore.batch().delete(ref, { lastUpdateTime: updateTime });
  for (const name of Object.keys(RENDITION_EDGES))
    batch.delete(ref.collection('renditions').doc(name));
  await batch.commit().catch(ignoreGrpcStatus(GrpcStatus.FAILED_PRECONDITION));
}

export async function removeUnusedImages({ firestore, getNow }) {
  const now = Timestamp.fromDate(getNow());
  const { docs } = await firestore.collection('images').get();
  const catalogKeys = await readCatalogImageKeys(firestore);
  const expiredSnapshots = [];

  for (const snapshot of docs) {
    const { unusedSince, isInOffer } = snapshot.data();
    if (isInOffer || catalogKeys.has(snapshot.id)) {
      if (unusedSince) await snapshot.ref.update({ unusedSince: FieldValue.delete() });
    } else if (!unusedSince) {
      await snapshot.ref.update({ unusedSince: now });
    } else if (now.toMillis() - unusedSince.toMillis() >= GRACE_PERIOD_MS) {
      expiredSnapshots.push(snapshot);
    }
  }
  if (expiredSnapshots.length === 0) return;

  // A sent offer is permanent, so `isInOffer` spares later runs this read.
  const offerKeys = await readOfferImageKeys(firestore);
  for (const snapshot of expiredSnapshots) {
    if (offerKeys.has(snapshot.id)) await snapshot.ref.update({ isInOffer: true });
    else await deleteImage(snapshot);
  }
}
