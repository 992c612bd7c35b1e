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
import { useServices } from '../../context/ServicesContext';
import { useToast } from '../../context/ToastContext';
import { useCheckoutValues } from '../../hooks/checkout/useCheckoutValues';
import { useGoBack } from '../../hooks/navigation/useGoBack';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useSchemaForm } from '../../hooks/useSchemaForm';
import { strings } from '../../i18n';
import { isolateLtr } from '../../i18n/numbers';

function ProfileForm() {
  const { profileApi } = useServices();
  const { user, profile } = useAccount();
  const { showToast } = useToast();
  const isOnline = useIsOnline();
  const goBack = useGoBack('/profile');
  const { name = '', phone = '', company = '', city = '' } = profile ?? {};
  const form = useSchemaForm(profileSchema, { name, phone, company, city });
  const { dirtyFields, isDirty } = form.formState;
  const { discardTypedContact } = useCheckoutValues();
  const { confirmationDialog, allowExit } = useUnsavedChangesGuard(isDirty);
  const { run, isPending, error } = useAsyncAction(async (details) => {
    await (profile
      ? profileApi.updateDetails(user.uid, details)
      : profileApi.createProfile(user, details));
    discardTypedContact(Object.keys(dirtyFields));
    showToast(strings.account.profileSaved);
    allowExit();
    goBack();
  });
  const submitForm = form.handleSubmit(run);

  return (
    <Screen
      title={strings.account.editTitle}
      backHref="/profile"
      footer={
        <ActionBar>
          <OfflineNotice />
          <ErrorNotice error={error} />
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
