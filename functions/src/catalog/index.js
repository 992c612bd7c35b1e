import { bindCallable } from '../callable.js';
import { importProducts } from './importProducts.js';
import { saveCategory } from './saveCategory.js';
import { saveCompanySettings } from './saveCompanySettings.js';
import { saveProduct } from './saveProduct.js';

export const createCatalogFunctions = (dependencies) => ({
  importProducts: bindCallable(importProducts, dependencies),
  saveCategory: bindCallable(saveCategory, dependencies),
  saveCompanySettings: bindCallable(saveCompanySettings, dependencies),
  saveProduct: bindCallable(saveProduct, dependencies),
});
