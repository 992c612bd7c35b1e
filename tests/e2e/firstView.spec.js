import { expect, test } from './support/index.js';
import { getButton, getCards } from './support/locators.js';

test.skip(!process.env.E2E_BASE_URL, 'Metro serves no first view');
test.use({ hasFirstView: true });

/** Resolves to the function that lets the requests matching `urlPattern` continue. */
async function withholdRequests(page, urlPattern) {
  let releaseRequests;
  const releasePromise = new Promise((resolve) => (releaseRequests = resolve));
  await page.route(urlPattern, (route) => releasePromise.then(() => route.continue()));
  return releaseRequests;
}

/** Opens `url` with the app's scripts withheld, and resolves to the function that releases them. */
async function openFirstView(page, url) {
  const releaseScripts = await withholdRequests(page, '**/_expo/**');
  await page.goto(url, { waitUntil: 'domcontentloaded' });
  await page.evaluate(() => Promise.all([...document.fonts].map((font) => font.load())));
  return async function startApp() {
    releaseScripts();
    await expect(page.locator('#first-view')).toHaveCount(0);
  };
}

/** Runs in the page. Returns the position and color of the texts of `container` in the window. */
function listTextBoxes(container) {
  const walker = document.createTreeWalker(container, NodeFilter.SHOW_TEXT);
  const range = document.createRange();
  const boxes = [];
  while (walker.nextNode()) {
    const { data: text, parentElement } = walker.currentNode;
    range.selectNode(walker.currentNode);
    const { x, y, width } = range.getBoundingClientRect();
    if (width > 0 && y < window.innerHeight)
      boxes.push({ text, x, y, color: getComputedStyle(parentElement).color });
  }
  return boxes;
}

const isSameBox = (first, second) =>
  first.text === second.text &&
  first.color === second.color &&
  Math.hypot(first.x - second.x, first.y - second.y) <= 2;

const VIEWPORTS = [
  { width: 320, height: 800 },
  { width: 1280, height: 800 },
];
// Other tests add products meanwhile.
const isProductCount = ({ text }) => /^\d+ خام/.test(text);

for (const [url, colorScheme] of [
  ['/', 'light'],
  ['/product/galala', 'dark'],
]) {
  test(`no text of ${url} moves or changes color when the app takes over`, async ({ page }) => {
    await page.emulateMedia({ colorScheme });
    const startApp = await openFirstView(page, url);
    const boxesByViewport = new Map();
    for (const viewport of VIEWPORTS) {
      await page.setViewportSize(viewport);
      const boxes = await page.locator('#first-view').evaluate(listTextBoxes);
      boxesByViewport.set(
        viewport,
        boxes.filter((box) => !isProductCount(box)),
      );
    }
    await startApp();
    for (const [viewport, boxes] of boxesByViewport) {
      expect(boxes.length).toBeGreaterThan(20);
      await page.setViewportSize(viewport);
      await expect
        .poll(async () => {
          const appBoxes = await page.locator('#root').evaluate(listTextBoxes);
          return boxes.filter((box) => !appBoxes.some((appBox) => isSameBox(box, appBox)));
        })
        .toEqual([]);
    }
  });
}

test('taps made before the app is ready take effect', async ({ page }) => {
  const startApp = await openFirstView(page, '/product/galala');
  await getButton(page, 'أضف إلى طلب السعر').dblclick();
  await getButton(page, /إلى المفضلة/).click();
  await startApp();
  await expect(page.getByRole('dialog')).toContainText('جلالة');
  await expect
    .poll(() => page.evaluate(() => localStorage.getItem('marmar.favorites')))
    .toContain('galala');
});

test('an early tap takes effect after a long outage, and the offline banner clears', async ({
  page,
  context,
  consoleMonitor,
}) => {
  consoleMonitor.allowNetworkFailures();
  await page.clock.install();
  // Chrome can omit the `change` event of `navigator.connection`.
  await page.addInitScript(() => (navigator.connection.addEventListener = () => {}));
  await page.route('**/catalog.json', async (route) => {
    await context.setOffline(true);
    await route.abort();
  });
  const startApp = await openFirstView(page, '/product/galala');
  await getButton(page, 'أضف إلى طلب السعر').click();
  await startApp();
  await expect(page.getByText('أنت غير متصل بالإنترنت')).toBeVisible();

  await page.clock.fastForward('02:00');
  await context.setOffline(false);
  await expect(page.getByRole('dialog')).toContainText('جلالة', { timeout: 30_000 });
  await expect(page.getByText('لا يوجد اتصال')).toHaveCount(0);
});

test('a search begun before the app is ready keeps its text and focus', async ({ page }) => {
  const startApp = await openFirstView(page, '/');
  await page.getByRole('searchbox').pressSequentially('كشم');
  await startApp();
  await page.keyboard.type('ير');
  await expect(page.getByRole('searchbox')).toHaveValue('كشمير');
  await expect(getCards(page)).toHaveCount(2);
});

test('the first view of the sample stone with the largest photo takes at most 200 KB', async ({
  page,
}) => {
  await openFirstView(page, '/product/new-halayeb');
  const byteCount = await page.evaluate(async () => {
    await document.querySelector('#first-view img[src]').decode();
    return performance.getEntries().reduce((sum, { transferSize = 0 }) => sum + transferSize, 0);
  });
  expect(byteCount).toBeGreaterThan(100_000);
  expect(byteCount).toBeLessThanOrEqual(200_000);
});

test("a stone's text appears when the fonts arrive, and without them after a timeout", async ({
  page,
}) => {
  const releaseFonts = await withholdRequests(page, '**/*.woff2');
  await withholdRequests(page, '**/_expo/**');
  const session = await page.context().newCDPSession(page);
  await session.send('Animation.setPlaybackRate', { playbackRate: 0 });
  await page.goto('/product/galala', { waitUntil: 'domcontentloaded' });
  const headings = page.locator('#first-view h1').filter({ visible: true });
  const seekAnimations = (timeMs) =>
    page.evaluate((currentTime) => {
      window.animations ??= document.getAnimations();
      for (const animation of window.animations) Object.assign(animation, { currentTime }).pause();
    }, timeMs);

  await seekAnimations(1501);
  await expect(headings).toHaveCount(1);
  await seekAnimations(0);
  await expect(headings).toHaveCount(0);
  releaseFonts();
  await expect(headings).toHaveCount(1);
});

test('the app renders while the catalog arrives, and downloads nothing else until then', async ({
  page,
}) => {
  const releaseCatalog = await withholdRequests(page, '**/catalog.json');
  const chunkUrls = [];
  page.on(
    'request',
    (request) => /\/deferred-/.test(request.url()) && chunkUrls.push(request.url()),
  );
  await page.goto('/');

  await expect(page.locator('#root [role="searchbox"]')).toBeAttached();
  await page.evaluate(() => new Promise((resolve) => requestIdleCallback(resolve)));
  await expect(page.locator('#first-view')).toBeVisible();
  expect(chunkUrls).toEqual([]);

  releaseCatalog();
  await expect(page.locator('#first-view')).toHaveCount(0);
  await expect.poll(() => chunkUrls).not.toEqual([]);
});
