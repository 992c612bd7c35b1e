/** The number of the request that was last sent from this device. */
import { Redirect, useRouter } from 'expo-router';
import { useEffect } from 'react';

import { RequestReceipt } from '../../components/checkout/RequestReceipt';
import { RequestContactCard } from '../../components/requests/RequestContactCard';
import { ActionBar, AppButton, AppText, Card, Screen, SkeletonList } from '../../components/ui';
import { useAccount } from '../../context/AccountContext';
import { useCheckoutDraftStore } from '../../context/CheckoutDraftContext';
import { useIsQuoteCartLoaded } from '../../context/QuoteCartContext';
import { useSubmission } from '../../hooks/checkout/useSubmission';
import { usePushPermissionPrompt } from '../../hooks/notifications/usePushPermissionPrompt';
import { strings } from '../../i18n';
import { playSuccessHaptic } from '../../services/haptics';

export function ConfirmationScreen() {
  const router = useRouter();
  const { user, isUserLoading } = useAccount();
  const isReady = useIsQuoteCartLoaded() && !isUserLoading;
  const { submission, acknowledgeSubmission } = useSubmission();
  const draftStore = useCheckoutDraftStore();
  usePushPermissionPrompt(Boolean(submission?.number && submission.userId));

  useEffect(() => {
    if (submission?.phase !== 'numbered') return;
    playSuccessHaptic();
    // A guest's details stay in memory, to prefill registration or the next request.
    const guest = submission.userId === null && draftStore.getState().values?.guest;
    draftStore.setState({ values: guest ? { guest } : null });
    acknowledgeSubmission(submission.id);
  }, [acknowledgeSubmission, draftStore, submission]);

  if (!isReady)
    return (
      <Screen>
        <SkeletonList />
      </Screen>
    );
  if (!submission?.number) return <Redirect href="/cart" />;
  return (
    <Screen
      footer={
        <ActionBar>
          {submission.userId && (
            <AppButton
              label={strings.checkout.trackRequest}
              onPress={() => router.replace(`/request/${submission.id}`)}
            />
          )}
          <AppButton
            variant={submission.userId ? 'text' : 'primary'}
            label={strings.common.goHome}
            onPress={() => router.dismissTo('/')}
          />
        </ActionBar>
      }
    >
      <RequestReceipt number={submission.number} />
      {!user && (
        <Card>
          <AppText variant="strong">{strings.checkout.trackingNeedsAccount}</AppText>
          <AppText variant="caption" color="muted">
            {strings.checkout.trackingHint}
          </AppText>
          <AppButton
            variant="secondary"
            isCompact
            label={strings.common.register}
            onPress={() => router.navigate('/account/register')}
          />
        </Card>
      )}
      <RequestContactCard request={submission} />
    </Screen>
  );
}
