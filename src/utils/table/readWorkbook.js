/** Reads XLSX, ODS and XLS workbooks, and the HTML or XML that some programs save as .xls. */
import { read } from '@e965/xlsx';
import { DomainError } from '@marmar/domain/errors';

import { checkArchive } from './checkArchive';
import { readSheet } from './readSheet';

// SheetJS reports hidden rows and columns only with `cellStyles`. `raw` keeps HTML cells as text.
const READ_OPTIONS = {
  dense: true,
  cellStyles: true,
  cellDates: true,
  cellHTML: false,
  raw: true,
  UTC: true,
};
const HIDDEN_HTML_PATTERN = /<(?:table|tr|td|th|col)\s[^<>]*(?:display:\s*none|\bhidden[\s=>])/i;

function getVisibility(workbook, sheetIndex) {
  const { '!rows': rows = [], '!cols': columns = [] } =
    workbook.Sheets[workbook.SheetNames[sheetIndex]];
  return {
    isHidden: workbook.Workbook?.Sheets?.[sheetIndex]?.Hidden > 0,
    isRowHidden: (index) => rows[index]?.hidden || rows[index]?.hpt === 0,
    isColumnHidden: (index) => columns[index]?.hidden || columns[index]?.width === 0,
  };
}

function readSheets(workbook, limits, layouts = []) {
  const sheets = workbook.SheetNames.flatMap((name, sheetIndex) => {
    const worksheet = workbook.Sheets[name];
    if (!worksheet || worksheet['!type'] === 'chart') return [];
    const visibility = layouts[sheetIndex]?.visibility ?? getVisibility(workbook, sheetIndex);
    return visibility.isHidden
      ? { name, rows: [], isHidden: true }
      : { name, ...readSheet(worksheet, visibility, limits) };
  });
  // SheetJS omits a worksheet that it fails to parse.
  if (sheets.length < Math.min(layouts.length, workbook.SheetNames.length))
    throw new Error(`parsed ${sheets.length} of ${layouts.length} worksheets`);
  return sheets;
}

const READERS = {
  archive(bytes, limits) {
    const { archive, layouts } = checkArchive(bytes, limits);
    const sheetRows = Math.max(1, ...layouts.map((layout) => layout.lastRowNumber));
    return readSheets(read(archive, { ...READ_OPTIONS, sheetRows }), limits, layouts);
  },
  compound: (bytes, limits) => readSheets(read(bytes, { ...READ_OPTIONS }), limits),
  markup(text, limits) {
    if (HIDDEN_HTML_PATTERN.test(text)) throw new Error('HTML table has hidden cells');
    return readSheets(read(text.trim(), { ...READ_OPTIONS, type: 'string' }), limits);
  },
};

/** `container` is 'archive' or 'compound' for bytes, and 'markup' for text. */
export function readWorkbook(container, content, limits) {
  try {
    return READERS[container](content, limits);
  } catch (error) {
    if (error instanceof DomainError) throw error;
    if (/password|encrypt/i.test(error.message))
      throw new DomainError('table-file-encrypted', 'workbook is password-protected');
    throw new DomainError('table-file-corrupt', `workbook is unreadable: ${error.message}`);
  }
}
