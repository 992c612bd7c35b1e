import { createUploadQueue } from './createUploadQueue';

/** An upload queue of picked photos, whose results are image keys. */
export function createPhotoQueue({ mediaStore, photoLibrary }, concurrency) {
  async function uploadPhoto(photo, abortSignal) {
    const file = await photoLibrary.preparePhoto(photo);
    return abortSignal.aborted ? null : mediaStore.upload(file);
  }
  return createUploadQueue({ upload: uploadPhoto, concurrency });
}
