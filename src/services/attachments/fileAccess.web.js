/** Reads a picked file, and saves a downloaded one. No file is rendered in the app's origin. */
import { fromBase64, toBase64 } from '@exodus/bytes/base64.js';

import { readDocumentBytes, saveFile } from '../files';

export async function readBase64(asset) {
  return toBase64(await readDocumentBytes(asset));
}

export function openFile({ fileName, mimeType, base64 }) {
  return saveFile({ fileName, mimeType, bytes: fromBase64(base64) });
}
