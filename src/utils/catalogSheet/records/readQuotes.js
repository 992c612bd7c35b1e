/** Reads a row's price cells as list prices: EGP per m² before VAT. */
import {
  convertToListPrice,
  DomainError,
  listPriceSchema,
  normalizeNumberText,
} from '@marmar/domain';

import { getCell, readNumberColumn } from '../../table';
import { describeText } from '../text/describeText';
import { listDepartures, readLabelBasis, readTitleBasis } from '../text/priceBasis';
import { isBlankCell, readPriceText } from '../text/readPriceText';
import { hasKind } from '../text/tagTerms';
import { collectCellErrors, validateValue } from './parseFieldCell';

const THREE_DECIMALS_PATTERN = /^\d{1,3}[.,٫]\d{3}$/;
const METRE_PATTERN = /^(?:(?:بال|لل|ال)?متر|م|m|met(?:er|re)|[2٢] ?م|sm)\.?$/i;
// No stone costs less in pounds, so a supplier's smaller number is in dollars or in thousands.
const MIN_SUPPLIER_PRICE = 50;

/** Returns a Map from each text among the table's prices to its number, or to null. */
export function readPriceNumbers({ entries, priceColumns }) {
  const cells = entries.flatMap(({ row }) =>
    priceColumns.map(({ columnIndex }) => getCell(row, columnIndex)),
  );
  const texts = [...new Set(cells.filter((cell) => typeof cell === 'string'))];
  const numbers = readNumberColumn(texts.map((text) => readPriceText(text).numberText ?? ''));
  return new Map(texts.map((text, index) => [text, numbers[index]]));
}

function readUnitCellBasis(text) {
  const basis = readLabelBasis(`/${text}`);
  const isMetre = METRE_PATTERN.test(text.split('/').at(-1).trim());
  return isMetre || (basis.currency && describeText(text).isPure)
    ? basis
    : { unit: { value: 'other', text }, ...basis };
}

/** Returns the basis that the row's name, unit and remarks state. */
export function readRowBasis(row, columns, name) {
  const bases = columns.map(({ role, header, columnIndex }) => {
    const text = String(getCell(row, columnIndex));
    if (
      !['unit', 'notes', 'details', 'section', 'description', 'thicknessesMm'].includes(role) ||
      isBlankCell(text)
    )
      return {};
    if (role === 'unit') return readUnitCellBasis(text);
    return readTitleBasis(
      hasKind(describeText(header).terms, 'vat', 'grade') ? `${header} ${text}` : text,
    );
  });
  return Object.assign(
    {},
    readLabelBasis(name.text),
    readLabelBasis(name.qualifierText ?? ''),
    ...bases,
  );
}

/** A stored number is rounded as its format shows it. */
function readNumber(cell, shownText, numbersByText) {
  const numberText = normalizeNumberText(readPriceText(shownText ?? cell).numberText ?? '');
  if (typeof cell === 'number') {
    const shownNumber = numberText ? Number(numberText.replace(/[, ]/g, '')) : NaN;
    if (Math.abs(shownNumber - cell) <= 0.5) return shownNumber;
  }
  const number = numbersByText.get(cell) ?? null;
  // No price has 3 decimals, so "1.250" is accepted only as a grouped 1250.
  const isAmbiguous = THREE_DECIMALS_PATTERN.test(numberText);
  if (number !== null && !(isAmbiguous && number < 1000)) return number;
  throw new DomainError(
    isAmbiguous ? 'number-ambiguous' : 'number-invalid',
    `cell "${cell}" is not an unambiguous number`,
  );
}

function convertPrice(number, basis, { conversions, usedConversions }) {
  const { unit, grade, currency, vat } = Object.fromEntries(listDepartures(basis));
  const createError = (code, { text }) =>
    new DomainError(code, `"${text}" is not the list basis`, { text });
  if (unit) throw createError('sheet-price-unit', unit);
  if (grade) throw createError('sheet-price-grade', grade);
  if (currency?.value === 'other') throw createError('sheet-price-currency-unknown', currency);
  if (currency) usedConversions.add(currency.value);
  if (vat) usedConversions.add('vatPercent');
  const exchangeRate = currency ? conversions[currency.value] : 1;
  const vatPercent = vat ? conversions.vatPercent : 0;
  if (exchangeRate === undefined) throw createError('sheet-price-currency', currency);
  if (vatPercent === undefined) throw createError('sheet-price-vat', vat);
  return convertToListPrice(number, { exchangeRate, vatPercent });
}

function readQuote(row, column, context) {
  const value = getCell(row, column.columnIndex);
  const shownText = row.shownTexts?.[column.columnIndex];
  const cell = shownText ?? value;
  const { noPriceReason, basisText = '' } = readPriceText(cell);
  const quote = { column, cell, isOffered: noPriceReason !== 'unavailable', errors: [] };
  if (noPriceReason) return quote;
  const cellBasis = Object.entries(readLabelBasis(basisText)).map(([key, source]) => [
    key,
    { ...source, text: cell },
  ]);
  const basis = {
    ...context.sheetBasis,
    ...column.price.basis,
    ...context.rowBasis,
    ...Object.fromEntries(cellBasis),
  };
  quote.errors = collectCellErrors(column, cell, () => {
    const number = readNumber(value, shownText, context.numbersByText);
    const price = validateValue(listPriceSchema, convertPrice(number, basis, context));
    if (price < MIN_SUPPLIER_PRICE && !context.hasIds)
      throw new DomainError(
        'sheet-price-too-low',
        `price ${price} is below ${MIN_SUPPLIER_PRICE}`,
        { minPrice: MIN_SUPPLIER_PRICE },
      );
    quote.price = price;
  });
  return quote;
}

/** A finish's column may hold what the finish adds to the price, and not the price itself. */
function markSurcharges(quotes) {
  const isSurcharge = ({ price, column }) =>
    column.price.finish &&
    quotes.some(
      (other) =>
        other.column.price.thicknessMm === column.price.thicknessMm && other.price > 2 * price,
    );
  return quotes.map((quote) =>
    isSurcharge(quote)
      ? {
          ...quote,
          errors: [
            { code: 'sheet-price-surcharge', header: quote.column.header, cell: quote.cell },
          ],
        }
      : quote,
  );
}

/**
 * Returns `[{ column, cell, price?, isOffered, errors }]` for the row's `priceColumns`. Where a row has
 * prices in several bases, only the columns nearest to the list basis are read. `context` is
 * `{ sheetBasis, rowBasis, numbersByText, hasIds, conversions, usedConversions }`.
 */
export function readQuotes(row, priceColumns, context) {
  const isPriced = ({ columnIndex }) => !readPriceText(getCell(row, columnIndex)).noPriceReason;
  const penalties = priceColumns.filter(isPriced).map(({ price }) => price.penalty);
  const penalty = penalties.length > 0 ? Math.min(...penalties) : 0;
  const columns = priceColumns.filter(({ price }) => price.penalty === penalty);
  return markSurcharges(columns.map((column) => readQuote(row, column, context)));
}
