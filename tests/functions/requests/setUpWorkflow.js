import { changeRequestStatus } from '../../../functions/src/requests/changeRequestStatus.js';
import { respondToOffer } from '../../../functions/src/requests/respondToOffer.js';
import { createIsolatedBackend } from '../../support/backend.js';
import { buildRequestLine } from '../../support/factories.js';

export const PLAIN_OFFER = { total: 45000, validUntil: '2099-01-01' };

/** Resolves to the `details.code` that `call` is refused with, or to null when it succeeds. */
export const getRefusalCode = (call) =>
  call.then(
    () => null,
    (error) => error.details?.code ?? Promise.reject(error),
  );

/** Registers hooks that fill the returned object with an empty project, one user per role and a product. */
export function setUpWorkflow() {
  const backend = createIsolatedBackend();
  const workflow = {
    backend,
    users: { guest: null },
    createRequest: (fields) =>
      backend.createRequest({
        user: workflow.users.owner,
        items: [buildRequestLine(workflow.product)],
        ...fields,
      }),
    readRequest: ({ id }) => backend.readDocument(`requests/${id}`),
    readInternal: ({ id }) => backend.readDocument(`requests/${id}/internal/staff`),
    /** Calls `handler` on a request as `caller`, by default staff. */
    callAction: (handler, { id }, { caller = workflow.users.staff, dependencies, ...data } = {}) =>
      backend.callHandler(handler, caller, { requestId: id, ...data }, dependencies),
    changeStatus: (request, status, options) =>
      workflow.callAction(changeRequestStatus, request, {
        status,
        offer: status === 'offer_sent' ? PLAIN_OFFER : null,
        ...options,
      }),
    /** By default, the owner accepts the first offer. */
    sendResponse: (request, options) =>
      workflow.callAction(respondToOffer, request, {
        caller: workflow.users.owner,
        offerVersion: 1,
        decision: 'accepted',
        ...options,
      }),
  };

  beforeAll(async () => {
    const { users } = workflow;
    [users.owner, users.otherCustomer, users.staff, users.admin] = await Promise.all(
      ['customer', 'customer', 'staff', 'admin'].map((role) => backend.createUser({ role })),
    );
    users.demotedStaff = { ...users.otherCustomer, role: 'staff' };
    workflow.product = await backend.createProduct();
  });
  afterAll(() => backend.close());
  return workflow;
}
