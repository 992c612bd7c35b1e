import { expect } from '@playwright/test';

export async function submitSignInForm(page, { email, password }) {
  await page.getByRole('textbox', { name: 'البريد الإلكتروني' }).fill(email);
  await page.getByRole('textbox', { name: 'كلمة المرور' }).fill(password);
  await page.getByRole('button', { name: 'تسجيل الدخول', exact: true }).click();
  await expect(page).not.toHaveURL(/\/account\/sign-in/);
}

/** Signs in through the form and waits for the redirect: to `returnTo`, else /admin or /. */
export async function signIn(page, user, returnTo) {
  await page.goto(returnTo ? `/account/sign-in?returnTo=${returnTo}` : '/account/sign-in');
  await submitSignInForm(page, user);
}
