import { createAnonymousRequest } from '@marmar/domain';

import { saveCompanySettings } from '../../../functions/src/catalog/saveCompanySettings.js';
import { assignRequest } from '../../../functions/src/requests/assignRequest.js';
import { setUpWorkflow } from './setUpWorkflow.js';

const workflow = setUpWorkflow();
const { backend, users, createRequest, readRequest, changeStatus, callAction } = workflow;

const renameUser = ({ uid }, name) => backend.firestore.doc(`users/${uid}`).update({ name });

async function savePrintedDetails(expectedRevision, { logoImageKey, imageKeys, staffName }) {
  await backend.callHandler(saveCompanySettings, users.admin, {
    expectedRevision,
    settings: { name: 'مرمر', logoImageKey, vatPercent: 14, offerValidityDays: 14 },
  });
  await backend.updateProduct(workflow.product.id, { imageKeys });
  await renameUser(users.staff, staffName);
}

test('an offer keeps its logo, stone image and salesperson through edits and erasure', async () => {
  await savePrintedDetails(0, {
    logoImageKey: 'logo',
    imageKeys: ['slab', 'floor'],
    staffName: 'الاسم الأول',
  });
  const request = await createRequest();
  await changeStatus(request, 'offer_sent');
  await savePrintedDetails(1, { logoImageKey: '', imageKeys: [], staffName: 'الاسم الثاني' });
  await changeStatus(request, 'contacted');
  await changeStatus(request, 'offer_sent');

  const { offerHistory, offer } = createAnonymousRequest(await readRequest(request));
  expect(
    [...offerHistory, offer].map(({ company, stones, salesperson }) => [
      company.logoImageKey,
      stones[workflow.product.id].imageKey,
      salesperson,
    ]),
  ).toEqual([
    ['logo', 'slab', { name: 'الاسم الأول' }],
    [undefined, undefined, { name: 'الاسم الثاني' }],
  ]);
});

test('the salesperson is the assignee when a colleague sends the offer', async () => {
  await backend.firestore.doc(`staffProfiles/${users.admin.uid}`).set({ role: 'admin' });
  await renameUser(users.admin, 'المسؤول عن الطلب');
  const request = await createRequest();
  await callAction(assignRequest, request, { assigneeId: users.admin.uid });
  await changeStatus(request, 'offer_sent');
  expect((await readRequest(request)).offer.salesperson).toEqual({ name: 'المسؤول عن الطلب' });
});

test('an offer has no salesperson while the member is named by their sign-in email', async () => {
  await renameUser(users.staff, 'staff@marmar.test');
  const request = await createRequest();
  await changeStatus(request, 'offer_sent');
  expect((await readRequest(request)).offer.salesperson).toBeNull();
});
