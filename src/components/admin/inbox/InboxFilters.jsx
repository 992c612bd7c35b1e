/** The inbox's search field, "assigned to me" toggle and view chips. */
import { REQUEST_STATUSES } from '@marmar/domain';
import { StyleSheet } from 'react-native';

import { useAppTheme } from '../../../context/ThemeContext';
import { useIsWideLayout } from '../../../hooks/layout/useIsWideLayout';
import { strings } from '../../../i18n';
import { formatStatus } from '../../../i18n/format';
import { formatNumber, isolateLtr } from '../../../i18n/numbers';
import { Chip, ChipRow, Column, Row, SearchField } from '../../ui';

const VIEWS = ['all', 'followUp', 'flagged', ...REQUEST_STATUSES, 'spam'];
const OCCASIONAL_VIEWS = ['flagged', 'spam'];

function formatViewLabel(view, { count, isCapped } = {}) {
  const label = strings.inbox.views[view] ?? formatStatus(view, true);
  if (!count) return label;
  return `${label} ${isCapped ? isolateLtr(`${formatNumber(count)}+`) : count}`;
}

function ViewChips({ selectedView, viewCounts, onSelect }) {
  const { spacing } = useAppTheme();
  const groupProps = { role: 'radiogroup', 'aria-label': strings.inbox.viewFilter };
  const isShown = (view) =>
    !OCCASIONAL_VIEWS.includes(view) || view === selectedView || viewCounts[view]?.count > 0;
  const chips = VIEWS.filter(isShown).map((view) => (
    <Chip
      key={view}
      role="radio"
      icon={view === 'followUp' ? 'time-outline' : undefined}
      label={formatViewLabel(view, viewCounts[view])}
      isSelected={view === selectedView}
      onPress={() => onSelect(view)}
    />
  ));
  // A mouse cannot swipe a row, so the chips wrap at a desk.
  return useIsWideLayout() ? (
    <Row gap="xs" isWrapping style={{ rowGap: 0, marginEnd: -spacing.gutter }} {...groupProps}>
      {chips}
    </Row>
  ) : (
    <ChipRow {...groupProps}>{chips}</ChipRow>
  );
}

export function InboxFilters({ inbox: { criteria, isSearching, viewCounts, updateCriteria } }) {
  return (
    <Column gap="xs">
      <Row isWrapping style={{ rowGap: 0 }}>
        <Column style={styles.search}>
          <SearchField
            label={strings.inbox.search}
            value={criteria.searchText}
            onChangeText={(searchText) => updateCriteria({ searchText })}
          />
        </Column>
        {!isSearching && (
          <Chip
            role="checkbox"
            label={strings.inbox.mine}
            isSelected={criteria.isMine}
            onPress={() => updateCriteria({ isMine: !criteria.isMine })}
          />
        )}
      </Row>
      {!isSearching && (
        <ViewChips
          selectedView={criteria.view}
          viewCounts={viewCounts}
          onSelect={(view) => updateCriteria({ view })}
        />
      )}
    </Column>
  );
}

const styles = StyleSheet.create({ search: { flexGrow: 1, flexShrink: 1, flexBasis: 160 } });
