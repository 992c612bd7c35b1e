/** Argument schemas of the request callables. */
import * as z from 'zod';

import { attachmentIdsSchema } from '../attachments/attachmentSchemas.js';
import { REQUEST_STATUSES } from '../constants.js';
import { documentIdSchema, makeOptional, noteSchema } from '../fieldSchemas.js';
import { offerDraftSchema } from '../offers/offerDraft.js';
import { MAX_OFFER_LINES } from '../offers/offerLimits.js';
import { createTotalSchema, offerSchema, validUntilSchema } from '../offers/offerSchemas.js';
import { LOSS_REASONS, OFFER_DECISIONS } from './requestStatus.js';
import {
  createGuestCheckoutSchema,
  requestContentCheck,
  requestLinesSchema,
} from './submissionSchemas.js';

const editFields = { requestId: documentIdSchema, expectedRevision: makeOptional(z.int().min(0)) };

const selectedLineIdsSchema = makeOptional(
  z.array(documentIdSchema).max(MAX_OFFER_LINES, 'selection-invalid'),
);

const saleAmountSchema = createTotalSchema({
  rangeCode: 'sale-amount-range',
  requiredCode: 'sale-amount-required',
});

const createSaleOutcomeSchema = (saleFields) =>
  z.discriminatedUnion(
    'result',
    [
      z.object({ result: z.literal('won'), ...saleFields }),
      z.object({ result: z.literal('lost'), reason: z.enum(LOSS_REASONS, 'loss-reason-required') }),
    ],
    'required',
  );

/** A sale's amount comes from the current offer. Staff enter it only when there is no such offer. */
export const createSaleOutcomeFormSchema = ({ offer }) =>
  createSaleOutcomeSchema(offer ? {} : { amount: saleAmountSchema });

export const changeRequestStatusSchema = z
  .object({
    ...editFields,
    expectedInternalRevision: makeOptional(z.int().min(0)),
    status: z.enum(REQUEST_STATUSES),
    offer: makeOptional(offerSchema),
    saleOutcome: makeOptional(
      createSaleOutcomeSchema({
        amount: makeOptional(saleAmountSchema),
        selectedLineIds: selectedLineIdsSchema,
      }),
    ),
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

/** Either `sourceRequestId` with its `expectedRevision`, or `checkout` with `items`. */
export const createStaffRequestSchema = z
  .object({
    ...editFields,
    sourceRequestId: makeOptional(documentIdSchema),
    checkout: makeOptional(createGuestCheckoutSchema(() => null)),
    items: makeOptional(requestLinesSchema),
    attachmentIds: makeOptional(attachmentIdsSchema),
  })
  .check(requestContentCheck)
  .refine(({ sourceRequestId, checkout, items, attachmentIds }) =>
    sourceRequestId ? !checkout && !items && !attachmentIds : checkout && items,
  );

export const offerResponseFormSchema = z.object({
  decision: z.enum(OFFER_DECISIONS, 'required'),
  comment: makeOptional(noteSchema),
});

export const respondToOfferSchema = offerResponseFormSchema.extend({
  requestId: documentIdSchema,
  offerVersion: z.int().min(1),
  responseId: makeOptional(documentIdSchema),
  selectedLineIds: selectedLineIdsSchema,
});

export const extendOfferSchema = z.object({
  requestId: documentIdSchema,
  validUntil: validUntilSchema,
});

export const emptyArgumentsSchema = z.strictObject({}).nullish();
