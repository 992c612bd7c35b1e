import { getScriptPath, startWebServer } from '../support/webBuild.js';
import { expect, test } from './support/index.js';

test.use({ serviceWorkers: 'allow' });

let server;
test.beforeEach(async ({ backend }) => {
  server = await startWebServer(backend);
  await server.deployBuild(1);
});
test.afterEach(() => server.close());

const installOfflineCopy = (page, isStaff) =>
  page.evaluate(
    (options) => {
      const onUpdate = () => (window.hasUpdate = true);
      return window.hostPage.installOfflineCopy({ ...options, onUpdate });
    },
    { isStaff },
  );

const appendScript = (page, name, version) =>
  page.evaluate(
    (src) => document.head.append(Object.assign(document.createElement('script'), { src })),
    getScriptPath(name, version),
  );

const expectGlobal = (page, name) =>
  expect.poll(() => page.evaluate((key) => window[key], name).catch(() => 'navigating'));

const expectCachedScripts = (page) =>
  expect.poll(() =>
    page.evaluate(async () => {
      const openCaches = await Promise.all((await caches.keys()).map((name) => caches.open(name)));
      const requests = (await Promise.all(openCaches.map((cache) => cache.keys()))).flat();
      return requests.flatMap(({ url }) => url.match(/[\w-]+(?=\.js$)/) ?? []).sort();
    }),
  );

test('an open staff tab keeps its build after a deployment, and the next start runs the new one', async ({
  page,
  context,
}) => {
  await page.goto(`${server.url}/admin`);
  await installOfflineCopy(page, true);
  await expectCachedScripts(page).toEqual(['deferred-1', 'index-1', 'spreadsheets-1']);

  await server.deployBuild(2);
  await installOfflineCopy(page, true);
  await expectGlobal(page, 'hasUpdate').toBe(true);
  await appendScript(page, 'spreadsheets', 1);
  await expectGlobal(page, 'spreadsheetsVersion').toBe(1);

  await page.close();
  const nextPage = await context.newPage();
  await nextPage.goto(`${server.url}/admin`);
  await expectGlobal(nextPage, 'indexVersion').toBe(2);
  await expectCachedScripts(nextPage).toEqual(['deferred-2', 'index-2', 'spreadsheets-2']);
});

test('a customer caches no staff script, and a tab that needs a removed one starts the new build', async ({
  page,
  consoleMonitor,
}) => {
  consoleMonitor.allowNetworkFailures();
  consoleMonitor.allowMessage(/Refused to execute script/);
  await page.goto(`${server.url}/cart`);
  await installOfflineCopy(page, false);
  await expectCachedScripts(page).toEqual(['deferred-1', 'index-1']);

  await server.deployBuild(2);
  await appendScript(page, 'spreadsheets', 1);
  await expectGlobal(page, 'indexVersion').toBe(2);
});
