import { productSchema } from '@marmar/domain';
import { useState } from 'react';

import { useServices } from '../../context/ServicesContext';
import { useAsyncAction } from '../useAsyncAction';

const createEdit = ({ product, priceTier }) => ({
  productId: product.id,
  expectedRevision: product.revision,
  product: productSchema.safeParse({ ...product, priceTier }).data,
});

/**
 * `run(changes)` saves tiers in the import's batches, so a retry is safe. `progress.skippedIds` are
 * the products that were edited since the preview, or whose stored fields the schema refuses.
 */
export function useTierSave() {
  const { catalogImportApi } = useServices();
  const [progress, setProgress] = useState(null);
  const action = useAsyncAction(async (changes) => {
    const edits = changes.map(createEdit);
    const listIds = (records) => records.map(({ productId }) => productId);
    const invalidIds = listIds(edits.filter(({ product }) => !product));
    setProgress({ totalCount: edits.length, savedCount: 0, skippedIds: invalidIds });
    await catalogImportApi.importProducts(
      edits.filter(({ product }) => product),
      ({ editCount, rejections }) =>
        setProgress(({ totalCount, savedCount, skippedIds }) => ({
          totalCount,
          savedCount: savedCount + editCount - rejections.length,
          skippedIds: [...skippedIds, ...listIds(rejections)],
        })),
    );
  });
  return {
    ...action,
    progress,
    isComplete: progress !== null && !action.isPending && !action.error,
  };
}
