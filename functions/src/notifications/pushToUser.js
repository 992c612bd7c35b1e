import { once } from 'node:events';

import { DomainError } from '@marmar/domain';
import { FieldValue } from 'firebase-admin/firestore';
import * as logger from 'firebase-functions/logger';

export const PUSH_TIMEOUT_MS = 3000;

/** Resolves to the outcome of `sendPush`, with a rejection or a timeout as its one failure. */
export async function attemptPush({ tokens, text, data }, { sendPush }) {
  const signal = AbortSignal.timeout(PUSH_TIMEOUT_MS);
  const outcome = await Promise.race([
    sendPush(tokens, text, data, signal),
    once(signal, 'abort').then(() => signal.throwIfAborted()),
  ]).catch((error) => {
    const code = error instanceof DomainError ? error.code : 'push-gateway-failed';
    // `fetch` names a DNS, TLS or connection error only in `cause`.
    return { failures: [{ code, reason: error.cause?.message || error.message }] };
  });
  return { acceptedCount: 0, rejectedTokens: [], failures: [], ...outcome };
}

/** Pushes to a user's devices, logs each failure, and removes the rejected tokens. */
export async function pushToUser(profileSnapshot, { text, ...fields }, dependencies) {
  const tokens = profileSnapshot.get('pushTokens');
  const data = { ...fields, recipientId: profileSnapshot.id };
  const { rejectedTokens, ...outcome } = await attemptPush({ tokens, text, data }, dependencies);
  for (const failure of outcome.failures) logger.warn('push failed', failure);
  if (rejectedTokens.length > 0)
    await profileSnapshot.ref.update({ pushTokens: FieldValue.arrayRemove(...rejectedTokens) });
  return outcome;
}
