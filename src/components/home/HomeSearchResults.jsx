/** The results that replace Home's content while its search field has text. */
import { useRouter } from 'expo-router';

import { useProductSelection } from '../../hooks/catalog/useProductSelection';
import { strings } from '../../i18n';
import { ResultCount } from '../catalog/CatalogToolbar';
import { NearMatchNotice } from '../catalog/NearMatchNotice';
import { NoResults } from '../catalog/NoResults';
import { ProductGrid } from '../catalog/ProductGrid';
import { AppButton, Row } from '../ui';

export function HomeSearchResults({ query, onClear }) {
  const router = useRouter();
  const selection = useProductSelection({ query });
  const { products, appliedCriteria } = selection;

  function continueInCatalog() {
    router.navigate({ pathname: '/catalog', params: { query } });
    onClear();
  }

  return (
    <ProductGrid
      isTab
      products={products}
      resetKey={appliedCriteria}
      header={
        products.length > 0 ? (
          <>
            <Row justify="space-between">
              <ResultCount productCount={products.length} />
              <AppButton
                variant="text"
                isCompact
                icon="options-outline"
                label={strings.catalog.refineResults}
                onPress={continueInCatalog}
              />
            </Row>
            <NearMatchNotice selection={selection} />
          </>
        ) : null
      }
      emptyState={<NoResults criteria={appliedCriteria} onChange={onClear} />}
    />
  );
}
