import { UNITS } from '@marmar/domain';

import { buildRequestLine } from '../support/factories.js';
import { readWorkbookRecords, writeWorkbookRecords } from '../support/spreadsheets.js';
import { expect, signIn, test } from './support/index.js';

const PRICE_HEADER = 'سعر المتر (20 مم)';

async function downloadWorkbook(page, buttonName) {
  const downloadPromise = page.waitForEvent('download');
  await page.getByRole('button', { name: buttonName }).click();
  return (await downloadPromise).path();
}

async function pickFile(page, buttonName, file) {
  const fileChooserPromise = page.waitForEvent('filechooser');
  await page.getByRole('button', { name: buttonName }).click();
  await (await fileChooserPromise).setFiles(file);
}

test('staff export the catalog, edit it, and import it after a preview', async ({
  page,
  backend,
  createUser,
  createProduct,
}) => {
  const product = await createProduct({ pricesPerM2: { 20: 650, 30: 900 } });
  const contestedProduct = await createProduct();
  await signIn(page, await createUser({ role: 'staff' }), '/admin/products/import');

  const [records] = await readWorkbookRecords(await downloadWorkbook(page, 'تصدير الكتالوج'));
  const findRecord = ({ id }) => records.find((record) => record['المعرّف'] === id);
  const record = findRecord(product);
  expect(record[PRICE_HEADER]).toBe(650);
  const file = {
    name: 'catalog.xlsx',
    mimeType: 'application/octet-stream',
    buffer: await writeWorkbookRecords([
      { ...record, [PRICE_HEADER]: 700 },
      { ...record, المعرّف: null, الاسم: `${product.nameAr} فاتح` },
      { ...record, المعرّف: null, الاسم: `${product.nameAr} غامق`, النوع: 'خشب' },
      { ...findRecord(contestedProduct), الوصف: 'من الجدول' },
    ]),
  };

  await pickFile(page, 'اختيار ملف', file);
  await expect(page.getByRole('group', { name: 'الصف 4' })).toContainText('النوع «خشب»');
  await page.getByRole('radio', { name: 'معدّلة، 2' }).click();
  await expect(page.getByRole('group', { name: 'الصف 2' })).toContainText('من «650» إلى «700»');
  const readPrices = async () => (await backend.readDocument(`prices/${product.id}`)).pricesPerM2;
  expect(await readPrices()).toEqual({ 20: 650, 30: 900 });

  await backend.updateProduct(contestedProduct.id, { description: 'تعديل أحدث' });
  await page.getByRole('button', { name: 'تأكيد الاستيراد (3 خامات)' }).click();
  await expect(page.getByRole('heading', { name: 'اكتمل الاستيراد' })).toBeVisible();
  await expect(page.getByRole('group', { name: 'الصف 5' })).toContainText('عدّل شخص آخر');
  expect(await readPrices()).toEqual({ 20: 700, 30: 900 });

  await pickFile(page, 'اختيار ملف آخر', file);
  await expect(page.getByRole('radio', { name: 'بلا تغيير، 2' })).toBeVisible();
});

test('staff export the filtered inbox with its lines', async ({
  page,
  createUser,
  createRequest,
}) => {
  const items = UNITS.map((unit) => buildRequestLine({ id: 'galala', nameAr: 'جلالة' }, { unit }));
  const { number, guest } = await createRequest({ items, notes: '=1+1' });
  const otherRequest = await createRequest();
  await signIn(page, await createUser({ role: 'staff' }));
  await expect(page.getByText(otherRequest.number)).toBeVisible();
  await page.getByRole('searchbox').fill(guest.phone);
  await expect(page.getByText(otherRequest.number)).toBeHidden();
  await expect(page.getByText(number)).toBeVisible();

  const [requests, lines] = await readWorkbookRecords(
    await downloadWorkbook(page, 'تصدير الطلبات'),
  );
  expect(requests).toMatchObject([
    { 'رقم الطلب': number, 'رقم الهاتف': guest.phone, ملاحظات: '=1+1' },
  ]);
  expect(lines.map((line) => line['الوحدة'])).toEqual(['m²', 'لوح', 'متر طولي', 'قطعة']);
});
