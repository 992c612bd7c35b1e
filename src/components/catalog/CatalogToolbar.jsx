/** Above the Product List: the categories, the result count and the order. */
import { useRouter } from 'expo-router';
import { memo, useCallback, useState } from 'react';

import { useCatalog } from '../../context/CatalogContext';
import { useSearchIndex } from '../../hooks/catalog/useSearchIndex';
import { strings } from '../../i18n';
import { formatProductCount } from '../../i18n/format';
import { toggleFilter } from '../../utils/search';
import { DeferredModal } from '../DeferredModal';
import { AppButton, Caption, Chip, ChipRow, Row } from '../ui';

const CategoryChips = memo(function CategoryChips({ filters, onChange }) {
  const router = useRouter();
  const { facetPostings } = useSearchIndex();
  const categories = useCatalog((catalog) => catalog.categories).filter(({ id }) =>
    facetPostings.categoryId.has(id),
  );
  const selectCategories = (categoryId) => onChange({ ...filters, categoryId });
  return (
    <ChipRow role="group" aria-label={strings.home.categories}>
      <Chip
        role="checkbox"
        label={strings.common.all}
        isSelected={filters.categoryId.length === 0}
        onPress={() => selectCategories([])}
      />
      {categories.map(({ id, nameAr }) => {
        const isSelected = filters.categoryId.includes(id);
        return (
          <Chip
            key={id}
            role="checkbox"
            label={nameAr}
            isSelected={isSelected}
            onPress={() =>
              isSelected
                ? onChange(toggleFilter(filters, 'categoryId', id))
                : selectCategories([id])
            }
          />
        );
      })}
      <Chip
        icon="heart-outline"
        label={strings.favorites.title}
        onPress={() => router.navigate('/favorites')}
      />
    </ChipRow>
  );
});

const TIER_SORT_OPTIONS = [
  { value: 'lowestTier', label: strings.catalog.sortByLowestTier },
  { value: 'highestTier', label: strings.catalog.sortByHighestTier },
];

function SortButton({ criteria: { query, sortOrder }, onChange }) {
  const [isOpen, setIsOpen] = useState(false);
  const hasTiers = useSearchIndex().facetPostings.priceTier.size > 0;
  // Without a query, relevance is the newest-first order, and stays selected for the next search.
  const newestValue = query ? 'newest' : 'relevance';
  const options = [
    ...(query ? [{ value: 'relevance', label: strings.catalog.sortByRelevance }] : []),
    { value: newestValue, label: strings.catalog.sortByNewest },
    { value: 'name', label: strings.catalog.sortByName },
    ...(hasTiers ? TIER_SORT_OPTIONS : []),
  ];
  const selectedOption = options.find((option) => option.value === sortOrder) ?? options[0];

  function selectOrder(value) {
    onChange(value);
    setIsOpen(false);
  }

  return (
    <>
      <AppButton
        variant="text"
        isCompact
        icon="swap-vertical"
        label={selectedOption.label}
        aria-label={strings.common.withCount(strings.catalog.sort, selectedOption.label)}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <DeferredModal
          componentName="SortSheet"
          options={options}
          value={selectedOption.value}
          onChange={selectOrder}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}

export function ResultCount({ productCount }) {
  return <Caption aria-live="polite">{formatProductCount(productCount)}</Caption>;
}

export const CatalogToolbar = memo(function CatalogToolbar({ criteria, productCount, onChange }) {
  const { filters } = criteria;
  const setFilters = useCallback((nextFilters) => onChange({ filters: nextFilters }), [onChange]);
  return (
    <>
      <CategoryChips filters={filters} onChange={setFilters} />
      {productCount > 0 && (
        <Row justify="space-between">
          <ResultCount productCount={productCount} />
          <SortButton criteria={criteria} onChange={(sortOrder) => onChange({ sortOrder })} />
        </Row>
      )}
    </>
  );
});
