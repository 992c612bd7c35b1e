import { expect, test } from './support/index.js';
import { clickButton, getButton, getCards, getCheckbox } from './support/locators.js';

test('a use, a tier and a thickness lead to a line, whose unsuitable purpose is only a hint', async ({
  page,
}) => {
  await page.setViewportSize({ width: 320, height: 640 });
  await page.goto('/');
  await page.getByRole('searchbox').fill('جرانيت اسباني');
  await expect(page.getByRole('alert')).toContainText('بدون «اسباني»');
  await page.getByRole('searchbox').clear();

  await page.getByRole('link', { name: 'حمامات' }).click();
  await clickButton(page, /^الفلاتر/);
  for (const name of [/^اقتصادي/, /^فاخر/, /^لامع/, /30.mm/]) {
    await getCheckbox(page.getByRole('dialog'), name).click();
  }
  await clickButton(page, /^عرض النتائج/);
  await clickButton(page, /^الترتيب/);
  await page.getByRole('radio', { name: 'الفاخر أولًا' }).click();
  await expect(getCards(page).first()).toContainText(/فاخر.*كرارة إيطالي/);
  await getCards(page).last().scrollIntoViewIfNeeded();
  for (const name of ['إزالة فلتر حمامات', 'اختيارات أخرى، 2', 'مسح الكل']) {
    await expect(getButton(page, name)).toBeInViewport({ ratio: 1 });
  }

  await clickButton(page, 'كرارة إيطالي');
  await clickButton(page, 'أضف إلى طلب السعر');
  await page.getByRole('radio', { name: 'واجهة' }).click();
  await expect(page.getByRole('radio', { name: /30.mm/ })).toBeChecked();
  await expect(page.getByRole('alert')).toContainText('لا نرشّح «كرارة إيطالي» للواجهات');
  await page.getByRole('textbox', { name: 'الكمية' }).fill('20');
  await clickButton(page, 'أضف إلى السلة');
  await expect(page.getByText('أُضيفت خامة «كرارة إيطالي» إلى السلة')).toBeVisible();
});
