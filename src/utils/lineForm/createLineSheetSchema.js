/** Converts the values of the line sheet to the lines that they describe. */
import {
  applyWorktopArea,
  createLine,
  createStairLines,
  extendLineSchema,
  getLineErrorCode,
  LINE_FIELDS,
  listUnavailableAlternativeIds,
  omitUndefined,
  SAMPLE_LINE_VALUES,
  stairsSchema,
  worktopSchema,
} from '@marmar/domain';
import * as z from 'zod';

import { canHaveRooms } from './lineSheetValues';
import { selectWorktopInput } from './worktopValues';

const pickLineSchemas = (names) =>
  Object.fromEntries(names.map((name) => [name, LINE_FIELDS[name].schema]));

const SAMPLE_FIELDS = pickLineSchemas(['finish', 'note']);
const STONE_FIELDS = {
  ...SAMPLE_FIELDS,
  ...pickLineSchemas(['thicknessMm', 'edgeProfile', 'alternativeProductIds']),
};

// Each mode reads only the fields that it shows, so that a hidden one never blocks saving.
const valuesSchema = z.discriminatedUnion('mode', [
  extendLineSchema({
    mode: z.literal('quantity'),
    worktop: z.transform(() => undefined),
    roomPlan: z.unknown(),
  }),
  z.object({ mode: z.literal('stairs'), ...STONE_FIELDS, stairs: stairsSchema }),
  z.object({
    mode: z.literal('worktop'),
    ...STONE_FIELDS,
    purpose: LINE_FIELDS.purpose.schema,
    worktop: z.preprocess(selectWorktopInput, worktopSchema),
  }),
  z.object({ mode: z.literal('sample'), ...SAMPLE_FIELDS }),
]);

const LINE_BUILDERS = {
  quantity: ({ roomPlan, ...line }) => [
    roomPlan && canHaveRooms(line) ? { ...line, roomPlan } : line,
  ],
  stairs: createStairLines,
  worktop: (line) => [applyWorktopArea(line)],
  sample: (line) => [{ ...line, ...SAMPLE_LINE_VALUES }],
};

function listCatalogIssues(line, product, productsById, isStairRiser) {
  const errorCode = getLineErrorCode(line, product);
  return [
    errorCode && {
      message: errorCode,
      path: isStairRiser ? ['stairs', 'riserThicknessMm'] : ['thicknessMm'],
    },
    listUnavailableAlternativeIds(line, productsById).length > 0 && {
      message: 'alternative-unavailable',
      path: ['alternativeProductIds'],
    },
  ].filter(Boolean);
}

/** The output is `{ lines }`: one line of `product`, or two for stairs. */
export function createLineSheetSchema(product, productsById) {
  return valuesSchema.transform(({ mode, ...values }, context) => {
    const alternativeProductNames = values.alternativeProductIds?.map(
      (id) => productsById.get(id)?.nameAr,
    );
    const lines = LINE_BUILDERS[mode]({ ...values, alternativeProductNames }).map((line) =>
      createLine(product, omitUndefined(line)),
    );
    const issues = lines.flatMap((line, index) =>
      listCatalogIssues(line, product, productsById, index > 0),
    );
    context.issues.push(...issues.map((issue) => ({ ...issue, code: 'custom', input: values })));
    return { lines };
  });
}
