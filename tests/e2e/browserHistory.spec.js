import { fillGuestDetails, readConfirmedNumber, seedCart } from './support/cart.js';
import { expect, test } from './support/index.js';
import { getButton } from './support/locators.js';

const isUnloadGuarded = (page) =>
  page.evaluate(() => !dispatchEvent(new Event('beforeunload', { cancelable: true })));

test('a sheet survives a double click, and Back closes it before the screen', async ({ page }) => {
  await page.goto('/catalog?query=galala');
  await getButton(page, 'جلالة').click();
  await getButton(page, 'أضف إلى طلب السعر').dblclick();
  const quantityField = page.getByRole('textbox', { name: 'الكمية' });
  await quantityField.fill('12');
  await expect.poll(() => isUnloadGuarded(page)).toBe(true);

  await page.goBack();
  await getButton(page, 'متابعة التعديل').click();
  await expect(quantityField).toHaveValue('12');
  await page.goBack();
  await getButton(page, 'تجاهل').click();
  await expect(quantityField).toBeHidden();
  await expect(page).toHaveURL('/product/galala');
  await page.goBack();
  await expect(page.getByRole('searchbox')).toHaveValue('galala');
});

test('Enter walks the Checkout fields, and Back from the confirmation skips the form', async ({
  page,
}) => {
  await seedCart(page);
  await page.goto('/cart');
  await getButton(page, 'إتمام الطلب').click();
  const phone = await fillGuestDetails(page);
  await expect.poll(() => page.evaluate(() => localStorage['marmar.quoteCart'])).toContain(phone);
  await page.getByRole('textbox', { name: 'الاسم', exact: true }).focus();
  for (const name of [
    'رقم الهاتف',
    'المدينة',
    'الشركة',
    'البريد الإلكتروني',
    'اسم المشروع',
    'ملاحظات',
  ]) {
    await page.keyboard.press('Enter');
    await expect(page.getByRole('textbox', { name })).toBeFocused();
  }

  await getButton(page, 'إرسال الطلب').click();
  const number = await readConfirmedNumber(page);
  expect(await isUnloadGuarded(page)).toBe(false);
  await page.goBack();
  await expect(page).toHaveURL('/cart');
  await expect(page.getByText(/استلمنا طلبك رقم/)).toContainText(number);
});
