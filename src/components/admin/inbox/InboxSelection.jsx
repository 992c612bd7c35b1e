/** The header's buttons and the action bar of the inbox's selection mode. */
import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { useServices } from '../../../context/ServicesContext';
import { useBulkAction } from '../../../hooks/dashboard/useBulkAction';
import { useSpamAction } from '../../../hooks/dashboard/useSpamAction';
import { strings } from '../../../i18n';
import { formatRequestCount } from '../../../i18n/format';
import { ActionBar, AppButton, OnlineButton, RoundButton, Row, useConfirmation } from '../../ui';
import { AssigneeSheet } from '../request/AssigneeSheet';

export function SelectionButtons({ selection, loadedCount }) {
  const { selectedEntries, selectAllAction, startSelection, stopSelection } = selection;
  return (
    <>
      {selectedEntries.length > 0 && selectedEntries.length >= loadedCount ? (
        <AppButton
          variant="text"
          isCompact
          label={strings.common.clearSelection}
          onPress={startSelection}
        />
      ) : (
        <OnlineButton
          variant="text"
          isCompact
          label={strings.inboxSelection.selectAll}
          isLoading={selectAllAction.isPending}
          onPress={selectAllAction.run}
        />
      )}
      <RoundButton icon="close" label={strings.inboxSelection.stop} onPress={stopSelection} />
    </>
  );
}

export function SelectionBar({ selection: { selectedEntries, stopSelection } }) {
  const { requestActionsApi } = useServices();
  const { confirmAction, confirmationDialog } = useConfirmation();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const spamAction = useSpamAction(confirmAction, stopSelection);
  const assignAction = useBulkAction(
    requestActionsApi.assignRequests,
    strings.inboxSelection.assigned,
    stopSelection,
  );
  const isEmpty = selectedEntries.length === 0;

  function assignEntries(assigneeId) {
    setIsSheetOpen(false);
    assignAction.run(selectedEntries, { assigneeId: assigneeId || null });
  }

  return (
    <ActionBar>
      <Row align="stretch">
        <OnlineButton
          icon="person-outline"
          label={strings.inboxSelection.assign}
          isDisabled={isEmpty || spamAction.isPending}
          isLoading={assignAction.isPending}
          onPress={() => setIsSheetOpen(true)}
          style={styles.button}
        />
        <OnlineButton
          variant="danger"
          label={strings.spam.mark}
          isDisabled={isEmpty || assignAction.isPending}
          isLoading={spamAction.isPending}
          onPress={() => spamAction.run(selectedEntries)}
          style={styles.button}
        />
      </Row>
      {isSheetOpen && (
        <AssigneeSheet
          title={strings.inboxSelection.assignTitle}
          subtitle={formatRequestCount(selectedEntries.length)}
          onSelect={assignEntries}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
      {confirmationDialog}
    </ActionBar>
  );
}

const styles = StyleSheet.create({ button: { flexGrow: 1, flexShrink: 1 } });
