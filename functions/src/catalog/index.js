import { bindCallable } from '../callable.js';
import { saveCategory } from './saveCategory.js';
import { saveCompanySettings } from './saveCompanySettings.js';
import { saveProduct } from './saveProduct.js';

export const createCatalogFunctions = (dependencies) => ({
  saveCategory: bindCallable(saveCategory, dependencies),
  saveCompanySettings: bindCallable(saveCompanySettings, dependencies),
  saveProduct: bindCallable(saveProduct, dependencies),
});
