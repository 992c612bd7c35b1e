import { NETWORK_TIMEOUT_MS } from '@marmar/domain/runWithTimeout';
import { deleteUser, reauthenticateWithCredential, reload } from 'firebase/auth';

import { createAuthApi } from '../../../src/services/backend/authApi.js';

jest.mock('firebase/auth');

const NETWORK_ERROR = { code: 'auth/network-request-failed' };
const MISSING_USER_ERROR = { code: 'auth/user-token-expired' };

const onDeleted = jest.fn();
let authApi;

const deleteAccount = () => authApi.deleteAccount('password', onDeleted);

beforeEach(() => {
  jest.useFakeTimers().resetAllMocks();
  for (const call of [reauthenticateWithCredential, deleteUser, reload]) call.mockResolvedValue();
  authApi = createAuthApi({ auth: { currentUser: { uid: 'user-1' } } });
});
afterEach(() => jest.useRealTimers());

test('a deletion that outlasts the network timeout succeeds', async () => {
  const durationMs = 2 * NETWORK_TIMEOUT_MS;
  deleteUser.mockReturnValue(new Promise((resolve) => setTimeout(resolve, durationMs)));
  await Promise.all([deleteAccount(), jest.advanceTimersByTimeAsync(durationMs)]);
  expect(onDeleted).toHaveBeenCalledTimes(1);
});

test('a deletion whose reply is lost succeeds', async () => {
  deleteUser.mockRejectedValue(NETWORK_ERROR);
  reload.mockRejectedValue(MISSING_USER_ERROR);
  await deleteAccount();
  expect(onDeleted).toHaveBeenCalledTimes(1);
});

test('an unconfirmed deletion is reported once a refresh finds the account gone', async () => {
  deleteUser.mockRejectedValue(NETWORK_ERROR);
  reload.mockRejectedValueOnce(NETWORK_ERROR).mockRejectedValue(MISSING_USER_ERROR);
  await expect(deleteAccount()).rejects.toMatchObject({ code: 'deletion-unconfirmed' });
  expect(onDeleted).not.toHaveBeenCalled();

  await Promise.allSettled([authApi.refreshUser(), authApi.refreshUser()]);
  expect(onDeleted).toHaveBeenCalledTimes(1);
});

test('sends no deletion when the password check cannot reach the server', async () => {
  reauthenticateWithCredential.mockRejectedValue(NETWORK_ERROR);
  await expect(deleteAccount()).rejects.toMatchObject({ code: 'account-not-deleted' });
  expect(deleteUser).not.toHaveBeenCalled();
});
