export { LENGTH_UNIT_SPELLINGS, MM_PER_UNIT, UNIT_MM_BY_TOKEN } from './lengthUnits';
export { matchColumns, tokenizeAliases } from './matchColumns';
export { parseTableText } from './parseTableText';
export { findCommonSeparator, parseNumber, readNumberColumn } from './readNumberColumn';
export { assertByteCount, readTableBytes } from './readTableBytes';
export {
  assertRowCount,
  getCell,
  isErrorCell,
  isNumericCell,
  MAX_HEADER_ROW_COUNT,
  normalizeCell,
  UNCOMPUTED_FORMULA,
} from './rows';
export { writeWorkbook } from './writeWorkbook';
