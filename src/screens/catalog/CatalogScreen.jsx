/** The Product List. */
import { useCallback, useState } from 'react';

import { ActiveFilters } from '../../components/catalog/ActiveFilters';
import { CardGridSkeleton } from '../../components/catalog/CardGridSkeleton';
import { CatalogGate } from '../../components/catalog/CatalogGate';
import { CatalogToolbar } from '../../components/catalog/CatalogToolbar';
import { NearMatchNotice } from '../../components/catalog/NearMatchNotice';
import { NoResults } from '../../components/catalog/NoResults';
import { ProductGrid } from '../../components/catalog/ProductGrid';
import { RecentSearches } from '../../components/catalog/RecentSearches';
import { DeferredModal } from '../../components/DeferredModal';
import { Column, RoundButton, Row, Screen, SearchField } from '../../components/ui';
import { useIsCatalogKnown } from '../../context/CatalogContext';
import { useCatalogCriteria } from '../../hooks/catalog/useCatalogCriteria';
import { useCatalogSearchField } from '../../hooks/catalog/useCatalogSearchField';
import { useProductSelection } from '../../hooks/catalog/useProductSelection';
import { strings } from '../../i18n';
import { listSelectedFilters } from '../../utils/search';

export function CatalogScreen() {
  const isCatalogKnown = useIsCatalogKnown();
  const { criteria, updateCriteria } = useCatalogCriteria();
  const searchField = useCatalogSearchField(criteria.query, (query) => updateCriteria({ query }));
  const selection = useProductSelection(criteria);
  const { products, appliedCriteria } = selection;
  const [isFilterSheetOpen, setIsFilterSheetOpen] = useState(false);
  const openFilterSheet = useCallback(() => setIsFilterSheetOpen(true), []);

  const header = (
    <>
      <Row>
        <Column isFlexible>
          <SearchField {...searchField.inputProps} />
        </Column>
        <RoundButton
          icon="options-outline"
          label={strings.catalog.filters}
          badgeCount={listSelectedFilters(criteria.filters).length}
          isDisabled={!isCatalogKnown}
          onPress={openFilterSheet}
        />
      </Row>
      {isCatalogKnown && (
        <ActiveFilters
          filters={criteria.filters}
          onChange={updateCriteria}
          onShowAll={openFilterSheet}
        />
      )}
    </>
  );

  return (
    <Screen isTab width="wide" isScrollable={!isCatalogKnown} header={header}>
      <CatalogGate skeleton={<CardGridSkeleton />}>
        <ProductGrid
          isTab
          products={products}
          resetKey={appliedCriteria}
          header={
            <>
              <RecentSearches searchField={searchField} />
              <CatalogToolbar
                criteria={appliedCriteria}
                productCount={products.length}
                onChange={updateCriteria}
              />
              <NearMatchNotice selection={selection} />
            </>
          }
          emptyState={<NoResults criteria={appliedCriteria} onChange={updateCriteria} />}
        />
      </CatalogGate>
      {isFilterSheetOpen && (
        <DeferredModal
          componentName="FilterSheet"
          filters={criteria.filters}
          selection={selection}
          onChange={(filters) => updateCriteria({ filters })}
          onClose={() => setIsFilterSheetOpen(false)}
        />
      )}
    </Screen>
  );
}
