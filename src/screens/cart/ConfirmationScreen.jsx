/** The number of the request that was last sent from this device. */
import * as Clipboard from 'expo-clipboard';
import { Redirect, useRouter } from 'expo-router';
import { useEffect } from 'react';

import {
  ActionBar,
  AppButton,
  AppText,
  Card,
  Column,
  EmptyState,
  Screen,
  SkeletonList,
} from '../../components/ui';
import { useAccount } from '../../context/AccountContext';
import { useCheckoutDraftStore } from '../../context/CheckoutDraftContext';
import { useIsQuoteCartLoaded } from '../../context/QuoteCartContext';
import { useToast } from '../../context/ToastContext';
import { usePushPermissionPrompt } from '../../hooks/usePushPermissionPrompt';
import { useSubmission } from '../../hooks/useSubmission';
import { strings } from '../../i18n';
import { playSuccessHaptic } from '../../services/haptics';

export function ConfirmationScreen() {
  const router = useRouter();
  const { showToast } = useToast();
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

  async function copyNumber() {
    if (await Clipboard.setStringAsync(submission.number)) showToast(strings.checkout.numberCopied);
  }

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
      <EmptyState
        icon="checkmark"
        tone="success"
        title={strings.checkout.successTitle}
        hint={strings.checkout.successHint}
      >
        <Column gap="gutter">
          <Card>
            <Column>
              <AppText variant="caption" color="muted" align="center">
                {strings.checkout.requestNumber}
              </AppText>
              <AppText variant="display" color="primary" align="center" selectable>
                {submission.number}
              </AppText>
              <AppButton
                variant="text"
                isCompact
                icon="copy-outline"
                label={strings.checkout.copyNumber}
                onPress={copyNumber}
              />
            </Column>
          </Card>
          {!user && (
            <Card>
              <AppText variant="strong" align="center">
                {strings.checkout.trackingNeedsAccount}
              </AppText>
              <AppText variant="caption" color="muted" align="center">
                {strings.checkout.trackingHint}
              </AppText>
              <AppButton
                variant="secondary"
                label={strings.common.register}
                onPress={() => router.navigate('/account/register')}
              />
            </Card>
          )}
        </Column>
      </EmptyState>
    </Screen>
  );
}
