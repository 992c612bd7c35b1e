/** Matches photo file names to products by id, name or alias. Only whole names match. */
import { groupByKey } from './groupByKey';
import { getNameKey, tokenizeText } from './search/tokenize';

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
 * that has both "Galala" and "Galala 2".
 */
export function createPhotoMatcher(products) {
  const entriesByNameKey = groupByKey(
    products.flatMap((product) =>
      [product.id, product.nameAr, ...(product.aliases ?? [])].map((name) => ({ name, product })),
    ),
    ({ name }) => getNameKey(name),
  );

  return function matchFileName(fileName) {
    const words = tokenizeText(fileName.replace(EXTENSION_PATTERN, ''));
    const candidates = new Set();
    let sortRank = 0;
    for (let wordCount = words.length; wordCount > 0; wordCount -= 1) {
      const matches = entriesByNameKey.get(words.slice(0, wordCount).join(' '));
      matches?.forEach(({ product }) => candidates.add(product));
      if (matches) sortRank = getSortRank(words.slice(wordCount));
      if (!isSuffixWord(words[wordCount - 1])) break;
    }
    return { candidates: [...candidates], sortRank };
  };
}
