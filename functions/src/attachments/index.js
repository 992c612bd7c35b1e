import { onDocumentUpdated } from 'firebase-functions/v2/firestore';

import { bindCallable } from '../callable.js';
import { endChunkExpiry } from './attachmentStorage.js';
import { claimAttachment } from './claimAttachment.js';
import { getAttachment } from './getAttachment.js';
import { removeAttachment } from './removeAttachment.js';
import { uploadAttachment } from './uploadAttachment.js';

// A file travels as up to 14 MB of JSON, within the 32 MB limit, and a call holds several copies of
// it. An upload may also decode a photo whole, and its timeout includes a slow client's transfer.
const UPLOAD_OPTIONS = { memory: '1GiB', concurrency: 1, maxInstances: 20, timeoutSeconds: 900 };
const DOWNLOAD_OPTIONS = { memory: '1GiB', concurrency: 8, timeoutSeconds: 900 };

export const createAttachmentFunctions = (dependencies) => ({
  uploadAttachment: bindCallable(uploadAttachment, dependencies, UPLOAD_OPTIONS),
  getAttachment: bindCallable(getAttachment, dependencies, DOWNLOAD_OPTIONS),
  claimAttachment: bindCallable(claimAttachment, dependencies),
  removeAttachment: bindCallable(removeAttachment, dependencies),
  // A separate function, so that rewriting chunks does not delay the numbering of later requests.
  endChunkExpiry: onDocumentUpdated(
    { document: 'attachments/{attachmentId}', retry: true },
    ({ data, params }) =>
      data.after.get('requestId') ? endChunkExpiry(params.attachmentId, dependencies) : null,
  ),
});
