import { randomUUID } from 'node:crypto';

import { getPhoneKey } from '@marmar/domain';

import { readDeviceFixture } from '../support/storedFixtures.js';
import { expect, generatePhone, test } from './support/index.js';

test('a device of version 1.1.0 opens whole, and its pending submission is numbered once', async ({
  page,
  backend,
}) => {
  const entries = readDeviceFixture('guestPending');
  const cartEntry = JSON.parse(entries['marmar.quoteCart']);
  const [submission] = cartEntry.value.submissions;
  const phone = generatePhone();
  submission.id = randomUUID();
  submission.payload.guest.phone = phone;
  await page.addInitScript(
    (storedEntries) => localStorage.length > 0 || Object.assign(localStorage, storedEntries),
    { ...entries, 'marmar.quoteCart': JSON.stringify(cartEntry) },
  );

  await page.goto('/cart');
  await expect(page.getByText(/استلمنا طلبك السابق رقم/)).toBeVisible({ timeout: 30_000 });
  await page.reload();
  await expect(page.getByRole('listitem')).toHaveAccessibleName('جلاكسي');
  await page.goto('/favorites');
  await expect(page.getByRole('button', { name: /^(فولاكس|كلاكتا)$/ })).toHaveCount(2);

  const { docs } = await backend.firestore
    .collection('requests')
    .where('phoneKey', '==', getPhoneKey(phone))
    .get();
  expect(docs.map((snapshot) => snapshot.data())).toMatchObject([submission.payload]);
});
