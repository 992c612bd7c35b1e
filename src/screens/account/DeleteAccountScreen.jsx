/** Explains what deletion removes and keeps, and deletes the account once the password is given. */
import { reauthenticationSchema, STAFF_ROLES } from '@marmar/domain';

import { PasswordField } from '../../components/account/AccountFields';
import { AccountGate } from '../../components/account/AccountGate';
import {
  ActionBar,
  Card,
  EmptyState,
  ErrorNotice,
  MenuRow,
  Notice,
  OfflineNotice,
  OnlineButton,
  Screen,
} from '../../components/ui';
import { useAccount } from '../../context/AccountContext';
import { useAccountDeletion } from '../../hooks/account/useAccountDeletion';
import { useSchemaForm } from '../../hooks/useSchemaForm';
import { strings } from '../../i18n';

function DeletionForm() {
  const { control, handleSubmit } = useSchemaForm(reauthenticationSchema, { password: '' });
  const { run, isPending, isSlow, error } = useAccountDeletion();
  return (
    <Screen
      title={strings.account.deleteTitle}
      backHref="/profile"
      footer={
        <ActionBar>
          <OfflineNotice />
          <ErrorNotice error={error} />
          {isSlow && <Notice isAlert tone="info" message={strings.account.deletionSlow} />}
          <OnlineButton
            variant="danger"
            label={strings.account.deleteConfirm}
            isLoading={isPending}
            onPress={handleSubmit(run)}
          />
        </ActionBar>
      }
    >
      <Notice tone="warning" message={strings.account.deleteWarning} />
      <Card isDivided>
        <MenuRow
          icon="trash-outline"
          label={strings.account.deletedData}
          hint={strings.account.deletedDataHint}
        />
        <MenuRow
          icon="archive-outline"
          label={strings.account.keptData}
          hint={strings.account.keptDataHint}
        />
        <MenuRow
          icon="time-outline"
          label={strings.account.openRequests}
          hint={strings.account.openRequestsHint}
        />
        <MenuRow
          icon="person-outline"
          label={strings.account.guestRequests}
          hint={strings.account.guestRequestsHint}
        />
      </Card>
      <PasswordField control={control} hint={strings.account.deletePasswordHint} />
    </Screen>
  );
}

/** A member gives up the role first, which the server refuses to the last active admin. */
export function DeleteAccountScreen() {
  const { profile } = useAccount();
  if (STAFF_ROLES.includes(profile?.role)) {
    return (
      <Screen title={strings.account.deleteTitle} backHref="/profile">
        <EmptyState
          icon="briefcase-outline"
          title={strings.account.staffDeleteTitle}
          hint={strings.account.staffDeleteHints[profile.role]}
        />
      </Screen>
    );
  }
  return (
    <AccountGate title={strings.account.deleteTitle}>
      <DeletionForm />
    </AccountGate>
  );
}
