export { createCatalogSheets, splitCatalogSheets } from './createCatalogSheets';
export {
  applyRejections,
  applyRemovals,
  CATALOG_FILE_LIMITS,
  listPlannedEdits,
  planCatalogImport,
} from './planCatalogImport';
export { fillGaps, hasGaps, listGaps, updateFills } from './listGaps';
export { COLUMN_FIELDS, STANDARD_THICKNESSES_MM } from './sheetFields';
