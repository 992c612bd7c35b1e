/** Previews made in the background: an import can change more types than one call can render. */
import { ensureRoomPreviews } from './ensureRoomPreviews.js';

export function enqueuePreviewJob(firestore, transaction, { textureImageKey, type }) {
  transaction.create(firestore.collection('previewJobs').doc(), { textureImageKey, type });
}

export async function runPreviewJob(jobSnapshot, dependencies) {
  await ensureRoomPreviews(dependencies, jobSnapshot.data());
  await jobSnapshot.ref.delete();
}
