import { addCalendarDays, getCairoDate, getCairoDateParts } from '@marmar/domain';

test.each([
  ['2027-01-07T21:59:59Z', '2027-01-07'],
  ['2027-01-07T22:30:00Z', '2027-01-08'],
  ['2026-07-01T20:59:59Z', '2026-07-01'],
  ['2026-07-01T21:00:00Z', '2026-07-02'],
])('%s is %s in Cairo', (instant, expected) => {
  expect(getCairoDate(new Date(instant))).toBe(expected);
});

test('reports the hour after midnight as 00', () => {
  expect(getCairoDateParts(new Date('2026-12-31T22:05:00Z'))).toEqual({
    year: '2027',
    month: '01',
    day: '01',
    hour: '00',
    minute: '05',
  });
});

test.each([
  ['2026-12-25', 14, '2027-01-08'],
  ['2028-02-28', 1, '2028-02-29'],
  ['2027-03-01', -1, '2027-02-28'],
  ['2026-04-23', 2, '2026-04-25'],
])('%s plus %d days is %s', (isoDate, dayCount, expected) => {
  expect(addCalendarDays(isoDate, dayCount)).toBe(expected);
});
