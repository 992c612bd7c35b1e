import { randomUUID } from 'node:crypto';

import { assignRole } from '../../functions/src/staff/assignRole.js';
import { createClient } from '../support/client.js';
import { buildSubmission } from '../support/factories.js';
import { DESKTOP_VIEWPORT, getInboxRow } from './support/dashboard.js';
import { buildRequestLine, expect, generatePhone, signIn, test } from './support/index.js';
import { getButton, getTextbox } from './support/locators.js';

const convertToArabicDigits = (number) =>
  String(number).replace(/\d/g, (digit) => '٠١٢٣٤٥٦٧٨٩'[digit]);

test("shows a guest's request without a reload, and finds it by number, phone and assignee", async ({
  page,
  createUser,
  createRequest,
}) => {
  const phone = generatePhone();
  const customerRequest = await createRequest({
    user: await createUser({ phone }),
    overrides: { status: 'closed' },
  });
  await page.setViewportSize(DESKTOP_VIEWPORT);
  await signIn(page, await createUser({ role: 'staff' }));
  const rows = page.getByRole('link', { name: /Q-\d{6}/ });
  await expect(rows.first()).toBeVisible();

  const guest = { name: `زائر ${phone}`, phone: `+2${phone}`, city: 'الجيزة' };
  const client = await createClient();
  await client.sendRequest(
    randomUUID(),
    buildSubmission({ guest, items: [buildRequestLine({ id: 'galala', nameAr: 'جلالة' })] }),
  );
  await client.close();
  const guestRow = rows.filter({ hasText: guest.name });
  await expect(guestRow).toContainText('جديد');
  await expect(page.getByRole('radio', { name: /^جديد \d/ })).toBeVisible();
  await expect(page).toHaveTitle(/^\(\d+\) مرمر/);
  await expect(page.getByRole('button', { name: /^الطلبات، \d+/ })).toBeVisible();
  const [number, digits] = /Q-0*(\d+)/.exec(await guestRow.innerText());

  await guestRow.press('Enter');
  await expect
    .poll(async () => {
      await rows.last().evaluate((row) => row.scrollIntoView());
      return rows.count();
    })
    .toBeGreaterThan(20);
  await getButton(page, 'المسؤول: لا أحد').click();
  await page.getByRole('radio', { name: 'أنا', exact: true }).click();
  await page.getByRole('checkbox', { name: 'المسندة إليّ' }).click();
  await expect(rows).toHaveText([new RegExp(number)]);
  await expect(page.getByRole('radio', { name: 'جديد 1', exact: true })).toBeVisible();
  await getButton(page, 'باقي الحالات').click();
  await page.getByRole('radio', { name: 'ملغي' }).click();

  // Each search starts from a filter without matches, and ignores that filter.
  async function expectSearchResults(text, expectedNumbers) {
    await page.getByRole('searchbox').clear();
    await expect(page.getByText('لا توجد طلبات مطابقة')).toBeVisible();
    await page.getByRole('searchbox').fill(text);
    await expect(rows).toHaveText(expectedNumbers.map((expected) => new RegExp(expected)));
  }
  for (const text of [phone, `+2${phone}`, `002${phone}`, phone.slice(-7)])
    await expectSearchResults(text, [number, customerRequest.number]);
  for (const text of [`q-${convertToArabicDigits(digits)}`, number, `الزائر ${phone}`])
    await expectSearchResults(text, [number]);
  await page.getByRole('searchbox').fill('abc');
  await expect(page.getByText('أو آخر 4 أرقام من الهاتف')).toBeVisible();
});

test('follows up a returning guest, assigns and marks several requests, and erases the guest', async ({
  page,
  createUser,
  createRequest,
}) => {
  const guest = { name: 'زائر عائد', phone: generatePhone(), city: 'طنطا' };
  const earlierRequest = await createRequest({ guest });
  const request = await createRequest({ guest });
  const searchField = page.getByRole('searchbox');
  await page.setViewportSize(DESKTOP_VIEWPORT);
  await signIn(page, await createUser({ role: 'admin' }));

  async function selectGuestRequests() {
    await searchField.fill(guest.phone);
    await expect(page.getByRole('link', { name: /Q-\d{6}/ })).toHaveCount(2);
    await getButton(page, 'تحديد').click();
    await getButton(page, 'تحديد الكل').click();
  }

  await selectGuestRequests();
  await getButton(page, 'إسناد').click();
  await page.getByRole('radio', { name: 'أنا', exact: true }).click();
  await expect(getInboxRow(page, earlierRequest)).toContainText('المسؤول: أنا');

  await getInboxRow(page, request).click();
  await expect(page.getByText(/عميل سابق · طلب واحد/)).toBeVisible();
  await getButton(page, 'متابعة').click();
  await page.getByRole('radio', { name: 'اليوم' }).click();
  await expect(page.getByRole('dialog')).toBeHidden();
  await searchField.clear();
  await page.getByRole('checkbox', { name: 'المسندة إليّ' }).click();
  await page.getByRole('radio', { name: 'للمتابعة 1', exact: true }).click();
  await expect(page.getByRole('link', { name: /Q-\d{6}/ })).toHaveText([/المتابعة: اليوم/]);

  await selectGuestRequests();
  await getButton(page, 'إلغاء كطلب وهمي').click();
  await getButton(page, 'نعم، وهمي').click();
  await expect(getInboxRow(page, earlierRequest)).toContainText('وهمي');

  await getButton(page, 'خيارات الطلب').click();
  await getButton(page, 'محو بيانات الزائر').click();
  await getButton(page, 'محو نهائي').click();
  await expect(page.getByText('مُحيت بيانات الزائر: طلبان')).toBeVisible();
  await expect(page.getByText(guest.name)).toHaveCount(0);
});

test('returns a guest to the request after sign-in, and applies role changes while it is open', async ({
  page,
  backend,
  createUser,
  createRequest,
  consoleMonitor,
}) => {
  // A count that is in flight during the demotion is refused.
  consoleMonitor.allowNetworkFailures();
  const user = await createUser({ emailVerified: true });
  const request = await createRequest();
  const setRole = (role) => assignRole({ email: user.email, role }, backend);
  const deniedHeading = page.getByRole('heading', { name: 'غير مصرّح لك بالدخول' });
  const requestHeading = page.getByRole('heading', { name: request.number });

  await page.setViewportSize(DESKTOP_VIEWPORT);
  await page.goto(`/admin/requests/${request.id}`);
  await getTextbox(page, 'البريد الإلكتروني').fill(user.email);
  await getTextbox(page, 'كلمة المرور').fill(user.password);
  await getButton(page, 'تسجيل الدخول').click();
  await expect(deniedHeading).toBeVisible();
  await expect(page).toHaveURL(`/admin/requests/${request.id}`);

  await setRole('staff');
  await expect(requestHeading).toBeVisible();
  await expect(getButton(page, 'فريق العمل')).toBeHidden();

  await setRole('admin');
  await getButton(page, 'فريق العمل').click();
  await expect(page).toHaveURL('/admin/team');

  await setRole('staff');
  await expect(page.getByText('هذه الصفحة للمدير فقط.')).toBeVisible();
  await getButton(page, 'العودة إلى الطلبات').click();
  await page.getByRole('searchbox').fill(request.number);
  await getInboxRow(page, request).click();
  await expect(requestHeading).toBeVisible();

  await setRole('customer');
  await expect(deniedHeading).toBeVisible();
  await expect(page.getByText(request.number)).toHaveCount(0);
});
