/** The catalog's filters. A change applies at once, and each option shows what it would give. */
import { COLOR_FAMILIES, FINISHES, PRICE_TIERS, STONE_TYPES, STONE_USES } from '@marmar/domain';
import { useMemo } from 'react';

import { useCatalog } from '../../context/CatalogContext';
import { useSearchIndex } from '../../hooks/catalog/useSearchIndex';
import { strings } from '../../i18n';
import { formatProductCount } from '../../i18n/format';
import { formatNumber } from '../../i18n/numbers';
import { LABELED_FIELDS } from '../../i18n/productFields';
import { formatFacetValue } from '../../i18n/productText';
import { findColorImageKey } from '../../utils/findColorImageKey';
import { countFacets, EMPTY_FILTERS, listSelectedFilters, toggleFilter } from '../../utils/search';
import { Checkbox } from '../form';
import { Sheet } from '../sheet';
import { AppButton, AppText, Chip, Column, Row } from '../ui';
import { ColorSwatch } from './ColorSwatch';

/** Lists only the values that the catalog has, in an order that filtering never changes. */
function listSections({ facetPostings }, categories) {
  const { origin, thicknessMm } = facetPostings;
  const sortValues = (postings, getRank) =>
    [...postings.keys()].sort((first, second) => getRank(first) - getRank(second));
  return [
    ['suitableUses', STONE_USES],
    ['priceTier', PRICE_TIERS],
    ['type', STONE_TYPES],
    ['categoryId', categories.map((category) => category.id)],
    ['colorFamily', COLOR_FAMILIES],
    ['finish', FINISHES],
    ['origin', sortValues(origin, (code) => -origin.get(code).length)],
    ['thicknessMm', sortValues(thicknessMm, Number), strings.cart.thickness],
  ]
    .map(([facetName, values, title = LABELED_FIELDS[facetName].label]) => ({
      facetName,
      title,
      values: values.filter((value) => facetPostings[facetName].has(value)),
    }))
    .filter(({ values }) => values.length > 0);
}

/** `selection` is the result of `useProductSelection`. */
export function FilterSheet({ filters, selection, onChange, onClose }) {
  const searchIndex = useSearchIndex();
  const categories = useCatalog((catalog) => catalog.categories);
  const categoriesById = useCatalog((catalog) => catalog.categoriesById);
  const { products, exclusionMasks } = selection;
  const facetCounts = useMemo(
    () => countFacets(searchIndex, exclusionMasks),
    [exclusionMasks, searchIndex],
  );

  function getOptionProps(facetName, value) {
    const productCount = facetCounts[facetName].get(value) ?? 0;
    const isSelected = filters[facetName].includes(value);
    return {
      label: `${formatFacetValue(facetName, value, categoriesById)} (${formatNumber(productCount)})`,
      isSelected,
      isDisabled: productCount === 0 && !isSelected,
      onPress: () => onChange(toggleFilter(filters, facetName, value)),
    };
  }

  const inStockOption = getOptionProps('inStock', true);
  return (
    <Sheet
      title={strings.catalog.filters}
      headerEnd={
        listSelectedFilters(filters).length > 0 && (
          <AppButton
            variant="text"
            isCompact
            label={strings.catalog.clearFilters}
            onPress={() => onChange(EMPTY_FILTERS)}
          />
        )
      }
      footer={
        <AppButton
          label={
            products.length > 0
              ? strings.catalog.showResults(formatProductCount(products.length))
              : strings.catalog.noResults
          }
          onPress={onClose}
        />
      }
      onClose={onClose}
    >
      <Checkbox
        label={inStockOption.label}
        isChecked={inStockOption.isSelected}
        onChange={inStockOption.onPress}
      />
      {listSections(searchIndex, categories).map(({ facetName, title, values }) => (
        <Column key={facetName} role="group" aria-label={title}>
          <AppText variant="strong">{title}</AppText>
          <Row isWrapping style={{ rowGap: 0 }}>
            {values.map((value) =>
              facetName === 'colorFamily' ? (
                <ColorSwatch
                  key={value}
                  imageKey={findColorImageKey(searchIndex.products, value, filters.type[0])}
                  {...getOptionProps(facetName, value)}
                />
              ) : (
                <Chip key={value} role="checkbox" {...getOptionProps(facetName, value)} />
              ),
            )}
          </Row>
        </Column>
      ))}
    </Sheet>
  );
}
