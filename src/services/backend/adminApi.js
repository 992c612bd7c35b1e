/** Writes of the catalog, the company settings and staff roles. */
import { collection, doc, orderBy, query } from 'firebase/firestore';

import { fetchDocument, watchQuery } from './documents';

export function createAdminApi({ firestore, callFunction }) {
  return {
    createDocumentId: (collectionName) => doc(collection(firestore, collectionName)).id,
    fetchProduct: (productId) => fetchDocument(doc(firestore, 'products', productId)),
    watchStaffProfiles: (onData, onError) =>
      watchQuery(query(collection(firestore, 'staffProfiles'), orderBy('name')), onData, onError),
    saveProduct: (data) => callFunction('saveProduct', data),
    saveCategory: (data) => callFunction('saveCategory', data),
    saveCompanySettings: (data) => callFunction('saveCompanySettings', data),
    savePricingSettings: (data) => callFunction('savePricingSettings', data),
    sendTestNotification: () => callFunction('sendTestNotification', {}),
    setUserRole: (data) => callFunction('setUserRole', data),
    /** Returns the ids of the members who have never signed in. */
    fetchInvitedIds: async () => (await callFunction('listPendingInvitations', {})).userIds,
    /** Applies `changes` to a stored product and keeps its prices. */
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
