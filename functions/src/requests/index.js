import { bindCallable } from '../callable.js';
import { assignRequest } from './assignRequest.js';
import { changeRequestStatus } from './changeRequestStatus.js';
import { createStaffRequest } from './createStaffRequest.js';
import { saveInternalNote, saveOfferDraft } from './internalEdits.js';
import { migrateStoredData } from './migrateStoredData.js';
import { respondToOffer } from './respondToOffer.js';

export function createRequestFunctions(dependencies) {
  const pushOptions = { secrets: dependencies.pushSecrets };
  return {
    assignRequest: bindCallable(assignRequest, dependencies),
    changeRequestStatus: bindCallable(changeRequestStatus, dependencies, pushOptions),
    createStaffRequest: bindCallable(createStaffRequest, dependencies),
    migrateStoredData: bindCallable(migrateStoredData, dependencies),
    respondToOffer: bindCallable(respondToOffer, dependencies, pushOptions),
    saveInternalNote: bindCallable(saveInternalNote, dependencies),
    saveOfferDraft: bindCallable(saveOfferDraft, dependencies),
  };
}
