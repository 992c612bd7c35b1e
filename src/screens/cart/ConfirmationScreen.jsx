/** The number of the request that was last sent from this device. */
import { Redirect, useRouter } from 'expo-router';
import { useEffect } from 'react';

import { RequestReceipt } from '../../components/checkout/RequestReceipt';
import { RequestContactCard } from '../../components/requests/RequestContactCard';
import {
  ActionBar,
  AppButton,
  AppText,
  Caption,
  Card,
  Screen,
  SkeletonList,
} from '../../components/ui';
import { useAccount } from '../../context/AccountContext';
import { useIsQuoteCartLoaded, useQuoteCartActions } from '../../context/QuoteCartContext';
import { useSubmission } from '../../hooks/checkout/useSubmission';
import { usePushPermissionPrompt } from '../../hooks/notifications/usePushPermissionPrompt';
import { strings } from '../../i18n';
import { playSuccessHaptic } from '../../services/haptics';
import { markReceiptSeen } from '../../utils/quoteCart/submissions';

export function ConfirmationScreen() {
  const router = useRouter();
  const { user } = useAccount();
  const { cartStore } = useQuoteCartActions();
  const isLoaded = useIsQuoteCartLoaded();
  const { receipt } = useSubmission();
  usePushPermissionPrompt(Boolean(receipt?.userId));

  useEffect(() => {
    if (!receipt || receipt.isSeen) return;
    playSuccessHaptic();
    cartStore.update((quoteCart) => markReceiptSeen(quoteCart, receipt.id));
  }, [cartStore, receipt]);

  if (!isLoaded)
    return (
      <Screen>
        <SkeletonList />
      </Screen>
    );
  if (!receipt) return <Redirect href="/cart" />;
  return (
    <Screen
      footer={
        <ActionBar>
          {receipt.userId && (
            <AppButton
              label={strings.checkout.trackRequest}
              onPress={() => router.replace(`/request/${receipt.id}`)}
            />
          )}
          <AppButton
            variant={receipt.userId ? 'text' : 'primary'}
            label={strings.common.goHome}
            onPress={() => router.dismissTo('/')}
          />
        </ActionBar>
      }
    >
      <RequestReceipt number={receipt.number} />
      {!user && (
        <Card>
          <AppText variant="strong">{strings.checkout.trackingNeedsAccount}</AppText>
          <Caption>{strings.checkout.trackingHint}</Caption>
          <AppButton
            variant="secondary"
            isCompact
            label={strings.common.register}
            onPress={() => router.navigate('/account/register?returnTo=/requests')}
          />
        </Card>
      )}
      <RequestContactCard request={receipt} />
    </Screen>
  );
}
