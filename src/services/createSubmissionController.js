/** Sends each submission of the outbox exactly once: it is stored with its id before it is sent. */
import { NETWORK_TIMEOUT_MS } from '@marmar/domain/runWithTimeout';
import { createStore } from '../utils/createStore';
import { getCartList, isListEmpty, switchUser } from '../utils/quoteCart/lists';
import {
  enqueueSubmission,
  findCartSubmission,
  isVisibleTo,
  settleSubmission,
} from '../utils/quoteCart/submissions';

export function createSubmissionController({ cartStore, submissionApi }) {
  // `lastGuest` prefills registration and the next request, and is never stored.
  const activity = createStore({ sendingIds: [], lastGuest: null });
  const resultSubscriptions = new Map();
  const unstoredIds = new Set();
  let timeoutTimer;
  let userId = null;

  const getQuoteCart = () => cartStore.getState().value;

  function endAttempt(id) {
    const { sendingIds } = activity.getState();
    activity.setState({ sendingIds: sendingIds.filter((sendingId) => sendingId !== id) });
  }

  function stopWatching(id) {
    resultSubscriptions.get(id)?.();
    resultSubscriptions.delete(id);
  }

  function applyResult(id, result) {
    stopWatching(id);
    cartStore.update((quoteCart) => settleSubmission(quoteCart, id, result));
    endAttempt(id);
  }

  function watchResult({ id }) {
    stopWatching(id);
    resultSubscriptions.set(
      id,
      submissionApi.watchResult(
        id,
        (result) => result && applyResult(id, result),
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
      applyResult(id, (await submissionApi.fetchResult(id)) ?? { errorCode: 'request-invalid' });
    }
  }

  /** Sends the current user's submissions under their stored ids, and awaits every other's result. */
  function sendOutbox() {
    const storedSubmissions = getQuoteCart().outbox.filter(({ id }) => !unstoredIds.has(id));
    const ownSubmissions = storedSubmissions.filter((submission) =>
      isVisibleTo(submission, userId),
    );
    clearTimeout(timeoutTimer);
    if (ownSubmissions.length > 0)
      timeoutTimer = setTimeout(() => activity.setState({ sendingIds: [] }), NETWORK_TIMEOUT_MS);
    activity.setState({ sendingIds: [...unstoredIds, ...ownSubmissions.map(({ id }) => id)] });
    for (const submission of ownSubmissions)
      writeRequest(submission).catch(() => endAttempt(submission.id));
    storedSubmissions.forEach(watchResult);
  }

  /** A submission that another browser tab stored must settle here too, even if that tab closes. */
  function sendExternalSubmissions() {
    const isExternal = ({ id }) => !resultSubscriptions.has(id) && !unstoredIds.has(id);
    if (getQuoteCart().outbox.some(isExternal)) sendOutbox();
  }

  /** `details` is the output of a Checkout schema. Does nothing while the cart is being sent. */
  async function submitCart(details) {
    const list = getCartList(getQuoteCart());
    if (isListEmpty(list) || list.attachments?.some(({ attachmentId }) => !attachmentId)) return;
    if (findCartSubmission(getQuoteCart(), userId)) return;
    const id = submissionApi.createRequestId();
    const claimToken = userId ? undefined : submissionApi.createClaimToken();
    activity.setState({
      sendingIds: [...activity.getState().sendingIds, id],
      lastGuest: details.guest,
    });
    unstoredIds.add(id);
    const isStored = await cartStore.update((quoteCart) =>
      enqueueSubmission(quoteCart, { id, userId, details, sentAt: Date.now(), claimToken }),
    );
    unstoredIds.delete(id);
    // Without a stored id, a restart would offer the same cart again and duplicate the request.
    if (isStored) sendOutbox();
    else applyResult(id, { errorCode: 'storage-write-failed' });
  }

  /** Sends as `sessionUserId` (null for a guest) until the returned function is called. */
  function startSession(sessionUserId) {
    userId = sessionUserId;
    if (userId !== getQuoteCart().userId) {
      cartStore.update((quoteCart) => switchUser(quoteCart, userId));
    }
    activity.setState({ lastGuest: null });
    sendOutbox();
    const unsubscribe = cartStore.subscribe(sendExternalSubmissions);
    return () => {
      unsubscribe();
      [...resultSubscriptions.keys()].forEach(stopWatching);
      clearTimeout(timeoutTimer);
    };
  }

  /** Returns the lines of a deleted account's submissions to their lists. */
  function abandonSubmissions(userId) {
    for (const submission of getQuoteCart().outbox) {
      if (submission.userId === userId) applyResult(submission.id, {});
    }
  }

  return { activity, startSession, submitCart, sendOutbox, abandonSubmissions };
}
