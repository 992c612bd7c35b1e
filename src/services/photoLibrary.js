/** Picks photos and converts them to files for `MediaStore.upload`. */
import { assertImageSize, DomainError, RENDITION_EDGES } from '@marmar/domain';
import { getDocumentAsync } from 'expo-document-picker';
import { launchImageLibraryAsync } from 'expo-image-picker';
import { Image, Platform } from 'react-native';

import { encodePhoto } from './encodePhoto';

const HEIC_FILE_PATTERN = /\.hei[cf]$/i;
const TRANSPARENT_MIME_TYPES = ['image/png', 'image/webp', 'image/gif'];
const UPLOAD_QUALITY = 0.9;

/** Resolves to the picked assets; none if cancelled. The system pickers need no permission. */
async function openPicker(launchPicker, options) {
  try {
    return (await launchPicker(options)).assets ?? [];
  } catch (error) {
    throw new DomainError('photo-selection-failed', error.message);
  }
}

function pickPhotos({ maxCount = 0 } = {}) {
  return openPicker(launchImageLibraryAsync, {
    mediaTypes: ['images'],
    allowsMultipleSelection: maxCount !== 1,
    selectionLimit: maxCount,
    orderedSelection: true,
  });
}

/** Returns a picked document in the photo picker's format, with a size of 0 if it is unreadable. */
async function convertToPhoto({ uri, name, size, mimeType, file }) {
  const [width, height] = await new Promise((resolve) =>
    Image.getSize(
      uri,
      (...dimensions) => resolve(dimensions),
      () => resolve([0, 0]),
    ),
  );
  return { uri, file, mimeType, width, height, fileName: name, fileSize: size };
}

// Some systems report no MIME type for a HEIC file.
const isImageDocument = ({ name, mimeType }) =>
  mimeType?.startsWith('image/') || HEIC_FILE_PATTERN.test(name);

export const photoLibrary = {
  pickPhotos,

  /**
   * Resolves to `{ photos, skippedNames }`. Only iOS uses the photo picker: Android's hides file
   * names, and the browser's refuses the whole selection when one file is not an image.
   */
  async pickNamedPhotos() {
    if (Platform.OS === 'ios') return { photos: await pickPhotos(), skippedNames: [] };
    const documents = await openPicker(getDocumentAsync, {
      type: 'image/*',
      multiple: true,
      base64: false,
    });
    return {
      photos: await Promise.all(documents.filter(isImageDocument).map(convertToPhoto)),
      skippedNames: documents.filter((asset) => !isImageDocument(asset)).map(({ name }) => name),
    };
  },

  /** Converts any format that the device decodes, HEIC included, and reduces it to the zoom size. */
  async preparePhoto(photo) {
    assertImageSize({ byteCount: photo.fileSize, pixelCount: photo.width * photo.height });
    // JPEG would turn transparent pixels black.
    const format = TRANSPARENT_MIME_TYPES.includes(photo.mimeType) ? 'webp' : 'jpeg';
    try {
      return await encodePhoto(photo, {
        format,
        maxEdge: RENDITION_EDGES.zoom,
        quality: UPLOAD_QUALITY,
      });
    } catch (error) {
      throw new DomainError(
        HEIC_FILE_PATTERN.test(photo.fileName) ? 'image-heic-unsupported' : 'image-invalid',
        `${photo.mimeType} file cannot be decoded: ${error.message}`,
      );
    }
  },
};
