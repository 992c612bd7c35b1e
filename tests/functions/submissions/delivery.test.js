import { randomUUID } from 'node:crypto';

import { MAX_ADDRESS_LENGTH } from '@marmar/domain';

import { createStaffRequest } from '../../../functions/src/requests/createStaffRequest.js';
import { buildRequestLine, buildSubmission } from '../../support/factories.js';
import { getRefusalCode, setUpWorkflow } from '../requests/setUpWorkflow.js';

const DELIVERY = {
  neededByDate: '2020-01-31',
  siteAddress: 'الحي الخامس، فيلا 12',
  installation: 'both',
};

const workflow = setUpWorkflow();
const createAsStaff = (data) =>
  workflow.backend.callHandler(createStaffRequest, workflow.users.staff, data);

test('a submission that arrives after its date keeps its delivery fields, as does its copy', async () => {
  const request = await workflow.createRequest(DELIVERY);
  const { requestId } = await createAsStaff({
    requestId: randomUUID(),
    sourceRequestId: request.id,
  });
  expect(await workflow.readRequest(request)).toMatchObject(DELIVERY);
  expect(await workflow.readRequest({ id: requestId })).toMatchObject(DELIVERY);
});

test.each([
  ['neededByDate', '2099-02-30'],
  ['siteAddress', 'م'.repeat(MAX_ADDRESS_LENGTH + 1)],
  ['installation', 'none'],
])('a submission with an invalid %s is refused', async (name, value) => {
  await expect(workflow.createRequest({ [name]: value })).rejects.toMatchObject({
    code: 'request-invalid',
  });
});

test('a retried phone request with an edited address is reported as already created', async () => {
  const checkout = buildSubmission({ siteAddress: DELIVERY.siteAddress });
  const data = { requestId: randomUUID(), checkout, items: [buildRequestLine(workflow.product)] };
  await createAsStaff(data);
  const retry = createAsStaff({ ...data, checkout: { ...checkout, siteAddress: 'الحي الأول' } });
  expect(await getRefusalCode(retry)).toBe('request-already-created');
});
