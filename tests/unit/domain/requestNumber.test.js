import { formatRequestNumber, parseRequestNumber } from '@marmar/domain';

test.each([
  [1, 'Q-000001'],
  [123, 'Q-000123'],
  [1234567, 'Q-1234567'],
])('formats %d as %s and parses it back', (sequenceNumber, expected) => {
  expect(formatRequestNumber(sequenceNumber)).toBe(expected);
  expect(parseRequestNumber(expected)).toBe(sequenceNumber);
});

test.each([
  '123',
  'q-123',
  'Q-000123',
  '١٢٣',
  'Q 123',
  'q123',
  '#123',
  ' \u2066Q\u2011000123\u2069 ',
])('parses %j as 123', (text) => {
  expect(parseRequestNumber(text)).toBe(123);
});

test.each(['', 'Q-', '12a', '1.5', '20000001', '01000000001'])('returns null for %j', (text) => {
  expect(parseRequestNumber(text)).toBeNull();
});
