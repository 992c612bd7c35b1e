import { act, screen } from 'expo-router/testing-library';

import sampleCatalog from '../../dev/sample-catalog/catalog.json';
import { createCatalogImportApi } from '../../src/services/backend/catalogImportApi';
import { pressControl, typeText } from './support/interactions';
import { createConstantWatcher, createStaffServices, renderApp } from './support/renderApp';

const createCatalogApi = (products) => ({
  watchRevision: createConstantWatcher({ revision: 1 }),
  watchCompanySettings: createConstantWatcher(null),
  fetchChanges: async () => ({ ...sampleCatalog, products }),
});

test('a catalog without uses or tiers offers neither, and Home omits empty categories', async () => {
  const product = { ...sampleCatalog.products[0], suitableUses: undefined, priceTier: undefined };
  renderApp('/', { catalogApi: createCatalogApi([product]) });
  await screen.findByText('رخام مصري');
  expect(screen.queryByText('رخام مستورد')).toBeNull();
  expect(screen.queryByLabelText('اختر بالاستخدام')).toBeNull();

  await pressControl('عرض الكل');
  await pressControl(/^الترتيب/);
  expect(await screen.findAllByRole('radio')).toHaveLength(2);
  await pressControl('الاسم', 'radio');
  await pressControl(/^الفلاتر/);
  await screen.findByText('التشطيب');
  expect(screen.queryAllByLabelText(/الاستخدامات|مستوى السعر/)).toEqual([]);
});

test("a list's thickness reaches Add to quote after the catalog changes behind the stone", async () => {
  let reportRevision;
  renderApp('/catalog?query=كرارة 30 مم', {
    catalogApi: {
      ...createCatalogApi(sampleCatalog.products),
      watchRevision(onData) {
        reportRevision = onData;
        return createConstantWatcher({ revision: 1 })(onData);
      },
    },
  });
  await pressControl('كرارة إيطالي');
  await screen.findByText('أضف إلى طلب السعر');
  await act(async () => reportRevision({ revision: 2 }));
  await pressControl('أضف إلى طلب السعر');
  expect(await screen.findByRole('radio', { name: /30.mm/ })).toBeChecked();
});

test('tiers for 5,000 products are previewed, keep those set before, and carry no price', async () => {
  const products = Array.from({ length: 5000 }, (_, index) => ({
    ...sampleCatalog.products[0],
    id: `id-${index}`,
    nameAr: `حجر ${index}`,
    priceTier: index === 0 ? 4 : undefined,
    revision: 1,
  }));
  const pricesById = new Map(
    products.map(({ id }, index) => [id, { 20: [613, 1213, 3013, 6013][index % 4] }]),
  );
  const callFunction = jest
    .fn(async () => ({ rejections: [] }))
    .mockResolvedValueOnce({ rejections: [{ productId: 'id-4', code: 'stale-revision' }] });
  renderApp('/admin/products/tiers', {
    ...createStaffServices(),
    catalogApi: createCatalogApi(products),
    priceApi: { fetchAllPrices: async () => pricesById },
    catalogImportApi: createCatalogImportApi({ callFunction }),
  });
  await screen.findByDisplayValue('1213');
  expect(screen.getAllByText('بلا مستوى').length).toBeLessThan(30);
  await typeText('متوسط حتى', '500');
  await screen.findByText('لا يقل عن حد المستوى السابق.');
  expect(screen.getByRole('button', { name: /^تطبيق/ })).toBeDisabled();

  await typeText('متوسط حتى', '٢٠٠٠');
  expect(callFunction).not.toHaveBeenCalled();
  await pressControl('تطبيق: 4,999 خامة');
  await screen.findByText('حُفظ مستوى السعر: 4,998 خامة');
  expect(screen.getByText(/عُدّلت بعد المعاينة.*حجر 4/)).toBeOnTheScreen();
  const edits = callFunction.mock.calls.flatMap(([, data]) => data.products);
  expect(
    Object.fromEntries(edits.map(({ productId, product }) => [productId, product.priceTier])),
  ).toEqual(Object.fromEntries(products.map(({ id }, index) => [id, (index % 4) + 1]).slice(1)));
  expect(JSON.stringify(edits).match(/"price(?!Tier)/)).toBeNull();
});
