/** Creates, edits, archives or restores a product together with its list prices. */
import { saveProductSchema, STAFF_ROLES } from '@marmar/domain';

import { defineCallable } from '../callable.js';
import { runCatalogTransaction } from './runCatalogTransaction.js';
import { readEditSnapshots, writeProduct } from './writeProduct.js';

/** An absent `pricesPerM2` keeps the stored prices of the thicknesses that remain. */
export const saveProduct = defineCallable({
  roles: STAFF_ROLES,
  schema: saveProductSchema,
  execute: ({ data: edit }, { firestore, getNow }) =>
    runCatalogTransaction(firestore, async (context) => {
      const [snapshots] = await readEditSnapshots(firestore, context.transaction, [edit]);
      return { revision: writeProduct(context, { edit, snapshots, now: getNow() }) };
    }),
});
