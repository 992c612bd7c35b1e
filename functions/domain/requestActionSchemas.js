/** Argument schemas of the request callables. */
import * as z from 'zod';

import { REQUEST_STATUSES } from './constants.js';
import { documentIdSchema, makeOptional, noteSchema } from './fieldSchemas.js';
import { offerDraftSchema } from './offerDraft.js';
import { offerSchema } from './offerSchemas.js';
import { LOSS_REASONS, OFFER_DECISIONS } from './requestStatus.js';
import { guestCheckoutSchema, requestLinesSchema } from './submissionSchemas.js';

const editFields = { requestId: documentIdSchema, expectedRevision: makeOptional(z.int().min(0)) };

export const saleOutcomeSchema = z.discriminatedUnion(
  'result',
  [
    z.object({ result: z.literal('won') }),
    z.object({ result: z.literal('lost'), reason: z.enum(LOSS_REASONS, 'loss-reason-required') }),
  ],
  'required',
);

export const changeRequestStatusSchema = z
  .object({
    ...editFields,
    status: z.enum(REQUEST_STATUSES),
    offer: makeOptional(offerSchema),
    saleOutcome: makeOptional(saleOutcomeSchema),
  })
  .refine(({ status, offer }) => status !== 'offer_sent' || offer, {
    path: ['offer', 'total'],
    error: 'offer-total-required',
  })
  .refine(({ status, offer }) => status === 'offer_sent' || !offer, { path: ['offer'] })
  .refine(({ status, saleOutcome }) => status === 'closed' || !saleOutcome, {
    path: ['saleOutcome'],
  });

export const saveInternalNoteSchema = z.object({ ...editFields, internalNote: noteSchema });

export const saveOfferDraftSchema = z.object({
  ...editFields,
  offerDraft: offerDraftSchema.nullable(),
});

export const assignRequestSchema = z.object({
  ...editFields,
  assigneeId: documentIdSchema.nullable(),
});

/** Either `sourceRequestId`, or `checkout` with `items`. */
export const createStaffRequestSchema = z
  .object({
    requestId: documentIdSchema,
    sourceRequestId: makeOptional(documentIdSchema),
    checkout: makeOptional(guestCheckoutSchema),
    items: makeOptional(requestLinesSchema),
  })
  .refine(({ sourceRequestId, checkout, items }) =>
    sourceRequestId ? !checkout && !items : checkout && items,
  );

export const offerResponseFormSchema = z.object({
  decision: z.enum(OFFER_DECISIONS, 'required'),
  comment: makeOptional(noteSchema),
});

export const respondToOfferSchema = offerResponseFormSchema.extend({
  requestId: documentIdSchema,
  offerVersion: z.int().min(1),
});

export const migrateStoredDataSchema = z.strictObject({}).nullish();
