/**
 * The request callables. `revision` is that of `requests/{id}`; `internalRevision` is that of
 * `requests/{id}/internal/staff`, and is 0 while that document does not exist.
 */
export function createRequestActionsApi({ callFunction }) {
  return {
    /**
     * `{ requestId, status, offer?, saleOutcome?, expectedRevision? }` -> `{ revision }`, plus
     * `internalRevision` for staff. Sending an offer clears `offerDraft`; stepping back refills it.
     * With `expectedInternalRevision`, a change of the staff document also refuses the call.
     */
    changeRequestStatus: (data) => callFunction('changeRequestStatus', data),
    /** `{ requestId, internalNote, expectedRevision? }` (internal) -> `{ internalRevision }` */
    saveInternalNote: (data) => callFunction('saveInternalNote', data),
    /** `{ requestId, offerDraft | null, expectedRevision? }` (internal) -> `{ internalRevision }` */
    saveOfferDraft: (data) => callFunction('saveOfferDraft', data),
    /** `{ requestId, assigneeId | null, expectedRevision? }` -> `{ revision }` */
    assignRequest: (data) => callFunction('assignRequest', data),
    /** `{ requestIds, assigneeId | null }` -> `{ refusals: [{ requestId, errorCode }] }` */
    assignRequests: (data) => callFunction('assignRequests', data),
    /** `{ requestIds }` -> `{ refusals: [{ requestId, errorCode }] }` */
    markSpam: (data) => callFunction('markSpam', data),
    /** `{ requestId, followUpDate | null }` -> `{ internalRevision }` */
    setFollowUpDate: (data) => callFunction('setFollowUpDate', data),
    /**
     * `{ requestId, checkout, items }` or `{ requestId, sourceRequestId, expectedRevision? }` -> `{ requestId, number,
     * revision }`. `requestId` is a new client id; a retry with the same id creates nothing.
     */
    createStaffRequest: (data) => callFunction('createStaffRequest', data),
    /** `{ requestId, offerVersion, decision, comment?, selectedLineIds?, responseId? }` -> `{ revision }` */
    respondToOffer: (data) => callFunction('respondToOffer', data),
    /** `{ requestId, validUntil }` -> `{ revision }` */
    extendOffer: (data) => callFunction('extendOffer', data),
  };
}
