/** Matches photo file names to products by id, name or alias. Only whole names match. */
import { tokenizeText } from '@marmar/domain/tokenize';

import { groupByKey } from './groupByKey';
import { TYPE_BY_TOKEN } from './quantityTable/vocabulary';

const EXTENSION_PATTERN = /(?:\.(?:jpe?g|jfif|png|webp|hei[cf]|avif|gif|bmp|tiff?))+$/i;
// A longer number is more likely part of a trade name, such as G603.
const SEQUENCE_NUMBER_PATTERN = /^0*\d{1,2}$/;
const MAIN_VIEW_WORDS = new Set(tokenizeText('slab main cover لوح طاولة رئيسية'));
const OTHER_VIEW_WORDS = new Set(
  tokenizeText(
    'floor wall tile stairs kitchen room detail closeup zoom sample photo image img copy ' +
      'أرضية حائط بلاط سلم مطبخ تفاصيل عينة صورة نسخة',
  ),
);

const isSuffixWord = (word) =>
  SEQUENCE_NUMBER_PATTERN.test(word) || MAIN_VIEW_WORDS.has(word) || OTHER_VIEW_WORDS.has(word);

const isNameWord = (word) => !TYPE_BY_TOKEN.has(word);

/** Main views come first, each kind in the order of its numbers. */
function getSortRank(suffixWords) {
  const sequenceNumber = Number(
    suffixWords.findLast((word) => SEQUENCE_NUMBER_PATTERN.test(word)) ?? 0,
  );
  return sequenceNumber + (suffixWords.some((word) => OTHER_VIEW_WORDS.has(word)) ? 100 : 0);
}

/**
 * Returns `matchFileName(fileName) -> { candidates, sortRank }`. The candidates are every product
 * that the name can mean, with or without its suffixes, so "galala-2" is ambiguous in a catalog
 * that has both "Galala" and "Galala 2". A stone type in either name is optional, but must agree.
 */
export function createPhotoMatcher(products) {
  const entriesByNameKey = groupByKey(
    products.flatMap((product) =>
      [product.id, product.nameAr, ...(product.aliases ?? [])].map((name) => ({ name, product })),
    ),
    ({ name }) => tokenizeText(name).filter(isNameWord).join(' '),
  );

  return function matchFileName(fileName) {
    const allWords = tokenizeText(fileName.replace(EXTENSION_PATTERN, ''));
    const words = allWords.filter(isNameWord);
    const type = TYPE_BY_TOKEN.get(allWords.find((word) => !isNameWord(word)));
    const candidates = new Set();
    let sortRank = 0;
    for (let wordCount = words.length; wordCount > 0; wordCount -= 1) {
      const matches = entriesByNameKey.get(words.slice(0, wordCount).join(' '));
      for (const { product } of matches ?? [])
        if (!type || product.type === type) candidates.add(product);
      if (matches) sortRank = getSortRank(words.slice(wordCount));
      if (!isSuffixWord(words[wordCount - 1])) break;
    }
    return { candidates: [...candidates], sortRank };
  };
}
