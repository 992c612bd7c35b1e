import { DomainError } from '@marmar/domain';
import { act, screen } from 'expo-router/testing-library';

import { createFakeMediaStore } from '../../dev/fakes/createFakeMediaStore';
import sampleCatalog from '../../dev/sample-catalog/catalog.json';
import { pressControl } from './support/interactions';
import {
  createConstantWatcher,
  createPriceApi,
  createStaffServices,
  renderApp,
} from './support/renderApp';

const CONNECTION_ERROR = new DomainError('unreachable', 'the call timed out');
const products = Array.from({ length: 7 }, (_, index) => ({
  ...sampleCatalog.products[0],
  id: `id-${index}`,
  nameAr: `خامة ${index}`,
  revision: 1,
  imageKeys: index === 5 ? [] : [`slab-${index}`, `room-${index}`],
  ...(index === 6 && { textureImageKey: 'slab-6' }),
}));

function renderAsStaff(url) {
  const saves = [];
  const services = renderApp(url, {
    ...createStaffServices(),
    catalogApi: {
      watchRevision: createConstantWatcher({ revision: 1, isFromCache: false }),
      watchCompanySettings: createConstantWatcher(null),
      fetchChanges: async () => ({ ...sampleCatalog, products }),
    },
    priceApi: { ...createPriceApi({}), watchLatestAdjustment: () => {} },
    adminApi: {
      saveProduct: jest.fn(async () => ({ revision: 2 })),
      fetchProduct: async (productId) => products.find(({ id }) => id === productId),
      updateProduct: (product, { textureImageKey }) =>
        new Promise((resolve, reject) => saves.push({ textureImageKey, resolve, reject })),
    },
    mediaStore: {
      ...createFakeMediaStore((imageKey) => `https://images.test/${imageKey}`),
      createPreviews: jest.fn(async () => ({})),
    },
  });
  return { ...services, saves };
}

const queryPreviews = () => screen.queryAllByRole('button', { name: /صورة توضيحية/ });

describe('the product form', () => {
  test('shows the previews of a marked photo before saving, after a retry too', async () => {
    const { adminApi, mediaStore } = renderAsStaff('/admin/products/id-0');
    mediaStore.createPreviews.mockRejectedValueOnce(CONNECTION_ERROR);
    await pressControl('صورة السطح: الصورة 1', 'checkbox');
    expect(queryPreviews()).toHaveLength(0);
    await pressControl('إعادة المحاولة');
    expect(queryPreviews()).toHaveLength(4);

    await pressControl('صورة السطح: الصورة 2', 'checkbox');
    expect(mediaStore.createPreviews).toHaveBeenLastCalledWith(
      expect.objectContaining({ textureImageKey: 'room-0', type: 'marble' }),
    );
    await pressControl('حفظ');
    expect(adminApi.saveProduct.mock.calls[0][0].product.textureImageKey).toBe('room-0');
  });

  test('clears the mark when its photo is removed', async () => {
    const { adminApi } = renderAsStaff('/admin/products/id-6');
    await pressControl('إزالة الصورة 1');
    expect(queryPreviews()).toHaveLength(0);
    await pressControl('حفظ');
    const { imageKeys, textureImageKey } = adminApi.saveProduct.mock.calls[0][0].product;
    expect({ imageKeys, textureImageKey }).toEqual({ imageKeys: ['room-6'] });
  });
});

test('marking many shows progress, stops on request and retries only what is not saved', async () => {
  const { saves } = renderAsStaff('/admin/products/previews');
  const listSavedKeys = () => saves.map(({ textureImageKey }) => textureImageKey);
  await pressControl('خامة 1، الصورة 2', 'checkbox');
  await pressControl('اختيار الصورة الأولى للكل');
  await pressControl('إنشاء المعاينات (5)');
  await act(async () => saves[0].resolve({ revision: 2 }));
  expect(screen.getByText('جارٍ إنشاء المعاينات: بقي 4 من 5')).toBeOnTheScreen();
  expect(queryPreviews()).toHaveLength(4);

  await pressControl('إيقاف');
  await act(async () => saves.slice(1).forEach(({ reject }) => reject(CONNECTION_ERROR)));
  expect(listSavedKeys()).toEqual(['room-1', 'slab-0', 'slab-2', 'slab-3']);

  saves.length = 0;
  await pressControl('إنشاء المعاينات (4)');
  await act(async () => saves.forEach(({ resolve }) => resolve({ revision: 3 })));
  await act(async () => saves[3].reject(CONNECTION_ERROR));
  expect(screen.getByText('تعذّر إنشاء المعاينات: خامة واحدة.')).toBeOnTheScreen();

  await pressControl('إعادة المحاولة');
  await act(async () => saves[4].resolve({ revision: 4 }));
  expect(listSavedKeys()).toEqual(['slab-0', 'slab-2', 'slab-3', 'slab-4', 'slab-4']);
  expect(screen.getByText('اكتملت المعاينات: 5 خامات.')).toBeOnTheScreen();
});
