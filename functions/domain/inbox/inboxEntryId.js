const ENTRY_ID_BASE = 1_000_000_000;

/**
 * Ids ascend from the newest request. Firestore serves any combination of equality filters in id
 * order without a composite index, which a search for several words relies on.
 */
export const getInboxEntryId = (sequenceNumber) => String(ENTRY_ID_BASE - sequenceNumber);
