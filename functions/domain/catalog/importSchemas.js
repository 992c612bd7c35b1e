/** Limits and arguments of the catalog import. */
import * as z from 'zod';

import { IMPORT_BATCH_SIZE, MAX_PRODUCT_COUNT } from './catalogLimits.js';
import { saveProductSchema } from './catalogSchemas.js';

/** The export of a full catalog can be imported again. */
export const MAX_IMPORT_ROW_COUNT = MAX_PRODUCT_COUNT;
export const MAX_IMPORT_BYTE_COUNT = 5 * 1024 * 1024;

export const importProductsSchema = z.object({
  products: z
    .array(saveProductSchema)
    .min(1)
    .max(IMPORT_BATCH_SIZE)
    .refine(
      (edits) => new Set(edits.map(({ productId }) => productId)).size === edits.length,
      'invalid-argument',
    ),
});
