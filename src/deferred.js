/**
 * The chunk with what browsing does not need: zod, Reanimated, the forms and the other screens. They
 * stay together because Metro loads any module that two chunks share at start.
 */
import * as migrations from '@marmar/domain/requests/migrations';
import * as z from 'zod';

import * as components from './components/deferredComponents';
import * as screens from './screens';
import { attachmentFiles } from './services/attachments/attachmentFiles';
import { createAttachmentUploader } from './services/attachments/createAttachmentUploader';
import { createSubmissionController } from './services/createSubmissionController';
import { exportPdf } from './services/documents/exportPdf';
import { loadDocumentImages } from './services/documents/loadDocumentImages';
import { photoLibrary } from './services/photoLibrary';
import { spreadsheets } from './services/spreadsheets';
import { storedFormats } from './services/storage/storedFormats';
import { addSampleLine } from './utils/quoteCart/addSampleLine';

// Otherwise zod compiles a schema with `new Function`, which the Content Security Policy forbids.
z.config({ jitless: true });

/** Returns the part that works without the back end. */
export const getDeviceModules = () => ({ addSampleLine, components, storedFormats });

/** Returns the part that needs the back end. */
export function connectBackend(createBackend, backendOptions) {
  const backend = createBackend({ ...backendOptions, migrations });
  const attachmentUploader = createAttachmentUploader({ ...backend, attachmentFiles });
  return {
    screens,
    createSubmissionController,
    services: {
      ...backend,
      attachmentFiles,
      attachmentUploader,
      exportPdf,
      loadDocumentImages,
      photoLibrary,
      spreadsheets,
    },
  };
}
