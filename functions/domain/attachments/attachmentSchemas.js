/** The rules of attachments, for the device and the server. */
import * as z from 'zod';

import { DomainError } from '../errors.js';
import { documentIdSchema, makeOptional } from '../fieldSchemas.js';
import { MAX_ATTACHMENT_BYTE_COUNT, MAX_ATTACHMENT_COUNT } from './attachmentLimits.js';

// The longest name that common file systems store.
const MAX_FILE_NAME_LENGTH = 255;

export function assertAttachmentSize(byteCount) {
  if (byteCount > MAX_ATTACHMENT_BYTE_COUNT) {
    throw new DomainError(
      'attachment-too-large',
      `byteCount must be at most ${MAX_ATTACHMENT_BYTE_COUNT}, got ${byteCount}`,
    );
  }
}

export const attachmentIdsSchema = z
  .array(documentIdSchema)
  .max(MAX_ATTACHMENT_COUNT, 'attachment-count')
  .refine((attachmentIds) => new Set(attachmentIds).size === attachmentIds.length, 'id-invalid');

/** `uploadId` is random, and the same in every retry. Only staff pass `requestId`. */
export const uploadAttachmentSchema = z.object({
  uploadId: documentIdSchema,
  fileName: z.string().max(MAX_FILE_NAME_LENGTH),
  base64: z.string(),
  requestId: makeOptional(documentIdSchema),
});

export const attachmentReferenceSchema = z.object({
  requestId: documentIdSchema,
  attachmentId: documentIdSchema,
});

export const claimAttachmentSchema = z.object({ attachmentId: documentIdSchema });
