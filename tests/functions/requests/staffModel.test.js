import { anonymizeRequest } from '../../../functions/src/accounts/anonymizeRequest.js';
import { changeRequestStatus } from '../../../functions/src/requests/changeRequestStatus.js';
import { saveInternalNote, saveOfferDraft } from '../../../functions/src/requests/internalEdits.js';
import { buildDefaultDraft, createTestSession } from '../../support/requestSessions.js';
import { runStaffModels } from '../../support/staffModel/runStaffModel.js';
import { getRefusalCode, setUpWorkflow } from './setUpWorkflow.js';

const workflow = setUpWorkflow();
const { backend, users, createRequest, readRequest, readInternal, callAction, changeStatus } =
  workflow;

const createApi = (request, caller) =>
  Object.fromEntries(
    Object.entries({ changeRequestStatus, saveInternalNote, saveOfferDraft }).map(
      ([name, handler]) => [name, (data) => callAction(handler, request, { caller, ...data })],
    ),
  );

async function createServer() {
  const request = await createRequest();
  return {
    readDocuments: async () => ({
      request: { ...(await readRequest(request)), id: request.id },
      internal: { revision: 0, ...(await readInternal(request)) },
    }),
    staffApis: [users.staff, users.admin].map((caller) => createApi(request, caller)),
    respondToOffer: (offerVersion) =>
      workflow.sendResponse(request, { offerVersion, decision: 'change_requested' }),
    cancelRequest: () => changeStatus(request, 'cancelled', { caller: users.owner }),
  };
}

test('stores or reports every edit of two staff, despite delays and lost replies', () =>
  runStaffModels(createServer, 10));

test('refuses an offer based on an outdated draft, keeps that draft and returns it', async () => {
  const request = await createRequest();
  const offerDraft = buildDefaultDraft(request);
  const { internalRevision } = await callAction(saveOfferDraft, request, { offerDraft });
  const sendOffer = (expectedInternalRevision) =>
    changeStatus(request, 'offer_sent', { expectedInternalRevision });

  await expect(sendOffer(internalRevision - 1)).rejects.toMatchObject({
    details: { code: 'stale-revision', internal: { revision: internalRevision, offerDraft } },
  });
  expect((await readInternal(request)).offerDraft).toEqual(offerDraft);
  expect(await getRefusalCode(sendOffer(internalRevision))).toBeNull();
});

test('returns nothing of the staff document to a customer who names its revision', async () => {
  const request = await createRequest();
  await callAction(saveInternalNote, request, { internalNote: 'يقبل خصمًا' });
  expect(
    await changeStatus(request, 'cancelled', { caller: users.owner, expectedInternalRevision: 0 }),
  ).toEqual({ revision: 2 });
});

test('discards the edits that were open before an erasure, and accepts no later draft', async () => {
  const request = await createRequest();
  const onEditErased = jest.fn();
  const { session, editStore } = await createTestSession(request, {
    requestActionsApi: createApi(request),
    onEditErased,
    timers: { setTimeout() {}, clearTimeout() {} },
  });
  const offerDraft = { ...buildDefaultDraft(request), notes: users.owner.name };
  session.receiveInternal({ revision: 0 });
  session.editField('internalNote', users.owner.name);
  session.editField('offerDraft', offerDraft);
  await anonymizeRequest(request.id, [], backend);
  const erasedInternal = await readInternal(request);
  await session.saveEdits();

  expect(await readInternal(request)).toEqual(erasedInternal);
  expect(editStore.getState().value).toEqual({});
  expect(onEditErased).toHaveBeenCalled();
  expect(await getRefusalCode(callAction(saveOfferDraft, request, { offerDraft }))).toBe(
    'status-not-allowed',
  );
});
