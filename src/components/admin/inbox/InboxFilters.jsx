/** The inbox's search field, "mine" toggle and status chips. */
import { REQUEST_STATUSES } from '@marmar/domain';

import { useAppTheme } from '../../../context/ThemeContext';
import { useIsWideLayout } from '../../../hooks/layout/useIsWideLayout';
import { strings } from '../../../i18n';
import { formatStatus } from '../../../i18n/format';
import { formatNumber, isolateLtr } from '../../../i18n/numbers';
import { Caption, Chip, ChipRow, Column, Row, SearchField } from '../../ui';

function formatStatusLabel(status, { count, isCapped } = {}) {
  const label = formatStatus(status, true);
  if (!count) return label;
  return `${label} ${isCapped ? isolateLtr(`${formatNumber(count)}+`) : count}`;
}

function StatusChips({ selectedStatus, statusCounts, onSelect }) {
  const { spacing } = useAppTheme();
  const groupProps = { role: 'radiogroup', 'aria-label': strings.inbox.statusFilter };
  const chips = [undefined, ...REQUEST_STATUSES].map((status) => (
    <Chip
      key={status ?? 'all'}
      role="radio"
      label={status ? formatStatusLabel(status, statusCounts?.[status]) : strings.inbox.all}
      isSelected={status === selectedStatus}
      onPress={() => onSelect(status)}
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

export function InboxFilters({ inbox: { criteria, isSearching, statusCounts, updateCriteria } }) {
  return (
    <Column gap="xs">
      <Row>
        <Column isFlexible>
          <SearchField
            label={strings.inbox.search}
            value={criteria.searchText}
            onChangeText={(searchText) => updateCriteria({ searchText })}
          />
        </Column>
        {!isSearching && (
          <Chip
            role="checkbox"
            icon="person-outline"
            label={strings.inbox.mine}
            isSelected={criteria.isMine}
            onPress={() => updateCriteria({ isMine: !criteria.isMine })}
          />
        )}
      </Row>
      {isSearching ? (
        <Caption>{strings.inbox.searchScope}</Caption>
      ) : (
        <StatusChips
          selectedStatus={criteria.status}
          statusCounts={statusCounts}
          onSelect={(status) => updateCriteria({ status })}
        />
      )}
    </Column>
  );
}
