import sampleCatalog from '../../../dev/sample-catalog/catalog.json';
import { createPhotoMatcher } from '../../../src/utils/createPhotoMatcher.js';

const findIds = (fileName, products = sampleCatalog.products) =>
  createPhotoMatcher(products)(fileName)
    .candidates.map(({ id }) => id)
    .sort();

test.each([
  ['galala.jpg', 'galala'],
  ['GALALA-1.JPG', 'galala'],
  ['galala_002.jpeg', 'galala'],
  ['Galala (3).HEIC', 'galala'],
  ['galala slab 2 - Copy.jpg.png', 'galala'],
  ['الجلاله ٢.jpg', 'galala'],
  ['galala-extra-1.jpg', 'galala-extra'],
  ['رخام جلالة.jpg', 'galala'],
  ['Red Aswan granite 2.jpg', 'red-aswan'],
  ['Sinai Pearl Dark.jpg', 'triesta-grey'],
  ['احمر_اسوان_لوح.webp', 'red-aswan'],
  ['أحمر أسوان.jpg'.normalize('NFD'), 'red-aswan'],
])('matches %s to %s', (fileName, expectedId) => {
  expect(findIds(fileName)).toEqual([expectedId]);
});

test('matches every sample image to its own product', () => {
  for (const { id, imageKeys } of sampleCatalog.products) {
    for (const imageKey of imageKeys) expect(findIds(`${imageKey}.webp`)).toEqual([id]);
  }
});

test.each([
  'IMG_2041.jpg',
  'carrara.jpg',
  'galala cream.jpg',
  'galala 603.jpg',
  'galal.jpg',
  'جرانيت جلالة.jpg',
  'رخام.jpg',
  'slab-1.jpg',
  '.jpg',
  '',
])('matches no product to "%s"', (fileName) => {
  expect(findIds(fileName)).toEqual([]);
});

test('lists every product that a name or its suffix can mean', () => {
  const products = [
    { id: 'a', nameAr: 'صني' },
    { id: 'b', nameAr: 'صني 2' },
    { id: 'c', nameAr: 'جلالة' },
    { id: 'd', nameAr: 'جلالة مطفي', aliases: ['جلاله'] },
  ];
  expect(findIds('صني-2.jpg', products)).toEqual(['a', 'b']);
  expect(findIds('صني-3.jpg', products)).toEqual(['a']);
  expect(findIds('جلالة.jpg', products)).toEqual(['c', 'd']);
});

test('the stone type may be in the file name or in the product name alone', () => {
  const products = [
    { id: 'a', nameAr: 'ستاتوريو', type: 'marble' },
    { id: 'b', nameAr: 'رخام أخضر هندي', type: 'marble' },
    { id: 'c', nameAr: 'جرانيت أخضر هندي', type: 'granite' },
  ];
  expect(findIds('رخام ستاتوريو.jpg', products)).toEqual(['a']);
  expect(findIds('جرانيت أخضر هندي.jpg', products)).toEqual(['c']);
  expect(findIds('أخضر هندي.jpg', products)).toEqual(['b', 'c']);
});
