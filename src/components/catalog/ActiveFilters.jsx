/** The selected filters, fixed above the Product List. Those beyond the limit collapse to a count. */
import { memo } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';

import { useCatalog } from '../../context/CatalogContext';
import { strings } from '../../i18n';
import { isolateLtr } from '../../i18n/numbers';
import { formatFacetValue } from '../../i18n/productText';
import { EMPTY_FILTERS, listSelectedFilters, toggleFilter } from '../../utils/search';
import { AppButton, Chip, Row } from '../ui';

// With this much window width per chip, the chips and the button fill about two rows.
const WIDTH_PER_CHIP = 78;

export const ActiveFilters = memo(function ActiveFilters({ filters, onChange, onShowAll }) {
  const categoriesById = useCatalog((catalog) => catalog.categoriesById);
  const { width, fontScale } = useWindowDimensions();
  const selectedFilters = listSelectedFilters(filters);
  if (selectedFilters.length === 0) return null;
  const maxChipCount = Math.max(1, Math.floor(width / fontScale / WIDTH_PER_CHIP));
  const visibleFilters =
    selectedFilters.length > maxChipCount
      ? selectedFilters.slice(0, maxChipCount - 1)
      : selectedFilters;
  const hiddenCount = selectedFilters.length - visibleFilters.length;
  return (
    <Row
      role="group"
      aria-label={strings.catalog.activeFilters}
      gap="xs"
      isWrapping
      style={styles.row}
    >
      {visibleFilters.map(({ facetName, value }) => {
        const label = formatFacetValue(facetName, value, categoriesById);
        return (
          <Chip
            key={`${facetName}:${value}`}
            label={label}
            aria-label={strings.catalog.removeFilter(label)}
            endIcon="close"
            onPress={() => onChange({ filters: toggleFilter(filters, facetName, value) })}
          />
        );
      })}
      {hiddenCount > 0 && (
        <Chip
          label={isolateLtr(`+${hiddenCount}`)}
          aria-label={strings.common.withCount(strings.catalog.otherFilters, hiddenCount)}
          onPress={onShowAll}
        />
      )}
      {selectedFilters.length > 1 && (
        <AppButton
          variant="text"
          isCompact
          label={strings.catalog.clearAllFilters}
          onPress={() => onChange({ filters: EMPTY_FILTERS })}
        />
      )}
    </Row>
  );
});

const styles = StyleSheet.create({ row: { rowGap: 0 } });
