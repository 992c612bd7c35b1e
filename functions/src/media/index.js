import { onDocumentCreated } from 'firebase-functions/v2/firestore';
import { onSchedule } from 'firebase-functions/v2/scheduler';

import { bindCallable } from '../callable.js';
import { createRoomPreviews } from './previews/createRoomPreviews.js';
import { runPreviewJob } from './previews/previewJobs.js';
import { removeUnusedImages } from './removeUnusedImages.js';
import { uploadImage } from './uploadImage.js';

/** An instance that holds decoded photos or scenes in memory takes one call at a time. */
export const IMAGE_PROCESSING_OPTIONS = { memory: '1GiB', concurrency: 1 };

export const createMediaFunctions = (dependencies) => ({
  uploadImage: bindCallable(uploadImage, dependencies, IMAGE_PROCESSING_OPTIONS),
  createRoomPreviews: bindCallable(createRoomPreviews, dependencies, IMAGE_PROCESSING_OPTIONS),
  // Fridays at 03:00. A failed run is not retried, since the next one repeats its work.
  removeUnusedImages: onSchedule(
    {
      schedule: '0 3 * * 5',
      timeZone: 'Africa/Cairo',
      maxInstances: 1,
      memory: '1GiB',
      timeoutSeconds: 540,
    },
    () => removeUnusedImages(dependencies),
  ),
  runPreviewJob: onDocumentCreated(
    { document: 'previewJobs/{jobId}', retry: true, maxInstances: 10, ...IMAGE_PROCESSING_OPTIONS },
    ({ data }) => runPreviewJob(data, dependencies),
  ),
});
