/**
 * Spreadsheets copy a cell such as `"جلالة" فاتح` or a ditto mark without quoting it, and a CSV
 * parser then merges the following rows into that cell.
 */
import { assertEncodedCellLength } from './rows';

function findClosingQuote(text, openingIndex) {
  let index = text.indexOf('"', openingIndex + 1);
  while (index !== -1 && text[index + 1] === '"') index = text.indexOf('"', index + 2);
  return index;
}

function findTerminator(text, startIndex, terminators) {
  let index = startIndex;
  while (index < text.length && !terminators.includes(text[index])) index += 1;
  return index;
}

/** True when two quotes of pasted text are on different lines that are each a complete row. */
function areInSeparateRows(text, openingIndex, closingIndex, { delimiter, columnCount }) {
  const content = text.slice(openingIndex, closingIndex);
  if (delimiter !== '\t' || !content.includes('\n') || !content.includes('\t')) return false;
  return [openingIndex, closingIndex].every((index) => {
    const line = text.slice(text.lastIndexOf('\n', index) + 1, findTerminator(text, index, '\n'));
    return line.split(delimiter, columnCount + 1).length === columnCount;
  });
}

/** Returns the end index of the well-formed quoted cell at `openingIndex`, or -1. */
function findQuotedCellEnd(text, openingIndex, dialect) {
  const closingIndex = findClosingQuote(text, openingIndex);
  if (closingIndex === -1) return -1;
  // Two cells that are each a ditto mark.
  if ([openingIndex + 1, closingIndex - 1].every((index) => text[index] === dialect.delimiter))
    return -1;
  const endIndex = findTerminator(text, closingIndex, `${dialect.delimiter}\n`);
  if (text.slice(closingIndex + 1, endIndex).trim() !== '') return -1;
  return areInSeparateRows(text, openingIndex, closingIndex, dialect) ? -1 : endIndex;
}

/** Quotes each cell that starts with a literal quote. `text` has `\n` line endings. */
export function escapeStrayQuotes(text, dialect) {
  const terminators = `${dialect.delimiter}\n`;
  const parts = [];
  let copiedLength = 0;
  let quoteIndex = text.indexOf('"');
  while (quoteIndex !== -1) {
    let startIndex = quoteIndex;
    while (text[startIndex - 1] === ' ') startIndex -= 1;
    let endIndex = findTerminator(text, quoteIndex, terminators);
    if (startIndex === 0 || terminators.includes(text[startIndex - 1])) {
      const quotedEndIndex = findQuotedCellEnd(text, quoteIndex, dialect);
      assertEncodedCellLength(Math.max(endIndex, quotedEndIndex) - quoteIndex);
      if (quotedEndIndex === -1) {
        const escapedCell = text.slice(quoteIndex, endIndex).replace(/"/g, '""');
        parts.push(text.slice(copiedLength, startIndex), `"${escapedCell}"`);
        copiedLength = endIndex;
      } else {
        endIndex = quotedEndIndex;
        // Papa Parse recognizes a quoted cell only when no space precedes it.
        if (startIndex < quoteIndex) {
          parts.push(text.slice(copiedLength, startIndex));
          copiedLength = quoteIndex;
        }
      }
    }
    quoteIndex = text.indexOf('"', endIndex);
  }
  return parts.join('') + text.slice(copiedLength);
}
