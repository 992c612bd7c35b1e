import { tokenizeText } from '@marmar/domain/tokenize';
import * as fc from 'fast-check';

import sampleCatalog from '../../../dev/sample-catalog/catalog.json';
import {
  addRecentSearch,
  createIndexBuilder,
  createSearchIndex,
  findSimilarProducts,
  queryCatalog,
} from '../../../src/utils/search/index.js';

const searchIndex = createSearchIndex(sampleCatalog.products);
const searchIds = (query) => queryCatalog(searchIndex, query).map((product) => product.id);

const BLACK_GRANITE_IDS = ['absolute-black', 'black-aswan', 'black-galaxy'];
const EMPERADOR_IDS = ['emperador-dark', 'emperador-light'];
const ITALIAN_IDS = ['bianco-carrara', 'botticino', 'breccia-daino', 'calacatta'];

describe('tokenizeText', () => {
  test.each([
    ['أَحْمَر  أسـوان', ['احمر', 'اسوان']],
    ['الجلالة، إيطالى', ['جلاله', 'ايطالي']],
    ['الألباستر ألباستر', ['باستر', 'باستر']],
    ['ﺟﻼﻟﺔ کشمیر', ['جلاله', 'كشمير']],
    ['Crème MARFIL-٢٠', ['creme', 'marfil', '20']],
    ['جلا\u200Fلة', ['جلاله']],
    ['(.*) 🙂', []],
  ])('reads %s as %j', (text, expected) => {
    expect(tokenizeText(text)).toEqual(expected);
  });
});

describe('queryCatalog', () => {
  test.each(['جلاله', 'الجلالة', 'جَلالة', 'جلالـــة', 'GALALA'])(
    'lists galala, then galala-extra, for %s',
    (query) => {
      expect(searchIds(query)).toEqual(['galala', 'galala-extra']);
    },
  );

  test.each([
    ['احمر اسوان', ['red-aswan']],
    ['اسوان احمر', ['red-aswan']],
    ['carrara', ['bianco-carrara', 'mugla-white']],
    ['carara', ['bianco-carrara', 'mugla-white']],
    ['جرانيت اسود', BLACK_GRANITE_IDS],
    ['الغرانيت الأسود', BLACK_GRANITE_IDS],
    ['black granite', BLACK_GRANITE_IDS],
    ['ايطاليا', ITALIAN_IDS],
    ['italian marble', ITALIAN_IDS],
    ['finland', ['baltic-brown']],
    ['رخام ايطالى', ITALIAN_IDS],
    ['جرانيت فنلندي', ['baltic-brown']],
    ['معتق', ['samaha', 'triesta-beige']],
    ['امبرادر', EMPERADOR_IDS],
    ['امبرداور', EMPERADOR_IDS],
    ['حلابي', ['halayeb', 'new-halayeb']],
    ['كرارا تركي', ['mugla-white']],
    ['سيراميك', []],
    ['رخام احمر', []],
  ])('finds for %s exactly %j', (query, expected) => {
    expect(searchIds(query).sort()).toEqual(expected);
  });

  test('ranks each product first for its own name', () => {
    const firstIds = sampleCatalog.products.map(({ nameAr }) => searchIds(nameAr)[0]);
    expect(firstIds).toEqual(sampleCatalog.products.map(({ id }) => id));
  });

  test('keeps a product in the results at every keystroke of its name and aliases', () => {
    const failedQueries = sampleCatalog.products.flatMap(({ id, nameAr, aliases }) =>
      [nameAr, ...aliases]
        .flatMap((name) => [...name].map((_, index) => name.slice(0, index + 1)))
        .filter((query) => !searchIds(query).includes(id)),
    );
    expect(failedQueries).toEqual([]);
  });

  test('never treats another number as a typo', () => {
    const product = { ...sampleCatalog.products[0], nameAr: 'جرانيت G603' };
    const index = createSearchIndex([product]);
    expect(queryCatalog(index, 'g ٦٠٣')).toEqual([product]);
    expect(queryCatalog(index, 'G602')).toEqual([]);
  });

  test('lists every product for a query without words', () => {
    expect(searchIds(' ؟ ')).toHaveLength(sampleCatalog.products.length);
  });

  test('returns distinct products for any text, and none from an empty catalog', () => {
    const emptyIndex = createSearchIndex([]);
    const arabicText = fc.string({ unit: fc.constantFrom(...'ال جرسوأةي'), maxLength: 300 });
    fc.assert(
      fc.property(fc.oneof(fc.string({ unit: 'binary' }), arabicText), (query) => {
        const ids = searchIds(query);
        expect(new Set(ids).size).toBe(ids.length);
        expect(queryCatalog(emptyIndex, query)).toEqual([]);
      }),
      { seed: 3 },
    );
  });
});

test('findSimilarProducts ranks the same color and type first and omits the product', () => {
  const product = sampleCatalog.products.find(({ id }) => id === 'black-galaxy');
  expect(findSimilarProducts(searchIndex, product, 3).map(({ id }) => id)).toEqual([
    'absolute-black',
    'black-aswan',
    'nero-marquina',
  ]);
});

describe('addRecentSearch', () => {
  test('moves another spelling of a query to the front', () => {
    expect(addRecentSearch(['كرارة', 'الجلالة'], ' جلاله ')).toEqual(['جلاله', 'كرارة']);
  });

  test('ignores a single letter and keeps the latest 8 queries', () => {
    const queries = ['10', '11', '12', '13', '14', '15', '16', '17', '18', 'ج'];
    expect(queries.reduce(addRecentSearch, [])).toEqual(queries.slice(1, 9).reverse());
  });
});

test('an index that is needed after any number of steps is complete, and is built once', () => {
  const products = Array.from({ length: 20 }, (_, copyIndex) =>
    sampleCatalog.products.map((product) => ({ ...product, id: `${product.id}-${copyIndex}` })),
  ).flat();
  for (const stepCount of [0, 1, 3, 50]) {
    const { runStep, getIndex } = createIndexBuilder(products);
    const stepResults = Array.from({ length: stepCount }, runStep);
    expect(stepResults.every(Boolean)).toBe(stepCount < 50);
    expect(queryCatalog(getIndex(), 'ايطاليا')).toHaveLength(20 * ITALIAN_IDS.length);
    expect(getIndex()).toBe(getIndex());
  }
});
