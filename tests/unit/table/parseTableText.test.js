import * as fc from 'fast-check';
import Papa from 'papaparse';

import { parseTableText } from '../../../src/utils/table/index.js';

const parseCells = (text) => parseTableText(text).map(({ cells }) => cells.join('¦'));

describe('parseTableText', () => {
  test.each([
    ['commas', 'a,b\nx,2', ['a¦b', 'x¦2']],
    ['semicolons with decimal commas', 'a;b;c\nx;1,5;2,5\n;;', ['a¦b¦c', 'x¦1,5¦2,5']],
    ['tabs with decimal commas and no header', 'x\t1,5\ny\t2,5', ['x¦1,5', 'y¦2,5']],
    ['tabs below a title with a comma', 'v, w\na\tb\nx, y\t1', ['v, w', 'a¦b', 'x, y¦1']],
    ['commas with a list in a cell', 'a,b\nx,20;30;40\ny,20;30', ['a¦b', 'x¦20;30;40', 'y¦20;30']],
    ['one column of decimal commas', 'a\n1,5\n2,5', ['a', '1,5', '2,5']],
    ['Arabic commas', 'خامة، كمية\nجلالة، 5', ['خامة¦كمية', 'جلالة¦5']],
    ['a byte order mark and mixed line endings', '\uFEFF"a",b\r\nx,1\ry,2', ['a¦b', 'x¦1', 'y¦2']],
    ['a space before a quoted cell', 'a, b\nx, "1,5"', ['a¦b', 'x¦1,5']],
    ['a quoted number after a number', 'a, b, c\nx, 2, "2,900"', ['a¦b¦c', 'x¦2¦2,900']],
    ['a quoted first word', 'a\tb\n"x" y\t1\nz\t2', ['a¦b', '"x" y¦1', 'z¦2']],
    ['an unclosed quote', 'a\tb\n"x\t1\nz\t2', ['a¦b', '"x¦1', 'z¦2']],
    ['an unclosed quote above an inch mark', 'a\tb\n"x\t1\n3/4"\t2', ['a¦b', '"x¦1', '3/4"¦2']],
    ['ditto marks', 'a\tb\nx\t1\n"\t2\n"\t3', ['a¦b', 'x¦1', '"¦2', '"¦3']],
    ['trailing empty rows', `a,b\nx,"y,"\n${',\n'.repeat(1e6)}`, ['a¦b', 'x¦y,']],
    ['a space after the last quoted cell', 'a,b\n"x", "85" \r\n', ['a¦b', 'x¦85']],
    ['empty text', ' \n\n', []],
  ])('reads %s', (_, text, expectedRows) => {
    expect(parseCells(text)).toEqual(expectedRows);
  });

  test('numbers rows as a spreadsheet does, across empty rows and multi-line cells', () => {
    expect(parseTableText('title\n\na\tb\n"x\ny"\t1\n\t\nz\t2')).toEqual([
      { rowNumber: 1, cells: ['title'] },
      { rowNumber: 3, cells: ['a', 'b'] },
      { rowNumber: 4, cells: ['x\ny', '1'] },
      { rowNumber: 6, cells: ['z', '2'] },
    ]);
  });

  test('counts only non-empty rows against maxRowCount', () => {
    const parseRows = (rowCount) => parseTableText('x;1\n;\n'.repeat(rowCount), { maxRowCount: 3 });
    expect(parseRows(3)).toHaveLength(3);
    expect(() => parseRows(4)).toThrow('more than 3 rows');
  });

  test('returns the cells that a CSV writer quoted', () => {
    const cell = fc
      .string({ unit: fc.constantFrom(...'ab ج1,;"\n'), maxLength: 6 })
      .map((text) => `x${text}x`);
    const table = fc.array(fc.tuple(cell, cell, cell, cell), { maxLength: 6 });
    fc.assert(
      fc.property(table, fc.constantFrom(...',;\t'), (dataRows, delimiter) => {
        const rows = [['a', 'b', 'c', 'd'], ...dataRows];
        const text = Papa.unparse(rows, { delimiter });
        expect(parseTableText(text).map(({ cells }) => cells)).toEqual(rows);
      }),
      { seed: 6, numRuns: 300 },
    );
  });

  test('neither throws nor drops a letter on arbitrary text', () => {
    const selectLetters = (text) => text.replace(/[^aج]/g, '');
    fc.assert(
      fc.property(
        fc.string({ unit: fc.constantFrom(...'aج1 ,;|"\t\r\n'), size: 'medium' }),
        (text) => {
          expect(selectLetters(parseCells(text).join(''))).toBe(selectLetters(text));
        },
      ),
      { seed: 6, numRuns: 500 },
    );
  });
});
