import { findHeaderRow, parseTableText, readNumberColumn } from '../../../src/utils/table/index.js';

const COLUMN_ALIASES = {
  name: ['الخامة', 'بيان', 'البند', 'item'],
  quantity: ['الكمية', 'qty'],
  unit: ['الوحدة', 'unit'],
  thickness: ['السمك'],
};

const findHeader = (text, options) =>
  findHeaderRow(parseTableText(text), COLUMN_ALIASES, (columns) => 'name' in columns, options);

describe('findHeaderRow', () => {
  test.each([
    ['الخامه\tكمية\tالسُمك (mm)', { name: 0, quantity: 1, thickness: 2 }],
    ['رقم البند\tبيان الأعمال\tالوحدة', { name: 1, unit: 2 }],
    ['البند\tالبيان\tالسمك بالسم', { name: 1, thickness: 2 }],
    ['Item #\tITEM\tUnit price\tTotal Qty.', { name: 1, quantity: 3 }],
  ])('maps the columns of %s', (text, columnIndexes) => {
    expect(findHeader(text)).toEqual({ rowIndex: 0, columnIndexes });
  });

  test('skips a title that resembles a header', () => {
    expect(findHeader('بيان الرخام\n\nالخامة\tالكمية\nجلالة\t5').rowIndex).toBe(1);
  });

  test('keeps the first header when a later table has more columns', () => {
    expect(findHeader('item\tqty\nجلالة\t5\nitem\tqty\tunit').rowIndex).toBe(0);
  });

  test('returns null when no row is sufficient', () => {
    expect(findHeader('الكمية\tالوحدة\n5\tلوح')).toBeNull();
    expect(findHeader('بيان الأعمال\tالكمية', { isPartialMatchAllowed: false })).toBeNull();
  });
});

describe('readNumberColumn', () => {
  test.each([
    ['2,500', '85,5', 2.5],
    ['2,500', '85.5', 2500],
    ['2,500', '12', 2500],
    ['2.500', '85.5', 2.5],
    ['2.500', '1.234,50', 2500],
    ['2.500', '1.000.000', 2500],
    ['2.500', '12', null],
    ['٨٥٫٥', '', 85.5],
    [2.125, '1,5', 2.125],
    ['1e3', '12', null],
    ['', '12', null],
    [undefined, '12', null],
  ])('reads %p beside %p as %p', (cell, otherCell, expectedNumber) => {
    expect(readNumberColumn([cell, otherCell])[0]).toBe(expectedNumber);
  });

  test('leaves an ambiguous cell unread when the column mixes conventions', () => {
    expect(readNumberColumn(['2,500', '1,5', '1.5'])).toEqual([null, 1.5, 1.5]);
  });
});
