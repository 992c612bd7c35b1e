import { onRequest } from 'firebase-functions/v2/https';

import { bindCallable } from '../callable.js';
import { getImage } from './getImage.js';
import { uploadImage } from './uploadImage.js';

// A progressive JPEG at the pixel limit is decoded whole, so an instance takes one at a time.
const UPLOAD_OPTIONS = { memory: '1GiB', concurrency: 1 };

export const createMediaFunctions = (dependencies) => ({
  uploadImage: bindCallable(uploadImage, dependencies, UPLOAD_OPTIONS),
  getImage: onRequest({ cors: true }, (request, response) =>
    getImage(request, response, dependencies),
  ),
});
