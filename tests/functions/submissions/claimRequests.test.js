import { randomUUID } from 'node:crypto';

import { changeRequestStatus } from '../../../functions/src/requests/changeRequestStatus.js';
import { createStaffRequest } from '../../../functions/src/requests/createStaffRequest.js';
import { claimRequests } from '../../../functions/src/submissions/claimRequests.js';
import { generatePhone } from '../../support/factories.js';
import { getRefusalCode, setUpWorkflow } from '../requests/setUpWorkflow.js';
import { createClaim } from './createClaim.js';

const workflow = setUpWorkflow();
const { backend, users } = workflow;

const sendClaims = (claims, caller = users.owner) =>
  backend.callHandler(claimRequests, caller, { claims });
const readRequest = ({ requestId }) => workflow.readRequest({ id: requestId });

test('moves a request whose phone was typed in another form, and a repeat changes nothing', async () => {
  const claim = await createClaim(workflow, `+2${users.owner.phone}`);
  const expectedResult = { claimedIds: [claim.requestId], refusals: [] };
  expect(await sendClaims([claim])).toEqual(expectedResult);
  const request = await readRequest(claim);
  const { uid, name, phone, email } = users.owner;
  expect(request).toMatchObject({
    userId: uid,
    guest: null,
    customerSnapshot: { name, phone, email },
    projectCity: 'طنطا',
  });
  expect(request).not.toHaveProperty('claimTokenHash');

  expect(await sendClaims([claim])).toEqual(expectedResult);
  expect(await readRequest(claim)).toEqual(request);
});

test('refuses a wrong token, the stored hash and an unknown id with one code', async () => {
  const claim = await createClaim(workflow);
  const request = await readRequest(claim);
  for (const changes of [
    { claimToken: randomUUID() },
    { claimToken: request.claimTokenHash },
    { requestId: 'unknown' },
  ])
    expect(await getRefusalCode(sendClaims([{ ...claim, ...changes }]))).toBe('claim-invalid');
  expect(await readRequest(claim)).toEqual(request);
});

test('refuses a used token from a second account with the same phone', async () => {
  const claim = await createClaim(workflow);
  await sendClaims([claim]);
  const secondUser = await backend.createUser({ phone: users.owner.phone });
  expect(await getRefusalCode(sendClaims([claim], secondUser))).toBe('claim-invalid');
});

test("a request from another phone stays a guest's, and does not block the others", async () => {
  const otherClaim = await createClaim(workflow, generatePhone());
  const claim = await createClaim(workflow);
  expect(await sendClaims([otherClaim, claim])).toEqual({
    claimedIds: [claim.requestId],
    refusals: [{ requestId: otherClaim.requestId, errorCode: 'claim-phone-mismatch' }],
  });
  expect((await readRequest(otherClaim)).userId).toBeNull();
});

test('also moves the copy with which staff replaced the request', async () => {
  const claim = await createClaim(workflow);
  const copy = { requestId: randomUUID(), sourceRequestId: claim.requestId };
  await backend.callHandler(createStaffRequest, users.staff, copy);
  await sendClaims([claim]);
  expect(await readRequest(copy)).toMatchObject({ userId: users.owner.uid, guest: null });
});

test('moves every copy of an ended request, and no other request from its phone', async () => {
  const [claim, otherClaim] = [await createClaim(workflow), await createClaim(workflow)];
  const { requestId } = claim;
  await backend.callHandler(changeRequestStatus, users.staff, { requestId, status: 'cancelled' });
  const copies = [1, 2].map(() => ({ requestId: randomUUID(), sourceRequestId: requestId }));
  copies.push({ requestId: randomUUID(), sourceRequestId: copies[0].requestId });
  for (const copy of copies) await backend.callHandler(createStaffRequest, users.staff, copy);
  await sendClaims([claim]);
  for (const copy of copies)
    expect(await readRequest(copy)).toMatchObject({ userId: users.owner.uid, guest: null });
  expect((await readRequest(otherClaim)).userId).toBeNull();
});
