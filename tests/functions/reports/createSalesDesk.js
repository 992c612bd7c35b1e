/** A private project with the requests of version 1.1.0 and some new ones, and the commands on them. */
import { randomUUID } from 'node:crypto';

import { completeSelection } from '@marmar/domain';

import { anonymizeRequest } from '../../../functions/src/accounts/anonymizeRequest.js';
import { markSpam } from '../../../functions/src/inbox/markSpam.js';
import { assignRequest } from '../../../functions/src/requests/assignRequest.js';
import { changeRequestStatus } from '../../../functions/src/requests/changeRequestStatus.js';
import { createStaffRequest } from '../../../functions/src/requests/createStaffRequest.js';
import { migrateStoredData } from '../../../functions/src/requests/migrateStoredData.js';
import { readRequest } from '../../../functions/src/requests/requestDocuments.js';
import { respondToOffer } from '../../../functions/src/requests/respondToOffer.js';
import { setUserRole } from '../../../functions/src/staff/setUserRole.js';
import { buildRequestLine } from '../../support/factories.js';
import { writeFirestoreFixture } from '../../support/storedFixtures.js';
import { PLAIN_OFFER } from '../requests/setUpWorkflow.js';

const STORED_REQUEST_IDS = [
  'response-accepted',
  'superseded-source',
  'withdrawn-offer',
  'phone-request',
];

function buildOffer({ items }, product, { amount, discount }) {
  if (!discount) return { ...PLAIN_OFFER, total: amount };
  const stone = {
    ...buildRequestLine(product, { quantity: 12.35 }),
    kind: 'item',
    unitPrice: amount,
  };
  const service = { kind: 'service', label: 'خدمة', quantity: 3.5, unitPrice: 333.33 };
  return {
    ...discount,
    validUntil: PLAIN_OFFER.validUntil,
    vatPercent: 14,
    lines: [
      ...items.map(({ id }) => ({ ...stone, id })),
      { ...stone, id: 'alternative', baseLineId: items[0].id, unitPrice: 1999.99 },
      { ...stone, id: 'added', quantity: 0.75 },
      { ...service, id: 'service' },
      { ...service, id: 'optional', isOptional: true },
    ],
  };
}

export async function createSalesDesk(backend) {
  await writeFirestoreFixture(backend.firestore);
  const [customer, admin, staff] = await Promise.all(
    ['customer', 'admin', 'staff'].map((role) => backend.createUser({ role })),
  );
  const product = await backend.createProduct();
  const requestIds = [...STORED_REQUEST_IDS];
  // Both sides of a Cairo midnight.
  for (const time of ['21:59:59', '22:00:00', '23:00:00']) {
    const fields = { user: customer, items: [buildRequestLine(product)] };
    requestIds.push(
      (await backend.createRequest({ ...fields, now: new Date(`2027-01-07T${time}Z`) })).id,
    );
  }

  const callAsAdmin = (handler, data) => backend.callHandler(handler, admin, data);
  const changeStatus = ({ id }, status, data) =>
    callAsAdmin(changeRequestStatus, { requestId: id, status, ...data });
  const selectLines = ({ offer }, { lineIds }) => completeSelection(offer ?? {}, lineIds);

  return {
    requestIds,
    migrateData: () => callAsAdmin(migrateStoredData, {}),
    async readRecord(requestId) {
      const { request, internal } = await readRequest(backend.firestore, requestId, backend);
      return { ...internal, ...request };
    },
    commands: {
      sendOffer: (request, values) =>
        changeStatus(request, 'offer_sent', { offer: buildOffer(request, product, values) }),
      withdrawOffer: (request) => changeStatus(request, 'contacted'),
      acceptOffer: (request, values) =>
        backend.callHandler(respondToOffer, customer, {
          requestId: request.id,
          offerVersion: request.offer?.version ?? 1,
          decision: 'accepted',
          selectedLineIds: selectLines(request, values),
        }),
      closeAsWon: (request, values) =>
        changeStatus(request, 'closed', {
          saleOutcome: {
            result: 'won',
            amount: values.amount,
            selectedLineIds: selectLines(request, values),
          },
        }),
      closeAsLost: (request, { reason }) =>
        changeStatus(request, 'closed', { saleOutcome: { result: 'lost', reason } }),
      cancelRequest: (request) => changeStatus(request, 'cancelled'),
      /** Later commands address the copy. */
      async copyRequest({ id }) {
        const { requestId } = await callAsAdmin(createStaffRequest, {
          requestId: randomUUID(),
          sourceRequestId: id,
        });
        requestIds[requestIds.indexOf(id)] = requestId;
      },
      assignRequest: ({ id }) =>
        callAsAdmin(assignRequest, { requestId: id, assigneeId: staff.uid }),
      markSpam: ({ id }) => callAsAdmin(markSpam, { requestIds: [id] }),
      eraseSender: ({ id }) => anonymizeRequest(id, [], backend),
      async removeAndRestoreStaff() {
        for (const role of ['customer', 'staff'])
          await callAsAdmin(setUserRole, { email: staff.email, role });
      },
    },
  };
}
