import { onDocumentCreated } from 'firebase-functions/v2/firestore';

import { bindCallable } from '../callable.js';
import { createRoomPreviews } from './previews/createRoomPreviews.js';
import { runPreviewJob } from './previews/previewJobs.js';
import { uploadImage } from './uploadImage.js';

/** An instance that holds decoded photos or scenes in memory takes one call at a time. */
export const IMAGE_PROCESSING_OPTIONS = { memory: '1GiB', concurrency: 1 };

export const createMediaFunctions = (dependencies) => ({
  uploadImage: bindCallable(uploadImage, dependencies, IMAGE_PROCESSING_OPTIONS),
  createRoomPreviews: bindCallable(createRoomPreviews, dependencies, IMAGE_PROCESSING_OPTIONS),
  runPreviewJob: onDocumentCreated(
    { document: 'previewJobs/{jobId}', retry: true, maxInstances: 10, ...IMAGE_PROCESSING_OPTIONS },
    ({ data }) => runPreviewJob(data, dependencies),
  ),
});
