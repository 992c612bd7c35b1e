import { act, screen } from 'expo-router/testing-library';

import sampleCatalog from '../../dev/sample-catalog/catalog.json';
import { createEmitter } from '../../src/utils/createEmitter';
import { createConstantWatcher, createStaffServices, renderApp } from './support/renderApp';

test('5,000 products read the prices of a few rows, and a changed product only its own', async () => {
  const products = Array.from({ length: 5000 }, (_, index) => ({
    ...sampleCatalog.products[0],
    thicknessesMm: [20],
    createdAt: -index,
    id: `id-${index}`,
  }));
  const revisions = createEmitter();
  const fetchChanges = jest.fn(async () => ({ ...sampleCatalog, products }));
  const fetchPrices = jest.fn(async () => new Map([['id-0', { 20: 650 }]]));
  renderApp('/admin/products', {
    ...createStaffServices(),
    adminApi: {},
    catalogApi: {
      fetchChanges,
      watchRevision(onData) {
        onData({ revision: 1 });
        return revisions.subscribe(onData);
      },
    },
    priceApi: { fetchPrices, watchLatestAdjustment: createConstantWatcher(null) },
  });
  await screen.findByText('650');
  expect(fetchPrices.mock.calls.flat(2).length).toBeLessThan(20);

  fetchPrices.mockClear().mockResolvedValue(new Map([['id-0', { 20: 715 }]]));
  fetchChanges.mockResolvedValue({ categories: [], products: [{ ...products[0], revision: 2 }] });
  await act(async () => revisions.emit({ revision: 2 }));
  await screen.findByText('715');
  expect(fetchPrices.mock.calls).toEqual([[['id-0']]]);
});
