/** Registration. For an account whose profile was never written, it asks only for what is missing. */
import { profileSchema, registrationSchema } from '@marmar/domain';
import { useRouter } from 'expo-router';
import { useEffect } from 'react';

import { ContactFields, EmailField, PasswordField } from '../../components/account/AccountFields';
import { AuthLayout } from '../../components/account/AuthLayout';
import { AuthSwitchRow } from '../../components/account/AuthSwitchRow';
import { createNextFieldProps } from '../../components/form';
import { AppButton, AppText, Column, ErrorNotice, Row } from '../../components/ui';
import { useAccount } from '../../context/AccountContext';
import { useCheckoutDraftStore } from '../../context/CheckoutDraftContext';
import { useServices } from '../../context/ServicesContext';
import { useAuthNavigation } from '../../hooks/account/useAuthNavigation';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useSchemaForm } from '../../hooks/useSchemaForm';
import { strings } from '../../i18n';

function ConsentLinks() {
  const router = useRouter();
  return (
    <Column>
      <AppText variant="caption" color="muted" align="center">
        {strings.account.consent}
      </AppText>
      <Row justify="center" isWrapping>
        <AppButton
          variant="text"
          isCompact
          label={strings.legal.terms.title}
          onPress={() => router.navigate('/terms')}
        />
        <AppButton
          variant="text"
          isCompact
          label={strings.legal.privacy.title}
          onPress={() => router.navigate('/privacy')}
        />
      </Row>
    </Column>
  );
}

export function RegisterScreen() {
  const router = useRouter();
  const { authApi, profileApi } = useServices();
  const { user, profile, isProfileLoading } = useAccount();
  const { exitPath, switchScreen } = useAuthNavigation();
  const {
    name = '',
    phone = '',
    email = '',
  } = useCheckoutDraftStore().getState().values?.guest ?? {};
  const form = useSchemaForm(user ? profileSchema : registrationSchema, {
    name,
    phone,
    email,
    password: '',
  });
  const { run, isPending, error } = useAsyncAction(async ({ email, password, ...details }) =>
    profileApi.createProfile(user ?? (await authApi.registerUser({ email, password })), details),
  );
  const submitForm = form.handleSubmit(run);
  // The credentials stay on screen until the attempt that created the account has ended.
  const isCompleting = Boolean(user) && !(isPending && form.getValues('password'));
  const isRegistered = Boolean(profile) && !isProfileLoading && !isPending && !error;
  const title = isCompleting ? strings.account.finishRegistration : strings.common.register;

  useEffect(() => {
    if (isRegistered) router.dismissTo(exitPath);
  }, [exitPath, isRegistered, router]);

  return (
    <AuthLayout
      title={title}
      headline={strings.account.registerHeadline}
      hint={isCompleting ? strings.account.profileMissing : strings.account.registerHint}
    >
      <ContactFields
        form={form}
        phoneProps={
          isCompleting ? { onSubmitEditing: submitForm } : createNextFieldProps(form, 'email')
        }
      />
      {!isCompleting && (
        <>
          <EmailField control={form.control} {...createNextFieldProps(form, 'password')} />
          <PasswordField
            control={form.control}
            autoComplete="new-password"
            hint={strings.account.passwordHint}
            onSubmitEditing={submitForm}
          />
        </>
      )}
      <ErrorNotice error={error} />
      <AppButton label={title} isLoading={isPending} onPress={submitForm} />
      {!isCompleting && (
        <AuthSwitchRow
          prompt={strings.account.hasAccount}
          label={strings.common.signIn}
          onPress={() => switchScreen('/account/sign-in')}
        />
      )}
      <ConsentLinks />
    </AuthLayout>
  );
}
