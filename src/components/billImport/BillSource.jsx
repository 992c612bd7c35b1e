/** The first step of the import: paste cells, type rows or pick a file. */
import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { useBillStore } from '../../context/BillImportContext';
import { useBillReader } from '../../hooks/billImport/useBillReader';
import { strings } from '../../i18n';
import { formatRowCount } from '../../i18n/format';
import { BILL_LIMITS } from '../../utils/quantityTable';
import { CatalogGate } from '../catalog/CatalogGate';
import { useUnsavedChangesGuard } from '../form';
import {
  ActionBar,
  AppButton,
  AppText,
  Caption,
  Card,
  ErrorNotice,
  Row,
  Screen,
  TextField,
} from '../ui';
import { BillExample } from './BillExample';

const LIMITS_TEXT = strings.billImport.limits(
  formatRowCount(BILL_LIMITS.maxRowCount),
  BILL_LIMITS.maxByteCount / 2 ** 20,
);

export function BillSource() {
  const billStore = useBillStore();
  const [text, setText] = useState('');

  const hasText = text.trim() !== '';
  const { confirmationDialog } = useUnsavedChangesGuard(hasText);
  const reader = useBillReader((bill) => billStore.update(() => bill));

  return (
    <Screen
      title={strings.billImport.title}
      backHref="/cart"
      footer={
        hasText && (
          <ActionBar>
            <AppButton label={strings.billImport.review} onPress={() => reader.readText(text)} />
          </ActionBar>
        )
      }
    >
      <CatalogGate>
        <Card>
          <AppText>{strings.billImport.introduction}</AppText>
          <BillExample />
          <Row isWrapping>
            <AppButton
              icon="clipboard-outline"
              label={strings.billImport.paste}
              isLoading={reader.isPending}
              onPress={reader.readClipboard}
              style={styles.source}
            />
            <AppButton
              variant="secondary"
              icon="document-outline"
              label={strings.common.pickFile}
              onPress={reader.readFile}
              style={styles.source}
            />
          </Row>
          <Caption>{LIMITS_TEXT}</Caption>
        </Card>
        <ErrorNotice error={reader.error} />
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

const styles = StyleSheet.create({ source: { flexGrow: 1 } });
