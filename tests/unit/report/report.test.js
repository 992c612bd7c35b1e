import { addCalendarDays, getCairoDate, getCairoTimeRange } from '@marmar/domain';

import { isPeriodTooLong, PERIOD_PRESETS, splitPeriod } from '../../../src/utils/report/periods.js';
import { summarizeStats } from '../../../src/utils/report/summarizeStats.js';

test.each([
  ['last7Days', '2027-01-03', '2026-12-28', '2027-01-03'],
  ['thisMonth', '2027-03-01', '2027-03-01', '2027-03-01'],
  ['lastMonth', '2028-03-31', '2028-02-01', '2028-02-29'],
  ['lastMonth', '2027-01-08', '2026-12-01', '2026-12-31'],
])('%s on %s runs from %s to %s', (presetName, today, startDate, endDate) => {
  expect(PERIOD_PRESETS[presetName](today)).toEqual({ startDate, endDate });
});

test('bounds every Cairo day of a year to the millisecond, across both clock changes', () => {
  for (let date = '2027-01-01'; date < '2028'; date = addCalendarDays(date, 1)) {
    const { startTime, endTime } = getCairoTimeRange({ startDate: date, endDate: date });
    expect(
      [startTime - 1, startTime, endTime - 1, endTime].map((time) => getCairoDate(new Date(time))),
    ).toEqual([addCalendarDays(date, -1), date, date, addCalendarDays(date, 1)]);
  }
});

test('allows a leap year and nothing longer', () => {
  expect(isPeriodTooLong({ startDate: '2028-01-01', endDate: '2028-12-31' })).toBe(false);
  expect(isPeriodTooLong({ startDate: '2028-01-01', endDate: '2029-01-01' })).toBe(true);
});

test.each([
  ['last30Days', 'day', 30, '2027-01-08'],
  ['last90Days', 'week', 13, '2027-01-02'],
  ['last365Days', 'month', 13, '2027-01-01'],
])(
  'splits %s by %s into %i periods',
  (presetName, expectedInterval, periodCount, lastStartDate) => {
    const period = PERIOD_PRESETS[presetName]('2027-01-08');
    const { interval, periods } = splitPeriod(period);
    expect(interval).toBe(expectedInterval);
    expect(periods).toHaveLength(periodCount);
    expect(periods[0].startDate).toBe(period.startDate);
    expect(periods.at(-1)).toEqual({ startDate: lastStartDate, endDate: period.endDate });
  },
);

describe('summarizeStats', () => {
  const period = { startDate: '2027-01-01', endDate: '2027-01-03' };

  test('sums the days and weights the ratios by request', () => {
    const report = summarizeStats(
      [
        {
          date: '2027-01-01',
          requestCount: 3,
          statusCounts: { closed: 3 },
          offeredPiastres: 10,
          wonCount: 3,
          wonPiastres: 10,
          respondedCount: 3,
          responseTimeMs: 3000,
          productCounts: { galala: 1, constructor: 2 },
        },
        {
          date: '2027-01-03',
          requestCount: 2,
          statusCounts: { closed: 1, submitted: 1 },
          offeredPiastres: 20,
          lossReasonCounts: { price: 1 },
          respondedCount: 1,
          responseTimeMs: 5000,
          productCounts: { galala: 2, volakas: 0 },
        },
      ],
      period,
    );
    expect(report).toMatchObject({
      requestCount: 5,
      statusCounts: { closed: 4, submitted: 1 },
      offeredValue: 0.3,
      wonValue: 0.1,
      winRate: 0.75,
      meanResponseTimeMs: 2000,
      lossReasons: [{ key: 'price', count: 1 }],
      topProducts: [
        { key: 'galala', count: 3 },
        { key: 'constructor', count: 2 },
      ],
      series: [{ count: 3 }, { count: 0 }, { count: 2 }],
    });
  });

  test('leaves the ratios null without data', () => {
    expect(summarizeStats([], period)).toMatchObject({
      requestCount: 0,
      winRate: null,
      meanResponseTimeMs: null,
    });
  });
});
