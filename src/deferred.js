/**
 * Everything that Home does not need: Firebase, zod, Reanimated and the other screens. It is one
 * chunk because Metro moves any module that two chunks share into a file that loads at start.
 */
import * as screens from './screens';
import { createBackend } from './services/backend';
import { exportPdf } from './services/documents/exportPdf';
import { photoLibrary } from './services/photoLibrary';
import { spreadsheets } from './services/spreadsheets';
import { storedFormats } from './services/storedFormats';

export function createDeferred(backendOptions) {
  return {
    screens,
    services: {
      ...createBackend(backendOptions),
      exportPdf,
      photoLibrary,
      spreadsheets,
      storedFormats,
    },
  };
}
