/** The search field and the filters of the staff product list. */
import { STONE_TYPES } from '@marmar/domain';
import { useState } from 'react';

import { useCatalog } from '../../../context/CatalogContext';
import { strings } from '../../../i18n';
import { formatNumber } from '../../../i18n/numbers';
import { formatFacetValue } from '../../../i18n/productText';
import { ChoiceField } from '../../form';
import { Sheet } from '../../sheet';
import { AppButton, Chip, ChipRow, Column, RoundButton, Row, SearchField } from '../../ui';

export function ProductFilters({ criteria, productsByFilter, onChange }) {
  const categoriesById = useCatalog((catalog) => catalog.categoriesById);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const closeSheet = () => setIsSheetOpen(false);
  const categoryIds = useCatalog((catalog) => catalog.categories).map(({ id }) => id);
  const facets = [
    { name: 'type', label: strings.listPrices.typeFilter, values: STONE_TYPES },
    { name: 'categoryId', label: strings.listPrices.categoryFilter, values: categoryIds },
  ];
  const selectedFacets = facets.filter(({ name }) => criteria[name]);
  const formatValue = (name, value) =>
    value ? formatFacetValue(name, value, categoriesById) : strings.common.all;
  const formatMatchCount = (filter) => formatNumber(productsByFilter[filter].length);

  return (
    <>
      <Row>
        <Column isFlexible>
          <SearchField
            label={strings.productAdmin.search}
            value={criteria.query}
            onChangeText={(query) => onChange({ query })}
          />
        </Column>
        <RoundButton
          icon="options-outline"
          label={strings.catalog.filters}
          badgeCount={selectedFacets.length}
          onPress={() => setIsSheetOpen(true)}
        />
      </Row>
      <ChipRow>
        {selectedFacets.map(({ name }) => (
          <Chip
            key={name}
            label={formatValue(name, criteria[name])}
            aria-label={strings.catalog.removeFilter(formatValue(name, criteria[name]))}
            endIcon="close"
            isSelected
            onPress={() => onChange({ [name]: '' })}
          />
        ))}
        <Row role="radiogroup" aria-label={strings.productAdmin.filterLabel}>
          {Object.keys(productsByFilter).map((filter) => (
            <Chip
              key={filter}
              role="radio"
              label={`${strings.productAdmin.filters[filter]} ${formatMatchCount(filter)}`}
              isSelected={filter === criteria.filter}
              onPress={() => onChange({ filter })}
            />
          ))}
        </Row>
      </ChipRow>
      {isSheetOpen && (
        <Sheet
          title={strings.catalog.filters}
          onClose={closeSheet}
          footer={
            <AppButton
              label={strings.catalog.showResults(formatMatchCount(criteria.filter))}
              onPress={closeSheet}
            />
          }
        >
          {facets.map(({ name, label, values }) => (
            <ChoiceField
              key={name}
              label={label}
              options={['', ...values].map((value) => ({ value, label: formatValue(name, value) }))}
              value={criteria[name]}
              onChange={(value) => onChange({ [name]: value })}
            />
          ))}
        </Sheet>
      )}
    </>
  );
}
