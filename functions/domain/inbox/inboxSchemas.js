/** Argument schemas of the inbox's callables. */
import * as z from 'zod';

import { documentIdSchema, makeOptional } from '../fieldSchemas.js';
import { MAX_BULK_REQUEST_COUNT, MAX_SELECTED_REQUEST_COUNT } from './inboxLimits.js';

const requestIds = z
  .array(documentIdSchema)
  .min(1)
  .max(MAX_BULK_REQUEST_COUNT)
  .transform((ids) => [...new Set(ids)]);

/** `handledRequestIds` are the requests that the caller knew staff had handled. */
export const markSpamSchema = z.object({
  requestIds,
  handledRequestIds: makeOptional(z.array(documentIdSchema).max(MAX_SELECTED_REQUEST_COUNT)),
});

export const assignRequestsSchema = z.object({
  requestIds,
  assigneeId: documentIdSchema.nullable(),
});

export const setFollowUpDateSchema = z.object({
  requestId: documentIdSchema,
  followUpDate: z.iso.date('follow-up-range').nullable(),
});

export const eraseGuestSchema = z.object({ requestId: documentIdSchema });
