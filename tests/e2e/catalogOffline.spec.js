import { expect, test } from './support/index.js';
import { getButton, getCards } from './support/locators.js';

const FIRESTORE_URL_PATTERN = /google\.firestore/;

test('a first start offline recovers, and later starts open the stored catalog', async ({
  page,
  context,
  consoleMonitor,
}) => {
  consoleMonitor.allowNetworkFailures();
  const blockFirestore = () => context.route(FIRESTORE_URL_PATTERN, (route) => route.abort());
  const banner = page.getByRole('alert').filter({ hasText: 'لا يوجد اتصال' });
  const categoryCard = getButton(page, /^جرانيت مستورد/);

  await blockFirestore();
  await page.goto('/');
  await expect(page.getByText('يحتاج الكتالوج إلى اتصال في المرة الأولى فقط')).toBeVisible();
  await context.setOffline(true);
  await context.unroute(FIRESTORE_URL_PATTERN);
  await context.setOffline(false);
  await expect(categoryCard).toBeVisible();
  await expect(banner).toBeHidden();

  await blockFirestore();
  await page.reload();
  await expect(categoryCard).toBeVisible();
  await expect(banner).toBeVisible();
  await categoryCard.click();
  await page.getByRole('searchbox').fill('كشمير');
  await expect(getCards(page)).toHaveCount(2);
  await getButton(page, 'كشمير جولد').click();
  await expect(page.getByRole('heading', { name: 'كشمير جولد' })).toBeVisible();
  await expect(banner).toBeVisible();
});
