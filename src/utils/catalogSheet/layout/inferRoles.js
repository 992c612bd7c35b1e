/** Gives each column a role, from its header and from what its cells hold. */
import { isNumericCell } from '../../table';
import { describeText } from '../text/describeText';
import { findUnitMm, parseDimensionCm } from '../text/lengths';
import { isAmountCell, isPriceCell, readPriceText } from '../text/readPriceText';
import { hasKind } from '../text/tagTerms';
import { NAME_ROLES, readHeader } from './readHeader';

const MIN_SLAB_LENGTH_CM = 130;
const SLAB_ROLES = ['slabLengthCm', 'slabWidthCm'];

const holdsMostly = ({ samples }, predicate) =>
  samples.filter(predicate).length > samples.length / 2;
const describesMostly = (column, predicate) =>
  holdsMostly(column, (cell) => predicate(describeText(cell)));
const holdsOnly = (column, predicate) =>
  describesMostly(column, (description) => description.isPure && predicate(description));
const holdsNames = ({ samples }) =>
  samples.length === 0 ||
  samples.some(
    (cell) =>
      !describeText(cell).isPure &&
      !/^[a-z]{0,4}[-_ ]?[\d-]+$/i.test(cell) &&
      !readPriceText(cell).noPriceReason,
  );

function inferRoleFromCells(column) {
  if (holdsOnly(column, ({ type, origin }) => type || origin)) return 'section';
  if (holdsOnly(column, ({ hasMeasure, finish }) => hasMeasure || finish)) return 'details';
  if (column.samples.some(isPriceCell)) return undefined;
  if (holdsOnly(column, ({ terms }) => hasKind(terms, 'unit'))) return 'unit';
  if (
    holdsOnly(column, ({ terms }) =>
      hasKind(terms, 'currency', 'vat', 'form', 'piece', 'countUnit', 'unit'),
    )
  )
    return 'notes';
  return undefined;
}

/** A header such as «السعر لكل» or «2 سم» can also stand above units or check marks. */
function inferPriceRole(column) {
  const { samples, header } = column;
  if (samples.some(isPriceCell)) return 'price';
  if (hasKind(describeText(header).terms, 'vat') && samples.length > 0) return 'notes';
  const cellRole = inferRoleFromCells(column);
  if (cellRole === 'unit' || cellRole === 'notes') return cellRole;
  const isCheckMark = (cell) => !/[\d#]/.test(cell) && !readPriceText(cell).noPriceReason;
  return readHeader(header).price.isExplicit || !samples.some(isCheckMark) ? 'price' : undefined;
}

function inferRole(column, headerRoles) {
  const { role } = readHeader(column.header);
  if (role === 'price') return inferPriceRole(column);
  // «الفئة» is also the trade's word for a unit price, and «المخزون» can be a quantity.
  if (role === 'categoryId' && holdsMostly(column, isAmountCell)) return 'price';
  if (role === 'inStock' && column.samples.some((cell) => parseFloat(cell) > 1)) return undefined;
  if (role === 'type' && holdsOnly(column, ({ type, origin }) => !type || origin))
    return inferRoleFromCells(column);
  const isOnlySource = (name) =>
    !headerRoles.includes(name) && describesMostly(column, (description) => description[name]);
  if (role === 'description' && ['thicknessesMm', 'finish'].some(isOnlySource)) return 'details';
  if (role) return role;
  const isRemark =
    column.header === '' || hasKind(describeText(column.header).terms, 'vat', 'grade');
  return (
    inferRoleFromCells(column) ??
    (isRemark && !column.samples.some(isNumericCell) ? 'notes' : undefined)
  );
}

/** «الصنف» may hold a code or the stone's type while «البيان» or «النوع» holds its name. */
function findNameColumn(columns, catalog) {
  const countStoredNames = ({ samples }) => samples.filter(catalog.hasProductName).length;
  const hasArabic = (column) => holdsMostly(column, (cell) => /[\u0621-\u064A]/.test(cell));
  const headedColumns = NAME_ROLES.flatMap((role) =>
    columns
      .filter(({ header }) => readHeader(header).role === role)
      .sort((first, second) => hasArabic(second) - hasArabic(first)),
  );
  const [ownColumn] = headedColumns.filter(({ role }) => role === 'nameAr');
  if (columns.some(({ role }) => role === 'id')) return ownColumn;
  const otherColumns = columns.filter(
    (column) => !readHeader(column.header).role && column.samples.length > 0 && holdsNames(column),
  );
  const candidates = [
    ...headedColumns.filter(
      (column) => holdsNames(column) && !holdsOnly(column, ({ type }) => type),
    ),
    ...otherColumns,
  ];
  if (candidates.includes(ownColumn)) return ownColumn;
  return candidates.find((column) => countStoredNames(column) > 0) ?? candidates[0] ?? ownColumn;
}

/** «الطول» and «العرض» of tiles are not the slab's size. */
function ignoreTileSizes(columns) {
  const sizeColumns = columns.filter(
    ({ role, header }) =>
      SLAB_ROLES.includes(role) && !hasKind(describeText(header).terms, 'countUnit'),
  );
  const isTileLength = ({ role, header, samples }) =>
    role === 'slabLengthCm' &&
    samples.some((cell) => parseDimensionCm(cell, findUnitMm(header)) < MIN_SLAB_LENGTH_CM);
  if (sizeColumns.some(isTileLength)) for (const column of sizeColumns) column.role = undefined;
}

function ignoreOlderPrices(columns) {
  const prices = columns.map(({ role, header }) => role === 'price' && readHeader(header).price);
  prices.forEach((price, index) => {
    const isNewer = (other) =>
      other && other.recency > price.recency && other.thicknessMm === price.thicknessMm;
    if (price && prices.some(isNewer)) columns[index].role = undefined;
  });
}

/** Finds prices that no header calls prices: under the stones' names, or in a list with no header. */
function addUnlabeledPrices(columns, catalog) {
  const amountColumns = columns.filter(
    (column) =>
      column.samples.some(isAmountCell) &&
      !readHeader(column.header).role &&
      column.role !== 'nameAr',
  );
  const isTransposed =
    !columns.some(({ role }) => role === 'nameAr') &&
    amountColumns.some(({ header }) => catalog.hasProductName(header));
  const isOnlyAmount = amountColumns.length === 1 && columns.every(({ header }) => header === '');
  if (!isTransposed && !isOnlyAmount) return;
  for (const column of amountColumns.filter(({ header }) => isOnlyAmount || header !== ''))
    Object.assign(column, { role: 'price', isStoneColumn: isTransposed });
}

/** Returns `columns` (`[{ header, samples }]`) with a `role` each, which is 'ignored' when unknown. */
export function inferRoles(sampledColumns, catalog) {
  const headerRoles = sampledColumns.map(({ header }) => readHeader(header).role);
  const columns = sampledColumns.map((column) => ({
    ...column,
    role: inferRole(column, headerRoles),
  }));
  // A supplier's own codes identify nothing here.
  const idColumn = columns.find(({ role }) => role === 'id');
  const isForeignId =
    idColumn &&
    /[a-z]/i.test(idColumn.header) &&
    !idColumn.samples.some((id) => catalog.productsById.has(id));
  if (isForeignId && columns.some(({ role }) => role === 'nameAr' || role === 'price'))
    idColumn.role = undefined;
  const nameColumn = findNameColumn(columns, catalog);
  for (const column of columns) {
    if (column === nameColumn) column.role = 'nameAr';
    else if (column.role === 'nameAr') column.role = inferRoleFromCells(column);
  }
  ignoreTileSizes(columns);
  ignoreOlderPrices(columns);
  addUnlabeledPrices(columns, catalog);
  return columns.map((column) => ({ ...column, role: column.role ?? 'ignored' }));
}
