/** Reads delimited text: the contents of a CSV file, or cells pasted from a spreadsheet. */
import Papa from 'papaparse';

import { detectDelimiter } from './detectDelimiter';
import { escapeStrayQuotes } from './escapeStrayQuotes';
import { appendRow } from './rows';

/**
 * Returns the non-empty rows, numbered as a spreadsheet numbers them. Throws a DomainError at the
 * first row past `limits.maxRowCount`.
 */
export function parseTableText(text, limits = {}) {
  const normalizedText = text.replace(/^\uFEFF/, '').replace(/\r\n?/g, '\n');
  const dialect = detectDelimiter(normalizedText);
  const rows = [];
  let rowNumber = 0;
  Papa.parse(escapeStrayQuotes(normalizedText, dialect), {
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
