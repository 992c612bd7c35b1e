/** The inbox's search field, "assigned to me" toggle and view chips. */
import { REQUEST_STATUSES } from '@marmar/domain';
import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { useIsWideLayout } from '../../../hooks/layout/useIsWideLayout';
import { strings } from '../../../i18n';
import { formatStatus } from '../../../i18n/format';
import { formatNumber, isolateLtr } from '../../../i18n/numbers';
import { Chip, ChipRow, Column, RoundButton, Row, SearchField } from '../../ui';

const MAIN_VIEWS = ['all', 'followUp', 'flagged', 'submitted'];
const VIEWS = [...new Set([...MAIN_VIEWS, ...REQUEST_STATUSES, 'spam'])];
const OCCASIONAL_VIEWS = ['flagged', 'spam'];

function formatViewLabel(view, { count, isCapped } = {}) {
  const label = strings.inbox.views[view] ?? formatStatus(view, true);
  if (!count) return label;
  return `${label} ${isCapped ? isolateLtr(`${formatNumber(count)}+`) : count}`;
}

function ViewChips({ selectedView, viewCounts, onSelect }) {
  const isWide = useIsWideLayout();
  const [isExpanded, setIsExpanded] = useState(false);
  const groupProps = { role: 'radiogroup', 'aria-label': strings.inbox.viewFilter };
  function isShown(view) {
    if (view === selectedView) return true;
    if (isWide && !isExpanded && !MAIN_VIEWS.includes(view)) return false;
    return !OCCASIONAL_VIEWS.includes(view) || viewCounts[view]?.count > 0;
  }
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
  // A mouse cannot swipe a row, so at a desk the chips wrap, and the rarer ones open on request.
  return isWide ? (
    <Row align="flex-start">
      <Row gap="xs" isWrapping isFlexible style={{ rowGap: 0 }} {...groupProps}>
        {chips}
      </Row>
      <RoundButton
        icon={isExpanded ? 'chevron-up' : 'options-outline'}
        label={strings.inbox.otherViews}
        aria-expanded={isExpanded}
        onPress={() => setIsExpanded(!isExpanded)}
      />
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
