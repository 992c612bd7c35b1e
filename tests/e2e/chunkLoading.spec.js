import { expect, test } from './support/index.js';
import { getButton, getCards } from './support/locators.js';

test.skip(!process.env.E2E_BASE_URL, 'Metro serves no catalog response');

/** Delays the requests that match `urlPattern` until the returned function is called. */
async function holdRequests(page, urlPattern) {
  let releaseRequests;
  const releasePromise = new Promise((resolve) => (releaseRequests = resolve));
  await page.route(urlPattern, (route) => releasePromise.then(() => route.continue()));
  return releaseRequests;
}

test('browsing needs no later chunk, and Add to quote keeps its tap and needs no Firebase', async ({
  page,
}) => {
  const releaseDeferredChunk = await holdRequests(page, /\/deferred[.-]/);
  const releaseBackendChunk = await holdRequests(page, /\/createBackend[.-]/);
  await page.goto('/', { waitUntil: 'domcontentloaded' });
  await expect(page.locator('#first-view')).toHaveCount(0);
  await page.getByRole('searchbox').fill('جلالة');
  await getButton(getCards(page).first(), 'أضف جلالة إلى المفضلة').click();
  await expect
    .poll(() => page.evaluate(() => localStorage.getItem('marmar.favorites')))
    .toContain('galala');
  await getButton(getCards(page).first(), 'جلالة').click();
  await getButton(page, 'أضف إلى طلب السعر').click();
  await expect(page.getByRole('dialog', { name: 'جارٍ التحميل' })).toBeVisible();

  releaseDeferredChunk();
  await page.getByRole('textbox', { name: 'الكمية' }).fill('20');
  await getButton(page, 'أضف إلى السلة').click();
  const cartTab = page.getByRole('tab', { name: /^السلة/ });
  await expect(cartTab).toContainText('1');
  await cartTab.click();

  releaseBackendChunk();
  await expect(page.getByRole('heading', { name: 'سلة عرض السعر', exact: true })).toBeVisible();
});

test('Add to quote opens without another tap once a failed download succeeds', async ({
  page,
  consoleMonitor,
}) => {
  consoleMonitor.allowNetworkFailures();
  await page.route(/\/deferred[.-]/, (route) => route.abort());
  await page.goto('/product/galala');
  await getButton(page, 'أضف إلى طلب السعر').click();
  await expect(getButton(page.getByRole('dialog'), 'إعادة المحاولة')).toBeVisible();

  await page.unrouteAll();
  await expect(page.getByRole('textbox', { name: 'الكمية' })).toBeVisible();
});
