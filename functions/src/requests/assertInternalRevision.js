import { DomainError } from '@marmar/domain';

/**
 * Refuses a staff call based on an outdated staff document. `details.internal` holds the current
 * state, so that the caller can merge and retry without a listener. An absent `expectedRevision`
 * skips the check.
 */
export function assertInternalRevision(expectedRevision, internal) {
  const { revision, erasedRevision = 0, internalNote = '', offerDraft = null } = internal;
  if (expectedRevision === undefined || expectedRevision === revision) return;
  throw new DomainError(
    'stale-revision',
    `expected internal revision is ${expectedRevision}, current revision is ${revision}`,
    { currentRevision: revision, internal: { revision, erasedRevision, internalNote, offerDraft } },
  );
}
