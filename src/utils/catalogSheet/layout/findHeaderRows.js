/** Finds the header of each table in a sheet. A header may span several rows. */
import { strings } from '../../../i18n';
import { getCell, isNumericCell } from '../../table';
import { describeText } from '../text/describeText';
import { isAmountCell, readPriceText } from '../text/readPriceText';
import { hasKind } from '../text/tagTerms';
import { isNameHeader, readHeader } from './readHeader';

const MAX_LEVEL_COUNT = 3;
const LETTERHEAD_PATTERN = /:|\d[-/]\d+[-/]\d/;

/** Unlike the title «قائمة أسعار», the remark «السعر شامل الضريبة» or the price "$45". */
function isPlainPriceHeader(text) {
  const { terms } = describeText(text);
  return (
    Boolean(readHeader(text).price) &&
    terms.some(({ value }) => value === 'word') &&
    !hasKind(terms, 'vat')
  );
}

function isHeaderRow({ cells }) {
  if (cells.some((cell) => typeof cell === 'number' && isAmountCell(cell))) return false;
  // A bare number is a serial number as often as a thickness.
  const texts = cells.filter((cell) => cell !== '' && !isNumericCell(cell));
  if (
    texts.length < 2 ||
    cells.some(isAmountCell) ||
    texts.some((text) => readPriceText(text).noPriceReason)
  )
    return false;
  const headers = texts.map(readHeader).filter(({ role }) => role);
  if (texts.some(isNameHeader)) return headers.length >= 2 || headers[0].role === 'nameAr';
  // «2 سم» and «لامع» are also the cells of a row without a price.
  const variants = headers.filter(({ price }) => price && !price.isExplicit);
  const thicknessCount = new Set(variants.flatMap(({ price }) => price.thicknessMm ?? [])).size;
  return thicknessCount >= 2 || (variants.length === 0 && texts.some(isPlainPriceHeader));
}

/** True when `row` adds a level to the adjacent `headerRow`, and is no title, heading or note. */
function isHeaderLevel(row, headerRow, nameIndex) {
  if (!row || Math.abs(row.rowNumber - headerRow.rowNumber) > 1) return false;
  if (row.cells.some((cell) => isAmountCell(cell) || LETTERHEAD_PATTERN.test(cell))) return false;
  const [firstCell, ...otherCells] = row.cells.filter((cell) => cell !== '');
  const nameCell = getCell(row, nameIndex);
  if (otherCells.length > 0) {
    const isLabel = (cell, index) =>
      ['', getCell(headerRow, index)].includes(cell) || readHeader(getCell(headerRow, index)).price;
    return nameCell === '' ? row.cells.slice(0, nameIndex).every(isLabel) : isNameHeader(nameCell);
  }
  // A single cell is a level only as the label of all price columns.
  const { isPure, type, origin } = describeText(firstCell);
  const priceIndex = headerRow.cells.findIndex((cell) => readHeader(cell).price);
  return (
    row.cells.indexOf(firstCell) === priceIndex &&
    priceIndex > nameIndex &&
    isPure &&
    !type &&
    !origin
  );
}

/** A label in an upper level spans the columns up to the next label. */
function joinLevels(levels) {
  const columnCount = Math.max(...levels.map(({ cells }) => cells.length));
  let previousParts = levels.map(() => '');
  return Array.from({ length: columnCount }, (_, columnIndex) => {
    const parts = levels.map((row) =>
      String(row.shownTexts?.[columnIndex] ?? getCell(row, columnIndex)),
    );
    const firstOwnIndex = parts.findIndex(Boolean);
    const { role = 'price' } = readHeader(parts[firstOwnIndex] ?? '');
    if (firstOwnIndex > 0 && role === 'price')
      parts.splice(0, firstOwnIndex, ...previousParts.slice(0, firstOwnIndex));
    previousParts = parts;
    return [...new Set(parts.filter(Boolean))].join('\n');
  });
}

/** Returns `[{ startIndex, endIndex, headers }]`: the header's range in `rows`, and its texts. */
export function findHeaderRows(rows) {
  // An export has one header row, whatever its other cells resemble.
  const hasIdHeader = ({ cells }) => cells.includes(strings.catalogSheet.idHeader);
  if (rows.some(hasIdHeader))
    return rows.flatMap((row, index) =>
      hasIdHeader(row)
        ? { startIndex: index, endIndex: index + 1, headers: joinLevels([row]) }
        : [],
    );
  const ranges = [];
  for (let index = 0; index < rows.length; index += 1) {
    if (!isHeaderRow(rows[index])) continue;
    const { cells } = rows[index];
    const nextRow = rows[index + 1];
    // The row that heads the names decides whether the row above it is a level or a title.
    if (!cells.some(isNameHeader) && nextRow?.cells.some(isNameHeader) && isHeaderRow(nextRow))
      continue;
    const nameIndex = Math.max(0, cells.findIndex(isNameHeader));
    let [startIndex, endIndex] = [index, index + 1];
    const canExtend = (rowIndex, neighborIndex) =>
      endIndex - startIndex < MAX_LEVEL_COUNT &&
      rowIndex >= (ranges.at(-1)?.endIndex ?? 0) &&
      isHeaderLevel(rows[rowIndex], rows[neighborIndex], nameIndex);
    while (canExtend(endIndex, endIndex - 1)) endIndex += 1;
    while (canExtend(startIndex - 1, startIndex)) startIndex -= 1;
    ranges.push({ startIndex, endIndex, headers: joinLevels(rows.slice(startIndex, endIndex)) });
    index = endIndex - 1;
  }
  return ranges;
}
