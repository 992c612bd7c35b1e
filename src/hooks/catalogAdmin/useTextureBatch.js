import { DomainError } from '@marmar/domain';
import { useCallback, useEffect, useState } from 'react';

import { useCatalog } from '../../context/CatalogContext';
import { useServices } from '../../context/ServicesContext';
import { createUploadQueue } from '../../services/createUploadQueue';
import { useStoreSelector } from '../../state/useStoreSelector';

const SAVE_CONCURRENCY = 3;

/** Edits the product as it is now: a colleague may have changed it since it was selected. */
async function saveSelection(adminApi, { productId, imageKey }, abortSignal) {
  const product = await adminApi.fetchProduct(productId);
  if (!product.imageKeys.includes(imageKey))
    throw new DomainError('texture-missing', `product ${productId} has no image ${imageKey}`);
  return abortSignal.aborted
    ? null
    : adminApi.updateProduct(product, { textureImageKey: imageKey });
}

/**
 * Sets the `textureImageKey` of many products. `selections` maps a product's id to `{ productId,
 * imageKey }`, and `getOutcome(productId)` returns `{ isSaved, error }`.
 */
export function useTextureBatch() {
  const { adminApi } = useServices();
  const productsById = useCatalog((catalog) => catalog.productsById);
  const [queue] = useState(() =>
    createUploadQueue({
      upload: (selection, abortSignal) => saveSelection(adminApi, selection, abortSignal),
      concurrency: SAVE_CONCURRENCY,
    }),
  );
  const { entries, progress } = useStoreSelector(queue);
  const [selections, setSelections] = useState(new Map());
  const entriesBySelection = new Map(entries.map((entry) => [entry.file, entry]));

  useEffect(() => queue.cancelUploads, [queue]);

  /** `changes` are `[productId, imageKey]`, where a null `imageKey` clears the selection. */
  const selectImages = useCallback(
    (changes) =>
      setSelections((previousSelections) => {
        const nextSelections = new Map(previousSelections);
        for (const [productId, imageKey] of changes) {
          if (imageKey) nextSelections.set(productId, { productId, imageKey });
          else nextSelections.delete(productId);
        }
        return nextSelections;
      }),
    [],
  );

  function getOutcome(productId) {
    const { result, error } = entriesBySelection.get(selections.get(productId)) ?? {};
    // The catalog shows a save whose reply was lost or that was cancelled in transit.
    const isSaved = Boolean(result ?? productsById.get(productId)?.textureImageKey);
    return { isSaved, error: isSaved ? undefined : error };
  }

  const pendingIds = [...selections.keys()].filter((productId) => !getOutcome(productId).isSaved);

  return {
    selections,
    progress,
    pendingCount: pendingIds.length,
    savedCount: selections.size - pendingIds.length,
    failedCount: pendingIds.filter((productId) => getOutcome(productId).error).length,
    getOutcome,
    selectImages,
    clearSelections: () => selectImages(pendingIds.map((productId) => [productId, null])),
    startSaving: () => queue.enqueueFiles(pendingIds.map((productId) => selections.get(productId))),
    cancelSaving: queue.cancelUploads,
  };
}
