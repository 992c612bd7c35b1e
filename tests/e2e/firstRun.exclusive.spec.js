import { buildPngFile, failNextUpload, pickFiles } from './support/admin.js';
import { DESKTOP_VIEWPORT } from './support/dashboard.js';
import { expect, signIn, test } from './support/index.js';
import { getButton, getTextbox } from './support/locators.js';

const CATALOG_CSV = `الاسم,أسماء أخرى,القسم,النوع,اللون,التشطيب,المنشأ,السُمك
جلالة,Galala,رخام مصري,رخام,بيج,لامع,مصر,20
صني,Sunny,رخام مصري,رخام,أصفر,لامع,مصر,30`;

test('an admin takes an empty project to a catalog in which a guest finds a stone', async ({
  page,
  openContext,
  emptyDatabase,
}) => {
  await page.setViewportSize(DESKTOP_VIEWPORT);
  await signIn(page, await emptyDatabase.createUser({ role: 'admin' }));
  await getButton(page, 'الخامات').click();

  await getButton(page, 'أدخل بيانات الشركة').click();
  await getTextbox(page, 'اسم الشركة').fill('شركة تجريبية');
  await getButton(page, 'حفظ').click();
  await expect(page.getByText('تم حفظ بيانات الشركة')).toBeVisible();
  await getButton(page, 'الخامات').click();

  await getButton(page, 'أضف الأقسام').click();
  await getButton(page, 'إضافة أول قسم').click();
  await getTextbox(page, 'اسم القسم').fill('رخام مصري');
  await getButton(page, 'حفظ').click();
  await getButton(page, 'الخامات').click();

  await getButton(page, 'استورد الخامات').click();
  await pickFiles(page, 'اختيار ملف', {
    name: 'catalog.csv',
    mimeType: 'text/csv',
    buffer: Buffer.from(CATALOG_CSV),
  });
  await page.getByRole('button', { name: 'تأكيد الاستيراد' }).click();
  await expect(page.getByRole('heading', { name: 'اكتمل الاستيراد' })).toBeVisible();
  await getButton(page, 'الخامات').click();

  await getButton(page, 'أدوات').click();
  await getButton(page, 'رفع صور').click();
  await pickFiles(page, 'اختيار الصور', await buildPngFile('galala-1.png'));
  await failNextUpload(page);
  await getButton(page, 'رفع الصور (1)').click();
  await getButton(page, 'إعادة المحاولة').click();
  await expect(page.getByText('تم الرفع')).toBeVisible();
  // An open page would log the deletion of its account when the seed is restored.
  await page.close();

  const guestPage = await openContext();
  await guestPage.goto('/');
  await guestPage.getByRole('button', { name: 'رخام مصري' }).click();
  const cards = guestPage.getByRole('article');
  await expect(cards).toHaveCount(2);
  await guestPage.getByRole('searchbox').fill('الجلاله');
  await expect(cards).toHaveText([/جلالة/]);
  await expect(cards.locator('img')).toBeVisible();
});
