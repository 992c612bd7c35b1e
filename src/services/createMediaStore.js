/** The production MediaStore. It loads at start, so it reaches Firebase through `loadMediaApi`. */
export function createMediaStore({ imageEndpoint, loadMediaApi }) {
  return {
    /** `file` is `{ base64, mimeType }`. Resolves to the image's key. */
    upload: async (file) => (await loadMediaApi()).uploadImage(file),
    urlFor: (imageKey, rendition = 'thumbnail') =>
      `${imageEndpoint}?key=${encodeURIComponent(imageKey)}&rendition=${rendition}`,
  };
}
