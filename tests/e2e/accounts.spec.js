import { getEmulatorPort } from '../../dev/emulatorSettings.js';
import { fetchEmailLink, readDeviceStorage } from './support/account.js';
import { readConfirmedNumber, seedCart } from './support/cart.js';
import { expect, generateEmail, signIn, test } from './support/index.js';
import { submitSignInForm } from './support/signIn.js';

const getField = (page, name) => page.getByRole('textbox', { name, exact: true });
const pressButton = (page, name) => page.getByRole('button', { name, exact: true }).click();

test('a guest registers, verifies the email and edits the profile', async ({
  page,
  backend,
  createUser,
  consoleMonitor,
}) => {
  consoleMonitor.allowNetworkFailures();
  const email = generateEmail();
  await page.goto('/profile');
  await pressButton(page, 'إنشاء حساب');
  await getField(page, 'الاسم').fill('عميل تجريبي');
  await getField(page, 'رقم الهاتف').fill('٠١٠٠ ٠٠٠ ٠٠٠١');
  await getField(page, 'البريد الإلكتروني').fill((await createUser()).email);
  await getField(page, 'كلمة المرور').fill('new-password-1');
  await pressButton(page, 'إنشاء حساب');
  await expect(page.getByRole('alert')).toContainText('لهذا البريد حساب بالفعل');
  await getField(page, 'البريد الإلكتروني').fill(email);
  await getField(page, 'كلمة المرور').press('Enter');

  await pressButton(page, 'إرسال رابط التأكيد');
  const verificationNotice = page.getByText('أرسلنا رابط التأكيد');
  await expect(verificationNotice).toBeVisible();
  await fetch(await fetchEmailLink(email, 'VERIFY_EMAIL'));
  await page.evaluate(() => document.dispatchEvent(new Event('visibilitychange')));
  await expect(verificationNotice).toBeHidden();

  await page.getByRole('switch', { name: 'تنبيهات الطلبات' }).click();
  await pressButton(page, 'تعديل البيانات');
  await getField(page, 'الشركة').fill('شركة تجريبية');
  await getField(page, 'المدينة').fill('الجيزة');
  await pressButton(page, 'رجوع');
  await pressButton(page, 'متابعة التعديل');
  await pressButton(page, 'حفظ');
  await expect(page.getByText('شركة تجريبية · الجيزة')).toBeVisible();
  await pressButton(page, 'تعديل البيانات');
  await getField(page, 'الشركة').clear();
  await pressButton(page, 'حفظ');
  await page.getByRole('switch', { name: 'الأرقام العربية' }).press('Space');
  await expect(page.getByText('٠١٠٠٠٠٠٠٠٠١')).toBeVisible();

  const { uid } = await backend.auth.getUserByEmail(email);
  expect(await backend.readDocument(`users/${uid}`)).toEqual({
    name: 'عميل تجريبي',
    phone: '01000000001',
    email,
    city: 'الجيزة',
    notifyEnabled: false,
    pushTokens: [],
    createdAt: expect.anything(),
  });
});

test('a registration interrupted before the profile was written is completed at sign-in', async ({
  page,
  backend,
  createUser,
}) => {
  const user = await createUser();
  await backend.firestore.doc(`users/${user.uid}`).delete();
  await signIn(page, user, '/profile');
  await expect(page.getByRole('heading', { name: 'إكمال التسجيل' })).toBeVisible();
  await getField(page, 'الاسم').fill(user.name);
  await getField(page, 'رقم الهاتف').fill(user.phone);
  await pressButton(page, 'إكمال التسجيل');
  await expect(page).toHaveURL('/profile');
  expect(await backend.readDocument(`users/${user.uid}`)).toMatchObject({
    phone: user.phone,
    email: user.email,
  });
});

test('a password is reset through the emailed link, and sign-in returns to Checkout with the cart', async ({
  page,
  createUser,
  consoleMonitor,
}) => {
  consoleMonitor.allowNetworkFailures();
  const user = await createUser();
  const typedLogin = { email: `${user.email.toUpperCase()} `, password: 'new-password-1' };
  await seedCart(page);
  await page.goto('/checkout');
  await getField(page, 'اسم المشروع').fill('مشروع تجريبي');
  await pressButton(page, 'تسجيل الدخول');
  await getField(page, 'كلمة المرور').fill(typedLogin.password);
  await getField(page, 'البريد الإلكتروني').fill(user.email);
  await pressButton(page, 'تسجيل الدخول');
  await expect(page.getByRole('alert')).toContainText('غير صحيحة');
  await expect(getField(page, 'كلمة المرور')).toHaveValue(typedLogin.password);

  await pressButton(page, 'نسيت كلمة المرور؟');
  await pressButton(page, 'إرسال الرابط');
  await pressButton(page, 'العودة إلى تسجيل الدخول');
  const resetUrl = new URL(await fetchEmailLink(user.email, 'PASSWORD_RESET'));
  resetUrl.searchParams.set('newPassword', typedLogin.password);
  const mailPage = await page.context().newPage();
  expect((await mailPage.goto(resetUrl.href)).status()).toBe(200);
  await mailPage.close();

  await submitSignInForm(page, typedLogin);
  await expect(page).toHaveURL('/checkout');
  await expect(page.getByText(user.name)).toBeVisible();
  await expect(page.getByText('بند واحد')).toBeVisible();
  await expect(getField(page, 'اسم المشروع')).toHaveValue('مشروع تجريبي');
});

test('the user stays signed in after a reload, also with no connection to the servers', async ({
  page,
  createUser,
  consoleMonitor,
}) => {
  const user = await createUser();
  await signIn(page, user, '/profile');
  await page.reload();
  await expect(page.getByRole('switch', { name: 'تنبيهات الطلبات' })).toBeEnabled();

  consoleMonitor.allowNetworkFailures();
  const serverPorts = ['auth', 'firestore'].map(getEmulatorPort);
  await page.route(
    ({ port }) => serverPorts.includes(Number(port)),
    (route) => route.abort(),
  );
  await page.reload();
  await expect(page.getByText('لا يوجد اتصال')).toBeVisible();
  await expect(page.getByText(user.name)).toBeVisible();
});

test('deletion needs the password, then erases the account on the server and the device', async ({
  page,
  backend,
  createUser,
  consoleMonitor,
}) => {
  consoleMonitor.allowNetworkFailures();
  const user = await createUser({ city: 'القاهرة' });
  await seedCart(page);
  await signIn(page, user, '/checkout');
  await pressButton(page, 'إرسال الطلب');
  const number = await readConfirmedNumber(page);
  await pressButton(page, 'العودة إلى الرئيسية');
  await page.getByRole('tab', { name: 'حسابي' }).click();
  await pressButton(page, 'حذف الحساب');

  await getField(page, 'كلمة المرور').fill('wrong-password');
  await pressButton(page, 'حذف حسابي نهائيًا');
  await expect(page.getByRole('alert')).toContainText('كلمة المرور غير صحيحة');
  expect(await backend.auth.getUser(user.uid)).toMatchObject({ email: user.email });

  await getField(page, 'كلمة المرور').fill(user.password);
  await pressButton(page, 'حذف حسابي نهائيًا');
  await expect(page.getByText('تم حذف حسابك')).toBeVisible();
  await expect(page).toHaveURL('/');
  await expect.poll(() => backend.readDocument(`users/${user.uid}`)).toBeUndefined();
  const { docs } = await backend.firestore
    .collection('requests')
    .where('number', '==', number)
    .get();
  expect(docs[0].get('items')).toMatchObject([{ productId: 'galala', quantity: 20 }]);
  const remainingText = JSON.stringify(docs[0].data()) + (await readDeviceStorage(page));
  expect(
    [user.uid, user.name, user.email, user.phone.slice(1)].filter((value) =>
      remainingText.includes(value),
    ),
  ).toEqual([]);
});
