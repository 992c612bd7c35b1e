/** Display text for counts, money, sizes and dates. Digits are Latin; AppText localizes them. */
import { getCairoDate, getCairoDateParts } from '@marmar/domain/dates';

import { strings } from './index';
import { formatAmount, formatNumber, isolateLtr, preventWrapping } from './numbers';

const MINUTE_MS = 60_000;
const MINUTES_PER_DAY = 24 * 60;

/** Applies the Arabic plural categories by hand, since Hermes has no Intl.PluralRules. */
export function formatCount(count, forms) {
  if (count === 1) return forms.one;
  if (count === 2) return forms.two;
  const remainder = count % 100;
  let form = forms.other;
  if (Number.isInteger(count) && remainder >= 3) form = remainder <= 10 ? forms.few : forms.many;
  return `${formatNumber(count)} ${form}`;
}

export const formatLineCount = (count) => formatCount(count, strings.counts.line);
export const formatProductCount = (count) => formatCount(count, strings.counts.product);
export const formatRequestCount = (count) => formatCount(count, strings.counts.request);
export const formatRowCount = (count) => formatCount(count, strings.counts.row);

export function joinDetails(parts) {
  return parts.filter(Boolean).join(' · ');
}

/** The line count and the attachment count of a request, each only when it is above 0. */
export function formatRequestContent({ items, attachmentIds = [] }) {
  return joinDetails([
    items.length > 0 && formatLineCount(items.length),
    attachmentIds.length > 0 && formatCount(attachmentIds.length, strings.attachments.count),
  ]);
}

export function formatMoney(amount) {
  return `${formatAmount(amount)} ${strings.common.currency}`;
}

/** A number with a Latin unit symbol, such as "2,680 kg/m³". */
export function formatMeasure(value, unitSymbol) {
  return isolateLtr(preventWrapping(`${formatNumber(value)} ${unitSymbol}`));
}

export function formatQuantity({ quantity, unit }) {
  if (unit === 'm2') return formatMeasure(quantity, strings.units.m2);
  if (strings.counts[unit]) return formatCount(quantity, strings.counts[unit]);
  return `${formatNumber(quantity)} ${strings.units[unit] ?? ''}`;
}

/** Returns "120 × 60 cm", a labelled single dimension, or an empty string. */
export function formatSize(lengthCm, widthCm) {
  if (lengthCm && widthCm) return isolateLtr(preventWrapping(`${lengthCm} × ${widthCm} cm`));
  if (lengthCm) return `${strings.cart.length} ${formatMeasure(lengthCm, 'cm')}`;
  return widthCm ? `${strings.cart.width} ${formatMeasure(widthCm, 'cm')}` : '';
}

export function formatOrigin(countryCode) {
  return strings.origins[countryCode] ?? countryCode;
}

/** Formats a YYYY-MM-DD string. */
export function formatDate(isoDate) {
  const [year, month, day] = isoDate.split('-').map(Number);
  return `${day} ${strings.time.months[month - 1]} ${year}`;
}

/** Formats epoch milliseconds in Cairo time, omitting the year when it is that of `nowMs`. */
export function formatDateTime(timeMs, nowMs = Date.now()) {
  const date = new Date(timeMs);
  const { hour, minute } = getCairoDateParts(date);
  const dateText = formatDate(getCairoDate(date)).replace(
    ` ${getCairoDateParts(new Date(nowMs)).year}`,
    '',
  );
  return `${dateText}، ${hour % 12 || 12}:${minute} ${hour < 12 ? strings.time.am : strings.time.pm}`;
}

/** Formats a duration in its largest whole unit, at least one minute. */
export function formatDuration(durationMs) {
  const minuteCount = Math.max(1, Math.floor(durationMs / MINUTE_MS));
  if (minuteCount < 60) return formatCount(minuteCount, strings.counts.minute);
  if (minuteCount < MINUTES_PER_DAY)
    return formatCount(Math.floor(minuteCount / 60), strings.counts.hour);
  return formatCount(Math.floor(minuteCount / MINUTES_PER_DAY), strings.counts.day);
}

/** Gives the date instead while `nowMs`, the server's time, is null. */
export function formatAge(timeMs, nowMs) {
  if (nowMs === null) return formatDateTime(timeMs);
  return nowMs - timeMs < MINUTE_MS
    ? strings.time.now
    : strings.time.ago(formatDuration(nowMs - timeMs));
}

export function formatPeriod({ startDate, endDate }) {
  return startDate === endDate
    ? formatDate(startDate)
    : strings.reports.dateRange(formatDate(startDate), formatDate(endDate));
}

/** Staff see a submitted request as new. */
export function formatStatus(status, isStaffView) {
  return isStaffView && status === 'submitted'
    ? strings.requests.newStatus
    : strings.status[status];
}
