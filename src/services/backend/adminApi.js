/** Writes of the catalog, the company settings and staff roles. */
import { collection, doc } from 'firebase/firestore';

export function createAdminApi({ firestore, callFunction }) {
  return {
    createDocumentId: (collectionName) => doc(collection(firestore, collectionName)).id,
    saveProduct: (data) => callFunction('saveProduct', data),
    saveCategory: (data) => callFunction('saveCategory', data),
    saveCompanySettings: (data) => callFunction('saveCompanySettings', data),
    setUserRole: (data) => callFunction('setUserRole', data),
    /** Applies `changes` to a product of the synchronized catalog and keeps its prices. */
    updateProduct: (product, changes) =>
      callFunction('saveProduct', {
        productId: product.id,
        expectedRevision: product.revision,
        product: { ...product, ...changes },
      }),
    updateCategory: (category, { sortIndex, ...changes }) =>
      callFunction('saveCategory', {
        categoryId: category.id,
        expectedRevision: category.revision,
        category: { ...category, ...changes },
        sortIndex,
      }),
  };
}
