import NetInfo from '@react-native-community/netinfo';
import { Image } from 'expo-image';
import { act, screen } from 'expo-router/testing-library';

import sampleCatalog from '../../dev/sample-catalog/catalog.json';
import { createEmitter } from '../../src/utils/createEmitter';
import { buildStoredEntry } from '../support/buildStoredEntry';
import { createMemoryStorage } from '../support/createMemoryStorage';
import { buildQuoteCartEntry } from '../support/quoteCartEntry';
import { CART_LINES } from './support/cartStorage';
import { advanceTime, pressControl } from './support/interactions';
import { createConstantWatcher, renderApp } from './support/renderApp';

describe('thumbnail prefetching', () => {
  const products = Array.from({ length: 100 }, (_, index) => ({
    ...sampleCatalog.products[0],
    id: `id-${index}`,
    nameAr: `خامة ${index}`,
    imageKeys: [`image-${index}`],
    createdAt: -index,
  }));
  const categories = [{ ...sampleCatalog.categories[0], imageKey: 'category' }];
  const listPrefetchedUrls = () => Image.prefetch.mock.calls.map(([url]) => url);

  async function renderFavorites({ isConnectionExpensive = false, ...overrides } = {}) {
    NetInfo.fetch.mockResolvedValue({ details: { isConnectionExpensive } });
    jest
      .spyOn(Image, 'prefetch')
      .mockClear()
      .mockImplementation(() => new Promise((resolve) => setTimeout(resolve, 100, true)));
    renderApp('/favorites', {
      storage: createMemoryStorage(
        new Map([
          buildQuoteCartEntry([{ ...CART_LINES[0], productId: 'id-99' }]),
          buildStoredEntry('compareSelection', ['id-98']),
          buildStoredEntry('favorites', ['id-97', 'id-98']),
        ]),
      ),
      mediaStore: { urlFor: (imageKey) => imageKey },
      catalogApi: {
        watchRevision: createConstantWatcher({ revision: 1, isFromCache: false }),
        fetchChanges: async () => ({ products, categories }),
      },
      ...overrides,
    });
    await screen.findByText('خامة 97');
    // SessionEffects mounts after the first screen.
    await advanceTime(100);
  }

  test.each([
    [60, false],
    [20, true],
  ])(
    "requests %i thumbnails, the user's own first (metered: %s)",
    async (count, isConnectionExpensive) => {
      await renderFavorites({ isConnectionExpensive });
      await advanceTime(20_000);
      expect(listPrefetchedUrls()).toHaveLength(count);
      expect(listPrefetchedUrls().slice(0, 5)).toEqual([
        'image-99',
        'image-98',
        'image-97',
        'category',
        'image-0',
      ]);
    },
  );

  test('waits for 5 idle seconds, downloads one at a time and stops offline', async () => {
    const network = createEmitter();
    await renderFavorites({ connectivity: { watchConnection: network.subscribe } });
    await advanceTime(4000);
    await pressControl('قارن خامة 97', 'checkbox');
    await advanceTime(4900);
    expect(listPrefetchedUrls()).toEqual([]);
    await advanceTime(150);
    expect(listPrefetchedUrls()).toEqual(['image-99']);
    act(() => network.emit(false));
    await advanceTime(20_000);
    expect(listPrefetchedUrls()).toEqual(['image-99']);
  });
});

describe('stored contact details', () => {
  const COMPANY = { name: 'مرمر', phone: '0220000001', address: 'شق الثعبان' };

  /** Starts the app on Home and closes it. Resolves to the number of reads of the settings. */
  async function countStartReads(storage, companyRevision, company) {
    const watchCompanySettings = jest.fn(createConstantWatcher(company));
    renderApp('/', {
      storage,
      catalogApi: {
        watchRevision: createConstantWatcher({ revision: 1, companyRevision, isFromCache: false }),
        fetchChanges: async () => sampleCatalog,
        watchCompanySettings,
      },
    });
    await screen.findByText('الأقسام');
    await advanceTime(100);
    screen.unmount();
    return watchCompanySettings.mock.calls.length;
  }

  test('are read once per revision, and fill a Contact screen first opened offline', async () => {
    const storage = createMemoryStorage();
    expect(await countStartReads(storage, 0, null)).toBe(1);
    expect(await countStartReads(storage, 1, COMPANY)).toBe(1);
    expect(await countStartReads(storage, 1, COMPANY)).toBe(0);

    renderApp('/contact', {
      storage,
      connectivity: { watchConnection: createConstantWatcher(false) },
      catalogApi: {
        watchRevision: createConstantWatcher({ isFromCache: true }),
        watchCompanySettings: () => () => {},
      },
    });
    expect(await screen.findByText(COMPANY.address)).toBeOnTheScreen();
    expect(screen.getByText(new RegExp(COMPANY.phone))).toBeOnTheScreen();
  });
});
