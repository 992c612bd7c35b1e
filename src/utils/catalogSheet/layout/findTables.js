/** Finds the product tables of a workbook. */
import { strings } from '../../../i18n';
import { preferMatching } from '../plan/indexCatalog';
import { assignSections, classifyHeading, isNote } from './assignSections';
import { createTable } from './createTable';
import { joinCells, readEntries } from './readEntries';
import { splitSheet } from './splitSheet';

const EXPORT_HEADERS = [strings.catalogSheet.baselineHeader, strings.catalogSheet.idHeader];

/** The columns that identify an exported row are read even when hidden. */
function revealExportColumns(sheet) {
  const listIndexes = ({ hiddenCells = {} }) =>
    Object.keys(hiddenCells).filter((index) => EXPORT_HEADERS.includes(hiddenCells[index]));
  const indexes = listIndexes(sheet.rows.find((row) => listIndexes(row).length > 0) ?? {});
  if (indexes.length === 0) return sheet;
  const rows = sheet.rows.map((row) => {
    const cells = [...row.cells];
    for (const index of indexes) cells[index] = row.hiddenCells?.[index];
    return { ...row, cells: Array.from(cells, (cell) => cell ?? '') };
  });
  return { ...sheet, rows, hiddenColumnCount: sheet.hiddenColumnCount - indexes.length };
}

/** Unlike the sheet of a supplier's contacts or terms. */
function isProductTable({ columns, priceColumns, entries, isInferred }, catalog, columnRoles) {
  return (
    (priceColumns.length > 0 && !isInferred) ||
    columns.some(({ key, field }) => columnRoles[key] || field?.valueLabels) ||
    entries.some(({ name }) => name && catalog.hasProductName(name.text))
  );
}

function readTables(sheet, catalog, columnRoles) {
  return splitSheet(sheet.rows).map((block) => {
    const table = createTable(block, { sheetName: sheet.name, catalog, columnRoles });
    const isIgnored = table.columns.every(({ role }) => role === 'ignored');
    return { ...table, entries: isIgnored ? [] : readEntries(table, catalog, sheet.merges) };
  });
}

/**
 * Returns `{ tables, lineTexts, workbookNotes, ignoredSheetNames, hiddenContent }`. `lineTexts` are
 * the unexplained lines inside tables, and `workbookNotes` the rows of the other sheets.
 */
export function findTables(workbookSheets, catalog, columnRoles) {
  const sheets = workbookSheets
    .filter(({ name }) => name !== strings.catalogSheet.valuesSheet)
    .map(revealExportColumns);
  const readSheets = sheets
    .filter(({ rows }) => rows.length > 0)
    .map((sheet) => ({ sheet, tables: readTables(sheet, catalog, columnRoles) }));
  const productSheets = preferMatching(
    readSheets.filter(({ tables }) => tables.length > 0),
    ({ tables }) => tables.some((table) => isProductTable(table, catalog, columnRoles)),
  );
  const otherSheets = readSheets.filter((entry) => !productSheets.includes(entry));
  const sheetTables = productSheets.map(({ tables }) => tables);
  const sumCounts = (key) => sheets.reduce((sum, sheet) => sum + (sheet[key] ?? 0), 0);
  return {
    tables: sheetTables.flatMap((tables) => assignSections(tables, catalog)),
    lineTexts: sheetTables
      .flat()
      .flatMap(({ entries }) => entries.flatMap(({ text }) => text ?? []))
      .filter((text) => !isNote(text) && classifyHeading(text, catalog) === 'unknown'),
    workbookNotes: otherSheets.flatMap(({ sheet }) => sheet.rows.map(joinCells)),
    ignoredSheetNames: otherSheets.map(({ sheet }) => sheet.name),
    hiddenContent: {
      sheetNames: sheets.filter(({ isHidden }) => isHidden).map(({ name }) => name),
      rowCount: sumCounts('hiddenRowCount'),
      columnCount: sumCounts('hiddenColumnCount'),
    },
  };
}
