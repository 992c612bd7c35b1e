/** Regular expression sources that the rules share. They match normalized text. */
export const LETTER = '[a-z\\u0621-\\u064A]';

export const NUMBER = `(?:(?<!\\d|\\d[.,٫٬،])\\d{1,9}(?:[.,٫٬،]\\d{1,15}){0,3}|(?<!${LETTER}|[\\d.])[.٫]\\d{1,9})(?![.,٫٬،]?\\d)`;

/** Between a label and its value. */
export const LABEL_GAP =
  '[ :.=(-]{0,4}(?:(?:لا [يت]قل عن|حوالي|تقريبا|ال?مطلوبه?|of|approx\\.?|about|min\\.?)[ :]{0,3})?';

/** Matches one of `alternatives` as a whole word, also after an Arabic particle or article. */
export const matchWord = (alternatives) =>
  `(?<!${LETTER})و?(?:بال|لل|ال|ب|ل)?(?:${alternatives})(?!${LETTER})`;

export const createWordPattern = (alternatives) => new RegExp(matchWord(alternatives));

/** `readMention(groups, decimalSeparator)` returns the mention, or null to leave the text unclaimed. */
export const defineRule = (source, readMention) => ({
  pattern: new RegExp(source, 'g'),
  readMention,
});
