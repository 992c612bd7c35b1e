/** MediaStore that keeps uploads in memory and serves the bundled sample images. */
import { DomainError } from '@marmar/domain/errors';
import { Asset } from 'expo-asset';

import { hashText } from '../../src/utils/hashText';

const sampleImages = require.context('../sample-catalog/images', false, /\.webp$/);
const samplePaths = new Set(sampleImages.keys());
const PLACEHOLDER_PATH = './bianco-carrara-slab.webp';

export function createFakeMediaStore() {
  const uploadedUrls = new Map();
  let shouldFailNextUpload = false;

  return {
    async upload({ base64, mimeType }) {
      if (shouldFailNextUpload) {
        shouldFailNextUpload = false;
        throw new DomainError('unreachable', 'upload failed because failNextUpload was called');
      }
      const imageKey = `upload-${hashText(base64)}`;
      uploadedUrls.set(imageKey, `data:${mimeType};base64,${base64}`);
      return imageKey;
    },
    /** A key uploaded before a reload, or on another device, gets the placeholder. */
    urlFor(imageKey) {
      if (uploadedUrls.has(imageKey)) return uploadedUrls.get(imageKey);
      const samplePath = `./${imageKey}.webp`;
      return Asset.fromModule(
        sampleImages(samplePaths.has(samplePath) ? samplePath : PLACEHOLDER_PATH),
      ).uri;
    },
    failNextUpload() {
      shouldFailNextUpload = true;
    },
  };
}
