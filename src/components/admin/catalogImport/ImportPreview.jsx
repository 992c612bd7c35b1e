/** The virtualized list of a file's rows by status and, after the import, of the refused rows. */
import { useMemo, useState } from 'react';
import { FlatList } from 'react-native';

import { strings } from '../../../i18n';
import { formatNumber } from '../../../i18n/numbers';
import { hasGaps, updateFills } from '../../../utils/catalogSheet';
import { ProductPickerSheet } from '../../catalog/ProductPickerSheet';
import { useUnsavedChangesGuard } from '../../form';
import { AppText, Screen, useScreenContentStyle } from '../../ui';
import { FillSheet } from './FillSheet';
import { ImportActions } from './ImportActions';
import { PreviewHeader } from './PreviewHeader';
import { PreviewRow } from './PreviewRow';

const STATUS_PRIORITY = ['invalid', 'changed', 'new', 'unchanged'];

const groupByStatus = (rows) =>
  Object.fromEntries(
    STATUS_PRIORITY.map((status) => [status, rows.filter((row) => row.status === status)]),
  );

export function ImportPreview({ preview, pickAction, importAction, screenProps }) {
  const { rows, tables, fills, columnRoles, isStarted, isComplete, applyCorrections } = preview;
  const contentStyle = useScreenContentStyle({ hasFooter: true });
  const [selectedStatus, setSelectedStatus] = useState(null);
  const [selection, setSelection] = useState({});
  const [rowsToFill, setRowsToFill] = useState(null);
  const [rowToLink, setRowToLink] = useState(null);
  const { confirmationDialog } = useUnsavedChangesGuard(
    !isStarted &&
      [fills, columnRoles].some((corrections) => Object.values(corrections).some(Boolean)),
  );
  const rowsByStatus = useMemo(() => groupByStatus(rows), [rows]);
  const defaultStatus = STATUS_PRIORITY.find((status) => rowsByStatus[status].length > 0);
  const status = (!isComplete && (selectedStatus ?? defaultStatus)) || 'invalid';
  const incompleteRows = isStarted ? [] : rowsByStatus[status].filter(hasGaps);
  const selectedRows = incompleteRows.filter(({ key }) => selection[key]);
  const hasSeveralSheets = tables.some(({ sheetName }) => sheetName !== tables[0].sheetName);
  const [targetRows, formatFillLabel] =
    selectedRows.length > 0
      ? [selectedRows, strings.importFill.fillSelected]
      : [incompleteRows, strings.importFill.fillAll];
  const fillAction = targetRows.length > 0 && {
    label: formatFillLabel(formatNumber(targetRows.length)),
    onPress: () => setRowsToFill(targetRows),
  };
  const pickAnotherAction = !importAction.isPending && {
    label: strings.catalogImport.pickAnotherFile,
    isLoading: pickAction.isPending,
    onPress: pickAction.run,
  };
  // While there is something to fill or confirm, the action bar holds only that.
  const hasPendingWork = !isComplete && (preview.editCount > 0 || Boolean(fillAction));

  function applyFills(nextFills) {
    applyCorrections({ fills: nextFills });
    setSelection({});
    setRowsToFill(null);
    setRowToLink(null);
  }

  const extendRowFill = (row, values) =>
    applyFills(updateFills(fills, [row], (fill) => ({ ...fill, ...values })));

  const renderRow = ({ item: row }) => (
    <PreviewRow
      row={row}
      categoriesById={preview.categoriesById}
      isSheetNamed={hasSeveralSheets}
      isEditable={!isStarted}
      isFilled={row.recordKeys.some((key) => fills[key])}
      isSelected={Boolean(selection[row.key])}
      onSelect={(isSelected) => setSelection({ ...selection, [row.key]: isSelected })}
      onFill={() => setRowsToFill([row])}
      onLink={() => setRowToLink(row)}
      onConfirmNew={() => extendRowFill(row, { isConfirmedNew: true })}
      onUndo={() => applyFills(updateFills(fills, [row], () => undefined))}
    />
  );

  return (
    <Screen
      {...screenProps}
      isScrollable={false}
      footer={
        <ImportActions
          {...{ preview, pickAction, importAction, fillAction }}
          pickAnotherAction={!hasPendingWork && pickAnotherAction}
        />
      }
    >
      <FlatList
        // A new key returns the list to its top, where the result is.
        key={String(isComplete)}
        tabIndex={0}
        data={rowsByStatus[status]}
        renderItem={renderRow}
        windowSize={7}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={contentStyle}
        ListHeaderComponent={
          <PreviewHeader
            preview={preview}
            rowsByStatus={rowsByStatus}
            status={status}
            pickAnotherAction={hasPendingWork && pickAnotherAction}
            onSelectStatus={setSelectedStatus}
          />
        }
        ListEmptyComponent={
          isComplete ? null : (
            <AppText color="muted" align="center">
              {strings.catalogImport.emptyFilter}
            </AppText>
          )
        }
      />
      {rowsToFill && (
        <FillSheet
          rows={rowsToFill}
          preview={preview}
          onApply={applyFills}
          onClose={() => setRowsToFill(null)}
        />
      )}
      {rowToLink && (
        <ProductPickerSheet
          title={strings.importFill.linkTitle(rowToLink.name)}
          suggestedProducts={rowToLink.errors?.[0].candidates}
          onSelect={({ id }) => extendRowFill(rowToLink, { productId: id })}
          onClose={() => setRowToLink(null)}
        />
      )}
      {confirmationDialog}
    </Screen>
  );
}
