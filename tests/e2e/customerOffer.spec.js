import { addCalendarDays, assignLineIds, getCairoDate } from '@marmar/domain';

import { changeRequestStatus } from '../../functions/src/requests/changeRequestStatus.js';
import { buildRequestLine } from '../support/factories.js';
import { buildOffer, buildOfferLine } from '../support/offers.js';
import { expect, signIn, test } from './support/index.js';
import { clickButton, getButton } from './support/locators.js';
import { printOffer } from './support/printing.js';

const YEAR_MS = 365 * 24 * 60 * 60 * 1000;
const VALID_UNTIL = addCalendarDays(getCairoDate(new Date()), 14);
const REQUESTED_LINES = assignLineIds([
  buildRequestLine({ id: 'bianco-carrara', nameAr: 'كرارة إيطالي' }, { quantity: 30 }),
  buildRequestLine({ id: 'galala', nameAr: 'جلالة' }, { quantity: 85 }),
  buildRequestLine({ id: 'red-aswan', nameAr: 'أحمر أسوان' }, { quantity: 12 }),
]);
const REVISED_LINES = [
  buildOfferLine(REQUESTED_LINES[0], { productId: 'mugla-white', unitPrice: 2000 }),
  buildOfferLine(REQUESTED_LINES[1], { quantity: 90 }),
  { ...REQUESTED_LINES[2], kind: 'unavailable' },
  { id: 'delivery', kind: 'service', label: 'نقل', unitPrice: 1500 },
];

test('a customer asks for a change, then declines and accepts the revised offer, on a device a year ahead', async ({
  page,
  backend,
  createUser,
  createRequest,
}) => {
  const [user, staff] = await Promise.all([createUser(), createUser({ role: 'staff' })]);
  const { id: requestId } = await createRequest({ user, items: REQUESTED_LINES });
  const changeStatus = (status, offer) =>
    backend.callHandler(changeRequestStatus, staff, { requestId, status, offer });
  const commentField = page.getByRole('textbox', { name: 'تعليق' });

  const offerResponses = [];

  async function sendResponse(expectedResponse) {
    offerResponses.push(expectedResponse);
    await clickButton(page, 'إرسال الرد');
    await expect(commentField).toBeHidden();
    expect(await backend.readDocument(`requests/${requestId}`)).toMatchObject({
      status: 'offer_sent',
      offerResponses,
    });
  }

  await changeStatus('offer_sent', { total: 145000, validUntil: VALID_UNTIL });
  await page.clock.setSystemTime(Date.now() + YEAR_MS);
  await signIn(page, user, `/request/${requestId}`);
  await clickButton(page, 'طلب تعديل');
  await commentField.fill('أريد بديلًا أرخص');
  await sendResponse({ offerVersion: 1, decision: 'change_requested', comment: 'أريد بديلًا أرخص' });
  await expect(page.getByRole('group', { name: 'عرض السعر' })).toHaveText(
    /145,000.*طُلب تعديل العرض.*أريد بديلًا أرخص/,
  );

  await test.step('a response typed for the first offer is not applied to the second', async () => {
    await clickButton(page, 'تغيير الرد');
    await commentField.fill('تعليق متأخر');
    await changeStatus('contacted');
    await expect(page.getByText('مسحوب', { exact: true })).toBeAttached();
    await expect(page.getByRole('dialog').getByRole('alert')).toContainText('سُحب هذا العرض');
    await changeStatus('offer_sent', {
      lines: REVISED_LINES,
      vatPercent: 14,
      validUntil: VALID_UNTIL,
    });
    await expect(page.getByText('عرض السعر المعدّل')).toBeAttached();
    await expect(getButton(page, 'إرسال الرد')).toBeDisabled();
    await expect(page.getByRole('dialog').getByRole('alert')).toContainText('وصلك عرض أحدث');
    await expect(commentField).toHaveValue('تعليق متأخر');
    await clickButton(page, 'إغلاق');
    await clickButton(page, 'تجاهل');
  });

  await expect(page.getByRole('group', { name: 'العروض السابقة' })).toHaveText(
    /حلّ محله عرض أحدث.*145,000/,
  );
  const breakdown = page.getByRole('group', { name: 'تفاصيل العرض' });
  await expect(breakdown.getByRole('listitem')).toHaveText([
    /60,000.*خامة بديلة.*كرارة إيطالي/,
    /58,500.*90\sm².*كمية معدّلة.*85\sm²/,
    /أحمر أسوان.*غير متاح/,
    /نقل.*1,500/,
  ]);
  await expect(breakdown).toHaveText(/120,000.*14%.*16,800.*136,800/);

  await clickButton(page, 'رفض العرض');
  await sendResponse({ offerVersion: 2, decision: 'declined' });
  await clickButton(page, 'تغيير الرد');
  await page.getByRole('radio', { name: 'قبول العرض' }).click();
  await sendResponse({ offerVersion: 2, decision: 'accepted' });
  await expect(page.getByText('تم قبول العرض')).toBeVisible();
  await expect(page.getByRole('button', { name: 'تغيير الرد' })).toBeHidden();
  await expect(page.getByRole('group', { name: 'الردود السابقة' })).toHaveText(
    /تم رفض العرض.*طُلب تعديل العرض.*العرض الأول.*أريد بديلًا أرخص/,
  );

  const notifications = backend.firestore.collection(`users/${user.uid}/notifications`);
  await expect
    .poll(async () =>
      (await notifications.get()).docs.map((snapshot) => Boolean(snapshot.get('readAt'))),
    )
    .toEqual([true, true, true]);
});

test('an expired offer takes no response on a device set before its date, but can be asked about and printed', async ({
  page,
  consoleMonitor,
  createUser,
  createRequest,
}) => {
  const user = await createUser();
  const request = await createRequest({
    user,
    overrides: { status: 'offer_sent', offer: buildOffer({ validUntil: '2020-01-01' }) },
  });
  await page.addInitScript(() => {
    window.open = (url) => (window.openedUrl = url);
  });
  await page.clock.setSystemTime('2019-12-01');
  await signIn(page, user, `/request/${request.id}`);
  await expect(page.getByRole('group', { name: 'عرض السعر' })).toContainText('منتهي الصلاحية');
  await expect(page.getByRole('button', { name: 'قبول العرض' })).toBeHidden();

  const pageTitle = await page.title();
  expect(await printOffer(page, consoleMonitor)).toEqual({
    loadedImageCount: 0,
    title: request.number,
    text: expect.stringMatching(/غير سارٍ.*جلالة.*45,000.*الشروط والأحكام/s),
    fontStatuses: ['loaded', 'loaded'],
  });

  await clickButton(page, 'واتساب');
  const openedUrl = new URL(await page.evaluate(() => window.openedUrl));
  expect(openedUrl.searchParams.get('text')).toBe(`استفسار عن الطلب ${request.number}`);
  await expect(page).toHaveTitle(pageTitle);
  await expect(page.locator('iframe[srcdoc]')).toHaveCount(0);
});
