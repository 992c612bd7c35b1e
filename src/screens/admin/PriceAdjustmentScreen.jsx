/** Raises or lowers the prices of the products that the route's criteria select. */
import { useLocalSearchParams } from 'expo-router';

import { AdjustmentEditor } from '../../components/admin/prices/AdjustmentEditor';
import {
  AdjustmentProgress,
  AdjustmentResult,
} from '../../components/admin/prices/AdjustmentOutcome';
import { CatalogGate } from '../../components/catalog/CatalogGate';
import { AsyncContent, EmptyState, Screen } from '../../components/ui';
import { useCatalog } from '../../context/CatalogContext';
import {
  DEFAULT_PRODUCT_CRITERIA,
  useAdminProducts,
} from '../../hooks/catalogAdmin/useAdminProducts';
import { usePriceAdjustment } from '../../hooks/catalogAdmin/usePriceAdjustment';
import { strings } from '../../i18n';
import { joinDetails } from '../../i18n/format';
import { formatFacetValue } from '../../i18n/productText';

function formatCriteria({ query, categoryId, type, filter }, categoriesById) {
  return joinDetails([
    type && formatFacetValue('type', type),
    categoryId && formatFacetValue('categoryId', categoryId, categoriesById),
    filter !== DEFAULT_PRODUCT_CRITERIA.filter && strings.productAdmin.filters[filter],
    query && `«${query}»`,
  ]);
}

export function PriceAdjustmentScreen() {
  const criteria = { ...DEFAULT_PRODUCT_CRITERIA, ...useLocalSearchParams() };
  const products = useAdminProducts(criteria)[criteria.filter] ?? [];
  const categoriesById = useCatalog((catalog) => catalog.categoriesById);
  const { latest, applyAction, unfinishedAdjustment, completedAdjustment } = usePriceAdjustment();
  const screenProps = { title: strings.priceAdjustment.title, backHref: '/admin/products' };

  if (unfinishedAdjustment || completedAdjustment) {
    return (
      <Screen {...screenProps}>
        {completedAdjustment ? (
          <AdjustmentResult adjustment={completedAdjustment} />
        ) : (
          <AdjustmentProgress adjustment={unfinishedAdjustment} applyAction={applyAction} />
        )}
      </Screen>
    );
  }
  if (latest.data === undefined || products.length === 0) {
    return (
      <Screen {...screenProps}>
        <CatalogGate>
          <AsyncContent resource={latest}>
            {() => (
              <EmptyState
                icon="search-outline"
                title={strings.productAdmin.noMatches}
                hint={strings.productAdmin.noMatchesHint}
              />
            )}
          </AsyncContent>
        </CatalogGate>
      </Screen>
    );
  }
  return (
    <AdjustmentEditor
      {...screenProps}
      products={products}
      scopeText={formatCriteria(criteria, categoriesById)}
      latestAdjustment={latest.data}
      applyAction={applyAction}
    />
  );
}
