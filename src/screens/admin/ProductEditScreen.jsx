/** Edits the product of the route's `id`, or creates one when it is "new". */
import { useLocalSearchParams, useRouter } from 'expo-router';
import { useState } from 'react';

import { NoCategories } from '../../components/admin/categories/NoCategories';
import { ProductForm } from '../../components/admin/products/ProductForm';
import { CatalogGate } from '../../components/catalog/CatalogGate';
import { AsyncContent, EmptyState, Screen } from '../../components/ui';
import { useCatalog, useProduct } from '../../context/CatalogContext';
import { useServices } from '../../context/ServicesContext';
import { useProductWithPrices } from '../../hooks/catalogAdmin/useProductWithPrices';
import { strings } from '../../i18n';

function ProductEditor({ routeId }) {
  const router = useRouter();
  const { adminApi } = useServices();
  const isNew = routeId === 'new';
  const [productId] = useState(() => (isNew ? adminApi.createDocumentId('products') : routeId));
  const product = useProduct(productId);
  const resource = useProductWithPrices(product);
  const hasCategories = useCatalog((catalog) => catalog.categoriesById.size > 0);
  const title = isNew ? strings.productAdmin.create : strings.productAdmin.editTitle;

  if (isNew ? hasCategories : resource.data) {
    return <ProductForm title={title} productId={productId} {...resource.data} />;
  }
  return (
    <Screen title={title} backHref="/admin/products">
      <CatalogGate>
        {isNew && <NoCategories onCreate={() => router.push('/admin/categories')} />}
        {product && <AsyncContent resource={resource} />}
        {!isNew && !product && (
          <EmptyState
            icon="search-outline"
            title={strings.product.notFoundTitle}
            action={{
              label: strings.productAdmin.backToList,
              onPress: () => router.dismissTo('/admin/products'),
            }}
          />
        )}
      </CatalogGate>
    </Screen>
  );
}

export function ProductEditScreen() {
  const { id } = useLocalSearchParams();
  return <ProductEditor key={id} routeId={id} />;
}
