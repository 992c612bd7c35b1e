import { fromBase64 } from '@exodus/bytes/base64.js';

import { fetchImage } from './documents/fetchImage';
import { shareFile } from './shareFile';

// Not every app that receives a shared image accepts WebP.
const IMAGE_OPTIONS = { rendition: 'zoom', format: 'jpeg', maxEdge: Infinity, quality: 0.9 };
const UNSAFE_FILE_NAME_PATTERN = /[\s/\\:*?"<>|[\]^#%]+/g;

/** Shares a stored image as a JPEG file named after `title`. */
export async function shareImage(mediaStore, imageKey, { title, text }) {
  const { base64, mimeType } = await fetchImage(mediaStore, imageKey, IMAGE_OPTIONS);
  const fileName = `${title.replace(UNSAFE_FILE_NAME_PATTERN, ' ').trim()}.jpg`;
  await shareFile({ fileName, bytes: fromBase64(base64), mimeType, text });
}
