import { useEffect, useEffectEvent, useState } from 'react';

import { useToast } from '../../context/ToastContext';
import { strings } from '../../i18n';
import { isDraftInOffer } from '../../utils/offer/sentDraft';
import { useAsyncAction } from '../useAsyncAction';
import { usePricingFetch } from './usePricingFetch';

/** `submitOffer` validates `form` and fills `sheetProps` for SendOfferSheet, whose draft it sends. */
export function useOfferSubmission({ request, session, form, onGuestOfferSent }) {
  const { showToast, showError } = useToast();
  const fetchPricing = usePricingFetch();
  const [review, setReview] = useState(null);
  const { run: sendOffer, isPending, error } = useAsyncAction(session.sendOffer);
  const [attempt, setAttempt] = useState(null);
  const withdrawnOfferCount = request.offerHistory?.length ?? 0;
  const isAttemptSettled = attempt?.withdrawnOfferCount === withdrawnOfferCount && !isPending;
  const hasOutcome = isAttemptSettled && Boolean(request.offer);

  // The stored offer decides, because the call also fails when only its reply is lost.
  const announceOutcome = useEffectEvent(() => {
    if (error && !isDraftInOffer(attempt.draft, request.offer))
      showToast(strings.edits.sentByColleague, { tone: 'error' });
    else if (request.guest) onGuestOfferSent();
    else showToast(strings.status.offer_sent);
  });

  useEffect(() => {
    if (hasOutcome) announceOutcome();
  }, [hasOutcome]);

  // The request to review a changed draft ends when the member edits it.
  const { subscribe } = form;
  useEffect(() => {
    if (error?.code !== 'draft-changed') return undefined;
    return subscribe({
      formState: { values: true },
      callback: ({ type }) => type === 'change' && setAttempt(null),
    });
  }, [error, subscribe]);

  const reviewAction = useAsyncAction(() => {
    const draft = session.store.getState().values.offerDraft;
    return fetchPricing([...request.items, ...draft.lines]).then(
      (pricing) => setReview({ draft, pricing, revision: request.revision }),
      showError,
    );
  });

  async function confirmOffer() {
    setReview(null);
    setAttempt({ draft: review.draft, withdrawnOfferCount });
    await sendOffer(review.draft, review.revision);
  }

  return {
    isPending: isPending || reviewAction.isPending,
    error: isAttemptSettled ? error : null,
    submitOffer: form.handleSubmit(reviewAction.run),
    sheetProps: review && { ...review, onConfirm: confirmOffer, onClose: () => setReview(null) },
  };
}
