/** The server side of the catalog's spreadsheet import. */
import { IMPORT_BATCH_SIZE } from '@marmar/domain/catalog/catalogLimits';

const BATCH_TIMEOUT_MS = 60_000;

export function createCatalogImportApi({ callFunction }) {
  return {
    /**
     * Sends `edits` in order and calls `onBatch({ editCount, rejections })` after each stored batch.
     * After a failure, sending the unreported edits again is safe.
     */
    async importProducts(edits, onBatch) {
      for (let index = 0; index < edits.length; index += IMPORT_BATCH_SIZE) {
        const products = edits.slice(index, index + IMPORT_BATCH_SIZE);
        const { rejections } = await callFunction(
          'importProducts',
          { products },
          { timeoutMs: BATCH_TIMEOUT_MS },
        );
        onBatch({ editCount: products.length, rejections });
      }
    },
  };
}
