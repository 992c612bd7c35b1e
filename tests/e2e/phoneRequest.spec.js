import { getPhoneKey } from '@marmar/domain';

import { expect, generatePhone, signIn, test } from './support/index.js';

test('staff enter a phone request, and a retry after a lost reply creates it once', async ({
  page,
  backend,
  createUser,
  consoleMonitor,
}) => {
  const staff = await createUser({ role: 'staff' });
  const phone = generatePhone();
  const clickButton = (name) => page.getByRole('button', { name, exact: true }).click();
  const getField = (name) => page.getByRole('textbox', { name, exact: true });
  await signIn(page, staff);
  await clickButton('طلب هاتفي');

  await clickButton('تسجيل الطلب');
  await expect(page.getByText('أضف بندًا واحدًا على الأقل.')).toBeVisible();
  await expect(getField('الاسم')).toBeFocused();
  await getField('الاسم').fill('متصل تجريبي');
  await getField('رقم الهاتف').fill(phone);
  await getField('المدينة').fill('طنطا');

  await clickButton('رجوع');
  await clickButton('متابعة التعديل');

  await clickButton('إضافة خامة');
  await clickButton('جلالة');
  await getField('الكمية').fill('٣٠');
  await clickButton('أضف إلى السلة');
  await expect(page.getByRole('listitem', { name: 'جلالة' })).toBeVisible();

  consoleMonitor.allowNetworkFailures();
  await page.route('**/createStaffRequest', (route) => route.fetch().then(() => route.abort()), {
    times: 1,
  });
  await clickButton('تسجيل الطلب');
  await expect(page.getByText('تعذّر الاتصال بالخادم')).toBeVisible();
  await clickButton('تسجيل الطلب');
  await expect(page).toHaveURL(/\/admin\/requests\/[\da-f-]{36}$/);

  const { docs } = await backend.firestore
    .collection('requests')
    .where('phoneKey', '==', getPhoneKey(phone))
    .get();
  expect(docs.map((snapshot) => snapshot.data())).toMatchObject([
    { assigneeId: staff.uid, userId: null, items: [{ productId: 'galala', quantity: 30 }] },
  ]);
  await expect(page.getByRole('heading', { name: docs[0].get('number') })).toBeVisible();

  await clickButton('رجوع');
  await clickButton('طلب هاتفي');
  await expect(page.getByText('أضف الخامات والكميات التي يطلبها العميل.')).toBeVisible();
});
