/** Shows in the cart a submission that is pending, or that settled outside Checkout. */
import { useRouter } from 'expo-router';

import { useSubmission } from '../../hooks/checkout/useSubmission';
import { strings } from '../../i18n';
import { isolateLtr } from '../../i18n/numbers';
import { ErrorNotice, Notice } from '../ui';

export function SubmissionNotice({ isCartEmpty }) {
  const router = useRouter();
  const { submission } = useSubmission();
  const createAction = (href) => ({
    label: strings.cart.showSubmission,
    onPress: () => router.navigate(href),
  });

  if (!submission) return null;
  if (submission.phase === 'pending') {
    return (
      <Notice
        tone="warning"
        message={strings.cart.pendingNotice}
        action={createAction('/checkout')}
      />
    );
  }
  if (submission.phase === 'rejected')
    return isCartEmpty ? null : <ErrorNotice error={submission.errorCode} />;
  // A guest has no request list, so the empty cart keeps showing the last number.
  if (submission.phase === 'acknowledged' && !(isCartEmpty && submission.userId === null))
    return null;
  return (
    <Notice
      tone="success"
      message={strings.cart.sentNotice(isolateLtr(submission.number))}
      action={createAction('/checkout/success')}
    />
  );
}
