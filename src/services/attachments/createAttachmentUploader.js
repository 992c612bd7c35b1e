/** The app's attachment uploads, which continue while the user moves between screens. */
import { createStore } from '../../utils/createStore';
import { createUploadQueue } from '../createUploadQueue';

/** A file is `{ uploadId, fileName, byteCount, asset, requestId?, onUploaded(result) }`. */
export function createAttachmentUploader({ attachmentApi, attachmentFiles }) {
  const queue = createUploadQueue({ upload: uploadFile, concurrency: 2 });
  const fractionsByUploadId = createStore({});
  // The server recognizes a retry by its bytes, which a second photo conversion may not repeat.
  const base64ByFile = new WeakMap();
  let userId = null;

  const findFiles = (matchesEntry) =>
    queue
      .getState()
      .entries.filter(matchesEntry)
      .map(({ file }) => file);

  async function uploadFile(file, abortSignal) {
    const { uploadId, fileName, asset, requestId } = file;
    const onProgress = (fraction) => fractionsByUploadId.setState({ [uploadId]: fraction });
    if (!base64ByFile.has(file)) base64ByFile.set(file, await attachmentFiles.readAsset(asset));
    return attachmentApi.uploadAttachment(
      { uploadId, fileName, requestId, base64: base64ByFile.get(file) },
      { abortSignal, onProgress },
    );
  }

  /** Uploads or retries `file`. It stays in `queue` until it succeeds or is cancelled. */
  async function startUpload(file) {
    fractionsByUploadId.setState({ [file.uploadId]: 0 });
    const { result } = await queue.enqueueFile(file);
    if (!result) return;
    base64ByFile.delete(file);
    file.onUploaded(result);
    queue.removeFiles([file]);
  }

  function cancelUpload(uploadId) {
    queue.removeFiles(findFiles(({ file }) => file.uploadId === uploadId));
  }

  function retryUploads(errorCode) {
    findFiles(({ error }) => error?.code === errorCode).forEach(startUpload);
  }

  /** Signing out drops every file. Signing in retries those that the guests' quota refused. */
  function switchUser(nextUserId) {
    if (nextUserId === userId) return;
    if (userId) queue.removeFiles(findFiles(() => true));
    else retryUploads('guest-upload-limit');
    userId = nextUserId;
  }

  return { queue, fractionsByUploadId, startUpload, cancelUpload, retryUploads, switchUser };
}
