/** Reads delimited text: the contents of a CSV file, or cells pasted from a spreadsheet. */
import Papa from 'papaparse';

import { detectDelimiter } from './detectDelimiter';
import { escapeStrayQuotes } from './escapeStrayQuotes';
import { appendRow } from './rows';

/** Excel writes a row of delimiters for each styled row, up to a million of them. */
function trimEmptyRows(text, { delimiter }) {
  let endIndex = text.length;
  while (text[endIndex - 1] === delimiter || text[endIndex - 1] === '\n') endIndex -= 1;
  // Papa Parse accepts spaces after a closing quote only before a terminator, so one is kept.
  return text.slice(0, endIndex + 1);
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
      appendRow(rows, rowNumber, data, limits);
    },
  });
  return rows;
}
