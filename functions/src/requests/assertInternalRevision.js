import { assertRevision } from '../callable.js';

/**
 * Refuses a staff call based on an outdated staff document. `details.internal` holds the current
 * state, so that the caller can merge and retry without a listener. An absent `expectedRevision`
 * skips the check.
 */
export function assertInternalRevision(expectedRevision, internal) {
  const { revision, erasedRevision = 0, internalNote = '', offerDraft = null } = internal;
  const details = { internal: { revision, erasedRevision, internalNote, offerDraft } };
  assertRevision(expectedRevision, revision, details);
}
