import { buildWorkbook } from '../support/spreadsheets.js';
import { pickFiles } from './support/admin.js';
import { expect, generatePhone, signIn, test } from './support/index.js';
import { getButton } from './support/locators.js';

test("an admin completes a supplier's price list in the preview, and confirms its removal", async ({
  page,
  backend,
  createUser,
  createProduct,
}) => {
  const product = await createProduct({ pricesPerM2: { 20: 650, 30: 900 } });
  const [categoryName, stoneName] = ['أونيكس', 'عسلي'].map((name) => `${name} ${generatePhone()}`);
  const rows = [
    ['البيان', '2 سم', '3 سم', 'تخين'],
    [product.nameAr, 798, '-', 1368],
    ['سيلفيا', 1, 1, 1],
    [categoryName],
    [stoneName, 5700],
    ['الأسعار شاملة الضريبة'],
  ];
  const buffer = buildWorkbook([{ rows, hiddenRowIndexes: [2] }]);
  const selectOption = (name, label) =>
    page.getByRole('combobox', { name, exact: true }).selectOption({ label });
  await signIn(page, await createUser({ role: 'admin' }), '/admin/products/import');
  await pickFiles(page, 'اختيار ملف', [
    { name: 'list.xlsx', mimeType: 'application/octet-stream', buffer },
  ]);
  await expect(page.getByText(/لم نقرأ المخفي.*صف واحد/)).toBeVisible();

  await getButton(page, 'الأعمدة').click();
  await selectOption('تخين', 'سعر المتر (40 مم)');
  await getButton(page, 'تم').click();
  await getButton(page, 'تحويل الأسعار').click();
  await page.getByLabel('نسبة الضريبة في الملف').fill('١٤');
  await getButton(page, 'تطبيق').click();
  await getButton(page, `إضافة القسم ${categoryName}`).click();
  await expect(page.getByText('لا يوجد قسم بهذا الاسم')).toBeHidden();
  await getButton(page, 'إكمال البيانات الناقصة (1)').click();
  for (const entry of Object.entries({
    النوع: 'رخام',
    اللون: 'أصفر',
    التشطيب: 'لامع',
    المنشأ: 'إيران',
  }))
    await selectOption(...entry);
  await getButton(page, 'تطبيق').click();

  await page.getByRole('radio', { name: 'جديدة، 1' }).click();
  const removals = page.getByRole('group', { name: 'قيم يحذفها الملف' });
  await expect(removals).toContainText('من «900» إلى «فارغ»');
  await removals.getByRole('checkbox').click();
  await getButton(page, 'تأكيد الاستيراد (خامتان)').click();
  await expect(page.getByText('خامات جديدة: 1 · خامات معدّلة: 1')).toBeVisible();
  expect((await backend.readDocument(`prices/${product.id}`)).pricesPerM2).toEqual({
    20: 700,
    40: 1200,
  });
});
