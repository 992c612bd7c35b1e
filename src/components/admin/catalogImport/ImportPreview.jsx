/** The virtualized list of a file's rows by status and, after the import, of the refused rows. */
import { useMemo, useState } from 'react';
import { FlatList } from 'react-native';

import { strings } from '../../../i18n';
import { formatNumber } from '../../../i18n/numbers';
import { AppIcon, AppText, Column, EmptyState, Notice, Row, useScreenContentStyle } from '../../ui';
import { PreviewRow } from './PreviewRow';
import { StatusFilter } from './StatusFilter';

const STATUS_PRIORITY = ['invalid', 'changed', 'new', 'unchanged'];
const MAX_LISTED_NAME_COUNT = 12;

const renderRow = ({ item }) => <PreviewRow row={item} />;
const getRowKey = ({ sheetName, rowNumber }) => `${sheetName}:${rowNumber}`;

function IgnoredNotice({ names, formatMessage }) {
  if (names.length === 0) return null;
  const namesText = names.slice(0, MAX_LISTED_NAME_COUNT).join(strings.catalogImport.listSeparator);
  const ellipsis = names.length > MAX_LISTED_NAME_COUNT ? '…' : '';
  return <Notice tone="warning" message={formatMessage(namesText + ellipsis)} />;
}

function PreviewHeader({ preview, rowsByStatus, status, onSelectStatus }) {
  const hasInvalidRows = rowsByStatus.invalid.length > 0;
  return (
    <Column gap="gutter">
      <Row>
        <AppIcon name="document-text-outline" color="primary" />
        <Column isFlexible>
          <AppText variant="strong" isVerbatim numberOfLines={1}>
            {preview.fileName}
          </AppText>
        </Column>
      </Row>
      <StatusFilter rowsByStatus={rowsByStatus} selectedStatus={status} onSelect={onSelectStatus} />
      <IgnoredNotice
        names={preview.ignoredHeaders}
        formatMessage={strings.catalogImport.ignoredColumns}
      />
      <IgnoredNotice
        names={preview.ignoredSheetNames}
        formatMessage={strings.catalogImport.ignoredSheets}
      />
      {hasInvalidRows && status === 'invalid' && (
        <Notice tone="info" message={strings.catalogImport.invalidRowsSkipped} />
      )}
      {!hasInvalidRows && preview.editCount === 0 && (
        <Notice isAlert tone="success" message={strings.catalogImport.nothingToImport} />
      )}
    </Column>
  );
}

export function ImportPreview({ preview }) {
  const { rows, isComplete } = preview;
  const contentStyle = useScreenContentStyle({ hasFooter: true });
  const [selectedStatus, setSelectedStatus] = useState(null);
  const rowsByStatus = useMemo(
    () =>
      Object.fromEntries(
        STATUS_PRIORITY.map((status) => [status, rows.filter((row) => row.status === status)]),
      ),
    [rows],
  );
  const defaultStatus = STATUS_PRIORITY.find((status) => rowsByStatus[status].length > 0);
  const status = isComplete ? 'invalid' : (selectedStatus ?? defaultStatus);
  const summary = strings.catalogImport.doneSummary(
    formatNumber(rowsByStatus.new.length),
    formatNumber(rowsByStatus.changed.length),
  );

  return (
    <FlatList
      // A new key returns the list to its top, where the result is.
      key={String(isComplete)}
      tabIndex={0}
      data={rowsByStatus[status]}
      renderItem={renderRow}
      keyExtractor={getRowKey}
      windowSize={7}
      contentContainerStyle={contentStyle}
      ListHeaderComponent={
        isComplete ? (
          <Column gap="gutter" role="status">
            <EmptyState
              icon="checkmark-done-outline"
              tone="success"
              title={strings.catalogImport.doneTitle}
              hint={summary}
            />
            {rowsByStatus.invalid.length > 0 && (
              <Notice isAlert tone="warning" message={strings.catalogImport.remainingRows} />
            )}
          </Column>
        ) : (
          <PreviewHeader
            preview={preview}
            rowsByStatus={rowsByStatus}
            status={status}
            onSelectStatus={setSelectedStatus}
          />
        )
      }
      ListEmptyComponent={
        isComplete ? null : (
          <AppText color="muted" align="center">
            {strings.catalogImport.emptyFilter}
          </AppText>
        )
      }
    />
  );
}
