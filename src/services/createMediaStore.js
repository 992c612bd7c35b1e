import { createImageUrl } from '@marmar/domain/webPaths';

/** The production MediaStore. It loads at start, so it reaches Firebase through `loadMediaApi`. */
export function createMediaStore({ imageEndpoint, loadMediaApi }) {
  return {
    /** `file` is `{ base64, mimeType }`. Resolves to the image's key. */
    upload: async (file) => (await loadMediaApi()).uploadImage(file),
    /** Resolves once the room previews of `{ textureImageKey, type }` are stored. */
    createPreviews: async (product) => (await loadMediaApi()).createRoomPreviews(product),
    urlFor: (imageKey, rendition) => createImageUrl(imageEndpoint, imageKey, rendition),
  };
}
