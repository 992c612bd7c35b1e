/** Puts lines in the device's cart, and walks the guest Checkout. */
import { expect } from '@playwright/test';

import { generatePhone } from '../../support/factories.js';
import { buildQuoteCartEntry } from '../../support/quoteCartEntry.js';

export function buildCartLine(product = { id: 'galala', nameAr: 'جلالة' }, fields = {}) {
  return {
    productId: product.id,
    productName: product.nameAr,
    snapshotImageKey: '',
    unit: 'm2',
    quantity: 20,
    thicknessMm: 20,
    ...fields,
  };
}

/** Call before the page's next `goto`. It applies once, so a reload keeps the app's changes. */
export async function seedCart(page, lines = [buildCartLine()]) {
  await page.addInitScript(([key, text]) => {
    if (location.protocol === 'http:' && !localStorage.getItem(key)) {
      localStorage.setItem(key, text);
    }
  }, buildQuoteCartEntry(lines));
}

/** Fills the guest form and returns the phone number that it typed. */
export async function fillGuestDetails(page, phone = generatePhone()) {
  await page.getByRole('textbox', { name: 'الاسم', exact: true }).fill('عميل تجريبي');
  await page.getByRole('textbox', { name: 'رقم الهاتف' }).fill(phone);
  await page.getByRole('textbox', { name: 'المدينة' }).fill('القاهرة');
  return phone;
}

export async function readConfirmedNumber(page) {
  await expect(page.getByRole('heading', { name: 'استلمنا طلبك' })).toBeVisible({
    timeout: 30_000,
  });
  return page
    .getByText(/^Q-\d{6}$/)
    .filter({ visible: true })
    .textContent();
}
