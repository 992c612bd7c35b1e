import * as logger from 'firebase-functions/logger';

import { bindCallable } from '../../../functions/src/callable.js';
import { setUserRole } from '../../../functions/src/staff/setUserRole.js';
import { numberRequest } from '../../../functions/src/submissions/numberRequest.js';
import { createIsolatedBackend } from '../../support/backend.js';
import { buildRequestLine, buildSubmission } from '../../support/factories.js';

jest.mock('firebase-functions/logger');

const backend = createIsolatedBackend();
beforeEach(() => logger.warn.mockClear());
afterAll(() => backend.close());

test('logs a refused request once, with only its id and error code', async () => {
  const items = [buildRequestLine({ id: 'unknown', nameAr: 'خامة' })];
  await backend.firestore.doc('requests/r1').set(buildSubmission({ items }));
  await numberRequest('r1', backend);
  await numberRequest('r1', backend);
  expect(logger.warn.mock.calls).toEqual([
    ['request refused', { requestId: 'r1', errorCode: 'product-unavailable' }],
  ]);
});

test('logs a refused call with only its error code', async () => {
  const call = bindCallable(setUserRole, backend).run({ data: { email: 'user@marmar.test' } });
  await expect(call).rejects.toMatchObject({ code: 'unauthenticated' });
  expect(logger.warn.mock.calls).toEqual([['call refused', { errorCode: 'unauthenticated' }]]);
});
