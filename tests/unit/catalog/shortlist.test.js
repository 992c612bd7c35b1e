import { parseSharedIds, resolveShortlist } from '../../../src/utils/shortlist.js';

test.each([
  [undefined, []],
  [',,', []],
  ['b,a,b', ['b', 'a']],
  [
    ['a,b', 'c'],
    ['a', 'b', 'c'],
  ],
  ['red-aswan، galala_2.شكرا', ['red-aswan', 'galala_2']],
])('parseSharedIds(%j) returns %j', (idsParameter, expectedIds) => {
  expect(parseSharedIds(idsParameter)).toEqual(expectedIds);
});

test('unknown and archived ids do not count toward maxCount', () => {
  const products = ['a', 'b', 'c', 'd'].map((id) => ({ id, active: id !== 'a' }));
  const productsById = new Map(products.map((product) => [product.id, product]));
  expect(resolveShortlist(['__proto__', 'a', 'd', 'c', 'b'], productsById, 2)).toEqual({
    products: [products[3], products[2]],
    archivedProducts: [products[0]],
    unknownCount: 1,
    omittedCount: 1,
  });
});
