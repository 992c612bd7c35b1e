/** Limits and arguments of the catalog import. */
import * as z from 'zod';

import { saveProductSchema } from './catalogSchemas.js';

export const MAX_IMPORT_ROW_COUNT = 5000;
export const MAX_IMPORT_BYTE_COUNT = 5 * 1024 * 1024;
/** One commit. With the longest texts that a product may have, it is under 3 MB. */
export const IMPORT_BATCH_SIZE = 200;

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
