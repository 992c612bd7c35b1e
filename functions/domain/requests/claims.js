/** A guest's request holds the hash of a random token, with which its device can later claim it. */
import { sha256 } from '@noble/hashes/sha2';
import { bytesToHex, utf8ToBytes } from '@noble/hashes/utils';
import * as z from 'zod';

import { MAX_CLAIM_COUNT } from '../constants.js';
import { documentIdSchema } from '../fieldSchemas.js';

const MAX_CLAIM_TOKEN_LENGTH = 256;

export const hashClaimToken = (claimToken) => bytesToHex(sha256(utf8ToBytes(claimToken)));

const claimSchema = z.object({
  requestId: documentIdSchema,
  claimToken: z.string().min(1).max(MAX_CLAIM_TOKEN_LENGTH),
});

export const claimRequestsSchema = z.object({
  claims: z.array(claimSchema).min(1).max(MAX_CLAIM_COUNT),
});
