/** Reads delimited text: the contents of a CSV file, or cells pasted from a spreadsheet. */
import Papa from 'papaparse';

import { detectDelimiter } from './detectDelimiter';
import { escapeStrayQuotes } from './escapeStrayQuotes';
import { appendRow, assertEncodedCellLength } from './rows';

/** Excel writes a row of delimiters for each styled row, up to a million of them. */
function trimEmptyRows(text, { delimiter }) {
  let endIndex = text.length;
  while (text[endIndex - 1] === delimiter || text[endIndex - 1] === '\n') endIndex -= 1;
  // Papa Parse accepts spaces after a closing quote only before a terminator, so one is kept.
  return text.slice(0, endIndex + 1);
}

function joinSplitNumbers(cells, { delimiter }) {
  const joinedCells = [];
  for (const cell of cells) {
    const isContinued = /^[\d٠-٩۰-۹]{2}$/.test(`${joinedCells.at(-1)?.at(-1)}${cell[0]}`);
    joinedCells.push(isContinued ? `${joinedCells.pop()}${delimiter}${cell}` : cell);
    assertEncodedCellLength(joinedCells.at(-1).length);
  }
  return joinedCells;
}

/**
 * Returns the non-empty rows, numbered as a spreadsheet numbers them. Throws a DomainError at the
 * first row past `limits.maxRowCount`.
 */
export function parseTableText(text, limits = {}) {
  const normalizedText = text.replace(/^\uFEFF/, '').replace(/\r\n?/g, '\n');
  const dialect = detectDelimiter(normalizedText);
  const rows = [];
  let rowNumber = 0;
  Papa.parse(trimEmptyRows(escapeStrayQuotes(normalizedText, dialect), dialect), {
    delimiter: dialect.delimiter,
    newline: '\n',
    // Fast mode splits the whole text before the first row reaches the limit check.
    fastMode: false,
    step: ({ data }) => {
      rowNumber += 1;
      const cells = dialect.hasCommasInNumbers ? joinSplitNumbers(data, dialect) : data;
      appendRow(rows, rowNumber, cells, limits);
    },
  });
  return rows;
}
