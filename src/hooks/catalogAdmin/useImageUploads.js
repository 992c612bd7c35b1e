import { useEffect, useState } from 'react';

import { useServices } from '../../context/ServicesContext';
import { createPhotoQueue } from '../../services/createPhotoQueue';
import { useStoreSelector } from '../../state/useStoreSelector';

/**
 * Picks photos and uploads them, calling `onUploaded(imageKey, insertImageKey)` for each.
 * `insertImageKey(imageKeys)` returns a list with the key in the picked order, after a retry too. A
 * photo that fails stays in `failures` until it is retried or dismissed.
 */
export function useImageUploads(onUploaded) {
  const { mediaStore, photoLibrary } = useServices();
  const [queue] = useState(() => createPhotoQueue({ mediaStore, photoLibrary }));
  const { entries, progress } = useStoreSelector(queue);
  const [selectionError, setSelectionError] = useState(null);
  const failures = entries.flatMap(({ file, error }) => (error ? { photo: file, error } : []));

  useEffect(() => queue.cancelUploads, [queue]);

  async function uploadPhoto(photo) {
    const { result } = await queue.enqueueFile(photo);
    if (result) onUploaded(result, (imageKeys) => queue.insertResult(imageKeys, photo));
  }

  async function addPhotos(maxCount) {
    setSelectionError(null);
    const photos = (await photoLibrary.pickPhotos({ maxCount }).catch(setSelectionError)) ?? [];
    // A browser's file dialog has no selection limit.
    if (photos.length > maxCount) setSelectionError('image-count');
    else photos.forEach(uploadPhoto);
  }

  return {
    progress,
    failures,
    selectionError,
    isSettled: progress === null && failures.length === 0,
    addPhotos,
    retryUpload: uploadPhoto,
    dismissFailure: (photo) => queue.removeFiles([photo]),
    cancelUploads: queue.cancelUploads,
  };
}
