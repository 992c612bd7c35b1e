import { expect, signIn, test } from './support/index.js';

test('staff raise the filtered prices once despite a double tap and a lost reply, then again', async ({
  page,
  backend,
  consoleMonitor,
  createUser,
  createProduct,
}) => {
  consoleMonitor.allowNetworkFailures();
  const category = await backend.createCategory();
  const fields = { categoryId: category.id, pricesPerM2: { 20: 650 } };
  const marble = await createProduct(fields);
  const granite = await createProduct({ ...fields, type: 'granite' });
  const getButton = (name) => page.getByRole('button', { name });
  const getListPrice = (price) =>
    getButton(`تعديل ${marble.nameAr}`).getByText(price, { exact: true });
  async function previewRaise(expectedPrice) {
    await getButton('تعديل الأسعار').click();
    await page.getByLabel('النسبة').fill('١٠');
    await expect(page.getByRole('group', { name: marble.nameAr })).toContainText(expectedPrice);
    await getButton('مراجعة التعديل').click();
  }

  await signIn(page, await createUser({ role: 'staff' }), '/admin/products');
  await getButton('الفلاتر').click();
  await page.getByRole('radio', { name: 'رخام', exact: true }).click();
  await page.getByRole('radio', { name: category.nameAr }).click();
  await getButton('عرض النتائج: 1').click();
  await expect(getListPrice('650')).toBeVisible();

  await page.route('**/adjustPrices', (route) => route.fetch().then(() => route.abort()), {
    times: 1,
  });
  await previewRaise('715 ج.م');
  await getButton('تطبيق الأسعار الجديدة').dblclick();
  await getButton('العودة إلى الخامات').click();
  await expect(getListPrice('715')).toBeVisible();

  await previewRaise('785 ج.م');
  await expect(page.getByText('النسبة الجديدة تُحسب فوقه')).toBeVisible();
  await getButton('تطبيق الأسعار الجديدة').click();
  await getButton('العودة إلى الخامات').click();
  await expect(getListPrice('785')).toBeVisible();
  expect(await backend.readDocument(`prices/${granite.id}`)).toEqual({ pricesPerM2: { 20: 650 } });
});
