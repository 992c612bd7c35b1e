import { loadDocumentImages } from '../../../src/services/documents/loadDocumentImages.js';

jest.mock('../../../src/services/encodePhoto.js', () => ({
  encodePhoto: async ({ uri }, { format }) => ({
    base64: uri.replace('data:image/webp;base64,', ''),
    mimeType: `image/${format}`,
  }),
}));

const mediaStore = { urlFor: (imageKey) => imageKey };
const FETCHERS_BY_KEY = {
  stored: async () => new Response('pixels', { headers: { 'Content-Type': 'image/webp' } }),
  missing: async () => new Response('image does not exist', { status: 404 }),
  unreachable: () => Promise.reject(new TypeError('Network request failed')),
  stalled: () => new Promise(() => {}),
};

beforeEach(() => {
  jest.useFakeTimers();
  jest.spyOn(globalThis, 'fetch').mockImplementation((imageKey) => FETCHERS_BY_KEY[imageKey]());
});
afterEach(() => {
  jest.useRealTimers();
  jest.restoreAllMocks();
});

test('inlines the images that load, and omits those that are missing, unreachable or stalled', async () => {
  const stones = Object.fromEntries(
    Object.keys(FETCHERS_BY_KEY).map((imageKey) => [imageKey, { imageKey }]),
  );
  const imagesPromise = loadDocumentImages(
    { company: { logoImageKey: 'stored' }, stones },
    mediaStore,
  );
  await jest.advanceTimersByTimeAsync(5000);
  expect(await imagesPromise).toEqual({
    logoUrl: `data:image/png;base64,${btoa('pixels')}`,
    stoneUrls: {
      stored: `data:image/jpeg;base64,${btoa('pixels')}`,
      missing: null,
      unreachable: null,
      stalled: null,
    },
  });
});

test('fetches nothing for an offer without image keys', async () => {
  expect(await loadDocumentImages({ company: {} }, mediaStore)).toEqual({
    logoUrl: null,
    stoneUrls: {},
  });
  expect(fetch).not.toHaveBeenCalled();
});
