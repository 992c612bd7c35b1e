/** The push of a stored notification, whose `isPushPending` stays set until the attempt has ended. */
import { once } from 'node:events';
import { setTimeout } from 'node:timers/promises';

import { FieldValue } from 'firebase-admin/firestore';
import * as logger from 'firebase-functions/logger';

const PUSH_TIMEOUT_MS = 3000;
const ATTEMPT_TIMEOUT_MS = PUSH_TIMEOUT_MS + 2000;
const POLL_INTERVAL_MS = 250;

export const logDeliveryFailure = (error) =>
  logger.warn(`notification delivery failed: ${error.message}`);

export function canReceivePush(profileSnapshot) {
  const { pushTokens = [], notifyEnabled = true } = profileSnapshot.data();
  return notifyEnabled && pushTokens.length > 0;
}

async function pushToUser(profileSnapshot, { text, type, requestId }, { sendPush }) {
  const data = { type, requestId, recipientId: profileSnapshot.id };
  const signal = AbortSignal.timeout(PUSH_TIMEOUT_MS);
  const { rejectedTokens } = await Promise.race([
    sendPush(profileSnapshot.get('pushTokens'), text, data, signal),
    once(signal, 'abort').then(() => signal.throwIfAborted()),
  ]);
  if (rejectedTokens.length > 0)
    await profileSnapshot.ref.update({ pushTokens: FieldValue.arrayRemove(...rejectedTokens) });
}

/** Waits for another worker's attempt. True if it outlasts its timeout, as after that worker's crash. */
export async function isPushAbandoned(reference) {
  for (let elapsedMs = 0; elapsedMs < ATTEMPT_TIMEOUT_MS; elapsedMs += POLL_INTERVAL_MS) {
    if (!(await reference.get()).get('isPushPending')) return false;
    await setTimeout(POLL_INTERVAL_MS);
  }
  return true;
}

/** A gateway failure is logged and not retried, because a call that timed out may have been delivered. */
export async function pushNotification({ profileSnapshot, reference, notification }, dependencies) {
  await pushToUser(profileSnapshot, notification, dependencies).catch(logDeliveryFailure);
  await reference.update({ isPushPending: false });
}
