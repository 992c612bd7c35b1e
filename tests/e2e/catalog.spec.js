import { expect, test } from './support/index.js';
import { getButton, getCards, getCheckbox } from './support/locators.js';

async function editFilters(page, editSheet) {
  await getButton(page, /^الفلاتر/).click();
  const sheet = page.getByRole('dialog', { name: 'الفلاتر' });
  await editSheet(sheet);
  await getButton(sheet, /^عرض النتائج/).click();
}

test('the granite filter shows only granite cards, and Clear filters restores all', async ({
  page,
}) => {
  await page.goto('/catalog');
  const marbleCards = getCards(page).filter({ hasText: 'رخام ·' });
  await expect(marbleCards.first()).toBeVisible();

  await editFilters(page, async (sheet) => {
    await getCheckbox(sheet, /^جرانيت \(/).click();
    await expect(getCheckbox(sheet, 'إيطاليا (0)')).toBeDisabled();
  });
  await expect(getCards(page).first()).toContainText('جرانيت ·');
  await expect(getCards(page).filter({ hasNotText: 'جرانيت ·' })).toHaveCount(0);

  await editFilters(page, async (sheet) => {
    await getCheckbox(sheet, 'أخضر (1)').click();
    await getCheckbox(sheet, 'أصفر (1)').press('Space');
  });
  await expect(getCards(page)).toContainText(['فيردي أخضر', 'كشمير جولد']);
  await getButton(page, 'إزالة فلتر أصفر').click();
  await expect(getCards(page)).toHaveCount(1);

  await getCheckbox(page, 'رخام مستورد').click();
  await expect(page.getByText('لا توجد خامات تطابق هذه الفلاتر')).toBeVisible();
  await getButton(page, 'مسح الفلاتر').click();
  await expect(marbleCards.first()).toBeVisible();
  await expect(getButton(page, /^إزالة فلتر/)).toHaveCount(0);
  await page.getByRole('searchbox').fill('اخضر');
  await expect(getCards(page)).toContainText(['رخام ·', 'جرانيت ·']);
});

test('Home searches as the user types and remembers the search', async ({ page }) => {
  await page.goto('/');
  const searchField = page.getByRole('searchbox');
  await searchField.pressSequentially('اسوان احمر');
  await expect(searchField).toHaveValue('اسوان احمر');
  await expect(getCards(page)).toHaveText([/أحمر أسوان/]);
  await expect(searchField).toBeFocused();
  await getButton(page, 'أحمر أسوان').click();
  await expect(page.getByText('2,673 kg/m³')).toBeVisible();

  await page.goto('/catalog');
  await searchField.click();
  await getButton(page, 'اسوان احمر').click();
  await expect(getCards(page)).toHaveText([/أحمر أسوان/]);
});

test('the filters, order and scroll position survive adding a stone to the quote', async ({
  page,
}) => {
  await page.goto('/');
  await getButton(page, /^جرانيت مصري/).click();
  await getButton(page, /^الترتيب/).click();
  await page.getByRole('radio', { name: 'الاسم' }).click();
  await expect(getCards(page).nth(1)).toContainText('أحمر غردقة');
  await getCards(page)
    .nth(5)
    .evaluate((element) => element.scrollIntoView());
  const card = getButton(page, 'روزا النصر');
  await card.evaluate((element) => element.scrollIntoView({ block: 'center' }));
  const expectedBox = await card.boundingBox();
  await card.click();

  await getButton(page.getByRole('region', { name: 'خامات مشابهة' }), 'جندولا').click();
  await expect(page.getByRole('heading', { name: 'جندولا' })).toBeVisible();
  await getButton(page, 'رجوع').click();
  await getButton(page, 'أضف إلى طلب السعر').click();
  await page.getByRole('textbox', { name: 'الكمية' }).fill('20');
  await getButton(page, 'أضف إلى السلة').click();

  await expect(page.getByRole('alert')).toContainText('أُضيفت خامة «روزا النصر» إلى السلة');
  await expect(getCheckbox(page, 'جرانيت مصري')).toBeChecked();
  await expect.poll(() => card.boundingBox()).toEqual(expectedBox);

  await page.getByRole('tab', { name: 'الرئيسية' }).click();
  await getButton(page, 'عرض الكل').click();
  await expect(getCheckbox(page, 'الكل')).toBeChecked();
  await expect(getCheckbox(page, 'الكل')).toBeInViewport();
});

test('compares three stones, refuses a fourth and adds to the quote from a column', async ({
  page,
}) => {
  await page.goto('/catalog?categoryId=imported-marble');
  for (const name of ['كرارة إيطالي', 'كلاكتا', 'كرارة تركي', 'فولاكس']) {
    await getCheckbox(page, `قارن ${name}`).click();
  }
  await expect(page.getByRole('alert')).toContainText('يمكنك مقارنة 3 خامات على الأكثر');
  await expect(getCheckbox(page, 'قارن فولاكس')).not.toBeChecked();
  await getButton(page, 'قارن الآن').click();

  const getRow = (label) => page.getByRole('row').filter({ hasText: label });
  await expect(getRow('المنشأ').getByRole('cell')).toHaveText(['إيطاليا', 'إيطاليا', 'تركيا']);
  await expect(getRow('المنشأ')).toContainText('مختلف');
  await expect(getRow('النوع')).not.toContainText('مختلف');
  await expect(getRow('الكثافة').getByRole('cell')).toHaveText([/2,680/, '—', '—']);

  await getButton(page, 'أضف كلاكتا إلى طلب السعر').click();
  await page.getByRole('textbox', { name: 'الكمية' }).fill('12');
  await getButton(page, 'أضف إلى السلة').click();
  await expect(page.getByRole('alert')).toContainText('أُضيفت خامة «كلاكتا» إلى السلة');

  await getButton(page, 'إزالة كلاكتا من المقارنة').click();
  await getButton(page, 'أضف خامة').click();
  await page.getByRole('searchbox').fill('جلاكسي');
  await getButton(page, 'جلاكسي').click();
  await expect(page.getByRole('columnheader')).toContainText([
    'كرارة إيطالي',
    'كرارة تركي',
    'جلاكسي',
  ]);
});

test('a shared link opens its stone, and a favorite lasts until the stone is archived', async ({
  page,
  context,
  backend,
  createProduct,
  consoleMonitor,
}) => {
  consoleMonitor.allowMessage(/status of 404.*no-such-stone/);
  const { id, nameAr } = await createProduct();
  await context.grantPermissions(['clipboard-read', 'clipboard-write']);
  await page.goto('/product/no-such-stone');
  await expect(page.getByText('لم نجد هذه الخامة')).toBeVisible();
  await getButton(page, 'تصفح الكتالوج').click();
  await page.getByRole('searchbox').fill(nameAr);
  await expect(getCards(page)).toHaveCount(1);
  await getButton(page, `أضف ${nameAr} إلى المفضلة`).click();
  await getButton(page, nameAr).click();
  await getButton(page, 'مشاركة').click();
  await expect(page.getByRole('alert')).toContainText('نُسخ رابط الخامة');
  const [, link] = (await page.evaluate(() => navigator.clipboard.readText())).split('\n');

  const linkPage = await context.newPage();
  await linkPage.goto(link);
  await expect(linkPage.getByRole('heading', { name: nameAr })).toBeVisible();
  await page.goto('/favorites');
  await expect(getCards(page)).toContainText([nameAr]);

  await backend.updateProduct(id, { active: false });
  await expect(linkPage.getByRole('heading', { name: 'لم تعد متاحة' })).toBeVisible();
  await expect(getButton(linkPage, 'أضف إلى طلب السعر')).toHaveCount(0);
  await expect(getButton(page, `«${nameAr}» لم تعد متاحة`)).toBeVisible();
  await expect(getCards(page)).toHaveCount(0);
  await getButton(page, 'تصفح الكتالوج').click();
  // The name's other words would list other tests' products as near matches.
  await page.getByRole('searchbox').fill(nameAr.split(' ').at(-1));
  await expect(page.getByText('لا توجد خامات تطابق بحثك')).toBeVisible();
});
