import { readFile } from 'node:fs/promises';

import sharp from 'sharp';

import { createRotatedPhoto, readHalfColors } from '../support/images.js';
import { attachFiles, PLAN_FILE } from './support/attachments.js';
import { fillGuestDetails, readConfirmedNumber } from './support/cart.js';
import { expect, signIn, test } from './support/index.js';
import { clickButton, getTextbox } from './support/locators.js';

async function downloadFile(page, fileName) {
  const [download] = await Promise.all([
    page.waitForEvent('download'),
    clickButton(page, `فتح ${fileName}`),
  ]);
  return readFile(await download.path());
}

test('a guest sends a plan alone, and staff open it and add a photo', async ({
  page,
  backend,
  createUser,
}) => {
  await page.goto('/cart');
  await clickButton(page, 'أرسل المخططات');
  await attachFiles(page);
  await clickButton(page, 'إتمام الطلب');
  await fillGuestDetails(page);
  await clickButton(page, 'إرسال الطلب');
  const number = await readConfirmedNumber(page);

  const [request] = (
    await backend.firestore.collection('requests').where('number', '==', number).get()
  ).docs;
  await expect
    .poll(() => backend.readDocument(`attachments/${request.get('attachmentIds')[0]}/chunks/0`))
    .toEqual({ bytes: PLAN_FILE.buffer });

  await signIn(page, await createUser({ role: 'staff' }), `/admin/requests/${request.id}`);
  expect(await downloadFile(page, PLAN_FILE.name)).toEqual(PLAN_FILE.buffer);

  const photo = { name: 'site.jpg', mimeType: 'image/jpeg', buffer: await createRotatedPhoto() };
  await page.getByRole('button', { name: 'أرفق ملفًا وصلك من العميل' }).click();
  await attachFiles(page, [photo], 'أرفق صورة');
  const photoBytes = await downloadFile(page, photo.name);
  const { width, height, exif } = await sharp(photoBytes).metadata();
  expect({ width, height, exif }).toEqual({ width: 3000, height: 4000 });
  expect(await readHalfColors(photoBytes)).toEqual(['red', 'blue']);
});

test('account deletion removes an unsent file that was uploaded before sign-in', async ({
  page,
  backend,
  createUser,
}) => {
  const user = await createUser();
  await page.goto('/cart');
  await clickButton(page, 'أرسل المخططات');
  const [response] = await Promise.all([
    page.waitForResponse('**/uploadAttachment'),
    attachFiles(page),
  ]);
  const chunkPath = `attachments/${(await response.json()).result.attachmentId}/chunks/0`;
  await expect(page.getByText('تم الرفع')).toBeVisible();
  expect(await backend.readDocument(chunkPath)).toBeDefined();

  await signIn(page, user);
  await page.getByRole('tab', { name: 'حسابي' }).click();
  await clickButton(page, 'حذف الحساب');
  await getTextbox(page, 'كلمة المرور').fill(user.password);
  await clickButton(page, 'حذف حسابي نهائيًا');
  await expect.poll(() => backend.readDocument(chunkPath)).toBeUndefined();
});
