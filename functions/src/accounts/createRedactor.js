/** Finds a person's contact details in free text, in the spellings that people type. */
import { normalizeDigits } from '@marmar/domain';

const REDACTION_MARK = '***';
const MIN_NAME_WORD_LENGTH = 3;
// The final digits are the same with and without a country or trunk prefix.
const PHONE_SUFFIX_LENGTH = 8;
const DIGIT_RUN_PATTERN = /\+?\p{Nd}(?:[\s().\p{Pd}\p{Cf}]{0,3}\p{Nd}){7,}/gu;
const LETTER_VARIANTS = ['اأإآ', 'ةه', 'يى'];

const escapePattern = (text) => text.replace(/[\\^$.*+?()[\]{}|/]/g, '\\$&');

/** Matches `name` as whole words, after an attached Arabic conjunction or preposition too. */
function buildNamePattern(name) {
  const letters = [...name.replace(/[\p{M}ـ]/gu, '')].map((letter) => {
    const variants = LETTER_VARIANTS.find((group) => group.includes(letter));
    return `${variants ? `[${variants}]` : escapePattern(letter)}[\\p{M}ـ]*`;
  });
  return letters.length > 0 && `(?<=(?:^|\\P{L})و?[لب]?)${letters.join('')}(?!\\p{L})`;
}

/** Returns `redactText(text)` for `contacts`, a list of partial `{ name, phone, email }`. */
export function createRedactor(contacts) {
  const collectValues = (field) => [
    ...new Set(contacts.map((contact) => contact?.[field]).filter(Boolean)),
  ];
  const names = collectValues('name');
  const nameWords = names
    .flatMap((name) => name.split(' '))
    .filter((word) => word.length >= MIN_NAME_WORD_LENGTH);
  const patterns = [
    ...collectValues('email').map(escapePattern),
    ...[...names, ...nameWords].map(buildNamePattern),
  ]
    .filter(Boolean)
    .map((source) => new RegExp(source, 'giu'));
  const phoneSuffixes = collectValues('phone').map((phone) => phone.slice(-PHONE_SUFFIX_LENGTH));

  function redactDigitRun(digitRun) {
    const digits = normalizeDigits(digitRun).replace(/\D/g, '');
    return phoneSuffixes.some((suffix) => digits.includes(suffix)) ? REDACTION_MARK : digitRun;
  }

  return (text) =>
    patterns
      .reduce((redactedText, pattern) => redactedText.replace(pattern, REDACTION_MARK), text)
      .replace(DIGIT_RUN_PATTERN, redactDigitRun);
}
