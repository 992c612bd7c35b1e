export { createCatalogSheets } from './createCatalogSheets';
export {
  applyRejections,
  CATALOG_FILE_LIMITS,
  listPlannedEdits,
  planCatalogImport,
} from './planCatalogImport';
