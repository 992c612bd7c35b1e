import { createHash, randomBytes } from 'node:crypto';

import sharp from 'sharp';

import { storeImages } from '../../../functions/src/media/storeImages.js';
import { createIsolatedBackend } from '../../support/backend.js';
import { getScriptPath, startWebServer } from '../../support/webBuild.js';

const SCRIPT_PATH = getScriptPath('index', 1);
const backend = createIsolatedBackend();
let nowMs = 0;
let server;

beforeAll(async () => {
  server = await startWebServer({ ...backend, getNow: () => new Date((nowMs += 60_000)) });
  await server.deployBuild(1, {
    webBaseUrl: 'https://marmar.test/',
    sentryDsn: 'https://key@sentry.test/1',
    appLinks: { appleTeamId: 'TEAM123456', androidFingerprints: ['AB:CD'] },
  });
});
afterAll(() => Promise.all([server.close(), backend.close()]));

const fetchPath = (urlPath, options) => fetch(server.url + urlPath, options);
const fetchText = async (urlPath) => (await fetchPath(urlPath)).text();
const readOpenGraph = (html) =>
  Object.fromEntries(
    [...html.matchAll(/property="og:(.+?)" content="(.*?)"/g)].map((match) => match.slice(1)),
  );

test("a stone's page has its photo, name, specs and link preview, and no price", async () => {
  const fields = { nameAr: 'رخام الرابط', imageKeys: ['photo-1'], pricesPerM2: { 20: 98765 } };
  const { id } = await backend.createProduct({ ...fields, thicknessesMm: [20, 35] });
  const html = await fetchText(`/product/${id}`);
  expect(html).toMatch(/<h1[^>]*>رخام الرابط<\/h1>/);
  expect(html).toContain('20, 35 mm');
  expect(html).toContain(
    ' src="https://functions.test/getImage?key=photo-1&amp;rendition=thumbnail"',
  );
  expect(html).not.toMatch(/98,?765/);
  expect(readOpenGraph(html)).toMatchObject({
    title: 'رخام الرابط',
    url: `https://marmar.test/product/${id}`,
    image: 'https://marmar.test/link-images/photo-1.jpg',
  });
});

test('catalog text stays text', async () => {
  const text = '"></template><img src=x> $& $` </head>';
  const category = await backend.createCategory({ nameAr: text });
  const { id } = await backend.createProduct({
    nameAr: text,
    description: text,
    categoryId: category.id,
  });
  for (const html of await Promise.all(['/', `/product/${id}`].map(fetchText))) {
    expect(html).toContain('&quot;&gt;&lt;/template&gt;&lt;img src=x&gt; $&amp; $` &lt;/head&gt;');
    expect(html).not.toContain('<img src=x');
    expect(html.match(/<\/head>/g)).toHaveLength(1);
  }
});

test('an archived stone has a page that says so', async () => {
  const { id } = await backend.createProduct({ nameAr: 'حجر قديم', active: false });
  expect(await fetchText(`/product/${id}`)).toMatch(/<h1[^>]*>«حجر قديم» لم تعد متاحة/);
});

test.each(['unknown', '__name__', 'a%2Fb', '%E0%A4%A', 'a.b', 'a'.repeat(2000)])(
  'unknown stone id %# gets the not-found page',
  async (productId) => {
    const response = await fetchPath(`/product/${productId}`);
    expect(response.status).toBe(404);
    expect(await response.text()).toMatch(/<h1[^>]*>لم نجد هذه الخامة/);
  },
);

test('the link preview of a photo of pure noise is a JPEG under 300 KB', async () => {
  const raw = { width: 800, height: 420, channels: 3 };
  const bytes = await sharp(randomBytes(800 * 420 * 3), { raw })
    .webp()
    .toBuffer();
  await storeImages(backend, [{ imageKey: 'noise', renditions: [{ rendition: 'zoom', bytes }] }]);
  const image = Buffer.from(await (await fetchPath('/link-images/noise.jpg')).arrayBuffer());
  expect(await sharp(image).metadata()).toMatchObject({ format: 'jpeg', width: 800, height: 420 });
  expect(image.length).toBeLessThan(300_000);
});

test.each([
  ['/privacy', 200, 'text/html', 'no-cache'],
  ['/account/delete', 200, 'text/html', 'no-cache'],
  ['/admin/requests/1', 200, 'text/html', 'no-cache'],
  [SCRIPT_PATH, 200, 'text/javascript', 'immutable'],
  ['/service-worker.js', 200, 'text/javascript', 'no-cache'],
  ['/manifest.webmanifest', 200, 'application/manifest+json', 'no-cache'],
  ['/.well-known/assetlinks.json', 200, 'application/json', 'no-cache'],
  ['/.well-known/apple-app-site-association', 200, 'application/json', 'no-cache'],
  [getScriptPath('index', 0), 404, 'text/plain', 'no-store'],
  ['/link-images/unknown.jpg', 404, 'text/plain', 'no-store'],
  ['/link-images/a/b.jpg', 404, 'text/plain', 'no-store'],
  ['/.server/settings.json', 404, 'text/plain', 'no-store'],
  ['/assets/..%2F.server/settings.json', 404, 'text/plain', 'no-store'],
])('%s is a %i of %s, %s', async (urlPath, status, contentType, cacheDirective) => {
  const response = await fetchPath(urlPath, { method: 'HEAD' });
  expect(response.status).toBe(status);
  expect(Object.fromEntries(response.headers)).toMatchObject({
    'content-type': expect.stringContaining(contentType),
    'cache-control': expect.stringContaining(cacheDirective),
    'x-content-type-options': 'nosniff',
  });
});

test.each([
  ['gzip, br', 'br'],
  ['gzip', 'gzip'],
  ['identity', null],
])('a client that accepts %s gets the encoding %s', async (acceptedEncodings, expected) => {
  for (const urlPath of [SCRIPT_PATH, '/privacy', '/catalog.json']) {
    const response = await fetchPath(urlPath, {
      headers: { 'Accept-Encoding': acceptedEncodings },
    });
    expect(response.headers.get('content-encoding')).toBe(expected);
    expect(await response.text()).toBe(await fetchText(urlPath));
  }
});

test('a reversed range gets the whole file, and a POST is refused', async () => {
  expect((await fetchPath(SCRIPT_PATH, { headers: { Range: 'bytes=5-2' } })).status).toBe(200);
  expect((await fetchPath('/', { method: 'POST' })).status).toBe(405);
});

test('the content security policy admits the page script, the functions and Sentry', async () => {
  const response = await fetchPath('/privacy');
  const [, script] = (await response.text()).match(/<script>(.*?)<\/script>/s);
  const policy = response.headers.get('content-security-policy');
  const hash = createHash('sha256').update(script).digest('base64');
  expect(policy).toContain(`script-src 'self' 'sha256-${hash}';`);
  expect(policy).toMatch(/connect-src [^;]*https:\/\/functions\.test [^;]*https:\/\/sentry\.test;/);
});

test('the catalog response is revalidated until the catalog changes', async () => {
  const etag = (await fetchPath('/catalog.json')).headers.get('etag');
  const options = { headers: { 'If-None-Match': etag, 'Cache-Control': 'max-age=0' } };
  expect((await fetchPath('/catalog.json', options)).status).toBe(304);
  const { id } = await backend.createProduct();
  expect((await (await fetchPath('/catalog.json', options)).json()).products).toContainEqual(
    expect.objectContaining({ id, createdAt: expect.any(Number) }),
  );
});
