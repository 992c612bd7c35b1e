/**
 * Calls a callable over its documented HTTP protocol, because the Firebase client can neither report
 * an upload's progress nor abort it. It fails as `callFunction` does.
 */
import { DomainError } from '@marmar/domain/errors';

// Without any progress. A slow connection may take many minutes in total.
const IDLE_TIMEOUT_MS = 60_000;

function createCallError(url, { status, response }) {
  const details = response?.error?.details;
  const transportCode = { 0: 'unreachable', 401: 'unauthenticated' }[status] ?? 'server-error';
  return new DomainError(details?.code ?? transportCode, `${url} failed [${status}]`, details);
}

export async function callWithProgress(url, data, { user, abortSignal, onProgress }) {
  const idToken = await user?.getIdToken();
  if (abortSignal.aborted) return null;
  const request = new XMLHttpRequest();
  let idleTimer;

  function restartIdleTimer() {
    clearTimeout(idleTimer);
    idleTimer = setTimeout(() => request.abort(), IDLE_TIMEOUT_MS);
  }

  abortSignal.addEventListener('abort', () => request.abort());
  request.upload.addEventListener('progress', ({ loaded, total }) => {
    restartIdleTimer();
    onProgress(loaded / total);
  });
  request.open('POST', url);
  request.responseType = 'json';
  request.setRequestHeader('Content-Type', 'application/json');
  if (idToken) request.setRequestHeader('Authorization', `Bearer ${idToken}`);
  restartIdleTimer();
  await new Promise((resolve) => {
    request.addEventListener('loadend', resolve);
    request.send(JSON.stringify({ data }));
  });
  clearTimeout(idleTimer);
  if (!request.response?.result) throw createCallError(url, request);
  return request.response.result;
}
