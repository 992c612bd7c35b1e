import { fetchEmailLink } from './support/account.js';
import { DESKTOP_VIEWPORT } from './support/dashboard.js';
import { expect, generateEmail, generatePhone, signIn, test } from './support/index.js';
import { getButton, getTextbox } from './support/locators.js';

/** Follows the link of the reset email, which the Auth emulator records instead of sending. */
async function completePasswordReset({ email, password }) {
  const oobLink = await fetchEmailLink(email, 'PASSWORD_RESET');
  expect((await fetch(`${oobLink}&newPassword=${password}`)).status).toBe(200);
}

test('an invited member sets a password, and a promotion and a removal take effect at once', async ({
  page,
  openContext,
  createUser,
  consoleMonitor,
}) => {
  // A removed member's open queries are refused.
  consoleMonitor.allowNetworkFailures();
  const member = {
    name: `موظف تجريبي ${generatePhone()}`,
    email: generateEmail(),
    password: 'chosen-password',
  };
  await page.setViewportSize(DESKTOP_VIEWPORT);
  await signIn(page, await createUser({ role: 'admin' }));
  await getButton(page, 'فريق العمل').click();
  await getButton(page, 'إضافة عضو').click();
  await getTextbox(page, 'الاسم').fill(member.name);
  await getTextbox(page, 'البريد الإلكتروني').fill(member.email);
  await getButton(page, 'إضافة إلى الفريق').click();
  await expect(page.getByText('تمت إضافة العضو وإرسال رابط')).toBeVisible();

  await completePasswordReset(member);
  await expect(getButton(page, `${member.name}، موظف، دعوة معلّقة`)).toBeVisible();
  const memberPage = await openContext({ viewport: DESKTOP_VIEWPORT });
  await signIn(memberPage, member);
  await expect(getButton(memberPage, 'الخامات')).toBeVisible();
  await expect(getButton(memberPage, 'فريق العمل')).toBeHidden();

  await getButton(page, `${member.name}، موظف`).click();
  await page.getByRole('radio', { name: 'مدير' }).click();
  await getButton(page, 'حفظ').click();
  await expect(getButton(memberPage, 'فريق العمل')).toBeVisible();

  await getButton(page, `${member.name}، مدير`).click();
  await getButton(page, 'إزالة من الفريق').click();
  await getButton(page, 'إزالة').click();
  await expect(memberPage.getByRole('heading', { name: 'غير مصرّح لك بالدخول' })).toBeVisible();
  await expect(page.getByText(member.name)).toHaveCount(0);
});
