/** Argument schemas of the inbox's callables. */
import * as z from 'zod';

import { documentIdSchema } from '../fieldSchemas.js';
import { MAX_BULK_REQUEST_COUNT } from './inboxLimits.js';

const requestIds = z
  .array(documentIdSchema)
  .min(1)
  .max(MAX_BULK_REQUEST_COUNT)
  .transform((ids) => [...new Set(ids)]);

export const markSpamSchema = z.object({ requestIds });

export const assignRequestsSchema = z.object({
  requestIds,
  assigneeId: documentIdSchema.nullable(),
});

export const setFollowUpDateSchema = z.object({
  requestId: documentIdSchema,
  followUpDate: z.iso.date('follow-up-range').nullable(),
});

export const eraseGuestSchema = z.object({ requestId: documentIdSchema });
