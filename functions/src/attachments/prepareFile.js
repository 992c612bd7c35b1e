/** Decides what an uploaded file is from its content, and gives it a name that is safe to save. */
import {
  assertAttachmentSize,
  DomainError,
  MAX_ATTACHMENT_PHOTO_EDGE,
  stripInvisibleControls,
} from '@marmar/domain';
import { fileTypeFromBuffer } from 'file-type/core';

import { decodeImage } from '../media/decodeImage.js';

const PHOTO_EXTENSIONS = ['jpg', 'png', 'webp'];
const DOCUMENT_EXTENSIONS = ['pdf', 'dwg', 'xlsx', 'xls', 'ods'];
const JPEG_TYPE = { ext: 'jpg', mime: 'image/jpeg' };
const XLS_TYPE = { ext: 'xls', mime: 'application/vnd.ms-excel' };
const XLS_STREAM_NAME = Buffer.from('Workbook\0', 'utf16le');
const PHOTO_QUALITY = 85;
// At 3 UTF-8 bytes per code unit, a name stays within a file system's 255 bytes.
const MAX_BASE_NAME_LENGTH = 80;

async function detectType(bytes) {
  // A corrupt archive throws.
  const type = await fileTypeFromBuffer(bytes).catch(() => undefined);
  // Excel 97 shares its container format with Word documents and Windows installers.
  return type?.ext === 'cfb' && bytes.includes(XLS_STREAM_NAME) ? XLS_TYPE : type;
}

/** The extension is always that of the content, because it selects the program that opens the file. */
function createFile(fileName, bytes, { ext, mime }) {
  const baseName = stripInvisibleControls(fileName)
    .replace(/\.[a-z]{2,4}$/i, '')
    .slice(0, MAX_BASE_NAME_LENGTH)
    .replace(/[\s\p{Cc}\p{Cs}/\\:*?"<>|[\]^]+/gu, ' ')
    .replace(/^[. ]+|[. ]+$/g, '');
  return { fileName: `${baseName || 'file'}.${ext}`, mimeType: mime, bytes };
}

/** Returns `{ fileName, mimeType, bytes }`. A photo becomes an upright JPEG without metadata. */
export async function prepareFile(fileName, bytes) {
  assertAttachmentSize(bytes.length);
  const type = await detectType(bytes);
  if (DOCUMENT_EXTENSIONS.includes(type?.ext)) return createFile(fileName, bytes, type);
  if (!PHOTO_EXTENSIONS.includes(type?.ext)) {
    throw new DomainError(
      type?.ext === 'heic' ? 'image-heic-unsupported' : 'attachment-type',
      `file type must be one of ${[...PHOTO_EXTENSIONS, ...DOCUMENT_EXTENSIONS]}, got ${type?.ext}`,
    );
  }
  const photo = await decodeImage(bytes, MAX_ATTACHMENT_PHOTO_EDGE);
  const photoBytes = await photo.jpeg({ quality: PHOTO_QUALITY }).toBuffer();
  assertAttachmentSize(photoBytes.length);
  return createFile(fileName, photoBytes, JPEG_TYPE);
}
