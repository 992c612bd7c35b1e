import { expect, test } from './support/index.js';
import { getButton, getCards } from './support/locators.js';

const CATALOG_URL_PATTERN = /google\.firestore|catalog\.json/;

const IS_SERVED_BY_METRO = !process.env.E2E_BASE_URL;

test('a first start offline recovers, and later starts open the stored catalog', async ({
  page,
  context,
  consoleMonitor,
}) => {
  consoleMonitor.allowNetworkFailures();
  const blockCatalog = () => context.route(CATALOG_URL_PATTERN, (route) => route.abort());
  const banner = page.getByRole('alert').filter({ hasText: 'لا يوجد اتصال' });
  const categoryCard = getButton(page, /^جرانيت مستورد/);

  await blockCatalog();
  await page.goto('/');
  await expect(page.getByText('يحتاج الكتالوج إلى اتصال في المرة الأولى فقط')).toBeVisible();
  await expect(banner).not.toContainText('بيانات محفوظة');
  await context.setOffline(true);
  await context.unroute(CATALOG_URL_PATTERN);
  await context.setOffline(false);
  await expect(categoryCard).toBeVisible();
  await expect(banner).toBeHidden();

  await blockCatalog();
  await page.reload();
  await expect(categoryCard).toBeVisible();
  await expect(banner).toContainText('نعرض آخر بيانات محفوظة');
  await categoryCard.click();
  await page.getByRole('searchbox').fill('كشمير');
  await expect(getCards(page)).toHaveCount(2);
  await getButton(page, 'كشمير جولد').click();
  await expect(page.getByRole('heading', { name: 'كشمير جولد' })).toBeVisible();
  await expect(banner).toBeVisible();
});

test('a cold start with no network shows the stored catalog and the images already seen', async ({
  openContext,
  consoleMonitor,
}) => {
  test.skip(IS_SERVED_BY_METRO, 'Metro serves no service worker');
  const page = await openContext({ serviceWorkers: 'allow' });
  const context = page.context();
  consoleMonitor.allowNetworkFailures();
  async function expectCategoryImage(currentPage) {
    const image = getButton(currentPage, /^رخام مصري/).locator('img');
    await expect.poll(() => image.evaluate((element) => element.naturalWidth)).toBeGreaterThan(0);
  }

  await page.goto('/');
  await expectCategoryImage(page);
  await page.evaluate(() => navigator.serviceWorker.ready);
  await page.close();

  await context.setOffline(true);
  const restartedPage = await context.newPage();
  await restartedPage.goto('/');
  await expect(restartedPage.getByRole('alert')).toContainText('لا يوجد اتصال');
  await expectCategoryImage(restartedPage);
});

test('a failed download of the deferred chunk names the connection, and Retry recovers', async ({
  page,
  consoleMonitor,
}) => {
  consoleMonitor.allowNetworkFailures();
  await page.route(/deferred/, (route) => route.abort());
  await page.goto('/cart');
  test.skip(IS_SERVED_BY_METRO, 'A development bundle throws no AsyncRequireError');
  await expect(page.getByText('تعذّر الاتصال بالخادم')).toBeVisible();
  await page.unroute(/deferred/);
  await getButton(page, 'إعادة المحاولة').click();
  await expect(page.getByRole('heading', { name: 'سلة عرض السعر', exact: true })).toBeVisible();
});
