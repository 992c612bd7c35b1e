/**
 * Steps that advance a sample request through the real handlers. A step is a function of the
 * request and of `dependencies`, which hold `pricing` and give the time of the step.
 */
import { createOfferDraft, getListUnitPrice } from '@marmar/domain';

import { assignRequest } from '../../functions/src/requests/assignRequest.js';
import { changeRequestStatus } from '../../functions/src/requests/changeRequestStatus.js';
import { saveInternalNote } from '../../functions/src/requests/internalEdits.js';
import { respondToOffer } from '../../functions/src/requests/respondToOffer.js';
import { TEST_LOGINS } from './testLogins.js';

export function callAsUser(handler, { uid, role }, data, dependencies) {
  return handler({ auth: { uid, token: { role } }, data }, dependencies);
}

const createStaffStep = (handler, data) => (request, dependencies) =>
  callAsUser(handler, TEST_LOGINS.staff, { requestId: request.id, ...data }, dependencies);

export const setStatus = (status, data) =>
  createStaffStep(changeRequestStatus, { status, ...data });
export const setAssignee = ({ uid }) => createStaffStep(assignRequest, { assigneeId: uid });
export const addNote = (internalNote) => createStaffStep(saveInternalNote, { internalNote });
export const closeSale = (result, reason) =>
  setStatus('closed', { saleOutcome: { result, reason } });

export const sendResponse = (decision, comment) => (request, dependencies) =>
  callAsUser(
    respondToOffer,
    { uid: request.userId },
    { requestId: request.id, offerVersion: 1, decision, comment },
    dependencies,
  );

/** Offers every line at its list price. `lineChanges` is keyed by line index. */
export const sendOffer =
  ({ lineChanges = {}, servicePrices = {}, ...fields } = {}) =>
  (request, dependencies) => {
    const { productsById, companySettings } = dependencies.pricing;
    const draft = createOfferDraft({
      requestedLines: request.items.map((line, index) => ({ ...line, ...lineChanges[index] })),
      getUnitPrice(line) {
        const product = productsById.get(line.productId);
        return getListUnitPrice(line, product, product.pricesPerM2);
      },
      companySettings,
      now: dependencies.getNow(),
    });
    const lines = [
      ...draft.lines.map((line, index) => ({ ...line, ...lineChanges[index] })),
      ...Object.entries(servicePrices).map(([label, unitPrice]) => ({
        kind: 'service',
        label,
        unitPrice,
      })),
    ];
    return setStatus('offer_sent', { offer: { ...draft, lines, ...fields } })(
      request,
      dependencies,
    );
  };
