import { buildPngFile, pickFiles } from './support/admin.js';
import { DESKTOP_VIEWPORT } from './support/dashboard.js';
import { expect, generatePhone, signIn, test } from './support/index.js';
import { getButton, getTextbox } from './support/locators.js';

test('an admin creates, moves and archives a category, which its active products prevent', async ({
  page,
  backend,
  createUser,
  createProduct,
  consoleMonitor,
}) => {
  consoleMonitor.allowNetworkFailures();
  const nameAr = `قسم تجريبي ${generatePhone()}`;
  const readCategory = async () =>
    (await backend.firestore.collection('categories').where('nameAr', '==', nameAr).get()).docs[0];
  const readRowIndex = async () =>
    (await page.getByRole('button', { name: /^تعديل / }).allTextContents()).findIndex((text) =>
      text.includes(nameAr),
    );
  await page.setViewportSize(DESKTOP_VIEWPORT);
  await signIn(page, await createUser({ role: 'admin' }));
  await getButton(page, 'الأقسام').click();

  await getButton(page, 'قسم جديد').click();
  await getTextbox(page, 'اسم القسم').fill(nameAr);
  await pickFiles(page, 'اختيار صورة', await buildPngFile('category.png'));
  await expect(getButton(page, 'إزالة صورة القسم')).toBeVisible();
  await getButton(page, 'حفظ').click();
  await expect(getButton(page, `تعديل ${nameAr}`).locator('img')).toBeVisible();

  const rowIndex = await readRowIndex();
  await getButton(page, `تقديم ${nameAr}`).click();
  await expect.poll(readRowIndex).toBe(rowIndex - 1);

  const product = await createProduct({ categoryId: (await readCategory()).id });
  await getButton(page, `تعديل ${nameAr}`).click();
  await page.getByRole('checkbox', { name: 'معروض في الكتالوج' }).click();
  await getButton(page, 'حفظ').click();
  await expect(page.getByText('فيه خامات معروضة، وعددها 1.')).toBeVisible();
  await backend.updateProduct(product.id, { active: false });
  await getButton(page, 'حفظ').click();
  await expect(getButton(page, `استعادة ${nameAr}`)).toBeVisible();
});
