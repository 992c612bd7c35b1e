import { buildCartLine, seedCart } from './support/cart.js';
import { expect, test } from './support/index.js';
import { getButton, getTextbox } from './support/locators.js';

async function submitLineForm(page, fields) {
  for (const [name, text] of Object.entries(fields)) await getTextbox(page, name).fill(text);
  await page.getByRole('button', { name: /^(أضف إلى السلة|حفظ التعديل)$/ }).click();
}

async function openLineForm(page, productId) {
  await page.goto(`/product/${productId}`);
  await getButton(page, 'أضف إلى طلب السعر').click();
}

test('a fresh install shows the empty cart with a Browse button', async ({ page }) => {
  await page.goto('/');
  await page.getByRole('tab', { name: 'السلة' }).click();
  await expect(page.getByText('سلة عرض السعر فارغة')).toBeVisible();
  await getButton(page, 'تصفح الكتالوج').click();
  await expect(page).toHaveURL('/catalog');
});

test('adding the same stone and size twice gives one line with the sum, across restarts', async ({
  page,
}) => {
  for (const quantity of ['20', '١٠']) {
    await openLineForm(page, 'bianco-carrara');
    await page.getByRole('radio', { name: /20\smm/ }).click();
    await submitLineForm(page, { الكمية: quantity, الطول: '60', العرض: '60' });
    await expect(page.getByRole('alert')).toContainText('أُضيفت خامة «كرارة إيطالي» إلى السلة');
  }
  await page.goto('/cart');
  await expect(page.getByRole('listitem')).toHaveText([/60\s×\s60\scm.*20\smm/]);
  await expect(getTextbox(page, 'كمية كرارة إيطالي')).toHaveValue('30');
  await expect(page.getByText('1.61 طن')).toBeVisible();
});

test('the line form names each broken limit and keeps what was typed', async ({ page }) => {
  await seedCart(page, [buildCartLine(undefined, { quantity: 9000 })]);
  await openLineForm(page, 'galala');
  await submitLineForm(page, { الكمية: '10000.01', العرض: '7.5' });
  await expect(page.getByRole('alert')).toHaveText([/لا تزيد على 10,000/, /سنتيمترات صحيحة/]);
  await expect(getTextbox(page, 'الكمية')).toBeFocused();

  await submitLineForm(page, { الكمية: '2,000', العرض: '' });
  await expect(page.getByRole('alert')).toHaveText([/مجموع كمية هذا البند/]);
  await page.keyboard.press('Escape');
  await getButton(page, 'متابعة التعديل').click();
  await expect(getTextbox(page, 'الكمية')).toHaveValue('2,000');

  await getButton(page, 'احسب المساحة').click();
  await getButton(page, 'إضافة غرفة').click();
  const roomSides = {
    'طول الغرفة 1': '5',
    'عرض الغرفة 1': '4',
    'طول الغرفة 2': '٣٫٥',
    'عرض الغرفة 2': '3',
  };
  for (const [name, text] of Object.entries(roomSides)) await getTextbox(page, name).fill(text);
  await getButton(page, 'اعتمد المساحة').click();
  await expect(getTextbox(page, 'الكمية')).toHaveValue('33.55');
});

test('lines can be stepped, merged by an edit, removed and restored, in step with another tab', async ({
  page,
  context,
}) => {
  await seedCart(page, [
    buildCartLine(undefined, { note: '<b>x</b>' }),
    buildCartLine(undefined, { thicknessMm: 30, note: '=1+1' }),
    buildCartLine({ id: 'samaha', nameAr: 'سماحة' }, { unit: 'linear_m' }),
  ]);
  await page.goto('/cart');
  const secondTab = await context.newPage();
  await secondTab.goto('/cart');
  await expect(secondTab.getByRole('listitem')).toHaveCount(3);
  const lines = page.getByRole('listitem');
  await expect(page.getByText(/40\sm².? على الأقل/)).toBeVisible();

  await lines.first().getByRole('button', { name: 'زيادة كمية' }).click();
  await lines.nth(1).getByRole('button', { name: 'تعديل' }).click();
  await page.getByRole('radio', { name: /20\smm/ }).click();
  await submitLineForm(page, {});
  await expect(lines).toHaveText([/<b>x<\/b>\s=1\+1/, /متر طولي/]);
  await expect(getTextbox(page, 'كمية جلالة')).toHaveValue('41');

  await getButton(page, 'حذف جلالة').click();
  await expect(lines).toHaveCount(1);
  await getButton(page, 'تراجع').click();
  await expect(secondTab.getByRole('listitem')).toHaveText([/جلالة/, /سماحة/]);
  await expect(getTextbox(secondTab, 'كمية جلالة')).toHaveValue('41');
});

test('a 390 × 844 screen shows four whole lines under their headings', async ({ page }) => {
  const purposes = ['floor', 'sill', 'floor', 'sill', 'wall'];
  await seedCart(
    page,
    purposes.map((purpose, index) =>
      buildCartLine(undefined, { purpose, lengthCm: 60 + index, widthCm: 30 }),
    ),
  );
  await page.goto('/cart');
  const fourthLine = page.getByRole('listitem').nth(3);
  await expect(getButton(fourthLine, 'تعديل جلسة شباك · جلالة')).toBeVisible();
  const lineBox = await fourthLine.boundingBox();
  const buttonBox = await getButton(page, 'إتمام الطلب').boundingBox();
  const actionBarPadding = 9;
  expect(lineBox.y + lineBox.height).toBeLessThan(buttonBox.y - actionBarPadding);
});

test('a withdrawn thickness marks its line and blocks Checkout until the line is edited', async ({
  page,
  backend,
  createProduct,
}) => {
  const product = await createProduct({ thicknessesMm: [20, 30] });
  await seedCart(page, [buildCartLine(product)]);
  await page.goto('/cart');
  await expect(getButton(page, `تعديل ${product.nameAr}`)).toBeVisible();
  await backend.updateProduct(product.id, { thicknessesMm: [30] });
  await expect(page.getByRole('listitem')).toContainText('هذا السُمك غير متاح');
  await expect(getButton(page, 'إتمام الطلب')).toBeDisabled();

  await getButton(page, `تعديل ${product.nameAr}`).click();
  await page.getByRole('radio', { name: /30\smm/ }).click();
  await submitLineForm(page, {});
  await expect(getButton(page, 'إتمام الطلب')).toBeEnabled();
});
