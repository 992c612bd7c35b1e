/** Turns a table's rows into records. A record is what one row says about one product. */
import { omitUndefined } from '@marmar/domain';

import { groupByKey } from '../../groupByKey';
import { getCell } from '../../table';
import { findColumn } from '../layout/createTable';
import { describeText } from '../text/describeText';
import { readTitleBasis } from '../text/priceBasis';
import { findScopedNotes } from './findScopedNotes';
import { readPriceNumbers, readQuotes, readRowBasis } from './readQuotes';
import { readSection } from './readSection';
import { readValues } from './readValues';
import { selectEditedColumns } from './selectEditedColumns';

function listTableErrors(table, row) {
  // In a CSV file, which has no sheet name, an unquoted delimiter shifts the cells after it.
  const { sheetName, headers } = table;
  if (
    sheetName === '' &&
    headers.length > 0 &&
    row.cells.slice(headers.length).some((cell) => cell !== '')
  )
    return [{ code: 'sheet-extra-cells' }];
  return table.isPriceColumnUnknown ? [{ code: 'sheet-price-column-unknown' }] : [];
}

/** Price columns for several finishes or stones make one row several products. */
function groupQuotes(quotes) {
  const groups = [
    ...groupByKey(quotes, ({ column: { price } }) => price.stoneName ?? price.finish).values(),
  ];
  const offeredGroups = groups.filter((group) =>
    group.some(({ price, errors }) => price || errors.length > 0),
  );
  if (offeredGroups.length > 0) return offeredGroups;
  if (quotes.some(({ column }) => column.price.stoneName)) return [];
  return [quotes.filter(({ column }) => !column.price.finish)];
}

function readRow(table, { row, name }, section, context) {
  const { catalog, fills, scopedNotes } = context;
  const id = String(getCell(row, findColumn(table, 'id')?.columnIndex));
  const storedProduct = catalog.productsById.get(id);
  const {
    columns,
    errors = [],
    hasBaseline,
  } = storedProduct ? selectEditedColumns(table, row, storedProduct, catalog) : table;
  // The names in an export are the catalog's own, whatever words they contain.
  const fields = readValues(row, columns, table.hasIds ? {} : name, {
    catalog,
    lengthUnitMm: section.lengthUnitMm,
  });
  const notes = scopedNotes.filter(({ includesEntry }) =>
    includesEntry({ row, name }, section.group),
  );
  const rowBasis = {
    ...section.sectionBasis,
    ...Object.assign({}, ...notes.map(({ text }) => readTitleBasis(text))),
    ...readRowBasis(
      row,
      columns.filter(({ field }) => !(field && table.hasIds)),
      table.hasIds ? { text: '' } : name,
    ),
  };
  const quotes = readQuotes(
    row,
    columns.filter(({ price }) => price),
    { ...context, sheetBasis: section.sheetBasis, rowBasis },
  );
  return groupQuotes(quotes).map((groupedQuotes) => {
    const { finish, stoneName } = groupedQuotes[0]?.column.price ?? {};
    const key = `${table.key}:${row.rowNumber}:${stoneName ?? finish ?? ''}`;
    const { productId, isConfirmedNew, ...filledValues } = fills[key] ?? {};
    const recordName = stoneName ? describeText(stoneName) : name;
    return {
      key,
      table,
      id,
      storedProduct,
      hasBaseline,
      rowNumber: row.rowNumber,
      name: recordName,
      linkedProduct: catalog.productsById.get(productId),
      isConfirmedNew,
      group: { ...section.group, ...fields.group },
      values: {
        ...(!table.hasIds && section.variant),
        ...fields.values,
        ...omitUndefined({ finish: stoneName ? recordName.finish : finish }),
        ...filledValues,
      },
      clearedNames: fields.clearedNames,
      quotes: groupedQuotes,
      errors: [
        ...listTableErrors(table, row),
        ...errors,
        ...fields.errors.filter(({ fieldName }) => !(fieldName in filledValues)),
        ...groupedQuotes.flatMap((quote) => quote.errors),
      ],
    };
  });
}

/**
 * Returns `[{ key, table, rowNumber, id, name, group, values, clearedNames, quotes, errors }]`, with
 * `storedProduct` where the id is known, and the user's choice as `linkedProduct` or `isConfirmedNew`.
 * `options` is `{ catalog, workbookNotes, fills, conversions, usedConversions }`.
 */
export function readRecords(table, options) {
  const context = {
    ...options,
    sheetName: table.sheetName,
    hasIds: table.hasIds,
    scopedNotes: findScopedNotes(table.entries, options.catalog),
    numbersByText: readPriceNumbers(table),
  };
  return [...groupByKey(table.entries, ({ section }) => section)].flatMap(([section, entries]) => {
    const sectionFacts = readSection(section, context);
    return entries.flatMap((entry) => readRow(table, entry, sectionFacts, context));
  });
}
