import { DomainError } from '@marmar/domain/errors';

/** MediaStore that takes the sample images from `sampleStore`, and all else from `serverStore`. */
export function createDevMediaStore({ sampleStore, serverStore }) {
  let shouldFailNextUpload = false;

  return {
    async upload(file) {
      if (!shouldFailNextUpload) return serverStore.upload(file);
      shouldFailNextUpload = false;
      throw new DomainError('unreachable', 'upload failed because failNextUpload was called');
    },
    createPreviews: serverStore.createPreviews,
    urlFor: (imageKey, rendition) =>
      sampleStore.urlFor(imageKey, rendition) ?? serverStore.urlFor(imageKey, rendition),
    failNextUpload() {
      shouldFailNextUpload = true;
    },
  };
}
