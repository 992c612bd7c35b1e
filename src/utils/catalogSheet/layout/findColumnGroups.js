/** Finds the tables that share one header row. */
import { getNameKey } from '@marmar/domain/tokenize';

import { describeText } from '../text/describeText';
import { NAME_ROLES, readHeader } from './readHeader';

/** «الصنف» and «البيان», or «رخام» and «جرانيت», can head the names of two tables. */
function getHeaderKey(header) {
  const { role } = readHeader(header);
  const key = getNameKey(header.split('\n').at(-1));
  if (role === 'price') return undefined;
  if (role === 'nameAr' || key === getNameKey('البيان') || describeText(header).type) return 'name';
  return [...NAME_ROLES, 'thicknessesMm', 'finish'].includes(role) ? key : undefined;
}

/** Returns the indexes of the first header that recurs after a price column. */
function findRecurringIndexes(headers) {
  const keys = headers.map(getHeaderKey);
  const hasPrice = (start, end) =>
    headers.slice(start, end).some((header) => readHeader(header).price);
  for (const key of new Set(['name', ...keys.filter(Boolean)])) {
    const indexes = keys
      .flatMap((otherKey, index) => (otherKey === key ? index : []))
      .filter((index, position, all) => position === 0 || hasPrice(all[position - 1], index));
    // The prices follow the header in every table, or precede it in every table.
    if (indexes.length > 1 && (hasPrice(indexes.at(-1)) || hasPrice(0, indexes[0]))) return indexes;
  }
  return [];
}

/**
 * Returns `includesColumn(columnIndex)` for each table, or nothing for a single table. Tables stand
 * side by side, or repeat a group such as thickness and price after the columns that they share.
 */
export function findColumnGroups(headers) {
  const indexes = findRecurringIndexes(headers);
  if (indexes.length === 0) return [];
  const [firstIndex] = indexes;
  const isRecurring = (offset) =>
    indexes.every(
      (index) =>
        headers[index - offset] &&
        readHeader(headers[index - offset]).role === readHeader(headers[firstIndex - offset]).role,
    );
  let offset = 0;
  while (offset < firstIndex && isRecurring(offset + 1)) offset += 1;
  const startIndexes = indexes.map((index) => index - offset);
  return startIndexes.map(
    (startIndex, position) => (columnIndex) =>
      columnIndex < startIndexes[0] ||
      (columnIndex >= startIndex && columnIndex < (startIndexes[position + 1] ?? Infinity)),
  );
}
