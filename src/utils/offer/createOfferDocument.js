/** The A4 offer document. Its digits are always Latin, so that staff and customer hold the same one. */
import {
  getCairoDate,
  getEffectiveSelection,
  getRequestContact,
  priceSelection,
} from '@marmar/domain';
import isEqual from 'fast-deep-equal';
import Mustache from 'mustache';

import { strings } from '../../i18n';
import { formatAmountInWords } from '../../i18n/amountInWords';
import { formatDate, formatMoney } from '../../i18n/format';
import { formatFixedAmount } from '../../i18n/numbers';
import { createDocumentLines } from './createDocumentLines';
import { describeOfferTotals, getOfferState, isVoidState } from './describeOffer';
import { describeVariants, formatSelection } from './describeVariants';
import { OFFER_DOCUMENT_TEMPLATE } from './offerDocumentTemplate';

function createCompanyView({ name, address, phone, whatsappPhone, email, taxNumber, offerTerms }) {
  return {
    companyName: name ?? strings.common.appName,
    companyAddress: address,
    companyContacts: [
      { label: strings.offerDocument.phone, value: phone },
      { label: strings.contactMethods.whatsapp, value: whatsappPhone },
      { value: email },
    ].filter(({ value }) => value),
    taxNumber,
    terms: offerTerms,
  };
}

function createTotalsView(offer, selection) {
  return {
    totalRows: describeOfferTotals(selection).map(({ label, amount }) => ({
      label,
      amount: formatFixedAmount(amount),
    })),
    total: formatMoney(selection.total),
    totalInWords: formatAmountInWords(selection.total),
    selectionText: formatSelection(offer, selection),
  };
}

function createVariantsView(offer, selection) {
  const variantList = !selection.isChosen && describeVariants(offer);
  if (!variantList) return null;
  return {
    instruction: variantList.instruction,
    rows: variantList.variants.map(({ number, label, selectedLineIds, total, difference }) => ({
      number,
      label,
      isSelected: selectedLineIds.length > 0 && isEqual(selectedLineIds, selection.selectedLineIds),
      difference: difference ? `${difference > 0 ? '+' : ''}${formatFixedAmount(difference)}` : '—',
      amount: formatFixedAmount(total),
    })),
  };
}

/**
 * Returns `{ html, baseName }`, the latter being the file name without its extension. An offer
 * that is only a total lists the requested lines without prices. `selectedLineIds` applies until an
 * acceptance or a sale records a selection. `images` is the result of `loadDocumentImages`.
 */
export function createOfferDocument({ request, offer, nowMs, selectedLineIds, images = {} }) {
  const effectiveSelection = getEffectiveSelection(request, offer);
  const selection = effectiveSelection.isChosen
    ? effectiveSelection
    : priceSelection(offer, selectedLineIds);
  const contact = getRequestContact(request);
  const project = {
    name: request.projectName,
    city: request.projectCity ?? contact?.city,
    address: request.siteAddress,
  };
  const isRevised = offer.version > 1;
  const state = getOfferState(request, offer, nowMs);
  const html = Mustache.render(OFFER_DOCUMENT_TEMPLATE, {
    ...createCompanyView(offer.company),
    logoUrl: images.logoUrl,
    salesperson: offer.salesperson,
    title: isRevised ? strings.offerDocument.revisedTitle : strings.offerDocument.title,
    number: request.number,
    replacesNumber: request.replacesNumber,
    replacedByNumber: request.replacedByNumber,
    voidReason: isVoidState(state) && strings.offer.states[state],
    isAccepted: state === 'accepted',
    contact,
    project: Object.values(project).some(Boolean) && project,
    sentDate: formatDate(getCairoDate(new Date(offer.sentAt))),
    validUntil: formatDate(offer.validUntil),
    isItemized: Boolean(offer.lines),
    lines: createDocumentLines({ request, offer, selection, stoneUrls: images.stoneUrls }),
    ...createTotalsView(offer, selection),
    variants: createVariantsView(offer, selection),
    notes: offer.notes,
  });
  return { html, baseName: isRevised ? `${request.number}-v${offer.version}` : request.number };
}
