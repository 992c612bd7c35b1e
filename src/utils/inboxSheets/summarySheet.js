/** The report's table by salesperson, with a row of totals. */
import { strings } from '../../i18n';
import { formatSalesperson } from '../../i18n/reportText';
import { summarizeSales, summarizeSalespeople } from '../report/summarizeSales';
import { createColumn } from './identityColumns';

const COLUMNS = [
  createColumn(strings.reports.salesperson, 30, (row) => row.name),
  createColumn(strings.reports.requestCount, 13, (row) => row.requestCount),
  createColumn(strings.salesExport.offeredCount, 13, (row) => row.offeredCount),
  createColumn(strings.reports.offeredValue, 17, (row) => row.offeredValue),
  createColumn(strings.staffRequest.outcomes.won, 11, (row) => row.wonCount),
  createColumn(strings.reports.wonValue, 17, (row) => row.wonValue),
  createColumn(strings.staffRequest.outcomes.lost, 13, (row) => row.decidedCount - row.wonCount),
];

export function createSummarySheet(requestRecords, membersById) {
  const rows = summarizeSalespeople(
    requestRecords.map(({ assigneeKey, sales }) => [assigneeKey, sales]),
  ).map((row) => ({ ...row, name: formatSalesperson(row.assigneeKey, membersById) }));
  const totals = summarizeSales(requestRecords.map(({ sales }) => sales));
  return {
    name: strings.reports.bySalesperson,
    columns: COLUMNS,
    records: [...rows, { ...totals, name: strings.reports.total }],
  };
}
