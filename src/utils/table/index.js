export { findHeaderRow, MAX_HEADER_ROW_COUNT } from './findHeaderRow';
export { parseTableText } from './parseTableText';
export { readNumberColumn } from './readNumberColumn';
export { assertByteCount, readTableBytes } from './readTableBytes';
export { assertRowCount, getCell, normalizeCell } from './rows';
export { writeWorkbook } from './writeWorkbook';
