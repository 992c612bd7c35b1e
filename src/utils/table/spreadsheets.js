/** The chunk with SheetJS, which a browser downloads for the first workbook. */
export { encodeWorkbook } from './encodeWorkbook';
export { readWorkbook } from './readWorkbook';
