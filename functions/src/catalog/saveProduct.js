/** Creates, edits, archives or restores a product together with its list prices. */
import { saveProductSchema, STAFF_ROLES } from '@marmar/domain';
import { PRODUCT_FIELDS } from '@marmar/domain/catalog/productFields';

import { defineCallable } from '../callable.js';
import { ensureRoomPreviews } from '../media/previews/ensureRoomPreviews.js';
import { createProductWriter } from './createProductWriter.js';
import { runCatalogTransaction } from './runCatalogTransaction.js';

/** An absent `pricesPerM2` keeps the stored prices of the thicknesses that remain. */
export const saveProduct = defineCallable({
  roles: STAFF_ROLES,
  schema: saveProductSchema,
  async execute({ data: edit }, dependencies) {
    // Before the write, so that no device receives a mark whose previews do not exist yet.
    if (edit.product.textureImageKey) await ensureRoomPreviews(dependencies, edit.product);
    return runCatalogTransaction(dependencies.firestore, async (context) => {
      const options = { edits: [edit], fields: PRODUCT_FIELDS };
      const writeProduct = await createProductWriter(dependencies, context, options);
      return { revision: writeProduct(edit) };
    });
  },
});
