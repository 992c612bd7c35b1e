/** What precedes the preview's rows: the file, its removals, the status filter and the notices. */
import { useState } from 'react';

import { strings } from '../../../i18n';
import { formatNumber } from '../../../i18n/numbers';
import {
  AppButton,
  AppIcon,
  AppText,
  Caption,
  Column,
  EmptyState,
  Notice,
  OnlineButton,
  Row,
} from '../../ui';
import { ColumnsSheet } from './ColumnsSheet';
import { ConversionNotice } from './ConversionNotice';
import { MissingCategories } from './MissingCategories';
import { PreviewNotices } from './PreviewNotices';
import { RemovalList } from './RemovalList';
import { StatusFilter } from './StatusFilter';

function ImportResult({ rowsByStatus }) {
  return (
    <Column gap="gutter" role="status">
      <EmptyState
        icon="checkmark-done-outline"
        tone="success"
        title={strings.catalogImport.doneTitle}
        hint={strings.catalogImport.doneSummary(
          formatNumber(rowsByStatus.new.length),
          formatNumber(rowsByStatus.changed.length),
        )}
      />
      {rowsByStatus.invalid.length > 0 && (
        <Notice isAlert tone="warning" message={strings.catalogImport.remainingRows} />
      )}
    </Column>
  );
}

export function PreviewHeader({
  preview,
  rowsByStatus,
  status,
  pickAnotherAction,
  onSelectStatus,
}) {
  const [isMappingOpen, setIsMappingOpen] = useState(false);
  if (preview.isComplete) return <ImportResult rowsByStatus={rowsByStatus} />;
  const hasInvalidRows = rowsByStatus.invalid.length > 0;
  const removalRows = preview.rows.filter((row) => row.withRemovals);
  return (
    <Column gap="gutter">
      <Row isWrapping>
        <Row style={{ flexGrow: 1, flexShrink: 1, flexBasis: 240 }}>
          <AppIcon name="document-text-outline" color="primary" />
          <Column isFlexible>
            <AppText variant="strong" isVerbatim numberOfLines={1}>
              {preview.fileName}
            </AppText>
          </Column>
        </Row>
        <Row isWrapping style={{ flexShrink: 1 }}>
          {!preview.isStarted && (
            <AppButton
              variant="secondary"
              isCompact
              icon="options-outline"
              label={strings.importColumns.title}
              onPress={() => setIsMappingOpen(true)}
            />
          )}
          {pickAnotherAction && <OnlineButton variant="text" isCompact {...pickAnotherAction} />}
        </Row>
      </Row>
      {removalRows.length > 0 && !preview.isStarted && (
        <RemovalList
          rows={removalRows}
          isConfirmed={preview.isRemovalConfirmed}
          onChange={preview.setRemovalConfirmed}
        />
      )}
      <StatusFilter rowsByStatus={rowsByStatus} selectedStatus={status} onSelect={onSelectStatus} />
      {!preview.isStarted && (
        <>
          <ConversionNotice preview={preview} />
          <MissingCategories rows={rowsByStatus.invalid} onCreated={preview.addCategory} />
        </>
      )}
      <PreviewNotices preview={preview} />
      {hasInvalidRows && status === 'invalid' && (
        <Caption>{strings.catalogImport.invalidRowsSkipped}</Caption>
      )}
      {rowsByStatus.unchanged.length === preview.rows.length && removalRows.length === 0 && (
        <Notice isAlert tone="success" message={strings.catalogImport.nothingToImport} />
      )}
      {isMappingOpen && <ColumnsSheet preview={preview} onClose={() => setIsMappingOpen(false)} />}
    </Column>
  );
}
