import { getRequestContact } from '@marmar/domain';
import { useEffect, useEffectEvent, useState } from 'react';

import { useToast } from '../../../context/ToastContext';
import { useAsyncAction } from '../../../hooks/useAsyncAction';
import { strings } from '../../../i18n';
import { formatDate, formatMoney, joinDetails } from '../../../i18n/format';
import { previewDraftTotals } from '../../../utils/offer/previewDraft';
import { isDraftInOffer } from '../../../utils/offer/sentDraft';
import { useConfirmation } from '../../ui';

/** `submitOffer` validates `form`, confirms the formatted total and sends the draft that it showed. */
export function useOfferSubmission({ request, session, form, onGuestOfferSent }) {
  const { showToast } = useToast();
  const { confirmAction, confirmationDialog } = useConfirmation();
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

  const submitOffer = form.handleSubmit(async () => {
    const draft = session.store.getState().values.offerDraft;
    const isConfirmed = await confirmAction({
      title: strings.offerEditor.confirmTitle(formatMoney(previewDraftTotals(draft).total)),
      message: joinDetails([
        getRequestContact(request)?.name,
        strings.offer.validUntil(formatDate(draft.validUntil)),
      ]),
      confirmLabel: strings.offerEditor.confirm,
    });
    if (!isConfirmed) return;
    setAttempt({ draft, withdrawnOfferCount });
    await sendOffer(draft, request.revision);
  });

  return { isPending, error: isAttemptSettled ? error : null, submitOffer, confirmationDialog };
}
