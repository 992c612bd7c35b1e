/**
 * `attachments/{id}` describes a file, and its `chunks` hold the bytes. A commit may touch 10 MiB of
 * documents, so every chunk is written by itself.
 */
import { DomainError } from '@marmar/domain';
import { FieldValue, GrpcStatus, Timestamp } from 'firebase-admin/firestore';

import { awaitAll } from '../awaitAll.js';
import { ignoreGrpcStatus } from '../ignoreGrpcStatus.js';

// A Firestore document holds 1,048,576 bytes, its path and field names included.
const CHUNK_BYTE_COUNT = 1_000_000;
// Chunks outlive their attachment, so that `endChunkExpiry` has time for every redelivery.
const CHUNK_GRACE_PERIOD_MS = 2 * 24 * 60 * 60 * 1000;

export const getAttachmentReference = (attachmentId, { firestore }) =>
  firestore.doc(`attachments/${attachmentId}`);

const getChunks = (attachmentId, dependencies) =>
  getAttachmentReference(attachmentId, dependencies).collection('chunks');

const listChunkReferences = (attachmentId, byteCount, dependencies) =>
  Array.from({ length: Math.ceil(byteCount / CHUNK_BYTE_COUNT) }, (_, index) =>
    getChunks(attachmentId, dependencies).doc(String(index)),
  );

/** Keeps a chunk that exists, so that a slow duplicate call cannot make a bound file expire. */
export function writeChunks(attachmentId, { bytes, expiresAt }, dependencies) {
  return awaitAll(
    listChunkReferences(attachmentId, bytes.length, dependencies).map((reference, index) =>
      reference
        .create({
          bytes: bytes.subarray(index * CHUNK_BYTE_COUNT, (index + 1) * CHUNK_BYTE_COUNT),
          expiresAt: Timestamp.fromMillis(expiresAt.toMillis() + CHUNK_GRACE_PERIOD_MS),
        })
        .catch(ignoreGrpcStatus(GrpcStatus.ALREADY_EXISTS)),
    ),
  );
}

export async function readChunks(attachmentId, byteCount, dependencies) {
  const snapshots = await dependencies.firestore.getAll(
    ...listChunkReferences(attachmentId, byteCount, dependencies),
  );
  if (!snapshots.every((snapshot) => snapshot.exists))
    throw new DomainError('not-found', `attachment ${attachmentId} lacks a chunk`);
  return Buffer.concat(snapshots.map((snapshot) => snapshot.get('bytes')));
}

/** Handler of the trigger that follows an attachment's binding. Idempotent. */
export async function endChunkExpiry(attachmentId, dependencies) {
  const { docs } = await getChunks(attachmentId, dependencies).select().get();
  await awaitAll(
    docs.map(({ ref }) =>
      ref.update({ expiresAt: FieldValue.delete() }).catch(ignoreGrpcStatus(GrpcStatus.NOT_FOUND)),
    ),
  );
}

/** Idempotent. Call it before the ids leave their request, so that a retry still finds them. */
export async function deleteAttachments(attachmentIds, dependencies) {
  for (const attachmentId of attachmentIds ?? []) {
    const { docs } = await getChunks(attachmentId, dependencies).select().get();
    await awaitAll(docs.map(({ ref }) => ref.delete()));
    await getAttachmentReference(attachmentId, dependencies).delete();
  }
}

/** Binding clears `uploaderId`, so what a staff member attached to a request stays. */
export async function deleteUnsentAttachments(uploaderId, dependencies) {
  const { docs } = await dependencies.firestore
    .collection('attachments')
    .where('uploaderId', '==', uploaderId)
    .get();
  await deleteAttachments(
    docs.map(({ id }) => id),
    dependencies,
  );
}
