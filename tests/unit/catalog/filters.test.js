import * as fc from 'fast-check';

import sampleCatalog from '../../../dev/sample-catalog/catalog.json';
import {
  countFacets,
  createSearchIndex,
  EMPTY_FILTERS,
  queryCatalog,
  selectProducts,
} from '../../../src/utils/search/index.js';

const products = sampleCatalog.products.map((product, index) => ({
  ...product,
  createdAt: -index,
}));
const searchIndex = createSearchIndex(products);

const readValues = (product, facetName) =>
  facetName === 'thicknessMm' ? product.thicknessesMm : [product[facetName]].flat();

const listValues = (facetName) =>
  [...new Set(products.flatMap((product) => readValues(product, facetName)))].filter(Boolean);

function filterByScan(query, filters) {
  const queryMatches = queryCatalog(searchIndex, query);
  return products.filter(
    (product) =>
      queryMatches.includes(product) &&
      Object.entries(filters).every(
        ([facetName, values]) =>
          values.length === 0 ||
          readValues(product, facetName).some((value) => values.includes(value)),
      ),
  );
}

test('filters and facet counts equal those of a scan, for any query and selection', () => {
  const filtersArbitrary = fc.record(
    Object.fromEntries(
      Object.keys(EMPTY_FILTERS).map((facetName) => [
        facetName,
        fc.subarray(listValues(facetName)),
      ]),
    ),
    { requiredKeys: [] },
  );
  fc.assert(
    fc.property(fc.constantFrom('', 'رخام', 'مصر', 'ا'), filtersArbitrary, (query, filters) => {
      const selection = selectProducts(searchIndex, { query, filters, sortOrder: 'newest' });
      expect(selection.products).toEqual(filterByScan(query, filters));
      const facetCounts = countFacets(searchIndex, selection.exclusionMasks);
      for (const facetName of Object.keys(EMPTY_FILTERS)) {
        const countByScan = (value) => [
          value,
          filterByScan(query, { ...filters, [facetName]: [value] }).length,
        ];
        expect(facetCounts[facetName]).toEqual(new Map(listValues(facetName).map(countByScan)));
      }
    }),
    { seed: 2, numRuns: 100 },
  );
});

test('sorts by name in Arabic order, with numbers by value and Latin names last', () => {
  const expected = [
    'أبيض',
    'احمر',
    'إمبريال',
    'بيج',
    'جلالة 2',
    'جلالة ١٠',
    'جَندولا',
    'حلايب',
    'هودي',
    'وردي',
    'ياسمين',
    'Botticino',
  ];
  const index = createSearchIndex(
    [...expected].reverse().map((nameAr) => ({ ...products[0], id: nameAr, nameAr })),
  );
  expect(selectProducts(index, { sortOrder: 'name' }).products.map(({ nameAr }) => nameAr)).toEqual(
    expected,
  );
});

test('sorts newest first when there is no query to rank by', () => {
  expect(selectProducts(searchIndex, {}).products).toEqual(products);
});

test.each([
  ['lowestTier', [1, 2, 3, 4, undefined]],
  ['highestTier', [4, 3, 2, 1, undefined]],
])('%s lists the tiers as %j', (sortOrder, expectedTiers) => {
  expect(selectProducts(searchIndex, { sortOrder }).products).toEqual(
    expectedTiers.flatMap((tier) => products.filter(({ priceTier }) => priceTier === tier)),
  );
});
