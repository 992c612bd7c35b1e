import { isAmbiguousDecimal, parseDecimal } from '@marmar/domain';
import * as fc from 'fast-check';

test.each([
  ['١٢٫٥', 12.5],
  ['12,5', 12.5],
  ['12.50', 12.5],
  ['١٢،٥', 12.5],
  ['45,000', 45000],
  ['45 000', 45000],
  ['1,234.50', 1234.5],
  ['1.234,50', 1234.5],
  ['١٬٢٣٤٫٥', 1234.5],
  ['1.234.567', 1234567],
  ['0,500', 0.5],
  ['0.500', 0.5],
  ['.5', 0.5],
  ['12.', 12],
  ['\u200F 12 ', 12],
  ['-3', -3],
])('parses %j as %d', (text, expected) => {
  expect(parseDecimal(text)).toBe(expected);
});

test.each([
  '1e3',
  '0x10',
  '12abc',
  '',
  ' ',
  '.',
  '-',
  'Infinity',
  '1,23,4',
  '1 2',
  '1.2.3',
  '9'.repeat(400),
  null,
])('returns null for malformed input %#', (text) => {
  expect(parseDecimal(text)).toBeNull();
});

test.each(['45.000', '٤٥.٠٠٠', '1.250', '-1.250'])('reports %s as ambiguous', (text) => {
  expect(parseDecimal(text)).toBeNull();
  expect(isAmbiguousDecimal(text)).toBe(true);
});

test.each(['en-US', 'ar-EG', 'de-DE', 'fr-FR', 'fa-IR'])(
  'reads back any amount formatted for %s',
  (locale) => {
    const { format } = new Intl.NumberFormat(locale, { minimumFractionDigits: 2 });
    fc.assert(
      fc.property(fc.nat(), (piastres) => {
        expect(parseDecimal(format(piastres / 100))).toBe(piastres / 100);
      }),
      { seed: 1 },
    );
  },
);
