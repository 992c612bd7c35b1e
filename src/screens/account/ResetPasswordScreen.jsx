/** Sends the password reset link. Firebase's own page then takes the new password. */
import { passwordResetSchema } from '@marmar/domain';
import { useState } from 'react';

import { EmailField } from '../../components/account/AccountFields';
import { AuthLayout } from '../../components/account/AuthLayout';
import { AppButton, EmptyState, ErrorNotice, Screen } from '../../components/ui';
import { useServices } from '../../context/ServicesContext';
import { useGoBack } from '../../hooks/navigation/useGoBack';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useSchemaForm } from '../../hooks/useSchemaForm';
import { strings } from '../../i18n';
import { isolateLtr } from '../../i18n/numbers';
import { signInDraftStore } from './signInDraftStore';

export function ResetPasswordScreen() {
  const { authApi } = useServices();
  const goBack = useGoBack('/account/sign-in');
  const [recipient, setRecipient] = useState(null);
  const { control, handleSubmit } = useSchemaForm(passwordResetSchema, signInDraftStore.getState());
  const { run, isPending, error } = useAsyncAction(async ({ email }) => {
    await authApi.sendPasswordReset(email);
    setRecipient(email);
  });
  const submitForm = handleSubmit(run);

  if (recipient) {
    return (
      <Screen title={strings.account.resetTitle} backHref="/account/sign-in">
        <EmptyState
          icon="mail-open-outline"
          tone="success"
          title={strings.account.resetSentTitle}
          hint={strings.account.resetSentHint(isolateLtr(recipient))}
          action={{ label: strings.account.backToSignIn, onPress: goBack }}
        >
          <AppButton
            variant="text"
            label={strings.account.resetAgain}
            onPress={() => setRecipient(null)}
          />
        </EmptyState>
      </Screen>
    );
  }
  return (
    <AuthLayout
      title={strings.account.resetTitle}
      headline={strings.account.forgotPassword}
      hint={strings.account.resetHint}
    >
      <EmailField control={control} enterKeyHint="send" onSubmitEditing={submitForm} />
      <ErrorNotice error={error} />
      <AppButton label={strings.account.sendResetLink} isLoading={isPending} onPress={submitForm} />
    </AuthLayout>
  );
}
