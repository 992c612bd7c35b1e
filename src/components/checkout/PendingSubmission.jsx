/** Replaces the Checkout form while a submission's outcome is unknown. */
import { useIsOnline } from '../../context/ConnectivityContext';
import { useSubmission } from '../../hooks/checkout/useSubmission';
import { strings } from '../../i18n';
import { ActionBar, AppButton, EmptyState, ErrorNotice, Screen } from '../ui';
import { ItemsSummary } from './ItemsSummary';

export function PendingSubmission({ submission }) {
  const { isSending, retrySubmission } = useSubmission();
  const isAwaitingReply = useIsOnline() && isSending;
  return (
    <Screen
      title={strings.checkout.send}
      backHref="/cart"
      footer={
        <ActionBar>
          <ErrorNotice error={!isAwaitingReply && 'unreachable'} />
          <AppButton
            label={isAwaitingReply ? strings.checkout.send : strings.common.retry}
            isLoading={isAwaitingReply}
            onPress={retrySubmission}
          />
        </ActionBar>
      }
    >
      {isAwaitingReply ? (
        <EmptyState
          icon="paper-plane-outline"
          title={strings.checkout.sendingTitle}
          hint={strings.checkout.sendingHint}
        />
      ) : (
        <EmptyState
          icon="time-outline"
          tone="warning"
          title={strings.checkout.pendingTitle}
          hint={strings.checkout.pendingHint}
        />
      )}
      <ItemsSummary items={submission.payload.items} />
    </Screen>
  );
}
