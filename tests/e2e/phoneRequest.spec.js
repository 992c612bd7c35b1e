import { getPhoneKey } from '@marmar/domain';

import { expect, generatePhone, signIn, test } from './support/index.js';
import { clickButton, getTextbox } from './support/locators.js';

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
  await expect(getTextbox(page, 'الاسم')).toBeFocused();
  await getTextbox(page, 'الاسم').fill('متصل تجريبي');
  await getTextbox(page, 'رقم الهاتف').fill(phone);
  await getTextbox(page, 'المدينة').fill('طنطا');

  await clickButton(page, 'رجوع');
  await clickButton(page, 'متابعة التعديل');

  await clickButton(page, 'إضافة خامة');
  await page.getByRole('dialog').getByRole('searchbox').fill('جلالة');
  await clickButton(page, 'جلالة');
  await getTextbox(page, 'الكمية').fill('٣٠');
  await clickButton(page, 'أضف إلى السلة');
  await expect(page.getByRole('listitem', { name: 'جلالة' })).toBeVisible();

  consoleMonitor.allowNetworkFailures();
  await page.route('**/createStaffRequest', (route) => route.fetch().then(() => route.abort()), {
    times: 1,
  });
  await clickButton(page, 'تسجيل الطلب');
  await expect(page.getByText('تعذّر الاتصال بالخادم')).toBeVisible();
  await clickButton(page, 'تسجيل الطلب');
  await expect(page).toHaveURL(/\/admin\/requests\/[\da-f-]{36}$/);

  const { docs } = await backend.firestore
    .collection('requests')
    .where('phoneKey', '==', getPhoneKey(phone))
    .get();
  expect(docs.map((snapshot) => snapshot.data())).toMatchObject([
    { assigneeId: staff.uid, userId: null, items: [{ productId: 'galala', quantity: 30 }] },
  ]);
  await expect(page.getByRole('heading', { name: docs[0].get('number') })).toBeVisible();

  await clickButton(page, 'رجوع');
  await clickButton(page, 'طلب هاتفي');
  await expect(page.getByText('أضف الخامات والكميات التي يطلبها العميل.')).toBeVisible();
});
