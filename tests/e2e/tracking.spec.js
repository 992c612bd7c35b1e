import { createClient } from '../support/client.js';
import { buildRequestLine } from '../support/factories.js';
import { readConfirmedNumber, seedCart } from './support/cart.js';
import { expect, signIn, test } from './support/index.js';
import { getButton } from './support/locators.js';
import { submitSignInForm } from './support/signIn.js';

const getTimelineSteps = (page) =>
  page.getByRole('list', { name: 'مراحل الطلب' }).getByRole('listitem');

test('a signed-in submission appears in My Requests as submitted', async ({ page, createUser }) => {
  await seedCart(page);
  await page.goto('/requests');
  await expect(page.getByRole('heading', { name: 'تتبّع الطلبات يحتاج إلى حساب' })).toBeVisible();
  await getButton(page, 'تسجيل الدخول').click();
  await submitSignInForm(page, await createUser({ city: 'القاهرة' }));
  await expect(page.getByRole('heading', { name: 'لا توجد طلبات بعد' })).toBeVisible();

  await page.getByRole('tab', { name: 'السلة' }).click();
  await getButton(page, 'إتمام الطلب').click();
  const notes = '<b>x</b>\n=1+1\na&b#c';
  await page.getByRole('textbox', { name: 'ملاحظات' }).fill(notes);
  await getButton(page, 'إرسال الطلب').click();
  const number = await readConfirmedNumber(page);
  await getButton(page, 'تتبّع الطلب').click();
  await expect(getTimelineSteps(page)).toHaveText([/استلمنا طلبك/]);
  expect(await page.getByText('<b>x</b>').innerText()).toBe(notes);
  await expect(page.getByText('<b>x</b>')).toHaveCSS('unicode-bidi', 'plaintext');

  await getButton(page, 'رجوع').click();
  await page.getByRole('tab', { name: 'طلباتي' }).click();
  await expect(page.getByRole('link', { name: number })).toHaveText(
    /استلمنا طلبك.*جلالة.*بند واحد/,
  );
});

test('a customer cancels a submitted request, and staff can no longer change it', async ({
  page,
  backend,
  createUser,
  createRequest,
}) => {
  const user = await createUser();
  const request = await createRequest({ user });
  await signIn(page, user, `/request/${request.id}`);
  await getButton(page, 'إلغاء الطلب').click();
  await getButton(page.getByRole('dialog'), 'إلغاء الطلب').click();
  await expect(getTimelineSteps(page)).toHaveText([/استلمنا طلبك/, /ملغي/]);
  await expect(getButton(page, 'إلغاء الطلب')).toBeHidden();

  const staffClient = await createClient({ user: await createUser({ role: 'staff' }) });
  for (const status of ['under_review', 'contacted', 'closed']) {
    await expect(
      staffClient.callFunction('changeRequestStatus', { requestId: request.id, status }),
    ).rejects.toMatchObject({ details: { code: 'request-final' } });
  }
  await staffClient.close();
  expect((await backend.readDocument(`requests/${request.id}`)).status).toBe('cancelled');
});

test("a link opens the customer's own request after sign-in, and never another customer's", async ({
  page,
  createUser,
  createRequest,
}) => {
  const user = await createUser();
  const ownRequest = await createRequest({ user });
  const otherRequest = await createRequest({ user: await createUser() });
  await page.goto(`/request/${ownRequest.id}`);
  await getButton(page, 'تسجيل الدخول').click();
  await submitSignInForm(page, user);
  await expect(page.getByRole('heading', { name: ownRequest.number })).toBeVisible();

  await page.goto(`/request/${otherRequest.id}`);
  await expect(page.getByRole('heading', { name: 'لا يمكنك عرض هذا الطلب' })).toBeVisible();
  await expect(page.getByText(otherRequest.number)).toHaveCount(0);
  await getButton(page, 'عرض طلباتي').click();
  await expect(page.getByRole('link', { name: /^Q-/ })).toContainText([ownRequest.number]);
  await expect(page.getByText(otherRequest.number)).toHaveCount(0);
});

test('Request again fills the cart and names the lines that it leaves out', async ({
  page,
  createUser,
  createRequest,
}) => {
  const user = await createUser();
  const items = [
    buildRequestLine({ id: 'galala', nameAr: 'جلالة' }, { quantity: 85, note: 'الغرف والممر' }),
    buildRequestLine({ id: 'removed-product', nameAr: 'خامة محذوفة' }),
    buildRequestLine({ id: 'red-aswan', nameAr: 'أحمر أسوان' }, { thicknessMm: 77 }),
  ];
  const request = await createRequest({ user, overrides: { items } });
  await signIn(page, user, `/request/${request.id}`);
  await getButton(page, 'اطلب مرة أخرى').click();
  await expect(page.getByRole('dialog').getByRole('listitem')).toHaveText([
    /خامة محذوفة.*لم تعد متاحة/,
    /أحمر أسوان.*السُمك غير متاح/,
  ]);
  await getButton(page, 'أضف إلى السلة').click();
  await expect(page).toHaveURL('/cart');
  await expect(page.getByRole('listitem')).toHaveText([/جلالة.*60\s×\s60\scm.*الغرف والممر/]);
  await expect(getButton(page, 'إتمام الطلب')).toBeEnabled();
});

test('My Requests loads older pages on scroll, keeps them live and opens one offline', async ({
  page,
  backend,
  consoleMonitor,
  createUser,
  createRequest,
}) => {
  const user = await createUser();
  const requests = [];
  while (requests.length < 23) requests.unshift(await createRequest({ user }));
  await signIn(page, user, '/requests');
  const cards = page.getByRole('link', { name: /^Q-/ });
  await expect(cards).toHaveCount(20);
  await cards.last().scrollIntoViewIfNeeded();
  await expect(cards).toHaveCount(23);

  await backend.firestore.doc(`requests/${requests.at(-1).id}`).update({ status: 'under_review' });
  requests.unshift(await createRequest({ user }));
  await expect(cards).toHaveText(requests.map(({ number }) => new RegExp(number)));
  await expect(cards.last()).toContainText('قيد المراجعة');

  consoleMonitor.allowNetworkFailures();
  await page.context().setOffline(true);
  await expect(page.getByText('لا يوجد اتصال').filter({ visible: true })).toBeVisible();
  await cards.last().press('Enter');
  await expect(page.getByRole('heading', { name: requests.at(-1).number })).toBeVisible();
});
