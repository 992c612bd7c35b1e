import { expectAccessible } from './support/accessibility.js';
import { seedBrowsingLists } from './support/browsingLists.js';
import { expect, test } from './support/index.js';
import { clickButton, getCards, getTextbox } from './support/locators.js';

test.use({
  viewport: { width: 320, height: 568 },
  permissions: ['clipboard-read', 'clipboard-write'],
});

test('shared favorites open on another device, which quotes one and saves them', async ({
  page,
  openContext,
}) => {
  await seedBrowsingLists(page, ['galala', 'calacatta']);
  await page.goto('/favorites');
  await clickButton(page, 'مشاركة');
  await expect(page.getByRole('alert')).toContainText('نُسخ رابط الخامات');
  const sharedText = await page.evaluate(() => navigator.clipboard.readText());

  const recipientPage = await openContext();
  await seedBrowsingLists(recipientPage, ['volakas', 'silvia']);
  await recipientPage.goto(sharedText.split('\n').at(-1));
  await expect(getCards(recipientPage)).toHaveText([/جلالة/, /كلاكتا/]);
  await expectAccessible(getCards(recipientPage));
  await clickButton(recipientPage, 'أضف إلى طلب السعر');
  await clickButton(recipientPage.getByRole('dialog'), 'كلاكتا');
  await getTextbox(recipientPage, 'الكمية').fill('12');
  await clickButton(recipientPage, 'أضف إلى السلة');
  await expect(recipientPage.getByRole('alert')).toContainText('أُضيفت خامة «كلاكتا»');
  await clickButton(recipientPage, 'احفظ الكل في المفضلة');
  await clickButton(recipientPage, 'محفوظة في مفضلتك');
  await expect(getCards(recipientPage)).toHaveText([/جلالة/, /كلاكتا/, /فولاكس/, /سيلفيا/]);

  await clickButton(recipientPage, 'قارن الآن');
  await recipientPage.getByRole('row').last().scrollIntoViewIfNeeded();
  await expect(recipientPage.getByRole('columnheader').first()).not.toBeInViewport();
  await expect(recipientPage.getByText('فولاكس', { exact: true }).last()).toBeInViewport();
});
