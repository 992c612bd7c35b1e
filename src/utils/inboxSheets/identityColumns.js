/** The columns that identify a request on every sheet. */
import { getCairoDateParts, getDisplayStatus } from '@marmar/domain';

import { strings } from '../../i18n';
import { formatStatus } from '../../i18n/format';

export const createColumn = (header, width, getValue) => ({ header, width, getValue });

/** Spreadsheet dates have no time zone, so Cairo's local time is written as if it were UTC. */
function convertToCairoClock(timeMs) {
  const { year, month, day, hour, minute } = getCairoDateParts(new Date(timeMs));
  return new Date(`${year}-${month}-${day}T${hour}:${minute}:00Z`);
}

export const IDENTITY_COLUMNS = [
  createColumn(strings.inboxExport.number, 12, ({ number }) => number),
  createColumn(strings.inboxExport.date, 18, ({ createdAt }) => convertToCairoClock(createdAt)),
  createColumn(strings.inboxExport.status, 16, (request) =>
    formatStatus(getDisplayStatus(request), true),
  ),
  createColumn(strings.common.fields.name, 24, ({ contact }) => contact?.name),
];
