/** The documents come from the callables, so a field that they gain must be classified here. */
import { hashClaimToken, INSTALLATION_OPTIONS } from '@marmar/domain';

import { anonymizeRequest } from '../../../functions/src/accounts/anonymizeRequest.js';
import { eraseAccount } from '../../../functions/src/accounts/eraseAccount.js';
import { createStaffRequest } from '../../../functions/src/requests/createStaffRequest.js';
import { respondToOffer } from '../../../functions/src/requests/respondToOffer.js';
import { claimRequests } from '../../../functions/src/submissions/claimRequests.js';
import { buildRequestLine } from '../../support/factories.js';
import { omitPersonalFields } from '../../support/personalFields.js';
import { PLAIN_OFFER, setUpWorkflow } from '../requests/setUpWorkflow.js';

const CUSTOMER_TEXT = 'شارع تجريبي 01233334444';
const STAFF_TEXT = 'توريد رخام والتركيب على الأرضيات';
const WORKTOP_FIELDS = {
  purpose: 'worktop',
  edgeProfile: 'bevel',
  lengthCm: undefined,
  widthCm: undefined,
  worktop: {
    runLengthsCm: [320, 210],
    depthCm: 60,
    splashHeightCm: 10,
    exposedEndCount: 1,
    isFirstEndExposed: true,
    cutouts: [{ type: 'sink', runIndex: 0 }],
  },
};

const workflow = setUpWorkflow();
const { backend, changeStatus, readInternal, readRequest } = workflow;

const readDocuments = (requests) =>
  Promise.all(requests.flatMap((request) => [readRequest(request), readInternal(request)]));

test("erases the customer's text from a request and its copy, and changes nothing else", async () => {
  const user = await backend.createUser({ name: 'علي تجريبي', company: 'رخام تجريبي' });
  await backend.firestore
    .doc('settings/company')
    .set({ name: 'شركة تجريبية', phone: '0220000000', taxNumber: '100', offerTerms: 'شروط' });
  const request = await workflow.createRequest({
    user,
    contactOverrides: { name: CUSTOMER_TEXT },
    items: [
      buildRequestLine(workflow.product, { unit: 'slab', note: CUSTOMER_TEXT }),
      buildRequestLine(workflow.product, WORKTOP_FIELDS),
    ],
    projectName: CUSTOMER_TEXT,
    projectCity: CUSTOMER_TEXT,
    siteAddress: CUSTOMER_TEXT,
    neededByDate: '2099-02-01',
    installation: INSTALLATION_OPTIONS[0],
    notes: CUSTOMER_TEXT,
  });
  const offer = {
    validUntil: PLAIN_OFFER.validUntil,
    notes: STAFF_TEXT,
    lines: [
      ...request.items.map((line) => ({ ...line, kind: 'item', unitPrice: 650 })),
      { kind: 'service', label: STAFF_TEXT, unitPrice: 500 },
    ],
  };
  const sendResponse = (offerVersion) =>
    workflow.callAction(respondToOffer, request, {
      caller: user,
      offerVersion,
      decision: 'change_requested',
      comment: CUSTOMER_TEXT,
    });
  await changeStatus(request, 'offer_sent', { offer });
  await sendResponse(1);
  await changeStatus(request, 'contacted');
  await changeStatus(request, 'offer_sent', { offer });
  await sendResponse(2);
  const copies = [{ id: 'drafted-copy' }, { id: 'won-copy' }];
  await workflow.callAction(createStaffRequest, copies[0], { sourceRequestId: request.id });
  await workflow.callAction(createStaffRequest, copies[1], { sourceRequestId: copies[0].id });
  await changeStatus(copies[1], 'offer_sent');
  await changeStatus(copies[1], 'closed', { saleOutcome: { result: 'won' } });
  const initialDocuments = await readDocuments([request, ...copies]);

  await eraseAccount(user, backend);

  const documents = await readDocuments([request, ...copies]);
  const pickRecord = ({ revision, erasedRevision, updatedAt, ...document }) =>
    omitPersonalFields(document);
  expect(documents.map(pickRecord)).toEqual(initialDocuments.map(pickRecord));
  const otherSnapshots = await Promise.all(
    ['users', 'notifications'].map((id) => backend.firestore.collectionGroup(id).get()),
  );
  const otherDocuments = otherSnapshots.flatMap(({ docs }) =>
    docs.map((snapshot) => snapshot.data()),
  );
  expect(JSON.stringify([documents, otherDocuments])).not.toContain(CUSTOMER_TEXT);
});

test("masks a guest's own details in staff's text", async () => {
  const request = await workflow.createRequest({ user: null });
  const { name, phone } = request.guest;
  const offer = { ...PLAIN_OFFER, notes: `يستلم ${name} على ${phone}` };
  await changeStatus(request, 'offer_sent', { offer });

  await anonymizeRequest(request.id, [], backend);

  expect(await readRequest(request)).toMatchObject({
    guest: null,
    offer: { total: offer.total, notes: 'يستلم *** على ***' },
  });
  const { revision, erasedRevision } = await readInternal(request);
  expect(erasedRevision).toBe(revision);
});

test('masks the guest name that a claim replaced', async () => {
  const claimToken = 'a'.repeat(64);
  const request = await workflow.createRequest({
    user: null,
    claimTokenHash: hashClaimToken(claimToken),
  });
  const { name, phone } = request.guest;
  await changeStatus(request, 'offer_sent', { offer: { ...PLAIN_OFFER, notes: `إلى ${name}` } });
  const user = await backend.createUser({ phone });
  await backend.callHandler(claimRequests, user, {
    claims: [{ requestId: request.id, claimToken }],
  });

  await eraseAccount(user, backend);

  expect((await readRequest(request)).offer.notes).toBe('إلى ***');
});
