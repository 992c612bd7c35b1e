import { getPhoneKey } from '@marmar/domain';

import { seedCart } from './support/cart.js';
import { getNoteField } from './support/dashboard.js';
import { expect, generatePhone, signIn, test } from './support/index.js';
import { clickButton, getTextbox } from './support/locators.js';

async function fillCaller(page, phone) {
  await getTextbox(page, 'الاسم').fill('متصل تجريبي');
  await getTextbox(page, 'رقم الهاتف').fill(phone);
  await getTextbox(page, 'المدينة').fill('طنطا');
}

async function submitAndDropReply(page, consoleMonitor) {
  consoleMonitor.allowNetworkFailures();
  await page.route('**/createStaffRequest', (route) => route.fetch().then(() => route.abort()), {
    times: 1,
  });
  await clickButton(page, 'تسجيل الطلب');
  await expect(page.getByText('تعذّر الاتصال بالخادم')).toBeVisible();
}

async function findRequests(backend, phone) {
  const { docs } = await backend.firestore
    .collection('requests')
    .where('phoneKey', '==', getPhoneKey(phone))
    .get();
  return docs;
}

test('staff enter a phone request, and a retry after a lost reply creates it once', async ({
  page,
  backend,
  createUser,
  consoleMonitor,
}) => {
  const staff = await createUser({ role: 'staff' });
  const phone = generatePhone();
  await signIn(page, staff);
  await clickButton(page, 'طلب هاتفي');

  await clickButton(page, 'تسجيل الطلب');
  await expect(page.getByText('أضف بندًا واحدًا على الأقل.')).toBeVisible();
  await expect(getTextbox(page, 'رقم الهاتف')).toBeFocused();
  await fillCaller(page, phone);

  await clickButton(page, 'رجوع');
  await clickButton(page, 'متابعة التعديل');

  await clickButton(page, 'إضافة خامة');
  await page.getByRole('dialog').getByRole('searchbox').fill('جلالة');
  await clickButton(page, 'جلالة');
  await getTextbox(page, 'الكمية').fill('٣٠');
  await clickButton(page, 'أضف إلى الطلب');
  await expect(page.getByText('أُضيفت خامة «جلالة» إلى الطلب')).toBeVisible();
  await expect(page.getByRole('listitem', { name: 'جلالة' })).toBeVisible();

  await submitAndDropReply(page, consoleMonitor);
  await clickButton(page, 'تسجيل الطلب');
  await expect(page).toHaveURL(/\/admin\/requests\/[\da-f-]{36}$/);

  const docs = await findRequests(backend, phone);
  expect(docs.map((snapshot) => snapshot.data())).toMatchObject([
    { assigneeId: staff.uid, userId: null, items: [{ productId: 'galala', quantity: 30 }] },
  ]);
  await expect(page.getByRole('heading', { name: docs[0].get('number') })).toBeVisible();
  // The loading screen has the same heading, and its Back button may unmount during a click.
  await expect(getNoteField(page)).toBeAttached();

  await clickButton(page, 'رجوع');
  await clickButton(page, 'طلب هاتفي');
  await expect(page.getByText('أضف الخامات والكميات التي يطلبها العميل.')).toBeVisible();
});

test('a phone request starts empty, and an edit after a lost reply is sent only when repeated', async ({
  page,
  backend,
  createUser,
  consoleMonitor,
}) => {
  const phone = generatePhone();
  const readRequests = async () => (await findRequests(backend, phone)).map((doc) => doc.data());
  await seedCart(page);
  await signIn(page, await createUser({ role: 'staff' }));
  await clickButton(page, 'طلب هاتفي');
  const copyButton = page.getByRole('button', { name: 'نسخ بنود سلتي' });
  await copyButton.click();
  await clickButton(page, 'رجوع');
  await clickButton(page, 'تجاهل');
  await clickButton(page, 'طلب هاتفي');
  await expect(page.getByText('أضف الخامات والكميات التي يطلبها العميل.')).toBeVisible();

  await copyButton.click();
  await fillCaller(page, phone);
  await submitAndDropReply(page, consoleMonitor);

  await getTextbox(page, 'المدينة').fill('أسوان');
  await clickButton(page, 'تسجيل الطلب');
  const [{ number }] = await readRequests();
  await expect(page.getByText('قبل تعديلك الأخير')).toContainText(number);
  await expect(getTextbox(page, 'المدينة')).toHaveValue('أسوان');
  expect(await readRequests()).toHaveLength(1);

  await clickButton(page, 'تسجيل الطلب');
  await expect(page).toHaveURL(/\/admin\/requests\/[\da-f-]{36}$/);
  expect((await readRequests()).map(({ guest }) => guest.city).sort()).toEqual(['أسوان', 'طنطا']);
});
