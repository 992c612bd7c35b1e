import { expect } from '@playwright/test';

/** Signs in through the form and waits for the redirect: staff to /admin, customers to /. */
export async function signIn(page, { email, password }) {
  await page.goto('/account/sign-in');
  await page.getByRole('textbox', { name: 'البريد الإلكتروني' }).fill(email);
  await page.getByRole('textbox', { name: 'كلمة المرور' }).fill(password);
  await page.getByRole('button', { name: 'تسجيل الدخول', exact: true }).click();
  await expect(page).not.toHaveURL(/\/account\/sign-in/);
}
