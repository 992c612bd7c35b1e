/** The inbox export: one sheet of requests, and one of their lines with the offered prices. */
import {
  findLine,
  getCairoDateParts,
  getDisplayStatus,
  getRequestContact,
  stripInvisibleControls,
} from '@marmar/domain';

import { strings } from '../i18n';
import { formatStatus } from '../i18n/format';
import { formatWorktop } from '../i18n/lineText';
import { getCurrentDecision } from './offer/describeOffer';

const createColumn = (header, width, getValue) => ({ header, width, getValue });

/** Spreadsheet dates have no time zone, so Cairo's local time is written as if it were UTC. */
function convertToCairoClock(timeMs) {
  const { year, month, day, hour, minute } = getCairoDateParts(new Date(timeMs));
  return new Date(`${year}-${month}-${day}T${hour}:${minute}:00Z`);
}

function getOfferedName({ offerLine }) {
  return offerLine?.kind === 'unavailable'
    ? strings.offer.changes.unavailable
    : offerLine?.productName;
}

const IDENTITY_COLUMNS = [
  createColumn(strings.inboxExport.number, 12, ({ number }) => number),
  createColumn(strings.inboxExport.date, 18, ({ createdAt }) => convertToCairoClock(createdAt)),
  createColumn(strings.inboxExport.status, 16, (request) =>
    formatStatus(getDisplayStatus(request), true),
  ),
  createColumn(strings.common.fields.name, 24, ({ contact }) => contact?.name),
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
  createColumn(strings.inboxExport.offerTotal, 19, ({ offer }) => offer?.total),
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

const LINE_COLUMNS = [
  ...IDENTITY_COLUMNS,
  createColumn(strings.inboxExport.product, 24, ({ line }) => line.productName),
  createColumn(strings.inboxExport.quantity, 10, ({ line }) => line.quantity),
  createColumn(strings.inboxExport.unit, 11, ({ line }) => strings.units[line.unit]),
  createColumn(strings.inboxExport.length, 12, ({ line }) => line.lengthCm),
  createColumn(strings.inboxExport.width, 12, ({ line }) => line.widthCm),
  createColumn(strings.inboxExport.thickness, 13, ({ line }) => line.thicknessMm),
  createColumn(strings.inboxExport.offeredProduct, 24, getOfferedName),
  createColumn(strings.inboxExport.offeredQuantity, 16, ({ offerLine }) => offerLine?.quantity),
  createColumn(strings.offerDocument.unitPrice, 13, ({ offerLine }) => offerLine?.unitPrice),
  createColumn(strings.offerDocument.amount, 13, ({ offerLine }) => offerLine?.amount),
  createColumn(strings.common.fields.notes, 50, ({ line }) => line.note),
  createColumn(strings.lines.purpose, 13, ({ line }) => strings.purposes[line.purpose]),
  createColumn(strings.lines.finish, 10, ({ line }) => strings.finishes[line.finish]),
  createColumn(strings.lines.edge, 12, ({ line }) => strings.edgeProfiles[line.edgeProfile]),
  createColumn(strings.lines.alternatives, 26, ({ line }) =>
    line.alternativeProductNames?.join('، '),
  ),
  createColumn(
    strings.worktop.details,
    60,
    ({ line }) => line.worktop && stripInvisibleControls(formatWorktop(line.worktop)),
  ),
];

/** Returns the sheets for `writeWorkbook`. */
export function createInboxSheets(requests) {
  const requestRecords = requests.map((request) => ({
    ...request,
    contact: getRequestContact(request),
  }));
  const lineRecords = requestRecords.flatMap((request) =>
    request.items.map((line) => ({
      ...request,
      line,
      offerLine: findLine(request.offer?.lines ?? [], line.id),
    })),
  );
  return [
    { name: strings.inboxExport.requestsSheet, columns: REQUEST_COLUMNS, records: requestRecords },
    { name: strings.requests.lines, columns: LINE_COLUMNS, records: lineRecords },
  ];
}
