export const createCatalogFunctions = () => ({});
