import { changeRequestStatus } from '../../functions/src/requests/changeRequestStatus.js';
import { readWorkbookRecords } from '../support/spreadsheets.js';
import { expect, signIn, test } from './support/index.js';

const MINUTE_MS = 60_000;

test('staff read the live report of a chosen period, and export it', async ({
  page,
  backend,
  createUser,
  createRequest,
}) => {
  // The report is in a year of its own, so requests of other tests are out of the period.
  // The year is past, because the inbox recounts when the last updated requests change.
  const receivedAt = new Date('2021-03-10T10:00Z');
  // An earlier run on the same database has left requests and counters on this day.
  const { docs } = await backend.firestore
    .collection('requests')
    .where('createdAt', '==', receivedAt)
    .get();
  await Promise.all(docs.map(({ ref }) => ref.update({ createdAt: new Date(0) })));
  await backend.firestore.doc('dailyStats/2021-03-10').delete();
  const staff = await createUser({ role: 'staff' });
  const changeStatus = (request, status, data) =>
    backend.callHandler(
      changeRequestStatus,
      staff,
      { requestId: request.id, status, ...data },
      { getNow: () => new Date(receivedAt.getTime() + 90 * MINUTE_MS) },
    );
  const requests = [];
  for (const total of [45000, 15000]) {
    requests.push(await createRequest({ now: receivedAt }));
    await changeStatus(requests.at(-1), 'offer_sent', {
      offer: { total, validUntil: '2021-04-01' },
    });
  }
  await changeStatus(requests[0], 'closed', { saleOutcome: { result: 'won' } });
  const getGroup = (name) => page.getByRole('group', { name, exact: true });

  await page.route('**/getServerTime', (route) =>
    route.fulfill({ json: { result: { nowMs: Date.parse('2021-03-12T10:00Z') } } }),
  );
  await signIn(page, staff, '/admin/reports');
  await expect(getGroup('قيمة العروض')).toContainText('60,000 ج.م');
  await expect(getGroup('قيمة المبيعات')).toContainText('45,000 ج.م');
  await expect(getGroup('متوسط زمن أول رد')).toContainText('ساعة و30 دقيقة');
  await expect(getGroup('نسبة البيع')).toContainText('100%');
  await expect(page.getByRole('img', { name: '10 مارس 2021، طلبان' })).toBeVisible();
  await expect(page.getByRole('listitem', { name: 'جلالة، طلبان' })).toBeVisible();

  await changeStatus(requests[1], 'closed', { saleOutcome: { result: 'lost', reason: 'price' } });
  await expect(getGroup('نسبة البيع')).toContainText('50%');
  await expect(page.getByRole('listitem', { name: 'مغلق، طلبان' })).toBeVisible();
  await expect(page.getByRole('listitem', { name: 'السعر مرتفع، طلب واحد' })).toBeVisible();

  await expect(getGroup('المبيعات حسب المسؤول')).toContainText(
    new RegExp(`${staff.name}.*60,000.*45,000`),
  );

  const downloadPromise = page.waitForEvent('download');
  await page.getByRole('button', { name: 'تصدير طلبات الفترة' }).click();
  const [rows, , summaryRows] = await readWorkbookRecords(await (await downloadPromise).path());
  expect(rows.map((row) => row['النتيجة']).sort()).toEqual(['تم البيع', 'لم يتم البيع']);
  expect(summaryRows).toMatchObject(
    [staff.name, 'الإجمالي'].map((name) => ({
      المسؤول: name,
      'قيمة العروض': 60000,
      'قيمة المبيعات': 45000,
    })),
  );

  await page.getByRole('radio', { name: 'الشهر الماضي' }).click();
  await expect(page.getByRole('heading', { name: 'لا توجد طلبات في هذه الفترة' })).toBeVisible();

  await page.getByRole('radio', { name: 'فترة أخرى' }).click();
  await page.getByRole('button', { name: /^إلى/ }).click();
  await page.getByRole('button', { name: 'الشهر التالي' }).click();
  await page.getByRole('button', { name: '10 مارس 2021' }).click();
  await expect(getGroup('قيمة العروض')).toContainText('60,000 ج.م');
});
