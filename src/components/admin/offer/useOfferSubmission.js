import { getRequestContact } from '@marmar/domain';

import { useToast } from '../../../context/ToastContext';
import { useAsyncAction } from '../../../hooks/useAsyncAction';
import { strings } from '../../../i18n';
import { formatDate, formatMoney, joinDetails } from '../../../i18n/format';
import { previewDraftTotals } from '../../../utils/offer/previewDraft';
import { useConfirmation } from '../../ui';

/** `submitOffer` validates `form`, confirms the formatted total and sends the offer. */
export function useOfferSubmission({ request, session, form, onGuestOfferSent }) {
  const { showToast } = useToast();
  const { confirmAction, confirmationDialog } = useConfirmation();
  const { run: sendOffer, ...sendState } = useAsyncAction(session.sendOffer);

  const submitOffer = form.handleSubmit(async (offer) => {
    const isConfirmed = await confirmAction({
      title: strings.offerEditor.confirmTitle(
        formatMoney(previewDraftTotals(form.getValues()).total),
      ),
      message: joinDetails([
        getRequestContact(request)?.name,
        strings.offer.validUntil(formatDate(offer.validUntil)),
      ]),
      confirmLabel: strings.offerEditor.confirm,
    });
    if (!isConfirmed || !(await sendOffer(offer, request.revision))) return;
    if (request.guest) onGuestOfferSent();
    else showToast(strings.status.offer_sent);
  });

  return { ...sendState, submitOffer, confirmationDialog };
}
