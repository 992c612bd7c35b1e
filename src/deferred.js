/**
 * Everything that Home does not need: Firebase, zod, Reanimated and the other screens. It is one
 * chunk because Metro moves any module that two chunks share into a file that loads at start.
 */
import * as screens from './screens';
import { attachmentFiles } from './services/attachments/attachmentFiles';
import { createAttachmentUploader } from './services/attachments/createAttachmentUploader';
import { createBackend } from './services/backend';
import { createSubmissionController } from './services/createSubmissionController';
import { exportPdf } from './services/documents/exportPdf';
import { loadDocumentImages } from './services/documents/loadDocumentImages';
import { photoLibrary } from './services/photoLibrary';
import { spreadsheets } from './services/spreadsheets';
import { storedFormats } from './services/storage/storedFormats';
import { runInNewTask } from './utils/runInNewTask';

/**
 * An import is evaluated on first use (`inlineRequires`). zod and Firebase are first used in
 * separate tasks, so that input is handled between them.
 */
export async function createDeferred(backendOptions) {
  const deviceModules = await runInNewTask(() => ({ storedFormats, createSubmissionController }));
  const backend = await runInNewTask(() => createBackend(backendOptions));
  const attachmentUploader = createAttachmentUploader({ ...backend, attachmentFiles });
  return {
    screens,
    ...deviceModules,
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
