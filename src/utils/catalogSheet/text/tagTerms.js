/** Splits a text into the terms of a price list, and the words that are none. */
import { getNameKey, tokenizeText } from '@marmar/domain/tokenize';

import { strings } from '../../../i18n';
import { TYPE_BY_TOKEN } from '../../quantityTable/vocabulary';
import { ORIGIN_ALIASES } from '../../search/originAliases';
import { FINISH_PROCESSES, OTHER_FINISHES, TERMS, VALUE_ALIASES } from './vocabulary';

const MAX_TERM_LENGTH = 3;
const SYMBOL_WORDS = {
  'E£': 'egp',
  $: 'usd',
  '€': 'eur',
  '£': 'gbp',
  '%': 'percent',
  '٪': 'percent',
  '+': 'plus',
  '/': 'per',
};
const SYMBOL_PATTERN = /E£|[$€£%٪+/]/g;
// As tokens, «سعر الدولار» would equal «السعر بالدولار».
const EXCHANGE_RATE_PATTERN = /سعر ال(?:دولار|يورو)/g;
// The particles that Arabic attaches to a word. All but the first are prepositions.
const PREFIX_PATTERNS = [/^و(?:ال)?(?=..)/, /^و?(?:بال|لل)(?=.)/, /^و?[بل](?=...)/];

const joinLabels = (labels, aliases) =>
  Object.fromEntries(
    Object.entries(labels).map(([code, label]) => [code, `${label}|${aliases(code)}`]),
  );

const TERM_TEXTS = {
  ...TERMS,
  service: [TERMS.service, ...Object.values(FINISH_PROCESSES)].join('|'),
  finish: {
    ...joinLabels(strings.finishes, (code) => `${code}|${VALUE_ALIASES.finish[code] ?? code}`),
    other: OTHER_FINISHES,
  },
  origin: joinLabels(
    strings.origins,
    (code) => ORIGIN_ALIASES[code] + (code === 'EG' ? '|local' : ''),
  ),
};

const TERMS_BY_KEY = new Map([
  ...[...TYPE_BY_TOKEN].map(([token, value]) => [token, { kind: 'type', value }]),
  ...Object.entries(TERM_TEXTS).flatMap(([kind, texts]) =>
    Object.entries(typeof texts === 'string' ? { [kind]: texts } : texts).flatMap(([value, text]) =>
      text.split('|').map((term) => [getNameKey(term), { kind, value }]),
    ),
  ),
]);
const TERM_TOKENS = new Set([...TERMS_BY_KEY.keys()].flatMap((key) => key.split(' ')));

function findStem(token) {
  if (TERM_TOKENS.has(token)) return token;
  return PREFIX_PATTERNS.map((pattern) => token.replace(pattern, '')).find((stem) =>
    TERM_TOKENS.has(stem),
  );
}

/** Returns `[{ tokens, kind, value, hasPreposition }]`. `kind` is 'number' or 'word' for no term. */
export function tagTerms(text) {
  const tokens = tokenizeText(
    text
      .replace(EXCHANGE_RATE_PATTERN, ' exchange ')
      .replace(SYMBOL_PATTERN, (symbol) => ` ${SYMBOL_WORDS[symbol]} `),
  );
  const stems = tokens.map(findStem);
  const terms = [];
  for (let index = 0; index < tokens.length; index += terms.at(-1).tokens.length) {
    const getTerm = (length) => TERMS_BY_KEY.get(stems.slice(index, index + length).join(' '));
    let length = stems[index] ? Math.min(MAX_TERM_LENGTH, tokens.length - index) : 1;
    while (length > 1 && !getTerm(length)) length -= 1;
    const { kind = /^\d/.test(tokens[index]) ? 'number' : 'word', value } = getTerm(length) ?? {};
    const hasPreposition = stems[index] !== tokens[index] && /^و?[بل]/.test(tokens[index]);
    terms.push({ tokens: tokens.slice(index, index + length), kind, value, hasPreposition });
  }
  return terms;
}

export const hasKind = (terms, ...kinds) => terms.some(({ kind }) => kinds.includes(kind));
