import { getRequestContact } from '@marmar/domain';

import { strings } from '../../i18n';
import { formatDate, formatMoney } from '../../i18n/format';
import { getOfferState } from './describeOffer';

/** The text that staff send by WhatsApp or email: the request number, and its offer while valid. */
export function createCustomerMessage(request, nowMs) {
  const { number, offer } = request;
  const lines = [
    strings.staffRequest.greeting(getRequestContact(request).name),
    strings.staffRequest.requestMessage(number),
  ];
  if (offer && getOfferState(request, offer, nowMs) === 'valid') {
    lines.push(
      strings.staffRequest.offerMessage(formatMoney(offer.total)),
      strings.offer.validUntil(formatDate(offer.validUntil)),
      offer.notes,
    );
  }
  return lines.filter(Boolean).join('\n');
}
