import { onDocumentUpdated } from 'firebase-functions/v2/firestore';

import { bindCallable } from '../callable.js';
import { handleRequestUpdate } from '../notifications/notifyRequestChange.js';
import { assignRequest } from './assignRequest.js';
import { changeRequestStatus } from './changeRequestStatus.js';
import { createStaffRequest } from './createStaffRequest.js';
import { extendOffer } from './extendOffer.js';
import { getServerTime } from './getServerTime.js';
import { saveInternalNote, saveOfferDraft } from './internalEdits.js';
import { migrateStoredData } from './migrateStoredData.js';
import { respondToOffer } from './respondToOffer.js';
import { savePricingSettings } from './savePricingSettings.js';

export function createRequestFunctions(dependencies) {
  const pushOptions = { secrets: dependencies.pushSecrets };
  return {
    assignRequest: bindCallable(assignRequest, dependencies),
    changeRequestStatus: bindCallable(changeRequestStatus, dependencies, pushOptions),
    createStaffRequest: bindCallable(createStaffRequest, dependencies, pushOptions),
    extendOffer: bindCallable(extendOffer, dependencies, pushOptions),
    getServerTime: bindCallable(getServerTime, dependencies),
    migrateStoredData: bindCallable(migrateStoredData, dependencies),
    notifyRequestChange: onDocumentUpdated(
      { document: 'requests/{requestId}', retry: true, ...pushOptions },
      (event) => handleRequestUpdate(event, dependencies),
    ),
    respondToOffer: bindCallable(respondToOffer, dependencies, pushOptions),
    saveInternalNote: bindCallable(saveInternalNote, dependencies),
    saveOfferDraft: bindCallable(saveOfferDraft, dependencies),
    savePricingSettings: bindCallable(savePricingSettings, dependencies),
  };
}
