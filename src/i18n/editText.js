import { joinDetails } from './format';
import { strings } from './index';

/** Display text for any form value, as it was typed. */
export function formatEditValue(value) {
  if (typeof value === 'boolean') return value ? strings.common.yes : strings.common.no;
  const text =
    value && typeof value === 'object'
      ? joinDetails(Object.values(value).map(formatEditValue))
      : String(value ?? '');
  return text || strings.edits.emptyValue;
}
