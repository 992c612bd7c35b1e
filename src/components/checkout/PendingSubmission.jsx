/** Replaces the Checkout form while a submission's outcome is unknown. */
import { useIsOnline } from '../../context/ConnectivityContext';
import { useQuoteCartActions } from '../../context/QuoteCartContext';
import { strings } from '../../i18n';
import { useStoreSelector } from '../../state/useStoreSelector';
import { ActionBar, AppButton, EmptyState, ErrorNotice, Screen } from '../ui';
import { LinesSummary } from './LinesSummary';

export function PendingSubmission({ submission }) {
  const { activity, sendOutbox } = useQuoteCartActions().submissionController;
  const isSending = useStoreSelector(activity, ({ sendingIds }) =>
    sendingIds.includes(submission.id),
  );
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
            onPress={sendOutbox}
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
      <LinesSummary lines={submission.lines} attachmentIds={submission.payload.attachmentIds} />
    </Screen>
  );
}
