/** The production MediaStore against the emulated functions. */
import sharp from 'sharp';

import { getFunctionUrl } from '../../../dev/emulatorSettings.js';
import { createMediaApi } from '../../../src/services/backend/mediaApi.js';
import { createMediaStore } from '../../../src/services/createMediaStore.js';
import { connectToAppBackend } from '../../support/backend.js';
import { createClient } from '../../support/client.js';
import { createPng } from '../../support/images.js';

const backend = connectToAppBackend();
let client;
const mediaStore = createMediaStore({
  imageEndpoint: getFunctionUrl('getImage'),
  loadMediaApi: async () => createMediaApi(client),
});

beforeAll(async () => {
  client = await createClient({ user: await backend.createUser({ role: 'staff' }) });
});
afterAll(() => Promise.all([client.close(), backend.close()]));

test('serves both renditions of an upload to a guest, with immutable caching', async () => {
  const png = await createPng({ width: 2000, height: 1000 });
  const imageKey = await mediaStore.upload({
    base64: png.toString('base64'),
    mimeType: 'image/png',
  });
  for (const [url, expectedWidth] of [
    [mediaStore.urlFor(imageKey), 560],
    [mediaStore.urlFor(imageKey, 'zoom'), 1600],
  ]) {
    const response = await fetch(url);
    expect(Object.fromEntries(response.headers)).toMatchObject({
      'content-type': 'image/webp',
      'cache-control': 'public, max-age=31536000, immutable',
    });
    expect((await sharp(Buffer.from(await response.arrayBuffer())).metadata()).width).toBe(
      expectedWidth,
    );
  }
});

test.each([
  ['an unknown key', 404, 'GET', ['unknown']],
  ['a malformed key', 400, 'GET', ['a/b&c']],
  ['an unknown rendition', 400, 'GET', ['unknown', 'original']],
  ['a write', 405, 'POST', ['unknown']],
])('answers %s with an uncached %i', async (_, expectedStatus, method, urlArguments) => {
  const response = await fetch(mediaStore.urlFor(...urlArguments), { method });
  expect([response.status, response.headers.get('cache-control')]).toEqual([
    expectedStatus,
    'no-store',
  ]);
});
