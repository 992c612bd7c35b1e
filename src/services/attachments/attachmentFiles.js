/** Picks, reads and opens the files of a request on this device. */
import {
  assertAttachmentSize,
  assertImageSize,
  DomainError,
  MAX_ATTACHMENT_PHOTO_EDGE,
} from '@marmar/domain';
import { getDocumentAsync } from 'expo-document-picker';
import { launchCameraAsync, requestCameraPermissionsAsync } from 'expo-image-picker';

import { encodePhoto } from '../encodePhoto';
import { photoLibrary } from '../photoLibrary';
import { openFile, readBase64 } from './fileAccess';

// Matches a MIME type or a file name.
const CAMERA_FORMAT_PATTERN = /[./](jpe?g|hei[cf])$/i;
const PHOTO_OPTIONS = { format: 'jpeg', maxEdge: MAX_ATTACHMENT_PHOTO_EDGE, quality: 0.85 };

async function takePhoto() {
  const { granted } = await requestCameraPermissionsAsync();
  if (!granted) throw new DomainError('camera-denied', 'camera permission is not granted');
  const { assets } = await launchCameraAsync({ mediaTypes: ['images'] });
  // The camera's own file name is a UUID.
  return (assets ?? []).map(({ fileName, ...asset }) => asset);
}

async function pickDocuments() {
  // No type filter: providers and chat apps label DWG files with many different MIME types.
  const { assets } = await getDocumentAsync({ multiple: true, base64: false });
  return (assets ?? []).map((asset) => ({ ...asset, fileName: asset.name, fileSize: asset.size }));
}

const PICKERS_BY_SOURCE = {
  documents: pickDocuments,
  library: (maxCount) => photoLibrary.pickPhotos({ maxCount }),
  camera: takePhoto,
};

/** Resolves to null for a file that this device cannot decode: the server then names its type. */
function convertCameraPhoto(asset) {
  assertImageSize({ byteCount: asset.fileSize, pixelCount: asset.width * asset.height });
  return encodePhoto(asset, PHOTO_OPTIONS).catch(() => null);
}

export const attachmentFiles = {
  /** Resolves to assets of `{ uri, fileName?, fileSize?, mimeType? }`; none if cancelled. */
  pickAssets: (source, maxCount) => PICKERS_BY_SOURCE[source](maxCount),

  /** Resolves to the base64 to upload. A JPEG or HEIC photo becomes a smaller, upright JPEG. */
  async readAsset(asset) {
    const isPhoto = [asset.mimeType, asset.fileName].some((text) =>
      CAMERA_FORMAT_PATTERN.test(text),
    );
    const photo = isPhoto && (await convertCameraPhoto(asset));
    if (photo) return photo.base64;
    assertAttachmentSize(asset.fileSize);
    return readBase64(asset).catch((error) => {
      throw new DomainError('attachment-unreadable', `file is unreadable: ${error.name}`);
    });
  },

  openFile,
};
