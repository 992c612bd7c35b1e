/** Picks photos and converts them to files for `MediaStore.upload`. */
import { assertImageSize, DomainError, RENDITION_EDGES } from '@marmar/domain';
import { launchImageLibraryAsync } from 'expo-image-picker';

import { encodePhoto } from './encodePhoto';

const HEIC_FILE_PATTERN = /\.hei[cf]$/i;
const TRANSPARENT_MIME_TYPES = ['image/png', 'image/webp', 'image/gif'];
const UPLOAD_QUALITY = 0.9;

export const photoLibrary = {
  /** Resolves to the picked assets; none if cancelled. The system picker needs no permission. */
  async pickPhotos({ maxCount = 0 } = {}) {
    try {
      const { assets } = await launchImageLibraryAsync({
        mediaTypes: ['images'],
        allowsMultipleSelection: maxCount !== 1,
        selectionLimit: maxCount,
        orderedSelection: true,
      });
      return assets ?? [];
    } catch (error) {
      throw new DomainError('photo-selection-failed', error.message);
    }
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
