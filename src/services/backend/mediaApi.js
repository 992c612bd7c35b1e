const UPLOAD_TIMEOUT_MS = 120_000;

export function createMediaApi({ callFunction }) {
  return {
    uploadImage: async ({ base64 }) =>
      (await callFunction('uploadImage', { base64 }, { timeoutMs: UPLOAD_TIMEOUT_MS })).imageKey,
    createRoomPreviews: ({ textureImageKey, type }) =>
      callFunction('createRoomPreviews', { textureImageKey, type }),
  };
}
