/** Import of the catalog from a spreadsheet, and its export to one. */
import { ImportPreview } from '../../components/admin/catalogImport/ImportPreview';
import { TransferOptions } from '../../components/admin/catalogImport/TransferOptions';
import { CatalogGate } from '../../components/catalog/CatalogGate';
import { Screen } from '../../components/ui';
import { useCatalogTransfer } from '../../hooks/catalogAdmin/useCatalogTransfer';
import { strings } from '../../i18n';

export function CatalogImportScreen() {
  const { preview, exportAction, pickAction, importAction } = useCatalogTransfer();
  const screenProps = { title: strings.catalogImport.title, backHref: '/admin/products' };
  if (preview)
    return (
      <ImportPreview
        key={preview.fileNumber}
        {...{ preview, pickAction, importAction, screenProps }}
      />
    );
  return (
    <Screen {...screenProps}>
      <CatalogGate>
        <TransferOptions pickAction={pickAction} exportAction={exportAction} />
      </CatalogGate>
    </Screen>
  );
}
