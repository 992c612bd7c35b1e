/** The staff list of all products, or the setup guide while there are none. */
import { useRouter } from 'expo-router';
import { useDeferredValue, useState } from 'react';

import { CreateButton } from '../../components/admin/editing/CreateButton';
import { CatalogToolsMenu } from '../../components/admin/products/CatalogToolsMenu';
import { PriceBar } from '../../components/admin/products/PriceBar';
import { ProductFilters } from '../../components/admin/products/ProductFilters';
import { ProductList } from '../../components/admin/products/ProductList';
import { SetupGuide } from '../../components/admin/setup/SetupGuide';
import { CatalogGate } from '../../components/catalog/CatalogGate';
import { EmptyState, Screen } from '../../components/ui';
import { useCatalog } from '../../context/CatalogContext';
import {
  DEFAULT_PRODUCT_CRITERIA,
  useAdminProducts,
} from '../../hooks/catalogAdmin/useAdminProducts';
import { useIsWideLayout } from '../../hooks/layout/useIsWideLayout';
import { strings } from '../../i18n';

export function AdminProductsScreen() {
  const router = useRouter();
  const isWide = useIsWideLayout();
  const hasProducts = useCatalog((catalog) => catalog.productsById.size > 0);
  const [criteria, setCriteria] = useState(DEFAULT_PRODUCT_CRITERIA);
  const deferredCriteria = useDeferredValue(criteria);
  const productsByFilter = useAdminProducts(deferredCriteria);
  const products = productsByFilter[deferredCriteria.filter];

  return (
    <Screen
      title={strings.dashboard.products}
      width="wide"
      isTab={!isWide}
      isScrollable={false}
      headerEnd={
        <>
          {hasProducts && <CatalogToolsMenu />}
          <CreateButton
            label={strings.productAdmin.create}
            onPress={() => router.push('/admin/products/new')}
          />
        </>
      }
      header={
        hasProducts && (
          <ProductFilters
            criteria={criteria}
            productsByFilter={productsByFilter}
            onChange={(changes) => setCriteria({ ...criteria, ...changes })}
          />
        )
      }
    >
      <ProductList
        products={products}
        selectionKey={deferredCriteria}
        header={products.length > 0 ? <PriceBar criteria={criteria} /> : null}
        emptyState={
          <CatalogGate>
            {hasProducts ? (
              <EmptyState
                icon="search-outline"
                title={strings.productAdmin.noMatches}
                hint={strings.productAdmin.noMatchesHint}
                action={{
                  label: strings.productAdmin.showAll,
                  onPress: () => setCriteria(DEFAULT_PRODUCT_CRITERIA),
                }}
              />
            ) : (
              <SetupGuide />
            )}
          </CatalogGate>
        }
      />
    </Screen>
  );
}
