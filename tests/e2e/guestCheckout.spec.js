import { getPhoneKey } from '@marmar/domain';

import { fillGuestDetails, readConfirmedNumber, seedCart } from './support/cart.js';
import { expect, generatePhone, signIn, test } from './support/index.js';

const getSendButton = (page) => page.getByRole('button', { name: 'إرسال الطلب' });

async function findRequests(backend, field, value) {
  const snapshot = await backend.firestore.collection('requests').where(field, '==', value).get();
  return snapshot.docs.map((document) => document.data());
}

async function openFilledCheckout(page, phone) {
  await seedCart(page);
  await page.goto('/checkout');
  return fillGuestDetails(page, phone);
}

test('a guest without a phone gets an error under the field, and no request is created', async ({
  page,
  backend,
}) => {
  const projectName = `مشروع ${generatePhone()}`;
  await openFilledCheckout(page, '');
  await page.getByRole('textbox', { name: 'اسم المشروع' }).fill(projectName);
  await getSendButton(page).click();
  const phoneField = page.getByRole('textbox', { name: 'رقم الهاتف' });
  await expect(phoneField).toHaveAccessibleDescription('أدخل رقم الهاتف');
  await expect(phoneField).toBeFocused();

  await phoneField.fill(generatePhone());
  await page.getByRole('combobox', { name: 'طريقة التواصل' }).selectOption('email');
  await getSendButton(page).click();
  await expect(
    page.getByRole('textbox', { name: 'البريد الإلكتروني' }),
  ).toHaveAccessibleDescription(/اختر طريقة تواصل أخرى/);
  expect(await findRequests(backend, 'projectName', projectName)).toEqual([]);
});

test('a guest sends three stones, sees the number, and staff see the request without a reload', async ({
  page,
  openContext,
  createUser,
}) => {
  const staffPage = await openContext();
  await signIn(staffPage, await createUser({ role: 'staff' }));
  await page.goto('/');
  await page.getByRole('tab', { name: 'الكتالوج' }).click();
  for (const name of ['كرارة إيطالي', 'سماحة', 'أحمر أسوان']) {
    await page.getByRole('searchbox').fill(name);
    await page.getByRole('button', { name, exact: true }).click();
    await page.getByRole('button', { name: 'أضف إلى طلب السعر' }).click();
    await page.getByRole('textbox', { name: 'الكمية' }).fill('12');
    await page.getByRole('button', { name: 'أضف إلى السلة' }).click();
    await expect(page).toHaveURL(/\/catalog/);
  }
  await page.getByRole('tab', { name: 'السلة، 3' }).click();
  await page.getByRole('button', { name: 'إتمام الطلب' }).click();
  await fillGuestDetails(page);
  await getSendButton(page).click();

  const number = await readConfirmedNumber(page);
  await expect(page.getByText('تتبّع الطلبات يحتاج إلى حساب')).toBeVisible();
  await expect(staffPage.getByRole('link', { name: number })).toContainText(
    /جديد.*كرارة إيطالي وغيرها.*36\sm²/,
  );
  await page.getByRole('button', { name: 'العودة إلى الرئيسية' }).click();
  await expect(page).toHaveURL('/');
  await page.getByRole('tab', { name: 'السلة', exact: true }).click();
  await expect(page.getByRole('heading', { name: 'سلة عرض السعر فارغة' })).toBeVisible();
});

test('offline disables Send, and sending after reconnecting creates exactly one request', async ({
  page,
  context,
  backend,
  consoleMonitor,
}) => {
  consoleMonitor.allowNetworkFailures();
  const phone = await openFilledCheckout(page);
  await context.setOffline(true);
  await expect(getSendButton(page)).toBeDisabled();
  await expect(page.getByText('أنت غير متصل بالإنترنت')).toBeVisible();

  await context.setOffline(false);
  await getSendButton(page).click({ clickCount: 2 });
  const number = await readConfirmedNumber(page);
  expect(await findRequests(backend, 'phoneKey', getPhoneKey(phone))).toMatchObject([{ number }]);
});

test('when the reply is lost, Retry shows the number of the one request', async ({
  page,
  backend,
  consoleMonitor,
}) => {
  consoleMonitor.allowNetworkFailures();
  const phone = await openFilledCheckout(page);
  const heldRoutes = [];
  await page.route('**/Listen/channel*', (route) => heldRoutes.push(route));
  await getSendButton(page).click();
  await page.getByRole('button', { name: 'إعادة المحاولة' }).click({ timeout: 30_000 });
  expect(heldRoutes.length).toBeGreaterThan(0);

  await page.unrouteAll({ behavior: 'ignoreErrors' });
  const number = await readConfirmedNumber(page);
  expect(await findRequests(backend, 'phoneKey', getPhoneKey(phone))).toMatchObject([{ number }]);
});

test('a request that never left the device is sent at the next start', async ({
  page,
  backend,
  consoleMonitor,
}) => {
  consoleMonitor.allowNetworkFailures();
  const phone = await openFilledCheckout(page);
  await page.route('**/Write/channel*', (route) => route.abort());
  await getSendButton(page).click();
  await expect(page.getByRole('heading', { name: 'جارٍ إرسال طلبك' })).toBeVisible();
  await page.goto('about:blank');
  expect(await findRequests(backend, 'phoneKey', getPhoneKey(phone))).toEqual([]);

  await page.unrouteAll();
  await page.goto('/cart');
  await expect(page.getByText(/استلمنا طلبك رقم/)).toBeVisible({ timeout: 30_000 });
  expect(await findRequests(backend, 'phoneKey', getPhoneKey(phone))).toHaveLength(1);
});

test('the hourly limit is explained, and the cart and the form are kept', async ({
  page,
  createRequest,
}) => {
  const guest = { name: 'عميل تجريبي', phone: generatePhone(), city: 'القاهرة' };
  for (let count = 0; count < 10; count += 1) await createRequest({ guest });
  await openFilledCheckout(page, guest.phone);
  await getSendButton(page).click();
  await expect(page.getByRole('alert')).toContainText('10 طلبات في الساعة', { timeout: 30_000 });
  await expect(page.getByRole('textbox', { name: 'رقم الهاتف' })).toHaveValue(guest.phone);
  await expect(page.getByText('بند واحد')).toBeVisible();
});
