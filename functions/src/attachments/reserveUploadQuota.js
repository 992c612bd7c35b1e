import { DomainError, getCairoDate, MEGABYTE } from '@marmar/domain';

/** Bytes per Cairo day: for all guests together, and for each customer. Staff have no quota. */
export const DAILY_QUOTAS = {
  guest: { maxByteCount: 500 * MEGABYTE, errorCode: 'guest-upload-limit' },
  customer: { maxByteCount: 200 * MEGABYTE, errorCode: 'account-upload-limit' },
};

/** Adds `byteCount` to the caller's usage, or throws. It reads, so call it before any write. */
export async function reserveUploadQuota(
  transaction,
  { caller, byteCount, expiresAt },
  { firestore, getNow },
) {
  const quota = DAILY_QUOTAS[caller.role];
  if (!quota) return;
  const parent = caller.uid ? firestore.doc(`users/${caller.uid}`) : firestore;
  const snapshot = await transaction.get(
    parent.collection('uploadUsage').doc(getCairoDate(getNow())),
  );
  const totalByteCount = (snapshot.get('byteCount') ?? 0) + byteCount;
  if (totalByteCount > quota.maxByteCount) {
    throw new DomainError(
      quota.errorCode,
      `daily ${caller.role} byteCount must be at most ${quota.maxByteCount}, got ${totalByteCount}`,
    );
  }
  transaction.set(snapshot.ref, { byteCount: totalByteCount, expiresAt });
}
