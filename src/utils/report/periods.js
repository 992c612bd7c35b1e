/** A report period is `{ startDate, endDate }`: inclusive Cairo dates as YYYY-MM-DD. */
import { addCalendarDays, getMonthStart } from '@marmar/domain/dates';

export const MAX_PERIOD_DAYS = 366;

const createTrailingPeriod = (dayCount) => (today) => ({
  startDate: addCalendarDays(today, 1 - dayCount),
  endDate: today,
});

/** Functions from today's date to a period. */
export const PERIOD_PRESETS = {
  last7Days: createTrailingPeriod(7),
  last30Days: createTrailingPeriod(30),
  thisMonth: (today) => ({ startDate: getMonthStart(today), endDate: today }),
  lastMonth: (today) => PERIOD_PRESETS.thisMonth(addCalendarDays(getMonthStart(today), -1)),
  last90Days: createTrailingPeriod(90),
  last365Days: createTrailingPeriod(365),
};

export function isPeriodTooLong({ startDate, endDate }) {
  return endDate >= addCalendarDays(startDate, MAX_PERIOD_DAYS);
}

const INTERVAL_KEYS = {
  day: (date) => date,
  week: (date, daysBeforeEnd) => Math.floor(daysBeforeEnd / 7),
  month: getMonthStart,
};

/** Splits a period into at most 31 days, weeks or calendar months. Weeks count back from its end. */
export function splitPeriod({ startDate, endDate }) {
  const dates = [];
  for (let date = startDate; date <= endDate; date = addCalendarDays(date, 1)) dates.push(date);
  let interval = 'day';
  if (dates.length > 31) interval = dates.length > 120 ? 'month' : 'week';

  const periodsByKey = new Map();
  for (const [index, date] of dates.entries()) {
    const key = INTERVAL_KEYS[interval](date, dates.length - 1 - index);
    periodsByKey.set(key, { startDate: date, ...periodsByKey.get(key), endDate: date });
  }
  return { interval, periods: [...periodsByKey.values()] };
}
