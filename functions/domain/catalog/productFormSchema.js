import * as z from 'zod';

import { makeOptional } from '../fieldSchemas.js';
import { omitUndefined } from '../objects.js';
import { listPriceSchema, productFieldSchemas, productThicknessSchema } from './catalogSchemas.js';

const thicknessRowsSchema = z
  .array(z.object({ thicknessMm: productThicknessSchema, price: makeOptional(listPriceSchema) }))
  .superRefine((rows, context) =>
    rows.forEach(({ thicknessMm }, index) => {
      if (rows.findIndex((row) => row.thicknessMm === thicknessMm) === index) return;
      context.addIssue({
        code: 'custom',
        message: 'thickness-repeated',
        path: [index, 'thicknessMm'],
      });
    }),
  );

/** The form pairs each thickness with its price; the output has the shape that `saveProduct` takes. */
export const productFormSchema = z
  .object({ ...productFieldSchemas, thicknessRows: thicknessRowsSchema })
  .omit({ thicknessesMm: true })
  .transform(({ thicknessRows, ...fields }) => ({
    product: { ...fields, thicknessesMm: thicknessRows.map((row) => row.thicknessMm) },
    pricesPerM2: omitUndefined(
      Object.fromEntries(thicknessRows.map((row) => [row.thicknessMm, row.price])),
    ),
  }));
