/** Above the rows: the notice of a burst, what the list holds, and the start of a selection. */
import { useAppTheme } from '../../../context/ThemeContext';
import { strings } from '../../../i18n';
import { formatRequestCount } from '../../../i18n/format';
import { AppButton, Caption, Column, Notice, Row } from '../../ui';

function getHint({ criteria, isSearching, isMigrated }) {
  if (isSearching) return isMigrated ? strings.inbox.hints.search : strings.inbox.hints.migration;
  return strings.inbox.hints[criteria.view] ?? strings.inbox.hints.all;
}

export function InboxListHeader({ inbox, selection: { selectedEntries, startSelection } }) {
  const { sizes, spacing } = useAppTheme();
  const { criteria, entries, isSearching, viewCounts, updateCriteria } = inbox;
  const { count = 0, isCapped } = viewCounts.flagged ?? {};
  const countText = formatRequestCount(count);

  function reviewBurst() {
    updateCriteria({ view: 'flagged', isMine: false });
    startSelection();
  }

  return (
    <Column style={{ marginTop: -spacing.xs, marginBottom: -spacing.sm }}>
      {count > 0 && !isSearching && criteria.view !== 'flagged' && (
        <Notice
          tone="warning"
          message={strings.inbox.burst(isCapped ? strings.inboxRow.moreThan(countText) : countText)}
          action={{ label: strings.inbox.review, onPress: reviewBurst }}
        />
      )}
      <Row style={{ minHeight: sizes.touchTarget }}>
        <Column isFlexible>
          <Caption>{getHint(inbox)}</Caption>
        </Column>
        {!selectedEntries && entries.data?.length > 0 && (
          <AppButton
            variant="text"
            isCompact
            icon="checkmark-circle-outline"
            label={strings.inboxSelection.start}
            onPress={startSelection}
          />
        )}
      </Row>
    </Column>
  );
}
