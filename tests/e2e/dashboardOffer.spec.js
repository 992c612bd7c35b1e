import { AxeBuilder } from '@axe-core/playwright';
import { addCalendarDays, getCairoDate } from '@marmar/domain';

import { respondToOffer } from '../../functions/src/requests/respondToOffer.js';
import {
  DESKTOP_VIEWPORT,
  fillPlainTotal,
  getAlert,
  getInboxRow,
  getNoteField,
  openRequest,
  selectStatus,
  sendOffer,
} from './support/dashboard.js';
import { buildRequestLine, expect, signIn, test } from './support/index.js';
import { getButton, getTextbox } from './support/locators.js';

const buildLine = (id, fields) => buildRequestLine({ id, nameAr: id }, fields);
const getOfferCard = (page, name = 'عرض السعر') => page.getByRole('group', { name, exact: true });

test('blocks an offer with no total; with 45000 it saves, pushes and adds the timeline step', async ({
  page,
  openContext,
  backend,
  createUser,
  createRequest,
}) => {
  const customer = await createUser();
  const request = await createRequest({ user: customer });
  const readRequest = () => backend.readDocument(`requests/${request.id}`);
  const customerPage = await openContext();
  await customerPage.addInitScript(() => localStorage.setItem('fakePush.permission', 'granted'));
  await Promise.all([
    signIn(customerPage, customer),
    signIn(page, await createUser({ role: 'staff' })),
  ]);
  await customerPage.getByRole('tab', { name: 'طلباتي' }).click();
  await getInboxRow(customerPage, request).click();

  await openRequest(page, request);
  await fillPlainTotal(page, '');
  await selectStatus(page, 'إرسال العرض');
  await expect(getAlert(page, 'أدخل إجمالي العرض')).toBeVisible();
  await expect(getTextbox(page, 'إجمالي العرض')).toBeFocused();
  expect((await readRequest()).status).toBe('submitted');
  await fillPlainTotal(page, '45.000');
  await expect(getAlert(page, 'هل النقطة للآلاف أم للكسر؟')).toBeVisible();

  await fillPlainTotal(page, '45000');
  await page.getByRole('button', { name: 'سارٍ حتى' }).click();
  await getButton(page, 'الشهر التالي').click();
  await page.getByRole('button', { name: /^15 / }).click();
  await sendOffer(page, '45,000');

  await expect(
    getAlert(customerPage, new RegExp(`${request.number}.*تم إرسال العرض`)),
  ).toBeVisible();
  for (const viewer of [customerPage, page]) {
    await expect(viewer.getByRole('list', { name: 'مراحل الطلب' })).toContainText('تم إرسال العرض');
    await expect(getOfferCard(viewer)).toContainText('45,000 ج.م');
  }
  const defaultMonth = addCalendarDays(getCairoDate(new Date()), 14).slice(0, 7);
  const expectedMonth = addCalendarDays(`${defaultMonth}-01`, 31).slice(0, 7);
  expect((await readRequest()).offer).toMatchObject({
    total: 45000,
    validUntil: `${expectedMonth}-15`,
  });
});

test("sends a guest's 10-line request at list prices in 3 taps, and leads to WhatsApp", async ({
  page,
  backend,
  createUser,
  createRequest,
}) => {
  const items = Array.from({ length: 10 }, (_, index) =>
    buildLine('galala', { lengthCm: 30 + index }),
  );
  const staff = await createUser({ role: 'staff' });
  await page.addInitScript(() => {
    globalThis.fakePushOptions = { permissionAnswer: 'granted' };
  });
  await signIn(page, staff);
  const request = await createRequest({ items });

  await getInboxRow(page, request).click();
  // 10 lines of 20 m² at 650, plus 14% VAT.
  await sendOffer(page, '148,200');

  await expect(getButton(page.getByRole('dialog'), 'ملف PDF')).toBeEnabled();
  await page.evaluate(() => {
    window.open = (url) => (window.openedUrl = url);
  });
  await getButton(page, 'إرسال عبر واتساب').click();
  const url = new URL(await page.evaluate(() => window.openedUrl));
  expect(url.host + url.pathname).toBe(`wa.me/2${request.guest.phone}`);
  expect(url.searchParams.get('text')).toContain(`${request.number}\nإجمالي العرض: 148,200 ج.م`);
  expect((await backend.readDocument(`requests/${request.id}`)).offer.lines).toHaveLength(10);
  expect((await backend.readDocument(`users/${staff.uid}`)).pushTokens).toHaveLength(1);
});

test("shows a line's quantity and amount unbroken at 320 px", async ({
  page,
  createUser,
  createRequest,
}) => {
  const request = await createRequest({ items: [buildLine('galala', { quantity: 1250.5 })] });
  await page.setViewportSize({ width: 320, height: 640 });
  await signIn(page, await createUser({ role: 'staff' }), `/admin/requests/${request.id}`);
  await getTextbox(page, 'سعر الوحدة: جلالة').fill('4250');

  const lineCount = await page
    .getByText('5,314,625', { exact: true })
    .first()
    .evaluate((text) =>
      Math.round(text.clientHeight / parseFloat(getComputedStyle(text).lineHeight)),
    );
  expect(lineCount).toBe(1);
  const clippedWidth = await getTextbox(page, 'الكمية: جلالة').evaluate(
    (input) => input.scrollWidth - input.clientWidth,
  );
  expect(clippedWidth).toBe(0);
});

test('keeps an itemized draft, sends it, revises it once and copies it to a new request', async ({
  page,
  backend,
  createUser,
  createRequest,
}) => {
  const customer = await createUser();
  const request = await createRequest({
    user: customer,
    items: [
      buildLine('bianco-carrara', { quantity: 30 }),
      buildLine('galala', { quantity: 85 }),
      buildLine('red-aswan', { quantity: 12, thicknessMm: undefined }),
    ],
  });
  await page.setViewportSize(DESKTOP_VIEWPORT);
  await signIn(page, await createUser({ role: 'staff' }));
  await openRequest(page, request);

  await expect(getTextbox(page, 'سعر الوحدة: جلالة')).toHaveValue('650');
  await expect(getTextbox(page, 'سعر الوحدة: أحمر أسوان')).toHaveValue('');
  await getTextbox(page, 'سعر الوحدة: كرارة إيطالي').fill('3,500');
  await getTextbox(page, 'سعر الوحدة: أحمر أسوان').fill('١٥٠٠');
  await getButton(page, 'إضافة خدمة: من القائمة').click();
  await getButton(page, 'تركيب الأرضيات').click();
  await getButton(page, 'إضافة خدمة: نقل').click();
  await getTextbox(page, 'سعر الوحدة: نقل').fill('3250');
  await getButton(page, 'خيارات البند: تركيب الأرضيات').click();
  await getButton(page, 'حذف البند').click();
  await getNoteField(page).fill('يريد معاينة الألواح');
  await page.getByRole('navigation').getByRole('button', { name: 'الطلبات' }).click();
  await expect
    .poll(() => backend.readDocument(`requests/${request.id}/internal/staff`))
    .toMatchObject({
      internalNote: 'يريد معاينة الألواح',
      offerDraft: { lines: [{ unitPrice: '3,500' }, {}, {}, { label: 'نقل' }] },
    });

  await openRequest(page, request);
  await expect(page.getByRole('main')).toContainText(/181,500.*25,410.*206,910 ج\.م/);
  const { violations } = await new AxeBuilder({ page }).analyze();
  expect(violations.filter(({ impact }) => ['serious', 'critical'].includes(impact))).toEqual([]);
  await sendOffer(page, '206,910');
  await expect(getOfferCard(page)).toContainText('206,910 ج.م');

  await backend.callHandler(respondToOffer, customer, {
    requestId: request.id,
    offerVersion: 1,
    decision: 'change_requested',
  });
  await expect(getInboxRow(page, request)).toContainText('ردّ العميل: طُلب تعديل العرض');
  await getButton(page, 'تعديل العرض').click();
  await getButton(page.getByRole('dialog'), 'تعديل العرض').click();
  await expect(getTextbox(page, 'سعر الوحدة: نقل')).toHaveValue('3250');
  await getButton(page, 'خيارات البند: أحمر أسوان').click();
  await getButton(page, 'البند غير متاح').click();
  await getTextbox(page, 'الكمية: جلالة').fill('80');
  await getButton(page, 'خيارات البند: كرارة إيطالي').click();
  await getButton(page, 'استبدال الخامة').click();
  await page.getByRole('dialog').getByRole('searchbox').fill('جلالة');
  await getButton(page, 'جلالة').click();
  await expect(page.getByText('المطلوب: كرارة إيطالي')).toBeVisible();
  await getTextbox(page, 'الخصم').fill('750');
  // (30 × 650 + 80 × 650 + 3,250 − 750) × 1.14
  await sendOffer(page, '84,360');
  await expect(getOfferCard(page, 'عرض السعر المعدّل')).toContainText('84,360 ج.م');
  await expect(page.getByRole('group', { name: 'العروض السابقة' })).toContainText('206,910 ج.م');
  await expect(getButton(page, 'تعديل العرض')).toBeHidden();
  expect((await backend.readDocument(`requests/${request.id}`)).items).toEqual(request.items);

  await getButton(page, 'نسخ إلى طلب جديد').click();
  await getButton(page, 'نسخ').click();
  await expect(page).not.toHaveURL(new RegExp(request.id));
  await expect(getTextbox(page, 'الخصم')).toHaveValue('750');
  await expect(page.getByText('يحلّ محل الطلب')).toContainText(request.number);
  await expect(getNoteField(page)).toHaveValue('يريد معاينة الألواح');
  await expect(page.getByRole('group', { name: 'الردود السابقة' })).toContainText(
    'طُلب تعديل العرض',
  );
  await expect(page.getByRole('main')).toContainText(new RegExp(`${customer.name}.*84,360`));

  await selectStatus(page, 'إغلاق الطلب');
  await page.getByRole('radio', { name: 'لم يتم البيع' }).click();
  await getButton(page, 'إغلاق الطلب').click();
  await expect(getAlert(page, 'اختر سبب عدم إتمام البيع')).toBeVisible();
  await page.getByRole('radio', { name: 'السعر مرتفع' }).click();
  await getButton(page, 'إغلاق الطلب').click();
  await expect(page.getByText('لم يتم البيع · السعر مرتفع')).toBeVisible();
  await expect(getButton(page, 'تغيير الحالة')).toBeHidden();
});

test('tells the second of two people about a conflict and keeps what they typed', async ({
  page,
  openContext,
  backend,
  createUser,
  createRequest,
  consoleMonitor,
}) => {
  consoleMonitor.allowNetworkFailures();
  const request = await createRequest({ user: await createUser() });
  const readInternal = () => backend.readDocument(`requests/${request.id}/internal/staff`);
  const colleaguePage = await openContext({ viewport: DESKTOP_VIEWPORT });
  await Promise.all(
    [page, colleaguePage].map(async (staffPage) => {
      await signIn(staffPage, await createUser({ role: 'staff' }));
      await openRequest(staffPage, request);
    }),
  );

  const getPriceField = (staffPage) => staffPage.getByRole('textbox', { name: 'سعر الوحدة' });
  await getPriceField(colleaguePage).fill('72');
  await getButton(page, 'إضافة خدمة: نقل').click();
  await expect(getPriceField(colleaguePage)).toHaveCount(2);
  await expect(getPriceField(colleaguePage).first()).toBeFocused();
  await expect(getPriceField(page).first()).toHaveValue('72');

  await page.route('**/save{OfferDraft,InternalNote}', (route) => route.abort());
  await fillPlainTotal(page, '50000');
  await getNoteField(page).fill('ملاحظتي');
  await expect(getAlert(page, 'محفوظ على هذا الجهاز فقط')).toHaveCount(2);
  await fillPlainTotal(colleaguePage, '45000');
  await expect.poll(readInternal).toMatchObject({ offerDraft: { total: '45000' } });
  await page.unrouteAll();
  await page.reload();

  await expect(getAlert(page, 'حفظ زميل نسخة أخرى')).toContainText(/50000.*45000/);
  await expect(getTextbox(page, 'إجمالي العرض')).toHaveValue('50000');
  await expect(getNoteField(colleaguePage)).toHaveValue('ملاحظتي');
  expect((await readInternal()).offerDraft.total).toBe('45000');
  await getButton(page, 'اعتماد نسختي').click();
  await expect(getAlert(colleaguePage, 'غيّر زميل')).toContainText(/45000.*50000/);
  await expect(getTextbox(colleaguePage, 'إجمالي العرض')).toHaveValue('50000');

  await fillPlainTotal(page, '52000');
  await selectStatus(colleaguePage, 'تم التواصل');
  await expect(page.getByRole('list', { name: 'مراحل الطلب' })).toContainText('تم التواصل');
  await sendOffer(page, '52,000');
  await expect(getAlert(page, 'عدّل شخص آخر')).toBeVisible();

  await expect(getTextbox(colleaguePage, 'إجمالي العرض')).toHaveValue('52000');
  // An autosave before the send would replace the first member's draft instead of outdating it.
  await colleaguePage.route('**/saveOfferDraft', (route) => route.abort());
  await fillPlainTotal(colleaguePage, '48000');
  await sendOffer(colleaguePage, '48,000');
  await expect(getAlert(page, 'مسودتك أدناه لم تُرسل')).toBeVisible();
  await expect(getOfferCard(page)).toContainText('48,000 ج.م');
  await expect(getTextbox(page, 'إجمالي العرض')).toHaveValue('52000');
});
