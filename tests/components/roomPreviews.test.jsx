import { Image } from 'expo-image';
import { act, screen } from 'expo-router/testing-library';

import sampleCatalog from '../../dev/sample-catalog/catalog.json';
import { shareImage } from '../../src/services/shareImage';
import { pressControl } from './support/interactions';
import { createConstantWatcher, renderApp } from './support/renderApp';

jest.mock('../../src/services/shareImage', () => ({ shareImage: jest.fn(async () => {}) }));

const [galala] = sampleCatalog.products;

function renderCatalog(url, products) {
  return renderApp(url, {
    settings: { webBaseUrl: 'https://shop.example' },
    catalogApi: {
      watchRevision: createConstantWatcher({ revision: 1, isFromCache: false }),
      watchCompanySettings: createConstantWatcher(null),
      fetchChanges: async () => ({ ...sampleCatalog, products }),
    },
  });
}

async function openProduct(fields) {
  const services = renderCatalog('/product/galala', [
    { ...galala, textureImageKey: 'galala-slab', ...fields },
  ]);
  await screen.findByRole('button', { name: 'عرض بملء الشاشة' });
  return services;
}

const listSceneNames = () =>
  screen
    .queryAllByRole('button', { name: /صورة توضيحية/ })
    .map(({ props }) => props.accessibilityLabel.split('،')[0]);

test.each([
  ['the scenes of its uses', { suitableUses: ['stairs', 'floor', 'facade'] }, ['أرضية', 'سلم']],
  ['every scene without uses', { suitableUses: undefined }, ['أرضية', 'مطبخ', 'سلم', 'حمام']],
  ['no scene for outdoor uses', { suitableUses: ['outdoor'] }, []],
  ['no scene without a marked photo', { textureImageKey: undefined }, []],
])('Product Detail shows %s', async (_, fields, expectedNames) => {
  await openProduct(fields);
  expect(listSceneNames()).toEqual(expectedNames);
  expect(screen.queryByText('صور توضيحية') !== null).toBe(expectedNames.length > 0);
});

test('a preview that fails to load is left out', async () => {
  await openProduct({ suitableUses: ['floor', 'stairs'] });
  const { props } = screen
    .UNSAFE_getAllByType(Image)
    .find((image) => image.props.source.endsWith('/galala-slab_marble_floor_v1'));
  act(() => props.onError());
  expect(listSceneNames()).toEqual(['سلم']);
});

test('the viewer shares the current scene, named as an illustration', async () => {
  const { mediaStore } = await openProduct({ suitableUses: ['floor', 'stairs'] });
  await pressControl('أرضية، صورة توضيحية');
  await pressControl('سلم', 'radio');
  await pressControl('مشاركة الصورة');
  expect(shareImage).toHaveBeenCalledWith(mediaStore, 'galala-slab_marble_stairs_v1', {
    title: 'جلالة - سلم، صورة توضيحية',
    text: 'سلم، صورة توضيحية\nجلالة\nhttps://shop.example/product/galala',
  });
});

test('Compare switches all stones to one scene, and labels an unsuitable or unmarked one', async () => {
  const products = [
    {
      id: 'first',
      nameAr: 'الأولى',
      textureImageKey: 'first',
      type: 'granite',
      suitableUses: ['kitchen'],
    },
    { id: 'second', nameAr: 'الثانية', textureImageKey: 'second', suitableUses: ['floor'] },
    { id: 'third', nameAr: 'الثالثة' },
  ].map((fields) => ({ ...galala, imageKeys: [fields.id], ...fields }));
  const listPreviewKeys = () =>
    screen.UNSAFE_getAllByType(Image).flatMap(({ props }) => props.source.match(/\w+_v1$/) ?? []);
  renderCatalog('/catalog', products);
  for (const { nameAr } of products) await pressControl(`قارن ${nameAr}`, 'checkbox');
  await pressControl('قارن الآن');
  expect(listPreviewKeys()).toEqual([]);

  await pressControl('مطبخ', 'radio');
  expect(listPreviewKeys()).toEqual(['first_granite_kitchen_v1', 'second_marble_kitchen_v1']);
  expect(screen.getByText('لا يُنصح بها')).toBeOnTheScreen();
  expect(screen.getByText('بلا معاينة')).toBeOnTheScreen();
});
