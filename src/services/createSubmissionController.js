/**
 * Sends the cart as a request exactly once. A submission is stored in the same entry as the cart
 * before it is sent, so settling it and subtracting its lines is one atomic write.
 */
import { convertToRequestItem, subtractCartItems } from '@marmar/domain/lines/lineList';

import { createStore } from '../utils/createStore';
import { NETWORK_TIMEOUT_MS } from '../utils/runWithTimeout';

export const EMPTY_QUOTE_CART = { items: [], submissions: [] };

const CATALOG_ERROR_CODES = ['product-unavailable', 'thickness-unavailable'];

const isVisibleTo = (submission, userId) =>
  submission.userId === null || submission.userId === userId;
const isPending = (submission) => submission.phase === 'pending';

/** Returns the submission that `userId` (null for a guest) may see: a pending one, else the last. */
export function findSubmission(submissions, userId) {
  const visibleSubmissions = submissions.filter((submission) => isVisibleTo(submission, userId));
  return visibleSubmissions.find(isPending) ?? visibleSubmissions.at(-1) ?? null;
}

function applyResult(cart, id, { number, errorCode }) {
  const submission = cart.submissions.find((record) => record.id === id && isPending(record));
  if (!submission) return cart;
  const settledSubmission = number
    ? { id, userId: submission.userId, phase: 'numbered', number }
    : {
        ...submission,
        phase: 'rejected',
        errorCode: CATALOG_ERROR_CODES.includes(errorCode) ? 'catalog-changed' : errorCode,
      };
  return {
    items: number ? subtractCartItems(cart.items, submission.payload.items) : cart.items,
    submissions: cart.submissions.map((record) =>
      record === submission ? settledSubmission : record,
    ),
  };
}

export function createSubmissionController({
  cartStore,
  submissionApi,
  timeoutMs = NETWORK_TIMEOUT_MS,
}) {
  const activity = createStore({ sendingId: null });
  const resultSubscriptions = new Map();
  let timeoutTimer;
  let unstoredId = null;

  const getCart = () => cartStore.getState().value;

  function endAttempt(id) {
    if (activity.getState().sendingId !== id) return;
    clearTimeout(timeoutTimer);
    activity.setState({ sendingId: null });
  }

  function stopWatching(id) {
    resultSubscriptions.get(id)?.();
    resultSubscriptions.delete(id);
  }

  function settleSubmission(id, result) {
    stopWatching(id);
    cartStore.update((cart) => applyResult(cart, id, result));
    endAttempt(id);
  }

  function watchResult({ id }) {
    stopWatching(id);
    resultSubscriptions.set(
      id,
      submissionApi.watchResult(
        id,
        (result) => result && settleSubmission(id, result),
        () => endAttempt(id),
      ),
    );
  }

  async function writeRequest({ id, payload }) {
    try {
      await submissionApi.createRequest(id, payload);
    } catch (error) {
      if (error.code !== 'permission-denied') throw error;
      // Rules deny a resend once the id has a result. With no result, they refused the payload.
      settleSubmission(
        id,
        (await submissionApi.fetchResult(id)) ?? { errorCode: 'request-invalid' },
      );
    }
  }

  /** Sends the pending submission of `userId` under its stored id, and awaits every other's result. */
  function sendPending(userId) {
    const pendingSubmissions = getCart().submissions.filter(
      (record) => isPending(record) && record.id !== unstoredId,
    );
    const submission = findSubmission(pendingSubmissions, userId);
    if (submission) {
      clearTimeout(timeoutTimer);
      timeoutTimer = setTimeout(() => endAttempt(submission.id), timeoutMs);
      activity.setState({ sendingId: submission.id });
      writeRequest(submission).catch(() => endAttempt(submission.id));
    }
    pendingSubmissions.forEach(watchResult);
  }

  /** `details` is the output of a Checkout schema. Does nothing while a submission is pending. */
  async function submitCart(userId, details) {
    const { items, submissions } = getCart();
    if (items.length === 0 || findSubmission(submissions, userId)?.phase === 'pending') return;
    const id = submissionApi.createRequestId();
    const payload = { userId, guest: null, ...details, items: items.map(convertToRequestItem) };
    activity.setState({ sendingId: id });
    unstoredId = id;
    const isStored = await cartStore.update((cart) => ({
      ...cart,
      submissions: [
        ...cart.submissions.filter((record) => isPending(record) || !isVisibleTo(record, userId)),
        { id, userId, phase: 'pending', payload },
      ],
    }));
    unstoredId = null;
    // Without a stored id, a restart would offer the same cart again and duplicate the request.
    if (isStored) sendPending(userId);
    else settleSubmission(id, { errorCode: 'storage-write-failed' });
  }

  /** Records that the user has seen the confirmation of `id`. */
  function acknowledgeSubmission(id) {
    cartStore.update((cart) => ({
      ...cart,
      submissions: cart.submissions.map((record) =>
        record.id === id && record.phase === 'numbered'
          ? { ...record, phase: 'acknowledged' }
          : record,
      ),
    }));
  }

  function stopSending() {
    [...resultSubscriptions.keys()].forEach(stopWatching);
    endAttempt(activity.getState().sendingId);
  }

  return { activity, submitCart, sendPending, acknowledgeSubmission, stopSending };
}
