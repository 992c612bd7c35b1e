/** Reads a pasted or picked bill of quantities, and passes its reviewed lines to `onSubmit`. */
import { DomainError, MAX_OFFER_LINES } from '@marmar/domain';
import { useState } from 'react';

import { useCatalog } from '../../../context/CatalogContext';
import { useBillReader } from '../../../hooks/billImport/useBillReader';
import { useSearchIndex } from '../../../hooks/catalog/useSearchIndex';
import { useAsyncAction } from '../../../hooks/useAsyncAction';
import { strings } from '../../../i18n';
import { formatLineCount, formatRowCount } from '../../../i18n/format';
import { changeLine } from '../../../utils/offer/draftLines';
import { resolveBillRow, restoreIgnoredRow } from '../../../utils/quantityTable';
import { BillNotices } from '../../billImport/BillNotices';
import { BillRowCard } from '../../billImport/BillRowCard';
import { BillRowSheet } from '../../billImport/BillRowSheet';
import { FieldRow } from '../../form';
import { Sheet } from '../../sheet';
import { AppButton, Caption, ErrorNotice, TextField } from '../../ui';

function createEntry(row, productsById) {
  if (row.decision === 'skip') return { row, status: 'skipped' };
  const result = resolveBillRow(row, productsById.get(row.productId));
  return { row, ...result, status: result.item ? 'included' : 'invalid' };
}

function BillRows({ bill, entries, onChange }) {
  const searchIndex = useSearchIndex();
  const [sheetProps, setSheetProps] = useState(null);
  const updateRow = (rowId, changes) =>
    onChange({ ...bill, rows: changeLine(bill.rows, rowId, changes) });
  const ignoredEntries = bill.ignoredRows.map((row) => ({ row, status: 'ignored' }));
  return (
    <>
      <BillNotices hiddenCounts={bill.hiddenCounts} />
      {[...entries, ...ignoredEntries].map((entry) => (
        <BillRowCard
          key={`${entry.row.sheetName}:${entry.row.rowNumber}:${entry.row.id}`}
          {...entry}
          onUpdate={updateRow}
          onOpenSheet={setSheetProps}
          onRestore={(row) => onChange(restoreIgnoredRow(bill, row, searchIndex))}
        />
      ))}
      {sheetProps && (
        <BillRowSheet {...sheetProps} onUpdate={updateRow} onClose={() => setSheetProps(null)} />
      )}
    </>
  );
}

export function BillSheet({ onSubmit, onClose }) {
  const productsById = useCatalog((catalog) => catalog.productsById);
  const [text, setText] = useState('');
  const [bill, setBill] = useState(null);
  const entries = bill?.rows.map((row) => createEntry(row, productsById)) ?? [];
  const lines = entries.flatMap(({ item }) => item ?? []);
  const invalidCount = entries.filter(({ status }) => status === 'invalid').length;
  const submitAction = useAsyncAction(() => onSubmit(lines));

  const reader = useBillReader((nextBill) => {
    if (nextBill.rows.length > MAX_OFFER_LINES)
      throw new DomainError('offer-line-limit', `bill has ${nextBill.rows.length} line rows`);
    setBill(nextBill);
  });

  const sourceFooter = (
    <FieldRow>
      <AppButton variant="secondary" label={strings.common.pickFile} onPress={reader.readFile} />
      <AppButton
        label={strings.billImport.review}
        isLoading={reader.isPending}
        onPress={() => reader.readText(text)}
      />
    </FieldRow>
  );
  const reviewFooter = (
    <>
      <Caption align="center">
        {invalidCount > 0 && strings.offerLines.invalidRows(formatRowCount(invalidCount))}
      </Caption>
      <AppButton
        label={strings.offerLines.addRows(formatLineCount(lines.length))}
        isDisabled={invalidCount > 0 || lines.length === 0}
        isLoading={submitAction.isPending}
        onPress={submitAction.run}
      />
    </>
  );

  return (
    <Sheet
      title={strings.offerLines.pasteBill}
      isDirty={Boolean(bill || text.trim())}
      onClose={onClose}
      footer={
        <>
          <ErrorNotice error={reader.error ?? submitAction.error} />
          {bill ? reviewFooter : sourceFooter}
        </>
      }
    >
      {bill ? (
        <BillRows bill={bill} entries={entries} onChange={setBill} />
      ) : (
        <TextField
          label={strings.offerLines.billText}
          placeholder={strings.billImport.textPlaceholder}
          value={text}
          onChangeText={setText}
          autoCorrect={false}
          multiline
          rows={8}
        />
      )}
    </Sheet>
  );
}
