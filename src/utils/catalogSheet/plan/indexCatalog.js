/** Lookup of products and categories by the names that suppliers give them. */
import { getNameKey } from '@marmar/domain/tokenize';

import { strings } from '../../../i18n';
import { groupByKey } from '../../groupByKey';
import { GENERIC_TOKENS } from '../../quantityTable/vocabulary';
import { describeText } from '../text/describeText';
import { memoizeText } from '../text/memoizeText';
import { createSimilarNameLookup } from './createSimilarNameLookup';

const NAME_PART_PATTERN = /[a-z][a-z\d '.-]*|[\u0621-\u06D3][\u0621-\u06D3\d -]*/gi;
const CATEGORY_KINDS = ['word', 'type', 'origin', 'imported'];

const getSynonym = (word) => GENERIC_TOKENS.get(word)?.[0] ?? word;
const getColorWord = (colorFamily) => getNameKey(strings.colorFamilies[colorFamily] ?? '');
/** Equal for "Red Aswan" and "Aswan Red", and for «صني فاتح» and «صني لايت». */
const getWordsKey = (words) => words.map(getSynonym).sort().join(' ');
const getStoneKey = ({ nameWords, text }) => getWordsKey(nameWords) || getNameKey(text);

export function preferMatching(values, predicate) {
  const matches = values.filter(predicate);
  return matches.length > 0 ? matches : values;
}

function createCategoryLookup(categories) {
  // «أولًا: الرخام المحلي» and "Egyptian Marble" both name «رخام مصري».
  const getMeaningKey = (text) => {
    const terms = describeText(text).terms.filter(({ kind }) => CATEGORY_KINDS.includes(kind));
    return getWordsKey([...new Set(terms.map(({ value, tokens }) => value ?? tokens[0]))]);
  };
  const isPlain = ({ nameAr }) =>
    describeText(nameAr).terms.every(({ kind }) => CATEGORY_KINDS.includes(kind));
  const byName = groupByKey(categories, ({ nameAr }) => getNameKey(nameAr));
  const byMeaning = groupByKey(
    categories.filter(isPlain),
    ({ nameAr }) => getMeaningKey(nameAr) || nameAr,
  );
  return memoizeText((text) => {
    const matches =
      byName.get(getNameKey(text)) ??
      byName.get(getNameKey(describeText(text).label)) ??
      byMeaning.get(getMeaningKey(text)) ??
      [];
    return preferMatching(
      preferMatching(matches, ({ nameAr }) => nameAr === text),
      ({ active }) => active,
    );
  });
}

function createProductLookup(products) {
  const entriesByKey = groupByKey(
    products.flatMap((product) =>
      [product.nameAr, ...(product.aliases ?? [])].map((text, index) => ({
        product,
        name: describeText(text),
        isAlias: index > 0,
      })),
    ),
    ({ name }) => getStoneKey(name),
  );
  const getEntries = (words) => (words.length > 0 && entriesByKey.get(getWordsKey(words))) || [];

  /** "Galala Beige" is the beige stone "Galala". */
  const findWithoutColor = (words) =>
    words.flatMap((word) =>
      GENERIC_TOKENS.has(word)
        ? getEntries(words.filter((other) => other !== word)).filter(
            ({ product }) => getColorWord(product.colorFamily) === getSynonym(word),
          )
        : [],
    );

  /** «جلالة / Galala» and «تريستا (سيناء بيرل)» give two names of one stone. */
  function findByParts({ label }) {
    const parts = (label.match(NAME_PART_PATTERN) ?? [])
      .map((part) => describeText(part.trim()).nameWords)
      .filter((words) => words.length > 0);
    if (parts.length < 2) return [];
    const matches = parts.map((words) => [...getEntries(words), ...findWithoutColor(words)]);
    const isTranslation = (words, { aliases = [] }) =>
      words.some(
        (word) =>
          /[a-z]/.test(word) &&
          !GENERIC_TOKENS.has(word) &&
          aliases.some((alias) => describeText(alias).nameWords.includes(word)),
      );
    return matches
      .flat()
      .filter(({ product }) =>
        matches.every((entries, index) =>
          entries.length > 0
            ? entries.some((entry) => entry.product === product)
            : isTranslation(parts[index], product),
        ),
      );
  }

  function findEntries(name, colorFamily) {
    const entries = entriesByKey.get(getStoneKey(name)) ?? [];
    // «تريستا» with the color «رمادي» is «تريستا رمادي».
    const isColorUnmatched =
      colorFamily && !entries.some(({ product }) => product.colorFamily === colorFamily);
    const coloredEntries = isColorUnmatched
      ? getEntries([...name.nameWords, getColorWord(colorFamily)])
      : [];
    return (
      [coloredEntries, entries].find(({ length }) => length > 0) ?? [
        ...findWithoutColor(name.nameWords),
        ...findByParts(name),
      ]
    );
  }

  /** The product and its other finishes. */
  const listFinishes = ({ nameAr, type, origin }) =>
    entriesByKey
      .get(getStoneKey(describeText(nameAr)))
      .filter(
        ({ product, isAlias }) => !isAlias && product.type === type && product.origin === origin,
      )
      .map(({ product }) => product);

  let similarNameLookup;
  function findSimilarlyNamed(name) {
    similarNameLookup ??= createSimilarNameLookup([...entriesByKey.values()].flat());
    return similarNameLookup(name);
  }

  return { findEntries, findSimilarlyNamed, listFinishes };
}

const indexesByCatalog = new WeakMap();

/**
 * Adds `findCategories(text)`, `hasProductName(text)`, `listFinishes(product)`,
 * `findSimilarlyNamed(name)` and `findEntries(name, colorFamily) -> [{ product, name, isAlias }]` to
 * `catalog`. Products are indexed on first use, which an export never reaches.
 */
export function indexCatalog(catalog) {
  if (!indexesByCatalog.has(catalog)) {
    let lookup;
    const getLookup = () => (lookup ??= createProductLookup([...catalog.productsById.values()]));
    indexesByCatalog.set(catalog, {
      ...catalog,
      findCategories: createCategoryLookup([...catalog.categoriesById.values()]),
      findEntries: (name, colorFamily) => getLookup().findEntries(name, colorFamily),
      findSimilarlyNamed: (name) => getLookup().findSimilarlyNamed(name),
      listFinishes: (product) => getLookup().listFinishes(product),
      hasProductName: (text) => getLookup().findEntries(describeText(text)).length > 0,
    });
  }
  return indexesByCatalog.get(catalog);
}
