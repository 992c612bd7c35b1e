import { act, renderHook } from '@testing-library/react-native';
import { useEffect } from 'react';

import { AccountProvider, useAccount } from '../../../src/context/AccountContext';
import { PushProvider } from '../../../src/context/PushContext';
import { ServicesProvider, useDeferredChunk } from '../../../src/context/ServicesContext';
import { ToastProvider } from '../../../src/context/ToastContext';
import { usePushPermissionPrompt } from '../../../src/hooks/notifications/usePushPermissionPrompt';
import { usePushRegistration } from '../../../src/hooks/notifications/usePushRegistration';
import { storedFormats } from '../../../src/services/storage/storedFormats';
import { createEmitter } from '../../../src/utils/createEmitter';
import { advanceTime } from '../support/interactions';

const USER = { uid: 'user-1', email: 'user@marmar.test', emailVerified: true };
const PROFILE = { id: USER.uid, name: 'عميل تجريبي', phone: '01000000001', pushTokens: [] };
const TOKEN = 'ios:abc';

const userEmitter = createEmitter();
const profileEmitter = createEmitter();
let services;
let storedEntries;

beforeEach(() => {
  jest.useFakeTimers();
  storedEntries = new Map();
  services = {
    loadDeferred: async () => ({ storedFormats }),
    loadBackend: async () => ({}),
    storage: {
      getItem: async (key) => storedEntries.get(key) ?? null,
      setItem: async (key, text) => storedEntries.set(key, text),
      watchExternalChanges() {},
    },
    authApi: { watchUser: userEmitter.subscribe, fetchRoleClaim: jest.fn() },
    profileApi: {
      watchProfile: (uid, onData) => profileEmitter.subscribe(onData),
      addPushToken: jest.fn(async () => {}),
      releasePushToken: jest.fn(async () => {}),
    },
    pushService: {
      getPermission: async () => 'granted',
      requestPermission: jest.fn(async () => 'undetermined'),
      register: async () => TOKEN,
    },
  };
});
afterEach(() => jest.useRealTimers());

async function emitValue(emitter, value) {
  act(() => emitter.emit(value));
  await advanceTime();
}

function SessionProviders({ children }) {
  return (
    <ServicesProvider services={services}>
      <ToastProvider>
        <AccountProvider>
          <PushProvider>{children}</PushProvider>
        </AccountProvider>
      </ToastProvider>
    </ServicesProvider>
  );
}

/** Without `profile`, Auth has not answered yet. */
async function startSession(profile) {
  const session = renderHook(
    () => {
      const { startDeferredLoad } = useDeferredChunk();
      useEffect(() => void startDeferredLoad(), [startDeferredLoad]);
      usePushRegistration();
      usePushPermissionPrompt(true);
      return useAccount();
    },
    { wrapper: SessionProviders },
  );
  await advanceTime();
  if (profile) {
    await emitValue(userEmitter, USER);
    await emitValue(profileEmitter, profile);
  }
  return session;
}

test('retries a failed or outdated token refresh until the staff role is confirmed', async () => {
  services.authApi.fetchRoleClaim
    .mockRejectedValueOnce(new Error('unreachable'))
    .mockResolvedValueOnce('customer')
    .mockResolvedValue('staff');
  const { result } = await startSession({ ...PROFILE, role: 'staff' });
  expect(result.current).toMatchObject({ isStaff: false, isProfileLoading: true });
  await advanceTime(1000);
  expect(result.current).toMatchObject({ isStaff: false, isProfileLoading: false });
  await advanceTime(2000);
  expect(result.current).toMatchObject({ isStaff: true, role: 'staff' });

  await emitValue(profileEmitter, PROFILE);
  expect(result.current).toMatchObject({ isStaff: false, isProfileLoading: false });
});

test('shows the stored account before Auth answers, and never to another user', async () => {
  (await startSession(PROFILE)).unmount();
  const { result } = await startSession();
  expect(result.current).toMatchObject({
    user: USER,
    profile: { name: PROFILE.name },
    isUserLoading: true,
  });

  await emitValue(userEmitter, { ...USER, uid: 'user-2' });
  expect(result.current.profile).toBeNull();
  await emitValue(userEmitter, null);
  expect([...storedEntries.values()].join()).not.toMatch(/marmar\.test|01000000001/);
});

test('releases the token after a restart when the sign-out could not reach the server', async () => {
  const { addPushToken, releasePushToken } = services.profileApi;
  const session = await startSession(PROFILE);
  expect(addPushToken.mock.calls).toEqual([[PROFILE, TOKEN]]);
  releasePushToken.mockRejectedValueOnce(new Error('unreachable'));
  await emitValue(userEmitter, null);
  session.unmount();

  await startSession();
  await emitValue(userEmitter, null);
  await advanceTime(60_000);
  expect(releasePushToken).toHaveBeenCalledTimes(2);
  expect(releasePushToken).toHaveBeenLastCalledWith({ userId: USER.uid, token: TOKEN });
  expect(storedEntries.get('marmar.push')).not.toContain(TOKEN);
});

test('does not repeat a token write that the rules refused and Firestore rolled back', async () => {
  services.profileApi.addPushToken.mockRejectedValue({ code: 'permission-denied' });
  await startSession(PROFILE);
  await emitValue(profileEmitter, { ...PROFILE, pushTokens: [TOKEN] });
  await emitValue(profileEmitter, PROFILE);
  expect(services.profileApi.addPushToken).toHaveBeenCalledTimes(1);
});

test('asks for the permission once per device, even when the system would ask again', async () => {
  services.pushService.getPermission = async () => 'undetermined';
  (await startSession(PROFILE)).unmount();
  await startSession(PROFILE);
  expect(services.pushService.requestPermission).toHaveBeenCalledTimes(1);
  expect(services.profileApi.addPushToken).not.toHaveBeenCalled();
});
