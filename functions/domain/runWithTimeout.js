import { DomainError } from './errors.js';

export const NETWORK_TIMEOUT_MS = 12_000;

/** Rejects with the code `unreachable` after `timeoutMs`. Offline, Firestore writes never settle. */
export function runWithTimeout(promise, timeoutMs = NETWORK_TIMEOUT_MS) {
  let timer;
  const timeout = new Promise((resolve, reject) => {
    timer = setTimeout(
      () => reject(new DomainError('unreachable', `no response within ${timeoutMs} ms`)),
      timeoutMs,
    );
  });
  return Promise.race([promise, timeout]).finally(() => clearTimeout(timer));
}
