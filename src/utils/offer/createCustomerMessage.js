import { getEffectiveSelection, getRequestContact } from '@marmar/domain';

import { strings } from '../../i18n';
import { formatDate, formatMoney } from '../../i18n/format';
import { getOfferState, isVoidState } from './describeOffer';
import { describeVariants, formatSelection } from './describeVariants';

// The message is sent inside a URL, where an Arabic letter takes six characters.
const MAX_LISTED_VARIANT_COUNT = 12;

function formatVariants({ variants, instruction }) {
  const variantTexts = variants
    .slice(0, MAX_LISTED_VARIANT_COUNT)
    .map(
      ({ number, label, total }) =>
        `${strings.offerVariants.numbered(number)}: ${formatMoney(total)}\n${label}`,
    );
  const isTruncated = variants.length > variantTexts.length;
  return [...variantTexts, isTruncated && strings.offerVariants.remainder, instruction];
}

/** The text that staff send by WhatsApp or email: the request number, and its offer unless void. */
export function createCustomerMessage(request, nowMs) {
  const { number, offer, replacesNumber, replacedByNumber } = request;
  const lines = [
    strings.staffRequest.greeting(getRequestContact(request).name),
    strings.staffRequest.requestMessage(number),
    replacesNumber && strings.replacement.replaces(replacesNumber),
    replacedByNumber && strings.replacement.replacedBy(replacedByNumber),
  ];
  const paragraphs = [];
  const state = offer && getOfferState(request, offer, nowMs);
  if (offer && !isVoidState(state)) {
    const selection = getEffectiveSelection(request, offer);
    lines.push(
      strings.staffRequest.offerMessage(formatMoney(selection.total)),
      formatSelection(offer, selection),
      state === 'valid'
        ? strings.offer.validUntil(formatDate(offer.validUntil))
        : strings.offer.decisions.accepted,
      offer.notes,
    );
    const variantList = !selection.isChosen && describeVariants(offer);
    if (variantList) paragraphs.push(...formatVariants(variantList));
  }
  return [lines.filter(Boolean).join('\n'), ...paragraphs].filter(Boolean).join('\n\n');
}
