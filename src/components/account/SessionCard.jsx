/** Sign-out, and deletion for an account without a staff role. */
import { STAFF_ROLES } from '@marmar/domain';
import { useRouter } from 'expo-router';

import { useAccount } from '../../context/AccountContext';
import { useRequestEditStore } from '../../context/RequestEditsContext';
import { useServices } from '../../context/ServicesContext';
import { useToast } from '../../context/ToastContext';
import { strings } from '../../i18n';
import { isolateLtr } from '../../i18n/numbers';
import { Card, MenuRow, useConfirmation } from '../ui';

function getSignOutConfirmation(unsavedEdits) {
  if (unsavedEdits.length === 0) {
    return {
      title: strings.profile.signOutTitle,
      message: strings.profile.signOutMessage,
      confirmLabel: strings.profile.signOutConfirm,
    };
  }
  return {
    title: strings.profile.unsavedEditsTitle,
    message: strings.profile.unsavedEditsMessage(
      unsavedEdits.map(({ requestNumber }) => isolateLtr(requestNumber)),
    ),
    confirmLabel: strings.profile.unsavedEditsConfirm,
    isDestructive: true,
  };
}

export function SessionCard() {
  const router = useRouter();
  const { authApi } = useServices();
  const { profile } = useAccount();
  const editStore = useRequestEditStore();
  const { hideToast, showError } = useToast();
  const { confirmAction, confirmationDialog } = useConfirmation();

  async function confirmSignOut() {
    const unsavedEdits = Object.values(editStore.getState().value);
    const isConfirmed = await confirmAction(getSignOutConfirmation(unsavedEdits));
    if (isConfirmed) await authApi.signOut().then(hideToast, showError);
  }

  return (
    <>
      <Card isDivided>
        <MenuRow icon="power-outline" label={strings.profile.signOut} onPress={confirmSignOut} />
        {!STAFF_ROLES.includes(profile?.role) && (
          <MenuRow
            isDestructive
            icon="trash-outline"
            label={strings.account.deleteTitle}
            onPress={() => router.navigate('/account/delete')}
          />
        )}
      </Card>
      {confirmationDialog}
    </>
  );
}
