import { useState } from 'react';

import { useServices } from '../../context/ServicesContext';
import { useAsyncAction } from '../useAsyncAction';

/**
 * Picks photos and uploads them in order, passing each key to `onUploaded`. A photo that fails
 * stays in `failures` until it is retried or dismissed. `progress` is null between uploads.
 */
export function useImageUploads(onUploaded) {
  const { mediaStore, photoLibrary } = useServices();
  const [progress, setProgress] = useState(null);
  const [failures, setFailures] = useState([]);
  const [selectionError, setSelectionError] = useState(null);

  const dismissFailure = (photo) =>
    setFailures((current) => current.filter((failure) => failure.photo !== photo));

  const { run: uploadPhotos } = useAsyncAction(async (photos) => {
    for (const [index, photo] of photos.entries()) {
      setProgress({ doneCount: index, totalCount: photos.length });
      dismissFailure(photo);
      try {
        onUploaded(await mediaStore.upload(await photoLibrary.preparePhoto(photo)));
      } catch (error) {
        setFailures((current) => [...current, { photo, error }]);
      }
    }
    setProgress(null);
  });

  async function addPhotos(maxCount) {
    setSelectionError(null);
    const photos = (await photoLibrary.pickPhotos({ maxCount }).catch(setSelectionError)) ?? [];
    // A browser's file dialog has no selection limit.
    if (photos.length > maxCount) setSelectionError('image-count');
    else await uploadPhotos(photos);
  }

  return {
    progress,
    failures,
    selectionError,
    isSettled: progress === null && failures.length === 0,
    addPhotos,
    retryUpload: (photo) => uploadPhotos([photo]),
    dismissFailure,
  };
}
