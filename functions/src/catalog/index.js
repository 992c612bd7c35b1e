import { onDocumentWritten } from 'firebase-functions/v2/firestore';

import { bindCallable } from '../callable.js';
import { importProducts } from './importProducts.js';
import { refreshProductPages } from './refreshProductPages.js';
import { saveCategory } from './saveCategory.js';
import { saveCompanySettings } from './saveCompanySettings.js';
import { saveProduct } from './saveProduct.js';

export const createCatalogFunctions = (dependencies) => ({
  importProducts: bindCallable(importProducts, dependencies),
  // Events are handled serially. A failed one is not retried, since the next write repeats its work.
  refreshProductPages: onDocumentWritten(
    { document: 'counters/catalog', maxInstances: 1, concurrency: 1, memory: '1GiB' },
    () => refreshProductPages(dependencies),
  ),
  saveCategory: bindCallable(saveCategory, dependencies),
  saveCompanySettings: bindCallable(saveCompanySettings, dependencies),
  saveProduct: bindCallable(saveProduct, dependencies),
});
