/**
 * The format of each value that `usePersistedStore` keeps on the device. A schema checks structure
 * only, so that a stricter business rule never makes a stored value unreadable. Changing a released
 * shape needs a migration, tested on tests/fixtures/stored.
 */
import {
  applyMigrations,
  createLineId,
  MAX_WORKTOP_RUNS,
  pushRegistrationSchema,
} from '@marmar/domain';
import * as z from 'zod';

import { migrateQuoteCartToVersion2, migrateRequestEditsToVersion2 } from './deviceMigrations';
import { startupFormats } from './startupFormats';

export function defineFormat(schema, migrations = []) {
  const version = migrations.length + 1;
  const versionSchema = z.int().min(1).max(version);
  return {
    version,
    parseEntry: (entry) =>
      schema.parse(applyMigrations(migrations, entry.value, versionSchema.parse(entry.version))),
  };
}

// Every line is kept, whatever it holds. The cart marks one that cannot be sent.
const storedLinesSchema = z.array(
  z.preprocess(
    (line) => ({ ...line }),
    z.looseObject({
      id: z.string().catch(createLineId),
      productName: z.string().catch(''),
      note: z.string().optional().catch(undefined),
      worktop: z
        .looseObject({
          runLengthsCm: z.array(z.number()).min(1).max(MAX_WORKTOP_RUNS),
          depthCm: z.number(),
          cutouts: z.array(z.looseObject({})),
        })
        .optional()
        .catch(undefined),
      alternativeProductIds: z.array(z.string()).optional().catch(undefined),
      alternativeProductNames: z.array(z.string()).optional().catch(undefined),
    }),
  ),
);

const storedAttachmentsSchema = z
  .array(z.looseObject({ uploadId: z.string(), fileName: z.string() }))
  .optional();

const userIdSchema = z.string().nullable();

// Version 1 recorded neither.
const claimFields = { sentAt: z.number().optional(), claimToken: z.string().optional() };

const quoteCartSchema = z.object({
  userId: userIdSchema,
  cartListId: z.string(),
  lists: z
    .array(
      z.object({
        id: z.string(),
        name: z.string().optional(),
        lines: storedLinesSchema,
        attachments: storedAttachmentsSchema,
        checkout: z
          .object({ values: z.looseObject({}), errorCode: z.string().optional() })
          .optional(),
      }),
    )
    .min(1),
  guest: z.looseObject({}).optional(),
  outbox: z.array(
    z.object({
      id: z.string(),
      userId: userIdSchema,
      listId: z.string(),
      lines: storedLinesSchema,
      attachments: storedAttachmentsSchema,
      payload: z.looseObject({}),
      ...claimFields,
    }),
  ),
  receipts: z.array(
    z.object({
      id: z.string(),
      userId: userIdSchema,
      listId: z.string(),
      number: z.string(),
      isSeen: z.boolean(),
    }),
  ),
  guestRequests: z
    .array(
      z.object({ id: z.string(), number: z.string(), lines: storedLinesSchema, ...claimFields }),
    )
    .default([]),
});

// An unsaved edit may be one that the server refused, so only its structure is checked.
const createEditSchema = (valueSchema) =>
  z.looseObject({ value: valueSchema, baseValue: valueSchema.nullable() }).optional();

const requestEditsSchema = z.object({
  requestNumber: z.string(),
  internalNote: createEditSchema(z.string()),
  offerDraft: createEditSchema(
    z.looseObject({ lines: z.array(z.looseObject({ kind: z.string() })), validUntil: z.string() }),
  ),
});

const billSourceSchema = z.object({
  sheetName: z.string(),
  rowNumber: z.number(),
  sourceText: z.string(),
});

const billRowSchema = billSourceSchema.extend({
  id: z.number(),
  productId: z.string().nullable(),
  stoneErrorCode: z.string().nullable(),
  candidateIds: z.array(z.string()),
  line: z.looseObject({}),
  isSizeAmbiguous: z.boolean(),
  unusedRanges: z.array(z.tuple([z.number(), z.number()])).default([]),
  isConfirmed: z.boolean().default(false),
  decision: z.enum(['include', 'postpone', 'skip']),
});

const lineDraftSchema = z.object({
  productId: z.string(),
  isNew: z.boolean(),
  isCalculating: z.boolean(),
  initialLine: z.looseObject({}),
  lineValues: z.looseObject({}),
  roomValues: z.looseObject({}),
});

export const storedFormats = {
  ...startupFormats,
  offerCheck: defineFormat(z.object({ notificationId: z.string().optional() }).nullable()),
  lineDrafts: defineFormat(z.array(lineDraftSchema)),
  billImport: defineFormat(
    z.object({
      rows: z.array(billRowSchema),
      ignoredRows: z.array(billSourceSchema),
      hiddenCounts: z.record(z.string(), z.number()).optional(),
    }),
  ),
  requestEdits: defineFormat(z.record(z.string(), requestEditsSchema), [
    migrateRequestEditsToVersion2,
  ]),
  offerSelections: defineFormat(
    z.array(z.object({ key: z.string(), lineIds: z.array(z.string()) })),
  ),
  companyContact: defineFormat(
    z.object({ revision: z.number(), contact: z.record(z.string(), z.string().nullable()) }),
  ),
  account: defineFormat(
    z
      .object({
        user: z.object({ uid: z.string(), email: z.string(), emailVerified: z.boolean() }),
        profile: z.record(z.string(), z.union([z.string(), z.boolean()])).nullable(),
      })
      .nullable(),
  ),
  push: defineFormat(
    z.object({ hasPrompted: z.boolean(), registration: pushRegistrationSchema.nullable() }),
  ),
  quoteCart: defineFormat(quoteCartSchema, [migrateQuoteCartToVersion2]),
};
