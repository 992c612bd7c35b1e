/** Sign-in with email and password. */
import { signInSchema } from '@marmar/domain';
import { useRouter } from 'expo-router';
import { useEffect, useEffectEvent } from 'react';

import { EmailField, PasswordField } from '../../components/account/AccountFields';
import { AuthLayout } from '../../components/account/AuthLayout';
import { AuthSwitchRow } from '../../components/account/AuthSwitchRow';
import { createNextFieldProps } from '../../components/form';
import { AppButton, Column, ErrorNotice, Row } from '../../components/ui';
import { useAccount } from '../../context/AccountContext';
import { useIsOnline } from '../../context/ConnectivityContext';
import { useServices } from '../../context/ServicesContext';
import { useAuthNavigation } from '../../hooks/account/useAuthNavigation';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useSchemaForm } from '../../hooks/useSchemaForm';
import { strings } from '../../i18n';
import { signInDraftStore } from './signInDraftStore';

export function SignInScreen() {
  const router = useRouter();
  const { authApi } = useServices();
  const { user, isUserLoading, isProfileLoading, profileResource } = useAccount();
  const { exitPath, switchScreen } = useAuthNavigation();
  const form = useSchemaForm(signInSchema, { email: '', password: '' });
  const { run, isPending, error } = useAsyncAction(authApi.signIn);
  const submitForm = form.handleSubmit(run);
  // The profile decides where to go, so the screen waits for it while it can arrive.
  const isAwaitingProfile = useIsOnline() && isProfileLoading && !profileResource.error;
  const isSignedIn = Boolean(user) && !isUserLoading && !isAwaitingProfile;

  const leaveScreen = useEffectEvent(() => {
    if (profileResource.data === null) switchScreen('/account/register');
    else router.dismissTo(exitPath);
  });

  useEffect(() => {
    if (isSignedIn) leaveScreen();
  }, [isSignedIn]);

  useEffect(() => () => signInDraftStore.setState({ email: '' }), []);

  function openPasswordReset() {
    signInDraftStore.setState({ email: form.getValues('email') });
    router.navigate('/account/reset-password');
  }

  return (
    <AuthLayout
      title={strings.common.signIn}
      headline={strings.account.signInHeadline}
      hint={strings.account.signInHint}
    >
      <EmailField control={form.control} {...createNextFieldProps(form, 'password')} />
      <Column>
        <PasswordField control={form.control} onSubmitEditing={submitForm} />
        <Row justify="flex-end">
          <AppButton
            variant="text"
            isCompact
            label={strings.account.forgotPassword}
            onPress={openPasswordReset}
          />
        </Row>
      </Column>
      <ErrorNotice error={error} />
      <AppButton
        label={strings.common.signIn}
        isLoading={isPending || Boolean(user)}
        onPress={submitForm}
      />
      <AuthSwitchRow
        prompt={strings.account.noAccount}
        label={strings.common.register}
        onPress={() => switchScreen('/account/register')}
      />
    </AuthLayout>
  );
}
