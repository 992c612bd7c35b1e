/** The first step of the import: paste cells, type rows or pick a file. */
import { DomainError } from '@marmar/domain';
import * as Clipboard from 'expo-clipboard';
import { useState } from 'react';

import { useBillStore } from '../../context/BillImportContext';
import { useServices } from '../../context/ServicesContext';
import { useSearchIndex } from '../../hooks/catalog/useSearchIndex';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { strings } from '../../i18n';
import { formatCount } from '../../i18n/format';
import { BILL_LIMITS, readBill, readBillText } from '../../utils/quantityTable';
import { CatalogGate } from '../catalog/CatalogGate';
import { FieldRow, useUnsavedChangesGuard } from '../form';
import {
  ActionBar,
  AppButton,
  AppText,
  Caption,
  Card,
  ErrorNotice,
  Screen,
  TextField,
} from '../ui';
import { BillExample } from './BillExample';

const LIMITS_TEXT = strings.billImport.limits(
  formatCount(BILL_LIMITS.maxRowCount, strings.counts.row),
  BILL_LIMITS.maxByteCount / 2 ** 20,
);

export function BillSource() {
  const { spreadsheets } = useServices();
  const searchIndex = useSearchIndex();
  const billStore = useBillStore();
  const [text, setText] = useState('');

  const hasText = text.trim() !== '';
  const { confirmationDialog } = useUnsavedChangesGuard(hasText);
  const readAction = useAsyncAction(async (readSource) => {
    const bill = await readSource();
    if (bill?.rows.length === 0) throw new DomainError('bill-empty', 'bill has no line rows');
    if (bill) billStore.update(() => bill);
  });

  async function readClipboard() {
    // A browser rejects the read when the user refuses the permission.
    const clipboardText = await Clipboard.getStringAsync().catch(() => '');
    if (!clipboardText) throw new DomainError('clipboard-empty', 'clipboard has no readable text');
    return readBillText(clipboardText, searchIndex);
  }

  async function readFile() {
    const file = await spreadsheets.pickTableFile(BILL_LIMITS);
    return file && readBill(file.sheets, searchIndex);
  }

  return (
    <Screen
      title={strings.billImport.title}
      backHref="/cart"
      footer={
        hasText && (
          <ActionBar>
            <AppButton
              label={strings.billImport.review}
              onPress={() => readAction.run(() => readBillText(text, searchIndex))}
            />
          </ActionBar>
        )
      }
    >
      <CatalogGate>
        <Card>
          <AppText>{strings.billImport.introduction}</AppText>
          <BillExample />
          <FieldRow>
            <AppButton
              icon="clipboard-outline"
              label={strings.billImport.paste}
              isLoading={readAction.isPending}
              onPress={() => readAction.run(readClipboard)}
            />
            <AppButton
              variant="secondary"
              icon="document-outline"
              label={strings.common.pickFile}
              onPress={() => readAction.run(readFile)}
            />
          </FieldRow>
          <Caption>{LIMITS_TEXT}</Caption>
        </Card>
        <ErrorNotice error={readAction.error} />
        <TextField
          label={strings.billImport.textLabel}
          placeholder={strings.billImport.textPlaceholder}
          multiline
          rows={8}
          autoCorrect={false}
          value={text}
          onChangeText={setText}
        />
      </CatalogGate>
      {confirmationDialog}
    </Screen>
  );
}
