/** The script inside index.html. It runs before the app, which reaches it through `hostPage`. */
import { createCatalogFetcher } from './createCatalogFetcher';
import { installOfflineCopy } from './installOfflineCopy';
import { loadAppResources } from './loadAppResources';
import { reloadOnRemovedScript } from './reloadOnRemovedScript';
import { startFirstView } from './startFirstView';
import { hasStoredCatalog } from './storedValues';

const firstView = document.getElementById('first-view');
const fetchCatalog = createCatalogFetcher();

window.hostPage = {
  fetchCatalog,
  installOfflineCopy,
  ...(firstView && { dismissFirstView: startFirstView(firstView) }),
};
window.addEventListener('error', reloadOnRemovedScript, { capture: true });

const preloadCatalog = () => hasStoredCatalog() || fetchCatalog();
if (firstView) loadAppResources(firstView, preloadCatalog);
else preloadCatalog();
