/** The cart's link to the import, or to the rows that an earlier import left. */
import { useRouter } from 'expo-router';

import { useBillStore } from '../../context/BillImportContext';
import { strings } from '../../i18n';
import { formatRowCount } from '../../i18n/format';
import { useStoreSelector } from '../../state/useStoreSelector';
import { AppButton, Notice } from '../ui';

export function BillImportLink() {
  const router = useRouter();
  const savedRowCount = useStoreSelector(useBillStore(), (state) => state.value.rows.length);
  const openImport = () => router.navigate('/import');
  if (savedRowCount === 0) {
    return (
      <AppButton
        variant="text"
        icon="document-text-outline"
        label={strings.billImport.title}
        onPress={openImport}
      />
    );
  }
  return (
    <Notice
      tone="info"
      message={strings.billImport.savedRows(formatRowCount(savedRowCount))}
      action={{ label: strings.billImport.resume, onPress: openImport }}
    />
  );
}
