import { onDocumentWritten } from 'firebase-functions/v2/firestore';

import { bindCallable } from '../callable.js';
import { IMAGE_PROCESSING_OPTIONS } from '../media/index.js';
import { adjustPrices } from './adjustPrices.js';
import { importProducts } from './importProducts.js';
import { refreshProductPages } from './refreshProductPages.js';
import { saveCategory } from './saveCategory.js';
import { saveCompanySettings } from './saveCompanySettings.js';
import { saveProduct } from './saveProduct.js';

export const createCatalogFunctions = (dependencies) => ({
  // A full catalog takes 40 commits.
  adjustPrices: bindCallable(adjustPrices, dependencies, { timeoutSeconds: 300 }),
  importProducts: bindCallable(importProducts, dependencies),
  // Events are handled serially. A failed one is not retried, since the next write repeats its work.
  refreshProductPages: onDocumentWritten(
    { document: 'counters/catalog', maxInstances: 1, concurrency: 1, memory: '1GiB' },
    () => refreshProductPages(dependencies),
  ),
  saveCategory: bindCallable(saveCategory, dependencies),
  saveCompanySettings: bindCallable(saveCompanySettings, dependencies),
  saveProduct: bindCallable(saveProduct, dependencies, IMAGE_PROCESSING_OPTIONS),
});
