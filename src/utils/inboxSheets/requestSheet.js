/** One row per request. Stones plus services, less the discount, plus VAT equal the offer's total. */
import { roundToHundredths } from '@marmar/domain';

import { strings } from '../../i18n';
import { getCurrentDecision } from '../offer/describeOffer';
import { sumField } from '../report/summarizeSales';
import { createColumn, IDENTITY_COLUMNS } from './identityColumns';

/** Undefined for an offer that is only a total. */
function sumLines(selection, kind) {
  if (selection?.subtotal === undefined) return undefined;
  const lines = selection.countedLines.filter((line) => line.kind === kind);
  return roundToHundredths(sumField(lines, 'amount'));
}

function describeLatestOffer({ latestOffer, offer, selection }) {
  if (!latestOffer) return undefined;
  if (!selection) return strings.salesExport.countedOnCopy;
  return offer ? strings.salesExport.offerVersion(offer.version) : strings.salesExport.withdrawn;
}

const SALES_COLUMNS = [
  createColumn(strings.reports.salesperson, 24, ({ salesperson }) => salesperson),
  createColumn(strings.salesExport.isCounted, 16, ({ sales }) => sales.requestCount),
  createColumn(strings.salesExport.latestOffer, 20, describeLatestOffer),
  createColumn(strings.salesExport.stones, 15, ({ selection }) => sumLines(selection, 'item')),
  createColumn(strings.salesExport.services, 15, ({ selection }) => sumLines(selection, 'service')),
  createColumn(strings.salesExport.discount, 13, ({ selection }) => selection?.discountAmount),
  createColumn(strings.salesExport.vat, 14, ({ selection }) => selection?.vatAmount),
  createColumn(strings.inboxExport.offerTotal, 19, ({ selection }) => selection?.total),
  createColumn(
    strings.salesExport.outcome,
    13,
    ({ result }) => strings.staffRequest.outcomes[result],
  ),
  createColumn(strings.salesExport.saleAmount, 17, ({ sales }) =>
    sales.wonCount ? sales.wonPiastres / 100 : undefined,
  ),
  createColumn(
    strings.salesExport.lossReason,
    18,
    ({ lossReason }) => strings.lossReasons[lossReason],
  ),
];

const REQUEST_COLUMNS = [
  ...IDENTITY_COLUMNS,
  createColumn(strings.common.fields.phone, 17, ({ contact }) => contact?.phone),
  createColumn(strings.common.fields.email, 28, ({ contact }) => contact?.email),
  createColumn(strings.common.fields.company, 22, ({ contact }) => contact?.company),
  createColumn(
    strings.common.fields.city,
    16,
    ({ projectCity, contact }) => projectCity ?? contact?.city,
  ),
  createColumn(strings.common.fields.projectName, 24, ({ projectName }) => projectName),
  createColumn(
    strings.delivery.installation,
    16,
    ({ installation }) => strings.installationOptions[installation],
  ),
  createColumn(strings.delivery.neededByDate, 13, ({ neededByDate }) => neededByDate),
  createColumn(strings.delivery.siteAddress, 36, ({ siteAddress }) => siteAddress),
  createColumn(
    strings.common.fields.contactMethod,
    15,
    ({ contactMethod }) => strings.contactMethods[contactMethod],
  ),
  createColumn(strings.inboxExport.lineCount, 11, ({ items }) => items.length),
  ...SALES_COLUMNS,
  createColumn(strings.offerDocument.validUntil, 13, ({ offer }) => offer?.validUntil),
  createColumn(
    strings.inboxExport.offerResponse,
    18,
    (request) => strings.offer.decisions[getCurrentDecision(request)],
  ),
  createColumn(strings.common.fields.notes, 50, ({ notes }) => notes),
  createColumn(strings.attachments.title, 40, ({ attachments }) =>
    attachments?.map(({ fileName }) => fileName).join('، '),
  ),
];

export function createRequestSheet(records) {
  return { name: strings.inboxExport.requestsSheet, columns: REQUEST_COLUMNS, records };
}
