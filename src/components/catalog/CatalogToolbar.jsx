/** Above the Product List: the categories, the result count, the active filters and the order. */
import { useRouter } from 'expo-router';
import { memo, useCallback, useState } from 'react';
import { StyleSheet } from 'react-native';

import { useCatalog } from '../../context/CatalogContext';
import { useAppTheme } from '../../context/ThemeContext';
import { strings } from '../../i18n';
import { formatCount } from '../../i18n/format';
import { formatFacetValue } from '../../i18n/productText';
import { EMPTY_FILTERS, listSelectedFilters, toggleFilter } from '../../utils/search';
import { ChoiceField } from '../form';
import { Sheet } from '../sheet';
import { AppButton, Caption, Chip, ChipRow, Row } from '../ui';

const CategoryChips = memo(function CategoryChips({ filters, onChange }) {
  const router = useRouter();
  const categories = useCatalog((catalog) => catalog.categories);
  const selectCategories = (categoryId) => onChange({ ...filters, categoryId });
  return (
    <ChipRow role="group" aria-label={strings.home.categories}>
      <Chip
        role="checkbox"
        label={strings.catalog.allCategories}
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

function ActiveFilterChips({ filters, onChange }) {
  const categoriesById = useCatalog((catalog) => catalog.categoriesById);
  const { spacing } = useAppTheme();
  const selectedFilters = listSelectedFilters(filters);
  if (selectedFilters.length === 0) return null;
  return (
    <ChipRow style={styles.activeFilters} contentContainerStyle={{ gap: spacing.xs }}>
      {selectedFilters.map(({ facetName, value }) => {
        const label = formatFacetValue(facetName, value, categoriesById);
        return (
          <Chip
            key={`${facetName}:${value}`}
            label={label}
            aria-label={strings.catalog.removeFilter(label)}
            endIcon="close"
            onPress={() => onChange(toggleFilter(filters, facetName, value))}
          />
        );
      })}
      {selectedFilters.length > 1 && (
        <Chip label={strings.catalog.clearAllFilters} onPress={() => onChange(EMPTY_FILTERS)} />
      )}
    </ChipRow>
  );
}

function SortButton({ criteria: { query, sortOrder }, onChange }) {
  const [isOpen, setIsOpen] = useState(false);
  // Without a query, relevance is the newest-first order, and stays selected for the next search.
  const newestValue = query ? 'newest' : 'relevance';
  const options = [
    ...(query ? [{ value: 'relevance', label: strings.catalog.sortByRelevance }] : []),
    { value: newestValue, label: strings.catalog.sortByNewest },
    { value: 'name', label: strings.catalog.sortByName },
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
        <Sheet title={strings.catalog.sort} onClose={() => setIsOpen(false)}>
          <ChoiceField
            label={strings.catalog.sort}
            isLabelHidden
            options={options}
            value={selectedOption.value}
            onChange={selectOrder}
          />
        </Sheet>
      )}
    </>
  );
}

export function ResultCount({ productCount }) {
  return <Caption aria-live="polite">{formatCount(productCount, strings.counts.product)}</Caption>;
}

export const CatalogToolbar = memo(function CatalogToolbar({ criteria, productCount, onChange }) {
  const { filters } = criteria;
  const setFilters = useCallback((nextFilters) => onChange({ filters: nextFilters }), [onChange]);
  return (
    <>
      <CategoryChips filters={filters} onChange={setFilters} />
      <Row justify="space-between">
        {productCount > 0 && <ResultCount productCount={productCount} />}
        <ActiveFilterChips filters={filters} onChange={setFilters} />
        {productCount > 0 && (
          <SortButton criteria={criteria} onChange={(sortOrder) => onChange({ sortOrder })} />
        )}
      </Row>
    </>
  );
});

const styles = StyleSheet.create({ activeFilters: { flex: 1 } });
