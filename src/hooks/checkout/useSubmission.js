import { useAccount } from '../../context/AccountContext';
import { useQuoteCart, useQuoteCartActions } from '../../context/QuoteCartContext';
import { findSubmission } from '../../services/createSubmissionController';
import { useStoreSelector } from '../../state/useStoreSelector';

/** The current user's pending or last submission, and the actions on it. */
export function useSubmission() {
  const userId = useAccount().user?.uid ?? null;
  const { submissionController } = useQuoteCartActions();
  const submission = useQuoteCart((cart) => findSubmission(cart.submissions, userId));
  const sendingId = useStoreSelector(submissionController.activity, (state) => state.sendingId);
  return {
    submission,
    isSending: submission !== null && submission.id === sendingId,
    submitCart: (details) => submissionController.submitCart(userId, details),
    retrySubmission: () => submissionController.sendPending(userId),
    acknowledgeSubmission: submissionController.acknowledgeSubmission,
  };
}
