/** The export of requests: the requests, their lines, and their totals by salesperson. */
import { getLatestOffer, getRequestContact, getRequestFigures } from '@marmar/domain';

import { formatSalesperson } from '../i18n/reportText';
import { createLineSheet } from './inboxSheets/lineSheet';
import { createRequestSheet } from './inboxSheets/requestSheet';
import { createSummarySheet } from './inboxSheets/summarySheet';

/** Returns the sheets for `writeWorkbook`. Each of `requests` is merged with its staff document. */
export function createInboxSheets(requests, membersById = new Map()) {
  const records = requests
    .filter((request) => !request.isSpam)
    .map((request) => {
      const figures = getRequestFigures(request);
      return {
        ...request,
        ...figures,
        contact: getRequestContact(request),
        latestOffer: getLatestOffer(request),
        salesperson: formatSalesperson(figures.assigneeKey, membersById),
      };
    });
  return [
    createRequestSheet(records),
    createLineSheet(records),
    createSummarySheet(records, membersById),
  ];
}
