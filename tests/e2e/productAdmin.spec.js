import sharp from 'sharp';

import { createRotatedPhoto, readHalfColors } from '../support/images.js';
import { buildPngFile, failNextUpload, pickFiles } from './support/admin.js';
import { buildCartLine, seedCart } from './support/cart.js';
import { DESKTOP_VIEWPORT, getAlert } from './support/dashboard.js';
import { expect, generatePhone, signIn, test } from './support/index.js';
import { getButton, getTextbox } from './support/locators.js';

async function openProductList(page, createUser, query = '') {
  await signIn(page, await createUser({ role: 'staff' }));
  await page.getByLabel('الخامات', { exact: true }).click();
  await page.getByRole('searchbox', { name: 'ابحث في الخامات' }).fill(query);
}

test('archiving a product that is in a cart marks the line and blocks sending until it is removed', async ({
  page,
  openContext,
  createUser,
  createProduct,
}) => {
  const product = await createProduct();
  const customerPage = await openContext();
  await seedCart(customerPage, [buildCartLine(product), buildCartLine()]);
  await customerPage.goto('/cart');
  await openProductList(page, createUser, product.nameAr);
  await expect(getButton(customerPage, 'إتمام الطلب')).toBeEnabled();

  await getButton(page, `أرشفة ${product.nameAr}`).click();
  await getButton(page, 'أرشفة').click();
  await expect(customerPage.getByText('لم تعد متاحة')).toBeVisible();
  await expect(getButton(customerPage, 'إتمام الطلب')).toBeDisabled();
  await getButton(customerPage, `حذف ${product.nameAr}`).click();
  await getButton(customerPage, 'إتمام الطلب').click();
  await expect(getButton(customerPage, 'إرسال الطلب')).toBeEnabled();

  await page.getByRole('radio', { name: 'المؤرشفة' }).click();
  await getButton(page, `استعادة ${product.nameAr}`).click();
  await page.getByRole('radio', { name: 'المعروضة' }).click();
  await expect(getButton(page, `أرشفة ${product.nameAr}`)).toBeVisible();
});

test('staff create one product despite a failed upload and a lost reply', async ({
  page,
  backend,
  createUser,
  consoleMonitor,
}) => {
  consoleMonitor.allowNetworkFailures();
  const nameAr = `خامة تجريبية ${generatePhone()}`;
  await openProductList(page, createUser, nameAr);
  await getButton(page, 'خامة جديدة').click();
  await getButton(page, 'حفظ').click();
  await expect(getTextbox(page, 'اسم الخامة')).toBeFocused();

  await getButton(page, 'إضافة سُمك').click();
  const texts = {
    'اسم الخامة': nameAr,
    'أسماء أخرى': 'Sample، عينة',
    'طول اللوح': '٢٧٠',
    'السُمك 2': '30',
    'سعر المتر 2': '1,250',
  };
  for (const [name, text] of Object.entries(texts)) await getTextbox(page, name).fill(text);
  const choices = {
    القسم: 'رخام مصري',
    النوع: 'رخام',
    التشطيب: 'مطفي',
    اللون: 'بيج',
    المنشأ: 'مصر',
  };
  for (const [name, label] of Object.entries(choices))
    await page.getByRole('combobox', { name }).selectOption({ label });

  await failNextUpload(page);
  await pickFiles(page, 'إضافة صور', [
    { name: 'rotated.jpg', mimeType: 'image/jpeg', buffer: await createRotatedPhoto() },
    await buildPngFile('small.png'),
    { name: 'text.jpg', mimeType: 'image/jpeg', buffer: Buffer.from('name,price') },
  ]);
  await expect(page.getByText('الملف ليس صورة')).toBeVisible();
  await expect(getButton(page, 'حفظ')).toBeDisabled();
  await getButton(page, 'إزالة text.jpg').click();
  await getButton(page, 'إعادة المحاولة').click();
  await getButton(page, 'تقديم الصورة 2').click();
  await getButton(page, 'إزالة الصورة 1').click();
  const imageUrl = await page.getByRole('img', { name: 'الصورة 1' }).getAttribute('src');
  const uploadedBytes = await (
    await page.request.get(imageUrl.replace('thumbnail', 'zoom'))
  ).body();
  const { width, height, exif } = await sharp(uploadedBytes).metadata();
  expect({ width, height, exif }).toEqual({ width: 1200, height: 1600 });
  expect(await readHalfColors(uploadedBytes)).toEqual(['red', 'blue']);

  await page.route('**/saveProduct', (route) => route.fetch().then(() => route.abort()), {
    times: 1,
  });
  await getButton(page, 'حفظ').click();
  // The catalog listener confirms the save without the reply.
  await expect(getButton(page, `تعديل ${nameAr}`)).toBeVisible();
  await expect(page.getByText('تعذّر الاتصال بالخادم')).toBeHidden();
  const { docs } = await backend.firestore
    .collection('products')
    .where('nameAr', '==', nameAr)
    .get();
  expect(docs.map((snapshot) => snapshot.data())).toMatchObject([
    {
      aliases: ['Sample', 'عينة'],
      finish: 'honed',
      slabLengthCm: 270,
      thicknessesMm: [20, 30],
      imageKeys: [expect.any(String)],
    },
  ]);
  expect(await backend.readDocument(`prices/${docs[0].id}`)).toEqual({ pricesPerM2: { 30: 1250 } });
});

test('an edit survives every attempt to leave, and a stale one is merged instead of overwriting', async ({
  page,
  backend,
  createUser,
  createProduct,
  consoleMonitor,
}) => {
  consoleMonitor.allowNetworkFailures();
  const product = await createProduct({
    imageKeys: [],
    thicknessesMm: [20, 30],
    pricesPerM2: { 20: 650, 30: 900 },
  });
  await page.setViewportSize(DESKTOP_VIEWPORT);
  await openProductList(page, createUser, product.nameAr);
  const productRow = getButton(page, `تعديل ${product.nameAr}`);
  const goBackInBrowser = () => page.evaluate(() => history.back());
  await productRow.click();
  await getTextbox(page, 'الوصف').fill('وصف جديد');

  for (const attemptExit of [
    goBackInBrowser,
    ...['رجوع', 'التقارير', 'واجهة العملاء'].map((name) => () => getButton(page, name).click()),
  ]) {
    await attemptExit();
    await getButton(page, 'متابعة التعديل').click();
    await expect(page).toHaveURL(`/admin/products/${product.id}`);
  }
  const dialogPromise = page.waitForEvent('dialog');
  await page.evaluate(() => setTimeout(() => location.reload()));
  await (await dialogPromise).dismiss();

  await getTextbox(page, 'سعر المتر 1').fill('700');
  await pickFiles(page, 'إضافة صور', [await buildPngFile('own.png')]);
  await expect(getButton(page, 'إزالة الصورة 1')).toBeVisible();
  await backend.updateProduct(product.id, {
    description: 'وصف أحدث',
    imageKeys: ['galala-slab'],
    pricesPerM2: { 20: 650, 30: 950 },
  });
  await getButton(page, 'حفظ').click();
  await expect(page.getByText('عدّل شخص آخر هذه البيانات قبلك')).toBeVisible();
  await getButton(page, 'دمج التعديلات').click();
  await expect(getAlert(page, 'عدّلتما معًا: الوصف.')).toContainText(/وصف جديد.*وصف أحدث/);
  await getButton(page, 'حفظ').click();

  await productRow.click();
  await expect(getTextbox(page, 'الوصف')).toHaveValue('وصف جديد');
  await expect(getTextbox(page, 'سعر المتر 1')).toHaveValue('700');
  await expect(getTextbox(page, 'سعر المتر 2')).toHaveValue('950');
  expect((await backend.readDocument(`products/${product.id}`)).imageKeys).toEqual([
    'galala-slab',
    expect.any(String),
  ]);
  await getTextbox(page, 'الوصف').fill('مسودة');
  await goBackInBrowser();
  await getButton(page, 'تجاهل').click();
  await expect(productRow).toBeVisible();
  await expect(page).toHaveURL('/admin/products');
});

test('bulk photos go to the product that their names match, and an ambiguous one waits for a choice', async ({
  page,
  backend,
  createUser,
  createProduct,
}) => {
  const alias = `Stone ${generatePhone()}`;
  const products = [
    await createProduct({ aliases: [alias], imageKeys: [] }),
    await createProduct({ aliases: [alias], imageKeys: [] }),
  ];
  const readImageCounts = () =>
    Promise.all(
      products.map(
        async ({ id }) => (await backend.readDocument(`products/${id}`)).imageKeys.length,
      ),
    );
  await openProductList(page, createUser);
  await getButton(page, 'أدوات').click();
  await getButton(page, 'رفع صور').click();
  const fileNames = [`${products[0].id}_2.png`, `${products[0].nameAr} (3).png`, `${alias}.png`];
  await pickFiles(page, 'اختيار الصور', await Promise.all(fileNames.map(buildPngFile)));

  await getButton(page, 'رفع الصور (2)').click();
  await expect(page.getByText('أُضيف إلى الكتالوج: صورتان')).toBeVisible();
  expect(await readImageCounts()).toEqual([2, 0]);

  await page.getByRole('button', { name: 'الاسم يطابق أكثر من خامة' }).click();
  await getButton(page, products[1].nameAr).click();
  await getButton(page, 'رفع الصور (1)').click();
  await getButton(page, 'العودة إلى الخامات').click();
  await expect(page).toHaveURL('/admin/products');
  expect(await readImageCounts()).toEqual([2, 1]);
});
