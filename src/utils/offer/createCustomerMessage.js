import { getRequestContact } from '@marmar/domain';

import { strings } from '../../i18n';
import { formatDate, formatMoney } from '../../i18n/format';
import { getOfferState, isVoidState } from './describeOffer';

/** The text that staff send by WhatsApp or email: the request number, and its offer unless void. */
export function createCustomerMessage(request, nowMs) {
  const { number, offer, replacesNumber, replacedByNumber } = request;
  const lines = [
    strings.staffRequest.greeting(getRequestContact(request).name),
    strings.staffRequest.requestMessage(number),
    replacesNumber && strings.replacement.replaces(replacesNumber),
    replacedByNumber && strings.replacement.replacedBy(replacedByNumber),
  ];
  const state = offer && getOfferState(request, offer, nowMs);
  if (offer && !isVoidState(state)) {
    lines.push(
      strings.staffRequest.offerMessage(formatMoney(offer.total)),
      state === 'valid'
        ? strings.offer.validUntil(formatDate(offer.validUntil))
        : strings.offer.decisions.accepted,
      offer.notes,
    );
  }
  return lines.filter(Boolean).join('\n');
}
