import { callWithProgress } from './callWithProgress';

const DOWNLOAD_TIMEOUT_MS = 600_000;

export function createAttachmentApi({ auth, callFunction }, functionsBaseUrl) {
  return {
    /** `options` is `{ abortSignal, onProgress(fraction) }`. Resolves to `{ attachmentId }`. */
    uploadAttachment: (data, options) =>
      callWithProgress(`${functionsBaseUrl}/uploadAttachment`, data, {
        ...options,
        user: auth.currentUser,
      }),
    /** `{ requestId, attachmentId }` -> `{ fileName, mimeType, base64 }` */
    getAttachment: (data) =>
      callFunction('getAttachment', data, { timeoutMs: DOWNLOAD_TIMEOUT_MS }),
    claimAttachment: (attachmentId) => callFunction('claimAttachment', { attachmentId }),
    removeAttachment: (data) => callFunction('removeAttachment', data),
  };
}
