import { screen, within } from 'expo-router/testing-library';
import { Modal, Share } from 'react-native';

import sampleCatalog from '../../dev/sample-catalog/catalog.json';
import { buildStoredEntry } from '../support/buildStoredEntry';
import { createMemoryStorage } from '../support/createMemoryStorage';
import { doubleTapControls, pressControl, typeText } from './support/interactions';
import { createConstantWatcher, renderApp } from './support/renderApp';

const EXTRA_PRODUCTS = Array.from({ length: 51 }, (_, index) => ({
  ...sampleCatalog.products[0],
  id: `extra-${index}`,
  nameAr: `خامة ${index}`,
}));
const PRODUCTS = sampleCatalog.products.map((product) => ({
  ...product,
  active: product.id !== 'samaha',
}));
const share = jest.spyOn(Share, 'share');

/** `ownIds` are the favorites and the compare selection. Returns a reader of the stored lists. */
function renderLists(url, ownIds, { products = PRODUCTS, ...overrides } = {}) {
  const entries = new Map(
    ['favorites', 'compareSelection'].map((name) => buildStoredEntry(name, ownIds)),
  );
  renderApp(url, {
    settings: { webBaseUrl: 'https://shop.example/' },
    storage: createMemoryStorage(entries),
    catalogApi: {
      watchRevision: createConstantWatcher({ revision: 1, isFromCache: false }),
      fetchChanges: async () => ({ ...sampleCatalog, products }),
    },
    ...overrides,
  });
  return (name) => JSON.parse(entries.get(`marmar.${name}`)).value;
}

async function readSharedLines() {
  share.mockResolvedValue({});
  await pressControl('مشاركة');
  return share.mock.lastCall[0].message.split('\n');
}

test('a double tap removes one favorite, and Undo restores its position', async () => {
  const readIds = renderLists('/favorites', ['volakas', 'galala', 'calacatta']);
  await doubleTapControls('إزالة جلالة من المفضلة', 'إزالة كلاكتا من المفضلة');
  expect(readIds('favorites')).toEqual(['volakas', 'calacatta']);
  await pressControl('تراجع');
  expect(readIds('favorites')).toEqual(['volakas', 'galala', 'calacatta']);
});

describe.each([
  ['/favorites', 'favorites', '/shortlist'],
  ['/compare', 'compareSelection', '/compare'],
])('%s', (url, listName, sharedPath) => {
  test('names an archived stone until it is removed, and leaves it out of the link', async () => {
    const readIds = renderLists(url, ['galala', 'samaha', 'calacatta']);
    expect((await readSharedLines()).slice(1)).toEqual([
      'جلالة، كلاكتا',
      `https://shop.example${sharedPath}?ids=galala,calacatta`,
    ]);
    expect(screen.getByLabelText('«سماحة» لم تعد متاحة')).toBeOnTheScreen();
    await pressControl('إزالة سماحة من القائمة');
    expect(readIds(listName)).toEqual(['galala', 'calacatta']);
  });

  test("its link changes the recipient's lists only on Save", async () => {
    const readIds = renderLists(`${sharedPath}?ids=galala,unknown,samaha,galala,calacatta`, [
      'volakas',
    ]);
    expect(await screen.findByText('خامات لم نجدها في الكتالوج: 1')).toBeOnTheScreen();
    expect(screen.getAllByLabelText('جلالة')).toHaveLength(1);
    expect(screen.queryByLabelText('فولاكس')).toBeNull();
    await pressControl('إزالة سماحة من القائمة');
    expect(screen.queryByText('سماحة')).toBeNull();
    expect(readIds('favorites')).toEqual(['volakas']);

    await pressControl('احفظ الكل في المفضلة');
    expect(readIds('favorites')).toEqual(['galala', 'calacatta', 'volakas']);
    expect(readIds('compareSelection')).toEqual(['volakas']);
  });
});

test('without webBaseUrl the stones are shared as text', async () => {
  renderLists('/favorites', ['galala'], { settings: {} });
  expect(await readSharedLines()).toEqual(['خامات اخترتها', 'جلالة: رخام · لامع · مصر']);
});

test('a link holds the first 50 favorites, and the sender is told', async () => {
  const ids = EXTRA_PRODUCTS.map(({ id }) => id);
  renderLists('/favorites', ids, { products: EXTRA_PRODUCTS });
  expect((await readSharedLines()).at(-1).split('=')[1]).toBe(ids.slice(0, 50).join(','));
  expect(screen.getByText('شملت المشاركة أول 50 خامة فقط')).toBeOnTheScreen();
});

test('a comparison link with four stones shows three and says so', async () => {
  renderLists('/compare?ids=galala,calacatta,silvia,volakas', []);
  expect(await screen.findByText('نعرض أول 3 خامات من 4.')).toBeOnTheScreen();
  expect(screen.queryByLabelText('فولاكس')).toBeNull();
});

test("Compare's picker offers no stone that is already compared", async () => {
  renderLists('/compare', ['galala']);
  await pressControl('أضف خامة');
  await typeText(/^ابحث/, 'جلالة');
  const picker = within(screen.UNSAFE_getByType(Modal));
  expect(picker.getByLabelText(/^جلالة ./)).toBeOnTheScreen();
  expect(picker.queryByLabelText('جلالة')).toBeNull();
});
