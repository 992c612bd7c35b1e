/** The A4 offer document. Its digits are always Latin, so that staff and customer hold the same one. */
import { getCairoDate, getRequestContact } from '@marmar/domain';
import Mustache from 'mustache';

import { strings } from '../../i18n';
import {
  formatDate,
  formatMeasure,
  formatMoney,
  formatQuantity,
  formatSize,
} from '../../i18n/format';
import {
  formatAlternatives,
  formatLineAspects,
  formatLineTitle,
  formatWorktop,
} from '../../i18n/lineText';
import { formatFixedAmount, formatNumber } from '../../i18n/numbers';
import { LIGHT_THEME } from '../../theme/tokens';
import { createWorktopDrawing } from '../drawings/createWorktopDrawing';
import {
  describeOfferLines,
  describeOfferTotals,
  getOfferState,
  isVoidState,
} from './describeOffer';
import { OFFER_DOCUMENT_TEMPLATE } from './offerDocumentTemplate';

const formatOptionalAmount = (amount) => (amount === undefined ? '—' : formatFixedAmount(amount));

function createLineView(line, index) {
  return {
    kind: line.kind,
    lineNumber: index + 1,
    name: formatLineTitle(line),
    details: [
      line.worktop && formatWorktop(line.worktop),
      formatLineAspects(line, ['finishing']),
      formatAlternatives(line),
    ].filter(Boolean),
    drawingSvg: line.worktop && createWorktopDrawing(line.worktop, LIGHT_THEME).svg,
    note: line.note,
    changeText: strings.offer.changes[line.change],
    requestedText: line.requestedText,
    size: formatSize(line.lengthCm, line.widthCm),
    thickness: line.thicknessMm && formatMeasure(line.thicknessMm, 'mm'),
    quantity: line.unit ? formatQuantity(line) : formatNumber(line.quantity),
    areaText: line.areaText,
    unitPrice: formatOptionalAmount(line.unitPrice),
    amount: formatOptionalAmount(line.amount),
  };
}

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

/**
 * Returns `{ html, baseName }`, the latter being the file name without its extension. An offer
 * that is only a total lists the requested lines without prices.
 */
export function createOfferDocument({ request, offer, nowMs }) {
  const contact = getRequestContact(request);
  const project = { name: request.projectName, city: request.projectCity ?? contact?.city };
  const isRevised = offer.version > 1;
  const state = getOfferState(request, offer, nowMs);
  const html = Mustache.render(OFFER_DOCUMENT_TEMPLATE, {
    ...createCompanyView(offer.company),
    title: isRevised ? strings.offerDocument.revisedTitle : strings.offerDocument.title,
    number: request.number,
    replacesNumber: request.replacesNumber,
    replacedByNumber: request.replacedByNumber,
    voidReason: isVoidState(state) && strings.offer.states[state],
    isAccepted: state === 'accepted',
    contact,
    project: (project.name || project.city) && project,
    sentDate: formatDate(getCairoDate(new Date(offer.sentAt))),
    validUntil: formatDate(offer.validUntil),
    isItemized: Boolean(offer.lines),
    lines: describeOfferLines(request, offer).map(createLineView),
    totalRows: describeOfferTotals(offer).map(({ label, amount }) => ({
      label,
      amount: formatFixedAmount(amount),
    })),
    total: formatMoney(offer.total),
    notes: offer.notes,
  });
  return { html, baseName: isRevised ? `${request.number}-v${offer.version}` : request.number };
}
