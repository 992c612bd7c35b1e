import sharp from 'sharp';

import { expectAccessible } from './support/accessibility.js';
import { buildPngFile, pickFiles } from './support/admin.js';
import { expect, signIn, test } from './support/index.js';
import { clickButton, getButton, getCheckbox } from './support/locators.js';

test('an uploaded and marked photo reaches a guest with its room previews, which can be shared', async ({
  page,
  openContext,
  createUser,
  createProduct,
}) => {
  const { id, nameAr } = await createProduct({ imageKeys: [], suitableUses: ['floor', 'kitchen'] });
  await signIn(page, await createUser({ role: 'staff' }), `/admin/products/${id}`);
  await pickFiles(page, 'إضافة صور', [await buildPngFile('slab.png')]);
  await getCheckbox(page, 'صورة السطح: الصورة 1').click();
  await expect(page.getByRole('button', { name: /صورة توضيحية/ })).toHaveCount(4);
  await clickButton(page, 'حفظ');
  await expect(page).not.toHaveURL(new RegExp(id));

  const guestPage = await openContext();
  await guestPage.goto(`/product/${id}`);
  await expect(guestPage.getByRole('img', { name: 'الصورة 1 من 1' })).toHaveJSProperty(
    'naturalWidth',
    64,
  );
  const kitchenTile = getButton(guestPage, 'مطبخ، صورة توضيحية');
  await expect(kitchenTile.locator('img')).toHaveJSProperty('naturalWidth', 560);
  await expect(guestPage.getByRole('button', { name: /صورة توضيحية/ })).toHaveCount(2);
  await expectAccessible(kitchenTile);

  await kitchenTile.click();
  await guestPage.setViewportSize({ width: 844, height: 390 });
  const downloadPromise = guestPage.waitForEvent('download');
  await clickButton(guestPage, 'مشاركة الصورة');
  const download = await downloadPromise;
  expect(download.suggestedFilename()).toBe(`${nameAr} - مطبخ، صورة توضيحية.jpg`);
  expect(await sharp(await download.path()).metadata()).toMatchObject({
    format: 'jpeg',
    width: 1200,
  });
});
