/** The staff list of all products, or the setup guide while there are none. */
import { useRouter } from 'expo-router';
import { useDeferredValue, useState } from 'react';

import { CreateButton } from '../../components/admin/editing/CreateButton';
import { ProductList } from '../../components/admin/products/ProductList';
import { SetupGuide } from '../../components/admin/products/SetupGuide';
import { CatalogGate } from '../../components/catalog/CatalogGate';
import {
  AppButton,
  Chip,
  ChipRow,
  EmptyState,
  Row,
  Screen,
  SearchField,
} from '../../components/ui';
import { useCatalog } from '../../context/CatalogContext';
import { useAdminProducts } from '../../hooks/catalogAdmin/useAdminProducts';
import { useIsWideLayout } from '../../hooks/layout/useIsWideLayout';
import { strings } from '../../i18n';
import { formatNumber } from '../../i18n/numbers';

const BULK_ACTIONS = [
  {
    href: '/admin/products/import',
    icon: 'document-text-outline',
    label: strings.productAdmin.spreadsheet,
  },
  { href: '/admin/products/photos', icon: 'images-outline', label: strings.productAdmin.photos },
];

export function AdminProductsScreen() {
  const router = useRouter();
  const isWide = useIsWideLayout();
  const hasProducts = useCatalog((catalog) => catalog.productsById.size > 0);
  const [query, setQuery] = useState('');
  const [filter, setFilter] = useState('active');
  const deferredQuery = useDeferredValue(query);
  const productsByFilter = useAdminProducts(deferredQuery);

  function clearSelection() {
    setQuery('');
    setFilter('active');
  }

  const bulkButtons = BULK_ACTIONS.map(({ href, ...buttonProps }) => (
    <AppButton
      key={href}
      variant="secondary"
      isCompact
      onPress={() => router.push(href)}
      style={!isWide && { flex: 1 }}
      {...buttonProps}
    />
  ));

  return (
    <Screen
      title={strings.dashboard.products}
      width="wide"
      isTab={!isWide}
      isScrollable={false}
      headerEnd={
        <>
          {hasProducts && isWide && bulkButtons}
          <CreateButton
            label={strings.productAdmin.create}
            onPress={() => router.push('/admin/products/new')}
          />
        </>
      }
      header={
        hasProducts && (
          <>
            {!isWide && <Row align="stretch">{bulkButtons}</Row>}
            <SearchField
              label={strings.productAdmin.search}
              value={query}
              onChangeText={setQuery}
            />
            <ChipRow role="radiogroup" aria-label={strings.productAdmin.filterLabel}>
              {Object.entries(productsByFilter).map(([name, products]) => (
                <Chip
                  key={name}
                  role="radio"
                  label={`${strings.productAdmin.filters[name]} ${formatNumber(products.length)}`}
                  isSelected={name === filter}
                  onPress={() => setFilter(name)}
                />
              ))}
            </ChipRow>
          </>
        )
      }
    >
      <ProductList
        products={productsByFilter[filter]}
        selectionKey={`${filter} ${deferredQuery}`}
        emptyState={
          <CatalogGate>
            {hasProducts ? (
              <EmptyState
                icon="search-outline"
                title={strings.productAdmin.noMatches}
                hint={strings.productAdmin.noMatchesHint}
                action={{ label: strings.productAdmin.showAll, onPress: clearSelection }}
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
