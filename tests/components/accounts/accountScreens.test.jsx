import { DomainError } from '@marmar/domain';
import { act, fireEvent, screen } from '@testing-library/react-native';

import { getErrorText, strings } from '../../../src/i18n';
import { createEmitter } from '../../../src/utils/createEmitter';
import { pressControl, typeText } from '../support/interactions';
import {
  createConstantWatcher,
  createNotificationApi,
  createStaffServices,
  renderApp,
} from '../support/renderApp';

const USER = { uid: 'user-1', email: 'user@marmar.test', emailVerified: true };
const PROFILE = { id: USER.uid, name: 'عميل تجريبي', phone: '01000000001' };
const NEW_PHONE = '01233334444';

/** Leaves a save of NEW_PHONE pending. */
async function startProfileSave() {
  const profileEmitter = createEmitter();
  let rejectSave;
  renderApp('/account/edit', {
    notificationApi: createNotificationApi(),
    authApi: { watchUser: createConstantWatcher(USER) },
    profileApi: {
      watchProfile(uid, onData) {
        onData(PROFILE);
        return profileEmitter.subscribe(onData);
      },
      updateDetails: () =>
        new Promise((resolve, reject) => {
          rejectSave = reject;
        }),
    },
  });
  await typeText(strings.common.fields.phone, NEW_PHONE);
  await act(
    async () => void fireEvent.press(screen.getByRole('button', { name: strings.common.save })),
  );
  return {
    emitProfile: (profile) => act(async () => profileEmitter.emit(profile)),
    failSave: (code) => act(async () => rejectSave(new DomainError(code, 'connection lost'))),
  };
}

test('an unconfirmed save reads as saved once the profile shows it', async () => {
  const { emitProfile, failSave } = await startProfileSave();
  await failSave('profile-save-unconfirmed');
  expect(screen.getByText(getErrorText('profile-save-unconfirmed'))).toBeOnTheScreen();
  expect(screen.queryByText(strings.account.profileSaved)).toBeNull();

  await emitProfile({ ...PROFILE, phone: NEW_PHONE });
  expect(await screen.findByText(strings.account.profileSaved)).toBeOnTheScreen();
});

test('a save that fails after its screen has closed is reported', async () => {
  const { failSave } = await startProfileSave();
  await pressControl(strings.common.back);
  expect(screen.queryByRole('button', { name: strings.common.save })).toBeNull();

  await failSave('profile-not-saved');
  expect(await screen.findByText(getErrorText('profile-not-saved'))).toBeOnTheScreen();
});

test.each(['staff', 'admin'])('an account with the role %s cannot be deleted', async (role) => {
  renderApp('/account/delete', {
    ...createStaffServices(),
    authApi: { watchUser: createConstantWatcher(USER), fetchRoleClaim: async () => role },
    profileApi: { watchProfile: createConstantWatcher({ ...PROFILE, role }) },
  });
  expect(await screen.findByText(strings.account.staffDeleteHints[role])).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: strings.account.deleteConfirm })).toBeNull();
});
