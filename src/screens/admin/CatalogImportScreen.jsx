/** Import of the catalog from a spreadsheet, and its export to one. */
import { ImportActions } from '../../components/admin/catalogImport/ImportActions';
import { ImportPreview } from '../../components/admin/catalogImport/ImportPreview';
import { TransferOptions } from '../../components/admin/catalogImport/TransferOptions';
import { CatalogGate } from '../../components/catalog/CatalogGate';
import { Screen } from '../../components/ui';
import { useCatalogTransfer } from '../../hooks/catalogAdmin/useCatalogTransfer';
import { strings } from '../../i18n';

export function CatalogImportScreen() {
  const { preview, exportAction, pickAction, importAction } = useCatalogTransfer();
  return (
    <Screen
      title={strings.catalogImport.title}
      backHref="/admin/products"
      isScrollable={!preview}
      footer={
        preview && (
          <ImportActions preview={preview} pickAction={pickAction} importAction={importAction} />
        )
      }
    >
      {preview ? (
        <ImportPreview key={preview.planNumber} preview={preview} />
      ) : (
        <CatalogGate>
          <TransferOptions pickAction={pickAction} exportAction={exportAction} />
        </CatalogGate>
      )}
    </Screen>
  );
}
