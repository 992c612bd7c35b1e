import { delayProfileWrite } from './support/account.js';
import { fillGuestDetails, readConfirmedNumber, seedCart } from './support/cart.js';
import { expect, generateEmail, test } from './support/index.js';
import { clickButton, getButton, getTextbox } from './support/locators.js';

test('a guest who registers moves the request to the account with one confirmation', async ({
  page,
}) => {
  await seedCart(page);
  await page.goto('/checkout');
  await fillGuestDetails(page);
  await page.getByRole('button', { name: 'التوريد والتركيب' }).click();
  await getTextbox(page, 'عنوان الموقع').fill('الحي الخامس، فيلا 12');
  await clickButton(page, 'إرسال الطلب');
  const number = await readConfirmedNumber(page);

  await clickButton(page, 'إنشاء حساب');
  await getTextbox(page, 'البريد الإلكتروني').fill(generateEmail());
  await getTextbox(page, 'كلمة المرور').fill('new-password-1');
  await delayProfileWrite(page);
  await clickButton(page, 'إنشاء حساب');
  await clickButton(page, 'نقل إلى حسابي');
  await expect(getButton(page, 'نقل إلى حسابي')).toBeHidden();
  await page.getByRole('link', { name: number }).click();
  await expect(page.getByText('الحي الخامس، فيلا 12')).toBeVisible();
});
