import { Image } from 'expo-image';
import { act, fireEvent, screen, waitFor } from 'expo-router/testing-library';
import { Share } from 'react-native';

import sampleCatalog from '../../dev/sample-catalog/catalog.json';
import { createEmitter } from '../../src/utils/createEmitter';
import { advanceTime } from './support/interactions';
import { renderApp } from './support/renderApp';

const mockRenderedIds = new Set();

// The Profiler reports a render of any part of a card, and of the grid cell around it.
jest.mock('../../src/components/catalog/ProductCard', () => {
  const { Profiler } = jest.requireActual('react');
  const actual = jest.requireActual('../../src/components/catalog/ProductCard');
  return {
    ...actual,
    ProductCard: ({ product }) => (
      <Profiler id={product.id} onRender={(id) => mockRenderedIds.add(id)}>
        <actual.ProductCard product={product} />
      </Profiler>
    ),
  };
});

function createCatalogApi(catalog) {
  const snapshots = createEmitter();
  return {
    emitSnapshot: snapshots.emit,
    watchRevision(onData) {
      onData({ revision: 1, isFromCache: false });
      return snapshots.subscribe(onData);
    },
    fetchChanges: async () => catalog,
    restartConnection: jest.fn(),
  };
}

test('5,000 products mount a few cards, and a tick or a favorite renders only its own', async () => {
  const products = Array.from({ length: 5000 }, (_, index) => ({
    ...sampleCatalog.products[0],
    id: `id-${index}`,
    nameAr: `خامة ${index}`,
    createdAt: -index,
  }));
  renderApp('/catalog', { catalogApi: createCatalogApi({ ...sampleCatalog, products }) });
  await screen.findByText('خامة 0');
  await advanceTime(1000);
  expect(mockRenderedIds.size).toBeLessThan(20);

  mockRenderedIds.clear();
  fireEvent.press(screen.getByRole('checkbox', { name: 'قارن خامة 1' }));
  fireEvent.press(screen.getByRole('button', { name: 'أضف خامة 2 إلى المفضلة' }));
  await advanceTime(1000);
  expect([...mockRenderedIds]).toEqual(['id-1', 'id-2']);
  expect(screen.getByText('1 من 3')).toBeOnTheScreen();
});

test('the thumbnail stays when the zoom rendition cannot be loaded', async () => {
  renderApp('/product/galala', {
    mediaStore: { urlFor: (imageKey, rendition) => `https://images.test/${imageKey}/${rendition}` },
  });
  const queryZoomImage = () =>
    screen.UNSAFE_getAllByType(Image).find(({ props }) => props.source.endsWith('/zoom'));
  await waitFor(() => expect(queryZoomImage()).toBeDefined());
  act(() => queryZoomImage().props.onError());
  expect(queryZoomImage()).toBeUndefined();
  const labelledImage = screen
    .UNSAFE_getAllByType(Image)
    .find(({ props }) => props.accessibilityLabel === 'الصورة 1 من 2');
  expect(labelledImage.props.source).toBe('https://images.test/galala-slab/thumbnail');
});

test('Share opens the system sheet with the link', async () => {
  const share = jest.spyOn(Share, 'share').mockResolvedValue({});
  renderApp('/product/galala', { settings: { webBaseUrl: 'https://shop.example' } });
  fireEvent.press(await screen.findByRole('button', { name: 'مشاركة' }));
  expect(share).toHaveBeenCalledWith({ message: 'جلالة\nhttps://shop.example/product/galala' });
});

test('reconnects when the network returns, then periodically until the server responds', async () => {
  const catalogApi = createCatalogApi(sampleCatalog);
  const network = createEmitter();
  renderApp('/', { catalogApi, connectivity: { watchConnection: network.subscribe } });
  await screen.findByText('الأقسام');
  act(() => network.emit(false));
  act(() => catalogApi.emitSnapshot({ revision: 1, isFromCache: true }));
  await advanceTime(60_000);
  expect(catalogApi.restartConnection).toHaveBeenCalledTimes(0);

  act(() => network.emit(true));
  expect(catalogApi.restartConnection).toHaveBeenCalledTimes(1);
  await advanceTime(20_000);
  expect(catalogApi.restartConnection).toHaveBeenCalledTimes(2);

  act(() => catalogApi.emitSnapshot({ revision: 1, isFromCache: false }));
  await advanceTime(60_000);
  expect(catalogApi.restartConnection).toHaveBeenCalledTimes(2);
});
