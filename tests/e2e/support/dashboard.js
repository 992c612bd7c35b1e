/** Locators and steps of the staff dashboard. */
import { expect } from '@playwright/test';

import { getButton, getTextbox } from './locators.js';

export const DESKTOP_VIEWPORT = { width: 1440, height: 900 };

export const getInboxRow = (page, { number }) => page.getByRole('link', { name: number });
export const getNoteField = (page) => page.getByRole('textbox', { name: 'ملاحظة داخلية' });
export const getAlert = (page, text) => page.getByRole('alert').filter({ hasText: text });

/** Searches first, because parallel tests can push a request off the inbox's first page. */
export async function openRequest(page, request) {
  await page.getByRole('searchbox').fill(request.number);
  await getInboxRow(page, request).click();
  await expect(page.getByRole('heading', { name: request.number })).toBeVisible();
  await expect(getNoteField(page)).toBeAttached();
}

export async function fillPlainTotal(page, totalText) {
  await page.getByRole('radio', { name: 'إجمالي فقط' }).click();
  await getTextbox(page, 'إجمالي العرض').fill(totalText);
}

/** Presses Send, checks that the confirmation shows `expectedTotalText`, and confirms. */
export async function sendOffer(page, expectedTotalText) {
  await getButton(page, 'إرسال العرض').click();
  await expect(page.getByRole('dialog')).toContainText(`بقيمة ${expectedTotalText} ج.م`);
  await getButton(page, 'تأكيد الإرسال').click();
}

export async function selectStatus(page, label) {
  await getButton(page, 'تغيير الحالة').click();
  await getButton(page.getByRole('dialog'), label).click();
}
