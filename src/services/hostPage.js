/**
 * What the script of an exported web page offers the app; see web/page. A phone and Metro's page
 * have no such script, and keep these defaults.
 */
export const hostPage = {
  fetchCatalog: async () => null,
  dismissFirstView() {},
  installOfflineCopy() {},
  ...globalThis.hostPage,
};
