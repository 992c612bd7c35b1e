/** The production MediaStore. It loads at start, so it reaches Firebase through `loadMediaApi`. */
export function createMediaStore({ imageEndpoint, loadMediaApi }) {
  return {
    /** `file` is `{ base64, mimeType }`. Resolves to the image's key. */
    upload: async (file) => (await loadMediaApi()).uploadImage(file),
    urlFor: (imageKey, rendition = 'thumbnail') =>
      `${imageEndpoint}?key=${encodeURIComponent(imageKey)}&rendition=${rendition}`,
  };
}

/** The URL of `getImage` in the default region, which the Functions client also assumes. */
export function getImageEndpoint(projectId) {
  return `https://us-central1-${projectId}.cloudfunctions.net/getImage`;
}
