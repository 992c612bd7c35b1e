import sampleCatalog from '../../../dev/sample-catalog/catalog.json';
import { createSearchIndex, selectProducts } from '../../../src/utils/search/index.js';

const { products, categories } = sampleCatalog;
const searchIndex = createSearchIndex(products, { categories });
const listIds = (matches) => matches.map(({ id }) => id).sort();

/** The ids of the sample stones that have one of the given values in every field. */
const findIds = (fields) =>
  listIds(
    products.filter((product) =>
      Object.entries(fields).every(([name, values]) =>
        [values].flat().some((value) => [product[name]].flat().includes(value)),
      ),
    ),
  );

function runQuery(query, index = searchIndex) {
  const selection = selectProducts(index, { query });
  return { ids: listIds(selection.products), omittedWords: selection.omittedWords };
}

const GALALA_IDS = ['galala', 'galala-extra'];

// The queries and their expected results are model-labelled.
test.each([
  ['عايز رخام للمطبخ', findIds({ suitableUses: 'kitchen' })],
  ['رخامة مطبخ سودا', findIds({ suitableUses: 'kitchen', colorFamily: 'black' })],
  ['جرانيت للسلم', findIds({ suitableUses: 'stairs', type: 'granite' })],
  ['رخام درج', findIds({ suitableUses: 'stairs', type: 'marble' })],
  ['ارضيات بيج', findIds({ suitableUses: 'floor', colorFamily: 'beige' })],
  ['رخام حمام ابيض', findIds({ suitableUses: 'bathroom', colorFamily: 'white', type: 'marble' })],
  ['حجر واجهات', findIds({ suitableUses: 'facade' })],
  ['جرانيت للجنينه', findIds({ suitableUses: 'outdoor', type: 'granite' })],
  ['رخام ريسبشن', findIds({ suitableUses: 'floor', type: 'marble' })],
  ['سعر متر الجلاله', GALALA_IDS],
  ['بكام الجلاكسى؟', ['black-galaxy']],
  ['اسعار الرخام التركى', findIds({ origin: 'TR' })],
  ['رخام رخيص', findIds({ priceTier: 1, type: 'marble' })],
  ['جرانيت مش غالي', findIds({ priceTier: [1, 2], type: 'granite' })],
  ['افضل انواع الجرانيت للمطابخ', findIds({ suitableUses: 'kitchen' })],
  ['جلاله ٣سم', GALALA_IDS],
  ['تريستا سمك 4', ['triesta-beige', 'triesta-grey']],
  ['حلايب 1.8 سم', ['new-halayeb']],
  ['ترابيع جلالة 60*60', GALALA_IDS],
  ['galala 20mm', GALALA_IDS],
  ['رخامه بيضا', findIds({ colorFamily: 'white', type: 'marble' })],
  ['جرانيت فيراني', ['grey-sherka']],
  ['جرانيت بمبى', findIds({ colorFamily: 'pink' })],
  ['جرانيت نبيتي', findIds({ colorFamily: 'red' })],
  ['رخام لونه اخضر', ['indian-green']],
  ['رخام اوف وايت', findIds({ colorFamily: ['white', 'beige'], type: 'marble' })],
  ['رخام اسود مستورد', ['nero-marquina']],
  ['جرانيت محلى', findIds({ origin: 'EG', type: 'granite' })],
  ['كريمامارفيل', ['crema-marfil']],
  ['جرانيتاسود', findIds({ colorFamily: 'black', type: 'granite' })],
  ['امبرا دور', ['emperador-dark', 'emperador-light']],
  ['والكرارة', ['bianco-carrara', 'mugla-white']],
  ['رخام دبل بلاك', ['absolute-black']],
  ['رخام احمر اسواني', ['red-aswan']],
  ['جرانيط جندوله', ['gandola']],
  ['جلاااالة', GALALA_IDS],
  ['رخام مط', findIds({ finish: 'honed' })],
  ['جرانيت خشن', findIds({ finish: 'flamed' })],
  ['kitchen countertop granite', findIds({ suitableUses: 'kitchen' })],
  ['gray marble', findIds({ colorFamily: 'grey', type: 'marble' })],
])('matches %s exactly', (query, ids) => {
  expect(ids).not.toEqual([]);
  expect(runQuery(query)).toEqual({ ids, omittedWords: [] });
});

test.each([
  ['رخام جلاكسي', ['black-galaxy']],
  ['حجر جلاله', GALALA_IDS],
  ['رخام لون ابيض', findIds({ colorFamily: 'white', type: 'marble' })],
  ['جلالة 2 سم', GALALA_IDS],
  ['وزرة جلالة 100 متر', GALALA_IDS],
  ['حلايب ٢٫٨', ['new-halayeb']],
  ['رخام اسمر', ['nero-marquina']],
  ['رخام مستورد', findIds({ categoryId: 'imported-marble' })],
  ['ألباستر وترافرتينو', ['alabaster', 'travertine']],
  ['الباستر', ['alabaster']],
  ['مطابخ', findIds({ suitableUses: 'kitchen' })],
  ['أماكن خارجية', findIds({ suitableUses: 'outdoor' })],
  ['جرانيت رصاصي', ['grey-sherka']],
  ['رخامة سوداء', ['nero-marquina']],
  ['دبلبلاك', ['absolute-black']],
  ['بالجلالة', GALALA_IDS],
  ['جرانيت اسود', ['absolute-black', 'black-aswan', 'black-galaxy']],
])('matches %s exactly, and has results at every keystroke', (query, ids) => {
  expect(runQuery(query)).toEqual({ ids, omittedWords: [] });
  const prefixes = [...query].map((_, index) => query.slice(0, index + 1));
  expect(prefixes.filter((prefix) => runQuery(prefix).ids.length === 0)).toEqual([]);
});

test.each([
  ['جرانيت إسباني', ['إسباني'], findIds({ type: 'granite' })],
  ['رخام صيني', ['صيني'], findIds({ type: 'marble' })],
  ['رخام احمر', ['رخام'], findIds({ colorFamily: 'red' })],
  ['جرانيت جلالة', ['جرانيت'], GALALA_IDS],
  ['جلالة للمطبخ', ['للمطبخ'], GALALA_IDS],
  ['اسواني بيج', ['بيج'], ['black-aswan', 'red-aswan']],
  ['جلاكسي ازرق 5 سم', ['ازرق', '5 سم'], ['black-galaxy']],
  ['سيراميك', ['سيراميك'], []],
])('reports that the matches of %s lack %j', (query, omittedWords, ids) => {
  expect(runQuery(query)).toEqual({ ids, omittedWords });
});

test('a stone without uses is only a near match for a use', () => {
  const index = createSearchIndex(
    products.map((product) => ({ ...product, suitableUses: undefined })),
  );
  expect(runQuery('جلاكسي مطبخ', index)).toEqual({ ids: ['black-galaxy'], omittedWords: ['مطبخ'] });
});
