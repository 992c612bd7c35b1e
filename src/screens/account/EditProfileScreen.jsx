/** Edits the profile, or writes the one that an interrupted registration left missing. */
import { profileSchema } from '@marmar/domain';

import { CompanyFields, ContactFields } from '../../components/account/AccountFields';
import { AccountGate } from '../../components/account/AccountGate';
import { createNextFieldProps, useUnsavedChangesGuard } from '../../components/form';
import {
  ActionBar,
  AppText,
  ErrorNotice,
  FieldFrame,
  Notice,
  OfflineNotice,
  OnlineButton,
  Screen,
} from '../../components/ui';
import { useAccount } from '../../context/AccountContext';
import { useIsOnline } from '../../context/ConnectivityContext';
import { useProfileSave } from '../../hooks/account/useProfileSave';
import { useGoBack } from '../../hooks/navigation/useGoBack';
import { useSchemaForm } from '../../hooks/useSchemaForm';
import { strings } from '../../i18n';
import { isolateLtr } from '../../i18n/numbers';

function ProfileForm() {
  const { user, profile } = useAccount();
  const isOnline = useIsOnline();
  const goBack = useGoBack('/profile');
  const { name = '', phone = '', company = '', city = '' } = profile ?? {};
  const form = useSchemaForm(profileSchema, { name, phone, company, city });
  const { dirtyFields, isDirty } = form.formState;
  const { run, isPending, isSlow, isSaved, error } = useProfileSave({
    editedFieldNames: Object.keys(dirtyFields),
    onSaved: goBack,
  });
  // A save in flight cannot be discarded. A toast reports its outcome.
  const { confirmationDialog } = useUnsavedChangesGuard(isDirty && !isPending && !isSaved);
  const submitForm = form.handleSubmit(run);

  return (
    <Screen
      title={strings.account.editTitle}
      backHref="/profile"
      footer={
        <ActionBar>
          <OfflineNotice />
          <ErrorNotice error={error} />
          {isSlow && <Notice isAlert tone="info" message={strings.account.saveSlow} />}
          <OnlineButton label={strings.common.save} isLoading={isPending} onPress={submitForm} />
        </ActionBar>
      }
    >
      {!profile && <Notice tone="info" message={strings.account.profileMissing} />}
      <ContactFields form={form} phoneProps={createNextFieldProps(form, 'company')} />
      <CompanyFields
        form={form}
        cityProps={{ enterKeyHint: 'done', onSubmitEditing: isOnline ? submitForm : undefined }}
      />
      <FieldFrame
        label={strings.common.fields.email}
        hint={strings.account.emailHint}
        hasBorder={false}
      >
        <AppText variant="strong" isVerbatim>
          {isolateLtr(user.email)}
        </AppText>
      </FieldFrame>
      {confirmationDialog}
    </Screen>
  );
}

export function EditProfileScreen() {
  return (
    <AccountGate title={strings.account.editTitle}>
      <ProfileForm />
    </AccountGate>
  );
}
