import {
  formatAge,
  formatCount,
  formatDate,
  formatDateTime,
  formatMoney,
  formatOrigin,
  formatQuantity,
  formatSize,
} from '../../../src/i18n/format.js';
import { strings } from '../../../src/i18n/index.js';
import { formatLineSize } from '../../../src/i18n/lineText.js';
import { convertToArabicDigits, isolateLtr } from '../../../src/i18n/numbers.js';

const NOW_MS = Date.parse('2027-01-07T22:30Z');

test.each([
  [0, '0 بند'],
  [1, 'بند واحد'],
  [2, 'بندان'],
  [3, '3 بنود'],
  [10, '10 بنود'],
  [11, '11 بندًا'],
  [99, '99 بندًا'],
  [100, '100 بند'],
  [102, '102 بند'],
  [103, '103 بنود'],
  [1011, '1,011 بندًا'],
])('counts %d lines as %s', (count, expected) => {
  expect(formatCount(count, strings.counts.line)).toBe(expected);
});

test('isolates an unbreakable size, length first, and a phone number as left-to-right runs', () => {
  expect(formatSize(120, 60)).toBe('\u2066120\u00A0×\u00A060\u00A0cm\u2069');
  expect(isolateLtr('+20 100 000 0001')).toBe('\u2066+20 100 000 0001\u2069');
});

test.each([
  [{ lengthCm: 120 }, `الطول ${isolateLtr('120\u00A0cm')}`],
  [
    { widthCm: 60, thicknessMm: 20 },
    `العرض ${isolateLtr('60\u00A0cm')} · ${isolateLtr('20\u00A0mm')}`,
  ],
  [{}, ''],
])('formats the partial size %j', (line, expected) => {
  expect(formatLineSize(line)).toBe(expected);
});

test.each([
  [1234.5, 'm2', isolateLtr('1,234.5\u00A0m²')],
  [2, 'slab', 'لوحان'],
  [12, 'slab', '12 لوحًا'],
  [7.5, 'linear_m', '7.5 متر طولي'],
  [3, 'piece', '3 قطع'],
])('formats the quantity %d %s', (quantity, unit, expected) => {
  expect(formatQuantity({ quantity, unit })).toBe(expected);
});

test.each([
  [206910, '206,910 ج.م'],
  [1234.5, '1,234.50 ج.م'],
])('formats the amount %d', (amount, expected) => {
  expect(formatMoney(amount)).toBe(expected);
});

test('names a known origin and shows the code of another', () => {
  expect(['IT', 'NZ'].map(formatOrigin)).toEqual(['إيطاليا', 'NZ']);
});

test('formats a calendar date', () => {
  expect(formatDate('2027-01-21')).toBe('21 يناير 2027');
});

test.each([
  ['2027-01-07T22:30Z', '8 يناير، 12:30 ص'],
  ['2027-01-05T10:05Z', '5 يناير، 12:05 م'],
  ['2026-07-01T12:00Z', '1 يوليو 2026، 3:00 م'],
])('shows %s in Cairo time', (time, expected) => {
  expect(formatDateTime(Date.parse(time), NOW_MS)).toBe(expected);
});

test.each([
  [-5, 'الآن'],
  [0.5, 'الآن'],
  [2, 'منذ دقيقتين'],
  [180, 'منذ 3 ساعات'],
  [11 * 24 * 60, 'منذ 11 يومًا'],
])('formats an age of %d minutes', (minuteCount, expected) => {
  expect(formatAge(NOW_MS - minuteCount * 60_000, NOW_MS)).toBe(expected);
});

test.each([
  ['1,234.50 ج.م', '١٬٢٣٤٫٥٠ ج.م'],
  [formatSize(120, 60), isolateLtr('١٢٠\u200E\u00A0×\u00A0٦٠\u200E\u00A0cm')],
  [isolateLtr('+20 100'), isolateLtr('+٢٠\u200E ١٠٠\u200E')],
  ['Q-000123 user1@marmar.test', 'Q-000123 user1@marmar.test'],
  ['3 · 5', '٣ | ٥'],
])('converts the numbers of %s to Arabic digits and keeps their order', (text, expected) => {
  expect(convertToArabicDigits(text)).toBe(expected);
});

test("formatAge gives the date while the server's time is unknown", () => {
  expect(formatAge(Date.parse('2020-01-08T06:05Z'), null)).toBe('8 يناير 2020، 8:05 ص');
});
