/** Finds a person's whole name, company, phone and email in text, as people spell them. */
import { getPhoneKey } from '@marmar/domain';

const REDACTION_MARK = '***';
const LETTER_VARIANTS = ['اأإآ', 'ةه', 'يى'];
// A spelling variant of the name علي, which on its own is almost always the preposition.
const PREPOSITION = 'على';
// A placeholder such as "-" or "0" identifies nobody, and would match punctuation and figures.
const IDENTIFYING_NAME_PATTERN = /\p{L}.|.\p{L}/u;
// A word boundary, also after an attached Arabic conjunction or preposition.
const WORD_START = '(?<=(?:^|[^\\p{L}\\p{M}])[وف]?[لب]?ـ*)';
const WORD_END = '(?![\\p{L}\\p{M}])';
// The final digits are the same with and without a country, area or trunk prefix.
const PHONE_SUFFIX_LENGTH = 8;
const DIGIT_SEPARATOR = '[\\s().\\p{Pd}\\p{Cf}]{0,3}';

const escapePattern = (text) => text.replace(/[\\^$.*+?()[\]{}|/]/g, '\\$&');

function buildCharacterPattern(character) {
  if (character === ' ') return '\\s*';
  const variants = LETTER_VARIANTS.find((group) => group.includes(character));
  return `${variants ? `[${variants}]` : escapePattern(character)}[\\p{M}ـ]*`;
}

function buildNamePattern(name) {
  const plainName = name.replace(/[\p{M}ـ]/gu, '').replace(/\s+/g, ' ');
  if (!IDENTIFYING_NAME_PATTERN.test(plainName)) return null;
  const [firstPattern, ...otherPatterns] = [...plainName].map(buildCharacterPattern);
  // The definite article loses its first letter after the preposition ل.
  const startPattern = plainName.startsWith('ال') ? `(?:${firstPattern}|(?<=ل))` : firstPattern;
  return `${WORD_START}${startPattern}${otherPatterns.join('')}${WORD_END}`;
}

const buildDigitPattern = (digit) => `[${digit}${'٠١٢٣٤٥٦٧٨٩'[digit]}${'۰۱۲۳۴۵۶۷۸۹'[digit]}]`;

/** Each digit before the suffix is optional, and so are the zeros of a dialing prefix. */
function buildPhonePattern(phone) {
  const digits = [...getPhoneKey(phone).replace('+', '')];
  const prefixDigits = digits.slice(0, -PHONE_SUFFIX_LENGTH).flatMap((digit) => [digit, 0]);
  const prefix = [0, 0, ...prefixDigits]
    .map((digit) => `(?:${buildDigitPattern(digit)}${DIGIT_SEPARATOR})?`)
    .join('');
  const suffix = digits.slice(-PHONE_SUFFIX_LENGTH).map(buildDigitPattern).join(DIGIT_SEPARATOR);
  return `(?<!\\p{Nd})\\+?${prefix}${suffix}(?!\\p{Nd})`;
}

const maskMatch = (match) => (match === PREPOSITION ? match : REDACTION_MARK);

/** Returns `redactText(text)` for `contacts`, a list of partial `{ name, company, phone, email }`. */
export function createRedactor(contacts) {
  // Longest first, because a company may contain its owner's name.
  const collectValues = (...fields) =>
    [...new Set(contacts.flatMap((contact) => fields.map((field) => contact?.[field])))]
      .filter(Boolean)
      .sort((first, second) => second.length - first.length);
  const patterns = [
    ...collectValues('email').map(escapePattern),
    ...collectValues('name', 'company').map(buildNamePattern),
    ...collectValues('phone').map(buildPhonePattern),
  ]
    .filter(Boolean)
    .map((source) => new RegExp(source, 'giu'));

  return (text) =>
    patterns.reduce((redactedText, pattern) => redactedText.replace(pattern, maskMatch), text);
}
