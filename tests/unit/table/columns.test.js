import { matchColumns, readNumberColumn, tokenizeAliases } from '../../../src/utils/table/index.js';

const COLUMN_ALIASES = {
  name: ['الخامة', 'بيان', 'البند', 'item'],
  quantity: ['الكمية', 'qty'],
  unit: ['الوحدة', 'unit'],
  thickness: ['السمك'],
};

describe('matchColumns', () => {
  test.each([
    ['الخامه\tكمية\tالسُمك (mm)', { name: 0, quantity: 1, thickness: 2 }],
    ['رقم البند\tبيان الأعمال\tالوحدة', { name: 1, unit: 2 }],
    ['البند\tالبيان\tالسمك بالسم', { name: 1, thickness: 2 }],
    ['Item #\tITEM\tUnit price\tTotal Qty.', { name: 1, quantity: 3 }],
  ])('maps the columns of %s', (text, columnIndexes) => {
    expect(matchColumns(text.split('\t'), tokenizeAliases(COLUMN_ALIASES))).toEqual(columnIndexes);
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
