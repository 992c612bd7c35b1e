/** Registration. For an account whose profile was never written, it asks only for what is missing. */
import { profileSchema, registrationSchema } from '@marmar/domain';
import { useRouter } from 'expo-router';
import { useEffect, useState } from 'react';

import {
  CompanyFields,
  ContactFields,
  EmailField,
  PasswordField,
} from '../../components/account/AccountFields';
import { AuthLayout } from '../../components/account/AuthLayout';
import { AuthSwitchRow } from '../../components/account/AuthSwitchRow';
import { EMPTY_GUEST } from '../../components/checkout/GuestFields';
import { createNextFieldProps } from '../../components/form';
import {
  AppButton,
  Caption,
  Column,
  ErrorNotice,
  Row,
  Screen,
  SkeletonList,
} from '../../components/ui';
import { useAccount } from '../../context/AccountContext';
import { useIsQuoteCartLoaded } from '../../context/QuoteCartContext';
import { useServices } from '../../context/ServicesContext';
import { useAuthNavigation } from '../../hooks/account/useAuthNavigation';
import { useCheckoutValues } from '../../hooks/checkout/useCheckoutValues';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useSchemaForm } from '../../hooks/useSchemaForm';
import { strings } from '../../i18n';

function ConsentLinks() {
  const router = useRouter();
  return (
    <Column>
      <Caption align="center">{strings.account.consent}</Caption>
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

function RegisterForm() {
  const router = useRouter();
  const { authApi, profileApi } = useServices();
  const { user, profile, isProfileLoading } = useAccount();
  const { exitPath, switchScreen } = useAuthNavigation();
  const { values, discardTypedContact } = useCheckoutValues();
  const [guest] = useState({ ...EMPTY_GUEST, ...values.guest });
  const form = useSchemaForm(user ? profileSchema : registrationSchema, { ...guest, password: '' });
  const [isProfileSaved, setIsProfileSaved] = useState(false);
  const action = useAsyncAction(async ({ email, password, ...details }) => {
    await profileApi.createProfile(
      user ?? (await authApi.registerUser({ email, password })),
      details,
    );
    discardTypedContact(Object.keys(guest));
    setIsProfileSaved(true);
  });
  const { run, error } = action;
  // The profile's listener reports a save after its reply.
  const isPending = action.isPending || (isProfileSaved && !profile);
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
          <EmailField
            control={form.control}
            hint={strings.account.registerEmailHint}
            {...createNextFieldProps(form, 'password')}
          />
          <PasswordField
            control={form.control}
            autoComplete="new-password"
            hint={strings.account.passwordHint}
            onSubmitEditing={submitForm}
          />
        </>
      )}
      {Boolean(guest.company || guest.city) && (
        <CompanyFields form={form} cityProps={{ onSubmitEditing: submitForm }} />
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

/** The form starts from what was typed at Checkout, which the device stores. */
export function RegisterScreen() {
  return useIsQuoteCartLoaded() ? (
    <RegisterForm />
  ) : (
    <Screen title={strings.common.register}>
      <SkeletonList />
    </Screen>
  );
}
