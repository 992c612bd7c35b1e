/** Reads numbers in digits and in words. */

import { sumValues } from '@marmar/domain/decimal';
import { findCommonSeparator, parseNumber } from '../../table';
import { LETTER, NUMBER } from './patterns';

const NUMBER_WORDS = [
  [0.25, 'ربع'],
  [0.5, 'نصف?|half'],
  [1, 'واحده?|one'],
  [2, 'ا[تث]ن(?:ين|ان)|two'],
  [3, '[تث]لا[تث]ه?|three'],
  [4, 'اربعه?|four'],
  [5, 'خمسه?|five'],
  [6, 'سته?|six'],
  [7, 'سبعه?|seven'],
  [8, '[تث]مان(?:يه?)?|eight'],
  [9, 'تسعه?|nine'],
  [10, 'عشره?|ten'],
  [12, 'اتناشر|twelve'],
  [15, 'خمستاشر|fifteen'],
  [20, 'عشر[يو]ن|twenty'],
  [30, '[تث]لا[تث][يو]ن|thirty'],
  [40, 'اربع[يو]ن|forty'],
  [50, 'خمس[يو]ن|fifty'],
  [60, 'ست[يو]ن|sixty'],
  [70, 'سبع[يو]ن|seventy'],
  [80, '[تث]مان[يو]ن|eighty'],
  [90, 'تسع[يو]ن|ninety'],
  [100, 'ما?يه|ميت|hundred'],
  [200, 'ما?يت[يا]ن'],
  [1000, 'الف|الاف|thousand'],
].map(([value, source]) => ({ value, source, pattern: new RegExp(`^و?(?:${source})$`) }));

export const NUMBER_WORD = `(?:${NUMBER_WORDS.map(({ source }) => source).join('|')})(?!${LETTER})`;

const NUMBER_PATTERN = new RegExp(NUMBER, 'g');
const TERM_PATTERN = new RegExp(`${NUMBER}|${LETTER}+`, 'g');

/** Returns the `findCommonSeparator` of every number inside `texts`. */
export const findDecimalSeparator = (texts) =>
  findCommonSeparator(texts.flatMap((text) => text.match(NUMBER_PATTERN) ?? []));

/** Returns the total of «20+15», «12 ونص» or «خمسة وعشرين», or null. */
export function parseSum(text, decimalSeparator) {
  const values = text
    .match(TERM_PATTERN)
    .filter((term) => term !== 'و')
    .map(
      (term) =>
        parseNumber(term, decimalSeparator) ??
        NUMBER_WORDS.find(({ pattern }) => pattern.test(term))?.value,
    );
  return values.includes(undefined) ? null : Number(sumValues(values).toPrecision(15));
}

/** True when `value` is `expectedValue` apart from the rounding of a displayed figure. */
export const isCloseTo = (value, expectedValue) =>
  Math.abs(value - expectedValue) <= Math.max(0.011, expectedValue * 0.005);
