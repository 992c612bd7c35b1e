import { getEmulatorPort } from '../../dev/emulatorSettings.js';
import { delayProfileWrite, fetchEmailLink, readDeviceStorage } from './support/account.js';
import { readConfirmedNumber, seedCart } from './support/cart.js';
import { expect, generateEmail, signIn, test } from './support/index.js';
import { clickButton, getTextbox } from './support/locators.js';
import { submitSignInForm } from './support/signIn.js';

test('a guest registers, verifies the email and edits the profile', async ({
  page,
  backend,
  createUser,
  consoleMonitor,
}) => {
  consoleMonitor.allowNetworkFailures();
  const email = generateEmail();
  await page.goto('/profile');
  await clickButton(page, 'إنشاء حساب');
  await getTextbox(page, 'الاسم').fill('عميل تجريبي');
  await getTextbox(page, 'رقم الهاتف').fill('٠١٠٠ ٠٠٠ ٠٠٠١');
  await getTextbox(page, 'البريد الإلكتروني').fill((await createUser()).email);
  await getTextbox(page, 'كلمة المرور').fill('new-password-1');
  await clickButton(page, 'إنشاء حساب');
  await expect(page.getByRole('alert')).toContainText('لهذا البريد حساب بالفعل');
  await getTextbox(page, 'البريد الإلكتروني').fill(email);
  await delayProfileWrite(page);
  await getTextbox(page, 'كلمة المرور').press('Enter');

  await expect.poll(() => fetchEmailLink(email, 'VERIFY_EMAIL')).toBeDefined();
  await clickButton(page, 'إرسال رابط التأكيد');
  const verificationNotice = page.getByText('أرسلنا رابط التأكيد');
  await expect(verificationNotice).toBeVisible();
  await fetch(await fetchEmailLink(email, 'VERIFY_EMAIL'));
  await page.evaluate(() => document.dispatchEvent(new Event('visibilitychange')));
  await expect(verificationNotice).toBeHidden();

  await page.getByRole('switch', { name: 'إشعارات الطلبات' }).click();
  await clickButton(page, 'تعديل البيانات');
  await getTextbox(page, 'الشركة').fill('شركة تجريبية');
  await getTextbox(page, 'المدينة').fill('الجيزة');
  await clickButton(page, 'رجوع');
  await clickButton(page, 'متابعة التعديل');
  await clickButton(page, 'حفظ');
  await expect(page.getByText('شركة تجريبية · الجيزة')).toBeVisible();
  await clickButton(page, 'تعديل البيانات');
  await getTextbox(page, 'الشركة').clear();
  await clickButton(page, 'حفظ');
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
  await getTextbox(page, 'الاسم').fill(user.name);
  await getTextbox(page, 'رقم الهاتف').fill(user.phone);
  await clickButton(page, 'إكمال التسجيل');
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
  await getTextbox(page, 'اسم المشروع').fill('مشروع تجريبي');
  await clickButton(page, 'تسجيل الدخول');
  await getTextbox(page, 'كلمة المرور').fill(typedLogin.password);
  await getTextbox(page, 'البريد الإلكتروني').fill(user.email);
  await clickButton(page, 'تسجيل الدخول');
  await expect(page.getByRole('alert')).toContainText('غير صحيحة');
  await expect(getTextbox(page, 'كلمة المرور')).toHaveValue(typedLogin.password);

  await clickButton(page, 'نسيت كلمة المرور؟');
  await clickButton(page, 'إرسال الرابط');
  await clickButton(page, 'العودة إلى تسجيل الدخول');
  const resetUrl = new URL(await fetchEmailLink(user.email, 'PASSWORD_RESET'));
  resetUrl.searchParams.set('newPassword', typedLogin.password);
  const mailPage = await page.context().newPage();
  expect((await mailPage.goto(resetUrl.href)).status()).toBe(200);
  await mailPage.close();

  await submitSignInForm(page, typedLogin);
  await expect(page).toHaveURL('/checkout');
  await expect(page.getByText(user.name)).toBeVisible();
  await expect(page.getByText('بند واحد')).toBeVisible();
  await expect(getTextbox(page, 'اسم المشروع')).toHaveValue('مشروع تجريبي');
});

test('the user stays signed in after a reload, also with no connection to the servers', async ({
  page,
  createUser,
  consoleMonitor,
}) => {
  const user = await createUser();
  await signIn(page, user, '/profile');
  await page.reload();
  await expect(page.getByRole('switch', { name: 'إشعارات الطلبات' })).toBeEnabled();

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

test('a failed profile save is not sent later, and one whose reply is lost reads as saved', async ({
  page,
  backend,
  createUser,
  createRequest,
  consoleMonitor,
}) => {
  consoleMonitor.allowNetworkFailures();
  const user = await createUser();
  const request = await createRequest({ user });
  await signIn(page, user, '/profile');
  await clickButton(page, 'تعديل البيانات');
  await getTextbox(page, 'الاسم').fill('اسم لم يُحفظ');
  await page.route(/documents:(batchGet|commit)|Firestore\/Write/, (route) => route.abort());
  await clickButton(page, 'حفظ');
  await expect(page.getByText('لم تُحفظ بياناتك')).toBeVisible();
  await clickButton(page, 'رجوع');
  await clickButton(page, 'تجاهل');
  await page.unrouteAll();

  await page.route(/documents:commit/, async (route) => {
    await route.fetch();
    await route.abort();
  });
  await clickButton(page, 'تعديل البيانات');
  await getTextbox(page, 'رقم الهاتف').fill('01233334444');
  await clickButton(page, 'حفظ');
  await expect(page.getByText('تم حفظ بياناتك')).toBeVisible();
  await expect(page).toHaveURL('/profile');
  await expect
    .poll(() => backend.readDocument(`requests/${request.id}`))
    .toMatchObject({ customerSnapshot: { name: user.name, phone: '01233334444' } });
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
  await clickButton(page, 'إرسال الطلب');
  const number = await readConfirmedNumber(page);
  await clickButton(page, 'العودة إلى الرئيسية');
  await page.getByRole('tab', { name: 'حسابي' }).click();
  await clickButton(page, 'حذف الحساب');

  await getTextbox(page, 'كلمة المرور').fill('wrong-password');
  await clickButton(page, 'حذف حسابي نهائيًا');
  await expect(page.getByRole('alert')).toContainText('كلمة المرور غير صحيحة');
  expect(await backend.auth.getUser(user.uid)).toMatchObject({ email: user.email });

  await getTextbox(page, 'كلمة المرور').fill(user.password);
  await clickButton(page, 'حذف حسابي نهائيًا');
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
