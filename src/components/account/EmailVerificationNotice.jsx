/** Offers the verification email. Returning from the mail app checks whether it was followed. */
import { useCallback, useState } from 'react';

import { useServices } from '../../context/ServicesContext';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { strings } from '../../i18n';
import { useForegroundEffect } from '../../state/useForegroundEffect';
import { ErrorNotice, Notice } from '../ui';

export function EmailVerificationNotice() {
  const { authApi } = useServices();
  const [isSent, setIsSent] = useState(false);
  const { run, isPending, error } = useAsyncAction(authApi.sendVerificationEmail);
  const action = {
    label: isSent ? strings.profile.resendVerification : strings.profile.sendVerification,
    isLoading: isPending,
    onPress: async () => setIsSent(await run()),
  };

  useForegroundEffect(useCallback(() => authApi.refreshUser().catch(() => {}), [authApi]));

  if (error) return <ErrorNotice error={error} action={action} />;
  if (isSent)
    return (
      <Notice isAlert tone="success" message={strings.profile.verificationSent} action={action} />
    );
  return (
    <Notice icon="mail-unread-outline" message={strings.profile.emailUnverified} action={action} />
  );
}
