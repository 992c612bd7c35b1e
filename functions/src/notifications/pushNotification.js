/** The push of a stored notification, whose `isPushPending` stays set until the attempt has ended. */
import { setTimeout } from 'node:timers/promises';

import * as logger from 'firebase-functions/logger';

import { PUSH_TIMEOUT_MS, pushToUser } from './pushToUser.js';

const ATTEMPT_TIMEOUT_MS = PUSH_TIMEOUT_MS + 2000;
const POLL_INTERVAL_MS = 250;

export const logDeliveryFailure = (error) =>
  logger.warn(`notification delivery failed: ${error.message}`);

export function canReceivePush(profileSnapshot) {
  const { pushTokens = [], notifyEnabled = true } = profileSnapshot.data();
  return notifyEnabled && pushTokens.length > 0;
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
  const { text, type, requestId } = notification;
  await pushToUser(profileSnapshot, { text, type, requestId }, dependencies).catch(
    logDeliveryFailure,
  );
  await reference.update({ isPushPending: false });
}
