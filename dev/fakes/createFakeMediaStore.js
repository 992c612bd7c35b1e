import { hashText } from '../../src/utils/hashText';

/** MediaStore that keeps uploads in memory. Any other key goes to `getPlaceholderUrl`. */
export function createFakeMediaStore(getPlaceholderUrl) {
  const uploadedUrls = new Map();

  return {
    async upload({ base64, mimeType }) {
      const imageKey = `upload-${hashText(base64)}`;
      uploadedUrls.set(imageKey, `data:${mimeType};base64,${base64}`);
      return imageKey;
    },
    createPreviews: async () => ({}),
    urlFor: (imageKey, rendition) =>
      uploadedUrls.get(imageKey) ?? getPlaceholderUrl(imageKey, rendition),
  };
}
