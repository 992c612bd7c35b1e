/** Sign-in with email and password. */
import { emailSchema } from '@marmar/domain';
import { useLocalSearchParams, useRouter } from 'expo-router';
import { useEffect } from 'react';
import * as z from 'zod';

import { FormTextField } from '../../components/form';
import { AppButton, ErrorNotice, Screen } from '../../components/ui';
import { useAccount } from '../../context/AccountContext';
import { useServices } from '../../context/ServicesContext';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useSchemaForm } from '../../hooks/useSchemaForm';
import { strings } from '../../i18n';

const signInSchema = z.object({
  email: emailSchema,
  password: z.string().min(1, 'password-required'),
});

export function SignInScreen() {
  const router = useRouter();
  const { returnTo } = useLocalSearchParams();
  const { authApi } = useServices();
  const { user, isStaff, isProfileLoading } = useAccount();
  const { control, handleSubmit } = useSchemaForm(signInSchema, { email: '', password: '' });
  const signInAction = useAsyncAction(authApi.signIn);
  const isSignedIn = Boolean(user) && !isProfileLoading;

  useEffect(() => {
    if (isSignedIn)
      router.dismissTo(returnTo === '/checkout' ? returnTo : isStaff ? '/admin' : '/');
  }, [isSignedIn, isStaff, returnTo, router]);

  return (
    <Screen title={strings.common.signIn} backHref="/">
      <FormTextField
        control={control}
        name="email"
        kind="email"
        label={strings.common.fields.email}
      />
      <FormTextField
        control={control}
        name="password"
        kind="password"
        label={strings.account.password}
      />
      <ErrorNotice error={signInAction.error} />
      <AppButton
        label={strings.common.signIn}
        isLoading={signInAction.isPending}
        onPress={handleSubmit(signInAction.run)}
      />
    </Screen>
  );
}
