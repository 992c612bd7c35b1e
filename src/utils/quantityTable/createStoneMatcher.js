/**
 * Finds the one stone that a cell or a sentence names, using the search index's terms. Search ranks
 * anything plausible; this accepts a product only when it matches every word of the name.
 */
import { stripArticle, tokenizeText } from '@marmar/domain/tokenize';

import { groupByKey } from '../groupByKey';
import { memoizeByArgument } from '../memoizeByArgument';
import { queryCatalog } from '../search';
import {
  COMMON_NAME_TOKENS,
  CONTEXT_TOKENS,
  FILLER_TOKENS,
  FINISH_BY_TOKEN,
  GENERIC_TOKENS,
  ORIGIN_TERM_BY_TOKEN,
  OTHER_MATERIAL_TOKENS,
  ROOM_QUALIFIER_PATTERN,
  TYPE_BY_TOKEN,
} from './vocabulary';

const MAX_CANDIDATE_COUNT = 6;
const MIN_TYPO_LENGTH = 5;
// A longer word identifies a stone even when misspelled.
const MIN_DISTINCTIVE_TYPO_LENGTH = 7;
const CLAUSE_SEPARATOR = /[.,;:،؛/+\n]/;
const PARTICLE_PATTERN = /^(?:ولل|لل|وب|[وبل]|[ae]l)(?=..)/;

const isContextToken = (token) => /^(\d+|.)$/.test(token) || CONTEXT_TOKENS.has(token);
const isNameToken = (token) => !TYPE_BY_TOKEN.has(token) && !FILLER_TOKENS.has(token);
const collectTerms = (words) => new Set(words.flatMap((word) => word.terms));
const stripParticle = (token) => stripArticle(token.replace(PARTICLE_PATTERN, ''));

/** Transliterations of a name differ in their vowels and doubled letters: «كرارا», «كارارا». */
const getConsonantKey = (term) => term.replace(/([a-z])\1/g, '$1').replace(/[اويaeiouy]|ه$/g, '');

function groupTermsByConsonants(termPostings) {
  const terms = [...termPostings.keys()].filter((term) => {
    const key = getConsonantKey(term);
    return key.length >= (/[a-z]/.test(key) ? 2 : 3) && !GENERIC_TOKENS.has(term);
  });
  return groupByKey(terms, getConsonantKey);
}

export function createStoneMatcher(searchIndex) {
  const { products, termPostings } = searchIndex;
  const termGroups = groupTermsByConsonants(termPostings);
  const getWord = memoizeByArgument(readWord);
  const getProductNames = memoizeByArgument((productIndex) => {
    const { nameAr, aliases = [] } = products[productIndex];
    return [nameAr, ...aliases].map((name) => tokenizeText(name).filter(isNameToken));
  });

  function findTerms(token) {
    const exactTerms = (
      GENERIC_TOKENS.get(token) ?? [token, ORIGIN_TERM_BY_TOKEN.get(token)]
    ).filter((term) => term && termPostings.has(term));
    if (GENERIC_TOKENS.has(token) || ORIGIN_TERM_BY_TOKEN.has(token)) return exactTerms;
    const spellings = [...exactTerms, ...(termGroups.get(getConsonantKey(token)) ?? [])];
    if (spellings.length > 0) return spellings;
    if (termPostings.has(stripParticle(token))) return [stripParticle(token)];
    return token.length >= MIN_TYPO_LENGTH ? [...termPostings.fuzzyGet(token, 1).keys()] : [];
  }

  /** Returns null for a word that ends a name. */
  function readWord(token) {
    if (isContextToken(token)) return null;
    if (
      !termPostings.has(token) &&
      !GENERIC_TOKENS.has(token) &&
      (CONTEXT_TOKENS.has(stripParticle(token)) || token.startsWith('لل'))
    )
      return null;
    const terms = findTerms(token);
    const isGeneric = GENERIC_TOKENS.has(token) || ORIGIN_TERM_BY_TOKEN.has(token);
    return {
      token,
      terms,
      isKnown: isGeneric || terms.length > 0,
      isDistinctive:
        !isGeneric &&
        (termPostings.has(token) ||
          (terms.length > 0 &&
            token.length >= MIN_DISTINCTIVE_TYPO_LENGTH &&
            !GENERIC_TOKENS.has(terms[0]))),
      productIndexes: new Set(terms.flatMap((term) => termPostings.get(term).productIndexes)),
    };
  }

  /** A room's qualifier is not an unknown stone. It stays only when a product's name has it. */
  function removeRoomQualifiers(text) {
    return text.replace(ROOM_QUALIFIER_PATTERN, (qualifier) =>
      tokenizeText(qualifier).some((token) => getWord(token)?.isKnown) ? qualifier : '',
    );
  }

  /** Splits `text` into the runs of words that could be a name. */
  function splitNameRuns(text) {
    const runs = [];
    for (const clause of text.split(CLAUSE_SEPARATOR)) {
      runs.push([]);
      for (const token of tokenizeText(clause)) {
        // An English name ends at its type: "Light Emperador marble inserts".
        if (TYPE_BY_TOKEN.get(token) === token && runs.at(-1).some((word) => word.isDistinctive))
          runs.push([]);
        if (TYPE_BY_TOKEN.has(token) || FILLER_TOKENS.has(token)) continue;
        const word = getWord(token);
        if (word) runs.at(-1).push(word);
        else runs.push([]);
      }
    }
    return runs.filter((run) => run.length > 0);
  }

  /** Returns the word count of the product's longest name or alias that `terms` spell in full. */
  function measureFullName(productIndex, terms) {
    return getProductNames(productIndex).reduce(
      (maxLength, name) =>
        name.length > maxLength && name.every((term) => terms.has(term)) ? name.length : maxLength,
      0,
    );
  }

  /** `nameWords` adds the text's numbers and context words, which a name can contain too. */
  function resolveRun(run, nameWords) {
    const knownWords = run.filter((word) => word.isKnown);
    if (knownWords.length === 0) return null;
    const coveringIndexes = [...knownWords[0].productIndexes].filter((index) =>
      knownWords.every((word) => word.productIndexes.has(index)),
    );
    const nameTerms = collectTerms(nameWords);
    const nameLengths = coveringIndexes.map((index) => measureFullName(index, nameTerms));
    const maxNameLength = nameLengths.reduce((max, length) => Math.max(max, length), 0);
    // Two consonants identify a word only within a longer name: "Meli Brown", but not "sun".
    if (
      knownWords.every(({ token }) => !termPostings.has(token) && getConsonantKey(token).length < 3)
    )
      return null;
    const distinctiveWords = run.filter((word) => word.isDistinctive);
    if (maxNameLength === 0 && distinctiveWords.length === 0) return null;
    const productIndexes = coveringIndexes.filter(
      (_, index) => nameLengths[index] === maxNameLength,
    );
    if (productIndexes.length === 0) {
      return {
        productIndexes: distinctiveWords.flatMap((word) => [...word.productIndexes]),
        isFullyMatched: false,
      };
    }
    // Arabic qualifiers follow a name, so an unknown Arabic word before a full name describes the work.
    const nameStartIndex = run.findIndex(
      (word) => word.isKnown || maxNameLength === 0 || /[a-z]/.test(word.token),
    );
    return {
      productIndexes,
      nameLength: maxNameLength,
      isFullyMatched:
        run.slice(nameStartIndex).every((word) => word.isKnown) &&
        (maxNameLength > 0 || !run.every(({ token }) => COMMON_NAME_TOKENS.has(token))),
    };
  }

  /** Products that words outside the run point to instead, as in «جلالة سمك 2 سم إكسترا». */
  function findLongerNames(productIndex, nameLength, words) {
    const sharedWords = words.filter(
      (word) => word.isDistinctive && word.productIndexes.has(productIndex),
    );
    const terms = collectTerms(words);
    return sharedWords
      .flatMap((word) => [...word.productIndexes])
      .filter((index) => index !== productIndex && measureFullName(index, terms) > nameLength);
  }

  function createFailure(errorCode, candidates, fields) {
    return {
      errorCode,
      hasName: true,
      ...fields,
      candidates: [...new Set(candidates)].slice(0, MAX_CANDIDATE_COUNT),
    };
  }

  function matchText(text) {
    const tokens = tokenizeText(text);
    if (tokens.some((token) => OTHER_MATERIAL_TOKENS.has(token)))
      return createFailure('stone-unknown', [], { isOtherMaterial: true });
    const runs = splitNameRuns(removeRoomQualifiers(text));
    const words = runs.flat();
    const contextWords = tokens.filter(isContextToken).map((token) => ({ terms: [token] }));
    const resolutions = runs
      .map((run) => resolveRun(run, [...run, ...contextWords]))
      .filter(Boolean);
    if (resolutions.length === 0) {
      const query = [
        ...tokens.filter((token) => TYPE_BY_TOKEN.has(token)),
        ...(runs[0] ?? []).map((word) => word.token),
      ].join(' ');
      return createFailure(
        'stone-unknown',
        runs.length > 0 ? queryCatalog(searchIndex, query) : [],
        { hasName: query !== '', hasUnknownWords: runs.length > 0 },
      );
    }

    let productIndexes = [
      ...new Set(resolutions.flatMap((resolution) => resolution.productIndexes)),
    ];
    if (resolutions.length === 1 && resolutions[0].nameLength > 0) {
      const finishes = tokens.map((token) => FINISH_BY_TOKEN.get(token));
      const finishedIndexes = productIndexes.filter((index) =>
        finishes.includes(products[index].finish),
      );
      if (finishedIndexes.length === 1) productIndexes = finishedIndexes;
    }
    const getProducts = (indexes) => indexes.map((index) => products[index]);
    if (productIndexes.length > 1)
      return createFailure('stone-ambiguous', getProducts(productIndexes));

    const [productIndex] = productIndexes;
    const longerNameIndexes = findLongerNames(productIndex, resolutions[0].nameLength, words);
    const types = tokens.flatMap((token) => TYPE_BY_TOKEN.get(token) ?? []);
    const isContradicted =
      (types.length > 0 && !types.includes(products[productIndex].type)) ||
      words.some(
        (word) =>
          ORIGIN_TERM_BY_TOKEN.has(word.token) &&
          !word.token.endsWith('ه') &&
          !word.productIndexes.has(productIndex),
      );
    if (
      isContradicted ||
      longerNameIndexes.length > 0 ||
      !resolutions.every((resolution) => resolution.isFullyMatched)
    ) {
      return createFailure('stone-unconfirmed', getProducts([...longerNameIndexes, productIndex]));
    }
    return { product: products[productIndex], hasName: true, candidates: [] };
  }

  /** Returns `{ product }` or `{ errorCode, candidates }`; `hasName` is false for context alone. */
  return memoizeByArgument(matchText);
}
