/** Compares the report's counters with the cells of the export. */
import { getCairoDate, LOSS_REASONS } from '@marmar/domain';
import * as fc from 'fast-check';

import { migrateStoredData } from '../../../functions/src/requests/migrateStoredData.js';
import { strings } from '../../../src/i18n/index.js';
import { formatSalesperson } from '../../../src/i18n/reportText.js';
import { createInboxSheets } from '../../../src/utils/createInboxSheets.js';
import { summarizeStats } from '../../../src/utils/report/summarizeStats.js';
import { createIsolatedBackend } from '../../support/backend.js';
import { writeFirestoreFixture } from '../../support/storedFixtures.js';
import { getRefusalCode } from '../requests/setUpWorkflow.js';
import { createSalesDesk } from './createSalesDesk.js';

const OFFER_TOTAL = 'إجمالي العرض (ج.م)';
const SALE_AMOUNT = 'قيمة البيع (ج.م)';
const COMMAND_WEIGHTS = {
  sendOffer: 12,
  withdrawOffer: 4,
  acceptOffer: 5,
  closeAsWon: 3,
  closeAsLost: 1,
  cancelRequest: 1,
  copyRequest: 5,
  assignRequest: 5,
  markSpam: 1,
  eraseSender: 1,
  removeAndRestoreStaff: 1,
};

const commandArbitrary = fc.record({
  name: fc.constantFrom(
    ...Object.entries(COMMAND_WEIGHTS).flatMap(([name, weight]) => Array(weight).fill(name)),
  ),
  requestIndex: fc.nat(6),
  amount: fc.integer({ min: 1, max: 9_999_999 }).map((piastres) => piastres / 100),
  discount: fc.constantFrom(null, { discountAmount: 99.99 }, { discountPercent: 7.5 }),
  lineIds: fc.subarray(['alternative', 'optional']),
  reason: fc.constantFrom(...LOSS_REASONS),
});

/** The states that the histories must reach between them. */
const STATE_PREDICATES = {
  withdrawn: ({ offer, offerHistory }) => !offer && offerHistory,
  revised: ({ offer }) => offer?.version === 2,
  replaced: ({ offer, replacedByRequestId }) => offer && replacedByRequestId,
  acceptedSelection: ({ offerResponses }) => offerResponses?.at(-1).selectedLineIds,
  soldSelection: ({ saleSelectedLineIds }) => saleSelectedLineIds?.length > 0,
  typedAmount: ({ offer, isSold }) => isSold && !offer,
  spam: ({ offer, isSpam }) => offer && isSpam,
  erasedSale: ({ isSold, erasedRevision }) => isSold && erasedRevision,
  lost: ({ offer, saleOutcome }) => offer?.lines && saleOutcome?.reason,
};

const convertToPiastres = (amount = 0) => Number(amount.toFixed(2).replace('.', ''));
const sumPiastres = (rows, ...headers) =>
  rows
    .flatMap((row) => headers.map((header) => convertToPiastres(row[header])))
    .reduce((sum, piastres) => sum + piastres, 0);
const filterRows = (rows, header, value) => rows.filter((row) => row[header] === value);
const readRows = ({ columns, records }) =>
  records.map((record) =>
    Object.fromEntries(columns.map(({ header, getValue }) => [header, getValue(record)])),
  );

const sumRequestRows = (rows) => ({
  requestCount: filterRows(rows, 'يُحتسب في التقرير', 1).length,
  offeredCount: rows.filter((row) => row[OFFER_TOTAL]).length,
  offeredValue: sumPiastres(rows, OFFER_TOTAL) / 100,
  wonCount: filterRows(rows, 'النتيجة', 'تم البيع').length,
  wonValue: sumPiastres(rows, SALE_AMOUNT) / 100,
  decidedCount: rows.filter((row) => row['النتيجة']).length,
});

async function readReport(backend, date) {
  const stats = await backend.readDocument(`dailyStats/${date}`);
  return summarizeStats([stats], { startDate: date, endDate: date });
}

function expectExportToEqualReport(records, report) {
  const membersById = new Map(records.map(({ assigneeId }) => [assigneeId, { name: assigneeId }]));
  const [rows, lineRows, summaryRows] = createInboxSheets(records, membersById).map(readRows);
  expect(report).toMatchObject(sumRequestRows(rows));
  expect(summaryRows.map((row) => [row['قيمة العروض'], row['قيمة المبيعات']])).toEqual(
    [...report.salespeople, report].map(({ offeredValue, wonValue }) => [offeredValue, wonValue]),
  );
  for (const salesperson of report.salespeople) {
    const name = formatSalesperson(salesperson.assigneeKey, membersById);
    expect(salesperson).toMatchObject(sumRequestRows(filterRows(rows, 'المسؤول', name)));
  }
  for (const { key, count } of report.lossReasons)
    expect(filterRows(rows, 'سبب عدم البيع', strings.lossReasons[key])).toHaveLength(count);
  for (const row of rows) {
    const subtotal = sumPiastres([row], 'الخامات (ج.م)', 'الخدمات (ج.م)');
    const adjustment = sumPiastres([row], 'الضريبة (ج.م)') - sumPiastres([row], 'الخصم (ج.م)');
    expect(sumPiastres(filterRows(lineRows, 'رقم الطلب', row['رقم الطلب']), 'القيمة')).toBe(
      subtotal,
    );
    expect(subtotal + adjustment).toBe(subtotal > 0 ? sumPiastres([row], OFFER_TOTAL) : 0);
  }
}

test('the export equals the report after any history, before and after the migration', async () => {
  const reachedStates = new Set();

  async function runHistory(backend, commands, migrationIndex) {
    const desk = await createSalesDesk(backend);
    for (const [index, { name, requestIndex, ...values }] of commands.entries()) {
      if (index === migrationIndex) await desk.migrateData();
      const record = await desk.readRecord(desk.requestIds[requestIndex]);
      await getRefusalCode(desk.commands[name](record, values));
    }
    const { docs } = await backend.firestore
      .collection('requests')
      .orderBy('number')
      .select()
      .get();
    const records = (await Promise.all(docs.map(({ id }) => desk.readRecord(id)))).map(
      (record) => ({
        ...record,
        createdAt: record.createdAt.toMillis(),
        date: getCairoDate(record.createdAt.toDate()),
      }),
    );
    for (const date of new Set(records.map((record) => record.date)))
      expectExportToEqualReport(filterRows(records, 'date', date), await readReport(backend, date));
    for (const [state, hasState] of Object.entries(STATE_PREDICATES)) {
      if (records.some(hasState)) reachedStates.add(state);
    }
  }

  await fc.assert(
    fc.asyncProperty(
      fc.array(commandArbitrary, { minLength: 40, maxLength: 50 }),
      fc.nat(20),
      (commands, migrationIndex) => {
        const backend = createIsolatedBackend();
        return runHistory(backend, commands, migrationIndex).finally(() => backend.close());
      },
    ),
    { seed: 1712, numRuns: 6, unbiased: true, endOnFailure: true },
  );
  expect(reachedStates).toEqual(new Set(Object.keys(STATE_PREDICATES)));
}, 180_000);

test('the migration divides the figures of 1.1.0 by salesperson, and changes no other figure', async () => {
  const backend = createIsolatedBackend();
  await writeFirestoreFixture(backend.firestore);
  const storedReport = await readReport(backend, '2027-01-08');
  await backend.callHandler(migrateStoredData, await backend.createUser({ role: 'staff' }), {});
  const report = await readReport(backend, '2027-01-08');
  await backend.close();

  expect({ ...report, salespeople: null }).toEqual(storedReport);
  expect(report.salespeople).toMatchObject([
    {
      assigneeKey: 'unassigned',
      requestCount: 18,
      offeredValue: 1_416_575.14,
      wonValue: 142_472.41,
    },
    { assigneeKey: 'test-staff', requestCount: 3, offeredValue: 0 },
  ]);
});
